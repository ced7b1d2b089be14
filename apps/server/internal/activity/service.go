// Package activity records and lists the events that concern a user.
package activity

import (
	"goodturn/server/internal/database"
)

// Service implements the Activity operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
