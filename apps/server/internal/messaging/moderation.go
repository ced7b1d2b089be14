package messaging

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// LoadReportedMessage returns a message that was sent to the reporter. Neither a block nor a
// declined direct thread prevents a report.
func LoadReportedMessage(db *gorm.DB, reporterID, messageID uuid.UUID) (model.Message, error) {
	query := db.Table("messages").Select("messages.*").
		Joins("JOIN thread_members ON thread_members.thread_id = messages.thread_id").
		Where("messages.id = ? AND messages.removed_by IS NULL", messageID).
		Where("thread_members.user_id = ? AND messages.sequence > thread_members.joined_sequence", reporterID)
	return database.TakeRow[model.Message](query, "message", messageID)
}

// RemoveMessage hides a message on behalf of staff. It ignores a message that no longer exists.
func RemoveMessage(tx *database.Tx, messageID uuid.UUID) error {
	return updateRemover(tx, messageID, new(model.RemovedByStaff))
}

// RestoreMessage reverses RemoveMessage.
func RestoreMessage(tx *database.Tx, messageID uuid.UUID) error {
	return updateRemover(tx, messageID, nil)
}

func updateRemover(tx *database.Tx, messageID uuid.UUID, remover *model.Remover) error {
	var message model.Message
	result := tx.Raw("UPDATE messages SET removed_by = ? WHERE id = ? RETURNING thread_id", remover, messageID).Scan(&message)
	if result.Error != nil {
		return fmt.Errorf("update removed_by of message %s: %w", messageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return queueThreadEvent(tx, message.ThreadID)
}
