// Package model declares one GORM struct per table. The migrations define the schema.
package model

import (
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// User is an account and its profile. Handle is empty until onboarding is complete.
type User struct {
	ID                     uuid.UUID
	Email                  string
	Handle                 string
	DisplayName            string
	Bio                    string
	AvatarMediaID          *uuid.UUID
	Tags                   StringArray
	Reputation             int
	FollowerCount          int
	FollowingCount         int
	CreatorStatus          api.CreatorStatus
	CreatorStatusChangedAt *time.Time
	CreatorDeclineReason   *string
	IsStaff                bool
	MutedActivityKinds     StringArray
	CreatedAt              time.Time
}

// Session is one signed-in device.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceName string
	LastUsedAt time.Time
	CreatedAt  time.Time
}

// EmailCode is a one-time code. UserID is set for an e-mail change and nil for a sign-in.
type EmailCode struct {
	ID         uuid.UUID
	Email      string
	UserID     *uuid.UUID
	CodeHash   []byte
	IPAddress  string
	ConsumedAt *time.Time
	CreatedAt  time.Time
}

// FailedCodeAttempt records one wrong code for an e-mail address.
type FailedCodeAttempt struct {
	ID        uuid.UUID
	Email     string
	CreatedAt time.Time
}

// Passkey is a WebAuthn credential.
type Passkey struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	CredentialID []byte
	Credential   webauthn.Credential `gorm:"serializer:json"`
	Name         string
	LastUsedAt   *time.Time
	CreatedAt    time.Time
}

// PasskeyChallenge is a pending WebAuthn ceremony.
type PasskeyChallenge struct {
	ID          uuid.UUID
	UserID      *uuid.UUID
	SessionData webauthn.SessionData `gorm:"serializer:json"`
	ExpiresAt   time.Time
}
