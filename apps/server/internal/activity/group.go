package activity

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
)

// groupedKind is the one kind whose items are listed in groups.
const groupedKind = api.ActivityKindHelpfulMark

// deriveGroupID returns the id that the marks on one contribution or reply share during one UTC day,
// or nil for a kind that is not grouped.
func deriveGroupID(item model.Activity, now time.Time) *uuid.UUID {
	if item.Kind != groupedKind {
		return nil
	}
	name := lo.FromPtr(item.ReplyID).String() + now.Format(time.DateOnly)
	return new(uuid.NewSHA1(lo.FromPtr(item.ContributionID), []byte(name)))
}
