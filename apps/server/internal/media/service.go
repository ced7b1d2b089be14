// Package media stores uploads and serves them to the viewers of their parents.
package media

import (
	"golang.org/x/sync/semaphore"

	"goodturn/server/internal/database"
	"goodturn/server/internal/objectstore"
)

// Service implements the upload and download operations.
type Service struct {
	db    *database.DB
	store objectstore.Store
	// pixelSemaphore bounds the pixels, and so the memory, of the images that are being decoded.
	pixelSemaphore *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *database.DB, store objectstore.Store) *Service {
	return &Service{db: db, store: store, pixelSemaphore: semaphore.NewWeighted(maxImagePixels)}
}
