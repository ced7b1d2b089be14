package contribution

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
)

var editableColumns = []string{
	"title", "body", "steps", "url", "media_ids", "tags", "ends_at",
	"access", "coin_price", "tier_id", "preview", "step_count", "reading_minutes", "edited_at",
}

// UpdateContribution edits the viewer's contribution. An absent field keeps its value.
func (s *Service) UpdateContribution(
	ctx context.Context, viewerID, contributionID uuid.UUID, update api.ContributionUpdate,
) (api.Contribution, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Contribution, error) {
		if err := applyUpdate(tx, viewerID, contributionID, update); err != nil {
			return api.Contribution{}, err
		}
		return LoadDetail(tx.DB, viewerID, contributionID)
	})
}

func applyUpdate(tx *database.Tx, viewerID, contributionID uuid.UUID, update api.ContributionUpdate) error {
	row, err := LockOwnContribution(tx, viewerID, contributionID)
	if err != nil {
		return err
	}
	previous := revision{Contribution: row}
	if row.Type == api.ContributionTypePoll {
		if previous.pollLabels, err = loadPollLabels(tx, contributionID); err != nil {
			return err
		}
	}
	next, err := buildRevision(tx, previous, update)
	if err != nil {
		return err
	}
	if err := next.applyDefaultTags(tx); err != nil {
		return err
	}
	if !hasSameContent(previous, next) {
		next.EditedAt = &tx.Now
	}
	if err := tx.Select(editableColumns).Updates(&next.Contribution).Error; err != nil {
		return fmt.Errorf("update contribution %s: %w", contributionID, err)
	}
	return writeDependentRows(tx, previous, next)
}

// hasSameContent ignores the terms of sale, including the preview, so that they never set editedAt.
func hasSameContent(previous, next revision) bool {
	return lo.FromPtr(previous.Title) == lo.FromPtr(next.Title) &&
		lo.FromPtr(previous.Body) == lo.FromPtr(next.Body) &&
		lo.FromPtr(previous.URL) == lo.FromPtr(next.URL) &&
		lo.FromPtr(previous.EndsAt).Equal(lo.FromPtr(next.EndsAt)) &&
		slices.Equal(previous.Tags, next.Tags) &&
		slices.Equal(previous.MediaIDs, next.MediaIDs) &&
		slices.Equal(previous.pollLabels, next.pollLabels) &&
		reflect.DeepEqual(previous.Steps, next.Steps)
}
