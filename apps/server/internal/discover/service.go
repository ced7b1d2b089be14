// Package discover builds feeds, suggestions and search results.
package discover

import (
	"goodturn/server/internal/database"
)

// Service implements the discovery operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
