package creator

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// RequireEligible refuses a user who is not an eligible creator with creator_required.
func RequireEligible(db *gorm.DB, userID uuid.UUID) error {
	isEligible, err := database.HasRows(db.Table("users").Where("id = ? AND creator_status = 'eligible'", userID))
	if err == nil && !isEligible {
		return apperror.New(apperror.Forbidden, api.ErrorCodeCreatorRequired, "user %s is not an eligible creator", userID)
	}
	return err
}

// Suspend suspends a pending or eligible creator after an upheld report, and notifies them. It does
// nothing for any other user.
func Suspend(tx *database.Tx, userID uuid.UUID) error {
	result := tx.Exec(`
		UPDATE users
		SET creator_status = 'suspended', creator_status_before_suspension = creator_status, creator_status_changed_at = ?
		WHERE id = ? AND creator_status IN ('pending', 'eligible')`, tx.Now, userID)
	if result.Error != nil {
		return fmt.Errorf("suspend creator %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return activity.CreateItem(tx, model.Activity{UserID: userID, Kind: api.ActivityKindCreatorSuspended, RefID: userID})
}

// LiftSuspension restores the status that Suspend replaced, unless a report that was upheld during
// the suspension still stands. Call it after the report's state has become overturned.
func LiftSuspension(tx *database.Tx, userID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE users SET creator_status = creator_status_before_suspension, creator_status_changed_at = ?
		WHERE id = ? AND creator_status = 'suspended'
			AND NOT `+buildUpheldReportCondition("users.creator_status_changed_at"), tx.Now, userID).Error
	if err != nil {
		return fmt.Errorf("lift suspension of creator %s: %w", userID, err)
	}
	return nil
}

// buildUpheldReportCondition holds for a row of users with a report upheld at or after since, which
// is an SQL expression.
func buildUpheldReportCondition(since string) string {
	return `EXISTS (
		SELECT FROM reports
		WHERE reports.target_user_id = users.id AND reports.state = 'upheld' AND reports.decided_at >= ` + since + `)`
}

func setStatus(tx *database.Tx, status api.CreatorStatus, declineReason *string, userIDs ...uuid.UUID) error {
	err := tx.Model(&model.User{}).Where("id = ANY(?)", model.UUIDArray(userIDs)).Updates(map[string]any{
		"creator_status":            status,
		"creator_status_changed_at": tx.Now,
		"creator_decline_reason":    declineReason,
	}).Error
	if err != nil {
		return fmt.Errorf("set creator status %s for users %v: %w", status, userIDs, err)
	}
	return nil
}
