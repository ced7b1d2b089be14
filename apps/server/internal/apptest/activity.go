package apptest

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// ListActivity returns the user's 50 newest Activity items, or those of them that have one of kinds.
func (u *User) ListActivity(kinds ...api.ActivityKind) []api.Activity {
	u.t.Helper()
	response := lo.Must(u.Client.ListActivityWithResponse(u.t.Context(), &api.ListActivityParams{Limit: new(50)}))
	RequireSuccess(u.t, response)
	return lo.Filter(response.JSON200.Items, func(item api.Activity, _ int) bool {
		return len(kinds) == 0 || slices.Contains(kinds, item.Kind)
	})
}

// GetUnreadActivityCount returns the number of the user's unread Activity items.
func (u *User) GetUnreadActivityCount() int {
	u.t.Helper()
	response := lo.Must(u.Client.GetUnreadActivityCountWithResponse(u.t.Context()))
	RequireSuccess(u.t, response)
	return response.JSON200.Count
}

// MarkActivityRead marks the user's Activity up to until as read.
func (u *User) MarkActivityRead(until time.Time) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.MarkActivityReadWithResponse(u.t.Context(), api.ActivityReadInput{Until: until})))
}
