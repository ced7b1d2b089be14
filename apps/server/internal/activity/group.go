package activity

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// groupedKind is the one kind whose items are listed in groups.
const groupedKind = api.ActivityKindHelpfulMark

// groupJoin gives a group's totals and newest actor, from the rows that existed at @snapshot. It
// matches nothing for an ungrouped item, or if every row is withdrawn or has a blocked actor.
var groupJoin = `LEFT JOIN LATERAL (
	SELECT member.actor_id, member.ref_id, count(*) OVER () - 1 AS other_actor_count,
		sum(member.points) OVER () AS points, bool_and(member.read) OVER () AS read
	FROM activities AS member
	WHERE member.group_id = activities.group_id AND member.created_at <= @snapshot AND NOT member.is_withdrawn
		AND ` + visibility.BuildUnblockedCondition(visibility.Viewer, "member.actor_id") + `
	ORDER BY member.created_at DESC, member.id DESC LIMIT 1
) AS item_group ON true`

// groupPositionCondition lists a group at its newest row as of @snapshot, even a withdrawn one. Neither
// a new mark nor a withdrawal therefore moves the group while the viewer is paging.
const groupPositionCondition = `(activities.group_id IS NULL OR activities.id = (
	SELECT member.id FROM activities AS member
	WHERE member.group_id = activities.group_id AND member.created_at <= @snapshot
	ORDER BY member.created_at DESC, member.id DESC LIMIT 1))`

// deriveGroupID returns the id that the marks on one contribution or reply share during one UTC day,
// or nil for a kind that is not grouped.
func deriveGroupID(item model.Activity, now time.Time) *uuid.UUID {
	if item.Kind != groupedKind {
		return nil
	}
	name := lo.FromPtr(item.ReplyID).String() + now.Format(time.DateOnly)
	return new(uuid.NewSHA1(lo.FromPtr(item.ContributionID), []byte(name)))
}
