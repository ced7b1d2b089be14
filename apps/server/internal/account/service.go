// Package account exports and deletes accounts.
package account

import (
	"goodturn/server/internal/database"
)

// Service implements the export and deletion operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
