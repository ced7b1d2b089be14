package live

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/visibility"
)

const (
	reminderLeadTime = 10 * time.Minute
	maxReminderCount = 50
)

var followerCondition = visibility.BuildLiveSessionCondition("follows.follower_id")

// GetReminders returns the nearest scheduled Lives of the hosts that the viewer follows, for the app
// to schedule local notifications. It is empty if the viewer has muted Live reminders.
func (s *Service) GetReminders(ctx context.Context, viewerID uuid.UUID) (api.LiveReminders, error) {
	reminders := []api.LiveReminder{}
	err := s.db.WithContext(ctx).Table("live_sessions").
		Select("live_sessions.id AS session_id, live_sessions.title, live_sessions.scheduled_at, host.display_name AS host_name").
		Joins("JOIN users AS host ON host.id = live_sessions.host_id").
		Joins("JOIN follows ON follows.followee_id = host.id").
		Joins("JOIN users AS follower ON follower.id = follows.follower_id").
		Where("follower.id = ? AND ? <> ALL (follower.muted_activity_kinds)", viewerID, api.ActivityKindLiveReminder).
		Where("live_sessions.state = 'scheduled' AND live_sessions.scheduled_at > ?", s.db.Now()).
		Where(visibility.LiveSessionCondition, visibility.BindViewer(viewerID)).
		Order("live_sessions.scheduled_at, live_sessions.id").Limit(maxReminderCount).Find(&reminders).Error
	if err != nil {
		return api.LiveReminders{}, fmt.Errorf("select Live reminders of user %s: %w", viewerID, err)
	}
	for index := range reminders {
		reminders[index].RemindAt = reminders[index].ScheduledAt.Add(-reminderLeadTime)
	}
	return api.LiveReminders{Items: reminders}, nil
}

// SendDueReminders is the job that reminds followers of sessions that start within reminderLeadTime.
func (s *Service) SendDueReminders(ctx context.Context) error {
	remindFollowers := func(tx *database.Tx, session model.LiveSession) error {
		followerIDs, err := listFollowerIDs(tx, session.ID)
		if err != nil {
			return err
		}
		return sendReminders(tx, session, followerIDs)
	}
	now := s.db.Now()
	return s.processDueSessions(ctx, remindFollowers,
		"state = 'scheduled' AND reminded_at IS NULL AND scheduled_at > ? AND scheduled_at <= ?",
		now.Add(-startTimeout), now.Add(reminderLeadTime))
}

// announceSchedule sends live.schedule, and the reminders if they are due and unsent.
func announceSchedule(tx *database.Tx, session model.LiveSession) error {
	followerIDs, err := listFollowerIDs(tx, session.ID)
	if err != nil {
		return err
	}
	queueScheduleEvent(tx, session.ID, followerIDs)
	isDue := session.State == api.LiveStateLive || session.ScheduledAt.Sub(tx.Now) <= reminderLeadTime
	if !isDue || session.RemindedAt != nil {
		return nil
	}
	return sendReminders(tx, session, followerIDs)
}

func sendReminders(tx *database.Tx, session model.LiveSession, followerIDs []uuid.UUID) error {
	if err := updateSession(tx.DB, session.ID, map[string]any{"reminded_at": tx.Now}); err != nil {
		return err
	}
	return activity.CreateItems(tx, model.Activity{
		Kind: api.ActivityKindLiveReminder, RefID: session.ID, ActorID: &session.HostID, LiveSessionID: &session.ID,
	}, followerIDs)
}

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
