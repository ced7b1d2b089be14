package reply

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// AdjustHelpfulCount adds delta to a reply's count of helpful marks.
func AdjustHelpfulCount(tx *database.Tx, replyID uuid.UUID, delta int) error {
	err := tx.Model(&model.Reply{ID: replyID}).Update("helpful_count", gorm.Expr("helpful_count + ?", delta)).Error
	if err != nil {
		return fmt.Errorf("add %d to helpful_count of reply %s: %w", delta, replyID, err)
	}
	return nil
}

// SubtractMarksOfUser lowers the count of helpful marks of each reply that the user has marked.
func SubtractMarksOfUser(tx *database.Tx, userID uuid.UUID) error {
	err := tx.Model(&model.Reply{}).Where("id IN (SELECT reply_id FROM helpful_marks WHERE user_id = ?)", userID).
		Update("helpful_count", gorm.Expr("helpful_count - 1")).Error
	if err != nil {
		return fmt.Errorf("subtract helpful marks of user %s from replies: %w", userID, err)
	}
	return nil
}
