package live

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
)

// presenceTimeout is how long a report of the hub, which arrives every 2 seconds, stays valid.
const presenceTimeout = 10 * time.Second

// RecordPresence implements realtime.Rooms. The viewer count is the number of distinct users other
// than the host.
func (s *Service) RecordPresence(
	ctx context.Context, instanceID, roomID uuid.UUID, userIDs []uuid.UUID,
) (realtime.Presence, error) {
	now := s.db.Now()
	query := s.db.WithContext(ctx).Where("id = ? AND state = 'live'", roomID)
	session, err := database.TakeRow[model.LiveSession](query, "Live session", roomID)
	if apperror.IsKind(err, apperror.NotFound) {
		return realtime.Presence{}, nil
	}
	if err != nil {
		return realtime.Presence{}, err
	}
	viewerCount, err := s.replaceViewers(ctx, instanceID, roomID, lo.Without(userIDs, session.HostID))
	if err != nil {
		return realtime.Presence{}, err
	}

	columns := map[string]any{}
	if slices.Contains(userIDs, session.HostID) {
		session.HostLastSeenAt = &now
		columns["host_last_seen_at"] = now
	}
	if viewerCount != session.ViewerCount {
		columns["viewer_count"] = viewerCount
		columns["peak_viewer_count"] = gorm.Expr("greatest(peak_viewer_count, ?)", viewerCount)
	}
	if len(columns) > 0 {
		err = s.updateLiveRoom(ctx, roomID, columns)
	}
	return realtime.Presence{IsLive: true, ViewerCount: viewerCount, IsHostConnected: isHostConnected(session, now)}, err
}

// replaceViewers stores one instance's viewers as a Redis set and returns the size of the union of
// the room's sets. An index sorts the sets by report time, so that of a killed instance drops out.
func (s *Service) replaceViewers(ctx context.Context, instanceID, roomID uuid.UUID, viewerIDs []uuid.UUID) (int, error) {
	now := s.db.Now()
	indexKey := "goodturn:viewers:" + roomID.String()
	instanceKey, unionKey := indexKey+":"+instanceID.String(), indexKey+":union"

	pipeline := s.redisClient.TxPipeline()
	pipeline.Del(ctx, instanceKey)
	if len(viewerIDs) > 0 {
		pipeline.SAdd(ctx, instanceKey, lo.ToAnySlice(viewerIDs)...)
		pipeline.Expire(ctx, instanceKey, presenceTimeout)
	}
	pipeline.ZRemRangeByScore(ctx, indexKey, "-inf", strconv.FormatInt(now.Add(-presenceTimeout).UnixMilli(), 10))
	pipeline.ZAdd(ctx, indexKey, redis.Z{Score: float64(now.UnixMilli()), Member: instanceKey})
	pipeline.Expire(ctx, indexKey, presenceTimeout)
	instanceKeys := pipeline.ZRange(ctx, indexKey, 0, -1)
	if _, err := pipeline.Exec(ctx); err != nil {
		return 0, fmt.Errorf("store %d viewers in %s: %w", len(viewerIDs), instanceKey, err)
	}

	unionSize := pipeline.SUnionStore(ctx, unionKey, instanceKeys.Val()...)
	pipeline.Del(ctx, unionKey)
	if _, err := pipeline.Exec(ctx); err != nil {
		return 0, fmt.Errorf("count viewers in %s: %w", indexKey, err)
	}
	return int(unionSize.Val()), nil
}

// updateLiveRoom updates a session outside a transaction, unless it is no longer live.
func (s *Service) updateLiveRoom(ctx context.Context, sessionID uuid.UUID, columns map[string]any) error {
	return updateSession(s.db.WithContext(ctx).Where("state = 'live'"), sessionID, columns)
}

func isHostConnected(session model.LiveSession, now time.Time) bool {
	return session.State == api.LiveStateLive && now.Sub(lo.FromPtr(session.HostLastSeenAt)) < presenceTimeout
}
