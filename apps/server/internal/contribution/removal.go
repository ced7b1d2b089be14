package contribution

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
)

// DeleteContribution removes the viewer's contribution.
func (s *Service) DeleteContribution(ctx context.Context, viewerID, contributionID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if _, err := LockOwnContribution(tx, viewerID, contributionID); err != nil {
			return err
		}
		return RemoveContribution(tx, contributionID, model.RemovedByAuthor)
	})
}

// RemoveContribution removes a contribution; the caller has authorized remover.
//
//   - The author loses the points that it earned, and its content is erased unless it has buyers.
//   - A moderator's removal takes no points, and keeps the content for staff review.
//   - A staff removal takes the points, and keeps the content for RestoreContribution. It replaces an
//     earlier removal by the author or a moderator; any other repeated removal does nothing.
func RemoveContribution(tx *database.Tx, contributionID uuid.UUID, remover model.Remover) error {
	query := tx.Scopes(database.LockRows).Select("id", "author_id", "type", "removed_by").Where("id = ?", contributionID)
	row, err := database.TakeRow[model.Contribution](query, "contribution", contributionID)
	if err != nil || !remover.CanReplace(row.RemovedBy) {
		return err
	}
	err = tx.Model(&row).Updates(map[string]any{"state": api.ContributionStateRemoved, "removed_by": remover}).Error
	if err != nil {
		return fmt.Errorf("remove contribution %s: %w", contributionID, err)
	}
	if err := cancelCollaboration(tx, row, remover); err != nil {
		return err
	}
	err = reputation.ReverseContributionAwards(tx, contributionID, remover)
	if err != nil || remover != model.RemovedByAuthor {
		return err
	}
	return eraseUnsoldContent(tx, contributionID)
}

// RestoreContribution undoes a staff removal, including its reversal of points.
func RestoreContribution(tx *database.Tx, contributionID uuid.UUID) error {
	result := tx.Model(&model.Contribution{}).Where("id = ? AND removed_by = ?", contributionID, model.RemovedByStaff).
		Updates(map[string]any{"state": api.ContributionStatePublished, "removed_by": nil})
	if result.Error != nil {
		return fmt.Errorf("restore contribution %s: %w", contributionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return reputation.RestoreContributionAwards(tx, contributionID)
}

// eraseUnsoldContent erases the text and releases the media of a contribution that has no buyers.
func eraseUnsoldContent(tx *database.Tx, contributionID uuid.UUID) error {
	hasBuyers, err := database.HasRows(tx.Table("unlocks").Where("contribution_id = ?", contributionID))
	if err != nil || hasBuyers {
		return err
	}
	err = tx.Select("title", "body", "steps", "url", "preview", "media_ids", "tags").
		Updates(&model.Contribution{ID: contributionID}).Error
	if err != nil {
		return fmt.Errorf("erase contribution %s: %w", contributionID, err)
	}
	if err := deletePollOptions(tx, contributionID); err != nil {
		return err
	}
	return media.DetachAll(tx, model.MediaParentContribution, contributionID)
}

// ReleaseUser deletes a user's poll votes and challenge participations and lowers their counters.
// Account deletion calls it, because a cascading delete would leave the counters unchanged.
func ReleaseUser(tx *database.Tx, userID uuid.UUID) error {
	err := tx.Exec(`
		WITH deleted AS (DELETE FROM challenge_participants WHERE user_id = ? RETURNING contribution_id)
		UPDATE contributions SET participant_count = participant_count - 1
		WHERE id IN (SELECT contribution_id FROM deleted)`, userID).Error
	if err != nil {
		return fmt.Errorf("delete challenge participations of user %s: %w", userID, err)
	}
	err = tx.Exec(`
		WITH deleted AS (DELETE FROM poll_votes WHERE user_id = ? RETURNING option_id)
		UPDATE poll_options SET vote_count = vote_count - 1 WHERE id IN (SELECT option_id FROM deleted)`, userID).Error
	if err != nil {
		return fmt.Errorf("delete poll votes of user %s: %w", userID, err)
	}
	return nil
}
