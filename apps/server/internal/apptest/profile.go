package apptest

import (
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// GetProfile returns subject's profile as the user sees it.
func (u *User) GetProfile(subject *User) api.Profile {
	u.t.Helper()
	response := lo.Must(u.Client.GetProfileWithResponse(u.t.Context(), subject.ID))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// ListReputationEvents returns subject's 50 newest reputation events as the user sees them.
func (u *User) ListReputationEvents(subject *User) []api.ReputationEvent {
	u.t.Helper()
	parameters := &api.ListReputationEventsParams{Limit: new(50)}
	response := lo.Must(u.Client.ListReputationEventsWithResponse(u.t.Context(), subject.ID, parameters))
	RequireSuccess(u.t, response)
	return response.JSON200.Items
}
