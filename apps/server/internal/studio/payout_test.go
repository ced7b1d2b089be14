package studio_test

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

// createCreatorWithEarnings returns a creator whose Earnings from coins are available.
func createCreatorWithEarnings(t *testing.T, server *apptest.Server, coins int) *apptest.User {
	t.Helper()
	creator := server.CreateCreator()
	creator.SellContribution(coins)
	server.Clock.Advance(ledger.HoldPeriod)
	require.NoError(t, server.Services.Ledger.ReleaseEarnings(t.Context()))
	return creator
}

// createRequestedPayout returns a creator and the id of their requested payout of 2,800 cents.
func createRequestedPayout(t *testing.T, server *apptest.Server) (*apptest.User, uuid.UUID) {
	t.Helper()
	creator, payoutID := createCreatorWithEarnings(t, server, 400), uuid.New()
	apptest.RequireSuccess(t, creator.SendPayoutRequest(payoutID))
	return creator, payoutID
}

func TestPayoutReservesAvailableButNotPendingEarnings(t *testing.T) {
	t.Parallel()
	creator := createCreatorWithEarnings(t, apptest.NewServer(t), 358)
	creator.SellContribution(5)

	payout := creator.SendPayoutRequest(uuid.New()).JSON201

	overview := creator.GetStudio()
	assert.Equal(t, 2506, payout.AmountMinor)
	assert.Equal(t, payout.ID, overview.LatestPayout.ID)
	assert.Zero(t, overview.Earnings.AvailableMinor)
	assert.Equal(t, 35, overview.Earnings.PendingMinor)
}

func TestPayoutBelowTwentyFiveDollarsIsRefused(t *testing.T) {
	t.Parallel()
	creator := createCreatorWithEarnings(t, apptest.NewServer(t), 357)

	response := creator.SendPayoutRequest(uuid.New())

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodePayoutBelowMinimum)
	assert.Equal(t, 2499, creator.GetStudio().Earnings.AvailableMinor)
}

func TestConcurrentRepeatsOfRequestCreateOnePayout(t *testing.T) {
	t.Parallel()
	creator, payoutID := createCreatorWithEarnings(t, apptest.NewServer(t), 400), uuid.New()

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response { return creator.SendPayoutRequest(payoutID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	assert.Len(t, lo.Must(creator.Client.ListPayoutsWithResponse(t.Context(), nil)).JSON200.Items, 1)
}

func TestSecondPayoutIsRefusedWhileOneIsInProgress(t *testing.T) {
	t.Parallel()
	creator, _ := createRequestedPayout(t, apptest.NewServer(t))

	response := creator.SendPayoutRequest(uuid.New())

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodePayoutInProgress)
}

func TestPayoutIDOfAnotherCreatorConflicts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	_, payoutID := createRequestedPayout(t, server)

	response := createCreatorWithEarnings(t, server, 400).SendPayoutRequest(payoutID)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestStaffListShowsUndecidedPayoutsWithCreatorEmail(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, _ := createRequestedPayout(t, server)
	_, decidedPayoutID := createRequestedPayout(t, server)
	staff := server.CreateStaff()
	apptest.RequireSuccess(t, staff.SendPayoutDecision(decidedPayoutID, api.PayoutOutcomePaid))

	payouts := lo.Must(staff.Client.ListRequestedPayoutsWithResponse(t.Context(), nil)).JSON200.Items

	require.Len(t, payouts, 1)
	assert.Equal(t, &creator.Email, payouts[0].CreatorEmail)
}

func TestPaidPayoutMarksEarningsPaid(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, payoutID := createRequestedPayout(t, server)

	apptest.RequireSuccess(t, server.CreateStaff().SendPayoutDecision(payoutID, api.PayoutOutcomePaid))

	overview := creator.GetStudio()
	assert.Equal(t, 2800, overview.Earnings.PaidMinor)
	assert.Equal(t, new("TRANSFER-1"), overview.LatestPayout.Reference)
}

func TestPaidPayoutNotifiesCreator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, payoutID := createRequestedPayout(t, server)

	apptest.RequireSuccess(t, server.CreateStaff().SendPayoutDecision(payoutID, api.PayoutOutcomePaid))

	assert.Len(t, creator.ListActivity(api.ActivityKindPayoutPaid), 1)
}

func TestPaidPayoutIsRecordedInAuditLog(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	_, payoutID := createRequestedPayout(t, server)

	apptest.RequireSuccess(t, server.CreateStaff().SendPayoutDecision(payoutID, api.PayoutOutcomePaid))

	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'payout_paid'"))
}

func TestFailedPayoutMakesEarningsAvailableAgain(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, payoutID := createRequestedPayout(t, server)

	apptest.RequireSuccess(t, server.CreateStaff().SendPayoutDecision(payoutID, api.PayoutOutcomeFailed))

	assert.Equal(t, 2800, creator.GetStudio().Earnings.AvailableMinor)
	assert.Equal(t, 2800, creator.SendPayoutRequest(uuid.New()).JSON201.AmountMinor)
}

func TestConcurrentDecisionsOfPayoutSucceedOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	_, payoutID := createRequestedPayout(t, server)
	staff, outcomes := server.CreateStaff(), []api.PayoutOutcome{api.PayoutOutcomePaid, api.PayoutOutcomeFailed}

	statusCounts := apptest.CountStatuses(len(outcomes), func(index int) apptest.Response {
		return staff.SendPayoutDecision(payoutID, outcomes[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statusCounts)
}

func TestStaffCannotDecideOwnPayout(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, payoutID := createRequestedPayout(t, server)
	server.ExecSQL("UPDATE users SET is_staff = true WHERE id = ?", creator.ID)

	response := creator.SendPayoutDecision(payoutID, api.PayoutOutcomePaid)

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeOwnCase)
}
