package activity

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
)

// FOR KEY SHARE skips a recipient whose account is deleted concurrently, which would otherwise fail
// the foreign key check for every recipient.
const insertItemsStatement = `
	WITH inserted AS (
		INSERT INTO activities (
			id, user_id, read, kind, ref_id, actor_id, contribution_id, reply_id, community_id,
			live_session_id, points, coins, amount_minor, note, group_id, created_at)
		SELECT gen_random_uuid(), users.id, ? = ANY (users.muted_activity_kinds), ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?
		FROM users WHERE users.id = ANY(?) FOR KEY SHARE
		RETURNING user_id, read)
	SELECT user_id FROM inserted WHERE NOT read`

// CreateItem is CreateItems for the one recipient item.UserID.
func CreateItem(tx *database.Tx, item model.Activity) error {
	return CreateItems(tx, item, []uuid.UUID{item.UserID})
}

// CreateItems stores a copy of template for each recipient except its actor, and queues the activity
// event. It sets ID, UserID, Read, GroupID and CreatedAt. A recipient who muted the kind gets the item
// as already read, and no event.
func CreateItems(tx *database.Tx, template model.Activity, recipientIDs []uuid.UUID) error {
	recipientIDs = lo.Without(recipientIDs, lo.FromPtr(template.ActorID))
	if len(recipientIDs) == 0 {
		return nil
	}
	var notifiedIDs []uuid.UUID
	err := tx.Raw(insertItemsStatement,
		template.Kind, template.Kind, template.RefID, template.ActorID, template.ContributionID, template.ReplyID,
		template.CommunityID, template.LiveSessionID, template.Points, template.Coins, template.AmountMinor,
		template.Note, deriveGroupID(template, tx.Now), tx.Now, model.UUIDArray(recipientIDs),
	).Scan(&notifiedIDs).Error
	if err != nil {
		return fmt.Errorf("insert %s activity for ref %s: %w", template.Kind, template.RefID, err)
	}
	queueEvent(tx, template.Kind, template.RefID, notifiedIDs)
	return nil
}

// CreateThrottledItem is CreateItem for an action that its actor can repeat at will. The recipient
// keeps one item per kind and ref, which is replaced only if it is at least minInterval old. The
// caller must hold a lock that serializes the action.
func CreateThrottledItem(tx *database.Tx, item model.Activity, minInterval time.Duration) error {
	const sameItem = "user_id = ? AND kind = ? AND ref_id = ?"
	isThrottled, err := database.HasRows(tx.Table("activities").
		Where(sameItem, item.UserID, item.Kind, item.RefID).Where("created_at > ?", tx.Now.Add(-minInterval)))
	if err != nil || isThrottled {
		return err
	}
	if err := tx.Where(sameItem, item.UserID, item.Kind, item.RefID).Delete(&model.Activity{}).Error; err != nil {
		return fmt.Errorf("delete previous %s activity of user %s: %w", item.Kind, item.UserID, err)
	}
	return CreateItem(tx, item)
}

// DeleteItems withdraws every recipient's item of kind for refID, and queues the activity event.
func DeleteItems(tx *database.Tx, kind api.ActivityKind, refID uuid.UUID) error {
	return withdrawItems(tx, kind, refID, gorm.Expr("true"))
}

// DeleteActorItems is DeleteItems for the items of one actor.
func DeleteActorItems(tx *database.Tx, kind api.ActivityKind, refID, actorID uuid.UUID) error {
	return withdrawItems(tx, kind, refID, gorm.Expr("actor_id = ?", actorID))
}

func withdrawItems(tx *database.Tx, kind api.ActivityKind, refID uuid.UUID, condition clause.Expr) error {
	action := "DELETE FROM activities"
	if kind == groupedKind {
		action = "UPDATE activities SET is_withdrawn = true, read = true"
	}
	var recipientIDs []uuid.UUID
	err := tx.Raw(action+" WHERE kind = ? AND ref_id = ? AND ? RETURNING user_id", kind, refID, condition).
		Scan(&recipientIDs).Error
	if err != nil {
		return fmt.Errorf("withdraw %s activity for ref %s: %w", kind, refID, err)
	}
	queueEvent(tx, kind, refID, lo.Uniq(recipientIDs))
	return nil
}

func queueEvent(tx *database.Tx, kind api.ActivityKind, refID uuid.UUID, userIDs []uuid.UUID) {
	if len(userIDs) == 0 {
		return
	}
	event := api.ActivityEvent{Type: api.ActivityEventTypeActivity, Kind: kind, RefID: refID}
	tx.QueueEvent(realtime.Envelope{Event: event, UserIDs: userIDs})
}
