// Package creator decides who is an eligible creator.
package creator

import (
	"goodturn/server/internal/database"
)

// Service implements the eligibility job and its staff review.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
