package relationship

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/database"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
)

// BlockUser blocks the user, removes the follows in both directions and refunds the user's pending
// purchases from the viewer. It also works if the user has blocked the viewer first.
func (s *Service) BlockUser(ctx context.Context, viewerID, userID uuid.UUID) error {
	return s.runPairTransaction(ctx, viewerID, userID, func(tx *database.Tx) error {
		onboardedUser := tx.Select("id").Where("id = ? AND handle <> ''", userID)
		if _, err := database.TakeRow[model.User](onboardedUser, "user", userID); err != nil {
			return err
		}
		isInserted, err := tx.InsertIfAbsent(&model.Block{BlockerID: viewerID, BlockedID: userID, CreatedAt: tx.Now})
		if err != nil || !isInserted {
			return err
		}
		if err := deleteFollow(tx, viewerID, userID); err != nil {
			return err
		}
		if err := deleteFollow(tx, userID, viewerID); err != nil {
			return err
		}
		tx.QueueEvent(realtime.Envelope{RecheckedUserIDs: []uuid.UUID{viewerID, userID}})
		return ledger.RefundBlockedBuyer(tx, viewerID, userID)
	})
}

// UnblockUser lifts the viewer's block of the user, if there is one. It restores no follow.
func (s *Service) UnblockUser(ctx context.Context, viewerID, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Where("blocker_id = ? AND blocked_id = ?", viewerID, userID).Delete(&model.Block{}).Error
	if err != nil {
		return fmt.Errorf("delete block of user %s by user %s: %w", userID, viewerID, err)
	}
	return nil
}
