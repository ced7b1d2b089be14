package live_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
	"goodturn/server/internal/live"
	"goodturn/server/internal/realtime"
)

func waitForEndReason(socket *apptest.Socket) api.LiveEndReason {
	return apptest.WaitForEvent[api.LiveEndEvent](socket, "live.end").Reason
}

// endAbandonedSessionsAfter runs the job on a new service, as after a restart, with a clock that is
// fixed at elapsed after the start of the session.
func (r testRoom) endAbandonedSessionsAfter(t *testing.T, elapsed time.Duration) {
	t.Helper()
	jobTime := r.host.GetLiveRoom(r.id).Session.StartedAt.Add(elapsed)
	redisClient := redis.NewClient(&redis.Options{Addr: r.server.Redis.Addr()})
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	db := lo.Must(database.New(r.server.Pool, func() time.Time { return jobTime }, realtime.NewPublisher(redisClient, slog.Default()).Publish))
	require.NoError(t, live.NewService(db, redisClient, nil).EndAbandonedSessions(t.Context()))
}

func TestStartReachesViewersOfScheduledRoom(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)
	socket := room.joinAs(room.viewer)

	apptest.RequireSuccess(t, lo.Must(room.host.Client.StartLiveSessionWithResponse(t.Context(), room.id)))

	assert.Contains(t, socket.DrainEventTypes(), "live.start")
	assert.Equal(t, api.LiveStateLive, room.getState())
}

func TestRepeatedEndSendsOneEvent(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.viewer)

	room.endSession(t)
	room.endSession(t)

	assert.Equal(t, api.LiveEndReasonEnded, waitForEndReason(socket))
	assert.NotContains(t, socket.DrainEventTypes(), "live.end")
}

func TestEndedRoomRefusesChanges(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	room.endSession(t)

	for _, response := range []apptest.Response{
		lo.Must(room.host.Client.StartLiveSessionWithResponse(t.Context(), room.id)),
		lo.Must(room.host.Client.CancelLiveSessionWithResponse(t.Context(), room.id)),
		lo.Must(room.host.Client.UpdateLiveSessionWithResponse(t.Context(), room.id, api.LiveSessionUpdate{})),
		room.raiseHand(t, room.viewer),
		room.postMessage(t, room.viewer, newMessageInput(api.LiveStreamChat)),
	} {
		apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
	}
}

func TestSessionStaysScheduledUntilThirtyMinutesLate(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)
	room.server.Clock.Advance(time.Hour + 29*time.Minute)

	require.NoError(t, room.server.Services.Live.CancelOverdueSessions(t.Context()))

	assert.Equal(t, api.LiveStateScheduled, room.getState())
}

func TestAnyInstanceCancelsSessionThirtyMinutesLate(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)
	socket := room.joinAs(room.viewer)
	room.server.Clock.Advance(time.Hour + 30*time.Minute)

	require.NoError(t, room.server.StartInstance().Services.Live.CancelOverdueSessions(t.Context()))

	assert.Equal(t, api.LiveStateCancelled, room.getState())
	assert.Equal(t, api.LiveEndReasonCancelled, waitForEndReason(socket))
}

func TestOverdueSessionCannotStartBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	room := scheduleRoom(t, time.Hour)
	room.server.Clock.Advance(time.Hour + 30*time.Minute)

	response := lo.Must(room.host.Client.StartLiveSessionWithResponse(t.Context(), room.id))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestHostBackAt119SecondsKeepsRoom(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	room.endAbandonedSessionsAfter(t, 119*time.Second)
	room.server.Clock.Advance(119 * time.Second)

	room.joinAs(room.host)
	room.endAbandonedSessionsAfter(t, 121*time.Second)

	assert.Equal(t, api.LiveStateLive, room.getState())
}

func TestHostAbsentAt121SecondsEndsRoom(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	room.server.Clock.Advance(119 * time.Second)
	socket := room.joinAs(room.viewer)
	syncPresence(t, room.server)

	room.endAbandonedSessionsAfter(t, 121*time.Second)

	assert.Equal(t, api.LiveStateEnded, room.getState())
	assert.Equal(t, api.LiveEndReasonEnded, waitForEndReason(socket))
}

func TestCloseHostedSessionsEndsAndCancels(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	scheduled := room.host.ScheduleLive(time.Hour)

	require.NoError(t, room.server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error {
		return live.CloseHostedSessions(tx, room.host.ID)
	}))

	assert.Equal(t, api.LiveStateEnded, room.getState())
	assert.Equal(t, api.LiveStateCancelled, room.viewer.GetLiveRoom(scheduled.ID).Session.State)
}
