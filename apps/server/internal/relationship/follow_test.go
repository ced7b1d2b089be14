package relationship_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

type followCounts struct{ followerCount, followingCount int }

func getFollowCounts(member *apptest.User) followCounts {
	profile := member.GetProfile(member)
	return followCounts{followerCount: profile.FollowerCount, followingCount: profile.FollowingCount}
}

func createUserPair(t *testing.T) (*apptest.Server, *apptest.User, *apptest.User) {
	t.Helper()
	server := apptest.NewServer(t)
	return server, server.CreateUser(), server.CreateUser()
}

func TestRepeatedFollowCountsOnce(t *testing.T) {
	t.Parallel()
	_, follower, followee := createUserPair(t)

	follower.Follow(followee)
	follower.Follow(followee)

	assert.Equal(t, followCounts{followingCount: 1}, getFollowCounts(follower))
	assert.Equal(t, followCounts{followerCount: 1}, getFollowCounts(followee))
}

func TestRepeatedUnfollowCountsOnce(t *testing.T) {
	t.Parallel()
	server, follower, followee := createUserPair(t)
	follower.Follow(followee)
	server.CreateUser().Follow(followee)

	follower.Unfollow(followee)
	follower.Unfollow(followee)

	assert.Zero(t, getFollowCounts(follower))
	assert.Equal(t, followCounts{followerCount: 1}, getFollowCounts(followee))
}

func TestConcurrentMutualFollowsKeepExactCounts(t *testing.T) {
	t.Parallel()
	_, first, second := createUserPair(t)
	members := []*apptest.User{first, second}

	statusCounts := apptest.CountStatuses(12, func(index int) apptest.Response {
		return lo.Must(members[index%2].Client.FollowUserWithResponse(t.Context(), members[1-index%2].ID))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 12}, statusCounts)
	assert.Equal(t, followCounts{followerCount: 1, followingCount: 1}, getFollowCounts(first))
	assert.Equal(t, followCounts{followerCount: 1, followingCount: 1}, getFollowCounts(second))
}

func TestSelfFollowIsRefused(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := lo.Must(member.Client.FollowUserWithResponse(t.Context(), member.ID))

	apptest.AssertFieldError(t, response, "id", api.FieldErrorCodeInvalid)
}

func TestFollowOfUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()

	response := lo.Must(member.Client.FollowUserWithResponse(t.Context(), uuid.New()))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRemoveFollowerKeepsOppositeFollow(t *testing.T) {
	t.Parallel()
	_, follower, followee := createUserPair(t)
	follower.Follow(followee)
	followee.Follow(follower)

	apptest.RequireSuccess(t, lo.Must(followee.Client.RemoveFollowerWithResponse(t.Context(), follower.ID)))

	assert.Equal(t, followCounts{followingCount: 1}, getFollowCounts(followee))
	assert.False(t, follower.GetProfile(followee).IsFollowed)
}

func TestFollowActivityStatesWhetherActorIsFollowed(t *testing.T) {
	t.Parallel()
	_, follower, followee := createUserPair(t)
	follower.Follow(followee)
	require.Equal(t, new(false), followee.ListActivity()[0].Actor.IsFollowed)

	followee.Follow(follower)

	item := followee.ListActivity(api.ActivityKindFollow)[0]
	assert.Equal(t, follower.ID, item.RefID)
	assert.Equal(t, new(true), item.Actor.IsFollowed)
}

func TestUnfollowHidesFollowActivity(t *testing.T) {
	t.Parallel()
	_, follower, followee := createUserPair(t)
	follower.Follow(followee)

	follower.Unfollow(followee)

	assert.Empty(t, followee.ListActivity())
	assert.Zero(t, followee.GetUnreadActivityCount())
}

func TestFollowUnfollowLoopNotifiesOnce(t *testing.T) {
	t.Parallel()
	server, follower, followee := createUserPair(t)
	follower.Follow(followee)
	followee.MarkActivityRead(server.Clock.Now())

	for range 3 {
		follower.Unfollow(followee)
		follower.Follow(followee)
	}

	assert.Len(t, followee.ListActivity(), 1)
	assert.Zero(t, followee.GetUnreadActivityCount())
}

func TestFollowAfterThirtyDaysNotifiesAgain(t *testing.T) {
	t.Parallel()
	server, follower, followee := createUserPair(t)
	follower.Follow(followee)
	followee.MarkActivityRead(server.Clock.Now())
	follower.Unfollow(followee)
	server.Clock.Advance(30 * 24 * time.Hour)

	follower.Follow(followee)

	assert.Len(t, followee.ListActivity(), 1)
	assert.Equal(t, 1, followee.GetUnreadActivityCount())
}
