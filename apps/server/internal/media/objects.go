package media

import (
	"context"
	"errors"
	"io"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/model"
)

// variantsByKind lists the objects of one media row.
var variantsByKind = map[api.MediaKind][]api.MediaVariant{
	api.MediaKindImage: {api.MediaVariantFull, api.MediaVariantMedium, api.MediaVariantThumbnail},
	api.MediaKindVideo: {api.MediaVariantFull},
}

func buildObjectKey(row model.Media, variant api.MediaVariant) string {
	return row.RemoteID + "/" + string(variant)
}

func (s *Service) putObjects(ctx context.Context, row model.Media, variants map[api.MediaVariant]io.ReadSeeker) error {
	for variant, content := range variants {
		if err := s.store.PutObject(ctx, buildObjectKey(row, variant), row.ContentType, content); err != nil {
			return wrapStorageError(err)
		}
	}
	return nil
}

func (s *Service) deleteObjects(ctx context.Context, row model.Media) error {
	for _, variant := range variantsByKind[row.Kind] {
		if err := s.store.DeleteObject(ctx, buildObjectKey(row, variant)); err != nil {
			return wrapStorageError(err)
		}
	}
	return nil
}

func wrapStorageError(err error) error {
	refusal := apperror.New(apperror.Unavailable, api.ErrorCodeStorageUnavailable, "the object store is unavailable")
	return errors.Join(refusal, err)
}
