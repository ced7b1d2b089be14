package ledger_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const lockedText = "lockedtext"

// withLockedText puts lockedText in each of the input's fields that only a buyer may read.
func withLockedText(input *api.ContributionInput) {
	input.Body, input.Tags = new(lockedText), &api.ContributionTags{"general"}
	if input.URL != nil {
		input.URL = new("https://example.com/" + lockedText)
	}
	if input.Steps != nil {
		input.Steps = &api.GuideStepInputs{{Body: lockedText}}
	}
	if input.PollOptions != nil {
		input.PollOptions = &api.PollOptionLabels{lockedText + " A", lockedText + " B"}
	}
}

func TestNoResponseToNonBuyerContainsLockedContent(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, buyer, viewer := server.CreateCreator(), server.CreateBuyer(100), server.CreateUser()
	viewer.Follow(creator)
	tier := creator.CreateTier(10)
	buyer.JoinTier(tier)
	creatorPath := "/users/" + creator.ID.String()
	paths := []string{
		"/feed/for-you", "/feed/following", "/tags/contributions?tag=general", "/search?query=preview",
		"/activity", "/me/saved", "/me/unlocked", "/me/export", "/u/" + creator.Handle,
		creatorPath + "/contributions", creatorPath + "/replies", creatorPath + "/reputation-events",
	}
	for _, contributionType := range []api.ContributionType{
		api.ContributionTypeText, api.ContributionTypeQuestion, api.ContributionTypePoll,
		api.ContributionTypeGuide, api.ContributionTypeResource, api.ContributionTypeChallenge,
	} {
		coinItem := creator.Publish(contributionType, withLockedText, apptest.WithCoinPrice(5))
		tierItem := creator.Publish(contributionType, withLockedText, apptest.WithTier(tier.ID))
		buyer.Unlock(coinItem.ID)
		for _, item := range []api.Contribution{coinItem, tierItem} {
			creator.CreateReply(item.ID, func(reply *api.ReplyInput) { reply.Body = lockedText + " @" + viewer.Handle })
			buyer.MarkContributionHelpful(item.ID)
			viewer.SaveContribution(item.ID)
			paths = append(paths, "/contributions/"+item.ID.String(), "/c/"+item.ID.String())
		}
	}

	for _, path := range paths {
		response := viewer.FetchPath(path)

		assert.Equal(t, http.StatusOK, response.StatusCode(), path)
		assert.NotContains(t, string(response.GetBody()), lockedText, path)
	}
}

func TestLockedBodyDoesNotMatchInSearch(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	item := server.CreateCreator().PublishText(withLockedText, apptest.WithCoinPrice(5))

	response := server.CreateUser().FetchPath("/search?query=" + lockedText)

	apptest.RequireSuccess(t, response)
	assert.NotContains(t, string(response.GetBody()), item.ID.String())
}

func TestLockedMediaAndRepliesAreServedOnlyToBuyers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, viewer := server.CreateCreator(), server.CreateUser()
	image := creator.UploadImage()

	buyer, item := creator.SellContribution(5, apptest.WithMedia(image.ID))

	for path, expectedStatus := range map[string]int{
		image.URL: http.StatusNotFound,
		"/contributions/" + item.ID.String() + "/replies": http.StatusForbidden,
	} {
		assert.Equal(t, http.StatusOK, buyer.FetchPath(path).StatusCode(), path)
		assert.Equal(t, expectedStatus, viewer.FetchPath(path).StatusCode(), path)
	}
}

func TestBuyerKeepsAccessAfterUnfollow(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	buyer, creator := server.CreateBuyer(5), server.CreateCreator()
	item := creator.PublishText(apptest.WithCoinPrice(5), apptest.WithFollowersAudience())
	buyer.Follow(creator)
	buyer.Unlock(item.ID)

	buyer.Unfollow(creator)

	assert.False(t, buyer.GetContribution(item.ID).IsLocked)
}

func TestBuyerKeepsAccessAfterDeletionByAuthor(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	buyer, item := creator.SellContribution(5)

	creator.DeleteContribution(item.ID)

	assert.Equal(t, item.Body, buyer.GetContribution(item.ID).Body)
}

func TestBuyerKeepsAccessAfterRemovalByModerator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, creator := server.CreateUser(), server.CreateCreator()
	community := creator.JoinCommunity(owner.CreateCommunity().ID)
	buyer, item := creator.SellContribution(5, apptest.WithCommunity(community.ID))

	owner.RemoveCommunityContent(community.ID, api.ReportTargetTypeContribution, item.ID)

	assert.Equal(t, item.Body, buyer.GetContribution(item.ID).Body)
}

func TestBuyerKeepsAccessAfterCreatorIsSuspended(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	buyer, item := creator.SellContribution(5)

	server.SuspendCreator(creator)

	assert.Equal(t, item.Body, buyer.GetContribution(item.ID).Body)
}

func TestBuyerLosesAccessOnLeavingPrivateCommunity(t *testing.T) {
	t.Parallel()
	creator := apptest.NewServer(t).CreateCreator()
	community := creator.CreateCommunity(apptest.MakePrivate)
	item := creator.PublishText(apptest.WithCoinPrice(5), apptest.WithCommunity(community.ID))
	buyer := creator.CreateMember(community.ID)
	buyer.CreditCoins(5)
	buyer.Unlock(item.ID)

	buyer.LeaveCommunity(community.ID)

	response := lo.Must(buyer.Client.GetContributionWithResponse(t.Context(), item.ID))
	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeMembershipRequired)
}
