package profile

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

var eventOrder = pagination.Order{TimeColumn: "reputation_events.created_at", IDColumn: "reputation_events.id"}

// eventColumns is the select list of an eventRow.
var eventColumns = `reputation_events.kind, reputation_events.points,
	reputation_events.reversed_event_id IS NOT NULL AS is_reversal, ` +
	visibility.ContributionSummaryColumns + ", " + eventOrder.BuildKeyColumns()

type eventRow struct {
	Key          pagination.Key                    `gorm:"embedded;embeddedPrefix:key__"`
	Contribution visibility.ContributionSummaryRow `gorm:"embedded;embeddedPrefix:contributions__"`
	Kind         api.ReputationEventKind
	Points       int
	IsReversal   bool
}

// ListReputationEvents returns the events that changed the user's reputation, newest first. An event
// whose source the viewer cannot see is listed without it, so the history always sums to the score.
func (s *Service) ListReputationEvents(
	ctx context.Context, viewerID, userID uuid.UUID, request pagination.Request,
) (api.ReputationEventPage, error) {
	db := s.db.WithContext(ctx)
	if _, err := visibility.RequireUser(db, viewerID, userID); err != nil {
		return api.ReputationEventPage{}, err
	}
	query := db.Table("reputation_events").Select(eventColumns).
		Joins(visibility.BuildContributionJoin("reputation_events.contribution_id"), visibility.BindViewer(viewerID)).
		Where("reputation_events.user_id = ? AND reputation_events.points <> 0", userID)
	rows, nextCursor, err := pagination.FetchPage(query, request, eventOrder,
		func(row eventRow) pagination.Key { return row.Key })
	return api.ReputationEventPage{Items: lo.Map(rows, buildEvent), NextCursor: nextCursor}, err
}

func buildEvent(row eventRow, _ int) api.ReputationEvent {
	return api.ReputationEvent{
		ID:           row.Key.ID,
		Kind:         row.Kind,
		Points:       row.Points,
		IsReversal:   row.IsReversal,
		Contribution: row.Contribution.ToOptionalSummary(),
		CreatedAt:    row.Key.Time,
	}
}
