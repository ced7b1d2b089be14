// Package contribution owns contributions of every type.
package contribution

import (
	"goodturn/server/internal/database"
)

// Service implements the contribution operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
