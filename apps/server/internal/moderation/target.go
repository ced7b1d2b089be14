package moderation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/community"
	"goodturn/server/internal/database"
	"goodturn/server/internal/live"
	"goodturn/server/internal/messaging"
	"goodturn/server/internal/model"
)

// target identifies a reported item. Clients choose ids, so ID alone is not unique.
type target struct {
	Type api.ReportTargetType
	ID   uuid.UUID
}

func getTarget(report model.Report) target {
	return target{Type: report.TargetType, ID: report.TargetID}
}

// lockTarget serializes the decisions of staff and moderators on one item.
func lockTarget(tx *database.Tx, item target) error {
	return tx.LockKey(fmt.Sprintf("moderation:%s:%s", item.Type, item.ID))
}

func selectTargetReports(tx *database.Tx, item target, state api.ReportState) *gorm.DB {
	return tx.Model(&model.Report{}).Where("target_type = ? AND target_id = ? AND state = ?", item.Type, item.ID, state)
}

// removeTarget removes an item on behalf of staff. It ignores an item that no longer exists.
func removeTarget(tx *database.Tx, item target) (model.RestorePoint, error) {
	switch item.Type {
	case api.ReportTargetTypeUser:
		return clearProfile(tx, item.ID)
	case api.ReportTargetTypeCommunity:
		return model.RestorePoint{}, community.RemoveCommunity(tx, item.ID)
	case api.ReportTargetTypeMessage:
		return model.RestorePoint{}, messaging.RemoveMessage(tx, item.ID)
	case api.ReportTargetTypeLiveMessage:
		return model.RestorePoint{}, live.RemoveMessage(tx, item.ID, model.RemovedByStaff)
	default:
		row, err := lockPost(tx, item)
		if err != nil {
			return model.RestorePoint{}, ignoreNotFound(err)
		}
		return model.RestorePoint{RemovedBy: row.RemovedBy}, removePost(tx, item, model.RemovedByStaff)
	}
}

// restoreTarget reverses removeTarget.
func restoreTarget(tx *database.Tx, item target, restorePoint model.RestorePoint) error {
	switch item.Type {
	case api.ReportTargetTypeUser:
		return restoreProfile(tx, item.ID, restorePoint)
	case api.ReportTargetTypeCommunity:
		return community.RestoreCommunity(tx, item.ID)
	case api.ReportTargetTypeMessage:
		return messaging.RestoreMessage(tx, item.ID)
	case api.ReportTargetTypeLiveMessage:
		return live.RestoreMessage(tx, item.ID)
	default:
		return ignoreNotFound(restorePost(tx, item, restorePoint.RemovedBy))
	}
}

// clearProfile removes a user's bio and avatar. The avatar stays attached, so that the cleanup job
// keeps it for restoreProfile until the user next edits the profile.
func clearProfile(tx *database.Tx, userID uuid.UUID) (model.RestorePoint, error) {
	row, err := database.TakeRow[model.User](tx.Scopes(database.LockRows).Where("id = ?", userID), "user", userID)
	if err != nil {
		return model.RestorePoint{}, err
	}
	if err := tx.Exec("UPDATE users SET bio = '', avatar_media_id = NULL WHERE id = ?", userID).Error; err != nil {
		return model.RestorePoint{}, fmt.Errorf("clear profile of user %s: %w", userID, err)
	}
	return model.RestorePoint{Bio: row.Bio, AvatarMediaID: row.AvatarMediaID}, nil
}

// restoreProfile restores the bio and the avatar, each unless the user has replaced it.
func restoreProfile(tx *database.Tx, userID uuid.UUID, restorePoint model.RestorePoint) error {
	err := tx.Exec(`
		UPDATE users SET
			bio = COALESCE(NULLIF(bio, ''), ?),
			avatar_media_id = COALESCE(avatar_media_id, (
				SELECT media.id FROM media WHERE media.id = ? AND parent_type = 'user' AND parent_id = users.id))
		WHERE id = ?`, restorePoint.Bio, restorePoint.AvatarMediaID, userID).Error
	if err != nil {
		return fmt.Errorf("restore profile of user %s: %w", userID, err)
	}
	return nil
}

func ignoreNotFound(err error) error {
	if apperror.IsKind(err, apperror.NotFound) {
		return nil
	}
	return err
}
