package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// LiveSession is a realtime text room.
type LiveSession struct {
	ID              uuid.UUID
	HostID          uuid.UUID
	Title           string
	Audience        api.Audience
	CommunityID     *uuid.UUID
	GiftsEnabled    bool
	State           api.LiveState
	ViewerCount     int
	PeakViewerCount int
	ScheduledAt     time.Time
	RemindedAt      *time.Time
	StartedAt       *time.Time
	HostLastSeenAt  *time.Time
	EndedAt         *time.Time
	CreatedAt       time.Time
}

// LiveParticipant is a user's role and raised hand in a room.
type LiveParticipant struct {
	SessionID    uuid.UUID `gorm:"primaryKey"`
	UserID       uuid.UUID `gorm:"primaryKey"`
	Role         api.LiveParticipantRole
	HandRaisedAt *time.Time
}

// Gift is an item of the gift tray.
type Gift struct {
	ID       uuid.UUID
	Name     api.GiftName
	CoinCost int
}

// LiveMessage is one entry of a room's chat or stage.
type LiveMessage struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	UserID    uuid.UUID
	Kind      api.LiveMessageKind
	Body      string
	GiftID    *uuid.UUID
	RemovedBy *Remover
	CreatedAt time.Time
}
