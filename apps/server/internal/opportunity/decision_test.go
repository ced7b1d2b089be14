package opportunity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestAcceptDeclinesOtherResponses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherResponder := f.server.CreateUser()
	otherResponder.RespondToOpportunity(f.opportunityID)

	f.poster.AcceptResponse(f.responseID)

	assert.Equal(t, api.OpportunityResponseStateDeclined, f.listResponses(otherResponder)[0].State)
	assert.Len(t, otherResponder.ListActivity(api.ActivityKindResponseDeclined), 1)
}

func TestAcceptOpensActiveCollaborationThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.poster.AcceptResponse(f.responseID)

	collaboration := lo.Must(f.responder.Client.GetCollaborationWithResponse(t.Context(), f.opportunityID)).JSON200
	assert.Equal(t, f.responder.ID, collaboration.Collaborator.ID)
	assert.Equal(t, 2, f.server.QueryInt(
		"SELECT count(*) FROM thread_members WHERE thread_id = ? AND state = 'active'", collaboration.ThreadID))
}

func TestCollaborationIsEmptyBeforeAccept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := lo.Must(f.poster.Client.GetCollaborationWithResponse(t.Context(), f.opportunityID))

	assert.Equal(t, &api.Collaboration{}, response.JSON200)
}

func TestCollaborationIsForbiddenToOtherMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	response := lo.Must(f.server.CreateUser().Client.GetCollaborationWithResponse(t.Context(), f.opportunityID))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestRepeatedAcceptNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.poster.AcceptResponse(f.responseID)
	f.poster.AcceptResponse(f.responseID)

	assert.Len(t, f.responder.ListActivity(api.ActivityKindResponseAccepted), 1)
}

func TestConcurrentAcceptsPickOneCollaborator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	responseIDs := []uuid.UUID{f.responseID, f.server.CreateUser().RespondToOpportunity(f.opportunityID).ID}

	statusCounts := apptest.CountStatuses(len(responseIDs), func(index int) apptest.Response {
		return sendDecision(t, f.poster, responseIDs[index], api.OpportunityResponseStateAccepted)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statusCounts)
	assert.Equal(t, 1, f.server.QueryInt("SELECT count(*) FROM threads"))
}

func TestDeclineKeepsOpportunityOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	apptest.RequireSuccess(t, sendDecision(t, f.poster, f.responseID, api.OpportunityResponseStateDeclined))

	assert.Equal(t, api.OpportunityStateOpen, f.getOpportunity(f.poster).State)
	assert.Len(t, f.responder.ListActivity(api.ActivityKindResponseDeclined), 1)
}

func TestAcceptedResponseCannotBeDeclined(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	response := sendDecision(t, f.poster, f.responseID, api.OpportunityResponseStateDeclined)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestPendingIsNotADecision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := sendDecision(t, f.poster, f.responseID, api.OpportunityResponseStatePending)

	apptest.AssertFieldError(t, response, "state", api.FieldErrorCodeInvalid)
}

func TestResponderCannotAcceptOwnResponse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := sendDecision(t, f.responder, f.responseID, api.OpportunityResponseStateAccepted)

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestResponseIsNotFoundForOtherMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := sendDecision(t, f.server.CreateUser(), f.responseID, api.OpportunityResponseStateAccepted)

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockHidesResponseFromPoster(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.responder.Block(f.poster)

	response := sendDecision(t, f.poster, f.responseID, api.OpportunityResponseStateAccepted)

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, f.listResponses(f.poster))
}

func TestResponseCanBeAcceptedAfterDeadline(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster := server.CreateUser()
	published := poster.PublishOpportunity(withDeadline(server.Clock.Now().Add(time.Hour)))
	pending := server.CreateUser().RespondToOpportunity(published.ID)
	server.Clock.Advance(time.Hour)

	poster.AcceptResponse(pending.ID)

	assert.Equal(t, api.OpportunityStateInProgress, poster.GetContribution(published.ID).Opportunity.State)
}

func TestRemovedMemberCannotBeAccepted(t *testing.T) {
	t.Parallel()
	poster := apptest.NewServer(t).CreateUser()
	community := poster.CreateCommunity(apptest.MakePrivate)
	member := poster.CreateMember(community.ID)
	published := poster.PublishOpportunity(func(input *api.OpportunityInput) {
		input.Audience, input.CommunityID = api.AudienceCommunity, &community.ID
	})
	pending := member.RespondToOpportunity(published.ID)
	poster.RemoveMember(community.ID, member.ID)

	response := sendDecision(t, poster, pending.ID, api.OpportunityResponseStateAccepted)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}
