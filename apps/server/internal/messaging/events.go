package messaging

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
)

// queueThreadEvent tells the thread's current members to refetch it.
func queueThreadEvent(tx *database.Tx, threadID uuid.UUID) error {
	memberIDs, err := listMemberIDs(tx, threadID)
	if err != nil {
		return err
	}
	tx.QueueEvent(buildThreadEnvelope(threadID, memberIDs...))
	return nil
}

func listMemberIDs(tx *database.Tx, threadID uuid.UUID) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	err := tx.Model(&model.ThreadMember{}).Where("thread_id = ? AND state <> 'declined'", threadID).
		Pluck("user_id", &memberIDs).Error
	if err != nil {
		return nil, fmt.Errorf("select members of thread %s: %w", threadID, err)
	}
	return memberIDs, nil
}

func buildThreadEnvelope(threadID uuid.UUID, userIDs ...uuid.UUID) realtime.Envelope {
	return realtime.Envelope{Event: api.ThreadEvent{Type: api.ThreadEventTypeThread, ThreadID: threadID}, UserIDs: userIDs}
}
