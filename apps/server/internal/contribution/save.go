package contribution

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

// SaveContribution adds a contribution, locked or not, to the viewer's Saved list.
func (s *Service) SaveContribution(ctx context.Context, viewerID, contributionID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if _, err := visibility.RequireContribution(tx.DB, viewerID, contributionID); err != nil {
			return err
		}
		_, err := tx.InsertIfAbsent(&model.Save{UserID: viewerID, ContributionID: contributionID, CreatedAt: tx.Now})
		return err
	})
}

// UnsaveContribution removes a contribution from the viewer's Saved list.
func (s *Service) UnsaveContribution(ctx context.Context, viewerID, contributionID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := visibility.RequireContribution(db, viewerID, contributionID); err != nil {
		return err
	}
	if err := db.Where("contribution_id = ? AND user_id = ?", contributionID, viewerID).Delete(&model.Save{}).Error; err != nil {
		return fmt.Errorf("delete save of contribution %s by user %s: %w", contributionID, viewerID, err)
	}
	return nil
}

// ListSavedContributions returns one page of the viewer's Saved list, latest save first.
func (s *Service) ListSavedContributions(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.ContributionPage, error) {
	query := s.db.WithContext(ctx).Table("contributions").
		Joins("JOIN saves ON saves.contribution_id = contributions.id AND saves.user_id = ?", viewerID)
	order := pagination.Order{TimeColumn: "saves.created_at", IDColumn: "saves.contribution_id"}
	return FetchAccessiblePage(query, viewerID, request, order)
}
