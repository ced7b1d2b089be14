package live

import (
	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// actor is the user that a room event is about.
type actor struct {
	User user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	// BlockedUserIDs have a block to or from the user, and do not receive the event.
	BlockedUserIDs model.UUIDArray
}

var actorColumns = user.BuildSummaryColumns("users") + ", " + visibility.BuildBlockedUserIDs("users.id") + " AS blocked_user_ids"

func loadActor(tx *database.Tx, userID uuid.UUID) (actor, error) {
	return database.TakeRow[actor](tx.Table("users").Select(actorColumns).Where("users.id = ?", userID), "user", userID)
}

// queueMessageEvent sends the actor's stored message to its room, and returns its API form.
func (a actor) queueMessageEvent(tx *database.Tx, row model.LiveMessage, gift *api.Gift) api.LiveMessage {
	message := buildMessage(row, a.User, gift)
	envelope := realtime.Envelope{RoomID: row.SessionID, ExcludedUserIDs: a.BlockedUserIDs}
	switch row.Kind {
	case api.LiveMessageKindStage:
		envelope.Event = api.LiveStageEvent{Type: api.LiveStageEventTypeLiveStage, Message: message}
	case api.LiveMessageKindGift:
		envelope.Event = api.LiveGiftEvent{Type: api.LiveGiftEventTypeLiveGift, Message: message}
	default:
		envelope.Event = api.LiveChatEvent{Type: api.LiveChatEventTypeLiveChat, Message: message}
	}
	tx.QueueEvent(envelope)
	return message
}
