// Package moderation owns reports and the decisions on them.
package moderation

import (
	"goodturn/server/internal/database"
)

// Service implements the report and review operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
