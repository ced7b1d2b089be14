package opportunity_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestNormalizedSkillsServeAsTags(t *testing.T) {
	t.Parallel()
	poster := apptest.NewServer(t).CreateUser()

	published := poster.PublishOpportunity(apptest.WithSkills("#Wiring", "wiring", " C++ "))

	expected := api.Opportunity{Kind: api.OpportunityKindNeed, Skills: []string{"wiring", "c++"}, State: api.OpportunityStateOpen}
	assert.Equal(t, &expected, published.Opportunity)
	assert.Equal(t, expected.Skills, published.Tags)
}

func TestBlankSkillsAreRefused(t *testing.T) {
	t.Parallel()
	poster := apptest.NewServer(t).CreateUser()

	response := lo.Must(poster.Client.CreateOpportunityWithResponse(t.Context(), apptest.NewOpportunityInput(apptest.WithSkills("#"))))

	apptest.AssertFieldError(t, response, "skills", api.FieldErrorCodeTooFew)
}

func TestConcurrentRetriesPublishOneOpportunity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster, input := server.CreateUser(), apptest.NewOpportunityInput()

	statusCounts := apptest.CountStatuses(3, func(int) apptest.Response {
		return lo.Must(poster.Client.CreateOpportunityWithResponse(t.Context(), input))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, statusCounts)
	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM opportunities"))
}

func TestSkillChangeReplacesDerivedTags(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	apptest.RequireSuccess(t, f.sendUpdate(f.poster, api.OpportunityUpdate{Skills: &api.Skills{"Solar"}}))

	actual := f.poster.GetContribution(f.opportunityID)
	assert.Equal(t, []string{"solar"}, actual.Opportunity.Skills)
	assert.Equal(t, []string{"solar"}, actual.Tags)
}

func TestSkillChangeKeepsOwnTags(t *testing.T) {
	t.Parallel()
	poster := apptest.NewServer(t).CreateUser()
	published := poster.PublishOpportunity(func(input *api.OpportunityInput) { input.Tags = &[]string{"retrofit"} })

	response := lo.Must(poster.Client.UpdateOpportunityWithResponse(t.Context(), published.ID, api.OpportunityUpdate{Skills: &api.Skills{"solar"}}))

	assert.Equal(t, []string{"retrofit"}, response.JSON200.Tags)
}

func TestSkillChangeAfterAcceptIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)

	response := f.sendUpdate(f.poster, api.OpportunityUpdate{Skills: &api.Skills{"solar"}})

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestSkillChangeUnderOwnTagsUpdatesSearchIndex(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.poster.UpdateContribution(f.opportunityID, api.ContributionUpdate{Tags: &[]string{"retrofit"}})

	apptest.RequireSuccess(t, f.sendUpdate(f.poster, api.OpportunityUpdate{Skills: &api.Skills{"solar"}}))

	assert.Contains(t, string(f.responder.FetchPath("/search?query=solar").GetBody()), f.opportunityID.String())
	assert.NotContains(t, string(f.responder.FetchPath("/tags/contributions?tag=wiring").GetBody()), f.opportunityID.String())
}

func TestSkillChangeSetsEditedAt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	apptest.RequireSuccess(t, f.sendUpdate(f.poster, api.OpportunityUpdate{Skills: &api.Skills{"solar"}}))

	assert.NotNil(t, f.responder.GetContribution(f.opportunityID).EditedAt)
}
