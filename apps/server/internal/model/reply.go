package model

import (
	"time"

	"github.com/google/uuid"
)

// Reply is an answer, a comment or a challenge entry.
type Reply struct {
	ID             uuid.UUID
	ContributionID uuid.UUID
	AuthorID       uuid.UUID
	Body           string
	IsEntry        bool
	IsAccepted     bool
	HelpfulCount   int
	RemovedBy      *Remover
	EditedAt       *time.Time
	CreatedAt      time.Time
}

// HelpfulMark is a user's mark on either a contribution or a reply.
type HelpfulMark struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	ContributionID *uuid.UUID
	ReplyID        *uuid.UUID
	CreatedAt      time.Time
}
