package profile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestSummaryGroupsPointsByKindAndTag(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, answerer := server.CreateUser(), server.CreateUser()
	answer := answerer.CreateReply(asker.PublishQuestion(apptest.WithTags("heating", "retrofit")).ID)
	asker.AcceptReply(answer)
	asker.MarkReplyHelpful(answer.ID)
	server.CreateUser().MarkContributionHelpful(answerer.PublishText(apptest.WithTags("retrofit")).ID)

	profile := asker.GetProfile(answerer)

	expected := api.ReputationSummary{
		PeopleHelpedCount: 2,
		ByKind: []api.KindPoints{
			{Kind: api.ReputationEventKindAcceptedAnswer, Points: 15},
			{Kind: api.ReputationEventKindHelpfulMark, Points: 4},
		},
		ByTag: []api.TagPoints{{Tag: "retrofit", Points: 19}, {Tag: "heating", Points: 17}},
	}
	assert.Equal(t, expected, profile.ReputationSummary)
	assert.Equal(t, 19, profile.Reputation)
}

func TestSummaryOmitsReversedAwards(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	expected := author.GetProfile(author).ReputationSummary
	post := author.PublishText(apptest.WithTags("retrofit"))
	server.CreateUser().MarkContributionHelpful(post.ID)

	author.DeleteContribution(post.ID)

	assert.Equal(t, expected, author.GetProfile(author).ReputationSummary)
}

func TestSummaryOmitsTagsOfPrivatePost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	community := author.CreateCommunity(apptest.MakePrivate)
	post := author.PublishText(apptest.WithCommunity(community.ID), apptest.WithTags("debt"))
	author.CreateMember(community.ID).MarkContributionHelpful(post.ID)

	profile := server.CreateUser().GetProfile(author)

	assert.Equal(t, 2, profile.Reputation)
	assert.Empty(t, profile.ReputationSummary.ByTag)
}

func TestHistoryLinksOnlyVisibleSources(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, follower := server.CreateUser(), server.CreateUser()
	follower.Follow(author)
	post := author.PublishText(apptest.WithFollowersAudience())
	follower.MarkContributionHelpful(post.ID)

	assert.Equal(t, post.ID, follower.ListReputationEvents(author)[0].Contribution.ID)
	assert.Nil(t, server.CreateUser().ListReputationEvents(author)[0].Contribution)
}

func TestHistoryKeepsAwardAfterReversal(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, answerer := server.CreateUser(), server.CreateUser()
	answer := answerer.CreateReply(asker.PublishQuestion().ID)
	asker.AcceptReply(answer)
	award := asker.ListReputationEvents(answerer)[0]

	answerer.DeleteReply(answer.ID)

	events := asker.ListReputationEvents(answerer)
	require.Len(t, events, 2)
	assert.True(t, events[0].IsReversal)
	assert.Equal(t, -15, events[0].Points)
	assert.Equal(t, award, events[1])
}
