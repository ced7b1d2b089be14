package fakes

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
)

// DirectoryStore is an objectstore.Store that keeps one file per object in an existing directory.
type DirectoryStore struct {
	Directory string
}

// PutObject implements objectstore.Store.
func (s DirectoryStore) PutObject(_ context.Context, key, _ string, content io.ReadSeeker) error {
	file, err := os.Create(s.buildPath(key))
	if err != nil {
		return fmt.Errorf("create object %s: %w", key, err)
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, file.Close())
}

// OpenObject implements objectstore.Store.
func (s DirectoryStore) OpenObject(_ context.Context, key string) (io.ReadSeekCloser, error) {
	file, err := os.Open(s.buildPath(key))
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	return file, nil
}

// DeleteObject implements objectstore.Store.
func (s DirectoryStore) DeleteObject(_ context.Context, key string) error {
	if err := os.Remove(s.buildPath(key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}

func (s DirectoryStore) buildPath(key string) string {
	return filepath.Join(s.Directory, url.PathEscape(key))
}
