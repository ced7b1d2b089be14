package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// NewOpportunityInput returns a valid public need. Each override may change it.
func NewOpportunityInput(overrides ...func(*api.OpportunityInput)) api.OpportunityInput {
	input := api.OpportunityInput{
		ID: uuid.New(), Kind: api.OpportunityKindNeed, Title: "Review my wiring plan",
		Skills: []string{"wiring"}, Audience: api.AudiencePublic,
	}
	for _, override := range overrides {
		override(&input)
	}
	return input
}

// WithSkills is an override that sets the skills.
func WithSkills(skills ...string) func(*api.OpportunityInput) {
	return func(input *api.OpportunityInput) { input.Skills = skills }
}

// PublishOpportunity publishes NewOpportunityInput(overrides...).
func (u *User) PublishOpportunity(overrides ...func(*api.OpportunityInput)) api.Contribution {
	u.t.Helper()
	response := lo.Must(u.Client.CreateOpportunityWithResponse(u.t.Context(), NewOpportunityInput(overrides...)))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// RespondToOpportunity creates the user's response to an opportunity. Each override may change the input.
func (u *User) RespondToOpportunity(opportunityID uuid.UUID, overrides ...func(*api.OpportunityResponseInput)) api.OpportunityResponse {
	u.t.Helper()
	input := api.OpportunityResponseInput{ID: uuid.New(), Message: "I can help on Saturday."}
	for _, override := range overrides {
		override(&input)
	}
	response := lo.Must(u.Client.CreateOpportunityResponseWithResponse(u.t.Context(), opportunityID, input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// AcceptResponse accepts a response to the user's opportunity.
func (u *User) AcceptResponse(responseID uuid.UUID) {
	u.t.Helper()
	update := api.OpportunityResponseUpdate{State: api.OpportunityResponseStateAccepted}
	RequireSuccess(u.t, lo.Must(u.Client.DecideOpportunityResponseWithResponse(u.t.Context(), responseID, update)))
}

// SetOpportunityState completes or cancels the user's opportunity.
func (u *User) SetOpportunityState(opportunityID uuid.UUID, state api.OpportunityState) api.Contribution {
	u.t.Helper()
	update := api.OpportunityUpdate{State: &state}
	response := lo.Must(u.Client.UpdateOpportunityWithResponse(u.t.Context(), opportunityID, update))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// StartCollaboration publishes an opportunity, accepts collaborator's response and returns the
// opportunity's id.
func (u *User) StartCollaboration(collaborator *User, overrides ...func(*api.OpportunityInput)) uuid.UUID {
	u.t.Helper()
	opportunityID := u.PublishOpportunity(overrides...).ID
	u.AcceptResponse(collaborator.RespondToOpportunity(opportunityID).ID)
	return opportunityID
}
