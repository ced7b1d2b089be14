package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Contribution is a published item of any type.
type Contribution struct {
	ID               uuid.UUID
	AuthorID         uuid.UUID
	Type             api.ContributionType
	Title            *string
	Body             *string
	Steps            []GuideStep `gorm:"serializer:json"`
	URL              *string
	MediaIDs         UUIDArray
	Tags             StringArray
	Audience         api.Audience
	CommunityID      *uuid.UUID
	Access           api.Access
	CoinPrice        *int
	TierID           *uuid.UUID
	Preview          *string
	EndsAt           *time.Time
	AcceptedReplyID  *uuid.UUID
	State            api.ContributionState
	RemovedBy        *Remover
	StepCount        int
	ReadingMinutes   int
	HelpfulCount     int
	ReplyCount       int
	ParticipantCount int
	EditedAt         *time.Time
	CreatedAt        time.Time
}

// GetState returns State, or closed for a published contribution whose EndsAt has been reached.
func (c *Contribution) GetState(now time.Time) api.ContributionState {
	if c.State == api.ContributionStatePublished && c.EndsAt != nil && !now.Before(*c.EndsAt) {
		return api.ContributionStateClosed
	}
	return c.State
}

// GuideStep is one element of contributions.steps.
type GuideStep struct {
	Body    string     `json:"body"`
	MediaID *uuid.UUID `json:"mediaId,omitempty"`
}

// PollOption is one choice of a poll.
type PollOption struct {
	ID             uuid.UUID
	ContributionID uuid.UUID
	Position       int
	Label          string
	VoteCount      int
}

// PollVote is a user's one vote in a poll.
type PollVote struct {
	ContributionID uuid.UUID `gorm:"primaryKey"`
	UserID         uuid.UUID `gorm:"primaryKey"`
	OptionID       uuid.UUID
}

// ChallengeParticipant records that a user joined a challenge.
type ChallengeParticipant struct {
	ContributionID uuid.UUID `gorm:"primaryKey"`
	UserID         uuid.UUID `gorm:"primaryKey"`
	CreatedAt      time.Time
}

// Save records that a user saved a contribution.
type Save struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	ContributionID uuid.UUID `gorm:"primaryKey"`
	CreatedAt      time.Time
}

// Remover is the role of the user who removed an item.
type Remover string

// Values of Remover.
const (
	RemovedByAuthor    Remover = "author"
	RemovedByModerator Remover = "moderator"
	RemovedByStaff     Remover = "staff"
)

// CanReplace reports whether a removal by r applies to an item whose removed_by column holds previous.
// Only a staff removal replaces an earlier one.
func (r Remover) CanReplace(previous *Remover) bool {
	return previous == nil || (r == RemovedByStaff && *previous != RemovedByStaff)
}
