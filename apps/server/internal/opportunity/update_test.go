package opportunity_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestCompletionAwardsTwentyPointsToBothSides(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.poster.AcceptResponse(f.responseID)

	completed := f.poster.SetOpportunityState(f.opportunityID, api.OpportunityStateCompleted)

	assert.Equal(t, api.OpportunityStateCompleted, completed.Opportunity.State)
	for _, member := range []*apptest.User{f.poster, f.responder} {
		assert.Equal(t, 20, member.GetAccount().Reputation)
		assert.Equal(t, 20, member.ListActivity(api.ActivityKindCollabCompleted)[0].Points)
	}
}

func TestConcurrentCompletionsAwardOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	statusCounts := apptest.CountStatuses(3, func(int) apptest.Response {
		return f.sendUpdate(f.poster, api.OpportunityUpdate{State: new(api.OpportunityStateCompleted)})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 3}, statusCounts)
	assert.Equal(t, 20, f.responder.GetAccount().Reputation)
	assert.Len(t, f.responder.ListActivity(api.ActivityKindCollabCompleted), 1)
}

func TestIllegalTransitionsAreRefused(t *testing.T) {
	t.Parallel()
	illegalStates := map[api.OpportunityState][]api.OpportunityState{
		api.OpportunityStateOpen:       {api.OpportunityStateOpen, api.OpportunityStateInProgress, api.OpportunityStateCompleted},
		api.OpportunityStateInProgress: {api.OpportunityStateOpen, api.OpportunityStateInProgress},
		api.OpportunityStateCompleted:  {api.OpportunityStateOpen, api.OpportunityStateInProgress, api.OpportunityStateCancelled},
		api.OpportunityStateCancelled:  {api.OpportunityStateOpen, api.OpportunityStateInProgress, api.OpportunityStateCompleted},
	}
	for currentState, requestedStates := range illegalStates {
		t.Run(string(currentState), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.advanceToState(currentState)

			for _, state := range requestedStates {
				response := f.sendUpdate(f.poster, api.OpportunityUpdate{State: &state})
				apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
			}

			assert.Equal(t, currentState, f.getOpportunity(f.poster).State)
		})
	}
}

func TestCollaboratorCannotComplete(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	response := f.sendUpdate(f.responder, api.OpportunityUpdate{State: new(api.OpportunityStateCompleted)})

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestCancellingOpenOpportunityDeclinesResponses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.poster.SetOpportunityState(f.opportunityID, api.OpportunityStateCancelled)

	assert.Equal(t, api.OpportunityResponseStateDeclined, f.listResponses(f.responder)[0].State)
	assert.Len(t, f.responder.ListActivity(api.ActivityKindResponseDeclined), 1)
}

func TestCancellingCollaborationNotifiesCollaboratorWithoutPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	f.poster.SetOpportunityState(f.opportunityID, api.OpportunityStateCancelled)

	assert.Len(t, f.responder.ListActivity(api.ActivityKindCollabCancelled), 1)
	assert.Zero(t, f.responder.GetAccount().Reputation)
}

func TestCompletionWithDeletedCollaboratorAwardsPoster(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)
	f.server.ExecSQL("DELETE FROM users WHERE id = ?", f.responder.ID)

	f.poster.SetOpportunityState(f.opportunityID, api.OpportunityStateCompleted)

	assert.Equal(t, 20, f.poster.GetAccount().Reputation)
}

func TestDeletingCompletedOpportunityTakesOnlyPosterPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateCompleted)

	f.poster.DeleteContribution(f.opportunityID)

	assert.Zero(t, f.poster.GetAccount().Reputation)
	assert.Equal(t, 20, f.responder.GetAccount().Reputation)
}

func TestDeletingOpportunityInProgressNotifiesCollaborator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	f.poster.DeleteContribution(f.opportunityID)

	items := f.responder.ListActivity(api.ActivityKindCollabCancelled)
	require.Len(t, items, 1)
	assert.Equal(t, f.poster.ID, items[0].Actor.ID)
}

func TestDeletingCompletedOpportunitySendsNoCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateCompleted)

	f.poster.DeleteContribution(f.opportunityID)

	assert.Empty(t, f.responder.ListActivity(api.ActivityKindCollabCancelled))
}

func TestStaffRemovalNotifiesCollaboratorWithoutActor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)
	reportID := f.responder.CreateReport(api.ReportTargetTypeContribution, f.opportunityID)

	f.server.CreateStaff().DecideReport(reportID, api.ReportDecisionUphold)

	items := f.responder.ListActivity(api.ActivityKindCollabCancelled)
	require.Len(t, items, 1)
	assert.Nil(t, items[0].Actor)
}
