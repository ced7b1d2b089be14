package moderation_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// listPosts reads the moderator's list one post per page.
func (f queueFixture) listPosts() []api.Contribution {
	var posts []api.Contribution
	params := &api.ListModeratedContributionsParams{Limit: new(1)}
	for {
		response := lo.Must(f.moderator.Client.ListModeratedContributionsWithResponse(f.t.Context(), f.communityID, params))
		apptest.RequireSuccess(f.t, response)
		posts = append(posts, response.JSON200.Items...)
		if params.Cursor = response.JSON200.NextCursor; params.Cursor == nil {
			return posts
		}
	}
}

func TestPostListHoldsPublishedPostsOfCommunityNewestFirst(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	olderID, removedID, newerID := f.publishPost(), f.publishPost(), f.publishPost()
	f.author.PublishText(apptest.WithCommunity(f.author.CreateCommunity().ID))
	apptest.RequireSuccess(t,
		lo.Must(f.moderator.Client.RemoveCommunityContentWithResponse(t.Context(), f.communityID, newRemoval(removedID))))

	actualIDs := lo.Map(f.listPosts(), func(post api.Contribution, _ int) uuid.UUID { return post.ID })

	assert.Equal(t, []uuid.UUID{newerID, olderID}, actualIDs)
}

func TestBlockedModeratorReadsWholeBodyOfUnreportedPost(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	expectedBody := strings.Repeat("a", 1000)
	f.publishPost(apptest.WithBody(expectedBody))

	f.author.Block(f.moderator)

	posts := f.listPosts()
	require.Len(t, posts, 1)
	assert.Equal(t, &expectedBody, posts[0].Body)
}
