// Package contribution owns contributions of every type, and loads them for every list that shows one.
package contribution

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

// Service implements the contribution operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// GetContribution returns the full form of a contribution.
func (s *Service) GetContribution(ctx context.Context, viewerID, contributionID uuid.UUID) (api.Contribution, error) {
	return LoadDetail(s.db.WithContext(ctx), viewerID, contributionID)
}

// ListUserContributions returns one page of a user's contributions, newest first.
func (s *Service) ListUserContributions(
	ctx context.Context, viewerID, userID uuid.UUID, request pagination.Request,
) (api.ContributionPage, error) {
	db := s.db.WithContext(ctx)
	query := db.Table("contributions").Where("contributions.author_id = ?", userID)
	page, err := FetchPage(query, viewerID, request, NewestFirst)
	// A listed item implies a visible author, so only an empty page needs the check.
	if err == nil && len(page.Items) == 0 {
		_, err = visibility.RequireUser(db, viewerID, userID)
	}
	return page, err
}

// ListUnlockedContributions returns one page of the viewer's purchases, latest purchase first.
func (s *Service) ListUnlockedContributions(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.ContributionPage, error) {
	query := s.db.WithContext(ctx).Table("contributions").
		Joins("JOIN unlocks ON unlocks.contribution_id = contributions.id AND unlocks.user_id = ?", viewerID)
	order := pagination.Order{TimeColumn: "unlocks.created_at", IDColumn: "unlocks.contribution_id"}
	return FetchAccessiblePage(query, viewerID, request, order)
}
