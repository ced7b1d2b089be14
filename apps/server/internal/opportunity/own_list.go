package opportunity

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/pagination"
)

// ListOwnOpportunities returns the opportunities in any state that the viewer posted, or responded to,
// with the newest post or response first.
func (s *Service) ListOwnOpportunities(
	ctx context.Context, viewerID uuid.UUID, role api.OpportunityRole, request pagination.Request,
) (api.ContributionPage, error) {
	query := s.db.WithContext(ctx).Table("contributions")
	if role == api.OpportunityRolePoster {
		query = query.Where("contributions.author_id = ? AND contributions.type = 'opportunity'", viewerID)
		return contribution.FetchPage(query, viewerID, request, contribution.NewestFirst)
	}
	query = query.Joins("JOIN opportunity_responses ON opportunity_responses.opportunity_id = contributions.id").
		Where("opportunity_responses.responder_id = ?", viewerID)
	return contribution.FetchAccessiblePage(query, viewerID, request, responseOrder)
}
