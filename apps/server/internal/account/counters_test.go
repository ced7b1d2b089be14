package account_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

var counters = []struct{ table, column, countedRows string }{
	{"users", "follower_count", "follows WHERE followee_id = users.id"},
	{"users", "following_count", "follows WHERE follower_id = users.id"},
	{"communities", "member_count", "memberships WHERE community_id = communities.id AND state = 'active'"},
	{"contributions", "helpful_count", "helpful_marks WHERE contribution_id = contributions.id"},
	{"contributions", "reply_count", "replies WHERE contribution_id = contributions.id AND removed_by IS NULL"},
	{"contributions", "participant_count", "challenge_participants WHERE contribution_id = contributions.id"},
	{"replies", "helpful_count", "helpful_marks WHERE reply_id = replies.id"},
	{"poll_options", "vote_count", "poll_votes WHERE option_id = poll_options.id"},
}

func assertCountersAreExact(t *testing.T, server *apptest.Server) {
	t.Helper()
	for _, counter := range counters {
		query := "SELECT count(*) FROM " + counter.table + " WHERE " + counter.column + " <> (SELECT count(*) FROM " + counter.countedRows + ")"
		assert.Zero(t, server.QueryInt(query), "rows with an inexact %s.%s", counter.table, counter.column)
	}
}

func TestDeletionKeepsCountersExact(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, member := server.CreateUser(), server.CreateUser()
	poll, challenge := author.Publish(api.ContributionTypePoll), author.Publish(api.ContributionTypeChallenge)
	replyID, communityID := author.CreateReply(poll.ID).ID, author.CreateCommunity().ID
	for _, participant := range []*apptest.User{member, server.CreateUser()} {
		participant.Follow(author)
		author.Follow(participant)
		participant.JoinCommunity(communityID)
		participant.CastVote(poll, 0)
		participant.JoinChallenge(challenge.ID)
		participant.MarkContributionHelpful(poll.ID)
		participant.MarkReplyHelpful(replyID)
		participant.CreateReply(poll.ID)
		participant.CreateReply(poll.ID)
		participant.DeleteReply(participant.CreateReply(poll.ID).ID)
	}

	deleteAccount(t, member)

	assertCountersAreExact(t, server)
}

func TestDeletionConcurrentWithOwnWritesKeepsCountersExact(t *testing.T) {
	t.Parallel()
	server, ctx := apptest.NewServer(t), t.Context()
	author := server.CreateUser()
	markedID, unmarkedID, communityID := author.PublishText().ID, author.PublishText().ID, author.CreateCommunity().ID

	for range 5 {
		member := server.CreateUser()
		member.MarkContributionHelpful(markedID)
		var group sync.WaitGroup
		group.Go(func() { lo.Must(member.Client.UnmarkContributionHelpfulWithResponse(ctx, markedID)) })
		group.Go(func() {
			lo.Must(member.Client.MarkContributionHelpfulWithResponse(ctx, unmarkedID))
			lo.Must(member.Client.FollowUserWithResponse(ctx, author.ID))
		})
		group.Go(func() {
			lo.Must(member.Client.JoinCommunityWithResponse(ctx, communityID))
			lo.Must(member.Client.CreateReplyWithResponse(ctx, unmarkedID, api.ReplyInput{ID: uuid.New(), Body: "Thanks"}))
		})
		deleteAccount(t, member)
		group.Wait()
	}

	assertCountersAreExact(t, server)
}
