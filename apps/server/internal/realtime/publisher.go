// Package realtime delivers events to WebSockets on every server instance through Redis pub/sub.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	channelName    = "goodturn:events"
	publishTimeout = 500 * time.Millisecond
)

// Envelope addresses an event or a control instruction to sockets.
type Envelope struct {
	// Event is one of the contract's ServerEvent structs, or nil for a control instruction.
	Event any `json:"event,omitempty"`
	// UserIDs receive Event on each of their sockets.
	UserIDs []uuid.UUID `json:"userIds,omitempty"`
	// RoomID is a Live session whose sockets receive Event, except those of ExcludedUserIDs.
	RoomID          uuid.UUID   `json:"roomId,omitzero"`
	ExcludedUserIDs []uuid.UUID `json:"excludedUserIds,omitempty"`

	// RevokedSessionIDs are sign-in sessions whose sockets must close.
	RevokedSessionIDs []uuid.UUID `json:"revokedSessionIds,omitempty"`
	// RecheckedUserIDs may have lost access to the room that they are in, which is checked again
	// before they receive another room event.
	RecheckedUserIDs []uuid.UUID `json:"recheckedUserIds,omitempty"`
	// RecheckedRoomIDs is RecheckedUserIDs for everyone in these rooms.
	RecheckedRoomIDs []uuid.UUID `json:"recheckedRoomIds,omitempty"`
}

// Publisher sends envelopes to every instance.
type Publisher struct {
	client *redis.Client
	logger *slog.Logger
}

// NewPublisher returns a Publisher that uses client.
func NewPublisher(client *redis.Client, logger *slog.Logger) *Publisher {
	return &Publisher{client: client, logger: logger}
}

// Publish sends envelopes in order. It logs a failure and does not return it: the write that caused
// the events has committed, and clients refetch when they reconnect.
func (p *Publisher) Publish(ctx context.Context, envelopes ...Envelope) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()

	payload, err := json.Marshal(envelopes)
	if err == nil {
		err = p.client.Publish(ctx, channelName, payload).Err()
	}
	if err != nil {
		p.logger.WarnContext(ctx, "publish realtime events", "envelope_count", len(envelopes), "error", err)
	}
}
