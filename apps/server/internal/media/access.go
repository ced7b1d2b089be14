package media

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

const staffCondition = "EXISTS (SELECT FROM users WHERE users.id = @viewer AND users.is_staff)"

var (
	reportedContributionCondition = buildReportedCondition("contribution", "contributions.id")

	// Staff and moderators review an item regardless of blocks, audience and price.
	contributionAccessCondition = `((` + visibility.ContributionCondition + ` AND ` + visibility.UnlockedCondition + `)
		OR (` + staffCondition + ` AND ` + reportedContributionCondition + `)
		OR ((contributions.state = 'published' OR ` + reportedContributionCondition + `) AND EXISTS (
			SELECT FROM memberships
			WHERE memberships.community_id = contributions.community_id AND memberships.user_id = @viewer
				AND memberships.state = 'active' AND memberships.role <> 'member')))`

	messageAccessCondition = `((messages.removed_by IS NULL
			AND ` + visibility.BuildUnblockedCondition(visibility.Viewer, "messages.sender_id") + `
			AND EXISTS (
				SELECT FROM thread_members
				WHERE thread_members.thread_id = messages.thread_id AND thread_members.user_id = @viewer
					AND thread_members.state <> 'declined' AND messages.sequence > thread_members.joined_sequence))
		OR (` + staffCondition + ` AND ` + buildReportedCondition("message", "messages.id") + `))`
)

func buildReportedCondition(targetType, targetID string) string {
	return "EXISTS (SELECT FROM reports WHERE reports.target_type = '" + targetType +
		"' AND reports.target_id = " + targetID + ")"
}

// isPublic reports whether row is an avatar or a banner, the only media that cannot become restricted
// while it is attached.
func isPublic(row model.Media) bool {
	parentType := lo.FromPtr(row.ParentType)
	return parentType == model.MediaParentUser || parentType == model.MediaParentCommunity
}

// canViewMedia applies the rule of the row's parent. Only its owner can view an unattached row.
func canViewMedia(db *gorm.DB, viewerID uuid.UUID, row model.Media) (bool, error) {
	viewer := visibility.BindViewer(viewerID)
	switch lo.FromPtr(row.ParentType) {
	case model.MediaParentContribution:
		return database.HasRows(
			db.Table("contributions").Where("contributions.id = ?", row.ParentID).Where(contributionAccessCondition, viewer))
	case model.MediaParentMessage:
		return database.HasRows(
			db.Table("messages").Where("messages.id = ?", row.ParentID).Where(messageAccessCondition, viewer))
	default:
		return isPublic(row) || (row.OwnerID != nil && *row.OwnerID == viewerID), nil
	}
}
