// Package community owns communities and their memberships.
package community

import (
	"goodturn/server/internal/database"
)

// Service implements the community operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
