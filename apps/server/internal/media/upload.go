package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"os"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// processedFile is a validated upload without location metadata.
type processedFile struct {
	kind        api.MediaKind
	contentType string
	width       int
	height      int
	durationSec *int
	variants    map[api.MediaVariant]io.ReadSeeker
}

// UploadMedia stores the form's file field as an unattached upload of the viewer. The file passes
// through a temporary file, so memory use does not depend on a video's size.
func (s *Service) UploadMedia(
	ctx context.Context, viewerID uuid.UUID, params api.UploadMediaParams, form *multipart.Reader,
) (record api.Media, err error) {
	file, err := os.CreateTemp("", "goodturn-upload-*")
	if err != nil {
		return api.Media{}, fmt.Errorf("create temporary file for an upload: %w", err)
	}
	defer func() { err = errors.Join(err, file.Close(), os.Remove(file.Name())) }()

	processed, err := s.processUpload(ctx, form, file)
	if err != nil {
		return api.Media{}, err
	}
	row := model.Media{
		ID:      lo.FromPtrOr(params.ID, uuid.New()),
		OwnerID: &viewerID,
		Kind:    processed.kind,
		// Not derived from the client's id, so a repeated id cannot overwrite stored objects.
		RemoteID:      "media/" + uuid.NewString(),
		ContentType:   processed.contentType,
		Width:         processed.width,
		Height:        processed.height,
		DurationSec:   processed.durationSec,
		PosterMediaID: params.PosterMediaID,
	}
	row, err = s.storeUpload(ctx, row, processed.variants)
	return BuildRecord(row), err
}

func (s *Service) processUpload(ctx context.Context, form *multipart.Reader, file *os.File) (processedFile, error) {
	format, err := spoolUpload(form, file)
	if err != nil {
		return processedFile{}, err
	}
	if format.kind == api.MediaKindVideo {
		return processVideo(file, format.contentType)
	}
	return s.processImage(ctx, file)
}

// storeUpload writes the objects and then the row, and returns the stored row. It deletes the objects
// again if the row is refused or an earlier request has stored the same id.
func (s *Service) storeUpload(
	ctx context.Context, row model.Media, variants map[api.MediaVariant]io.ReadSeeker,
) (model.Media, error) {
	// A client that disconnects must not leave objects without a row.
	detachedCtx := context.WithoutCancel(ctx)
	if err := s.putObjects(ctx, row, variants); err != nil {
		return model.Media{}, errors.Join(err, s.deleteObjects(detachedCtx, row))
	}
	storedRow, err := database.QueryInTransaction(detachedCtx, s.db, func(tx *database.Tx) (model.Media, error) {
		return insertMedia(tx, row)
	})
	if storedRow.RemoteID != row.RemoteID {
		err = errors.Join(err, s.deleteObjects(detachedCtx, row))
	}
	return storedRow, err
}

// insertMedia inserts row, or returns the owner's existing row with the same id.
func insertMedia(tx *database.Tx, row model.Media) (model.Media, error) {
	if err := tx.LockKey("media:" + row.ID.String()); err != nil {
		return model.Media{}, err
	}
	existingRow, err := database.TakeRow[model.Media](tx.Where("id = ?", row.ID), "media", row.ID)
	switch {
	case err == nil && lo.FromPtr(existingRow.OwnerID) == *row.OwnerID:
		return existingRow, nil
	case err == nil:
		return model.Media{}, apperror.NewIDConflict("media", row.ID)
	case !apperror.IsKind(err, apperror.NotFound):
		return model.Media{}, err
	}

	if err := validatePoster(tx, row); err != nil {
		return model.Media{}, err
	}
	row.CreatedAt = tx.Now
	if err := tx.Create(&row).Error; err != nil {
		return model.Media{}, fmt.Errorf("insert media %s: %w", row.ID, err)
	}
	return row, nil
}

// validatePoster accepts no poster, or for a video an unattached image of the same owner.
func validatePoster(tx *database.Tx, row model.Media) error {
	if row.PosterMediaID == nil {
		return nil
	}
	isFound, err := database.HasRows(tx.Table("media").Scopes(database.LockRows).
		Where("id = ? AND owner_id = ? AND kind = 'image' AND parent_id IS NULL", row.PosterMediaID, row.OwnerID))
	if err == nil && (!isFound || row.Kind != api.MediaKindVideo) {
		return apperror.NewInvalidField("posterMediaId", api.FieldErrorCodeInvalid)
	}
	return err
}
