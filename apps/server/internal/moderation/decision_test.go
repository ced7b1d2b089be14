package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// reportTwice has two users report one new contribution.
func (f fixture) reportTwice() []uuid.UUID {
	post := f.author.PublishText()
	return []uuid.UUID{f.reportContribution(post.ID), f.server.CreateUser().CreateReport(api.ReportTargetTypeContribution, post.ID)}
}

func TestTwoUpheldReportsOfOneItemCostThirtyPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reportIDs := f.reportTwice()

	statusCounts := apptest.CountStatuses(2, func(index int) apptest.Response {
		return f.sendDecision(f.staff, reportIDs[index], api.ReportDecisionUphold)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 2}, statusCounts)
	assert.Equal(t, -30, f.author.GetAccount().Reputation)
}

func TestLaterUpheldReportOfSameUserCostsNoPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createUpheldReport(api.ReportTargetTypeUser, f.author.ID)

	f.createUpheldReport(api.ReportTargetTypeUser, f.author.ID)

	assert.Equal(t, -30, f.author.GetAccount().Reputation)
}

func TestItemsOfTwoTypesWithOneIDArePenalizedSeparately(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sharedID := f.author.PublishText().ID
	f.author.CreateReply(f.reporter.PublishQuestion().ID, func(input *api.ReplyInput) { input.ID = sharedID })

	f.createUpheldReport(api.ReportTargetTypeContribution, sharedID)
	f.createUpheldReport(api.ReportTargetTypeReply, sharedID)

	assert.Equal(t, -60, f.author.GetAccount().Reputation)
}

func TestUpholdingClosesEveryOpenReportOfItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reportIDs := f.reportTwice()

	f.staff.DecideReport(reportIDs[0], api.ReportDecisionUphold)

	assert.ElementsMatch(t, reportIDs, f.listReportIDs(api.ReportStateUpheld))
}

func TestUpholdingTellsAuthorWhy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createUpheldReport(api.ReportTargetTypeContribution, f.author.PublishText().ID)

	items := f.author.ListActivity(api.ActivityKindReportUpheld)
	require.Len(t, items, 1)
	assert.Equal(t, new(apptest.DecisionNote), items[0].Note)
	assert.Equal(t, -30, items[0].Points)
}

func TestUpholdingSuspendsCreator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createUpheldReport(api.ReportTargetTypeContribution, f.author.PublishText().ID)

	assert.Equal(t, api.CreatorStatusSuspended, f.author.GetAccount().CreatorStatus)
}

func TestUpholdingRefundsBuyersOfItemThatAuthorDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	post := f.author.PublishText(apptest.WithCoinPrice(5))
	f.reporter.CreditCoins(5)
	f.reporter.Unlock(post.ID)
	f.author.DeleteContribution(post.ID)

	f.createUpheldReport(api.ReportTargetTypeContribution, post.ID)

	assert.Equal(t, 5, f.reporter.GetBalance())
	assert.False(t, f.canOpenContribution(f.reporter, post.ID))
}

func TestReportOfItemThatNoLongerExistsCanBeDecided(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	question := f.server.CreateUser().PublishQuestion()
	reportID := f.reporter.CreateReport(api.ReportTargetTypeReply, f.author.CreateReply(question.ID).ID)
	f.server.ExecSQL("DELETE FROM contributions WHERE id = ?", question.ID)

	assert.Equal(t, api.ReportStateUpheld, f.staff.DecideReport(reportID, api.ReportDecisionUphold).State)
	assert.Equal(t, api.ReportStateOverturned, f.staff.DecideReport(reportID, api.ReportDecisionOverturn).State)
}

func TestUpholdingRequiresNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reportID := f.reportContribution(f.author.PublishText().ID)
	input := api.ReportDecisionInput{Decision: api.ReportDecisionUphold, Note: new(" ")}

	response := lo.Must(f.staff.Client.DecideReportWithResponse(t.Context(), reportID, input))

	apptest.AssertFieldError(t, response, "note", api.FieldErrorCodeRequired)
}

func TestDismissingDoesNotAffectAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	post := f.author.PublishText()

	report := f.staff.DecideReport(f.reportContribution(post.ID), api.ReportDecisionDismiss)

	assert.Equal(t, api.ReportStateDismissed, report.State)
	assert.True(t, f.canOpenContribution(f.reporter, post.ID))
	assert.Empty(t, f.author.ListActivity())
}

func TestDecisionsFromWrongStateAreRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	testCases := []struct {
		earlierDecisions []api.ReportDecision
		refusedDecision  api.ReportDecision
	}{
		{nil, api.ReportDecisionOverturn},
		{[]api.ReportDecision{api.ReportDecisionDismiss}, api.ReportDecisionUphold},
		{[]api.ReportDecision{api.ReportDecisionDismiss}, api.ReportDecisionOverturn},
		{[]api.ReportDecision{api.ReportDecisionUphold}, api.ReportDecisionDismiss},
		{[]api.ReportDecision{api.ReportDecisionUphold, api.ReportDecisionOverturn}, api.ReportDecisionUphold},
	}
	for _, testCase := range testCases {
		reportID := f.reportContribution(f.author.PublishText().ID)
		for _, decision := range testCase.earlierDecisions {
			f.staff.DecideReport(reportID, decision)
		}

		response := f.sendDecision(f.staff, reportID, testCase.refusedDecision)

		apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
	}
}

func TestStaffCannotDecideOwnCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	filedReportID := f.staff.CreateReport(api.ReportTargetTypeUser, f.author.ID)
	receivedReportID := f.reporter.CreateReport(api.ReportTargetTypeUser, f.staff.ID)

	for _, reportID := range []uuid.UUID{filedReportID, receivedReportID} {
		apptest.AssertError(t, f.sendDecision(f.staff, reportID, api.ReportDecisionDismiss), http.StatusForbidden, api.ErrorCodeOwnCase)
	}
}
