package discover_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

func fetchCommunityFeed(
	t *testing.T, viewer *apptest.User, communityID uuid.UUID, isUnansweredOnly bool,
) *apiclient.ListCommunityFeedResponse {
	t.Helper()
	params := &api.ListCommunityFeedParams{Unanswered: &isUnansweredOnly}
	return lo.Must(viewer.Client.ListCommunityFeedWithResponse(t.Context(), communityID, params))
}

func TestFollowingListsViewerAndFolloweesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	authors := lo.Times(5, func(int) *apptest.User { return server.CreateUser() })
	viewer := createFollower(server, authors...)
	authors = append(authors, viewer)
	random := rand.New(rand.NewPCG(1, 2))
	expectedIDs := lo.Times(30, func(int) uuid.UUID { return authors[random.IntN(len(authors))].PublishText().ID })
	slices.Reverse(expectedIDs)
	server.CreateUser().PublishText()

	assert.Equal(t, expectedIDs, listIDs(listFollowing(t, viewer)...))
}

func TestFollowingPagesThroughEqualTimestamps(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	authors := lo.Times(5, func(int) *apptest.User { return server.CreateUser() })
	for _, author := range authors {
		insertContributions(server, author, nil, 3)
	}

	actualIDs := listIDs(listFollowing(t, createFollower(server, authors...))...)

	assert.Len(t, actualIDs, 15)
	assert.Empty(t, lo.FindDuplicates(actualIDs))
}

func TestPublicCommunityFeedIsOpenToNonMembers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	communityID := owner.CreateCommunity().ID
	olderPost, newerPost := owner.PublishText(apptest.WithCommunity(communityID)), owner.PublishText(apptest.WithCommunity(communityID))
	owner.PublishText()

	response := fetchCommunityFeed(t, server.CreateUser(), communityID, false)

	assert.Equal(t, listIDs(newerPost, olderPost), listIDs(response.JSON200.Items...))
}

func TestPrivateCommunityFeedRequiresMembership(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	communityID := owner.CreateCommunity(apptest.MakePrivate).ID
	owner.PublishText(apptest.WithCommunity(communityID))

	response := fetchCommunityFeed(t, server.CreateUser(), communityID, false)

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeMembershipRequired)
}

func TestFeedOfUnknownCommunityIsNotFound(t *testing.T) {
	t.Parallel()

	response := fetchCommunityFeed(t, apptest.NewServer(t).CreateUser(), uuid.New(), false)

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnansweredFilterKeepsQuestionsWithoutAcceptedReply(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).CreateUser()
	communityID := owner.CreateCommunity().ID
	member := owner.CreateMember(communityID)
	overrides := []func(*api.ContributionInput){apptest.WithCommunity(communityID), apptest.WithTags("solar")}
	owner.PublishText(overrides...)
	owner.AcceptReply(member.CreateReply(owner.PublishQuestion(overrides...).ID))
	openQuestion := owner.PublishQuestion(overrides...)
	member.CreateReply(openQuestion.ID)

	communityItems := fetchCommunityFeed(t, member, communityID, true).JSON200.Items
	tagItems := listTagFeed(t, member, api.ListTagFeedParams{Tag: "solar", Unanswered: new(true)})

	assert.Equal(t, listIDs(openQuestion), listIDs(communityItems...))
	assert.Equal(t, listIDs(openQuestion), listIDs(tagItems...))
}

func TestTagFeedMatchesNormalizedTagsAndSkills(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	post, question := author.PublishText(apptest.WithTags("c++")), author.PublishQuestion(apptest.WithTags("c++", "c"))
	opportunity := author.PublishOpportunity(apptest.WithSkills("c++"))
	author.PublishText(apptest.WithTags("c"))

	items := listTagFeed(t, author, api.ListTagFeedParams{Tag: "#C++"})

	assert.Equal(t, listIDs(opportunity, question, post), listIDs(items...))
}

func TestTagFeedFollowsEditsOfTagsAndSkills(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	post, opportunity := author.PublishText(apptest.WithTags("solar")), author.PublishOpportunity(apptest.WithSkills("roofs"))

	author.UpdateContribution(post.ID, api.ContributionUpdate{Tags: &[]string{"wind"}})
	update := api.OpportunityUpdate{Skills: &[]string{"wind"}}
	apptest.RequireSuccess(t, lo.Must(author.Client.UpdateOpportunityWithResponse(t.Context(), opportunity.ID, update)))

	assert.Empty(t, listTagFeed(t, author, api.ListTagFeedParams{Tag: "solar"}))
	assert.Equal(t, listIDs(opportunity, post), listIDs(listTagFeed(t, author, api.ListTagFeedParams{Tag: "wind"})...))
}
