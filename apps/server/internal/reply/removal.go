package reply

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
)

// DeleteReply removes the viewer's reply.
func (s *Service) DeleteReply(ctx context.Context, viewerID, replyID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if _, err := requireOwnReply(tx, viewerID, replyID); err != nil {
			return err
		}
		return RemoveReply(tx, replyID, model.RemovedByAuthor)
	})
}

// RemoveReply removes a reply; the caller has authorized remover. Removal by the author or by staff
// reverses the points that the reply earned, and only the author's erases its text. A staff removal
// replaces an earlier one; any other repeated removal does nothing.
func RemoveReply(tx *database.Tx, replyID uuid.UUID, remover model.Remover) error {
	row, err := lockParentAndReply(tx, replyID)
	if err != nil || !remover.CanReplace(row.RemovedBy) {
		return err
	}
	if row.RemovedBy == nil {
		if err := updateParent(tx, row, -1, nil); err != nil {
			return err
		}
	}
	row.RemovedBy = &remover
	if remover == model.RemovedByAuthor {
		row.Body = ""
	}
	if err := tx.Select("removed_by", "body").Updates(&row).Error; err != nil {
		return fmt.Errorf("remove reply %s: %w", replyID, err)
	}
	return reputation.ReverseReplyAwards(tx, replyID, remover)
}

// RestoreReply undoes a staff removal, including its reversal of points.
func RestoreReply(tx *database.Tx, replyID uuid.UUID) error {
	row, err := lockParentAndReply(tx, replyID)
	if err != nil || row.RemovedBy == nil || *row.RemovedBy != model.RemovedByStaff {
		return err
	}
	// An entry returns as a plain reply if its author has submitted another one since.
	err = tx.Exec(`
		UPDATE replies SET removed_by = NULL, is_entry = is_entry AND NOT EXISTS (
			SELECT FROM replies AS other
			WHERE other.contribution_id = replies.contribution_id AND other.author_id = replies.author_id
				AND other.is_entry AND other.removed_by IS NULL)
		WHERE id = ?`, replyID).Error
	if err != nil {
		return fmt.Errorf("restore reply %s: %w", replyID, err)
	}
	if err := updateParent(tx, row, 1, &replyID); err != nil {
		return err
	}
	if err := reputation.RestoreReplyAwards(tx, replyID); err != nil || row.IsAccepted {
		return err
	}
	// The question's author may have accepted another reply since the removal.
	_, err = reputation.ReverseAward(tx, row.AuthorID, api.ReputationEventKindAcceptedAnswer, replyID)
	return err
}

// ReleaseUser lowers the reply counts that include a user's replies. Account deletion calls it once,
// because the cascading delete would leave the counts unchanged.
func ReleaseUser(tx *database.Tx, userID uuid.UUID) error {
	replies := tx.Table("replies").Where("author_id = ? AND removed_by IS NULL", userID)
	return contribution.SubtractRows(tx, contribution.ReplyCounter, replies)
}

// lockParentAndReply locks the two rows in the order that every transaction uses.
func lockParentAndReply(tx *database.Tx, replyID uuid.UUID) (model.Reply, error) {
	err := tx.Exec(`
		SELECT FROM contributions WHERE id = (SELECT contribution_id FROM replies WHERE id = ?)
		FOR NO KEY UPDATE`, replyID).Error
	if err != nil {
		return model.Reply{}, fmt.Errorf("lock contribution of reply %s: %w", replyID, err)
	}
	return database.TakeRow[model.Reply](tx.Scopes(database.LockRows).Where("id = ?", replyID), "reply", replyID)
}

// updateParent adds countDelta to the contribution's reply count and, if row is the accepted reply,
// stores acceptedReplyID. A removed reply keeps is_accepted, so that restoring it restores the acceptance.
func updateParent(tx *database.Tx, row model.Reply, countDelta int, acceptedReplyID *uuid.UUID) error {
	err := contribution.AdjustCounter(tx, row.ContributionID, contribution.ReplyCounter, countDelta)
	if err != nil || !row.IsAccepted {
		return err
	}
	return contribution.SetAcceptedReply(tx, row.ContributionID, acceptedReplyID)
}
