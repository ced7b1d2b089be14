package realtime

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// maxLossAddressCount bounds the memory of a Loss during a long outage.
const maxLossAddressCount = 10_000

// Loss names the sockets that missed envelopes because a publish failed. Their own instance cannot
// detect that, since its subscription may have stayed active.
type Loss struct {
	// FailedAt is the time of the latest failure. A socket that became ready later has refetched.
	FailedAt time.Time `json:"failedAt"`
	// AddressIDs holds the users, rooms and sign-in sessions that the envelopes addressed.
	AddressIDs map[uuid.UUID]bool `json:"addressIds"`
	// AffectsAll replaces AddressIDs when there are more than maxLossAddressCount.
	AffectsAll bool `json:"affectsAll"`
}

func newLoss(envelopes []Envelope) *Loss {
	loss := &Loss{AddressIDs: map[uuid.UUID]bool{}}
	for _, envelope := range envelopes {
		loss.FailedAt = time.Now()
		addressIDs := slices.Concat(
			envelope.UserIDs, envelope.RevokedSessionIDs, envelope.RecheckedUserIDs, envelope.RecheckedRoomIDs)
		for _, id := range addressIDs {
			loss.AddressIDs[id] = true
		}
		if envelope.RoomID != uuid.Nil {
			loss.AddressIDs[envelope.RoomID] = true
		}
	}
	return loss
}

// mergeLosses adds other to base and returns the result. Either may be nil.
func mergeLosses(base, other *Loss) *Loss {
	if base == nil || other == nil {
		return cmp.Or(base, other)
	}
	if other.FailedAt.After(base.FailedAt) {
		base.FailedAt = other.FailedAt
	}
	maps.Copy(base.AddressIDs, other.AddressIDs)
	if base.AffectsAll || other.AffectsAll || len(base.AddressIDs) > maxLossAddressCount {
		base.AffectsAll = true
		clear(base.AddressIDs)
	}
	return base
}

// closeAffectedSockets makes the clients that missed an envelope reconnect and refetch.
func (h *Hub) closeAffectedSockets(loss Loss) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for s := range h.sockets {
		isAddressed := loss.AffectsAll ||
			loss.AddressIDs[s.identity.UserID] || loss.AddressIDs[s.identity.SessionID] || loss.AddressIDs[s.roomID]
		if isAddressed && s.readyAt.Before(loss.FailedAt) {
			s.close(websocket.CloseTryAgainLater)
		}
	}
}
