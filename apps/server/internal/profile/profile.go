package profile

import (
	"context"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// profileCondition differs from visibility.UserCondition in that the viewer can still open the profile
// of a user that they blocked, to unblock them.
const profileCondition = `users.handle <> '' AND NOT EXISTS (
	SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = @viewer)`

// profileColumns is the select list of a profileRow.
var profileColumns = user.BuildSummaryColumns("users") + `,
	users.bio, users.tags, users.follower_count, users.following_count, users.created_at,
	users.creator_status = 'eligible' AS is_creator,
	EXISTS (SELECT FROM tiers WHERE creator_id = users.id AND state = 'active') AS has_active_tier,
	EXISTS (SELECT FROM blocks WHERE blocker_id = @viewer AND blocked_id = users.id) AS is_blocked, ` +
	visibility.BuildFollowerCondition(visibility.Viewer, "users.id") + " AS is_followed, " +
	visibility.BuildFollowerCondition("users.id", visibility.Viewer) + " AS is_follower, " +
	reputation.SummaryExpression + " AS reputation_summary"

type profileRow struct {
	Summary           user.SummaryRow       `gorm:"embedded;embeddedPrefix:users__"`
	ReputationSummary api.ReputationSummary `gorm:"serializer:json"`
	Bio               string
	Tags              model.StringArray
	FollowerCount     int
	FollowingCount    int
	IsFollowed        bool
	IsFollower        bool
	IsBlocked         bool
	IsCreator         bool
	HasActiveTier     bool
	CreatedAt         time.Time
}

// GetProfile returns the user's profile and reputation summary, in one statement.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (api.Profile, error) {
	viewer := visibility.BindViewer(viewerID)
	query := s.db.WithContext(ctx).Table("users").Select(profileColumns, viewer).
		Where("users.id = ?", userID).Where(profileCondition, viewer)
	row, err := database.TakeRow[profileRow](query, "user", userID)
	if err != nil {
		return api.Profile{}, err
	}
	return api.Profile{
		ID:                row.Summary.UserID,
		Handle:            row.Summary.Handle,
		DisplayName:       row.Summary.DisplayName,
		AvatarURL:         user.BuildAvatarURL(row.Summary.AvatarMediaID),
		Reputation:        row.Summary.Reputation,
		ReputationSummary: row.ReputationSummary,
		Bio:               row.Bio,
		Tags:              row.Tags,
		FollowerCount:     row.FollowerCount,
		FollowingCount:    row.FollowingCount,
		IsFollowed:        row.IsFollowed,
		IsFollower:        row.IsFollower,
		IsBlocked:         row.IsBlocked,
		IsCreator:         row.IsCreator,
		HasTiers:          row.HasActiveTier && row.IsCreator && !row.IsBlocked,
		CreatedAt:         row.CreatedAt,
	}, nil
}

// GetUserByHandle returns the user with the handle, if GetProfile would find them for the viewer.
func (s *Service) GetUserByHandle(ctx context.Context, viewerID uuid.UUID, handle string) (api.UserSummary, error) {
	query := s.db.WithContext(ctx).Table("users").Select(user.BuildSummaryColumns("users")).
		Where("users.handle = ?", textinput.NormalizeHandle(handle)).
		Where(profileCondition, visibility.BindViewer(viewerID))
	row, err := database.TakeRow[profileRow](query, "user", "by handle")
	return row.Summary.ToSummary(), err
}
