// Package reputation awards and reverses points. Events are append-only, and users.reputation and
// tag_scores always equal their sums. Each change holds the lock on its user's row.
package reputation

import (
	"fmt"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// activeAwardCondition holds for an event that is not a reversal and has not been reversed.
const activeAwardCondition = `reputation_events.reversed_event_id IS NULL AND NOT EXISTS (
	SELECT FROM reputation_events AS reversal WHERE reversal.reversed_event_id = reputation_events.id)`

const appendEventStatement = `
	WITH event AS (
		INSERT INTO reputation_events (
			id, user_id, kind, points, actor_id, ref_id, contribution_id, reply_id, tags, week_start,
			reversed_event_id, is_removal, restored_event_id, created_at)
		VALUES (gen_random_uuid(), ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		RETURNING user_id, points, tags
	), updated_tag_scores AS (
		INSERT INTO tag_scores (user_id, tag, points)
		SELECT user_id, unnest(tags), points FROM event WHERE points <> 0
		ON CONFLICT (user_id, tag) DO UPDATE SET points = tag_scores.points + excluded.points
	)
	UPDATE users SET reputation = reputation + event.points
	FROM event WHERE users.id = event.user_id AND event.points <> 0`

// appendEvent stores event at tx.Now and adds its points to the user's totals.
func appendEvent(tx *database.Tx, event model.ReputationEvent) error {
	err := tx.Exec(appendEventStatement,
		event.UserID, event.Kind, event.Points, event.ActorID, event.RefID, event.ContributionID, event.ReplyID,
		event.Tags, event.WeekStart, event.ReversedEventID, event.IsRemoval, event.RestoredEventID, tx.Now).Error
	if err != nil {
		return fmt.Errorf("append %s event of %d points for user %s: %w", event.Kind, event.Points, event.UserID, err)
	}
	return nil
}
