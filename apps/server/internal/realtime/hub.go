package realtime

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	heartbeatInterval    = 20 * time.Second
	presenceInterval     = 2 * time.Second
	lossReportInterval   = time.Second
	revalidationInterval = time.Minute
	periodicTaskTimeout  = 30 * time.Second
)

// Viewer is a user in a Live room.
type Viewer struct {
	RoomID uuid.UUID
	UserID uuid.UUID
}

// Presence is who is in a room, on every instance.
type Presence struct {
	// IsLive is false before the room starts and after it ends, when the other fields are zero.
	IsLive          bool
	ViewerCount     int
	IsHostConnected bool
}

// Rooms is what the hub needs from package live, which it cannot import.
type Rooms interface {
	// AdmitViewer reports whether viewer can join the room.
	AdmitViewer(ctx context.Context, viewer Viewer) (bool, error)
	// FindDeniedViewers returns the viewers who have lost access to their room.
	FindDeniedViewers(ctx context.Context, viewers []Viewer) ([]Viewer, error)
	// RecordPresence replaces the users that one instance has in a room.
	RecordPresence(ctx context.Context, instanceID, roomID uuid.UUID, userIDs []uuid.UUID) (Presence, error)
}

// Sessions is what the hub needs from package auth, which it cannot import.
type Sessions interface {
	// FindRevokedSessionIDs returns the sign-in sessions that are no longer valid.
	FindRevokedSessionIDs(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error)
}

// Hub holds this instance's sockets.
type Hub struct {
	instanceID uuid.UUID
	publisher  *Publisher
	rooms      Rooms
	sessions   Sessions
	logger     *slog.Logger
	readers    sync.WaitGroup
	// presenceMutex stops an older presence snapshot from overwriting a newer one.
	presenceMutex sync.Mutex

	// mutex guards the fields below and each socket's registration. It is never held during I/O.
	mutex         sync.Mutex
	sockets       map[*socket]struct{}
	socketsByUser map[uuid.UUID][]*socket
	roomsByID     map[uuid.UUID]*room
	// subscribed is closed while the Redis subscription is active.
	subscribed chan struct{}
	isStopped  bool
}

// NewHub returns a Hub that receives the envelopes of publisher and of the other instances.
func NewHub(publisher *Publisher, rooms Rooms, sessions Sessions, logger *slog.Logger) *Hub {
	return &Hub{
		instanceID:    uuid.New(),
		publisher:     publisher,
		rooms:         rooms,
		sessions:      sessions,
		logger:        logger,
		sockets:       map[*socket]struct{}{},
		socketsByUser: map[uuid.UUID][]*socket{},
		roomsByID:     map[uuid.UUID]*room{},
		subscribed:    make(chan struct{}),
	}
}

// Run delivers events until ctx is cancelled, and returns once every socket has closed.
func (h *Hub) Run(ctx context.Context) error {
	var tasks sync.WaitGroup
	tasks.Go(func() { h.maintainSubscription(ctx) })
	tasks.Go(func() { h.runPeriodically(ctx, heartbeatInterval, h.sendHeartbeats) })
	tasks.Go(func() { h.runPeriodically(ctx, presenceInterval, h.SyncPresence) })
	tasks.Go(func() { h.runPeriodically(ctx, lossReportInterval, h.publisher.reportLoss) })
	tasks.Go(func() { h.runPeriodically(ctx, revalidationInterval, h.RevalidateSockets) })
	tasks.Wait()

	h.mutex.Lock()
	h.isStopped = true
	for s := range h.sockets {
		s.close(websocket.CloseTryAgainLater)
	}
	h.mutex.Unlock()
	h.readers.Wait()
	return nil
}

func (h *Hub) runPeriodically(ctx context.Context, interval time.Duration, runTask func(context.Context) error) {
	ticks := time.Tick(interval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		taskCtx, cancel := context.WithTimeout(ctx, periodicTaskTimeout)
		if err := runTask(taskCtx); err != nil && ctx.Err() == nil {
			h.logger.WarnContext(ctx, "run periodic hub task", "error", err)
		}
		cancel()
	}
}
