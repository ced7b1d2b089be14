package community

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// ReleaseUser ends every active membership of an account that is being deleted. An owned community
// passes to its longest-serving moderator, else member, else is deleted. It locks communities, so
// call it before locking users.
func ReleaseUser(tx *database.Tx, userID uuid.UUID) error {
	err := tx.Exec(`SELECT FROM communities WHERE id IN (SELECT community_id FROM memberships WHERE user_id = ?)
		ORDER BY id FOR NO KEY UPDATE`, userID).Error
	if err != nil {
		return fmt.Errorf("lock communities of user %s: %w", userID, err)
	}
	var memberships []model.Membership
	if err := tx.Where("user_id = ? AND state = 'active'", userID).Find(&memberships).Error; err != nil {
		return fmt.Errorf("select memberships of user %s: %w", userID, err)
	}
	for _, membership := range memberships {
		if err := releaseMembership(tx, membership); err != nil {
			return fmt.Errorf("release user %s from community %s: %w", userID, membership.CommunityID, err)
		}
	}
	return nil
}

func releaseMembership(tx *database.Tx, membership model.Membership) error {
	if membership.Role == api.MembershipRoleOwner {
		candidates := tx.Where("community_id = ? AND state = 'active' AND role <> 'owner'", membership.CommunityID)
		successor, err := database.TakeRow[model.Membership](seniorityOrder.Apply(candidates, nil), "successor of user", membership.UserID)
		if apperror.IsKind(err, apperror.NotFound) {
			return deleteCommunity(tx, membership.CommunityID)
		}
		if err != nil {
			return err
		}
		if err := transferOwnership(tx, membership.UserID, successor); err != nil {
			return err
		}
	}
	return transitionMembership(tx, membership, stateNone)
}

// transferOwnership makes successor the owner and the previous owner a moderator.
func transferOwnership(tx *database.Tx, ownerID uuid.UUID, successor model.Membership) error {
	if err := writeRole(tx, successor.CommunityID, ownerID, api.MembershipRoleModerator); err != nil {
		return err
	}
	if err := writeRole(tx, successor.CommunityID, successor.UserID, api.MembershipRoleOwner); err != nil {
		return err
	}
	err := tx.Model(&model.Community{}).Where("id = ?", successor.CommunityID).Update("owner_id", successor.UserID).Error
	if err != nil {
		return fmt.Errorf("set owner_id to %s: %w", successor.UserID, err)
	}
	return recordDecision(tx, ownerID, successor, api.AuditActionOwnershipTransferred, nil)
}

func writeRole(tx *database.Tx, communityID, userID uuid.UUID, role api.MembershipRole) error {
	err := tx.Model(&model.Membership{}).Where("community_id = ? AND user_id = ?", communityID, userID).Update("role", role).Error
	if err != nil {
		return fmt.Errorf("set role of user %s to %s: %w", userID, role, err)
	}
	return nil
}
