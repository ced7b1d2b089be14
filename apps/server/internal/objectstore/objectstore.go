// Package objectstore stores media files under slash-separated keys.
package objectstore

import (
	"context"
	"io"
)

// Store is a private bucket.
type Store interface {
	// PutObject writes content under key, replacing any existing object.
	PutObject(ctx context.Context, key, contentType string, content io.ReadSeeker) error
	// OpenObject returns a seekable reader. The error wraps fs.ErrNotExist if key is absent.
	OpenObject(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// DeleteObject removes key. An absent key is not an error.
	DeleteObject(ctx context.Context, key string) error
}
