package contribution_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func listSaved(t *testing.T, viewer *apptest.User) []api.Contribution {
	t.Helper()
	response := lo.Must(viewer.Client.ListSavedContributionsWithResponse(t.Context(), nil))
	apptest.RequireSuccess(t, response)
	return response.JSON200.Items
}

func TestSavedListsLatestSaveFirstAndIgnoresRepeats(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	olderItem, newerItem := member.PublishText(), member.PublishText()

	member.SaveContribution(newerItem.ID)
	member.SaveContribution(olderItem.ID)
	member.SaveContribution(newerItem.ID)

	assert.Equal(t, []uuid.UUID{olderItem.ID, newerItem.ID}, listIDs(listSaved(t, member)))
}

func TestSaveIsVisibleOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, reader := server.CreateUser(), server.CreateUser()
	item := author.PublishText()

	reader.SaveContribution(item.ID)

	assert.True(t, reader.GetContribution(item.ID).IsSaved)
	assert.False(t, author.GetContribution(item.ID).IsSaved)
	assert.Empty(t, listSaved(t, author))
}

func TestUnsaveRemovesContributionFromSaved(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	item := member.PublishText()
	member.SaveContribution(item.ID)

	apptest.RequireSuccess(t, lo.Must(member.Client.UnsaveContributionWithResponse(t.Context(), item.ID)))

	assert.Empty(t, listSaved(t, member))
}

func TestSavedOmitsContributionAfterAccessEnds(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, follower := server.CreateUser(), server.CreateUser()
	follower.Follow(author)
	follower.SaveContribution(author.PublishText(apptest.WithFollowersAudience()).ID)

	follower.Unfollow(author)

	assert.Empty(t, listSaved(t, follower))
}
