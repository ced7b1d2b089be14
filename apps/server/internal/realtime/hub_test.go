package realtime_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/realtime"
)

// fakeRooms admits by calling admitViewer, and fails every recheck.
type fakeRooms struct {
	admitViewer func() bool
}

func (r *fakeRooms) AdmitViewer(context.Context, realtime.Viewer) (bool, error) {
	return r.admitViewer(), nil
}

func (*fakeRooms) FindDeniedViewers(context.Context, []realtime.Viewer) ([]realtime.Viewer, error) {
	return nil, errors.New("injected failure")
}

func (*fakeRooms) RecordPresence(context.Context, uuid.UUID, uuid.UUID, []uuid.UUID) (realtime.Presence, error) {
	return realtime.Presence{}, nil
}

type fakeSessions struct{}

func (fakeSessions) FindRevokedSessionIDs(context.Context, []uuid.UUID) ([]uuid.UUID, error) {
	return nil, nil
}

// isolatedHub is a hub without PostgreSQL, on which every socket authenticates as userIDs[0].
type isolatedHub struct {
	publisher *realtime.Publisher
	url       string
	userIDs   []uuid.UUID
	stop      func()
}

func startIsolatedHub(t *testing.T, admitViewer func() bool) isolatedHub {
	t.Helper()
	logger, userID := slog.New(slog.DiscardHandler), uuid.New()
	redisServer := miniredis.RunT(t)
	client := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	publisher := realtime.NewPublisher(client, logger)
	hub := realtime.NewHub(publisher, &fakeRooms{admitViewer: admitViewer}, fakeSessions{}, logger)
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, hub.AcceptSocket(writer, request, func(context.Context, string) (realtime.Identity, error) {
			return realtime.Identity{UserID: userID, SessionID: uuid.New()}, nil
		}))
	}))

	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, hub.Run(ctx)) })
	stop := sync.OnceFunc(func() {
		cancel()
		group.Wait()
		httpServer.Close()
		require.NoError(t, client.Close())
		redisServer.Close()
	})
	t.Cleanup(stop)
	return isolatedHub{publisher: publisher, url: httpServer.URL, userIDs: []uuid.UUID{userID}, stop: stop}
}

func (h isolatedHub) openSocket(t *testing.T) *apptest.Socket {
	t.Helper()
	socket := apptest.DialSocket(t, h.url)
	socket.SendCommand(newAuthenticateCommand("token"))
	apptest.WaitForEvent[api.ReadyEvent](socket, "ready")
	return socket
}

func (h isolatedHub) buildThreadEnvelope() realtime.Envelope {
	return realtime.Envelope{Event: api.ThreadEvent{Type: "thread", ThreadID: uuid.New()}, UserIDs: h.userIDs}
}

func admitEveryone() bool { return true }

// Not parallel: goleak inspects every goroutine of the process.
func TestHubLeaksNoGoroutinesAfterSocketsClose(t *testing.T) {
	hub := startIsolatedHub(t, admitEveryone)
	hub.openSocket(t)
	existingGoroutines := goleak.IgnoreCurrent()

	for range 20 {
		hub.openSocket(t).JoinRoom(uuid.New()).Close()
		apptest.DialSocket(t, hub.url).Close()
	}

	waitForGoroutineExit(t, existingGoroutines)
}

// Not parallel: goleak inspects every goroutine of the process.
func TestHubLeaksNoGoroutinesAfterShutdown(t *testing.T) {
	existingGoroutines := goleak.IgnoreCurrent()
	hub := startIsolatedHub(t, admitEveryone)
	socket := hub.openSocket(t).JoinRoom(uuid.New())
	apptest.DialSocket(t, hub.url)

	hub.stop()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
	waitForGoroutineExit(t, existingGoroutines)
}

// waitForGoroutineExit extends goleak's own retries, which last under a second.
func waitForGoroutineExit(t *testing.T, existingGoroutines goleak.Option) {
	t.Helper()
	_, err := lo.Attempt(20, func(int) error { return goleak.Find(existingGoroutines) })
	require.NoError(t, err)
}

func TestEventsArriveInPublicationOrder(t *testing.T) {
	t.Parallel()
	hub := startIsolatedHub(t, admitEveryone)
	socket := hub.openSocket(t)
	envelopes := lo.Times(200, func(int) realtime.Envelope { return hub.buildThreadEnvelope() })

	for _, batch := range lo.Chunk(envelopes, 20) {
		hub.publisher.Publish(t.Context(), batch...)
	}

	for _, envelope := range envelopes {
		require.Equal(t, envelope.Event, apptest.WaitForEvent[api.ThreadEvent](socket, "thread"))
	}
}

func TestFailedRecheckClosesSocketBeforeNextRoomEvent(t *testing.T) {
	t.Parallel()
	hub, roomID := startIsolatedHub(t, admitEveryone), uuid.New()
	socket := hub.openSocket(t).JoinRoom(roomID)

	hub.publisher.Publish(t.Context(),
		realtime.Envelope{RecheckedUserIDs: hub.userIDs},
		realtime.Envelope{Event: api.LiveStartEvent{Type: "live.start", SessionID: roomID}, RoomID: roomID})

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestRecheckDuringJoinRepeatsAccessCheck(t *testing.T) {
	t.Parallel()
	checkStarts, checkResults := make(chan struct{}, 2), make(chan bool, 2)
	hub := startIsolatedHub(t, func() bool {
		checkStarts <- struct{}{}
		return <-checkResults
	})
	socket := hub.openSocket(t)
	socket.SendCommand(api.JoinRoomCommand{Type: "live.join", SessionID: uuid.New()})
	<-checkStarts

	hub.publisher.Publish(t.Context(), realtime.Envelope{RecheckedUserIDs: hub.userIDs}, hub.buildThreadEnvelope())
	apptest.WaitForEvent[api.ThreadEvent](socket, "thread")
	checkResults <- true
	checkResults <- false

	assert.Equal(t, api.LiveEndReasonAccessRevoked, apptest.WaitForEvent[api.LiveEndEvent](socket, "live.end").Reason)
}
