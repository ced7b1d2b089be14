package reply_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reply"
)

func removeReply(t *testing.T, server *apptest.Server, replyID uuid.UUID, remover model.Remover) {
	t.Helper()
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error {
		return reply.RemoveReply(tx, replyID, remover)
	}))
}

func restoreReply(t *testing.T, server *apptest.Server, replyID uuid.UUID) {
	t.Helper()
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error {
		return reply.RestoreReply(tx, replyID)
	}))
}

func TestDeletingAcceptedReplyLeavesQuestionUnanswered(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.AcceptReply(fixture.answer)

	fixture.answerer.DeleteReply(fixture.answer.ID)

	assert.Equal(t, fixture.question, fixture.asker.GetContribution(fixture.question.ID))
	assert.Empty(t, fixture.asker.ListReplies(fixture.question.ID))
}

func TestDeleteErasesReplyText(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)

	fixture.answerer.DeleteReply(fixture.answer.ID)

	assert.Zero(t, fixture.server.QueryInt("SELECT length(body) FROM replies WHERE id = ?", fixture.answer.ID))
}

func TestOnlyModeratorRemovalKeepsReplyPoints(t *testing.T) {
	t.Parallel()
	for remover, expectedScore := range map[model.Remover]int{
		model.RemovedByAuthor: 0, model.RemovedByModerator: 17, model.RemovedByStaff: 0,
	} {
		t.Run(string(remover), func(t *testing.T) {
			t.Parallel()
			fixture := newAnswerFixture(t)
			fixture.asker.AcceptReply(fixture.answer)
			fixture.asker.MarkReplyHelpful(fixture.answer.ID)

			removeReply(t, fixture.server, fixture.answer.ID, remover)

			assert.Equal(t, expectedScore, fixture.answerer.GetAccount().Reputation)
		})
	}
}

func TestDeletingQuestionKeepsAnswerPoints(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.AcceptReply(fixture.answer)

	fixture.asker.DeleteContribution(fixture.question.ID)

	assert.Equal(t, 15, fixture.answerer.GetAccount().Reputation)
}

func TestStaffRemovalAfterModeratorRemovalLowersCountOnce(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.CreateReply(fixture.question.ID)

	removeReply(t, fixture.server, fixture.answer.ID, model.RemovedByModerator)
	removeReply(t, fixture.server, fixture.answer.ID, model.RemovedByStaff)

	assert.Equal(t, 1, fixture.asker.GetContribution(fixture.question.ID).ReplyCount)
}

func TestRestoreReturnsReplyWithAcceptanceAndPoints(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.AcceptReply(fixture.answer)
	expectedQuestion := fixture.asker.GetContribution(fixture.question.ID)
	expectedReplies := fixture.asker.ListReplies(fixture.question.ID)
	removeReply(t, fixture.server, fixture.answer.ID, model.RemovedByStaff)

	restoreReply(t, fixture.server, fixture.answer.ID)

	assert.Equal(t, expectedQuestion, fixture.asker.GetContribution(fixture.question.ID))
	assert.Equal(t, expectedReplies, fixture.asker.ListReplies(fixture.question.ID))
}

func TestRestoreOmitsPointsOfReplacedAcceptance(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.AcceptReply(fixture.answer)
	removeReply(t, fixture.server, fixture.answer.ID, model.RemovedByStaff)
	fixture.asker.AcceptReply(fixture.server.CreateUser().CreateReply(fixture.question.ID))

	restoreReply(t, fixture.server, fixture.answer.ID)

	assert.Zero(t, fixture.answerer.GetAccount().Reputation)
}

func TestReplacedEntryIsRestoredAsPlainReply(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	entry := member.SubmitEntry(member.Publish(api.ContributionTypeChallenge).ID)
	removeReply(t, server, entry.ID, model.RemovedByStaff)
	member.SubmitEntry(entry.ContributionID)

	restoreReply(t, server, entry.ID)

	restoredReply := member.ListReplies(entry.ContributionID)[1]
	assert.Equal(t, entry.ID, restoredReply.ID)
	assert.False(t, restoredReply.IsEntry)
}

func TestReleaseUserSubtractsUnremovedReplies(t *testing.T) {
	t.Parallel()
	fixture := newAnswerFixture(t)
	fixture.asker.CreateReply(fixture.question.ID)
	fixture.answerer.CreateReply(fixture.question.ID)
	fixture.answerer.DeleteReply(fixture.answerer.CreateReply(fixture.question.ID).ID)

	err := fixture.server.DB.RunTransaction(t.Context(), func(tx *database.Tx) error { return reply.ReleaseUser(tx, fixture.answerer.ID) })

	require.NoError(t, err)
	assert.Equal(t, 1, fixture.asker.GetContribution(fixture.question.ID).ReplyCount)
}
