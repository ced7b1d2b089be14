package visibility

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// Contribution is a visible contribution and whether the viewer has paid access to it.
type Contribution struct {
	model.Contribution
	IsUnlocked bool
}

// RequireContribution returns the contribution, locked or not, if the viewer can see it. Pass
// database.LockRows as a scope to lock its row.
func RequireContribution(
	db *gorm.DB, viewerID, contributionID uuid.UUID, scopes ...func(*gorm.DB) *gorm.DB,
) (Contribution, error) {
	query := db.Table("contributions").Scopes(scopes...).
		Select("contributions.*, "+UnlockedCondition+" AS is_unlocked", BindViewer(viewerID)).
		Where("contributions.id = ?", contributionID).
		Where(ContributionCondition, BindViewer(viewerID))
	contribution, err := database.TakeRow[Contribution](query, "contribution", contributionID)
	if apperror.IsKind(err, apperror.NotFound) {
		return contribution, ExplainHiddenContribution(db, viewerID, contributionID)
	}
	return contribution, err
}

// RequireUnlockedContribution is RequireContribution that also refuses a locked contribution.
func RequireUnlockedContribution(
	db *gorm.DB, viewerID, contributionID uuid.UUID, scopes ...func(*gorm.DB) *gorm.DB,
) (model.Contribution, error) {
	contribution, err := RequireContribution(db, viewerID, contributionID, scopes...)
	if err != nil {
		return model.Contribution{}, err
	}
	if !contribution.IsUnlocked {
		return model.Contribution{}, apperror.New(apperror.Forbidden, api.ErrorCodeContentLocked,
			"contribution %s is locked for the viewer", contributionID)
	}
	return contribution.Contribution, nil
}

// ExplainHiddenContribution returns the error for a contribution that failed ContributionCondition:
// membership_required if only membership of its private community is missing, else not found.
func ExplainHiddenContribution(db *gorm.DB, viewerID, contributionID uuid.UUID) error {
	communityID := db.Table("contributions").Select("contributions.community_id").
		Where("contributions.id = ? AND contributions.state = 'published'", contributionID).
		Where(BuildUnblockedCondition(Viewer, "contributions.author_id"), BindViewer(viewerID))
	query := selectCommunityAccess(db, viewerID).Where("communities.id = (?)", communityID)
	access, err := database.TakeRow[CommunityAccess](query, "contribution", contributionID)
	if err != nil {
		return err
	}
	return access.newMembershipError()
}

// RequireReply returns the reply if the viewer can read it.
func RequireReply(db *gorm.DB, viewerID, replyID uuid.UUID, scopes ...func(*gorm.DB) *gorm.DB) (model.Reply, error) {
	query := db.Table("replies").Scopes(scopes...).Select("replies.*").
		Joins("JOIN contributions ON contributions.id = replies.contribution_id").
		Where("replies.id = ?", replyID).
		Where(ReplyCondition, BindViewer(viewerID))
	return database.TakeRow[model.Reply](query, "reply", replyID)
}
