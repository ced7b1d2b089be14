package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest/apiclient"
)

// WithCoinPrice is a contribution override that sells the item for price Coins.
func WithCoinPrice(price int) func(*api.ContributionInput) {
	return func(input *api.ContributionInput) {
		input.Access, input.CoinPrice, input.Preview = new(api.AccessCoins), &price, new("A preview")
	}
}

// BuyCoins purchases one Coin pack with a new receipt.
func (u *User) BuyCoins(productID string) {
	u.t.Helper()
	input := api.PurchaseInput{Store: api.StoreAppStore, Receipt: productID + ":" + uuid.NewString()}
	RequireSuccess(u.t, lo.Must(u.Client.PurchaseCoinsWithResponse(u.t.Context(), input)))
}

// CreditCoins credits an amount that need not be the size of a pack.
func (u *User) CreditCoins(coins int) {
	u.t.Helper()
	u.server.ExecSQL(`
		WITH entry AS (
			INSERT INTO coin_ledger_entries (id, user_id, delta, reason, ref_id, created_at)
			VALUES (gen_random_uuid(), ?, ?, 'purchase', gen_random_uuid(), ?) RETURNING user_id, delta)
		INSERT INTO wallets (user_id, balance) SELECT user_id, delta FROM entry
		ON CONFLICT (user_id) DO UPDATE SET balance = wallets.balance + excluded.balance`,
		u.ID, coins, u.server.DB.Now())
}

// GetBalance returns the user's Coin balance.
func (u *User) GetBalance() int {
	u.t.Helper()
	response := lo.Must(u.Client.GetCoinBalanceWithResponse(u.t.Context()))
	RequireSuccess(u.t, response)
	return response.JSON200.Balance
}

// Unlock buys a contribution at its current price. The balance must cover it.
func (u *User) Unlock(contributionID uuid.UUID) {
	u.t.Helper()
	price := u.server.QueryInt("SELECT coin_price FROM contributions WHERE id = ?", contributionID)
	RequireSuccess(u.t, u.SendUnlock(contributionID, price))
}

// SendUnlock requests an unlock and returns the response, whatever its status.
func (u *User) SendUnlock(contributionID uuid.UUID, expectedPrice int) *apiclient.UnlockContributionResponse {
	input := api.UnlockInput{ContributionID: contributionID, ExpectedPrice: expectedPrice}
	return lo.Must(u.Client.UnlockContributionWithResponse(u.t.Context(), input))
}

// ListLedgerEntries returns the first page of the user's Coin transactions.
func (u *User) ListLedgerEntries() []api.CoinLedgerEntry {
	u.t.Helper()
	response := lo.Must(u.Client.ListCoinLedgerEntriesWithResponse(u.t.Context(), nil))
	RequireSuccess(u.t, response)
	return response.JSON200.Items
}

// CreateBuyer returns a new user whose balance is coins.
func (s *Server) CreateBuyer(coins int) *User {
	s.t.Helper()
	buyer := s.CreateUser()
	buyer.CreditCoins(coins)
	return buyer
}
