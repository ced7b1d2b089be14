package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/visibility"
)

// membership is a thread and the viewer's state in it.
type membership struct {
	Kind         api.ThreadKind
	LastSequence int
	State        model.ThreadMemberState
}

// markReadStatement moves the read position forward only. Before Accept, the event reaches only the
// viewer's own devices.
var markReadStatement = `
	UPDATE thread_members SET read_sequence = least(@sequence, threads.last_sequence)
	FROM threads
	WHERE threads.id = @thread_id AND thread_id = threads.id AND user_id = @viewer AND state <> 'declined'
		AND read_sequence < least(@sequence, threads.last_sequence)
	RETURNING read_sequence,
		CASE state WHEN 'active' THEN ARRAY(` + recipientsQuery + `) ELSE ARRAY[user_id] END AS recipient_ids`

// AcceptThread moves a request to the viewer's active threads.
func (s *Service) AcceptThread(ctx context.Context, viewerID, threadID uuid.UUID) (api.Thread, error) {
	return s.updateThread(ctx, viewerID, threadID, func(tx *database.Tx, current membership) error {
		if current.State == model.ThreadMemberActive {
			return nil
		}
		if err := updateMemberState(tx, threadID, viewerID, current.State, model.ThreadMemberActive); err != nil {
			return err
		}
		return queueThreadEvent(tx, threadID)
	})
}

// LeaveThread leaves a group or declines a request. The sender of a direct request is not told.
func (s *Service) LeaveThread(ctx context.Context, viewerID, threadID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		current, err := requireMembership(tx.Scopes(database.LockRows), viewerID, threadID)
		switch {
		case err != nil:
			return err
		case current.Kind == api.ThreadKindGroup:
			return deleteMember(tx, threadID, viewerID)
		case current.State != model.ThreadMemberRequested:
			return apperror.NewInvalidState("thread %s is neither a group nor a request", threadID)
		}
		tx.QueueEvent(buildThreadEnvelope(threadID, viewerID))
		return updateMemberState(tx, threadID, viewerID, current.State, model.ThreadMemberDeclined)
	})
}

// MarkThreadRead records that the viewer has read the messages up to sequence.
func (s *Service) MarkThreadRead(ctx context.Context, viewerID, threadID uuid.UUID, sequence int) error {
	var row struct {
		ReadSequence int
		RecipientIDs model.UUIDArray
	}
	db := s.db.WithContext(ctx)
	result := db.Raw(markReadStatement, visibility.BindViewer(viewerID),
		map[string]any{"thread_id": threadID, "sequence": sequence}).Find(&row)
	if result.Error != nil {
		return fmt.Errorf("mark thread %s read for user %s: %w", threadID, viewerID, result.Error)
	}
	if result.RowsAffected == 0 {
		_, err := requireMembership(db, viewerID, threadID)
		return err
	}
	event := api.ReadEvent{Type: api.ReadEventTypeRead, ThreadID: threadID, UserID: viewerID, Sequence: row.ReadSequence}
	s.db.Publish(ctx, realtime.Envelope{Event: event, UserIDs: row.RecipientIDs})
	return nil
}

// updateThread runs update with the thread's row locked, and returns the updated thread.
func (s *Service) updateThread(
	ctx context.Context, viewerID, threadID uuid.UUID, update func(*database.Tx, membership) error,
) (api.Thread, error) {
	err := s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		current, err := requireMembership(tx.Scopes(database.LockRows), viewerID, threadID)
		if err != nil {
			return err
		}
		return update(tx, current)
	})
	if err != nil {
		return api.Thread{}, err
	}
	return s.GetThread(ctx, viewerID, threadID)
}

func requireMembership(db *gorm.DB, viewerID, threadID uuid.UUID) (membership, error) {
	query := selectViewerThreads(db, viewerID).Select("threads.kind, threads.last_sequence, viewer_member.state").
		Where("threads.id = ?", threadID)
	return database.TakeRow[membership](query, "thread", threadID)
}

// updateMemberState does nothing unless the member is in oldState.
func updateMemberState(tx *database.Tx, threadID, userID uuid.UUID, oldState, newState model.ThreadMemberState) error {
	err := tx.Model(&model.ThreadMember{}).Where("thread_id = ? AND user_id = ? AND state = ?", threadID, userID, oldState).
		Update("state", newState).Error
	if err != nil {
		return fmt.Errorf("set member %s of thread %s to %s: %w", userID, threadID, newState, err)
	}
	return nil
}
