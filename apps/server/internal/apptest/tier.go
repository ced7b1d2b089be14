package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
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
	input := api.TierJoinInput{ID: uuid.New(), ExpectedPrice: tier.MonthlyCoins}
	response := lo.Must(u.Client.JoinTierWithResponse(u.t.Context(), tier.ID, input))
	RequireSuccess(u.t, response)
	return *response.JSON200
}
