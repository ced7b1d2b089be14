package discover_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestFeedsAndSearchListOnlyVisibleContributions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, unrelatedFollowee := server.CreateUser(), server.CreateUser()
	communityID := author.CreateCommunity(apptest.MakePrivate).ID
	withTag := apptest.WithTags("solar")
	publicPost := author.PublishText(withTag)
	publicCommunityPost := author.PublishText(withTag, apptest.WithCommunity(author.CreateCommunity().ID))
	followersPost := author.PublishText(withTag, apptest.WithFollowersAudience())
	privatePost := author.PublishText(withTag, apptest.WithCommunity(communityID))
	author.DeleteContribution(author.PublishText(withTag).ID)
	publicIDs := listIDs(publicPost, publicCommunityPost)
	admitMember := func(viewer *apptest.User) {
		viewer.JoinCommunity(communityID)
		author.ApproveMember(communityID, viewer.ID)
	}

	for role, testCase := range map[string]struct {
		assignRole  func(viewer *apptest.User)
		expectedIDs []uuid.UUID
	}{
		"unrelated user":   {func(*apptest.User) {}, publicIDs},
		"follower":         {func(viewer *apptest.User) { viewer.Follow(author) }, listIDs(publicPost, publicCommunityPost, followersPost)},
		"active member":    {admitMember, listIDs(publicPost, publicCommunityPost, privatePost)},
		"requested member": {func(viewer *apptest.User) { viewer.JoinCommunity(communityID) }, publicIDs},
		"removed member": {func(viewer *apptest.User) {
			admitMember(viewer)
			author.RemoveMember(communityID, viewer.ID)
		}, publicIDs},
		"blocked": {author.Block, nil},
		"blocker": {func(viewer *apptest.User) { viewer.Block(author) }, nil},
		"staff": {func(viewer *apptest.User) {
			server.ExecSQL("UPDATE users SET is_staff = true WHERE id = ?", viewer.ID)
		}, publicIDs},
	} {
		viewer := createFollower(server, unrelatedFollowee)
		testCase.assignRole(viewer)

		expectedIDs := testCase.expectedIDs
		assert.ElementsMatch(t, expectedIDs, listIDs(listForYou(t, viewer, 2)...), "For you of %s", role)
		assert.ElementsMatch(t, expectedIDs, listIDs(listTagFeed(t, viewer, api.ListTagFeedParams{Tag: "solar"})...), "tag feed of %s", role)
		assert.ElementsMatch(t, expectedIDs, searchIDs(t, viewer, api.SearchKindContributions, "solar"), "search of %s", role)
		assert.Subset(t, expectedIDs, listIDs(listFollowing(t, viewer)...), "Following of %s", role)
	}
}

func TestFollowingSkipsMoreThanOnePageOfHiddenItems(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	visiblePost := author.PublishText()
	communityID := author.CreateCommunity(apptest.MakePrivate).ID
	for range 5 {
		author.PublishText(apptest.WithCommunity(communityID))
	}

	assert.Equal(t, listIDs(visiblePost), listIDs(listFollowing(t, createFollower(server, author))...))
}

func TestDeletedItemsOfSharedTagDoNotShortenForYouPage(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	visiblePost := author.PublishText(apptest.WithTags("solar"))
	server.Clock.Advance(time.Hour)
	author.DeleteContribution(author.PublishText(apptest.WithTags("solar")).ID)

	page := fetchForYouPage(t, createFollower(server, server.CreateUser()), nil, 1)

	assert.Equal(t, listIDs(visiblePost), listIDs(page.Items...))
}

func TestBlockHidesPersonFromSearchSuggestionsAndTags(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer, blocker := server.CreateUser(), server.CreateUser()
	viewer.MarkContributionHelpful(blocker.PublishText(apptest.WithTags("solar")).ID)

	blocker.Block(viewer)

	assert.Empty(t, searchIDs(t, viewer, api.SearchKindPeople, blocker.Handle))
	assert.Empty(t, listSuggestedPeople(t, viewer))
	assert.Empty(t, listTagPeople(t, viewer, "solar"))
}

func TestSearchShowsLiveSessionToItsAudienceOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	host := server.CreateUser()
	session := host.StartLive(func(input *api.LiveSessionInput) { input.Title, input.Audience = "Solar clinic", api.AudienceFollowers })

	assert.Equal(t, []uuid.UUID{session.ID}, searchIDs(t, createFollower(server, host), api.SearchKindLive, "solar"))
	assert.Empty(t, searchIDs(t, server.CreateUser(), api.SearchKindLive, "solar"))
}
