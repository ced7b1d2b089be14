package live

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
)

const (
	startTimeout    = 30 * time.Minute
	hostGracePeriod = 2 * time.Minute
)

// sessionAction changes a session whose row is locked.
type sessionAction func(*database.Tx, model.LiveSession) error

// StartSession starts a scheduled Live. Repeating it changes nothing.
func (s *Service) StartSession(ctx context.Context, viewerID, sessionID uuid.UUID) (api.LiveSession, error) {
	return s.runTransition(ctx, viewerID, sessionID, api.LiveStateLive, startSession)
}

// EndSession ends a Live. Repeating it changes nothing.
func (s *Service) EndSession(ctx context.Context, viewerID, sessionID uuid.UUID) (api.LiveSession, error) {
	return s.runTransition(ctx, viewerID, sessionID, api.LiveStateEnded, endSession)
}

// CancelSession cancels a scheduled Live. Repeating it changes nothing.
func (s *Service) CancelSession(ctx context.Context, viewerID, sessionID uuid.UUID) (api.LiveSession, error) {
	return s.runTransition(ctx, viewerID, sessionID, api.LiveStateCancelled, cancelSession)
}

// CancelOverdueSessions is the job that cancels sessions which are startTimeout late.
func (s *Service) CancelOverdueSessions(ctx context.Context) error {
	return s.processDueSessions(ctx, cancelSession, "state = 'scheduled' AND scheduled_at <= ?", s.db.Now().Add(-startTimeout))
}

// EndAbandonedSessions is the job that ends rooms whose host was last seen before the grace period.
func (s *Service) EndAbandonedSessions(ctx context.Context) error {
	return s.processDueSessions(ctx, endSession, "state = 'live' AND host_last_seen_at < ?", s.db.Now().Add(-hostGracePeriod))
}

func startSession(tx *database.Tx, session model.LiveSession) error {
	if err := requireUpcoming(session, tx.Now); err != nil {
		return err
	}
	session.State = api.LiveStateLive
	columns := map[string]any{"state": session.State, "started_at": tx.Now, "host_last_seen_at": tx.Now}
	if err := updateSession(tx.DB, session.ID, columns); err != nil {
		return err
	}
	event := api.LiveStartEvent{Type: api.LiveStartEventTypeLiveStart, SessionID: session.ID}
	tx.QueueEvent(realtime.Envelope{Event: event, RoomID: session.ID})
	return announceSchedule(tx, session)
}

// requireUpcoming also refuses an overdue session that the job has not cancelled yet.
func requireUpcoming(session model.LiveSession, now time.Time) error {
	err := requireState(session, api.LiveStateScheduled)
	if err == nil && now.Sub(session.ScheduledAt) >= startTimeout {
		return apperror.NewInvalidState("Live session %s did not start within %s", session.ID, startTimeout)
	}
	return err
}

// runTransition is runHostAction that skips transition if the session is already in targetState.
func (s *Service) runTransition(
	ctx context.Context, viewerID, sessionID uuid.UUID, targetState api.LiveState, transition sessionAction,
) (api.LiveSession, error) {
	return s.runHostAction(ctx, viewerID, sessionID, func(tx *database.Tx, session model.LiveSession) error {
		if session.State == targetState {
			return nil
		}
		return transition(tx, session)
	})
}

// runHostAction runs action on a session that the viewer hosts, and returns the updated session.
func (s *Service) runHostAction(
	ctx context.Context, viewerID, sessionID uuid.UUID, action sessionAction,
) (api.LiveSession, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.LiveSession, error) {
		session, err := lockHostedSession(tx, viewerID, sessionID)
		if err != nil {
			return api.LiveSession{}, err
		}
		if err := action(tx, session); err != nil {
			return api.LiveSession{}, err
		}
		return loadSession(tx.DB, sessionID)
	})
}

// processDueSessions claims each session that matches dueCondition in a transaction of its own.
// action must make dueCondition false.
func (s *Service) processDueSessions(ctx context.Context, action sessionAction, dueCondition string, arguments ...any) error {
	for {
		var sessions []model.LiveSession
		err := s.db.RunTransaction(ctx, func(tx *database.Tx) error {
			err := tx.Scopes(database.ClaimRows).Where(dueCondition, arguments...).Limit(1).Find(&sessions).Error
			if err != nil {
				return fmt.Errorf("claim Live session where %s: %w", dueCondition, err)
			}
			if len(sessions) == 0 {
				return nil
			}
			return action(tx, sessions[0])
		})
		if err != nil || len(sessions) == 0 {
			return err
		}
	}
}
