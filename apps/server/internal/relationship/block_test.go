package relationship_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestBlockRemovesFollowsInBothDirections(t *testing.T) {
	t.Parallel()
	_, blocker, blocked := createUserPair(t)
	blocker.Follow(blocked)
	blocked.Follow(blocker)

	blocker.Block(blocked)

	assert.Zero(t, getFollowCounts(blocker))
	assert.Zero(t, getFollowCounts(blocked))
}

func TestBlockRefusesFollowsInBothDirections(t *testing.T) {
	t.Parallel()
	_, blocker, blocked := createUserPair(t)
	blocker.Block(blocked)

	for follower, followee := range map[*apptest.User]*apptest.User{blocker: blocked, blocked: blocker} {
		response := lo.Must(follower.Client.FollowUserWithResponse(t.Context(), followee.ID))
		apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestConcurrentFollowDoesNotOutliveBlock(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := createUserPair(t)

	apptest.CountStatuses(7, func(index int) apptest.Response {
		if index == 3 {
			return lo.Must(blocker.Client.BlockUserWithResponse(t.Context(), blocked.ID))
		}
		return lo.Must(blocked.Client.FollowUserWithResponse(t.Context(), blocker.ID))
	})

	assert.Zero(t, server.QueryInt("SELECT count(*) FROM follows"))
	assert.Zero(t, getFollowCounts(blocker))
}

func TestUnblockKeepsOppositeBlock(t *testing.T) {
	t.Parallel()
	_, first, second := createUserPair(t)
	first.Block(second)
	second.Block(first)

	first.Unblock(second)

	response := lo.Must(first.Client.FollowUserWithResponse(t.Context(), second.ID))
	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnblockRestoresNoFollow(t *testing.T) {
	t.Parallel()
	_, blocker, blocked := createUserPair(t)
	blocked.Follow(blocker)
	blocker.Block(blocked)

	blocker.Unblock(blocked)

	assert.False(t, blocked.GetProfile(blocker).IsFollowed)
}

func TestBlockOfUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := lo.Must(member.Client.BlockUserWithResponse(t.Context(), uuid.New()))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockByCreatorRefundsBuyerOnce(t *testing.T) {
	t.Parallel()
	creator, buyer := createPurchase(t)

	creator.Block(buyer)
	creator.Unblock(buyer)
	creator.Block(buyer)

	assert.Equal(t, 5, buyer.GetBalance())
	assert.Len(t, buyer.ListActivity(api.ActivityKindRefund), 1)
}

func TestBlockByBuyerRefundsNothing(t *testing.T) {
	t.Parallel()
	creator, buyer := createPurchase(t)

	buyer.Block(creator)

	assert.Zero(t, buyer.GetBalance())
}

// createPurchase returns a creator and a buyer who has spent all of their 5 Coins on the creator's item.
func createPurchase(t *testing.T) (creator, buyer *apptest.User) {
	t.Helper()
	server := apptest.NewServer(t)
	creator, buyer = server.CreateCreator(), server.CreateUser()
	buyer.CreditCoins(5)
	buyer.Unlock(creator.PublishText(apptest.WithCoinPrice(5)).ID)
	return creator, buyer
}
