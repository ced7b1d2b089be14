package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
)

// BuildURL returns the stable path of one variant.
func BuildURL(mediaID uuid.UUID, variant api.MediaVariant) string {
	return "/media/" + mediaID.String() + "/" + string(variant)
}

// BuildRecord converts a row to its API form.
func BuildRecord(row model.Media) api.Media {
	record := api.Media{
		ID:          row.ID,
		Kind:        row.Kind,
		Width:       row.Width,
		Height:      row.Height,
		DurationSec: row.DurationSec,
		AltText:     row.AltText,
		URL:         BuildURL(row.ID, api.MediaVariantFull),
	}
	imageID := &row.ID
	if row.Kind == api.MediaKindVideo {
		imageID = row.PosterMediaID
	}
	if imageID != nil {
		record.MediumURL = new(BuildURL(*imageID, api.MediaVariantMedium))
		record.ThumbnailURL = new(BuildURL(*imageID, api.MediaVariantThumbnail))
	}
	return record
}

// LoadRecords returns media by id in one query, or in none if mediaIDs is empty. The caller has
// checked that the viewer can see their parents.
func LoadRecords(db *gorm.DB, mediaIDs []uuid.UUID) (map[uuid.UUID]api.Media, error) {
	records := make(map[uuid.UUID]api.Media, len(mediaIDs))
	if len(mediaIDs) == 0 {
		return records, nil
	}
	var rows []model.Media
	if err := db.Where("id = ANY(?)", model.UUIDArray(mediaIDs)).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("select %d media rows: %w", len(mediaIDs), err)
	}
	for _, row := range rows {
		records[row.ID] = BuildRecord(row)
	}
	return records, nil
}
