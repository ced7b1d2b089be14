package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// JoinCommunity makes the viewer a member of a public community. For a private community, or after
// a removal, it files a request.
func (s *Service) JoinCommunity(ctx context.Context, viewerID, communityID uuid.UUID) (api.Community, error) {
	err := s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		community, err := lockCommunity(tx, communityID)
		if err != nil {
			return err
		}
		membership, err := findMembership(tx, communityID, viewerID)
		switch {
		case err != nil:
			return err
		case membership.State == api.MembershipStateActive || membership.State == api.MembershipStateRequested:
			return nil
		case community.Visibility == api.CommunityVisibilityPrivate || membership.WasRemoved:
			return createRequest(tx, membership)
		default:
			return transitionMembership(tx, membership, api.MembershipStateActive)
		}
	})
	if err != nil {
		return api.Community{}, fmt.Errorf("join community %s: %w", communityID, err)
	}
	return s.GetCommunity(ctx, viewerID, communityID)
}

// LeaveCommunity ends the viewer's membership or cancels their request.
func (s *Service) LeaveCommunity(ctx context.Context, viewerID, communityID uuid.UUID) (api.Community, error) {
	err := s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if _, err := lockCommunity(tx, communityID); err != nil {
			return err
		}
		membership, err := findMembership(tx, communityID, viewerID)
		switch {
		case err != nil:
			return err
		case membership.Role == api.MembershipRoleOwner:
			return newOwnerMustTransferError(communityID)
		case membership.State == api.MembershipStateActive:
			return transitionMembership(tx, membership, stateNone)
		case membership.State == api.MembershipStateRequested:
			return closeRequest(tx, membership)
		default:
			return nil
		}
	})
	if err != nil {
		return api.Community{}, fmt.Errorf("leave community %s: %w", communityID, err)
	}
	return s.GetCommunity(ctx, viewerID, communityID)
}

func createRequest(tx *database.Tx, membership model.Membership) error {
	if err := transitionMembership(tx, membership, api.MembershipStateRequested); err != nil {
		return err
	}
	var moderatorIDs []uuid.UUID
	err := tx.Table("memberships").Where("community_id = ? AND role <> 'member'", membership.CommunityID).
		Pluck("user_id", &moderatorIDs).Error
	if err != nil {
		return fmt.Errorf("select moderators: %w", err)
	}
	return activity.CreateItems(tx, model.Activity{
		Kind:        api.ActivityKindJoinRequested,
		RefID:       membership.CommunityID,
		ActorID:     &membership.UserID,
		CommunityID: &membership.CommunityID,
	}, moderatorIDs)
}

func newOwnerMustTransferError(communityID uuid.UUID) error {
	return apperror.New(apperror.Conflict, api.ErrorCodeOwnerMustTransfer,
		"the owner must first transfer ownership of community %s", communityID)
}
