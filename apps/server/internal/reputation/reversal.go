package reputation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
)

// ReverseAward appends the exact opposite of the user's active award of kind for refID. It returns
// the points of the reversal, which are 0 if no such award is active.
func ReverseAward(tx *database.Tx, userID uuid.UUID, kind api.ReputationEventKind, refID uuid.UUID) (int, error) {
	if err := user.LockUsers(tx, userID); err != nil {
		return 0, err
	}
	return appendReversals(tx, filterAward(userID, kind, refID))
}

// ReverseContributionAwards reverses what a removed contribution earned; its replies keep their
// points. A removal by a moderator takes no points, and one by the author takes only the author's,
// so that a poster cannot take a collaborator's points.
func ReverseContributionAwards(tx *database.Tx, contributionID uuid.UUID, remover model.Remover) error {
	return reverseItemAwards(tx, remover, func(query *gorm.DB) *gorm.DB {
		if remover == model.RemovedByAuthor {
			query = query.Where("user_id = (SELECT author_id FROM contributions WHERE id = ?)", contributionID)
		}
		return query.Where("contribution_id = ? AND reply_id IS NULL", contributionID).
			Where("kind IN ('helpful_mark', 'collab_completed')")
	})
}

// ReverseReplyAwards reverses what a removed reply earned. A removal by a moderator takes no points.
func ReverseReplyAwards(tx *database.Tx, replyID uuid.UUID, remover model.Remover) error {
	return reverseItemAwards(tx, remover, func(query *gorm.DB) *gorm.DB {
		return query.Where("reply_id = ? AND kind IN ('helpful_mark', 'accepted_answer')", replyID)
	})
}

// reverseItemAwards relies on the caller's lock on the item's row to exclude new awards for it.
func reverseItemAwards(tx *database.Tx, remover model.Remover, filter func(*gorm.DB) *gorm.DB) error {
	if remover == model.RemovedByModerator {
		return nil
	}
	var userIDs []uuid.UUID
	if err := selectActiveAwards(tx).Scopes(filter).Distinct().Pluck("user_id", &userIDs).Error; err != nil {
		return fmt.Errorf("select recipients of awards to reverse: %w", err)
	}
	if len(userIDs) == 0 {
		return nil
	}
	if err := user.LockUsers(tx, userIDs...); err != nil {
		return err
	}
	_, err := appendReversals(tx, filter)
	return err
}

// appendReversals reverses each active award that matches filter and returns the reversals' sum.
func appendReversals(tx *database.Tx, filter func(*gorm.DB) *gorm.DB) (int, error) {
	var awards []model.ReputationEvent
	if err := selectActiveAwards(tx).Scopes(filter).Find(&awards).Error; err != nil {
		return 0, fmt.Errorf("select awards to reverse: %w", err)
	}
	totalPoints := 0
	for _, award := range awards {
		reversal := award
		reversal.Points, reversal.ReversedEventID = -award.Points, &award.ID
		if err := appendEvent(tx, reversal); err != nil {
			return 0, err
		}
		totalPoints += reversal.Points
	}
	return totalPoints, nil
}
