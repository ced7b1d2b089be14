package opportunity

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/visibility"
)

const responseEntityName = "opportunity response"

// CreateResponse stores the viewer's one private response to an open opportunity.
func (s *Service) CreateResponse(
	ctx context.Context, viewerID, opportunityID uuid.UUID, input api.OpportunityResponseInput,
) (api.OpportunityResponse, error) {
	message, err := textinput.TrimRequired("message", input.Message)
	if err != nil {
		return api.OpportunityResponse{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.OpportunityResponse, error) {
		err := insertResponse(tx, model.OpportunityResponse{
			ID: input.ID, OpportunityID: opportunityID, ResponderID: viewerID, Message: message,
			State: api.OpportunityResponseStatePending, CreatedAt: tx.Now,
		})
		if err != nil {
			return api.OpportunityResponse{}, err
		}
		return loadResponse(tx.DB, input.ID)
	})
}

// WithdrawResponse deletes the viewer's pending response, after which they can respond again.
func (s *Service) WithdrawResponse(ctx context.Context, viewerID, responseID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		opportunity, response, err := lockResponse(tx, viewerID, responseID)
		if err != nil {
			return err
		}
		if response.ResponderID != viewerID {
			return apperror.NewForbidden("the viewer is not the responder of opportunity response %s", responseID)
		}
		if err := requirePendingState(response); err != nil {
			return err
		}
		if err := tx.Delete(&response).Error; err != nil {
			return fmt.Errorf("delete opportunity response %s: %w", responseID, err)
		}
		return activity.DeleteActorItems(tx, api.ActivityKindOpportunityResponse, opportunity.ContributionID, viewerID)
	})
}

// insertResponse writes nothing if the responder has already sent response.ID to this opportunity.
func insertResponse(tx *database.Tx, response model.OpportunityResponse) error {
	parent, err := visibility.RequireUnlockedContribution(tx.DB, response.ResponderID, response.OpportunityID, database.LockRows)
	if err != nil {
		return err
	}
	isRetry, err := database.HasRows(tx.Table("opportunity_responses").
		Where("id = ? AND opportunity_id = ? AND responder_id = ?", response.ID, parent.ID, response.ResponderID))
	if err != nil || isRetry {
		return err
	}
	opportunity, err := loadRecord(tx.DB, parent)
	if err != nil {
		return err
	}
	if err := authorizeResponse(tx, opportunity, response.ResponderID); err != nil {
		return err
	}

	switch err := tx.Create(&response).Error; {
	case database.IsUniqueViolation(err, "opportunity_responses_pkey"):
		return apperror.NewIDConflict(responseEntityName, response.ID)
	case database.IsUniqueViolation(err, "opportunity_responses_opportunity_id_responder_id_key"):
		return apperror.New(apperror.Conflict, api.ErrorCodeResponseExists,
			"the viewer has already responded to opportunity %s", parent.ID)
	case err != nil:
		return fmt.Errorf("insert opportunity response %s: %w", response.ID, err)
	}
	item := opportunity.buildActivityItem(api.ActivityKindOpportunityResponse, &response.ResponderID)
	return activity.CreateItems(tx, item, []uuid.UUID{parent.AuthorID})
}

func authorizeResponse(tx *database.Tx, opportunity record, responderID uuid.UUID) error {
	if opportunity.parent.AuthorID == responderID {
		return apperror.NewForbidden("the poster cannot respond to opportunity %s", opportunity.ContributionID)
	}
	if err := opportunity.requireOpenState(); err != nil {
		return err
	}
	return contribution.RequireOpen(opportunity.parent, tx.Now)
}

// lockResponse locks the response's opportunity and returns both. A response is visible only to its
// responder and to the poster, and only while there is no block between them.
func lockResponse(tx *database.Tx, viewerID, responseID uuid.UUID) (record, model.OpportunityResponse, error) {
	response, err := requireResponse(tx, viewerID, responseID)
	if err != nil {
		return record{}, response, err
	}
	opportunity, err := requireRecord(tx.DB, viewerID, response.OpportunityID, database.LockRows)
	if err != nil {
		return record{}, response, err
	}
	// The response may have changed while the transaction waited for the lock.
	query := tx.Where("id = ? AND opportunity_id = ?", responseID, opportunity.ContributionID)
	response, err = database.TakeRow[model.OpportunityResponse](query, responseEntityName, responseID)
	return opportunity, response, err
}

func requireResponse(tx *database.Tx, viewerID, responseID uuid.UUID) (model.OpportunityResponse, error) {
	query := tx.Joins("JOIN contributions ON contributions.id = opportunity_responses.opportunity_id").
		Where("opportunity_responses.id = ?", responseID).
		Where("@viewer IN (contributions.author_id, opportunity_responses.responder_id) AND "+unblockedResponderCondition,
			visibility.BindViewer(viewerID))
	return database.TakeRow[model.OpportunityResponse](query, responseEntityName, responseID)
}

func requirePendingState(response model.OpportunityResponse) error {
	if response.State != api.OpportunityResponseStatePending {
		return apperror.NewInvalidState("opportunity response %s has state %s, expected pending", response.ID, response.State)
	}
	return nil
}
