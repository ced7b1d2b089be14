package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Opportunity extends a contribution of type opportunity.
type Opportunity struct {
	ContributionID uuid.UUID `gorm:"primaryKey"`
	Kind           api.OpportunityKind
	Skills         StringArray
	State          api.OpportunityState
	CollaboratorID *uuid.UUID
	CreatedAt      time.Time
}

// OpportunityResponse is a member's private response to an opportunity.
type OpportunityResponse struct {
	ID            uuid.UUID
	OpportunityID uuid.UUID
	ResponderID   uuid.UUID
	Message       string
	State         api.OpportunityResponseState
	CreatedAt     time.Time
}
