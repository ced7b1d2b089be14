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
)

// answerFixture is a question with one reply by another user.
type answerFixture struct {
	server          *apptest.Server
	asker, answerer *apptest.User
	question        api.Contribution
	answer          api.Reply
}

func newAnswerFixture(t *testing.T) answerFixture {
	t.Helper()
	server := apptest.NewServer(t)
	asker, answerer := server.CreateUser(), server.CreateUser()
	question := asker.PublishQuestion(apptest.WithTags("heating"))
	return answerFixture{server, asker, answerer, question, answerer.CreateReply(question.ID)}
}

func sendAccept(t *testing.T, viewer *apptest.User, questionID, replyID uuid.UUID) apptest.Response {
	t.Helper()
	return lo.Must(viewer.Client.AcceptReplyWithResponse(t.Context(), questionID, api.AcceptedReplyInput{ReplyID: replyID}))
}

func TestAcceptAwardsFifteenPointsAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)

	fixture.asker.AcceptReply(fixture.answer)
	fixture.asker.AcceptReply(fixture.answer)

	assert.Equal(t, 15, fixture.answerer.GetAccount().Reputation)
	items := fixture.answerer.ListActivity(api.ActivityKindAcceptedAnswer)
	require.Len(t, items, 1)
	assert.Equal(t, 15, items[0].Points)
}

func TestAcceptingAThenBThenAMovesPointsBack(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	secondAnswerer := fixture.server.CreateUser()

	fixture.asker.AcceptReply(fixture.answer)
	fixture.asker.AcceptReply(secondAnswerer.CreateReply(fixture.question.ID))
	fixture.asker.AcceptReply(fixture.answer)

	assert.Equal(t, &fixture.answer.ID, fixture.asker.GetContribution(fixture.question.ID).AcceptedReplyID)
	assert.Equal(t, 15, fixture.answerer.GetAccount().Reputation)
	assert.Zero(t, secondAnswerer.GetAccount().Reputation)
}

func TestConcurrentAcceptsAwardOneReply(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	answers := []api.Reply{fixture.answer, fixture.server.CreateUser().CreateReply(fixture.question.ID)}

	statusCounts := apptest.CountStatuses(8, func(index int) apptest.Response {
		return sendAccept(t, fixture.asker, fixture.question.ID, answers[index%2].ID)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 8}, statusCounts)
	actualScores := lo.Map(fixture.asker.ListReplies(fixture.question.ID), func(item api.Reply, _ int) int { return item.Author.Reputation })
	assert.Equal(t, []int{15, 0}, actualScores)
}

func TestAcceptingOwnReplyAwardsNothing(t *testing.T) {
	t.Parallel()
	asker := apptest.NewServer(t).CreateUser()
	answer := asker.CreateReply(asker.PublishQuestion().ID)

	asker.AcceptReply(answer)

	assert.True(t, asker.ListReplies(answer.ContributionID)[0].IsAccepted)
	assert.Zero(t, asker.GetAccount().Reputation)
}

func TestOnlyQuestionAuthorAccepts(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)

	response := sendAccept(t, fixture.answerer, fixture.question.ID, fixture.answer.ID)

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAcceptingAnotherQuestionsReplyIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)

	response := sendAccept(t, fixture.asker, fixture.asker.PublishQuestion().ID, fixture.answer.ID)

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAcceptOutsideQuestionIsRefused(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	comment := author.CreateReply(author.PublishText().ID)

	response := sendAccept(t, author, comment.ContributionID, comment.ID)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}
