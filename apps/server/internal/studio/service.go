// Package studio reports a creator's Earnings and owns payouts.
package studio

import (
	"goodturn/server/internal/database"
)

// Service implements the Studio operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
