package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Community is a group of members. MemberCount counts active memberships.
type Community struct {
	ID            uuid.UUID
	OwnerID       uuid.UUID
	Name          string
	Category      api.CommunityCategory
	Description   string
	Visibility    api.CommunityVisibility
	Rules         StringArray
	Tags          StringArray
	BannerMediaID *uuid.UUID
	MemberCount   int
	IsRemoved     bool
	CreatedAt     time.Time
}

// Membership is a user's role and state in a community.
type Membership struct {
	CommunityID uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
	Role        api.MembershipRole
	State       api.MembershipState
	WasRemoved  bool
	CreatedAt   time.Time
}
