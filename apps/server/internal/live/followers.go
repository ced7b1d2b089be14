package live

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/visibility"
)

var followerCondition = visibility.BuildLiveSessionCondition("follows.follower_id")

// listFollowerIDs returns the host's followers who can see the session.
func listFollowerIDs(tx *database.Tx, sessionID uuid.UUID) ([]uuid.UUID, error) {
	var followerIDs []uuid.UUID
	err := tx.Table("live_sessions").Joins("JOIN follows ON follows.followee_id = live_sessions.host_id").
		Where("live_sessions.id = ?", sessionID).Where(followerCondition).
		Pluck("follows.follower_id", &followerIDs).Error
	if err != nil {
		return nil, fmt.Errorf("select followers who can see Live session %s: %w", sessionID, err)
	}
	return followerIDs, nil
}

func queueScheduleEvent(tx *database.Tx, sessionID uuid.UUID, followerIDs []uuid.UUID) {
	event := api.LiveScheduleEvent{Type: api.LiveScheduleEventTypeLiveSchedule, SessionID: sessionID}
	tx.QueueEvent(realtime.Envelope{Event: event, RoomID: sessionID, UserIDs: followerIDs})
}
