package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Tier is a creator's membership level.
type Tier struct {
	ID           uuid.UUID
	CreatorID    uuid.UUID
	Name         string
	MonthlyCoins int
	Perks        string
	State        api.TierState
	CreatedAt    time.Time
}

// TierSubscription is a user's one membership with a creator.
type TierSubscription struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	CreatorID   uuid.UUID
	TierID      uuid.UUID
	State       api.TierSubscriptionState
	IsCancelled bool
	RenewsAt    time.Time
	CreatedAt   time.Time
}
