package ledger_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/ledger"
)

func removeAsStaff(server *apptest.Server, contributionID uuid.UUID) {
	reportID := server.CreateUser().CreateReport(api.ReportTargetTypeContribution, contributionID)
	server.CreateStaff().DecideReport(reportID, api.ReportDecisionUphold)
}

func TestRemovalByStaffRefundsOnlyThatContribution(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	buyer, item := creator.SellContribution(5)
	otherBuyer, _ := creator.SellContribution(10)

	removeAsStaff(server, item.ID)

	assert.Equal(t, 5, buyer.GetBalance())
	assert.Zero(t, otherBuyer.GetBalance())
	assert.Equal(t, 70, creator.GetStudio().Earnings.PendingMinor)
}

func TestReleasedEarningIsNotRefunded(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	buyer, item := creator.SellContribution(5)
	server.Clock.Advance(ledger.HoldPeriod)
	require.NoError(t, server.Services.Ledger.ReleaseEarnings(t.Context()))

	removeAsStaff(server, item.ID)

	assert.Zero(t, buyer.GetBalance())
	assert.Equal(t, 35, creator.GetStudio().Earnings.AvailableMinor)
}

// createPayingMember returns a user who spent their 15 Coins on one unlock and one membership.
func createPayingMember(creator *apptest.User) *apptest.User {
	buyer, _ := creator.SellContribution(5)
	buyer.CreditCoins(10)
	buyer.JoinTier(creator.CreateTier(10))
	return buyer
}

func TestBlockByCreatorRefundsOnlyThatBuyer(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	buyer, otherBuyer := createPayingMember(creator), createPayingMember(creator)

	creator.Block(buyer)

	assert.Equal(t, 15, buyer.GetBalance())
	assert.Zero(t, otherBuyer.GetBalance())
}

func TestRefundAppearsOnceInBuyerActivity(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	buyer := createPayingMember(creator)

	creator.Block(buyer)

	items := buyer.ListActivity(api.ActivityKindRefund)
	require.Len(t, items, 1)
	assert.Equal(t, 15, items[0].Coins)
}

func TestRefundedMembershipLapses(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	buyer := createPayingMember(creator)

	creator.Block(buyer)

	assert.Equal(t, api.TierSubscriptionStateLapsed, buyer.ListTierSubscriptions()[0].State)
}

func TestRefundedContributionIsLockedAfterUnblock(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	buyer, item := creator.SellContribution(5)
	creator.Block(buyer)

	creator.Unblock(buyer)

	assert.True(t, buyer.GetContribution(item.ID).IsLocked)
}

func TestBlockByBuyerRefundsNothing(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	buyer := createPayingMember(creator)

	buyer.Block(creator)

	assert.Zero(t, buyer.GetBalance())
}

func TestBlockDuringUnlocksLeavesNoPaymentUnrefunded(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	buyer, creator := server.CreateBuyer(100), server.CreateCreator()
	items := lo.Times(20, func(int) api.Contribution { return creator.PublishText(apptest.WithCoinPrice(1)) })

	statusCounts := apptest.CountStatuses(len(items), func(index int) apptest.Response {
		if index == len(items)/2 {
			return lo.Must(creator.Client.BlockUserWithResponse(t.Context(), buyer.ID))
		}
		return buyer.SendUnlock(items[index].ID, 1)
	})

	assert.NotContains(t, statusCounts, http.StatusInternalServerError)
	assert.Equal(t, 100, buyer.GetBalance())
}

func TestCreatorAccountDeletionRefundsEveryBuyer(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	firstBuyer, secondBuyer := createPayingMember(creator), createPayingMember(creator)

	apptest.RequireSuccess(t, lo.Must(creator.Client.DeleteAccountWithResponse(t.Context())))

	assert.Equal(t, 15, firstBuyer.GetBalance())
	assert.Equal(t, 15, secondBuyer.GetBalance())
}
