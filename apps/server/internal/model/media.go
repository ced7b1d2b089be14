package model

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Media is an uploaded image or video.
type Media struct {
	ID            uuid.UUID
	OwnerID       *uuid.UUID
	Kind          api.MediaKind
	RemoteID      string
	ContentType   string
	Width         int
	Height        int
	DurationSec   *int
	PosterMediaID *uuid.UUID
	AltText       *string
	ParentType    *MediaParentType
	ParentID      *uuid.UUID
	CreatedAt     time.Time
}

// MediaParentType names the table of the row that media is attached to.
type MediaParentType string

// Values of MediaParentType.
const (
	MediaParentUser         MediaParentType = "user"
	MediaParentContribution MediaParentType = "contribution"
	MediaParentCommunity    MediaParentType = "community"
	MediaParentMessage      MediaParentType = "message"
)
