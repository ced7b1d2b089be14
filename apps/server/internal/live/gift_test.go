package live_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

// startGiftRoom returns a room with gifts enabled, whose viewer has balance Coins, and a request for
// a gift of 5 Coins.
func startGiftRoom(t *testing.T, balance int) (testRoom, api.GiftInput) {
	t.Helper()
	room := startRoom(t, func(input *api.LiveSessionInput) { input.GiftsEnabled = new(true) })
	room.viewer.CreditCoins(balance)
	gifts := room.viewer.GetLiveRoom(room.id).Gifts
	require.Len(t, gifts, 4)
	return room, api.GiftInput{ID: uuid.New(), GiftID: gifts[1].ID, ExpectedPrice: 5, Region: new("US")}
}

func (r testRoom) postGift(t *testing.T, sender *apptest.User, input api.GiftInput) *apiclient.SendGiftResponse {
	return lo.Must(sender.Client.SendGiftWithResponse(t.Context(), r.id, input))
}

func TestGiftMovesCoinsFromViewerToHostEarnings(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)

	response := room.postGift(t, room.viewer, input)

	require.Equal(t, &api.CoinBalance{Balance: 7}, response.JSON200)
	assert.Equal(t, 35, room.server.QueryInt("SELECT sum(amount_minor) FROM earnings WHERE creator_id = ?", room.host.ID))
}

func TestGiftNotifiesHost(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)

	room.postGift(t, room.viewer, input)

	assert.Len(t, room.host.ListActivity(api.ActivityKindGift), 1)
}

func TestGiftAppearsInRoomChat(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)
	socket := room.joinAs(room.host)

	room.postGift(t, room.viewer, input)

	message := apptest.WaitForEvent[api.LiveGiftEvent](socket, "live.gift").Message
	assert.Equal(t, input.GiftID, message.Gift.ID)
	assert.Equal(t, []api.LiveMessage{message}, room.host.ListLiveMessages(room.id, api.LiveStreamChat))
}

func TestRetriedGiftChargesOnce(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)

	statuses := apptest.CountStatuses(6, func(int) apptest.Response { return room.postGift(t, room.viewer, input) })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, statuses)
	assert.Equal(t, 7, room.viewer.GetBalance())
}

func TestRetriedGiftSucceedsAfterEnd(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)
	room.postGift(t, room.viewer, input)
	room.endSession(t)

	assert.Equal(t, &api.CoinBalance{Balance: 7}, room.postGift(t, room.viewer, input).JSON200)
}

func TestGiftIsRefusedAfterEnd(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)
	room.endSession(t)

	apptest.AssertError(t, room.postGift(t, room.viewer, input), http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestGiftWithInsufficientCoinsChangesNothing(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 2)

	response := room.postGift(t, room.viewer, input)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInsufficientCoins)
	assert.Equal(t, 2, room.viewer.GetBalance())
	assert.Empty(t, room.host.ListLiveMessages(room.id, api.LiveStreamChat))
}

func TestGiftWithDifferentExpectedPriceIsRefused(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)
	input.ExpectedPrice = 1

	apptest.AssertError(t, room.postGift(t, room.viewer, input), http.StatusConflict, api.ErrorCodePriceChanged)
}

func TestHostCannotSendGift(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)

	apptest.AssertError(t, room.postGift(t, room.host, input), http.StatusConflict, api.ErrorCodeSelfPayment)
	assert.Empty(t, room.host.GetLiveRoom(room.id).Gifts)
}

func (r testRoom) assertGiftsUnavailable(t *testing.T, input api.GiftInput) {
	t.Helper()
	params := &api.GetLiveRoomParams{Region: input.Region}
	assert.Empty(t, lo.Must(r.viewer.Client.GetLiveRoomWithResponse(t.Context(), r.id, params)).JSON200.Gifts)
	apptest.AssertError(t, r.postGift(t, r.viewer, input), http.StatusConflict, api.ErrorCodeGiftsUnavailable)
}

func TestGiftsAreUnavailableInUnknownAndBlockedRegions(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)

	for _, input.Region = range []*string{nil, new("ZZ"), new("419"), new("NZ"), new("nz"), new("NZL")} {
		room.assertGiftsUnavailable(t, input)
	}
}

func TestGiftsAreUnavailableUnlessEnabled(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)

	room.id = room.host.StartLive().ID

	room.assertGiftsUnavailable(t, input)
}

func TestGiftsAreUnavailableForSuspendedHost(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)

	room.server.ExecSQL("UPDATE users SET creator_status = 'suspended' WHERE id = ?", room.host.ID)

	room.assertGiftsUnavailable(t, input)
}

func TestOnlyHostGetsStatisticsAfterEnd(t *testing.T) {
	t.Parallel()
	room, input := startGiftRoom(t, 12)
	room.joinAs(room.viewer)
	syncPresence(t, room.server)
	room.viewer.SendLiveMessage(room.id, api.LiveStreamChat, "Thanks")
	room.postGift(t, room.viewer, input)

	room.endSession(t)

	expectedStatistics := &api.LiveStatistics{PeakViewerCount: 1, MessageCount: 1, GiftCount: 1, GiftCoins: 5}
	assert.Equal(t, expectedStatistics, room.host.GetLiveRoom(room.id).Statistics)
	assert.Nil(t, room.viewer.GetLiveRoom(room.id).Statistics)
}
