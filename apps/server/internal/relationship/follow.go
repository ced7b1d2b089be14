package relationship

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/visibility"
)

// minFollowActivityInterval is the time before a repeated follow notifies the followee again.
const minFollowActivityInterval = 30 * 24 * time.Hour

// FollowUser makes the viewer a follower of the user. Repeating it changes nothing.
func (s *Service) FollowUser(ctx context.Context, viewerID, userID uuid.UUID) error {
	return s.runPairTransaction(ctx, viewerID, userID, func(tx *database.Tx) error {
		if _, err := visibility.RequireUser(tx.DB, viewerID, userID); err != nil {
			return err
		}
		isInserted, err := tx.InsertIfAbsent(&model.Follow{FollowerID: viewerID, FolloweeID: userID, CreatedAt: tx.Now})
		if err != nil || !isInserted {
			return err
		}
		if err := adjustFollowCounts(tx, viewerID, userID, 1); err != nil {
			return err
		}
		item := model.Activity{UserID: userID, Kind: api.ActivityKindFollow, RefID: viewerID, ActorID: &viewerID}
		return activity.CreateThrottledItem(tx, item, minFollowActivityInterval)
	})
}

// UnfollowUser ends the viewer's follow of the user, if there is one.
func (s *Service) UnfollowUser(ctx context.Context, viewerID, userID uuid.UUID) error {
	return s.runPairTransaction(ctx, viewerID, userID, func(tx *database.Tx) error {
		return deleteFollow(tx, viewerID, userID)
	})
}

// RemoveFollower ends the user's follow of the viewer, if there is one.
func (s *Service) RemoveFollower(ctx context.Context, viewerID, userID uuid.UUID) error {
	return s.runPairTransaction(ctx, viewerID, userID, func(tx *database.Tx) error {
		return deleteFollow(tx, userID, viewerID)
	})
}

func deleteFollow(tx *database.Tx, followerID, followeeID uuid.UUID) error {
	result := tx.Where("follower_id = ? AND followee_id = ?", followerID, followeeID).Delete(&model.Follow{})
	if result.Error != nil {
		return fmt.Errorf("delete follow of user %s by user %s: %w", followeeID, followerID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	tx.QueueEvent(realtime.Envelope{RecheckedUserIDs: []uuid.UUID{followerID}})
	return adjustFollowCounts(tx, followerID, followeeID, -1)
}

func adjustFollowCounts(tx *database.Tx, followerID, followeeID uuid.UUID, delta int) error {
	err := tx.Exec(`
		UPDATE users SET
			following_count = following_count + CASE WHEN id = @follower THEN @delta ELSE 0 END,
			follower_count = follower_count + CASE WHEN id = @followee THEN @delta ELSE 0 END
		WHERE id IN (@follower, @followee)`,
		sql.Named("follower", followerID), sql.Named("followee", followeeID), sql.Named("delta", delta)).Error
	if err != nil {
		return fmt.Errorf("add %d to follow counts of users %s and %s: %w", delta, followerID, followeeID, err)
	}
	return nil
}
