package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest/apiclient"
)

// WithTier is a contribution override that restricts the item to a tier's members.
func WithTier(tierID uuid.UUID) func(*api.ContributionInput) {
	return func(input *api.ContributionInput) {
		input.Access, input.TierID, input.Preview = new(api.AccessTier), &tierID, new("A preview")
	}
}

// CreateTier creates a tier. The user must be an eligible creator.
func (u *User) CreateTier(monthlyCoins int) api.Tier {
	u.t.Helper()
	input := api.TierInput{ID: uuid.New(), Name: "Supporter", MonthlyCoins: monthlyCoins, Perks: "Monthly notes"}
	response := lo.Must(u.Client.CreateTierWithResponse(u.t.Context(), input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// JoinTier joins a tier at its full price. The balance must cover it.
func (u *User) JoinTier(tier api.Tier) api.TierSubscription {
	u.t.Helper()
	response := u.SendTierJoin(tier.ID, tier.MonthlyCoins)
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// SendTierJoin requests a join with a new id and returns the response, whatever its status.
func (u *User) SendTierJoin(tierID uuid.UUID, expectedPrice int) *apiclient.JoinTierResponse {
	input := api.TierJoinInput{ID: uuid.New(), ExpectedPrice: expectedPrice}
	return lo.Must(u.Client.JoinTierWithResponse(u.t.Context(), tierID, input))
}

// ArchiveTier archives one of the user's tiers.
func (u *User) ArchiveTier(tierID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.ArchiveTierWithResponse(u.t.Context(), tierID)))
}

// GetCreatorTiers returns a creator's tiers as the user sees them.
func (u *User) GetCreatorTiers(creator *User) api.CreatorTiers {
	u.t.Helper()
	response := lo.Must(u.Client.GetCreatorTiersWithResponse(u.t.Context(), creator.ID))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// ListTierSubscriptions returns the first page of the user's memberships.
func (u *User) ListTierSubscriptions() []api.TierSubscription {
	u.t.Helper()
	response := lo.Must(u.Client.ListTierSubscriptionsWithResponse(u.t.Context(), nil))
	RequireSuccess(u.t, response)
	return response.JSON200.Items
}
