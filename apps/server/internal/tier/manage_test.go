package tier_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

func sendCreate(t *testing.T, creator *apptest.User, tierID uuid.UUID) apptest.Response {
	input := api.TierInput{ID: tierID, Name: "Supporter", MonthlyCoins: 10, Perks: "Monthly notes"}
	return lo.Must(creator.Client.CreateTierWithResponse(t.Context(), input))
}

func sendUpdate(t *testing.T, creator *apptest.User, tierID uuid.UUID, monthlyCoins int) *apiclient.UpdateTierResponse {
	input := api.TierUpdate{Name: "Patron", MonthlyCoins: monthlyCoins, Perks: "Weekly notes"}
	return lo.Must(creator.Client.UpdateTierWithResponse(t.Context(), tierID, input))
}

func TestOnlyEligibleCreatorCreatesTier(t *testing.T) {
	t.Parallel()

	response := sendCreate(t, apptest.NewServer(t).CreateUser(), uuid.New())

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeCreatorRequired)
}

func TestBlankTierNameIsRefused(t *testing.T) {
	t.Parallel()
	input := api.TierInput{ID: uuid.New(), Name: " ", MonthlyCoins: 10, Perks: "Monthly notes"}

	response := lo.Must(apptest.NewServer(t).CreateCreator().Client.CreateTierWithResponse(t.Context(), input))

	apptest.AssertFieldError(t, response, "name", api.FieldErrorCodeRequired)
}

func TestConcurrentCreatesStopAtFiveActiveTiers(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	creator.ArchiveTier(creator.CreateTier(10).ID)

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response { return sendCreate(t, creator, uuid.New()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 3}, statusCounts)
}

func TestConcurrentRepeatsOfCreateAddOneTier(t *testing.T) {
	t.Parallel()
	creator, tierID := apptest.NewServer(t).CreateCreator(), uuid.New()

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response { return sendCreate(t, creator, tierID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	assert.Len(t, creator.GetCreatorTiers(creator).Items, 1)
}

func TestTierIDOfAnotherCreatorConflicts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	response := sendCreate(t, server.CreateCreator(), server.CreateCreator().CreateTier(10).ID)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestPriceIsEditableWithoutActiveMembers(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()

	response := sendUpdate(t, creator, creator.CreateTier(10).ID, 25)

	assert.Equal(t, 25, response.JSON200.MonthlyCoins)
}

func TestPriceIsFixedWhileAnyTierHasActiveMembers(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)

	response := sendUpdate(t, fixture.creator, fixture.creator.CreateTier(50).ID, 5)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeTierHasMembers)
}

func TestNameAndPerksAreEditableWithActiveMembers(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)

	response := sendUpdate(t, fixture.creator, fixture.tier.ID, 10)

	expectedTier := api.Tier{
		ID: fixture.tier.ID, Name: "Patron", MonthlyCoins: 10, Perks: "Weekly notes", State: api.TierStateActive, MemberCount: 1,
	}
	assert.Equal(t, &expectedTier, response.JSON200)
}

func TestTierOfAnotherCreatorCannotBeChanged(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	tier, otherCreator := server.CreateCreator().CreateTier(10), server.CreateCreator()

	for _, response := range []apptest.Response{
		sendUpdate(t, otherCreator, tier.ID, 1),
		lo.Must(otherCreator.Client.ArchiveTierWithResponse(t.Context(), tier.ID)),
	} {
		apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestArchivedTierIsListedOnlyForItsCreator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()

	creator.ArchiveTier(creator.CreateTier(10).ID)

	assert.Len(t, creator.GetCreatorTiers(creator).Items, 1)
	assert.Empty(t, server.CreateUser().GetCreatorTiers(creator).Items)
}
