// Package ratelimit limits request rates across instances through Redis. While Redis is unavailable
// it allows every request.
package ratelimit

import (
	"context"
	"log/slog"
	"net/netip"
	"sync/atomic"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"goodturn/server/internal/apperror"
	"goodturn/server/internal/config"
)

const (
	redisTimeout = 250 * time.Millisecond
	// bypassDuration is how long the limiter skips Redis after a failure, so that an unresponsive
	// Redis does not add redisTimeout to every request.
	bypassDuration = 5 * time.Second
	// ipv6PrefixLength is the size of the network that one subscriber controls.
	ipv6PrefixLength = 64
)

// Limiter applies config.RateLimits.
type Limiter struct {
	buckets *redis_rate.Limiter
	limits  config.RateLimits
	now     func() time.Time
	logger  *slog.Logger
	// bypassedUntil is in Unix nanoseconds.
	bypassedUntil atomic.Int64
}

// NewLimiter returns a Limiter that keeps its state in client.
func NewLimiter(client *redis.Client, limits config.RateLimits, now func() time.Time, logger *slog.Logger) *Limiter {
	return &Limiter{buckets: redis_rate.NewLimiter(client), limits: limits, now: now, logger: logger}
}

// CheckWrite counts one write by the user, and refuses it if it exceeds the limit.
func (l *Limiter) CheckWrite(ctx context.Context, userID uuid.UUID) error {
	return l.checkLimit(ctx, "writes", userID.String(), l.limits.WritesPerMinute)
}

// CheckSignIn counts one sign-in request from ipAddress, and refuses it if it exceeds the limit.
func (l *Limiter) CheckSignIn(ctx context.Context, ipAddress string) error {
	if address, err := netip.ParseAddr(ipAddress); err == nil && address.Unmap().Is6() {
		ipAddress = netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return l.checkLimit(ctx, "sign-ins", ipAddress, l.limits.SignInsPerMinute)
}

func (l *Limiter) checkLimit(ctx context.Context, name, subject string, countPerMinute int) error {
	if countPerMinute == 0 || l.now().UnixNano() < l.bypassedUntil.Load() {
		return nil
	}
	// Without WithoutCancel, a client could start the bypass by disconnecting.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()

	result, err := l.buckets.Allow(ctx, name+":"+subject, redis_rate.PerMinute(countPerMinute))
	if err != nil {
		l.bypassedUntil.Store(l.now().Add(bypassDuration).UnixNano())
		l.logger.WarnContext(ctx, "bypass rate limits", "duration", bypassDuration, "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return apperror.NewRateLimited(name+" per minute", result.RetryAfter)
	}
	return nil
}
