package realtime

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const (
	resubscribeDelay        = 500 * time.Millisecond
	subscriptionWaitTimeout = 5 * time.Second
	redisPingInterval       = 5 * time.Second
	redisReceiveTimeout     = 3 * redisPingInterval
)

var (
	errNotSubscribed = errors.New("the Redis subscription is not active")
	errResubscribed  = errors.New("the Redis client replaced the subscription's connection")
)

// maintainSubscription subscribes to Redis, and again after each failure, until ctx is cancelled.
func (h *Hub) maintainSubscription(ctx context.Context) {
	for {
		subscription := h.publisher.client.Subscribe(ctx, channelName)
		group, groupCtx := errgroup.WithContext(ctx)
		group.Go(func() error { return h.receiveEnvelopes(ctx, subscription) })
		// Closing the subscription is what interrupts receiveEnvelopes.
		group.Go(func() error { return errors.Join(pingSubscription(groupCtx, subscription), subscription.Close()) })
		err := group.Wait()

		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
			h.logger.WarnContext(ctx, "resubscribe to Redis", "error", err)
		}
	}
}

// receiveEnvelopes dispatches envelopes in order, until the first one may have been missed.
func (h *Hub) receiveEnvelopes(ctx context.Context, subscription *redis.PubSub) error {
	if _, err := subscription.ReceiveTimeout(ctx, redisReceiveTimeout); err != nil {
		return fmt.Errorf("subscribe to channel %s: %w", channelName, err)
	}
	h.markSubscribed()
	defer h.markUnsubscribed()

	for {
		reply, err := subscription.ReceiveTimeout(ctx, redisReceiveTimeout)
		if err != nil {
			return fmt.Errorf("receive from channel %s: %w", channelName, err)
		}
		switch reply := reply.(type) {
		case *redis.Subscription:
			return errResubscribed
		case *redis.Message:
			if err := h.dispatchEnvelopes(ctx, reply.Payload); err != nil && ctx.Err() == nil {
				h.logger.WarnContext(ctx, "dispatch envelopes", "error", err)
			}
		}
	}
}

// pingSubscription keeps replies arriving, so that a receive timeout means a dead connection.
func pingSubscription(ctx context.Context, subscription *redis.PubSub) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(redisPingInterval):
			if err := subscription.Ping(ctx); err != nil {
				return fmt.Errorf("ping subscription to channel %s: %w", channelName, err)
			}
		}
	}
}

func (h *Hub) markSubscribed() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	close(h.subscribed)
}

// markUnsubscribed closes every socket, so that its client reconnects and refetches.
func (h *Hub) markUnsubscribed() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribed = make(chan struct{})
	for s := range h.sockets {
		s.close(websocket.CloseTryAgainLater)
	}
}

func (h *Hub) waitForSubscription() error {
	h.mutex.Lock()
	subscribed := h.subscribed
	h.mutex.Unlock()
	select {
	case <-subscribed:
		return nil
	case <-time.After(subscriptionWaitTimeout):
		return errNotSubscribed
	}
}
