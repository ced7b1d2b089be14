package reply_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/pagination"
)

// listPagedIDs reads every reply through pages of one item, so that each position crosses a cursor.
func listPagedIDs(t *testing.T, viewer *apptest.User, contributionID uuid.UUID) []uuid.UUID {
	t.Helper()
	var replyIDs []uuid.UUID
	parameters := api.ListRepliesParams{Limit: new(1)}
	for {
		response := lo.Must(viewer.Client.ListRepliesWithResponse(t.Context(), contributionID, &parameters))
		apptest.RequireSuccess(t, response)
		replyIDs = append(replyIDs, response.JSON200.Items[0].ID)
		if parameters.Cursor = response.JSON200.NextCursor; parameters.Cursor == nil {
			return replyIDs
		}
	}
}

func TestAcceptedReplySortsBeforeOldest(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	accepted, newest := fixture.asker.CreateReply(fixture.question.ID), fixture.answerer.CreateReply(fixture.question.ID)
	fixture.asker.MarkReplyHelpful(newest.ID)

	fixture.asker.AcceptReply(accepted)

	assert.Equal(t, []uuid.UUID{accepted.ID, fixture.answer.ID, newest.ID}, listPagedIDs(t, fixture.asker, fixture.question.ID))
}

func TestEntriesSortByHelpfulMarksBeforeOtherReplies(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	challenge := author.Publish(api.ContributionTypeChallenge)
	comment := author.CreateReply(challenge.ID)
	unmarkedEntry, markedEntry := author.SubmitEntry(challenge.ID), server.CreateUser().SubmitEntry(challenge.ID)

	author.MarkReplyHelpful(markedEntry.ID)

	assert.Equal(t, []uuid.UUID{markedEntry.ID, unmarkedEntry.ID, comment.ID}, listPagedIDs(t, author, challenge.ID))
}

func TestRepliesOfBlockedUserAreHidden(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)

	fixture.asker.Block(fixture.answerer)

	assert.Empty(t, fixture.asker.ListReplies(fixture.question.ID))
}

func TestLockedContributionRefusesReadingAndWritingReplies(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, viewer := server.CreateCreator(), server.CreateUser()
	item := creator.PublishText(apptest.WithCoinPrice(5))
	creator.CreateReply(item.ID)

	for _, response := range []apptest.Response{
		lo.Must(viewer.Client.ListRepliesWithResponse(t.Context(), item.ID, nil)),
		sendReply(t, viewer, item.ID, newReplyInput()),
	} {
		apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeContentLocked)
	}
}

func TestAuthorTagPointsUseHighestScoringTagOfContribution(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.AcceptReply(fixture.answer)
	fixture.asker.MarkContributionHelpful(fixture.answerer.PublishText(apptest.WithTags("boilers")).ID)

	answer := fixture.answerer.CreateReply(fixture.asker.PublishQuestion(apptest.WithTags("boilers", "heating")).ID)

	assert.Equal(t, &api.TagPoints{Tag: "heating", Points: 15}, answer.AuthorTagPoints)
}

func TestAuthorTagPointsAreAbsentForUnrelatedTags(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.AcceptReply(fixture.answer)

	answer := fixture.answerer.CreateReply(fixture.asker.PublishQuestion(apptest.WithTags("solar")).ID)

	assert.Nil(t, answer.AuthorTagPoints)
}

func TestUserRepliesListOnlyReadableContributions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	question := creator.PublishQuestion()
	creator.CreateReply(question.ID)
	creator.CreateReply(creator.PublishText(apptest.WithFollowersAudience()).ID)
	creator.CreateReply(creator.PublishText(apptest.WithCoinPrice(5)).ID)

	page := lo.Must(server.CreateUser().Client.ListUserRepliesWithResponse(t.Context(), creator.ID, nil)).JSON200

	require.Len(t, page.Items, 1)
	assert.Equal(t, &api.ContributionSummary{ID: question.ID, Type: question.Type, Excerpt: *question.Title}, page.Items[0].Contribution)
}

func TestReplyPageCostsOneStatement(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.CreateReply(fixture.question.ID)

	statementCount := fixture.server.CountStatements(func() {
		lo.Must(fixture.server.Services.Reply.ListReplies(t.Context(), fixture.asker.ID, fixture.question.ID, pagination.Request{Limit: 20}))
	})

	assert.Equal(t, 1, statementCount)
}
