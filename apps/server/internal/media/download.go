package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"slices"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// Download is one variant that a viewer is allowed to read.
type Download struct {
	ContentType string
	// ETag is a quoted strong validator. Stored objects never change.
	ETag string
	// IsPublic is true if a shared cache may store the content.
	IsPublic bool

	mediaID   uuid.UUID
	objectKey string
}

// AuthorizeDownload checks the viewer against the media's parent, without a request to the object
// store. viewerID is uuid.Nil for an anonymous visitor.
func (s *Service) AuthorizeDownload(
	ctx context.Context, viewerID, mediaID uuid.UUID, variant api.MediaVariant,
) (Download, error) {
	db := s.db.WithContext(ctx)
	// A row without an owner belongs to a deleted account and awaits DeleteUnusedMedia.
	query := db.Select("id, owner_id, kind, remote_id, content_type, parent_type, parent_id").
		Where("id = ? AND owner_id IS NOT NULL", mediaID)
	row, err := database.TakeRow[model.Media](query, "media", mediaID)
	if err != nil {
		return Download{}, err
	}
	access, err := getAccess(db, viewerID, row)
	if err != nil {
		return Download{}, fmt.Errorf("check access to media %s: %w", mediaID, err)
	}
	if !access.IsAllowed || !slices.Contains(variantsByKind[row.Kind], variant) {
		return Download{}, apperror.NewNotFound("media", mediaID)
	}
	return Download{
		ContentType: row.ContentType,
		ETag:        fmt.Sprintf(`"%s-%s"`, path.Base(row.RemoteID), variant),
		IsPublic:    access.IsPublic,
		mediaID:     mediaID,
		objectKey:   buildObjectKey(row, variant),
	}, nil
}

// OpenDownload returns the content of download, which the caller closes.
func (s *Service) OpenDownload(ctx context.Context, download Download) (io.ReadSeekCloser, error) {
	content, err := s.store.OpenObject(ctx, download.objectKey)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NewNotFound("media", download.mediaID)
	}
	if err != nil {
		return nil, wrapStorageError(err)
	}
	return content, nil
}
