package user

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// LockUsers locks the users' rows in id order. A transaction that updates more than one user calls
// it first, so that two such transactions cannot deadlock.
func LockUsers(tx *database.Tx, userIDs ...uuid.UUID) error {
	err := tx.Exec("SELECT FROM users WHERE id = ANY(?) ORDER BY id FOR NO KEY UPDATE", model.UUIDArray(userIDs)).Error
	if err != nil {
		return fmt.Errorf("lock users %v: %w", userIDs, err)
	}
	return nil
}
