package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

// CloseUnauthorized is the close code for a token that is invalid, revoked or expired.
const CloseUnauthorized = 4401

const commandTimeout = 10 * time.Second

var errInvalidCommand = errors.New("frame is not a valid command in the socket's state")

// command holds the fields of every ClientCommand.
type command struct {
	Type      string    `json:"type"`
	Token     string    `json:"token"`
	SessionID uuid.UUID `json:"sessionId"`
}

type commandHandler func(context.Context, *socket, command) error

// readCommand reads one frame and waits for its handler. The handler has its own goroutine: a query
// grows a stack to several times the size that the reader needs for the life of the socket.
func (h *Hub) readCommand(s *socket, handle commandHandler) error {
	_, payload, err := s.websocket.ReadMessage()
	if err != nil {
		return err
	}
	result := make(chan error)
	go func() { result <- h.runCommand(s, payload, handle) }()
	return <-result
}

// runCommand closes the socket if the command fails.
func (h *Hub) runCommand(s *socket, payload []byte, handle commandHandler) error {
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()

	var decoded command
	err := errInvalidCommand
	if json.Unmarshal(payload, &decoded) == nil {
		err = handle(ctx, s, decoded)
	}
	switch {
	case errors.Is(err, errInvalidCommand):
		s.close(websocket.ClosePolicyViolation)
	case apperror.IsKind(err, apperror.Unauthorized):
		s.close(CloseUnauthorized)
	case errors.Is(err, errNotSubscribed):
		s.close(websocket.CloseTryAgainLater)
	case err != nil:
		h.logger.WarnContext(ctx, "run socket command", "error", err)
		s.close(websocket.CloseTryAgainLater)
	}
	return err
}

func (h *Hub) authenticateSocket(ctx context.Context, s *socket, first command, authenticate Authenticator) error {
	if first.Type != string(api.AuthenticateCommandTypeAuthenticate) {
		return errInvalidCommand
	}
	if err := h.waitForSubscription(); err != nil {
		return err
	}
	checkToken := func() (Identity, error) { return authenticate(ctx, first.Token) }
	return applyAccessCheck(h, s, checkToken, func(identity Identity) error {
		s.identity, s.readyAt = identity, time.Now()
		h.socketsByUser[identity.UserID] = append(h.socketsByUser[identity.UserID], s)
		return s.sendEvent(api.ReadyEvent{Type: api.ReadyEventTypeReady})
	})
}

func (h *Hub) runAuthenticatedCommand(ctx context.Context, s *socket, received command) error {
	switch received.Type {
	case string(api.PingCommandTypePing):
		return s.sendEvent(api.PongEvent{Type: api.PongEventTypePong})
	case string(api.JoinRoomCommandTypeLiveJoin):
		return h.joinRoom(ctx, s, received.SessionID)
	case string(api.LeaveRoomCommandTypeLiveLeave):
		h.leaveRoom(s, received.SessionID)
		return nil
	default:
		return errInvalidCommand
	}
}

// applyAccessCheck runs check without Hub.mutex and passes its result to apply with it. It repeats a
// check that a revocation overlapped, because that revocation found the socket unregistered.
func applyAccessCheck[Result any](h *Hub, s *socket, check func() (Result, error), apply func(Result) error) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for {
		checkedVersion := s.accessVersion
		h.mutex.Unlock()
		result, err := check()
		h.mutex.Lock()
		if err != nil {
			return err
		}
		if s.accessVersion == checkedVersion {
			return apply(result)
		}
	}
}

func (s *socket) sendEvent(event any) error {
	frame, err := prepareFrame(event)
	if err == nil {
		s.send(frame)
	}
	return err
}

// prepareFrame encodes event once for any number of sockets.
func prepareFrame(event any) (*websocket.PreparedMessage, error) {
	payload, err := json.Marshal(event)
	if err != nil {
		return nil, fmt.Errorf("encode event %T: %w", event, err)
	}
	return websocket.NewPreparedMessage(websocket.TextMessage, payload)
}
