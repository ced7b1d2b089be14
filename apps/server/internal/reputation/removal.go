package reputation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
)

const unrestoredRemovalCondition = `reputation_events.is_removal AND NOT EXISTS (
	SELECT FROM reputation_events AS restoration WHERE restoration.restored_event_id = reputation_events.id)`

// ReverseContributionAwards reverses what a removed contribution earned; its replies keep their
// points. A removal by a moderator takes no points, and one by the author takes only the author's,
// so that a poster cannot take a collaborator's points.
func ReverseContributionAwards(tx *database.Tx, contributionID uuid.UUID, remover model.Remover) error {
	awards := selectActiveAwards(tx).Scopes(filterContributionEvents(contributionID))
	if remover == model.RemovedByAuthor {
		awards = awards.Where("user_id = (SELECT author_id FROM contributions WHERE id = ?)", contributionID)
	}
	return reverseItemAwards(tx, awards, remover)
}

// ReverseReplyAwards reverses what a removed reply earned. A removal by a moderator takes no points.
func ReverseReplyAwards(tx *database.Tx, replyID uuid.UUID, remover model.Remover) error {
	return reverseItemAwards(tx, selectActiveAwards(tx).Scopes(filterReplyEvents(replyID)), remover)
}

// RestoreContributionAwards awards again exactly what ReverseContributionAwards took.
func RestoreContributionAwards(tx *database.Tx, contributionID uuid.UUID) error {
	return restoreItemAwards(tx, filterContributionEvents(contributionID))
}

// RestoreReplyAwards awards again exactly what ReverseReplyAwards took.
func RestoreReplyAwards(tx *database.Tx, replyID uuid.UUID) error {
	return restoreItemAwards(tx, filterReplyEvents(replyID))
}

func filterContributionEvents(contributionID uuid.UUID) eventFilter {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("contribution_id = ? AND reply_id IS NULL", contributionID).
			Where("kind IN ('helpful_mark', 'collab_completed')")
	}
}

func filterReplyEvents(replyID uuid.UUID) eventFilter {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("reply_id = ? AND kind IN ('helpful_mark', 'accepted_answer')", replyID)
	}
}

func reverseItemAwards(tx *database.Tx, awards *gorm.DB, remover model.Remover) error {
	if remover == model.RemovedByModerator {
		return nil
	}
	return undoItemEvents(tx, awards, func(award model.ReputationEvent) model.ReputationEvent {
		reversal := buildReversal(award)
		reversal.IsRemoval = true
		return reversal
	})
}

func restoreItemAwards(tx *database.Tx, filter eventFilter) error {
	reversals := tx.Table("reputation_events").Where(unrestoredRemovalCondition).Scopes(filter)
	return undoItemEvents(tx, reversals, func(reversal model.ReputationEvent) model.ReputationEvent {
		award := reversal
		award.Points, award.RestoredEventID = -reversal.Points, &reversal.ID
		award.ReversedEventID, award.IsRemoval = nil, false
		return award
	})
}

// undoItemEvents relies on the caller's lock on the item's row to exclude new events for the item.
func undoItemEvents(tx *database.Tx, query *gorm.DB, invertEvent eventInverter) error {
	query = query.Session(&gorm.Session{})
	var userIDs []uuid.UUID
	if err := query.Distinct().Pluck("user_id", &userIDs).Error; err != nil {
		return fmt.Errorf("select users of reputation events to undo: %w", err)
	}
	if len(userIDs) == 0 {
		return nil
	}
	if err := user.LockUsers(tx, userIDs...); err != nil {
		return err
	}
	_, err := appendInverseEvents(tx, query, invertEvent)
	return err
}
