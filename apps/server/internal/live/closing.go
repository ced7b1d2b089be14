package live

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
		if err := closeSession(tx, session); err != nil {
			return err
		}
	}
	return nil
}

func endSession(tx *database.Tx, session model.LiveSession) error {
	if err := requireState(session, api.LiveStateLive); err != nil {
		return err
	}
	queueEndEvent(tx, session.ID, api.LiveEndReasonEnded)
	return updateSession(tx.DB, session.ID, map[string]any{"state": api.LiveStateEnded, "ended_at": tx.Now, "viewer_count": 0})
}

func cancelSession(tx *database.Tx, session model.LiveSession) error {
	if err := requireState(session, api.LiveStateScheduled); err != nil {
		return err
	}
	if err := updateSession(tx.DB, session.ID, map[string]any{"state": api.LiveStateCancelled}); err != nil {
		return err
	}
	if err := activity.DeleteItems(tx, api.ActivityKindLiveReminder, session.ID); err != nil {
		return err
	}
	followerIDs, err := listFollowerIDs(tx, session.ID)
	if err != nil {
		return err
	}
	queueScheduleEvent(tx, session.ID, followerIDs)
	queueEndEvent(tx, session.ID, api.LiveEndReasonCancelled)
	return nil
}

func queueEndEvent(tx *database.Tx, sessionID uuid.UUID, reason api.LiveEndReason) {
	event := api.LiveEndEvent{Type: api.LiveEndEventTypeLiveEnd, SessionID: sessionID, Reason: reason}
	tx.QueueEvent(realtime.Envelope{Event: event, RoomID: sessionID})
}

func updateSession(db *gorm.DB, sessionID uuid.UUID, columns map[string]any) error {
	if err := db.Model(&model.LiveSession{}).Where("id = ?", sessionID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update Live session %s: %w", sessionID, err)
	}
	return nil
}
