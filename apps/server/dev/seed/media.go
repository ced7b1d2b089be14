package seed

import (
	"bytes"
	"context"
	"errors"
	"mime/multipart"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// uploadFile uploads a file from media/ and returns its id, which is nil for an empty name.
func (s *seeder) uploadFile(ctx context.Context, ownerID uuid.UUID, name string, posterID *uuid.UUID) (mediaID *uuid.UUID, err error) {
	if name == "" {
		return mediaID, nil
	}
	content, err := files.ReadFile("media/" + name)
	if err != nil {
		return nil, err
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", name)
	if err != nil {
		return nil, err
	}
	if err := errors.Join(dropResult(part.Write(content)), form.Close()); err != nil {
		return nil, err
	}
	params := api.UploadMediaParams{PosterMediaID: posterID}
	record, err := s.Media.UploadMedia(ctx, ownerID, params, multipart.NewReader(&body, form.Boundary()))
	return &record.ID, err
}
