// Package relationship owns follows and blocks.
package relationship

import (
	"goodturn/server/internal/database"
)

// Service implements the follow and block operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
