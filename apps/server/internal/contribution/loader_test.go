package contribution_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/pagination"
)

func TestPagesWithEqualTimestampsNeitherRepeatNorSkip(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	expectedIDs := lo.Times(5, func(int) uuid.UUID { return author.PublishText().ID })
	server.ExecSQL("UPDATE contributions SET created_at = ?", server.Clock.Now())

	var actualIDs []uuid.UUID
	parameters := api.ListUserContributionsParams{Limit: new(2)}
	for range 3 {
		page := lo.Must(author.Client.ListUserContributionsWithResponse(t.Context(), author.ID, &parameters)).JSON200
		actualIDs, parameters.Cursor = append(actualIDs, listIDs(page.Items)...), page.NextCursor
	}

	assert.ElementsMatch(t, expectedIDs, actualIDs)
	assert.Nil(t, parameters.Cursor)
}

func TestListCarriesStartOfBodyAndNoSteps(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	author.Publish(api.ContributionTypeGuide, apptest.WithBody(strings.Repeat("é", 1000)))

	item := listByAuthor(t, author, author)[0]

	assert.Equal(t, new(strings.Repeat("é", 400)), item.Body)
	assert.Nil(t, item.Steps)
	assert.Equal(t, 2, item.StepCount)
}

func TestListItemsEqualDetailsExceptForDetailFields(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateCreator()
	author.PublishText(apptest.WithCommunity(author.CreateCommunity().ID))
	author.Publish(api.ContributionTypeResource, apptest.WithCoinPrice(5))
	author.CastVote(author.Publish(api.ContributionTypePoll), 2)
	author.SubmitEntry(author.Publish(api.ContributionTypeChallenge).ID)

	items := listByAuthor(t, author, author)

	require.Len(t, items, 4)
	for _, actual := range items {
		expected := author.GetContribution(actual.ID)
		expected.CanModerate, expected.Author.IsFollowed = nil, nil
		assert.Equal(t, expected, actual)
	}
}

func TestDetailReportsWhetherViewerFollowsAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, follower := server.CreateUser(), server.CreateUser()
	item := author.PublishText()

	follower.Follow(author)

	assert.Equal(t, new(true), follower.GetContribution(item.ID).Author.IsFollowed)
	assert.Equal(t, new(false), server.CreateUser().GetContribution(item.ID).Author.IsFollowed)
}

func TestDetailReportsWhetherViewerModeratesCommunity(t *testing.T) {
	t.Parallel()
	owner := apptest.NewServer(t).CreateUser()
	community := owner.CreateCommunity()

	item := owner.CreateMember(community.ID).PublishText(apptest.WithCommunity(community.ID))

	assert.Equal(t, new(false), item.CanModerate)
	assert.Equal(t, new(true), owner.GetContribution(item.ID).CanModerate)
}

func TestPrivateCommunityPostReturnsOnlyCommunityGate(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	community := owner.CreateCommunity(apptest.MakePrivate)
	item := owner.PublishText(apptest.WithCommunity(community.ID))

	response := lo.Must(server.CreateUser().Client.GetContributionWithResponse(t.Context(), item.ID))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeMembershipRequired)
	assert.Equal(t, &api.CommunityGate{ID: community.ID, Name: community.Name}, response.JSONDefault.Community)
}

func TestBlockersContributionListIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, blockedUser := server.CreateUser(), server.CreateUser()
	author.PublishText()
	author.Block(blockedUser)

	response := lo.Must(blockedUser.Client.ListUserContributionsWithResponse(t.Context(), author.ID, nil))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLoadByIDsKeepsOrderAndOmitsHiddenItems(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	first, second, third := author.PublishText(), author.PublishText(), author.PublishText()
	hidden := author.PublishText(apptest.WithFollowersAudience())

	items, err := contribution.LoadByIDs(
		server.DB.WithContext(t.Context()), server.CreateUser().ID, []uuid.UUID{second.ID, hidden.ID, third.ID, first.ID})

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{second.ID, third.ID, first.ID}, listIDs(items))
}

func TestMixedPageCostsOneStatement(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateCreator()
	author.PublishText(apptest.WithMedia(author.UploadImage().ID), apptest.WithCommunity(author.CreateCommunity().ID))
	author.Publish(api.ContributionTypePoll, apptest.WithCoinPrice(5))
	author.Publish(api.ContributionTypeChallenge, apptest.WithTier(author.CreateTier(10).ID))

	statementCount := server.CountStatements(func() {
		lo.Must(server.Services.Contribution.ListUserContributions(t.Context(), author.ID, author.ID, pagination.Request{Limit: 20}))
	})

	assert.Equal(t, 1, statementCount)
}

func TestDetailCostsOneStatement(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	guide := author.Publish(api.ContributionTypeGuide, withSteps(api.GuideStepInput{Body: "Step", MediaID: new(author.UploadImage().ID)}))

	statementCount := server.CountStatements(func() {
		lo.Must(server.Services.Contribution.GetContribution(t.Context(), author.ID, guide.ID))
	})

	assert.Equal(t, 1, statementCount)
}
