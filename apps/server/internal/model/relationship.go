package model

import (
	"time"

	"github.com/google/uuid"
)

// Follow records that one user follows another.
type Follow struct {
	FollowerID uuid.UUID `gorm:"primaryKey"`
	FolloweeID uuid.UUID `gorm:"primaryKey"`
	CreatedAt  time.Time
}

// Block records that one user has blocked another.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
