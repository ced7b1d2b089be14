package studio_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func listEarnings(t *testing.T, creator *apptest.User) []api.Earning {
	t.Helper()
	response := lo.Must(creator.Client.ListEarningsWithResponse(t.Context(), nil))
	apptest.RequireSuccess(t, response)
	return response.JSON200.Items
}

func TestStudioCountsExcludeFreeDeletedAndArchivedItems(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	creator.SellContribution(5)
	creator.PublishText(apptest.WithCoinPrice(5))
	creator.PublishText()
	creator.DeleteContribution(creator.PublishText(apptest.WithCoinPrice(5)).ID)
	creator.ArchiveTier(creator.CreateTier(20).ID)
	server.CreateBuyer(10).JoinTier(creator.CreateTier(10))

	overview := creator.GetStudio()

	assert.Equal(t, 2, overview.LockedContributionCount)
	assert.Equal(t, 1, overview.UnlockCount)
	assert.Equal(t, 1, overview.ActiveTierCount)
	assert.Equal(t, 1, overview.TierMemberCount)
}

func TestSummarySplitsEarningsBySource(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	creator.SellContribution(5)
	server.CreateBuyer(10).JoinTier(creator.CreateTier(10))

	actualAmounts := creator.GetStudio().Earnings.BySource

	expectedAmounts := []api.SourceEarnings{
		{SourceType: api.EarningSourceUnlock, AmountMinor: 35},
		{SourceType: api.EarningSourceTier, AmountMinor: 70},
		{SourceType: api.EarningSourceGift},
	}
	assert.Equal(t, expectedAmounts, actualAmounts)
}

func TestChartHasSixConsecutiveMonthsOnLastDayOfMonth(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Clock.Set(time.Date(2030, time.January, 31, 23, 0, 0, 0, time.UTC))
	creator := server.CreateCreator()
	creator.SellContribution(5)
	server.Clock.Set(time.Date(2030, time.March, 31, 12, 0, 0, 0, time.UTC))
	creator.SellContribution(10)

	actualMonths := creator.GetStudio().Earnings.ByMonth

	expectedMonths := []api.MonthEarnings{
		{Month: "2029-10"}, {Month: "2029-11"}, {Month: "2029-12"},
		{Month: "2030-01", AmountMinor: 35}, {Month: "2030-02"}, {Month: "2030-03", AmountMinor: 70},
	}
	assert.Equal(t, expectedMonths, actualMonths)
}

func TestEarningsListNamesEachSourceNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	creator.SellContribution(5, func(input *api.ContributionInput) { input.Title = new("Damp survey checklist") })
	server.CreateBuyer(10).JoinTier(creator.CreateTier(10))

	actualTitles := lo.Map(listEarnings(t, creator), func(earning api.Earning, _ int) string { return *earning.SourceTitle })

	assert.Equal(t, []string{"Supporter", "Damp survey checklist"}, actualTitles)
}

func TestReversedEarningIsListedButNotSummed(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	expectedSummary := creator.GetStudio().Earnings
	buyer, _ := creator.SellContribution(5)

	creator.Block(buyer)

	assert.Equal(t, api.EarningStateReversed, listEarnings(t, creator)[0].State)
	assert.Equal(t, expectedSummary, creator.GetStudio().Earnings)
}

func TestPaidListHasOnlyOwnPaidContributions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	coinItem := creator.PublishText(apptest.WithCoinPrice(5))
	tierItem := creator.PublishText(apptest.WithTier(creator.CreateTier(10).ID))
	creator.PublishText()
	server.CreateCreator().PublishText(apptest.WithCoinPrice(5))

	items := lo.Must(creator.Client.ListPaidContributionsWithResponse(t.Context(), nil)).JSON200.Items

	actualIDs := lo.Map(items, func(item api.Contribution, _ int) uuid.UUID { return item.ID })
	assert.Equal(t, []uuid.UUID{tierItem.ID, coinItem.ID}, actualIDs)
}

func TestStudioShowsEarliestScheduledLive(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	creator.ScheduleLive(2 * time.Hour)

	earliestSession := creator.ScheduleLive(time.Hour)

	assert.WithinDuration(t, earliestSession.ScheduledAt, *creator.GetStudio().NextLiveAt, time.Millisecond)
}

func TestStatementCountDoesNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	creator.CreditCoins(30)
	for range 3 {
		creator.SellContribution(5)
		creator.JoinTier(server.CreateCreator().CreateTier(10))
	}

	for _, path := range []string{"/studio/earnings", "/studio/contributions", "/coins/ledger", "/me/tier-subscriptions"} {
		expectedCount := server.CountStatements(func() { apptest.RequireSuccess(t, creator.FetchPath(path+"?limit=1")) })
		actualCount := server.CountStatements(func() { apptest.RequireSuccess(t, creator.FetchPath(path+"?limit=50")) })

		assert.Equal(t, expectedCount, actualCount, path)
	}
}
