// Package opportunity owns opportunities and their responses.
package opportunity

import (
	"goodturn/server/internal/database"
)

// Service implements the opportunity operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
