package ledger_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// sendCoffeeGift returns a new user who spent their 5 Coins on a gift in the creator's Live.
func sendCoffeeGift(t *testing.T, server *apptest.Server, creator *apptest.User) *apptest.User {
	t.Helper()
	sender := server.CreateBuyer(5)
	session := creator.StartLive(func(input *api.LiveSessionInput) { input.Title, input.GiftsEnabled = "Damp clinic", new(true) })
	giftByName := lo.KeyBy(sender.GetLiveRoom(session.ID).Gifts, func(gift api.Gift) api.GiftName { return gift.Name })
	input := api.GiftInput{ID: uuid.New(), GiftID: giftByName[api.GiftNameCoffee].ID, ExpectedPrice: 5, Region: new("US")}
	apptest.RequireSuccess(t, lo.Must(sender.Client.SendGiftWithResponse(t.Context(), session.ID, input)))
	return sender
}

func TestGiftEntryNamesGift(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	sender := sendCoffeeGift(t, server, server.CreateCreator())

	assert.Equal(t, new(api.GiftNameCoffee), sender.ListLedgerEntries()[0].GiftName)
}

func TestGiftEarningNamesLiveSession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()

	sendCoffeeGift(t, server, creator)

	earnings := lo.Must(creator.Client.ListEarningsWithResponse(t.Context(), nil)).JSON200.Items
	assert.Equal(t, new("Damp clinic"), earnings[0].SourceTitle)
}

func TestBlockByCreatorDoesNotRefundGift(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	sender := sendCoffeeGift(t, server, creator)

	creator.Block(sender)

	assert.Zero(t, sender.GetBalance())
}
