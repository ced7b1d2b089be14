// Package media stores uploads and serves them to the viewers of their parents.
package media

import (
	"goodturn/server/internal/database"
	"goodturn/server/internal/objectstore"
)

// Service implements the upload and download operations.
type Service struct {
	db    *database.DB
	store objectstore.Store
}

// NewService returns a Service.
func NewService(db *database.DB, store objectstore.Store) *Service {
	return &Service{db: db, store: store}
}
