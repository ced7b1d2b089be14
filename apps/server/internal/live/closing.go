package live

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
)

// CloseHostedSessions ends or cancels a user's open sessions before the account is deleted.
func CloseHostedSessions(tx *database.Tx, hostID uuid.UUID) error {
	var sessions []model.LiveSession
	err := tx.Scopes(database.LockRows).Where("host_id = ?", hostID).Where(openCondition).Order("id").Find(&sessions).Error
	if err != nil {
		return fmt.Errorf("lock open Live sessions of user %s: %w", hostID, err)
	}
	for _, session := range sessions {
		closeSession := cancelSession
		if session.State == api.LiveStateLive {
			closeSession = endSession
		}
		if err := closeSession(tx, session.ID); err != nil {
			return err
		}
	}
	return nil
}

// endSession ends a locked session that is live.
func endSession(tx *database.Tx, sessionID uuid.UUID) error {
	queueEndEvent(tx, sessionID, api.LiveEndReasonEnded)
	return updateSession(tx, sessionID, map[string]any{"state": api.LiveStateEnded, "ended_at": tx.Now, "viewer_count": 0})
}

// cancelSession cancels a locked session that is scheduled, and withdraws its reminders.
func cancelSession(tx *database.Tx, sessionID uuid.UUID) error {
	if err := updateSession(tx, sessionID, map[string]any{"state": api.LiveStateCancelled}); err != nil {
		return err
	}
	if err := activity.DeleteItems(tx, api.ActivityKindLiveReminder, sessionID); err != nil {
		return err
	}
	followerIDs, err := listFollowerIDs(tx, sessionID)
	if err != nil {
		return err
	}
	queueScheduleEvent(tx, sessionID, followerIDs)
	queueEndEvent(tx, sessionID, api.LiveEndReasonCancelled)
	return nil
}

func queueEndEvent(tx *database.Tx, sessionID uuid.UUID, reason api.LiveEndReason) {
	event := api.LiveEndEvent{Type: api.LiveEndEventTypeLiveEnd, SessionID: sessionID, Reason: reason}
	tx.QueueEvent(realtime.Envelope{Event: event, RoomID: sessionID})
}

func updateSession(tx *database.Tx, sessionID uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&model.LiveSession{}).Where("id = ?", sessionID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update Live session %s: %w", sessionID, err)
	}
	return nil
}
