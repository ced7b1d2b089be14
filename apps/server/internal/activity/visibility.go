package activity

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/visibility"
)

const (
	// removalNoticeCondition holds for the kinds that show an author their own removed item.
	removalNoticeCondition = `activities.kind IN ('post_removed', 'report_upheld', 'report_overturned')`

	// noticeCondition holds for the kinds that report a change to the recipient's own account. They are
	// always listed, without any source that the recipient cannot see.
	noticeCondition = `(` + removalNoticeCondition + ` OR activities.kind IN (
		'join_approved', 'join_declined', 'member_removed', 'role_changed', 'ownership_transferred',
		'refund', 'tier_renewed', 'tier_lapsed', 'creator_approved', 'creator_declined', 'creator_suspended',
		'payout_paid', 'payout_failed', 'collab_completed', 'collab_cancelled'))`
)

// sourceJoins matches each source of an item only if the viewer can see it.
var sourceJoins = `
	LEFT JOIN contributions ON contributions.id = activities.contribution_id
		AND (` + visibility.ContributionCondition + `
			OR (` + removalNoticeCondition + ` AND contributions.author_id = @viewer))
	LEFT JOIN replies ON replies.id = activities.reply_id AND CASE
		WHEN ` + removalNoticeCondition + ` THEN replies.author_id = @viewer
		ELSE contributions.id = replies.contribution_id AND ` + visibility.ReplyOfVisibleParentCondition + `
	END
	LEFT JOIN live_sessions ON live_sessions.id = activities.live_session_id AND ` + visibility.LiveSessionCondition

// itemCondition holds for a notice, and for any other item whose sources are all visible.
var itemCondition = `(` + noticeCondition + ` OR (
	(activities.contribution_id IS NULL OR contributions.id IS NOT NULL)
	AND (activities.reply_id IS NULL OR replies.id IS NOT NULL)
	AND (activities.live_session_id IS NULL OR live_sessions.id IS NOT NULL)
	AND CASE activities.kind
		WHEN 'follow' THEN ` + visibility.BuildFollowerCondition("activities.actor_id", "activities.user_id") + `
		WHEN 'join_requested' THEN ` + visibility.BuildMemberCondition(visibility.Viewer, "activities.community_id") + `
		ELSE true
	END))`

// actorCondition holds for a notice, and for any other item with no block between viewer and actor.
var actorCondition = "(" + noticeCondition + " OR " +
	visibility.BuildUnblockedCondition(visibility.Viewer, "activities.actor_id") + ")"

// selectItems reads the viewer's items that pass itemCondition. The caller applies actorCondition,
// which a group evaluates for each of its rows.
func selectItems(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	viewer := visibility.BindViewer(viewerID)
	return db.Table("activities").Joins(sourceJoins, viewer).Where("activities.user_id = @viewer AND "+itemCondition, viewer)
}
