//go:build system

package systemtest_test

import (
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

const (
	requestCount = 40
	concurrency  = 8
)

type requestSender func(client *apiclient.ClientWithResponses, index int) (apptest.Response, error)

// sendDuringSIGKILL kills the first instance while it serves concurrent requests, and repeats only
// the unacknowledged ones on the second instance, as the app would.
func sendDuringSIGKILL(t *testing.T, cluster *cluster, member *apptest.User, sendRequest requestSender) {
	t.Helper()
	responses := make([]apptest.Response, requestCount)
	var acknowledgedCount atomic.Int32
	var group errgroup.Group
	group.SetLimit(concurrency)
	for index := range requestCount {
		group.Go(func() error {
			response, err := sendRequest(member.Client, index)
			if err != nil {
				return err
			}
			responses[index] = response
			if acknowledgedCount.Add(1) == requestCount/4 {
				cluster.first.killProcess()
			}
			return nil
		})
	}
	require.Error(t, group.Wait(), "SIGKILL interrupted no request")

	for index, response := range responses {
		if response == nil {
			response = lo.Must(sendRequest(cluster.second.NewClient(member.Token), index))
		}
		apptest.RequireSuccess(t, response)
	}
}

func TestSIGKILLDuringUnlocksChargesEachOnce(t *testing.T) {
	const price, initialBalance = 5, 500
	cluster := startCluster(t)
	creator, buyer := cluster.first.CreateCreator(), cluster.first.CreateBuyer(initialBalance)
	itemIDs := lo.Times(requestCount, func(int) uuid.UUID { return creator.PublishText(apptest.WithCoinPrice(price)).ID })

	sendDuringSIGKILL(t, cluster, buyer, func(client *apiclient.ClientWithResponses, index int) (apptest.Response, error) {
		return client.UnlockContributionWithResponse(t.Context(), api.UnlockInput{ContributionID: itemIDs[index], ExpectedPrice: price})
	})

	expectedBalance := initialBalance - requestCount*price
	assert.Equal(t, expectedBalance, cluster.second.SignIn(buyer.Email).GetBalance())
	assert.Equal(t, expectedBalance, cluster.second.QueryInt("SELECT sum(delta) FROM coin_ledger_entries"))
	assert.Equal(t, requestCount, cluster.second.QueryInt("SELECT count(*) FROM unlocks"))
	assert.Equal(t, requestCount, cluster.second.QueryInt("SELECT count(*) FROM earnings"))
}

func TestSIGKILLDuringMessagesStoresEachOnce(t *testing.T) {
	cluster := startCluster(t)
	sender, _, threadID := cluster.openThread()
	expectedIDs := lo.Times(requestCount, func(int) uuid.UUID { return uuid.New() })

	sendDuringSIGKILL(t, cluster, sender, func(client *apiclient.ClientWithResponses, index int) (apptest.Response, error) {
		return client.SendMessageWithResponse(t.Context(), threadID, api.MessageInput{ID: expectedIDs[index], Body: "Hello"})
	})

	var actualIDs []uuid.UUID
	require.NoError(t, cluster.second.DB.WithContext(t.Context()).Table("messages").Pluck("id", &actualIDs).Error)
	assert.ElementsMatch(t, expectedIDs, actualIDs)
}
