package community

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/database"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
)

// RemoveCommunity hides a community, with its posts and Live sessions, after an upheld report.
func RemoveCommunity(tx *database.Tx, communityID uuid.UUID) error {
	if err := writeRemoval(tx, communityID, true); err != nil {
		return err
	}
	return recheckLiveRooms(tx, communityID)
}

// RestoreCommunity reverses RemoveCommunity.
func RestoreCommunity(tx *database.Tx, communityID uuid.UUID) error {
	return writeRemoval(tx, communityID, false)
}

func writeRemoval(tx *database.Tx, communityID uuid.UUID, isRemoved bool) error {
	if err := tx.Model(&model.Community{}).Where("id = ?", communityID).Update("is_removed", isRemoved).Error; err != nil {
		return fmt.Errorf("set is_removed of community %s to %t: %w", communityID, isRemoved, err)
	}
	return nil
}

// deleteCommunity deletes the row, which cascades to its posts, and detaches the media of both.
func deleteCommunity(tx *database.Tx, communityID uuid.UUID) error {
	if err := refundPosts(tx, communityID); err != nil {
		return err
	}
	var contributionIDs []uuid.UUID
	err := tx.Table("contributions").Where("community_id = ?", communityID).
		Where("EXISTS (SELECT FROM media WHERE media.parent_type = 'contribution' AND media.parent_id = contributions.id)").
		Pluck("id", &contributionIDs).Error
	if err != nil {
		return fmt.Errorf("select contributions with media: %w", err)
	}
	for _, contributionID := range contributionIDs {
		if err := media.DetachAll(tx, model.MediaParentContribution, contributionID); err != nil {
			return err
		}
	}
	if err := media.DetachAll(tx, model.MediaParentCommunity, communityID); err != nil {
		return err
	}
	if err := recheckLiveRooms(tx, communityID); err != nil {
		return err
	}
	return tx.Where("id = ?", communityID).Delete(&model.Community{}).Error
}

// refundPosts locks the posts first, so that no unlock commits between the refund and their deletion.
func refundPosts(tx *database.Tx, communityID uuid.UUID) error {
	err := tx.Exec("SELECT FROM contributions WHERE community_id = ? ORDER BY id FOR NO KEY UPDATE", communityID).Error
	if err != nil {
		return fmt.Errorf("lock posts of community %s: %w", communityID, err)
	}
	return ledger.RefundCommunityPosts(tx, communityID)
}
