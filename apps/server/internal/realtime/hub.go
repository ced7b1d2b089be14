package realtime

import (
	"context"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// Rooms is what the hub needs from package live, which it cannot import.
type Rooms interface{}

// Hub holds this instance's sockets.
type Hub struct {
	client *redis.Client
	rooms  Rooms
	logger *slog.Logger
}

// NewHub returns a Hub that receives envelopes from client.
func NewHub(publisher *Publisher, rooms Rooms, _ any, logger *slog.Logger) *Hub {
	return &Hub{client: publisher.client, rooms: rooms, logger: logger}
}

// Run returns when ctx is cancelled.
func (h *Hub) Run(ctx context.Context) error {
	<-ctx.Done() // TODO: subscribe and deliver.
	return nil
}
