// Package realtime delivers events to WebSockets on every server instance through Redis pub/sub.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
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
	// Loss is set only by the Publisher, after a failure.
	Loss *Loss `json:"loss,omitempty"`
}

// Publisher sends envelopes to every instance.
type Publisher struct {
	client *redis.Client
	logger *slog.Logger

	mutex sync.Mutex
	// unreportedLoss is sent ahead of the next envelopes.
	unreportedLoss *Loss
}

// NewPublisher returns a Publisher that uses client.
func NewPublisher(client *redis.Client, logger *slog.Logger) *Publisher {
	return &Publisher{client: client, logger: logger}
}

// Publish sends envelopes in order. It logs a failure and does not return it: the write that caused
// the events has committed, and the sockets that missed them are closed once Redis is reachable.
func (p *Publisher) Publish(ctx context.Context, envelopes ...Envelope) {
	if err := p.sendAfterLoss(context.WithoutCancel(ctx), envelopes); err != nil {
		p.logger.WarnContext(ctx, "publish realtime events", "envelope_count", len(envelopes), "error", err)
	}
}

// reportLoss sends the unreported loss, if there is one, without waiting for the next Publish.
func (p *Publisher) reportLoss(ctx context.Context) error {
	return p.sendAfterLoss(ctx, nil)
}

func (p *Publisher) sendAfterLoss(ctx context.Context, envelopes []Envelope) error {
	p.mutex.Lock()
	loss := p.unreportedLoss
	p.unreportedLoss = nil
	p.mutex.Unlock()

	batch := envelopes
	if loss != nil {
		batch = append([]Envelope{{Loss: loss}}, envelopes...)
	}
	err := p.sendBatch(ctx, batch)
	if err != nil {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		p.unreportedLoss = mergeLosses(mergeLosses(loss, p.unreportedLoss), newLoss(envelopes))
	}
	return err
}

func (p *Publisher) sendBatch(ctx context.Context, batch []Envelope) error {
	if len(batch) == 0 {
		return nil
	}
	payload, err := json.Marshal(batch)
	if err != nil {
		return fmt.Errorf("encode %d envelopes: %w", len(batch), err)
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	if err := p.client.Publish(ctx, channelName, payload).Err(); err != nil {
		return fmt.Errorf("publish to channel %s: %w", channelName, err)
	}
	return nil
}
