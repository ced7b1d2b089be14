package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
)

// receivedEnvelope is an Envelope whose event stays encoded.
type receivedEnvelope struct {
	Envelope
	Event json.RawMessage `json:"event"`
}

// dispatchEnvelopes applies the envelopes of one Publish call. It completes each before the next,
// so a recheck takes effect before any later event.
func (h *Hub) dispatchEnvelopes(ctx context.Context, payload string) error {
	var envelopes []receivedEnvelope
	err := json.Unmarshal([]byte(payload), &envelopes)
	if err != nil {
		return fmt.Errorf("decode envelopes of %d bytes: %w", len(payload), err)
	}
	for _, envelope := range envelopes {
		if envelope.Loss != nil {
			h.closeAffectedSockets(*envelope.Loss)
		}
		if len(envelope.RevokedSessionIDs) > 0 {
			h.closeSessionSockets(envelope.RevokedSessionIDs)
		}
		if len(envelope.RecheckedUserIDs) > 0 || len(envelope.RecheckedRoomIDs) > 0 {
			err = errors.Join(err, h.recheckAccess(ctx, envelope.RecheckedUserIDs, envelope.RecheckedRoomIDs))
		}
		if envelope.Event != nil {
			err = errors.Join(err, h.deliverEvent(envelope))
		}
	}
	return err
}

// deliverEvent queues the event once on each socket that the envelope addresses.
func (h *Hub) deliverEvent(envelope receivedEnvelope) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	var userSockets []*socket
	for _, userID := range envelope.UserIDs {
		for _, s := range h.socketsByUser[userID] {
			if envelope.RoomID == uuid.Nil || s.roomID != envelope.RoomID {
				userSockets = append(userSockets, s)
			}
		}
	}
	room, hasRoom := h.roomsByID[envelope.RoomID]
	if !hasRoom && len(userSockets) == 0 {
		return nil
	}

	frame, err := websocket.NewPreparedMessage(websocket.TextMessage, envelope.Event)
	if err != nil {
		return fmt.Errorf("prepare frame of %d bytes: %w", len(envelope.Event), err)
	}
	for _, s := range userSockets {
		s.send(frame)
	}
	if hasRoom {
		room.broadcastFrame(frame, lo.Keyify(envelope.ExcludedUserIDs))
	}
	return nil
}
