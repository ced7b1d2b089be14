// Package messaging owns threads and messages.
package messaging

import (
	"goodturn/server/internal/database"
)

// Service implements the thread and message operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
