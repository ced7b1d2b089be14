package media

import (
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// accessRule holds SQL conditions on the parent's row in table. They may read @viewer and @media.
type accessRule struct {
	table string
	// publicCondition holds if a shared cache may store the media. It is false for a public contribution
	// too, which a price, a removal or a change of its community can restrict at any time.
	publicCondition string
	// viewerCondition holds if the viewer can read media that is not public.
	viewerCondition string
}

var accessRulesByParentType = map[model.MediaParentType]accessRule{
	model.MediaParentUser: {
		table:           "users",
		publicCondition: "users.avatar_media_id = @media",
		viewerCondition: "false",
	},
	model.MediaParentCommunity: {
		table:           "communities",
		publicCondition: "NOT communities.is_removed",
		viewerCondition: "false",
	},
	model.MediaParentContribution: {
		table:           "contributions",
		publicCondition: "false",
		viewerCondition: visibility.UnlockedCondition +
			" AND (" + visibility.ContributionCondition + " OR " + moderatorCondition + ")",
	},
	model.MediaParentMessage: {
		table:           "messages",
		publicCondition: "false",
		viewerCondition: "EXISTS (SELECT FROM threads " + visibility.ThreadMemberJoin +
			" WHERE " + visibility.MessageCondition + ")",
	},
}

const (
	reportedCondition = "EXISTS (SELECT FROM reports WHERE reports.target_type = @parent_type AND reports.target_id = @parent)"

	// staffCondition opens a reported parent's media regardless of blocks, audience, removal and price.
	staffCondition = "(" + reportedCondition + `
		AND EXISTS (SELECT FROM users AS reviewer WHERE reviewer.id = @viewer AND reviewer.is_staff))`
)

// moderatorCondition holds for a reported or published contribution in a community that the viewer moderates.
var moderatorCondition = "(" + visibility.ModeratorCondition + " AND (" + reportedCondition + `
	OR (contributions.state = 'published'
		AND ` + visibility.BuildCommunityContentCondition(visibility.Viewer, "contributions.community_id") + ")))"

type mediaAccess struct {
	IsPublic  bool
	IsAllowed bool
}

// getAccess applies the rule of the row's parent. Only its owner can read an unattached row.
func getAccess(db *gorm.DB, viewerID uuid.UUID, row model.Media) (mediaAccess, error) {
	if row.ParentType == nil {
		return mediaAccess{IsAllowed: row.OwnerID != nil && *row.OwnerID == viewerID}, nil
	}
	rule := accessRulesByParentType[*row.ParentType]
	columns := "(" + rule.publicCondition + ") AS is_public, (" +
		rule.publicCondition + " OR (" + rule.viewerCondition + ") OR " + staffCondition + ") AS is_allowed"
	query := db.Table(rule.table).Where("id = ?", row.ParentID).Select(columns, visibility.BindViewer(viewerID),
		sql.Named("media", row.ID), sql.Named("parent_type", row.ParentType), sql.Named("parent", row.ParentID))
	return database.TakeRow[mediaAccess](query, "media", row.ID)
}
