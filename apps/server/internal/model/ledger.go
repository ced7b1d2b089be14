package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// CoinLedgerEntry is an append-only change of a Coin balance.
type CoinLedgerEntry struct {
	ID        uuid.UUID
	UserID    *uuid.UUID
	Delta     int
	Reason    api.LedgerReason
	RefID     uuid.UUID
	CreatedAt time.Time
}

// Receipt is a store transaction that has been credited.
type Receipt struct {
	ID            uuid.UUID
	UserID        *uuid.UUID
	Store         api.Store
	TransactionID string
	ProductID     string
	CreatedAt     time.Time
}

// Unlock records that a user bought a contribution.
type Unlock struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	ContributionID uuid.UUID `gorm:"primaryKey"`
	CoinsPaid      int
	CreatedAt      time.Time
}

// Payout is a creator's request to be paid.
type Payout struct {
	ID          uuid.UUID
	CreatorID   *uuid.UUID
	AmountMinor int
	Currency    string
	State       api.PayoutState
	Reference   *string
	DecidedAt   *time.Time
	CreatedAt   time.Time
}

// Earning is a creator's share of one debit.
type Earning struct {
	ID            uuid.UUID
	CreatorID     *uuid.UUID
	LedgerEntryID uuid.UUID
	SourceType    api.EarningSource
	Coins         int
	AmountMinor   int
	Currency      string
	State         api.EarningState
	PayoutID      *uuid.UUID
	CreatedAt     time.Time
}
