package opportunity

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/reputation"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

var (
	responseOrder = pagination.Order{TimeColumn: "opportunity_responses.created_at", IDColumn: "opportunity_responses.id"}

	// responseColumns is the select list of a responseRow.
	responseColumns = "opportunity_responses.message, opportunity_responses.state, " +
		reputation.CollaborationCountExpression + " AS collaboration_count, " +
		user.BuildSummaryColumns("users") + ", " + responseOrder.BuildKeyColumns()

	unblockedResponderCondition = visibility.BuildUnblockedCondition(visibility.Viewer, "opportunity_responses.responder_id")
)

type responseRow struct {
	Key                pagination.Key  `gorm:"embedded;embeddedPrefix:key__"`
	Responder          user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	Message            string
	State              api.OpportunityResponseState
	CollaborationCount int
}

// ListResponses returns every response to the poster, newest first, and their own to anyone else.
func (s *Service) ListResponses(
	ctx context.Context, viewerID, opportunityID uuid.UUID, request pagination.Request,
) (api.OpportunityResponsePage, error) {
	db := s.db.WithContext(ctx)
	opportunity, err := requireRecord(db, viewerID, opportunityID)
	if err != nil {
		return api.OpportunityResponsePage{}, err
	}
	query := selectResponses(db).Where("opportunity_responses.opportunity_id = ?", opportunityID).
		Where(unblockedResponderCondition, visibility.BindViewer(viewerID))
	if opportunity.parent.AuthorID != viewerID {
		query = query.Where("opportunity_responses.responder_id = ?", viewerID)
	}
	rows, nextCursor, err := pagination.FetchPage(query, request, responseOrder,
		func(row responseRow) pagination.Key { return row.Key })
	items := lo.Map(rows, func(row responseRow, _ int) api.OpportunityResponse { return row.toResponse() })
	return api.OpportunityResponsePage{Items: items, NextCursor: nextCursor}, err
}

// loadResponse returns one response without a visibility check.
func loadResponse(db *gorm.DB, responseID uuid.UUID) (api.OpportunityResponse, error) {
	query := selectResponses(db).Where("opportunity_responses.id = ?", responseID)
	row, err := database.TakeRow[responseRow](query, responseEntityName, responseID)
	return row.toResponse(), err
}

func selectResponses(db *gorm.DB) *gorm.DB {
	return db.Table("opportunity_responses").Select(responseColumns).
		Joins("JOIN users ON users.id = opportunity_responses.responder_id")
}

func (r responseRow) toResponse() api.OpportunityResponse {
	return api.OpportunityResponse{
		ID:                          r.Key.ID,
		Responder:                   r.Responder.ToSummary(),
		CompletedCollaborationCount: r.CollaborationCount,
		Message:                     r.Message,
		State:                       r.State,
		CreatedAt:                   r.Key.Time,
	}
}
