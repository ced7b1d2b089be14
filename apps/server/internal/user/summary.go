package user

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/media"
)

// SummaryRow receives the columns of BuildSummaryColumns. Embed it in a row struct with
// `gorm:"embedded;embeddedPrefix:ALIAS__"`.
type SummaryRow struct {
	UserID        uuid.UUID `gorm:"column:id"`
	Handle        string
	DisplayName   string
	AvatarMediaID *uuid.UUID
	Reputation    int
}

var summaryColumns = []string{"id", "handle", "display_name", "avatar_media_id", "reputation"}

// BuildSummaryColumns returns the select list of a SummaryRow for users joined as alias.
func BuildSummaryColumns(alias string) string {
	expressions := make([]string, len(summaryColumns))
	for index, column := range summaryColumns {
		expressions[index] = fmt.Sprintf("%[1]s.%[2]s AS %[1]s__%[2]s", alias, column)
	}
	return strings.Join(expressions, ", ")
}

// ToSummary converts the row to its API form.
func (r SummaryRow) ToSummary() api.UserSummary {
	return api.UserSummary{
		ID:          r.UserID,
		Handle:      r.Handle,
		DisplayName: r.DisplayName,
		AvatarURL:   BuildAvatarURL(r.AvatarMediaID),
		Reputation:  r.Reputation,
	}
}

// ToOptionalSummary is ToSummary for a LEFT JOIN. It returns nil if no user matched.
func (r SummaryRow) ToOptionalSummary() *api.UserSummary {
	if r.UserID == uuid.Nil {
		return nil
	}
	return new(r.ToSummary())
}

// BuildAvatarURL returns the avatar's path, or nil if there is no avatar.
func BuildAvatarURL(avatarMediaID *uuid.UUID) *string {
	if avatarMediaID == nil {
		return nil
	}
	return new(media.BuildURL(*avatarMediaID, api.MediaVariantThumbnail))
}
