// Package tier owns membership tiers and their subscriptions.
package tier

import (
	"goodturn/server/internal/database"
)

// Service implements the tier operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
