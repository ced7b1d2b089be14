package contribution

import (
	"slices"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
)

// listMediaIDs returns the media of a media contribution, or the images of a guide's steps.
func (r *revision) listMediaIDs() []uuid.UUID {
	mediaIDs := slices.Clone(r.MediaIDs)
	for _, step := range r.Steps {
		if step.MediaID != nil && !slices.Contains(mediaIDs, *step.MediaID) {
			mediaIDs = append(mediaIDs, *step.MediaID)
		}
	}
	return mediaIDs
}

// attachMedia replaces the contribution's attachments. A video must be the only one.
func attachMedia(tx *database.Tx, next revision) error {
	field := "mediaIds"
	if next.Type == api.ContributionTypeGuide {
		field = "steps"
	}
	rows, err := media.ReplaceAttachments(tx, media.Attachments{
		Field:      field,
		UploaderID: next.AuthorID,
		ParentType: model.MediaParentContribution,
		ParentID:   next.ID,
		MediaIDs:   next.listMediaIDs(),
		AltTexts:   next.altTexts,
		AllowVideo: next.Type == api.ContributionTypeMedia,
	})
	if err != nil {
		return err
	}
	hasVideo := slices.ContainsFunc(rows, func(row model.Media) bool { return row.Kind == api.MediaKindVideo })
	if hasVideo && len(rows) > 1 {
		return apperror.NewFieldLimit(field, api.FieldErrorCodeTooMany, 1)
	}
	return nil
}
