package reputation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// nextWeekStart is the first Monday after the test clock's start.
var nextWeekStart = time.Date(2030, time.January, 14, 0, 0, 0, 0, time.UTC)

func publishPosts(author *apptest.User, postCount int) {
	for range postCount {
		author.PublishText()
	}
}

func TestThirdPostOrReplyAwardsActiveWeek(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	post := member.PublishText()
	member.CreateReply(post.ID)
	require.Zero(t, member.GetAccount().Reputation)

	member.CreateReply(post.ID)

	assert.Equal(t, 3, member.GetAccount().Reputation)
	assert.Equal(t, 3, member.ListActivity(api.ActivityKindParticipationWeek)[0].Points)
}

func TestActiveWeekIsAwardedOnceThroughSunday(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	publishPosts(member, 3)
	server.Clock.Set(nextWeekStart.Add(-time.Hour))

	publishPosts(member, 3)

	assert.Equal(t, 3, member.GetAccount().Reputation)
}

func TestActiveWeekCountRestartsOnMonday(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	publishPosts(member, 3)
	server.Clock.Set(nextWeekStart)

	publishPosts(member, 2)
	require.Equal(t, 3, member.GetAccount().Reputation)
	publishPosts(member, 1)

	assert.Equal(t, 6, member.GetAccount().Reputation)
}

func TestDeletedPostsDoNotCountTowardActiveWeek(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	for range 3 {
		member.DeleteContribution(member.PublishText().ID)
	}

	assert.Zero(t, member.GetAccount().Reputation)
}

func TestConcurrentPostsAwardActiveWeekExactlyOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for _, postCount := range []int{3, 6} {
		member := server.CreateUser()

		statusCounts := apptest.CountStatuses(postCount, func(int) apptest.Response {
			return lo.Must(member.Client.CreateContributionWithResponse(t.Context(), member.NewContributionInput(api.ContributionTypeText)))
		})

		assert.Equal(t, map[int]int{http.StatusCreated: postCount}, statusCounts)
		assert.Equal(t, 3, member.GetAccount().Reputation, "%d posts", postCount)
	}
}
