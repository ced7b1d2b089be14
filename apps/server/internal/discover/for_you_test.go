package discover_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// createFollower returns a user with the tag "solar" who follows each of followees.
func createFollower(server *apptest.Server, followees ...*apptest.User) *apptest.User {
	viewer := server.CreateUser(withProfileTags("solar"))
	for _, followee := range followees {
		viewer.Follow(followee)
	}
	return viewer
}

func getReasonsByID(items []api.Contribution) map[uuid.UUID]api.FeedReason {
	return lo.SliceToMap(items, func(item api.Contribution) (uuid.UUID, api.FeedReason) { return item.ID, *item.Reason })
}

func TestForYouHasNoSourcesUntilViewerFollowsOrJoins(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, viewer := server.CreateUser(), createFollower(server)
	author.PublishText(apptest.WithTags("solar"))
	viewer.JoinCommunity(author.CreateCommunity(apptest.MakePrivate).ID)
	assert.Equal(t, api.ForYouPage{Items: []api.Contribution{}}, fetchForYouPage(t, viewer, nil, 20))

	viewer.JoinCommunity(author.CreateCommunity().ID)

	page := fetchForYouPage(t, viewer, nil, 20)
	assert.True(t, page.HasSources)
	assert.Len(t, page.Items, 1)
}

func TestForYouDrawsFromThreeSourcesAndStatesReasons(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	followee, unrelatedUser := server.CreateUser(), server.CreateUser()
	viewer := createFollower(server, followee)
	communityID := viewer.JoinCommunity(unrelatedUser.CreateCommunity().ID).ID
	tag := new("solar")
	expectedReasons := map[uuid.UUID]api.FeedReason{
		followee.PublishText().ID: {Kind: api.FeedReasonKindFollowedAuthor},
		unrelatedUser.PublishText(apptest.WithCommunity(communityID)).ID: {Kind: api.FeedReasonKindJoinedCommunity},
		unrelatedUser.PublishText(apptest.WithTags("roofs", *tag)).ID:    {Kind: api.FeedReasonKindSharedTag, Tag: tag},
		unrelatedUser.PublishQuestion(apptest.WithTags(*tag)).ID:         {Kind: api.FeedReasonKindUnansweredQuestion, Tag: tag},
		unrelatedUser.PublishOpportunity(apptest.WithSkills(*tag)).ID:    {Kind: api.FeedReasonKindOpenNeed, Tag: tag},
	}
	unrelatedUser.PublishText(apptest.WithTags("baking"))
	viewer.PublishText(apptest.WithTags(*tag))

	assert.Equal(t, expectedReasons, getReasonsByID(listForYou(t, viewer, 2)))
}

func TestAnsweredQuestionAndClosedNeedsAreOrdinaryItems(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, helper := server.CreateUser(), server.CreateUser()
	author.AcceptReply(helper.CreateReply(author.PublishQuestion(apptest.WithTags("solar")).ID))
	author.StartCollaboration(helper, apptest.WithSkills("solar"))
	author.PublishOpportunity(apptest.WithSkills("solar"), func(input *api.OpportunityInput) {
		input.EndsAt = new(server.Clock.Now().Add(time.Hour))
	})
	server.Clock.Advance(2 * time.Hour)

	items := listForYou(t, createFollower(server, author), 20)

	actualCounts := lo.CountValuesBy(items, func(item api.Contribution) api.FeedReasonKind { return item.Reason.Kind })
	assert.Equal(t, map[api.FeedReasonKind]int{api.FeedReasonKindFollowedAuthor: 3}, actualCounts)
}

func TestUnansweredQuestionInViewerTagOutranksUnrelatedPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	followee := server.CreateUser()
	question := server.CreateUser().PublishQuestion(apptest.WithTags("solar"))
	unrelatedPost := followee.PublishText()

	items := listForYou(t, createFollower(server, followee), 20)

	assert.Equal(t, listIDs(question, unrelatedPost), listIDs(items...))
}

func TestHelpfulMarksAndReputationRaiseRank(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	markedAuthor, reputedAuthor, newAuthor := server.CreateUser(), server.CreateUser(), server.CreateUser()
	markedPost, reputedPost, newestPost := markedAuthor.PublishText(), reputedAuthor.PublishText(), newAuthor.PublishText()
	viewer := createFollower(server, markedAuthor, reputedAuthor, newAuthor)

	viewer.MarkContributionHelpful(markedPost.ID)
	viewer.AcceptReply(reputedAuthor.CreateReply(viewer.PublishQuestion().ID))

	assert.Equal(t, listIDs(markedPost, reputedPost, newestPost), listIDs(listForYou(t, viewer, 20)...))
}

func TestAdding1000FollowersChangesNeitherReputationNorRank(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	popularAuthor, otherAuthor := server.CreateUser(), server.CreateUser()
	olderPost, newerPost := popularAuthor.PublishText(), otherAuthor.PublishText()
	viewer := createFollower(server, popularAuthor, otherAuthor)

	server.ExecSQL(`
		WITH followers AS (
			INSERT INTO users (id, email, handle, created_at)
			SELECT gen_random_uuid(), 'follower_' || number, 'follower_' || number, ? FROM generate_series(1, 1000) AS number
			RETURNING id, created_at)
		INSERT INTO follows (follower_id, followee_id, created_at) SELECT id, ?, created_at FROM followers`,
		server.Clock.Now(), popularAuthor.ID)
	server.ExecSQL("UPDATE users SET follower_count = follower_count + 1000 WHERE id = ?", popularAuthor.ID)

	items := listForYou(t, viewer, 20)
	assert.Equal(t, listIDs(newerPost, olderPost), listIDs(items...))
	assert.Zero(t, items[1].Author.Reputation)
}

func TestForYouAvoidsRunsOfOneAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	first, second := server.CreateUser(), server.CreateUser()
	for _, author := range []*apptest.User{second, second, first, first, first, first} {
		author.PublishText()
	}

	items := listForYou(t, createFollower(server, first, second), 20)

	actualAuthorIDs := lo.Map(items, func(item api.Contribution, _ int) uuid.UUID { return item.Author.ID })
	assert.Equal(t, []uuid.UUID{first.ID, second.ID, first.ID, second.ID, first.ID, first.ID}, actualAuthorIDs)
}
