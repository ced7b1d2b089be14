// Package share builds the pages and association files that share links need.
package share

import (
	"goodturn/server/internal/config"
	"goodturn/server/internal/database"
)

// Service implements the share page lookups.
type Service struct {
	db       *database.DB
	settings config.Config
}

// NewService returns a Service.
func NewService(db *database.DB, settings config.Config) *Service {
	return &Service{db: db, settings: settings}
}
