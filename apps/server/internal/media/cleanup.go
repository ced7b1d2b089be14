package media

import (
	"context"
	"fmt"
	"time"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

const (
	// unattachedRetention lets a draft on a device keep its uploads.
	unattachedRetention = 30 * 24 * time.Hour
	cleanupBatchSize    = 20
)

// DeleteUnusedMedia is the periodic job that deletes the media of deleted accounts, and unattached
// media that was uploaded more than unattachedRetention ago.
func (s *Service) DeleteUnusedMedia(ctx context.Context) error {
	for {
		rowCount, err := database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (int, error) {
			return s.deleteUnusedBatch(ctx, tx)
		})
		if err != nil || rowCount < cleanupBatchSize {
			return err
		}
	}
}

// deleteUnusedBatch deletes each row after its objects, so that the next run retries a failure.
func (s *Service) deleteUnusedBatch(ctx context.Context, tx *database.Tx) (int, error) {
	var rows []model.Media
	err := tx.Scopes(database.ClaimRows).Select("id, kind, remote_id").
		Where("owner_id IS NULL OR (parent_id IS NULL AND created_at < ?)", tx.Now.Add(-unattachedRetention)).
		Order("created_at").Limit(cleanupBatchSize).Find(&rows).Error
	if err != nil {
		return 0, fmt.Errorf("claim unused media: %w", err)
	}
	for _, row := range rows {
		if err := s.deleteObjects(ctx, row); err != nil {
			return 0, fmt.Errorf("delete objects of media %s: %w", row.ID, err)
		}
		if err := tx.Where("id = ?", row.ID).Delete(&model.Media{}).Error; err != nil {
			return 0, fmt.Errorf("delete media %s: %w", row.ID, err)
		}
	}
	return len(rows), nil
}
