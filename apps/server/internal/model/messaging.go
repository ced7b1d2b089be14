package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Thread is a direct, group or collaboration conversation.
type Thread struct {
	ID            uuid.UUID
	Kind          api.ThreadKind
	Name          *string
	DirectKey     *string
	OpportunityID *uuid.UUID
	LastSequence  int
	LastMessageAt time.Time
	CreatedAt     time.Time
}

// ThreadMember is a user's state and read position in a thread.
type ThreadMember struct {
	ThreadID       uuid.UUID `gorm:"primaryKey"`
	UserID         uuid.UUID `gorm:"primaryKey"`
	State          ThreadMemberState
	InviterID      *uuid.UUID
	JoinedSequence int
	ReadSequence   int
	CreatedAt      time.Time
}

// Message is one message. Sequence orders the messages of a thread.
type Message struct {
	ID             uuid.UUID
	ThreadID       uuid.UUID
	Sequence       int
	SenderID       uuid.UUID
	Body           string
	MediaID        *uuid.UUID
	ContributionID *uuid.UUID
	RemovedBy      *Remover
	CreatedAt      time.Time
}

// ThreadMemberState is a member's answer to a thread.
type ThreadMemberState string

// Values of ThreadMemberState.
const (
	ThreadMemberActive    ThreadMemberState = "active"
	ThreadMemberRequested ThreadMemberState = "requested"
	ThreadMemberDeclined  ThreadMemberState = "declined"
)
