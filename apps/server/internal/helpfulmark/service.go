// Package helpfulmark owns helpful marks on contributions and replies.
package helpfulmark

import (
	"goodturn/server/internal/database"
)

// Service implements the helpful mark operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
