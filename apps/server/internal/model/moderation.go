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
	ModeratedAt    *time.Time
	CreatedAt      time.Time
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
