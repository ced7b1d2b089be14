package opportunity

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/messaging"
	"goodturn/server/internal/visibility"
)

var activityKindByDecision = map[api.OpportunityResponseState]api.ActivityKind{
	api.OpportunityResponseStateAccepted: api.ActivityKindResponseAccepted,
	api.OpportunityResponseStateDeclined: api.ActivityKindResponseDeclined,
}

// DecideResponse lets the poster accept or decline a pending response. Repeating a decision changes
// nothing.
func (s *Service) DecideResponse(
	ctx context.Context, viewerID, responseID uuid.UUID, decision api.OpportunityResponseState,
) (api.OpportunityResponse, error) {
	if decision == api.OpportunityResponseStatePending {
		return api.OpportunityResponse{}, apperror.NewInvalidField("state", api.FieldErrorCodeInvalid)
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.OpportunityResponse, error) {
		if err := applyDecision(tx, viewerID, responseID, decision); err != nil {
			return api.OpportunityResponse{}, err
		}
		return loadResponse(tx.DB, responseID)
	})
}

// applyDecision need not check the opportunity's state: only an open one has pending responses.
func applyDecision(tx *database.Tx, viewerID, responseID uuid.UUID, decision api.OpportunityResponseState) error {
	opportunity, response, err := lockResponse(tx, viewerID, responseID)
	switch {
	case err != nil:
		return err
	case opportunity.parent.AuthorID != viewerID:
		return apperror.NewForbidden("the viewer is not the poster of opportunity %s", opportunity.ContributionID)
	case response.State == decision:
		return nil
	}
	if err := requirePendingState(response); err != nil {
		return err
	}
	if err := tx.Model(&response).Update("state", decision).Error; err != nil {
		return fmt.Errorf("set opportunity response %s to %s: %w", responseID, decision, err)
	}
	if decision == api.OpportunityResponseStateAccepted {
		if err := startCollaboration(tx, opportunity, response.ResponderID); err != nil {
			return err
		}
	}
	item := opportunity.buildActivityItem(activityKindByDecision[decision], &viewerID)
	return activity.CreateItems(tx, item, []uuid.UUID{response.ResponderID})
}

func startCollaboration(tx *database.Tx, opportunity record, collaboratorID uuid.UUID) error {
	opportunityID := opportunity.ContributionID
	isVisible, err := database.HasRows(tx.Table("contributions").Where("contributions.id = ?", opportunityID).
		Where(visibility.ContributionCondition, visibility.BindViewer(collaboratorID)))
	if err != nil {
		return err
	}
	if !isVisible {
		return apperror.NewInvalidState("responder %s has lost access to opportunity %s", collaboratorID, opportunityID)
	}
	columns := map[string]any{"state": api.OpportunityStateInProgress, "collaborator_id": collaboratorID}
	if err := opportunity.updateColumns(tx, columns); err != nil {
		return err
	}
	if _, err := messaging.CreateCollaborationThread(tx, opportunityID, opportunity.parent.AuthorID, collaboratorID); err != nil {
		return err
	}
	return declinePendingResponses(tx, opportunity)
}

func declinePendingResponses(tx *database.Tx, opportunity record) error {
	var responderIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE opportunity_responses SET state = 'declined'
		WHERE opportunity_id = ? AND state = 'pending' RETURNING responder_id`,
		opportunity.ContributionID).Scan(&responderIDs).Error
	if err != nil {
		return fmt.Errorf("decline pending responses of opportunity %s: %w", opportunity.ContributionID, err)
	}
	item := opportunity.buildActivityItem(api.ActivityKindResponseDeclined, &opportunity.parent.AuthorID)
	return activity.CreateItems(tx, item, responderIDs)
}
