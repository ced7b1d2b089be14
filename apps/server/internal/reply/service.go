// Package reply owns replies and accepted answers.
package reply

import (
	"goodturn/server/internal/database"
)

// Service implements the reply operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
