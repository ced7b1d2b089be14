package ledger_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestUnlockDebitsPriceAndRevealsBody(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	item := server.CreateCreator().PublishText(apptest.WithCoinPrice(5), apptest.WithBody("The full body"))
	buyer := server.CreateBuyer(10)

	response := buyer.SendUnlock(item.ID, 5)

	assert.Equal(t, &api.CoinBalance{Balance: 5}, response.JSON200)
	assert.Equal(t, -5, buyer.ListLedgerEntries()[0].Delta)
	assert.Equal(t, new("The full body"), buyer.GetContribution(item.ID).Body)
}

func TestUnlockNotifiesCreatorOfEarning(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()

	buyer, item := creator.SellContribution(5)

	items := creator.ListActivity(api.ActivityKindUnlock)
	require.Len(t, items, 1)
	assert.Equal(t, buyer.ID, items[0].Actor.ID)
	assert.Equal(t, item.ID, items[0].Contribution.ID)
	assert.Equal(t, 35, items[0].AmountMinor)
}

func TestEarningsDoNotAddToCoinBalance(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()

	creator.SellContribution(5)

	assert.Zero(t, creator.GetBalance())
}

func TestUnlockWithInsufficientCoinsKeepsBalance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	buyer, item := server.CreateBuyer(2), server.CreateCreator().PublishText(apptest.WithCoinPrice(5))

	response := buyer.SendUnlock(item.ID, 5)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInsufficientCoins)
	assert.Equal(t, "Not enough Coins", response.JSONDefault.Message)
	assert.Equal(t, 2, buyer.GetBalance())
	assert.True(t, buyer.GetContribution(item.ID).IsLocked)
}

func TestUnlockAtStalePriceIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	item := creator.PublishText(apptest.WithCoinPrice(5))
	creator.UpdateContribution(item.ID, api.ContributionUpdate{CoinPrice: new(8)})

	response := server.CreateBuyer(10).SendUnlock(item.ID, 5)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodePriceChanged)
}

func TestUnlockOfOwnContributionIsRefused(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	creator.CreditCoins(10)

	response := creator.SendUnlock(creator.PublishText(apptest.WithCoinPrice(5)).ID, 5)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeSelfPayment)
}

func TestUnlockOfFreeContributionIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	response := server.CreateBuyer(10).SendUnlock(server.CreateCreator().PublishText().ID, 5)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeNotForSale)
}

func TestUnlockOutsideAudienceIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	item := server.CreateCreator().PublishText(apptest.WithCoinPrice(5), apptest.WithFollowersAudience())

	response := server.CreateBuyer(10).SendUnlock(item.ID, 5)

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSuspendedCreatorSellsNoUnlocks(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	item := creator.PublishText(apptest.WithCoinPrice(5))
	server.SuspendCreator(creator)

	response := server.CreateBuyer(10).SendUnlock(item.ID, 5)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeNotForSale)
}

func TestConcurrentRepeatsOfUnlockChargeOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	buyer, item := server.CreateBuyer(20), server.CreateCreator().PublishText(apptest.WithCoinPrice(5))

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response { return buyer.SendUnlock(item.ID, 5) })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
	assert.Equal(t, 15, buyer.GetBalance())
}

func TestFiftyConcurrentUnlocksFromTenCoinsSucceedTwice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	buyer, creator := server.CreateBuyer(10), server.CreateCreator()
	items := lo.Times(50, func(int) api.Contribution { return creator.PublishText(apptest.WithCoinPrice(5)) })

	statusCounts := apptest.CountStatuses(len(items), func(index int) apptest.Response {
		return buyer.SendUnlock(items[index].ID, 5)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusConflict: 48}, statusCounts)
	assert.Zero(t, buyer.GetBalance())
}

func TestCreatorsBuyingFromEachOtherDoNotDeadlock(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creators := []*apptest.User{server.CreateCreator(), server.CreateCreator()}
	var requests []func() apptest.Response
	for index, seller := range creators {
		buyer, tier := creators[1-index], seller.CreateTier(5)
		buyer.CreditCoins(100)
		requests = append(requests, func() apptest.Response { return buyer.SendTierJoin(tier.ID, 5) })
		for range 15 {
			item := seller.PublishText(apptest.WithCoinPrice(5))
			requests = append(requests, func() apptest.Response { return buyer.SendUnlock(item.ID, 5) })
		}
	}

	statusCounts := apptest.CountStatuses(len(requests), func(index int) apptest.Response { return requests[index]() })

	assert.Equal(t, map[int]int{http.StatusOK: len(requests)}, statusCounts)
}
