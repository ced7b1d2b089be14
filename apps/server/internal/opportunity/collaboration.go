package opportunity

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

type collaborationRow struct {
	Collaborator user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
	ThreadID     *uuid.UUID
}

// GetCollaboration returns the collaborator and the thread to the poster or the collaborator. Both are
// absent until a response is accepted.
func (s *Service) GetCollaboration(ctx context.Context, viewerID, opportunityID uuid.UUID) (api.Collaboration, error) {
	db := s.db.WithContext(ctx)
	opportunity, err := requireRecord(db, viewerID, opportunityID)
	if err != nil {
		return api.Collaboration{}, err
	}
	if viewerID != opportunity.parent.AuthorID && viewerID != lo.FromPtr(opportunity.CollaboratorID) {
		return api.Collaboration{}, apperror.NewForbidden(
			"the viewer is neither the poster nor the collaborator of opportunity %s", opportunityID)
	}
	query := db.Table("opportunities").Select("threads.id AS thread_id, "+user.BuildSummaryColumns("users")).
		Joins("LEFT JOIN threads ON threads.opportunity_id = opportunities.contribution_id").
		Joins("LEFT JOIN users ON users.id = opportunities.collaborator_id AND "+visibility.UserCondition,
			visibility.BindViewer(viewerID)).
		Where("opportunities.contribution_id = ?", opportunityID)
	row, err := database.TakeRow[collaborationRow](query, "opportunity", opportunityID)
	return api.Collaboration{Collaborator: row.Collaborator.ToOptionalSummary(), ThreadID: row.ThreadID}, err
}
