package creator

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

const (
	requiredReputation     = 100
	requiredAccountAgeDays = 30
	reportWindowDays       = 90
	declineCooldownDays    = 30

	eligibilityBatchSize = 100
)

// GetEligibility returns the user's status and their progress toward the eligibility rule at now.
func GetEligibility(db *gorm.DB, userID uuid.UUID, now time.Time) (api.Eligibility, error) {
	type eligibilityRow struct {
		model.User
		HasRecentUpheldReport bool
	}
	query := db.Table("users").Where("id = ?", userID).
		Select("creator_status, creator_status_changed_at, creator_decline_reason, reputation, created_at, "+
			buildUpheldReportCondition("?")+" AS has_recent_upheld_report", now.AddDate(0, 0, -reportWindowDays))
	row, err := database.TakeRow[eligibilityRow](query, "user", userID)
	if err != nil {
		return api.Eligibility{}, err
	}

	eligibility := api.Eligibility{
		CreatorStatus:          row.CreatorStatus,
		Reputation:             row.Reputation,
		RequiredReputation:     requiredReputation,
		AccountAgeDays:         countElapsedDays(row.CreatedAt, now),
		RequiredAccountAgeDays: requiredAccountAgeDays,
		HasRecentUpheldReport:  row.HasRecentUpheldReport,
		ReportWindowDays:       reportWindowDays,
		DeclineReason:          row.CreatorDeclineReason,
	}
	if row.CreatorDeclineReason != nil && row.CreatorStatusChangedAt != nil {
		eligibility.NextReviewAt = new(row.CreatorStatusChangedAt.UTC().AddDate(0, 0, declineCooldownDays))
	}
	return eligibility, nil
}

// EvaluateEligibility is the periodic job that keeps the review queue current: users who meet the
// eligibility rule become pending, and pending users who no longer meet it return to none.
func (s *Service) EvaluateEligibility(ctx context.Context) error {
	if err := s.db.RunTransaction(ctx, dequeueUnqualifiedUsers); err != nil {
		return err
	}
	for {
		enqueuedCount, err := database.QueryInTransaction(ctx, s.db, enqueueQualifiedUsers)
		if err != nil || enqueuedCount < eligibilityBatchSize {
			return err
		}
	}
}

func dequeueUnqualifiedUsers(tx *database.Tx) error {
	var userIDs []uuid.UUID
	err := tx.Table("users").Scopes(database.ClaimRows).
		Where("creator_status = 'pending' AND NOT ?", buildRuleCondition(tx.Now)).Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("claim unqualified pending creators: %w", err)
	}
	return setStatus(tx, api.CreatorStatusNone, nil, userIDs...)
}

func enqueueQualifiedUsers(tx *database.Tx) (int, error) {
	var userIDs []uuid.UUID
	err := tx.Table("users").Scopes(database.ClaimRows).
		Where("creator_status IN ('none', 'suspended') AND ?", buildRuleCondition(tx.Now)).
		Where("(creator_decline_reason IS NULL OR creator_status_changed_at <= ?)", tx.Now.AddDate(0, 0, -declineCooldownDays)).
		Limit(eligibilityBatchSize).Pluck("id", &userIDs).Error
	if err != nil {
		return 0, fmt.Errorf("claim qualified users: %w", err)
	}
	for _, userID := range userIDs {
		item := model.Activity{UserID: userID, Kind: api.ActivityKindCreatorPending, RefID: userID}
		if err := activity.CreateItem(tx, item); err != nil {
			return 0, err
		}
	}
	return len(userIDs), setStatus(tx, api.CreatorStatusPending, nil, userIDs...)
}

// buildRuleCondition holds for a row of users that meets the eligibility rule at now.
func buildRuleCondition(now time.Time) clause.Expr {
	return gorm.Expr("(users.reputation >= ? AND users.created_at <= ? AND NOT "+buildUpheldReportCondition("?")+")",
		requiredReputation, now.AddDate(0, 0, -requiredAccountAgeDays), now.AddDate(0, 0, -reportWindowDays))
}

func countElapsedDays(start, now time.Time) int {
	return int(now.Sub(start) / (24 * time.Hour))
}
