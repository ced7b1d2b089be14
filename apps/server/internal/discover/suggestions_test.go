package discover_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func listSuggestedPeople(t *testing.T, viewer *apptest.User) []api.Person {
	t.Helper()
	return collectPages(t, func(cursor *string) ([]api.Person, *string) {
		params := &api.ListSuggestedPeopleParams{Cursor: cursor, Limit: new(2)}
		response := lo.Must(viewer.Client.ListSuggestedPeopleWithResponse(t.Context(), params))
		apptest.RequireSuccess(t, response)
		return response.JSON200.Items, response.JSON200.NextCursor
	})
}

func listSuggestedCommunityIDs(t *testing.T, viewer *apptest.User) []uuid.UUID {
	t.Helper()
	communities := collectPages(t, func(cursor *string) ([]api.Community, *string) {
		params := &api.ListSuggestedCommunitiesParams{Cursor: cursor, Limit: new(2)}
		response := lo.Must(viewer.Client.ListSuggestedCommunitiesWithResponse(t.Context(), params))
		apptest.RequireSuccess(t, response)
		return response.JSON200.Items, response.JSON200.NextCursor
	})
	return lo.Map(communities, func(community api.Community, _ int) uuid.UUID { return community.ID })
}

func listTagPeople(t *testing.T, viewer *apptest.User, tag string) []api.Person {
	t.Helper()
	return collectPages(t, func(cursor *string) ([]api.Person, *string) {
		params := &api.ListTagPeopleParams{Tag: tag, Cursor: cursor, Limit: new(1)}
		response := lo.Must(viewer.Client.ListTagPeopleWithResponse(t.Context(), params))
		apptest.RequireSuccess(t, response)
		return response.JSON200.Items, response.JSON200.NextCursor
	})
}

func createUserWithReputation(server *apptest.Server, reputation int, tags ...string) *apptest.User {
	member := server.CreateUser(withProfileTags(tags...))
	server.ExecSQL("UPDATE users SET reputation = ? WHERE id = ?", reputation, member.ID)
	return member
}

func withCommunityTags(tags ...string) func(*api.CommunityInput) {
	return func(input *api.CommunityInput) { input.Tags = &tags }
}

func TestPeopleAreSuggestedBySharedTagsThenReputation(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	expectedIDs := []uuid.UUID{
		createUserWithReputation(server, 0, "solar", "diy").ID,
		createUserWithReputation(server, 50, "solar").ID,
		createUserWithReputation(server, 10, "diy", "baking").ID,
		createUserWithReputation(server, 900, "baking").ID,
		createUserWithReputation(server, 5, "baking").ID,
	}

	people := listSuggestedPeople(t, server.CreateUser(withProfileTags("solar", "diy")))

	require.Equal(t, expectedIDs, listPersonIDs(people))
	assert.Equal(t, []string{"diy"}, people[2].SharedTags)
}

func TestSuggestedPeopleExcludeViewerFolloweesAndAccountsWithoutProfile(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.SignIn("new@example.com")

	assert.Empty(t, listSuggestedPeople(t, createFollower(server, server.CreateUser())))
}

func TestCommunitiesAreSuggestedBySharedTagsThenOwnerReputation(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	newOwner, reputedOwner := server.CreateUser(), createUserWithReputation(server, 900, "baking")
	expectedIDs := []uuid.UUID{
		newOwner.CreateCommunity(withCommunityTags("solar", "diy")).ID,
		newOwner.CreateCommunity(withCommunityTags("solar")).ID,
		reputedOwner.CreateCommunity(withCommunityTags("baking")).ID,
		newOwner.CreateCommunity(withCommunityTags("baking")).ID,
	}

	assert.Equal(t, expectedIDs, listSuggestedCommunityIDs(t, server.CreateUser(withProfileTags("solar", "diy"))))
}

func TestSuggestedCommunitiesExcludeEveryMembershipState(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, viewer := server.CreateUser(), server.CreateUser()
	viewer.JoinCommunity(owner.CreateCommunity().ID)
	viewer.JoinCommunity(owner.CreateCommunity(apptest.MakePrivate).ID)
	owner.RemoveMember(viewer.JoinCommunity(owner.CreateCommunity().ID).ID, viewer.ID)

	assert.Empty(t, listSuggestedCommunityIDs(t, viewer))
}

func TestTagPeopleAreSortedByPointsInTag(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer, answerer, author := server.CreateUser(), server.CreateUser(), server.CreateUser()
	viewer.AcceptReply(answerer.CreateReply(viewer.PublishQuestion(apptest.WithTags("solar")).ID))
	viewer.AcceptReply(author.CreateReply(viewer.PublishQuestion(apptest.WithTags("baking")).ID))
	viewer.MarkContributionHelpful(author.PublishText(apptest.WithTags("solar")).ID)

	people := listTagPeople(t, viewer, "Solar")

	require.Equal(t, []uuid.UUID{answerer.ID, author.ID}, listPersonIDs(people))
	assert.Equal(t, []int{15, 2}, []int{*people[0].TagPoints, *people[1].TagPoints})
}
