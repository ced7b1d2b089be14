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
	"goodturn/server/internal/apptest/apiclient"
)

func newReplyInput() api.ReplyInput {
	return api.ReplyInput{ID: uuid.New(), Body: "Measure first."}
}

func sendReply(t *testing.T, author *apptest.User, contributionID uuid.UUID, input api.ReplyInput) apptest.Response {
	t.Helper()
	return lo.Must(author.Client.CreateReplyWithResponse(t.Context(), contributionID, input))
}

func sendUpdate(t *testing.T, editor *apptest.User, replyID uuid.UUID, body string) *apiclient.UpdateReplyResponse {
	t.Helper()
	return lo.Must(editor.Client.UpdateReplyWithResponse(t.Context(), replyID, api.ReplyUpdate{Body: body}))
}

func withMention(mentionedUser *apptest.User) func(*api.ReplyInput) {
	return func(input *api.ReplyInput) { input.Body = "@" + mentionedUser.Handle }
}

func TestReplyThatMentionsContributionAuthorNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker := server.CreateUser()

	answer := server.CreateUser().CreateReply(asker.PublishQuestion().ID, withMention(asker))

	items := asker.ListActivity()
	require.Len(t, items, 1)
	assert.Equal(t, api.ActivityKindReply, items[0].Kind)
	assert.Equal(t, answer.ID, items[0].RefID)
}

func TestConcurrentRetriesCreateOneReply(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	question, input := author.PublishQuestion(), newReplyInput()

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response { return sendReply(t, author, question.ID, input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	assert.Equal(t, 1, author.GetContribution(question.ID).ReplyCount)
}

func TestReplyIDOfAnotherUserOrContributionConflicts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	question, input := author.PublishQuestion(), newReplyInput()
	apptest.RequireSuccess(t, sendReply(t, author, question.ID, input))

	for _, response := range []apptest.Response{
		sendReply(t, server.CreateUser(), question.ID, input),
		sendReply(t, author, author.PublishQuestion().ID, input),
	} {
		apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
	}
}

func TestBlankReplyIsRefused(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	response := sendReply(t, author, author.PublishQuestion().ID, api.ReplyInput{ID: uuid.New(), Body: " \n"})

	apptest.AssertFieldError(t, response, "body", api.FieldErrorCodeRequired)
}

func TestBlockedUserCannotReply(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, blockedUser := server.CreateUser(), server.CreateUser()
	asker.Block(blockedUser)

	response := sendReply(t, blockedUser, asker.PublishQuestion().ID, newReplyInput())

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRepliesCountTowardActiveWeek(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	question := author.PublishQuestion()

	actualScores := lo.Times(3, func(int) int { return author.CreateReply(question.ID).Author.Reputation })

	assert.Equal(t, []int{0, 3, 3}, actualScores)
}

func TestEditReplacesBodyAndSetsEditedAt(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	answer := author.CreateReply(author.PublishQuestion().ID)

	edited := sendUpdate(t, author, answer.ID, " Changed ").JSON200

	assert.Equal(t, "Changed", edited.Body)
	assert.NotNil(t, edited.EditedAt)
}

func TestEditWithUnchangedBodyDoesNotSetEditedAt(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	answer := author.CreateReply(author.PublishQuestion().ID)

	assert.Nil(t, sendUpdate(t, author, answer.ID, answer.Body).JSON200.EditedAt)
}

func TestOnlyAuthorEditsOrDeletesReply(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker := server.CreateUser()
	answer := server.CreateUser().CreateReply(asker.PublishQuestion().ID)

	for _, response := range []apptest.Response{
		sendUpdate(t, asker, answer.ID, "Changed"),
		lo.Must(asker.Client.DeleteReplyWithResponse(t.Context(), answer.ID)),
	} {
		apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestMentionAddedByEditNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, mentionedUser := server.CreateUser(), server.CreateUser()
	answer := author.CreateReply(author.PublishQuestion().ID)

	apptest.RequireSuccess(t, sendUpdate(t, author, answer.ID, "Ask @"+mentionedUser.Handle))
	apptest.RequireSuccess(t, sendUpdate(t, author, answer.ID, "Please ask @"+mentionedUser.Handle))

	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM activities WHERE user_id = ?", mentionedUser.ID))
}

func TestMentionDoesNotNotifyUserWhoBlockedReplyAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, blocker := server.CreateUser(), server.CreateUser()
	blocker.Block(author)

	author.CreateReply(server.CreateUser().PublishQuestion().ID, withMention(blocker))

	assert.Zero(t, server.QueryInt("SELECT count(*) FROM activities WHERE user_id = ?", blocker.ID))
}
