package realtime

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	maxFrameBytes         = 4 << 10
	readBufferBytes       = 256
	authenticationTimeout = 10 * time.Second
	pongTimeout           = 2*heartbeatInterval + 5*time.Second
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   readBufferBytes,
	WriteBufferPool:  &sync.Pool{},
	// A socket has no cookie or other ambient credential, so its origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of AcceptSocket writes the error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Identity is the user and sign-in session of a socket.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Authenticator resolves a bearer token. It refuses one with an apperror.Unauthorized error.
type Authenticator func(ctx context.Context, token string) (Identity, error)

// socket is a connection and its registration, which Hub.mutex guards.
type socket struct {
	connection
	identity Identity
	// readyAt is zero until the socket is authenticated.
	readyAt time.Time
	roomID  uuid.UUID
	// accessVersion increases with each envelope that can invalidate an access check in progress.
	accessVersion int
}

// AcceptSocket upgrades the request and returns without waiting for the socket to close, which
// releases the HTTP server's goroutine and buffers.
func (h *Hub) AcceptSocket(writer http.ResponseWriter, request *http.Request, authenticate Authenticator) error {
	upgraded, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return fmt.Errorf("upgrade to WebSocket: %w", err)
	}
	upgraded.SetReadLimit(maxFrameBytes)
	s := &socket{connection: connection{websocket: upgraded, logger: h.logger}}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		s.close(websocket.CloseTryAgainLater)
		return nil
	}
	h.sockets[s] = struct{}{}
	h.readers.Go(func() {
		err := h.readCommands(s, authenticate)
		h.logger.Debug("read socket", "error", err)
		h.removeSocket(s)
	})
	return nil
}

// readCommands runs the socket's commands in order, and returns the error that ends it.
func (h *Hub) readCommands(s *socket, authenticate Authenticator) error {
	if err := s.websocket.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return err
	}
	err := h.readCommand(s, func(ctx context.Context, s *socket, first command) error {
		return h.authenticateSocket(ctx, s, first, authenticate)
	})
	if err != nil {
		return err
	}

	extendDeadline := func(string) error { return s.websocket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.websocket.SetPongHandler(extendDeadline)
	for err = extendDeadline(""); err == nil; {
		err = h.readCommand(s, h.runAuthenticatedCommand)
	}
	return err
}

func (h *Hub) removeSocket(s *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	s.close(websocket.CloseTryAgainLater)
	h.leaveRoomLocked(s)
	delete(h.sockets, s)

	userID := s.identity.UserID
	h.socketsByUser[userID] = slices.DeleteFunc(h.socketsByUser[userID], func(other *socket) bool { return other == s })
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
}

func (h *Hub) sendHeartbeats(context.Context) error {
	ping, err := websocket.NewPreparedMessage(websocket.PingMessage, nil)
	if err != nil {
		return fmt.Errorf("prepare ping frame: %w", err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for s := range h.sockets {
		s.send(ping)
	}
	return nil
}
