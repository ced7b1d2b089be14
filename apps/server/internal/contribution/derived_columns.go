package contribution

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/database"
)

// Counter is a column of contributions that counts the rows of another table.
type Counter string

// Values of Counter.
const (
	HelpfulCounter     Counter = "helpful_count"
	ReplyCounter       Counter = "reply_count"
	participantCounter Counter = "participant_count"
)

// AdjustCounter adds delta to one counter of a contribution.
func AdjustCounter(tx *database.Tx, contributionID uuid.UUID, counter Counter, delta int) error {
	column := string(counter)
	err := tx.Table("contributions").Where("id = ?", contributionID).Update(column, gorm.Expr(column+" + ?", delta)).Error
	if err != nil {
		return fmt.Errorf("add %d to %s of contribution %s: %w", delta, column, contributionID, err)
	}
	return nil
}

// SubtractRows lowers one counter of each contribution by its number of rows in query, whose table has
// a contribution_id column.
func SubtractRows(tx *database.Tx, counter Counter, query *gorm.DB) error {
	column := string(counter)
	rowCounts := query.Select("contribution_id, count(*) AS row_count").Group("contribution_id")
	err := tx.Exec(`UPDATE contributions SET `+column+` = `+column+` - counted.row_count
		FROM (?) AS counted WHERE contributions.id = counted.contribution_id`, rowCounts).Error
	if err != nil {
		return fmt.Errorf("subtract rows from contributions.%s: %w", column, err)
	}
	return nil
}

// SetAcceptedReply stores a question's accepted reply. A nil replyID clears it.
func SetAcceptedReply(tx *database.Tx, questionID uuid.UUID, replyID *uuid.UUID) error {
	if err := tx.Table("contributions").Where("id = ?", questionID).Update("accepted_reply_id", replyID).Error; err != nil {
		return fmt.Errorf("set accepted reply of contribution %s: %w", questionID, err)
	}
	return nil
}
