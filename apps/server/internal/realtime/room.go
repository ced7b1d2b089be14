package realtime

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// room is this instance's part of a Live room. It exists until SyncPresence reports it empty.
type room struct {
	sockets map[*socket]struct{}
	// sentPresence is what every socket of the room has received. A join resets it.
	sentPresence Presence
}

func (r *room) broadcastFrame(frame *websocket.PreparedMessage, excludedUserIDs map[uuid.UUID]struct{}) {
	for s := range r.sockets {
		if !lo.HasKey(excludedUserIDs, s.identity.UserID) {
			s.send(frame)
		}
	}
}

func (h *Hub) joinRoom(ctx context.Context, s *socket, roomID uuid.UUID) error {
	// uuid.Nil is the RoomID of every envelope that addresses no room.
	if roomID == uuid.Nil {
		return errInvalidCommand
	}
	checkAccess := func() (bool, error) {
		return h.rooms.AdmitViewer(ctx, Viewer{RoomID: roomID, UserID: s.identity.UserID})
	}
	return applyAccessCheck(h, s, checkAccess, func(isAdmitted bool) error {
		h.leaveRoomLocked(s)
		if !isAdmitted {
			return s.sendEvent(buildAccessRevokedEvent(roomID))
		}
		joined, ok := h.roomsByID[roomID]
		if !ok {
			joined = &room{sockets: map[*socket]struct{}{}}
			h.roomsByID[roomID] = joined
		}
		joined.sockets[s], joined.sentPresence, s.roomID = struct{}{}, Presence{}, roomID
		return s.sendEvent(api.LiveJoinedEvent{Type: api.LiveJoinedEventTypeLiveJoined, SessionID: roomID})
	})
}

// leaveRoom does nothing unless the socket is in roomID.
func (h *Hub) leaveRoom(s *socket, roomID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if s.roomID == roomID {
		h.leaveRoomLocked(s)
	}
}

func (h *Hub) leaveRoomLocked(s *socket) {
	if current, ok := h.roomsByID[s.roomID]; ok {
		delete(current.sockets, s)
	}
	s.roomID = uuid.Nil
}

func buildAccessRevokedEvent(roomID uuid.UUID) api.LiveEndEvent {
	return api.LiveEndEvent{Type: api.LiveEndEventTypeLiveEnd, SessionID: roomID, Reason: api.LiveEndReasonAccessRevoked}
}

// SyncPresence records who is in each of this instance's rooms, and sends live.viewers where that
// changed. Run calls it every presenceInterval, so any number of joins costs one broadcast.
func (h *Hub) SyncPresence(ctx context.Context) error {
	h.presenceMutex.Lock()
	defer h.presenceMutex.Unlock()

	var failures []error
	for roomID, userIDs := range h.snapshotRooms() {
		presence, err := h.rooms.RecordPresence(ctx, h.instanceID, roomID, userIDs)
		if err == nil && presence.IsLive {
			err = h.broadcastPresence(roomID, presence)
		}
		if err != nil {
			failures = append(failures, fmt.Errorf("sync presence of room %s: %w", roomID, err))
		}
	}
	return errors.Join(failures...)
}

// snapshotRooms returns the user of each socket by room id, and deletes the empty rooms.
func (h *Hub) snapshotRooms() map[uuid.UUID][]uuid.UUID {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	snapshot := make(map[uuid.UUID][]uuid.UUID, len(h.roomsByID))
	for roomID, room := range h.roomsByID {
		snapshot[roomID] = lo.MapToSlice(room.sockets, func(s *socket, _ struct{}) uuid.UUID { return s.identity.UserID })
		if len(room.sockets) == 0 {
			delete(h.roomsByID, roomID)
		}
	}
	return snapshot
}

func (h *Hub) broadcastPresence(roomID uuid.UUID, presence Presence) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	room, ok := h.roomsByID[roomID]
	if !ok || room.sentPresence == presence {
		return nil
	}
	frame, err := prepareFrame(api.LiveViewersEvent{
		Type: api.LiveViewersEventTypeLiveViewers, SessionID: roomID,
		ViewerCount: presence.ViewerCount, IsHostConnected: presence.IsHostConnected,
	})
	if err != nil {
		return err
	}
	room.sentPresence = presence
	room.broadcastFrame(frame, nil)
	return nil
}
