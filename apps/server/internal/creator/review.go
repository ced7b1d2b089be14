package creator

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/audit"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
)

const topSupporterCount = 3

type pendingRow struct {
	Summary   user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	Key       pagination.Key  `gorm:"embedded;embeddedPrefix:key__"`
	CreatedAt time.Time
}

type supporterRow struct {
	CreatorID uuid.UUID
	Supporter user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	Points    int
}

var pendingOrder = pagination.Order{TimeColumn: "users.creator_status_changed_at", IDColumn: "users.id", IsAscending: true}

// ListPendingCreators returns the creators under review, longest waiting first.
func (s *Service) ListPendingCreators(ctx context.Context, request pagination.Request) (api.PendingCreatorPage, error) {
	db, now := s.db.WithContext(ctx), s.db.Now()
	query := db.Table("users").Where("users.creator_status = 'pending'").
		Select(user.BuildSummaryColumns("users") + ", users.created_at, " + pendingOrder.BuildKeyColumns())
	rows, nextCursor, err := pagination.FetchPage(query, request, pendingOrder,
		func(row pendingRow) pagination.Key { return row.Key })
	if err != nil {
		return api.PendingCreatorPage{}, err
	}
	supporters, err := loadTopSupporters(db, lo.Map(rows, func(row pendingRow, _ int) uuid.UUID { return row.Key.ID }))
	if err != nil {
		return api.PendingCreatorPage{}, err
	}

	items := lo.Map(rows, func(row pendingRow, _ int) api.PendingCreator {
		return api.PendingCreator{
			User:           row.Summary.ToSummary(),
			AccountAgeDays: countElapsedDays(row.CreatedAt, now),
			TopSupporters:  lo.CoalesceSliceOrEmpty(supporters[row.Key.ID]),
			PendingSince:   row.Key.Time,
		}
	})
	return api.PendingCreatorPage{Items: items, NextCursor: nextCursor}, nil
}

// loadTopSupporters returns, by creator id, the accounts that the most points came from.
func loadTopSupporters(db *gorm.DB, creatorIDs model.UUIDArray) (map[uuid.UUID][]api.SupporterPoints, error) {
	var rows []supporterRow
	err := db.Raw(`
		SELECT creator_id, total.points, `+user.BuildSummaryColumns("users")+`
		FROM unnest(CAST(? AS uuid[])) AS creator_id
		CROSS JOIN LATERAL (
			SELECT actor_id, sum(points) AS points FROM reputation_events
			WHERE user_id = creator_id AND actor_id <> creator_id
			GROUP BY actor_id HAVING sum(points) > 0
			ORDER BY sum(points) DESC, actor_id LIMIT ?) AS total
		JOIN users ON users.id = total.actor_id
		ORDER BY total.points DESC, users.id`, creatorIDs, topSupporterCount).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("select top supporters of users %v: %w", creatorIDs, err)
	}
	return lo.GroupByMap(rows, func(row supporterRow) (uuid.UUID, api.SupporterPoints) {
		return row.CreatorID, api.SupporterPoints{User: row.Supporter.ToSummary(), Points: row.Points}
	}), nil
}

// DecideCreator approves a pending creator, or declines them with a reason.
func (s *Service) DecideCreator(ctx context.Context, staffID, userID uuid.UUID, input api.CreatorDecisionInput) error {
	if staffID == userID {
		return apperror.New(apperror.Forbidden, api.ErrorCodeOwnCase, "staff cannot decide their own creator status")
	}
	note := textinput.TrimOptional(input.Note)
	status, kind, action := api.CreatorStatusEligible, api.ActivityKindCreatorApproved, api.AuditActionCreatorApproved
	var declineReason *string
	if input.Decision == api.CreatorDecisionDecline {
		if note == nil {
			return apperror.NewInvalidField("note", api.FieldErrorCodeRequired)
		}
		status, kind, action = api.CreatorStatusNone, api.ActivityKindCreatorDeclined, api.AuditActionCreatorDeclined
		declineReason = note
	}

	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if err := lockPendingUser(tx, userID); err != nil {
			return err
		}
		if err := setStatus(tx, status, declineReason, userID); err != nil {
			return err
		}
		item := model.Activity{UserID: userID, Kind: kind, RefID: userID, Note: declineReason}
		if err := activity.CreateItem(tx, item); err != nil {
			return err
		}
		return audit.RecordAction(tx, model.AuditEntry{ActorID: &staffID, Action: action, TargetUserID: &userID, Note: note})
	})
}

func lockPendingUser(tx *database.Tx, userID uuid.UUID) error {
	query := tx.Scopes(database.LockRows).Select("creator_status").Where("id = ?", userID)
	row, err := database.TakeRow[model.User](query, "user", userID)
	if err == nil && row.CreatorStatus != api.CreatorStatusPending {
		return apperror.NewInvalidState("user %s has creator status %s, expected pending", userID, row.CreatorStatus)
	}
	return err
}
