package community

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// seniorityOrder sorts the owner, then moderators, then members, each longest-serving first. It
// matches memberships_list_idx.
var seniorityOrder = pagination.Order{
	RankColumn:  "(CASE memberships.role WHEN 'owner' THEN 0 WHEN 'moderator' THEN 1 ELSE 2 END)",
	TimeColumn:  "memberships.created_at",
	IDColumn:    "memberships.user_id",
	IsAscending: true,
}

var memberColumns = "memberships.role, memberships.was_removed, " +
	user.BuildSummaryColumns("users") + ", " + seniorityOrder.BuildKeyColumns()

type memberRow struct {
	User       user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	Key        pagination.Key  `gorm:"embedded;embeddedPrefix:key__"`
	Role       api.MembershipRole
	WasRemoved bool
}

// ListMembers returns the memberships in state. Only moderators list a state other than active, and
// blocks hide nobody from them.
func (s *Service) ListMembers(
	ctx context.Context, viewerID, communityID uuid.UUID, state api.MembershipState, request pagination.Request,
) (api.CommunityMemberPage, error) {
	db := s.db.WithContext(ctx)
	access, err := visibility.GetCommunityAccess(db, viewerID, communityID)
	if err != nil {
		return api.CommunityMemberPage{}, err
	}
	if err := access.RequireContent(); err != nil {
		return api.CommunityMemberPage{}, err
	}
	if state != api.MembershipStateActive && !access.IsModerator() {
		return api.CommunityMemberPage{}, apperror.NewForbidden("only moderators list memberships in state %s", state)
	}

	query := db.Table("memberships").Select(memberColumns).
		Joins("JOIN users ON users.id = memberships.user_id").
		Where("memberships.community_id = ? AND memberships.state = ?", communityID, state)
	if !access.IsModerator() {
		query = query.Where(visibility.UserCondition, visibility.BindViewer(viewerID))
	}
	rows, nextCursor, err := pagination.FetchPage(query, request, seniorityOrder,
		func(row memberRow) pagination.Key { return row.Key })
	members := lo.Map(rows, func(row memberRow, _ int) api.CommunityMember {
		return api.CommunityMember{
			User:       row.User.ToSummary(),
			Role:       row.Role,
			State:      state,
			WasRemoved: row.WasRemoved,
			CreatedAt:  row.Key.Time,
		}
	})
	return api.CommunityMemberPage{Items: members, NextCursor: nextCursor}, err
}
