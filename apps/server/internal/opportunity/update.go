package opportunity

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
	"goodturn/server/internal/user"
)

// allowedStates maps a state to the states that the poster can request in it. Repeating a final state
// changes nothing, so that a retry succeeds. Only accepting a response leads to in_progress.
var allowedStates = map[api.OpportunityState][]api.OpportunityState{
	api.OpportunityStateOpen:       {api.OpportunityStateCancelled},
	api.OpportunityStateInProgress: {api.OpportunityStateCompleted, api.OpportunityStateCancelled},
	api.OpportunityStateCompleted:  {api.OpportunityStateCompleted},
	api.OpportunityStateCancelled:  {api.OpportunityStateCancelled},
}

// UpdateOpportunity lets the poster change the skills of an open opportunity, complete it or cancel it.
func (s *Service) UpdateOpportunity(
	ctx context.Context, viewerID, opportunityID uuid.UUID, update api.OpportunityUpdate,
) (api.Contribution, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Contribution, error) {
		opportunity, err := lockOwnRecord(tx, viewerID, opportunityID)
		if err == nil && update.Skills != nil {
			err = replaceSkills(tx, opportunity, *update.Skills)
		}
		if err == nil && update.State != nil {
			err = changeState(tx, opportunity, *update.State)
		}
		if err != nil {
			return api.Contribution{}, err
		}
		return contribution.LoadDetail(tx.DB, viewerID, opportunityID)
	})
}

// replaceSkills also replaces the tags if the previous skills served as the tags.
func replaceSkills(tx *database.Tx, opportunity record, input []string) error {
	skills, err := parseSkills(input)
	if err != nil || slices.Equal(skills, opportunity.Skills) {
		return err
	}
	if err := opportunity.requireOpenState(); err != nil {
		return err
	}
	tags := opportunity.parent.Tags
	if slices.Equal(tags, opportunity.Skills) {
		tags = skills
	}
	if err := contribution.RecordSkillEdit(tx, opportunity.ContributionID, tags); err != nil {
		return err
	}
	return opportunity.updateColumns(tx, map[string]any{"skills": model.StringArray(skills)})
}

func changeState(tx *database.Tx, opportunity record, state api.OpportunityState) error {
	if !slices.Contains(allowedStates[opportunity.State], state) {
		return apperror.NewInvalidState("opportunity %s cannot move from %s to %s",
			opportunity.ContributionID, opportunity.State, state)
	}
	if state == opportunity.State {
		return nil
	}
	if err := opportunity.updateColumns(tx, map[string]any{"state": state}); err != nil {
		return err
	}
	if state == api.OpportunityStateCompleted {
		return awardCollaboration(tx, opportunity)
	}
	if opportunity.CollaboratorID == nil {
		return declinePendingResponses(tx, opportunity)
	}
	item := opportunity.buildActivityItem(api.ActivityKindCollabCancelled, &opportunity.parent.AuthorID)
	return activity.CreateItems(tx, item, []uuid.UUID{*opportunity.CollaboratorID})
}

// awardCollaboration awards both sides, or only the poster if the collaborator's account is deleted.
func awardCollaboration(tx *database.Tx, opportunity record) error {
	posterID, collaboratorID := opportunity.parent.AuthorID, opportunity.CollaboratorID
	if collaboratorID != nil {
		if err := user.LockUsers(tx, posterID, *collaboratorID); err != nil {
			return err
		}
		if err := awardParticipant(tx, opportunity, *collaboratorID, &posterID); err != nil {
			return err
		}
	}
	return awardParticipant(tx, opportunity, posterID, collaboratorID)
}

func awardParticipant(tx *database.Tx, opportunity record, userID uuid.UUID, otherUserID *uuid.UUID) error {
	points, err := reputation.AwardPoints(tx, reputation.Award{
		UserID:         userID,
		Kind:           api.ReputationEventKindCollabCompleted,
		RefID:          opportunity.ContributionID,
		ActorID:        otherUserID,
		ContributionID: &opportunity.ContributionID,
		Tags:           opportunity.parent.Tags,
	})
	if err != nil {
		return err
	}
	item := opportunity.buildActivityItem(api.ActivityKindCollabCompleted, otherUserID)
	item.UserID, item.Points = userID, points
	return activity.CreateItem(tx, item)
}
