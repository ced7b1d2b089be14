package realtime_test

import (
	"strings"
	"sync/atomic"
	"testing"

	redisserver "github.com/alicebob/miniredis/v2/server"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/realtime"
)

func newAuthenticateCommand(token string) api.AuthenticateCommand {
	return api.AuthenticateCommand{Type: api.AuthenticateCommandTypeAuthenticate, Token: token}
}

func TestEventReachesSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	follower, followee := server.CreateUser(), server.CreateUser()
	socket := server.StartInstance().OpenSocket(followee)

	follower.Follow(followee)

	assert.Equal(t, follower.ID, apptest.WaitForEvent[api.ActivityEvent](socket, "activity").RefID)
}

func TestPingIsAnsweredWithPong(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket := server.OpenSocket(server.CreateUser())

	socket.SendCommand(api.PingCommand{Type: api.PingCommandTypePing})

	assert.Equal(t, api.PongEventTypePong, apptest.WaitForEvent[api.PongEvent](socket, "pong").Type)
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	t.Parallel()
	apptest.AssertFieldError(t, apptest.NewServer(t).FetchPath("/ws"), "request", api.FieldErrorCodeInvalid)
}

func TestSocketRequiresTokenOfOnboardedUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for _, token := range []string{"invalid", server.SignIn("new@example.com").Token} {
		socket := apptest.DialSocket(t, server.URL)
		socket.SendCommand(newAuthenticateCommand(token))

		assert.Equal(t, realtime.CloseUnauthorized, socket.ReadCloseCode())
	}
}

func TestFirstFrameMustAuthenticate(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for _, command := range []any{"text", api.PingCommand{Type: "ping"}, api.JoinRoomCommand{Type: "live.join", SessionID: uuid.New()}} {
		socket := apptest.DialSocket(t, server.URL)
		socket.SendCommand(command)

		assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
	}
}

func TestSocketWithoutFirstFrameClosesAfterAuthenticationTimeout(t *testing.T) {
	t.Parallel()

	socket := apptest.DialSocket(t, apptest.NewServer(t).URL)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestOversizedFrameClosesSocket(t *testing.T) {
	t.Parallel()
	socket := apptest.DialSocket(t, apptest.NewServer(t).URL)

	socket.SendCommand(newAuthenticateCommand(strings.Repeat("x", 4096)))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

func TestSignOutClosesOnlyItsSessionSockets(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	revokedSocket, otherSocket := server.StartInstance().OpenSocket(member), server.OpenSocket(server.SignIn(member.Email))

	apptest.RequireSuccess(t, lo.Must(member.Client.SignOutWithResponse(t.Context())))

	assert.Equal(t, realtime.CloseUnauthorized, revokedSocket.ReadCloseCode())
	assert.Empty(t, otherSocket.DrainEventTypes())
}

func TestRevalidationClosesSocketWhoseRevocationWasNeverPublished(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket := server.OpenSocket(server.CreateUser())
	server.ExecSQL("DELETE FROM sessions")

	require.NoError(t, server.Hub.RevalidateSockets(t.Context()))

	assert.Equal(t, realtime.CloseUnauthorized, socket.ReadCloseCode())
}

func TestRedisOutageClosesSockets(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket := server.OpenSocket(server.CreateUser())

	server.Redis.Close()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestReadyWaitsForRedisSubscription(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	socket := server.OpenSocket(member)
	server.Redis.Close()
	socket.ReadCloseCode()
	require.NoError(t, server.Redis.Restart())

	socket = server.OpenSocket(member)

	assert.Len(t, server.Redis.PubSubChannels(""), 1)
	assert.Empty(t, socket.DrainEventTypes())
}

func TestFailedPublishClosesOnlyAddressedSockets(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	follower, followee := server.CreateUser(), server.CreateUser()
	otherInstance := server.StartInstance()
	addressedSocket, otherSocket := otherInstance.OpenSocket(followee), otherInstance.OpenSocket(server.CreateUser())
	var hasFailed atomic.Bool
	server.Redis.Server().SetPreHook(func(peer *redisserver.Peer, command string, _ ...string) bool {
		shouldFail := command == "PUBLISH" && !hasFailed.Swap(true)
		if shouldFail {
			peer.WriteError("ERR injected failure")
		}
		return shouldFail
	})

	follower.Follow(followee)

	assert.Equal(t, websocket.CloseTryAgainLater, addressedSocket.ReadCloseCode())
	assert.Empty(t, otherSocket.DrainEventTypes())
}
