package live

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/creator"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/visibility"
)

const maxScheduleDays = 365

// CreateSession schedules a Live, or starts it if input has no start time.
func (s *Service) CreateSession(ctx context.Context, viewerID uuid.UUID, input api.LiveSessionInput) (api.LiveSession, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.LiveSession, error) {
		// A repeated request skips validation, since its start time may have passed.
		session, err := loadSession(tx.DB, input.ID)
		if apperror.IsKind(err, apperror.NotFound) {
			if err := insertSession(tx, viewerID, input); err != nil {
				return api.LiveSession{}, err
			}
			session, err = loadSession(tx.DB, input.ID)
		}
		if err == nil && session.Host.ID != viewerID {
			return api.LiveSession{}, apperror.NewIDConflict("Live session", input.ID)
		}
		return session, err
	})
}

// insertSession does nothing if a concurrent request has inserted the same id.
func insertSession(tx *database.Tx, viewerID uuid.UUID, input api.LiveSessionInput) error {
	if err := visibility.RequireAudience(tx.DB, viewerID, input.Audience, input.CommunityID); err != nil {
		return err
	}
	session, err := applyUpdate(tx, model.LiveSession{
		ID: input.ID, HostID: viewerID, Audience: input.Audience, CommunityID: input.CommunityID,
		State: api.LiveStateScheduled, ScheduledAt: tx.Now, CreatedAt: tx.Now,
	}, api.LiveSessionUpdate{Title: &input.Title, ScheduledAt: input.ScheduledAt, GiftsEnabled: input.GiftsEnabled})
	if err != nil {
		return err
	}
	if input.ScheduledAt == nil {
		session.State, session.StartedAt, session.HostLastSeenAt = api.LiveStateLive, &tx.Now, &tx.Now
	}
	isInserted, err := tx.InsertIfAbsent(&session)
	if err != nil || !isInserted {
		return err
	}
	return announceSchedule(tx, session)
}

// UpdateSession edits a scheduled Live. A new start time replaces its reminders.
func (s *Service) UpdateSession(
	ctx context.Context, viewerID, sessionID uuid.UUID, update api.LiveSessionUpdate,
) (api.LiveSession, error) {
	return s.runHostAction(ctx, viewerID, sessionID, func(tx *database.Tx, current model.LiveSession) error {
		if err := requireUpcoming(current, tx.Now); err != nil {
			return err
		}
		session, err := applyUpdate(tx, current, update)
		if err != nil {
			return err
		}
		if !session.ScheduledAt.Equal(current.ScheduledAt) {
			session.RemindedAt = nil
			if err := activity.DeleteItems(tx, api.ActivityKindLiveReminder, sessionID); err != nil {
				return err
			}
		}
		err = updateSession(tx.DB, sessionID, map[string]any{
			"title": session.Title, "gifts_enabled": session.GiftsEnabled,
			"scheduled_at": session.ScheduledAt, "reminded_at": session.RemindedAt,
		})
		if err != nil {
			return err
		}
		return announceSchedule(tx, session)
	})
}

// applyUpdate validates the fields that update changes, and returns session with them.
func applyUpdate(tx *database.Tx, session model.LiveSession, update api.LiveSessionUpdate) (model.LiveSession, error) {
	title, err := textinput.TrimRequired("title", lo.FromPtrOr(update.Title, session.Title))
	if err != nil {
		return session, err
	}
	scheduledAt := lo.FromPtrOr(update.ScheduledAt, session.ScheduledAt).UTC().Truncate(time.Microsecond)
	giftsEnabled := lo.FromPtrOr(update.GiftsEnabled, session.GiftsEnabled)
	switch {
	case scheduledAt.Before(tx.Now) && !scheduledAt.Equal(session.ScheduledAt):
		err = apperror.NewInvalidField("scheduledAt", api.FieldErrorCodeInPast)
	case scheduledAt.After(tx.Now.AddDate(0, 0, maxScheduleDays)):
		err = apperror.NewFieldLimit("scheduledAt", api.FieldErrorCodeTooLarge, maxScheduleDays)
	case giftsEnabled && !session.GiftsEnabled:
		err = creator.RequireEligible(tx.DB, session.HostID)
	}
	session.Title, session.ScheduledAt, session.GiftsEnabled = title, scheduledAt, giftsEnabled
	return session, err
}
