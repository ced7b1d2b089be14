package opportunity_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

type fixture struct {
	t             *testing.T
	server        *apptest.Server
	poster        *apptest.User
	responder     *apptest.User
	opportunityID uuid.UUID
	responseID    uuid.UUID
}

// newFixture returns an open opportunity with one pending response.
func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.NewServer(t)
	poster, responder := server.CreateUser(), server.CreateUser()
	opportunityID := poster.PublishOpportunity().ID
	return fixture{
		t: t, server: server, poster: poster, responder: responder,
		opportunityID: opportunityID, responseID: responder.RespondToOpportunity(opportunityID).ID,
	}
}

func (f fixture) advanceToState(state api.OpportunityState) {
	if state == api.OpportunityStateOpen {
		return
	}
	f.poster.AcceptResponse(f.responseID)
	if state != api.OpportunityStateInProgress {
		f.poster.SetOpportunityState(f.opportunityID, state)
	}
}

func (f fixture) getOpportunity(viewer *apptest.User) api.Opportunity {
	return *viewer.GetContribution(f.opportunityID).Opportunity
}

func (f fixture) listResponses(viewer *apptest.User) []api.OpportunityResponse {
	f.t.Helper()
	response := lo.Must(viewer.Client.ListOpportunityResponsesWithResponse(f.t.Context(), f.opportunityID, nil))
	apptest.RequireSuccess(f.t, response)
	return response.JSON200.Items
}

func (f fixture) sendUpdate(sender *apptest.User, update api.OpportunityUpdate) apptest.Response {
	return lo.Must(sender.Client.UpdateOpportunityWithResponse(f.t.Context(), f.opportunityID, update))
}

func sendResponse(t *testing.T, sender *apptest.User, opportunityID, responseID uuid.UUID) apptest.Response {
	input := api.OpportunityResponseInput{ID: responseID, Message: "I can help."}
	return lo.Must(sender.Client.CreateOpportunityResponseWithResponse(t.Context(), opportunityID, input))
}

func sendDecision(t *testing.T, sender *apptest.User, responseID uuid.UUID, state api.OpportunityResponseState) apptest.Response {
	update := api.OpportunityResponseUpdate{State: state}
	return lo.Must(sender.Client.DecideOpportunityResponseWithResponse(t.Context(), responseID, update))
}

func sendWithdrawal(t *testing.T, sender *apptest.User, responseID uuid.UUID) apptest.Response {
	return lo.Must(sender.Client.WithdrawOpportunityResponseWithResponse(t.Context(), responseID))
}

func withDeadline(deadline time.Time) func(*api.OpportunityInput) {
	return func(input *api.OpportunityInput) { input.EndsAt = &deadline }
}
