package ledger_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestHistoryNamesWhatEachSpendBought(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()

	entries := createPayingMember(creator).ListLedgerEntries()

	entryByReason := lo.KeyBy(entries, func(entry api.CoinLedgerEntry) api.LedgerReason { return entry.Reason })
	assert.Equal(t, new("Supporter"), entryByReason[api.LedgerReasonTier].TierName)
	assert.Equal(t, "A preview", entryByReason[api.LedgerReasonUnlock].Contribution.Excerpt)
	assert.Equal(t, creator.ID, entryByReason[api.LedgerReasonUnlock].Creator.ID)
	assert.Nil(t, entryByReason[api.LedgerReasonPurchase].Creator)
}

func TestRefundEntryNamesCreatorButNotHiddenContribution(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	buyer, _ := creator.SellContribution(5)
	creator.Block(buyer)

	entry := buyer.ListLedgerEntries()[0]

	assert.Equal(t, api.LedgerReasonRefund, entry.Reason)
	assert.Equal(t, creator.ID, entry.Creator.ID)
	assert.Nil(t, entry.Contribution)
}

func TestHistoryCursorContinuesWithOlderEntries(t *testing.T) {
	t.Parallel()
	buyer := apptest.NewServer(t).CreateBuyer(1)
	buyer.CreditCoins(2)
	params := &api.ListCoinLedgerEntriesParams{Limit: new(1)}
	params.Cursor = lo.Must(buyer.Client.ListCoinLedgerEntriesWithResponse(t.Context(), params)).JSON200.NextCursor

	page := lo.Must(buyer.Client.ListCoinLedgerEntriesWithResponse(t.Context(), params)).JSON200

	assert.Equal(t, 1, page.Items[0].Delta)
	assert.Nil(t, page.NextCursor)
}
