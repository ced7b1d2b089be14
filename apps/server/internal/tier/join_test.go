package tier_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestJoinChargesForThirtyDays(t *testing.T) {
	t.Parallel()

	fixture := newMembershipFixture(t)

	assert.Equal(t, 90, fixture.member.GetBalance())
	assert.True(t, fixture.subscription.WillRenew)
	assert.WithinDuration(t, fixture.server.Clock.Now().Add(billingPeriod), fixture.subscription.RenewsAt, time.Minute)
}

func TestTierOpensItsOwnItemsAndThoseOfCheaperTiers(t *testing.T) {
	t.Parallel()

	fixture := newMembershipFixture(t)

	assert.True(t, fixture.canOpenTier(fixture.tier))
	assert.True(t, fixture.canOpenTier(fixture.creator.CreateTier(9)))
	assert.False(t, fixture.canOpenTier(fixture.creator.CreateTier(11)))
}

func TestConcurrentRepeatsOfJoinChargeOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, tier := server.CreateBuyer(100), server.CreateCreator().CreateTier(10)
	input := api.TierJoinInput{ID: uuid.New(), ExpectedPrice: 10}

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response {
		return lo.Must(member.Client.JoinTierWithResponse(t.Context(), tier.ID, input))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
	assert.Equal(t, 90, member.GetBalance())
}

func TestJoinIDOfAnotherUserConflicts(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	input := api.TierJoinInput{ID: fixture.member.ListLedgerEntries()[0].ID, ExpectedPrice: 10}

	response := lo.Must(fixture.server.CreateBuyer(10).Client.JoinTierWithResponse(t.Context(), fixture.tier.ID, input))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestUpgradeCostsDifferenceAndKeepsRenewalDate(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	higherTier := fixture.creator.CreateTier(25)
	fixture.server.Clock.Advance(billingPeriod / 2)

	apptest.RequireSuccess(t, fixture.member.SendTierJoin(higherTier.ID, 15))

	subscriptions := fixture.member.ListTierSubscriptions()
	require.Len(t, subscriptions, 1)
	assert.Equal(t, higherTier.ID, subscriptions[0].Tier.ID)
	assert.Equal(t, fixture.subscription.RenewsAt, subscriptions[0].RenewsAt)
	assert.Equal(t, 75, fixture.member.GetBalance())
}

func TestMemberIsOfferedOnlyUpgrades(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.creator.CreateTier(25)
	fixture.creator.CreateTier(5)

	tiers := fixture.member.GetCreatorTiers(fixture.creator)

	actualPrices := lo.Map(tiers.Items, func(tier api.Tier, _ int) *int { return tier.JoinPrice })
	assert.Equal(t, []*int{nil, nil, new(15)}, actualPrices)
	assert.Equal(t, &fixture.subscription, tiers.Subscription)
}

func TestJoinOfIncludedTierIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	for _, tier := range []api.Tier{fixture.tier, fixture.creator.CreateTier(5)} {
		response := fixture.member.SendTierJoin(tier.ID, tier.MonthlyCoins)

		apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
	}
}

func TestRefusedPaymentCreatesNoMembership(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	tier := creator.CreateTier(10)

	for expectedCode, response := range map[api.ErrorCode]apptest.Response{
		api.ErrorCodeInsufficientCoins: server.CreateBuyer(9).SendTierJoin(tier.ID, 10),
		api.ErrorCodePriceChanged:      server.CreateBuyer(10).SendTierJoin(tier.ID, 9),
		api.ErrorCodeSelfPayment:       creator.SendTierJoin(tier.ID, 10),
	} {
		apptest.AssertError(t, response, http.StatusConflict, expectedCode)
	}
	assert.Zero(t, creator.GetStudio().TierMemberCount)
}

func TestArchivedTierCannotBeJoined(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.creator.ArchiveTier(fixture.tier.ID)

	response := fixture.server.CreateBuyer(10).SendTierJoin(fixture.tier.ID, 10)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeNotForSale)
}

func TestSuspendedCreatorSellsNoMemberships(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	buyer := fixture.server.CreateBuyer(10)

	fixture.server.SuspendCreator(fixture.creator)

	assert.Nil(t, buyer.GetCreatorTiers(fixture.creator).Items[0].JoinPrice)
	apptest.AssertError(t, buyer.SendTierJoin(fixture.tier.ID, 10), http.StatusConflict, api.ErrorCodeNotForSale)
}

func TestBlockedUserCannotJoin(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.creator.Block(fixture.member)

	response := fixture.member.SendTierJoin(fixture.tier.ID, 10)

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}
