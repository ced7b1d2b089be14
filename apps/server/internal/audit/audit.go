// Package audit records the actions of staff and community moderators.
package audit

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// RecordAction appends entry to the log of entry.CommunityID, or to the staff log if that is nil.
// It fills ID and CreatedAt.
func RecordAction(tx *database.Tx, entry model.AuditEntry) error {
	// A time-ordered id keeps the order of entries that share a timestamp.
	entry.ID, entry.CreatedAt = uuid.Must(uuid.NewV7()), tx.Now
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("insert audit entry %s: %w", entry.Action, err)
	}
	return nil
}
