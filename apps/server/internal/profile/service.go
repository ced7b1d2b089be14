// Package profile shows a user's profile and reputation to a viewer.
package profile

import (
	"goodturn/server/internal/database"
)

// Service implements the profile operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
