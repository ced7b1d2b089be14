package media

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
)

// Attachments is the complete set of media of one parent.
type Attachments struct {
	// Field is the request field that an error names.
	Field      string
	UploaderID uuid.UUID
	ParentType model.MediaParentType
	ParentID   uuid.UUID
	MediaIDs   []uuid.UUID
	AllowVideo bool
	// AltTexts is keyed by ids of MediaIDs. An empty text clears the stored one; no entry keeps it.
	AltTexts map[string]string
}

// ReplaceAttachments attaches the media and their posters to the parent, detaches what the parent
// held before, and returns the rows of MediaIDs. Each must already belong to the parent, or be an
// unattached upload of UploaderID.
func ReplaceAttachments(tx *database.Tx, attachments Attachments) ([]model.Media, error) {
	query := tx.Scopes(database.LockRows).
		Where("id = ANY(?)", model.UUIDArray(attachments.MediaIDs)).
		Where("parent_id = ? OR (parent_id IS NULL AND owner_id = ?)", attachments.ParentID, attachments.UploaderID).
		Where("parent_type IS NULL OR parent_type = ?", attachments.ParentType)
	if !attachments.AllowVideo {
		query = query.Where("kind = 'image'")
	}
	var rows []model.Media
	if err := query.Order("id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("lock media of %s %s: %w", attachments.ParentType, attachments.ParentID, err)
	}
	if len(rows) != len(attachments.MediaIDs) {
		return nil, apperror.NewInvalidField(attachments.Field, api.FieldErrorCodeInvalid)
	}

	attachedIDs := model.UUIDArray(slices.Clone(attachments.MediaIDs))
	for _, row := range rows {
		if row.PosterMediaID != nil {
			attachedIDs = append(attachedIDs, *row.PosterMediaID)
		}
	}
	if err := DetachAll(tx, attachments.ParentType, attachments.ParentID); err != nil {
		return nil, err
	}
	err := tx.Model(&model.Media{}).Where("id = ANY(?) AND parent_id IS NULL", attachedIDs).
		Updates(map[string]any{"parent_type": attachments.ParentType, "parent_id": attachments.ParentID}).Error
	if err != nil {
		return nil, fmt.Errorf("attach media to %s %s: %w", attachments.ParentType, attachments.ParentID, err)
	}
	return rows, updateAltTexts(tx, rows, attachments.AltTexts)
}

// updateAltTexts writes altTexts to the database and to rows.
func updateAltTexts(tx *database.Tx, rows []model.Media, altTexts map[string]string) error {
	for mediaID, altText := range altTexts {
		index := slices.IndexFunc(rows, func(row model.Media) bool { return strings.EqualFold(row.ID.String(), mediaID) })
		if index < 0 {
			return apperror.NewInvalidField("mediaAltTexts", api.FieldErrorCodeInvalid)
		}
		row := &rows[index]
		row.AltText = textinput.TrimOptional(&altText)
		if err := tx.Model(&model.Media{}).Where("id = ?", row.ID).Update("alt_text", row.AltText).Error; err != nil {
			return fmt.Errorf("update alt text of media %s: %w", row.ID, err)
		}
	}
	return nil
}

// DetachAll releases a parent's media, which the cleanup job then deletes. The type is part of the
// key because clients choose ids, so rows of different tables can share one.
func DetachAll(tx *database.Tx, parentType model.MediaParentType, parentID uuid.UUID) error {
	err := tx.Model(&model.Media{}).Where("parent_type = ? AND parent_id = ?", parentType, parentID).
		Updates(map[string]any{"parent_type": nil, "parent_id": nil}).Error
	if err != nil {
		return fmt.Errorf("detach media from %s %s: %w", parentType, parentID, err)
	}
	return nil
}

// ToIDs converts an optional media id to the MediaIDs of an Attachments.
func ToIDs(mediaID *uuid.UUID) []uuid.UUID {
	if mediaID == nil {
		return nil
	}
	return []uuid.UUID{*mediaID}
}
