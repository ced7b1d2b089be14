package opportunity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestResponseNotifiesPoster(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	items := f.poster.ListActivity(api.ActivityKindOpportunityResponse)

	require.Len(t, items, 1)
	assert.Equal(t, f.responder.ID, items[0].Actor.ID)
	assert.Equal(t, f.opportunityID, items[0].Contribution.ID)
}

func TestRetriedResponseSucceedsAfterAccept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	apptest.RequireSuccess(t, sendResponse(t, f.responder, f.opportunityID, f.responseID))

	assert.Len(t, f.poster.ListActivity(api.ActivityKindOpportunityResponse), 1)
}

func TestConcurrentRetriesStoreOneResponse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sender, responseID := f.server.CreateUser(), uuid.New()

	statusCounts := apptest.CountStatuses(3, func(int) apptest.Response {
		return sendResponse(t, sender, f.opportunityID, responseID)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, statusCounts)
	assert.Equal(t, 2, f.getOpportunity(f.poster).ResponseCount)
}

func TestSecondResponseIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := sendResponse(t, f.responder, f.opportunityID, uuid.New())

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeResponseExists)
}

func TestResponseIDOfAnotherUserConflicts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := sendResponse(t, f.server.CreateUser(), f.opportunityID, f.responseID)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestPosterCannotRespond(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := sendResponse(t, f.poster, f.opportunityID, uuid.New())

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestResponseAfterAcceptIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	response := sendResponse(t, f.server.CreateUser(), f.opportunityID, uuid.New())

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestResponseAfterDeadlineIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	published := server.CreateUser().PublishOpportunity(withDeadline(server.Clock.Now().Add(time.Hour)))
	server.Clock.Advance(time.Hour)

	response := sendResponse(t, server.CreateUser(), published.ID, uuid.New())

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeContributionClosed)
}

func TestResponseToLockedOpportunityIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	published := server.CreateCreator().PublishOpportunity(func(input *api.OpportunityInput) {
		input.Access, input.CoinPrice, input.Preview = new(api.AccessCoins), new(5), new("A paid review.")
	})

	response := sendResponse(t, server.CreateUser(), published.ID, uuid.New())

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeContentLocked)
}

func TestResponseToAnotherContributionTypeIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	response := sendResponse(t, server.CreateUser(), server.CreateUser().PublishText().ID, uuid.New())

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockedUserCannotRespond(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	blocked := f.server.CreateUser()
	f.poster.Block(blocked)

	response := sendResponse(t, blocked, f.opportunityID, uuid.New())

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyPosterSeesOtherMembersResponses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherResponder := f.server.CreateUser()
	otherResponse := otherResponder.RespondToOpportunity(f.opportunityID)

	assert.Len(t, f.listResponses(f.poster), 2)
	assert.Equal(t, []api.OpportunityResponse{otherResponse}, f.listResponses(otherResponder))
	assert.Empty(t, f.listResponses(f.server.CreateUser()))
}

func TestResponseCountsCompletedCollaborationsOnEitherSide(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.poster.SetOpportunityState(f.poster.StartCollaboration(f.responder), api.OpportunityStateCompleted)
	f.responder.SetOpportunityState(f.responder.StartCollaboration(f.poster), api.OpportunityStateCompleted)
	f.poster.SetOpportunityState(f.poster.StartCollaboration(f.responder), api.OpportunityStateCancelled)

	assert.Equal(t, 2, f.listResponses(f.poster)[0].CompletedCollaborationCount)
}

func TestWithdrawalDeletesOnlyOwnResponseAndActivity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherResponse := f.server.CreateUser().RespondToOpportunity(f.opportunityID)

	apptest.RequireSuccess(t, sendWithdrawal(t, f.responder, f.responseID))

	assert.Equal(t, []api.OpportunityResponse{otherResponse}, f.listResponses(f.poster))
	assert.Len(t, f.poster.ListActivity(api.ActivityKindOpportunityResponse), 1)
}

func TestDeclinedResponseCannotBeWithdrawn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	apptest.RequireSuccess(t, sendDecision(t, f.poster, f.responseID, api.OpportunityResponseStateDeclined))

	response := sendWithdrawal(t, f.responder, f.responseID)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestPosterCannotWithdrawResponse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := sendWithdrawal(t, f.poster, f.responseID)

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}
