package apptest

import (
	"slices"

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
