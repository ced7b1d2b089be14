package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/audit"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

var activityKindByAction = map[api.AuditAction]api.ActivityKind{
	api.AuditActionRequestApproved:      api.ActivityKindJoinApproved,
	api.AuditActionRequestDeclined:      api.ActivityKindJoinDeclined,
	api.AuditActionMemberRemoved:        api.ActivityKindMemberRemoved,
	api.AuditActionRoleChanged:          api.ActivityKindRoleChanged,
	api.AuditActionOwnershipTransferred: api.ActivityKindOwnershipTransferred,
}

// UpdateMembership applies a moderator's decision to the membership of userID: first the state,
// then the role.
func (s *Service) UpdateMembership(
	ctx context.Context, viewerID, communityID, userID uuid.UUID, update api.MembershipUpdate,
) error {
	if update.State == nil && update.Role == nil {
		return apperror.NewInvalidField("state", api.FieldErrorCodeRequired)
	}
	if lo.FromPtr(update.State) == api.MembershipStateRequested {
		return apperror.NewInvalidField("state", api.FieldErrorCodeInvalid)
	}
	err := s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		community, err := lockCommunity(tx, communityID)
		if err != nil {
			return err
		}
		if err := visibility.RequireModerator(tx.DB, viewerID, communityID); err != nil {
			return err
		}
		if update.State != nil {
			if err := changeState(tx, viewerID, community, userID, *update.State, update.ExpectedState); err != nil {
				return err
			}
		}
		if update.Role == nil {
			return nil
		}
		return changeRole(tx, viewerID, community, userID, *update.Role)
	})
	if err != nil {
		return fmt.Errorf("update membership of user %s in community %s: %w", userID, communityID, err)
	}
	return nil
}

func changeState(
	tx *database.Tx, viewerID uuid.UUID, community model.Community, userID uuid.UUID,
	state api.MembershipState, expectedState *api.MembershipState,
) error {
	membership, err := findMembership(tx, community.ID, userID)
	if err != nil || membership.State == state {
		return err
	}
	if expectedState != nil && membership.State != *expectedState {
		return apperror.NewInvalidState("the membership is %q, but expectedState is %q", membership.State, *expectedState)
	}
	var action api.AuditAction
	switch isRequest := membership.State == api.MembershipStateRequested; {
	case membership.State == stateNone:
		return apperror.NewNotFound("membership of user", userID)
	case membership.State == api.MembershipStateRemoved:
		return apperror.NewInvalidState("removed user %s has not requested to rejoin", userID)
	case membership.Role == api.MembershipRoleOwner && userID == viewerID:
		return newOwnerMustTransferError(community.ID)
	case membership.Role != api.MembershipRoleMember && viewerID != community.OwnerID:
		return apperror.NewForbidden("a moderator cannot remove a user with role %s", membership.Role)
	case isRequest && state == api.MembershipStateActive:
		action, err = api.AuditActionRequestApproved, transitionMembership(tx, membership, state)
	case isRequest:
		action, err = api.AuditActionRequestDeclined, closeRequest(tx, membership)
	default:
		action, err = api.AuditActionMemberRemoved, transitionMembership(tx, membership, state)
	}
	if err != nil {
		return err
	}
	return recordDecision(tx, viewerID, membership, action, nil)
}

func changeRole(tx *database.Tx, viewerID uuid.UUID, community model.Community, userID uuid.UUID, role api.MembershipRole) error {
	if viewerID != community.OwnerID {
		return apperror.NewForbidden("only the owner changes roles in community %s", community.ID)
	}
	membership, err := findMembership(tx, community.ID, userID)
	switch {
	case err != nil:
		return err
	case membership.State == stateNone:
		return apperror.NewNotFound("membership of user", userID)
	case membership.Role == role:
		return nil
	case membership.State != api.MembershipStateActive:
		return apperror.NewInvalidState("role %s requires an active membership, not a %s one", role, membership.State)
	case userID == viewerID:
		return newOwnerMustTransferError(community.ID)
	case role == api.MembershipRoleOwner:
		return transferOwnership(tx, viewerID, membership)
	}
	if err := writeRole(tx, community.ID, userID, role); err != nil {
		return err
	}
	return recordDecision(tx, viewerID, membership, api.AuditActionRoleChanged, new(string(role)))
}

// recordDecision writes the audit entry and notifies the member. The Activity item has no actor, so
// that a block does not hide it and it does not identify the moderator.
func recordDecision(tx *database.Tx, actorID uuid.UUID, membership model.Membership, action api.AuditAction, note *string) error {
	err := audit.RecordAction(tx, model.AuditEntry{
		ActorID:      &actorID,
		CommunityID:  &membership.CommunityID,
		Action:       action,
		TargetUserID: &membership.UserID,
		Note:         note,
	})
	if err != nil {
		return err
	}
	return activity.CreateItem(tx, model.Activity{
		UserID:      membership.UserID,
		Kind:        activityKindByAction[action],
		RefID:       membership.CommunityID,
		CommunityID: &membership.CommunityID,
		Note:        note,
	})
}
