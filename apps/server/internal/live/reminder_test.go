package live_test

import (
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func countReminders(follower *apptest.User) int {
	return len(follower.ListActivity(api.ActivityKindLiveReminder))
}

func (r testRoom) sendRemindersAfter(t *testing.T, elapsed time.Duration) {
	t.Helper()
	r.server.Clock.Advance(elapsed)
	require.NoError(t, r.server.Services.Live.SendDueReminders(t.Context()))
}

func listUpcomingReminders(t *testing.T, follower *apptest.User) []api.LiveReminder {
	t.Helper()
	response := lo.Must(follower.Client.GetLiveRemindersWithResponse(t.Context()))
	apptest.RequireSuccess(t, response)
	return response.JSON200.Items
}

func TestReminderIsNotSentElevenMinutesAhead(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)

	room.sendRemindersAfter(t, 49*time.Minute)

	assert.Zero(t, countReminders(room.viewer))
}

func TestReminderIsSentOnceWithTwoWorkers(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)
	room.server.Clock.Advance(50 * time.Minute)

	var workers sync.WaitGroup
	for _, instance := range []*apptest.Server{room.server, room.server.StartInstance()} {
		workers.Go(func() { assert.NoError(t, instance.Services.Live.SendDueReminders(t.Context())) })
	}
	workers.Wait()

	assert.Equal(t, 1, countReminders(room.viewer))
}

func TestReminderIsImmediateWithinTenMinutes(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, 10*time.Minute)

	assert.Equal(t, 1, countReminders(room.viewer))
}

func TestStartDoesNotRepeatReminder(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, 5*time.Minute)

	apptest.RequireSuccess(t, lo.Must(room.host.Client.StartLiveSessionWithResponse(t.Context(), room.id)))

	assert.Equal(t, 1, countReminders(room.viewer))
}

func TestFollowerOutsideAudienceIsNotNotified(t *testing.T) {
	t.Parallel()
	room := createRoomUsers(t)
	community := room.host.CreateCommunity(apptest.MakePrivate)
	socket := room.server.OpenSocket(room.viewer)

	room.host.ScheduleLive(5*time.Minute, limitToCommunity(community.ID))

	assert.Empty(t, socket.DrainEventTypes())
	assert.Zero(t, countReminders(room.viewer))
	assert.Empty(t, listUpcomingReminders(t, room.viewer))
}

func TestReschedulingReplacesReminder(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, 5*time.Minute)
	update := api.LiveSessionUpdate{ScheduledAt: new(room.server.Clock.Now().Add(time.Hour))}

	apptest.RequireSuccess(t, lo.Must(room.host.Client.UpdateLiveSessionWithResponse(t.Context(), room.id, update)))

	assert.Zero(t, countReminders(room.viewer))
	room.sendRemindersAfter(t, 50*time.Minute)
	assert.Equal(t, 1, countReminders(room.viewer))
}

func TestCancellingWithdrawsReminder(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, 5*time.Minute)

	apptest.RequireSuccess(t, lo.Must(room.host.Client.CancelLiveSessionWithResponse(t.Context(), room.id)))

	assert.Zero(t, countReminders(room.viewer))
	assert.Empty(t, listUpcomingReminders(t, room.viewer))
}

func TestEditReachesEachSocketOfFollowerOnce(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)
	sockets := []*apptest.Socket{room.server.OpenSocket(room.viewer), room.joinAs(room.viewer)}
	update := api.LiveSessionUpdate{Title: new("New title")}

	apptest.RequireSuccess(t, lo.Must(room.host.Client.UpdateLiveSessionWithResponse(t.Context(), room.id, update)))

	for _, socket := range sockets {
		assert.Equal(t, 1, lo.Count(socket.DrainEventTypes(), "live.schedule"))
	}
}

func TestUpcomingRemindersListFollowedHostsOnly(t *testing.T) {
	t.Parallel()
	room := createRoomUsers(t)
	session := room.host.ScheduleLive(time.Hour)
	room.server.CreateUser().ScheduleLive(time.Hour)

	assert.Equal(t, []api.LiveReminder{{
		SessionID: session.ID, Title: session.Title, HostName: session.Host.DisplayName,
		ScheduledAt: session.ScheduledAt, RemindAt: session.ScheduledAt.Add(-10 * time.Minute),
	}}, listUpcomingReminders(t, room.viewer))
}

func TestUpcomingRemindersAreEmptyWhenMuted(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)
	settings := api.NotificationSettings{MutedKinds: []api.NotificationKind{api.NotificationKindLiveReminder}}

	apptest.RequireSuccess(t, lo.Must(room.viewer.Client.UpdateNotificationSettingsWithResponse(t.Context(), settings)))

	assert.Empty(t, listUpcomingReminders(t, room.viewer))
}
