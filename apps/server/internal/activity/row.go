package activity

import (
	"strconv"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// replyExcerptLength is the number of code points of a reply that an item carries.
const replyExcerptLength = 140

var summaryJoins = `
	LEFT JOIN users AS actor ON actor.id = COALESCE(item_group.actor_id, activities.actor_id)
		AND ` + visibility.BuildUnblockedCondition(visibility.Viewer, "actor.id") + `
	LEFT JOIN communities ON communities.id = activities.community_id`

// itemColumns is the select list of an itemRow.
var itemColumns = `COALESCE(activities.group_id, activities.id) AS item_id, activities.kind,
	COALESCE(item_group.ref_id, activities.ref_id) AS ref_id, item_group.other_actor_count,
	COALESCE(item_group.points, activities.points) AS points, COALESCE(item_group.read, activities.read) AS read,
	activities.coins, activities.amount_minor, activities.note,
	replies.id AS reply_id, left(replies.body, ` + strconv.Itoa(replyExcerptLength) + `) AS reply_excerpt,
	live_sessions.id AS live_sessions__id, live_sessions.title AS live_sessions__title,
	live_sessions.state AS live_sessions__state, live_sessions.scheduled_at AS live_sessions__scheduled_at,
	CASE activities.kind WHEN 'follow' THEN ` + visibility.BuildFollowerCondition(visibility.Viewer, "actor.id") + `
	END AS is_actor_followed, ` +
	user.BuildSummaryColumns("actor") + ", " + visibility.ContributionSummaryColumns + ", " +
	visibility.CommunitySummaryColumns + ", " + itemOrder.BuildKeyColumns()

type itemRow struct {
	Key             pagination.Key                    `gorm:"embedded;embeddedPrefix:key__"`
	Actor           user.SummaryRow                   `gorm:"embedded;embeddedPrefix:actor__"`
	Contribution    visibility.ContributionSummaryRow `gorm:"embedded;embeddedPrefix:contributions__"`
	Community       visibility.CommunitySummaryRow    `gorm:"embedded;embeddedPrefix:communities__"`
	LiveSession     api.LiveSummary                   `gorm:"embedded;embeddedPrefix:live_sessions__"`
	ItemID          uuid.UUID
	Kind            api.ActivityKind
	RefID           uuid.UUID
	IsActorFollowed *bool
	OtherActorCount int
	ReplyID         *uuid.UUID
	ReplyExcerpt    *string
	Points          int
	Coins           int
	AmountMinor     int
	Note            *string
	Read            bool
}

func buildItem(row itemRow, _ int) api.Activity {
	item := api.Activity{
		ID:              row.ItemID,
		Kind:            row.Kind,
		RefID:           row.RefID,
		Actor:           row.Actor.ToOptionalSummary(),
		OtherActorCount: row.OtherActorCount,
		Contribution:    row.Contribution.ToOptionalSummary(),
		ReplyID:         row.ReplyID,
		ReplyExcerpt:    row.ReplyExcerpt,
		Community:       row.Community.ToOptionalSummary(),
		Points:          row.Points,
		Coins:           row.Coins,
		AmountMinor:     row.AmountMinor,
		Note:            row.Note,
		Read:            row.Read,
		CreatedAt:       row.Key.Time,
	}
	if item.Actor != nil {
		item.Actor.IsFollowed = row.IsActorFollowed
	}
	if row.LiveSession.ID != uuid.Nil {
		item.LiveSession = new(row.LiveSession)
	}
	return item
}
