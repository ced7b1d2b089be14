package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Report is a user's complaint about an item, with a snapshot of its text.
type Report struct {
	ID             uuid.UUID
	ReporterID     *uuid.UUID
	TargetType     api.ReportTargetType
	TargetID       uuid.UUID
	TargetUserID   uuid.UUID
	ContributionID *uuid.UUID
	CommunityID    *uuid.UUID
	Reason         api.ReportReason
	Details        *string
	Snapshot       string
	State          api.ReportState
	DecisionNote   *string
	DecidedAt      *time.Time
	RestorePoint   *RestorePoint `gorm:"serializer:json"`
	ModeratedAt    *time.Time
	CreatedAt      time.Time
}

// RestorePoint is the state that a target had before an upheld report removed it.
type RestorePoint struct {
	// RemovedBy is set if a contribution or a reply was already removed.
	RemovedBy *Remover `json:"removedBy,omitempty"`
	// Bio and AvatarMediaID belong to a user.
	Bio           string     `json:"bio,omitempty"`
	AvatarMediaID *uuid.UUID `json:"avatarMediaId,omitempty"`
}

// AuditEntry records a staff action, or a moderator action if CommunityID is set.
type AuditEntry struct {
	ID           uuid.UUID
	ActorID      *uuid.UUID
	CommunityID  *uuid.UUID
	Action       api.AuditAction
	TargetID     *uuid.UUID
	TargetUserID *uuid.UUID
	Note         *string
	CreatedAt    time.Time
}
