package opportunity_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func createViewer(server *apptest.Server) *apptest.User {
	return server.CreateUser(func(profile *api.ProfileInput) { profile.Tags = []string{"solar", "wiring"} })
}

func getIDs(items []api.Contribution) []uuid.UUID {
	return lo.Map(items, func(item api.Contribution, _ int) uuid.UUID { return item.ID })
}

// listOpenIDs returns the ids on every page.
func listOpenIDs(t *testing.T, viewer *apptest.User, parameters api.ListOpportunitiesParams) []uuid.UUID {
	t.Helper()
	var ids []uuid.UUID
	for {
		response := lo.Must(viewer.Client.ListOpportunitiesWithResponse(t.Context(), &parameters))
		apptest.RequireSuccess(t, response)
		ids = append(ids, getIDs(response.JSON200.Items)...)
		if parameters.Cursor = response.JSON200.NextCursor; parameters.Cursor == nil {
			return ids
		}
	}
}

func TestOpenListRanksBySkillMatchesAtEveryPageSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster, viewer := server.CreateUser(), createViewer(server)
	oldUnrelated := poster.PublishOpportunity(apptest.WithSkills("baking"))
	doubleMatch := poster.PublishOpportunity(apptest.WithSkills("solar", "wiring"))
	oldMatch := poster.PublishOpportunity(apptest.WithSkills("solar", "baking"))
	newMatch := poster.PublishOpportunity(apptest.WithSkills("wiring"))
	newUnrelated := poster.PublishOpportunity(apptest.WithSkills("baking"))

	expectedIDs := []uuid.UUID{doubleMatch.ID, newMatch.ID, oldMatch.ID, newUnrelated.ID, oldUnrelated.ID}
	for limit := 1; limit <= len(expectedIDs); limit++ {
		assert.Equal(t, expectedIDs, listOpenIDs(t, viewer, api.ListOpportunitiesParams{Limit: &limit}), "limit %d", limit)
	}
}

func TestOpenListServesMatchesPastRankingWindowOnce(t *testing.T) {
	t.Parallel()
	const opportunityCount = 1030
	server := apptest.NewServer(t)
	server.ExecSQL(`
		WITH inserted AS (
			INSERT INTO contributions (id, author_id, type, title, audience, access, state, created_at)
			SELECT gen_random_uuid(), users.id, 'opportunity', 'Fit a panel', 'public', 'free', 'published',
				users.created_at - age * interval '1 minute'
			FROM users, generate_series(1, ?) AS age WHERE users.id = ?
			RETURNING id, created_at)
		INSERT INTO opportunities (contribution_id, kind, skills, state, created_at)
		SELECT id, 'need', '{solar}', 'open', created_at FROM inserted`, opportunityCount, server.CreateUser().ID)
	server.ExecSQL("ANALYZE contributions, opportunities")

	ids := listOpenIDs(t, createViewer(server), api.ListOpportunitiesParams{Limit: new(45)})

	assert.Len(t, ids, opportunityCount)
	assert.Empty(t, lo.FindDuplicates(ids))
}

func TestOpenListFiltersByKindAndNormalizedSkill(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster := server.CreateUser()
	makeOffer := func(input *api.OpportunityInput) { input.Kind = api.OpportunityKindOffer }
	expected := poster.PublishOpportunity(makeOffer, apptest.WithSkills("baking"))
	poster.PublishOpportunity(makeOffer, apptest.WithSkills("solar"))
	poster.PublishOpportunity(apptest.WithSkills("baking"))

	ids := listOpenIDs(t, createViewer(server), api.ListOpportunitiesParams{Kind: new(api.OpportunityKindOffer), Skill: new("#Baking")})

	assert.Equal(t, []uuid.UUID{expected.ID}, ids)
}

func TestOpenListOmitsOpportunitiesThatViewerCannotRespondTo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateInProgress)
	f.poster.DeleteContribution(f.poster.PublishOpportunity().ID)
	f.poster.PublishOpportunity(func(input *api.OpportunityInput) { input.Audience = api.AudienceFollowers })
	f.poster.PublishOpportunity(withDeadline(f.server.Clock.Now().Add(time.Hour)))
	f.server.Clock.Advance(time.Hour)

	assert.Empty(t, listOpenIDs(t, createViewer(f.server), api.ListOpportunitiesParams{}))
}

func TestOwnListSeparatesRoles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.advanceToState(api.OpportunityStateCompleted)
	expectedIDs := map[api.OpportunityRole]uuid.UUID{
		api.OpportunityRolePoster:    f.responder.PublishOpportunity().ID,
		api.OpportunityRoleResponder: f.opportunityID,
	}
	f.responder.PublishText()

	for role, expectedID := range expectedIDs {
		response := lo.Must(f.responder.Client.ListOwnOpportunitiesWithResponse(t.Context(), &api.ListOwnOpportunitiesParams{Role: role}))
		apptest.RequireSuccess(t, response)
		assert.Equal(t, []uuid.UUID{expectedID}, getIDs(response.JSON200.Items), "role %s", role)
	}
}
