package ledger_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
	"goodturn/server/internal/receipt"
)

func sendReceipt(t *testing.T, buyer *apptest.User, payload string) *apiclient.PurchaseCoinsResponse {
	input := api.PurchaseInput{Store: api.StorePlayStore, Receipt: payload}
	return lo.Must(buyer.Client.PurchaseCoinsWithResponse(t.Context(), input))
}

func TestPurchasesOfListedPacksAddToBalance(t *testing.T) {
	t.Parallel()
	buyer := apptest.NewServer(t).CreateUser()
	packs := lo.Must(buyer.Client.GetCoinPacksWithResponse(t.Context())).JSON200.Items

	actualBalances := lo.Map(packs, func(pack api.CoinPack, _ int) int {
		buyer.BuyCoins(pack.ProductID)
		return buyer.GetBalance()
	})

	assert.Equal(t, []int{20, 120, 620}, actualBalances)
}

func TestConcurrentRepeatsOfReceiptCreditOnce(t *testing.T) {
	t.Parallel()
	buyer := apptest.NewServer(t).CreateUser()

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response { return sendReceipt(t, buyer, "coins_20:1") })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
	assert.Equal(t, 20, buyer.GetBalance())
}

func TestReceiptCreditedToAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	apptest.RequireSuccess(t, sendReceipt(t, server.CreateUser(), "coins_20:1"))

	response := sendReceipt(t, server.CreateUser(), "coins_20:1")

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeReceiptUsed)
}

func TestReceiptForUnknownProductIsRefused(t *testing.T) {
	t.Parallel()
	buyer := apptest.NewServer(t).CreateUser()

	response := sendReceipt(t, buyer, "coins_9000:1")

	apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
}

func TestPurchasesAreUnavailableWithoutStoreKey(t *testing.T) {
	t.Parallel()
	buyer := apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Receipts = lo.Must(receipt.NewStoreVerifier(receipt.Config{}, dependencies.Config.Apps))
	}).CreateUser()
	for _, store := range []api.Store{api.StoreAppStore, api.StorePlayStore} {
		input := api.PurchaseInput{Store: store, Receipt: "coins_20:1"}

		response := lo.Must(buyer.Client.PurchaseCoinsWithResponse(t.Context(), input))

		apptest.AssertError(t, response, http.StatusServiceUnavailable, api.ErrorCodePurchasesUnavailable)
	}
}
