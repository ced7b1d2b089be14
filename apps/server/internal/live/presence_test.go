package live_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func syncPresence(t *testing.T, instances ...*apptest.Server) {
	t.Helper()
	for _, instance := range instances {
		require.NoError(t, instance.Hub.SyncPresence(t.Context()))
	}
}

func (r testRoom) getViewerCount() int {
	return r.host.GetLiveRoom(r.id).Session.ViewerCount
}

func TestViewerCountCountsPeopleAcrossInstances(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	otherInstance := room.server.StartInstance()
	room.joinAs(room.host)
	room.joinAs(room.viewer)
	otherInstance.OpenSocket(room.viewer).JoinRoom(room.id)
	otherInstance.OpenSocket(room.server.CreateUser()).JoinRoom(room.id)

	syncPresence(t, otherInstance, room.server)

	assert.Equal(t, 2, room.getViewerCount())
}

func TestViewerCountDropsWhenLastViewerLeaves(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.viewer)
	syncPresence(t, room.server)

	socket.LeaveRoom(room.id)
	syncPresence(t, room.server)

	assert.Zero(t, room.getViewerCount())
}

func TestViewersOfKilledInstanceExpire(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	room.joinAs(room.viewer)
	killedInstanceID := uuid.New()
	lo.Must(room.server.Services.Live.RecordPresence(t.Context(), killedInstanceID, room.id, []uuid.UUID{uuid.New()}))
	syncPresence(t, room.server)
	require.Equal(t, 2, room.getViewerCount())

	room.server.Clock.Advance(11 * time.Second)
	syncPresence(t, room.server)

	assert.Equal(t, 1, room.getViewerCount())
}

func TestUnchangedPresenceIsBroadcastOnce(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	socket := room.joinAs(room.host)

	syncPresence(t, room.server, room.server)

	expectedEvent := api.LiveViewersEvent{Type: "live.viewers", SessionID: room.id, IsHostConnected: true}
	assert.Equal(t, expectedEvent, apptest.WaitForEvent[api.LiveViewersEvent](socket, "live.viewers"))
	assert.Empty(t, socket.DrainEventTypes())
}

func TestHostSubscriptionExtendsGracePeriod(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	room.joinAs(room.host)
	room.server.Clock.Advance(10 * time.Minute)
	syncPresence(t, room.server)

	require.NoError(t, room.server.Services.Live.EndAbandonedSessions(t.Context()))

	assert.Equal(t, api.LiveStateLive, room.getState())
	assert.True(t, room.viewer.GetLiveRoom(room.id).IsHostConnected)
}

func TestHostIsReportedDisconnectedAfterLeaving(t *testing.T) {
	t.Parallel()
	room := startRoom(t)
	room.joinAs(room.host).LeaveRoom(room.id)
	syncPresence(t, room.server)
	room.server.Clock.Advance(11 * time.Second)
	socket := room.joinAs(room.viewer)

	syncPresence(t, room.server)

	assert.False(t, apptest.WaitForEvent[api.LiveViewersEvent](socket, "live.viewers").IsHostConnected)
	assert.False(t, room.viewer.GetLiveRoom(room.id).IsHostConnected)
}
