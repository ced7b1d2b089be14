package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Activity is one item of a user's Activity list.
type Activity struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	Kind           api.ActivityKind
	RefID          uuid.UUID
	ActorID        *uuid.UUID
	ContributionID *uuid.UUID
	ReplyID        *uuid.UUID
	CommunityID    *uuid.UUID
	LiveSessionID  *uuid.UUID
	Points         int
	Coins          int
	AmountMinor    int
	Note           *string
	Read           bool
	GroupID        *uuid.UUID
	IsWithdrawn    bool
	CreatedAt      time.Time
}
