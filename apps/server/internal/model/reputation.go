package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// ReputationEvent is an append-only award or reversal of points.
type ReputationEvent struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	Kind            api.ReputationEventKind
	Points          int
	ActorID         *uuid.UUID
	RefID           *uuid.UUID
	ContributionID  *uuid.UUID
	ReplyID         *uuid.UUID
	Tags            StringArray
	WeekStart       *time.Time
	ReversedEventID *uuid.UUID
	IsRemoval       bool
	RestoredEventID *uuid.UUID
	CreatedAt       time.Time
}

// TagScore is the sum of a user's points in one tag.
type TagScore struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Tag    string    `gorm:"primaryKey"`
	Points int
}
