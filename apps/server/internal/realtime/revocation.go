package realtime

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
)

// recheckTimeout bounds the time for which a recheck delays this instance's events.
const recheckTimeout = 5 * time.Second

// RevalidateSockets checks every socket's session and room access in PostgreSQL. Run calls it every
// revalidationInterval, for the revocations of an instance that died between commit and publish.
func (h *Hub) RevalidateSockets(ctx context.Context) error {
	userIDs, sessionIDs := h.listIdentities()
	if len(sessionIDs) == 0 {
		return nil
	}
	revokedSessionIDs, err := h.sessions.FindRevokedSessionIDs(ctx, sessionIDs)
	if err != nil {
		return fmt.Errorf("revalidate %d sessions: %w", len(sessionIDs), err)
	}
	h.closeSessionSockets(revokedSessionIDs)
	return h.evictDeniedViewers(ctx, h.invalidateUserAccess(userIDs))
}

func (h *Hub) listIdentities() (userIDs, sessionIDs []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for userID, sockets := range h.socketsByUser {
		userIDs = append(userIDs, userID)
		for _, s := range sockets {
			sessionIDs = append(sessionIDs, s.identity.SessionID)
		}
	}
	return userIDs, sessionIDs
}

func (h *Hub) closeSessionSockets(sessionIDs []uuid.UUID) {
	revokedIDs := lo.Keyify(sessionIDs)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for s := range h.sockets {
		if s.readyAt.IsZero() {
			s.accessVersion++
		} else if lo.HasKey(revokedIDs, s.identity.SessionID) {
			s.close(CloseUnauthorized)
		}
	}
}

// recheckAccess evicts the given users, and those in the given rooms, if they have lost access. If
// the check fails it closes their sockets, which would otherwise go on receiving room events.
func (h *Hub) recheckAccess(ctx context.Context, userIDs, roomIDs []uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, recheckTimeout)
	defer cancel()
	viewers := append(h.invalidateUserAccess(userIDs), h.invalidateRoomAccess(roomIDs)...)
	err := h.evictDeniedViewers(ctx, viewers)
	if err != nil {
		h.visitViewerSockets(viewers, func(s *socket) { s.close(websocket.CloseTryAgainLater) })
	}
	return err
}

// invalidateUserAccess makes the users' joins in progress check again, and returns the rooms that
// the users are already in.
func (h *Hub) invalidateUserAccess(userIDs []uuid.UUID) []Viewer {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var viewers []Viewer
	for _, userID := range userIDs {
		for _, s := range h.socketsByUser[userID] {
			s.accessVersion++
			if s.roomID != uuid.Nil {
				viewers = append(viewers, Viewer{RoomID: s.roomID, UserID: userID})
			}
		}
	}
	return viewers
}

// invalidateRoomAccess makes every join in progress check again, and returns the rooms' viewers.
func (h *Hub) invalidateRoomAccess(roomIDs []uuid.UUID) []Viewer {
	if len(roomIDs) == 0 {
		return nil
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var viewers []Viewer
	for s := range h.sockets {
		s.accessVersion++
		if slices.Contains(roomIDs, s.roomID) {
			viewers = append(viewers, Viewer{RoomID: s.roomID, UserID: s.identity.UserID})
		}
	}
	return viewers
}

func (h *Hub) evictDeniedViewers(ctx context.Context, viewers []Viewer) error {
	if len(viewers) == 0 {
		return nil
	}
	deniedViewers, err := h.rooms.FindDeniedViewers(ctx, viewers)
	if err != nil {
		return fmt.Errorf("recheck room access of %d viewers: %w", len(viewers), err)
	}
	h.visitViewerSockets(deniedViewers, func(s *socket) {
		err = errors.Join(err, s.sendEvent(buildAccessRevokedEvent(s.roomID)))
		h.leaveRoomLocked(s)
	})
	return err
}

// visitViewerSockets calls visit, with Hub.mutex held, for each socket that is still in its room.
func (h *Hub) visitViewerSockets(viewers []Viewer, visit func(*socket)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, viewer := range viewers {
		for _, s := range h.socketsByUser[viewer.UserID] {
			if s.roomID == viewer.RoomID {
				visit(s)
			}
		}
	}
}
