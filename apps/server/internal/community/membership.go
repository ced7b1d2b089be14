package community

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
)

// stateNone is the state of a user who has no row in memberships.
const stateNone api.MembershipState = ""

// lockCommunity locks the community's row. Every change of its memberships holds this lock, which
// keeps member_count exact and the acting moderator's role current.
func lockCommunity(tx *database.Tx, communityID uuid.UUID) (model.Community, error) {
	query := tx.Scopes(database.LockRows).Where("id = ? AND NOT is_removed", communityID)
	return database.TakeRow[model.Community](query, "community", communityID)
}

// findMembership returns the user's membership, with stateNone if there is none.
func findMembership(tx *database.Tx, communityID, userID uuid.UUID) (model.Membership, error) {
	membership := model.Membership{CommunityID: communityID, UserID: userID, State: stateNone}
	if err := tx.Where("community_id = ? AND user_id = ?", communityID, userID).Find(&membership).Error; err != nil {
		return membership, fmt.Errorf("select membership of user %s in community %s: %w", userID, communityID, err)
	}
	return membership, nil
}

// transitionMembership moves membership to a different state as a plain member, and updates what
// depends on the state that it enters or leaves.
func transitionMembership(tx *database.Tx, membership model.Membership, state api.MembershipState) error {
	if err := writeState(tx, membership, state); err != nil {
		return fmt.Errorf("set membership of user %s to state %q: %w", membership.UserID, state, err)
	}
	if membership.State == api.MembershipStateRequested {
		if err := activity.DeleteActorItems(tx, api.ActivityKindJoinRequested, membership.CommunityID, membership.UserID); err != nil {
			return err
		}
	}
	if state == api.MembershipStateActive {
		return adjustMemberCount(tx, membership.CommunityID, 1)
	}
	if membership.State == api.MembershipStateActive {
		tx.QueueEvent(realtime.Envelope{RecheckedUserIDs: []uuid.UUID{membership.UserID}})
		return adjustMemberCount(tx, membership.CommunityID, -1)
	}
	return nil
}

// closeRequest ends a cancelled or declined request. An earlier removal stays in force.
func closeRequest(tx *database.Tx, request model.Membership) error {
	if request.WasRemoved {
		return transitionMembership(tx, request, api.MembershipStateRemoved)
	}
	return transitionMembership(tx, request, stateNone)
}

func writeState(tx *database.Tx, membership model.Membership, state api.MembershipState) error {
	if state == stateNone {
		return tx.Delete(&membership).Error
	}
	if state != api.MembershipStateRequested {
		membership.WasRemoved = state == api.MembershipStateRemoved
	}
	membership.Role, membership.State, membership.CreatedAt = api.MembershipRoleMember, state, tx.Now
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "community_id"}, {Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"role", "state", "was_removed", "created_at"}),
	}).Create(&membership).Error
}

func adjustMemberCount(tx *database.Tx, communityID uuid.UUID, delta int) error {
	err := tx.Model(&model.Community{}).Where("id = ?", communityID).
		Update("member_count", gorm.Expr("member_count + ?", delta)).Error
	if err != nil {
		return fmt.Errorf("add %d to member_count of community %s: %w", delta, communityID, err)
	}
	return nil
}
