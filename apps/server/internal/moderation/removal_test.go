package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func newRemoval(contributionID uuid.UUID) api.RemovalInput {
	return api.RemovalInput{TargetType: api.ReportTargetTypeContribution, TargetID: contributionID, Note: new("Off topic.")}
}

func TestBlockedModeratorRemovesPostWithoutTakingPoints(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	postID := f.publishPost()
	f.reporter.MarkContributionHelpful(postID)
	f.author.Block(f.moderator)

	f.moderator.RemoveCommunityContent(f.communityID, api.ReportTargetTypeContribution, postID)

	assert.False(t, f.canOpenContribution(f.reporter, postID))
	assert.Equal(t, 2, f.author.GetAccount().Reputation)
}

func TestRemovedReplyLeavesPostAndQueue(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	postID := f.publishPost()
	reply := f.author.CreateReply(postID)
	f.reporter.CreateReport(api.ReportTargetTypeReply, reply.ID)

	f.moderator.RemoveCommunityContent(f.communityID, api.ReportTargetTypeReply, reply.ID)

	assert.Empty(t, f.reporter.ListReplies(postID))
	assert.Empty(t, f.listQueue())
}

func TestConcurrentRemovalsNotifyAuthorOnce(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	removal := newRemoval(f.publishPost())

	statusCounts := apptest.CountStatuses(3, func(int) apptest.Response {
		return lo.Must(f.moderator.Client.RemoveCommunityContentWithResponse(t.Context(), f.communityID, removal))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 3}, statusCounts)
	items := f.author.ListActivity(api.ActivityKindPostRemoved)
	require.Len(t, items, 1)
	assert.Equal(t, removal.Note, items[0].Note)
}

func TestBuyerKeepsPostThatModeratorRemoved(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	postID := f.publishPost(apptest.WithCoinPrice(5))
	f.reporter.CreditCoins(5)
	f.reporter.Unlock(postID)

	f.moderator.RemoveCommunityContent(f.communityID, api.ReportTargetTypeContribution, postID)

	assert.NotNil(t, f.reporter.GetContribution(postID).Body)
}

func TestModeratorWhoRemovesOwnPostLosesItsPoints(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	post := f.moderator.PublishText(apptest.WithCommunity(f.communityID))
	f.reporter.MarkContributionHelpful(post.ID)

	f.moderator.RemoveCommunityContent(f.communityID, api.ReportTargetTypeContribution, post.ID)

	assert.Zero(t, f.moderator.GetAccount().Reputation)
}

func TestRemovalOfOtherTargetTypeIsRefused(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	removal := api.RemovalInput{TargetType: api.ReportTargetTypeUser, TargetID: f.author.ID}

	response := lo.Must(f.moderator.Client.RemoveCommunityContentWithResponse(t.Context(), f.communityID, removal))

	apptest.AssertFieldError(t, response, "targetType", api.FieldErrorCodeInvalid)
}
