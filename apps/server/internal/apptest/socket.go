package apptest

import (
	"encoding/json"
	"errors"
	"net"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "goodturn/server/api"
	"goodturn/server/internal/api"
	"goodturn/server/internal/realtime"
)

const socketReadTimeout = 20 * time.Second

var loadEventContract = sync.OnceValues(contract.Load)

// Socket is a client of /ws. It fails the test on an event that departs from the contract.
type Socket struct {
	connection *websocket.Conn
	userID     uuid.UUID
	t          *testing.T
	server     *Server
}

// DialSocket opens a socket to the server at baseURL without authenticating it.
func DialSocket(t *testing.T, baseURL string) *Socket {
	t.Helper()
	var dialer websocket.Dialer
	connection, response, err := dialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(baseURL, "http")+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	socket := &Socket{connection: connection, t: t}
	t.Cleanup(socket.Close)
	return socket
}

// OpenSocket opens a socket of user to this instance, and waits until it is ready.
func (s *Server) OpenSocket(user *User) *Socket {
	s.t.Helper()
	socket := DialSocket(s.t, s.URL)
	socket.userID, socket.server = user.ID, s
	socket.SendCommand(api.AuthenticateCommand{Type: api.AuthenticateCommandTypeAuthenticate, Token: user.Token})
	WaitForEvent[api.ReadyEvent](socket, "ready")
	return socket
}

// Close drops the connection without a closing handshake.
func (s *Socket) Close() {
	if err := s.connection.Close(); !errors.Is(err, net.ErrClosed) {
		assert.NoError(s.t, err)
	}
}

// SendCommand writes command as one JSON frame.
func (s *Socket) SendCommand(command any) {
	s.t.Helper()
	require.NoError(s.t, s.connection.WriteJSON(command))
}

// JoinRoom joins a Live room, waits for live.joined and returns the socket.
func (s *Socket) JoinRoom(sessionID uuid.UUID) *Socket {
	s.t.Helper()
	s.SendCommand(api.JoinRoomCommand{Type: api.JoinRoomCommandTypeLiveJoin, SessionID: sessionID})
	WaitForEvent[api.LiveJoinedEvent](s, "live.joined")
	return s
}

// LeaveRoom leaves a Live room and waits until the server has processed that.
func (s *Socket) LeaveRoom(sessionID uuid.UUID) {
	s.t.Helper()
	s.SendCommand(api.LeaveRoomCommand{Type: api.LeaveRoomCommandTypeLiveLeave, SessionID: sessionID})
	// live.leave has no reply, but the server reads a ping only after the commands before it.
	hasPong := false
	s.connection.SetPongHandler(func(string) error {
		hasPong = true
		return nil
	})
	require.NoError(s.t, s.connection.WriteMessage(websocket.PingMessage, nil))
	for !hasPong {
		s.DrainEventTypes()
	}
}

// WaitForEvent discards events until one has eventType, and returns it.
func WaitForEvent[Event any](socket *Socket, eventType string) Event {
	socket.t.Helper()
	for {
		if actualType, payload := socket.readEvent(); actualType == eventType {
			var event Event
			require.NoError(socket.t, json.Unmarshal(payload, &event))
			return event
		}
	}
}

// DrainEventTypes returns the types of the unread events of every request that has completed. It
// needs no timeout, because it publishes a sentinel event and reads up to that.
func (s *Socket) DrainEventTypes() []string {
	s.t.Helper()
	sentinel := api.ThreadEvent{Type: api.ThreadEventTypeThread, ThreadID: uuid.New()}
	s.server.DB.Publish(s.t.Context(), realtime.Envelope{Event: sentinel, UserIDs: []uuid.UUID{s.userID}})
	var eventTypes []string
	for {
		eventType, payload := s.readEvent()
		if strings.Contains(string(payload), sentinel.ThreadID.String()) {
			return eventTypes
		}
		eventTypes = append(eventTypes, eventType)
	}
}

// ReadCloseCode returns the code with which the server closes the socket. It stops the test if an
// event comes first.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	payload, err := s.readFrame()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError, "frame: %s", payload)
	return closeError.Code
}

func (s *Socket) readEvent() (eventType string, payload []byte) {
	s.t.Helper()
	payload, err := s.readFrame()
	require.NoError(s.t, err)
	document, err := loadEventContract()
	require.NoError(s.t, err)
	var event map[string]any
	require.NoError(s.t, json.Unmarshal(payload, &event))
	require.NoError(s.t, document.Components.Schemas["ServerEvent"].Value.VisitJSON(event))
	eventType, _ = event["type"].(string)
	return eventType, payload
}

func (s *Socket) readFrame() ([]byte, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(socketReadTimeout)); err != nil {
		return nil, err
	}
	_, payload, err := s.connection.ReadMessage()
	return payload, err
}
