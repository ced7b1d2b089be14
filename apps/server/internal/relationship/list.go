package relationship

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

const (
	followerColumn = "follows.follower_id"
	followeeColumn = "follows.followee_id"
)

var blockOrder = pagination.Order{TimeColumn: "blocks.created_at", IDColumn: "blocks.blocked_id"}

type blockedUserRow struct {
	Summary user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	Key     pagination.Key  `gorm:"embedded;embeddedPrefix:key__"`
}

// ListFollowers returns the user's followers that the viewer can see, newest follow first.
func (s *Service) ListFollowers(
	ctx context.Context, viewerID, userID uuid.UUID, request pagination.Request,
) (api.PersonPage, error) {
	return s.listFollows(ctx, viewerID, userID, request, followeeColumn, followerColumn)
}

// ListFollowees returns the people that the user follows and the viewer can see, newest follow first.
func (s *Service) ListFollowees(
	ctx context.Context, viewerID, userID uuid.UUID, request pagination.Request,
) (api.PersonPage, error) {
	return s.listFollows(ctx, viewerID, userID, request, followerColumn, followeeColumn)
}

// listFollows lists the users in listedColumn of the follows whose filterColumn is userID.
func (s *Service) listFollows(
	ctx context.Context, viewerID, userID uuid.UUID, request pagination.Request, filterColumn, listedColumn string,
) (api.PersonPage, error) {
	db := s.db.WithContext(ctx)
	if _, err := visibility.RequireUser(db, viewerID, userID); err != nil {
		return api.PersonPage{}, err
	}
	query := db.Table("follows").Joins("JOIN users ON users.id = "+listedColumn).Where(filterColumn+" = ?", userID)
	order := pagination.Order{TimeColumn: "follows.created_at", IDColumn: listedColumn}
	return user.FetchPersonPage(query, viewerID, request, order)
}

// ListBlockedUsers returns the users that the viewer has blocked, newest block first.
func (s *Service) ListBlockedUsers(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.UserSummaryPage, error) {
	query := s.db.WithContext(ctx).Table("blocks").
		Select(user.BuildSummaryColumns("users")+", "+blockOrder.BuildKeyColumns()).
		Joins("JOIN users ON users.id = blocks.blocked_id").
		Where("blocks.blocker_id = ?", viewerID)
	rows, nextCursor, err := pagination.FetchPage(query, request, blockOrder,
		func(row blockedUserRow) pagination.Key { return row.Key })
	items := lo.Map(rows, func(row blockedUserRow, _ int) api.UserSummary { return row.Summary.ToSummary() })
	return api.UserSummaryPage{Items: items, NextCursor: nextCursor}, err
}
