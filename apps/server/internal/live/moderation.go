package live

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/visibility"
)

// reportableCondition also holds where only a block with the host hides the session.
var reportableCondition = "(live_sessions.audience = 'public' OR " + visibility.LiveSessionCondition + " OR " +
	visibility.BuildCommunityContentCondition(visibility.Viewer, "live_sessions.community_id") + ")"

// LoadReportedMessage returns a message of a room whose audience includes the reporter. Neither a
// block nor removal from the room prevents a report.
func LoadReportedMessage(db *gorm.DB, reporterID, messageID uuid.UUID) (model.LiveMessage, error) {
	query := db.Table("live_messages").Select("live_messages.*").
		Joins("JOIN live_sessions ON live_sessions.id = live_messages.session_id").
		Where("live_messages.id = ? AND live_messages.removed_by IS NULL", messageID).
		Where(reportableCondition, visibility.BindViewer(reporterID))
	return database.TakeRow[model.LiveMessage](query, "Live message", messageID)
}

// RemoveMessage hides a message from its room. It ignores one that is deleted or already removed.
func RemoveMessage(tx *database.Tx, messageID uuid.UUID, remover model.Remover) error {
	var message model.LiveMessage
	result := tx.Raw("UPDATE live_messages SET removed_by = ? WHERE id = ? AND removed_by IS NULL RETURNING session_id",
		remover, messageID).Scan(&message)
	if result.Error != nil {
		return fmt.Errorf("remove Live message %s: %w", messageID, result.Error)
	}
	if result.RowsAffected > 0 {
		event := api.LiveDeleteEvent{Type: api.LiveDeleteEventTypeLiveDelete, SessionID: message.SessionID, MessageID: messageID}
		tx.QueueEvent(realtime.Envelope{Event: event, RoomID: message.SessionID})
	}
	return nil
}

// RestoreMessage reverses a removal by staff.
func RestoreMessage(tx *database.Tx, messageID uuid.UUID) error {
	err := tx.Exec("UPDATE live_messages SET removed_by = NULL WHERE id = ? AND removed_by = 'staff'", messageID).Error
	if err != nil {
		return fmt.Errorf("restore Live message %s: %w", messageID, err)
	}
	return nil
}
