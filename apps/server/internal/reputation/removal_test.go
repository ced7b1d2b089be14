package reputation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
)

func TestRemovalTakesPointsUnlessByModerator(t *testing.T) {
	t.Parallel()
	expectedReputation := map[model.Remover]int{model.RemovedByAuthor: 0, model.RemovedByStaff: 0, model.RemovedByModerator: 4}
	for remover, expected := range expectedReputation {
		t.Run(string(remover), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.awardMarks(2)

			f.reversePostAwards(remover)

			assert.Equal(t, expected, f.getReputation())
		})
	}
}

func TestRemovalKeepsPenalty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardPoints(f.newAward(api.ReputationEventKindReportUpheld))

	f.reversePostAwards(model.RemovedByStaff)

	assert.Equal(t, -30, f.getReputation())
}

func TestRemovalOfQuestionKeepsPointsOfAnswer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	question := f.actor.PublishQuestion()
	answer := f.recipient.CreateReply(question.ID)
	f.actor.AcceptReply(answer)
	f.actor.MarkReplyHelpful(answer.ID)

	f.runTransaction(func(tx *database.Tx) error {
		return reputation.ReverseContributionAwards(tx, question.ID, model.RemovedByStaff)
	})

	assert.Equal(t, 17, f.getReputation())
}

func TestRestorationReturnsOnlyWhatRemovalTook(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reverseAward(f.awardMarks(2)[0])
	f.awardPoints(f.newAward(api.ReputationEventKindCollabCompleted))
	f.reversePostAwards(model.RemovedByStaff)

	f.restorePostAwards()
	f.restorePostAwards()

	assert.Equal(t, 22, f.getReputation())
}

func TestRestoredMarksDoNotConsumeCap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardMarks(10)
	f.reversePostAwards(model.RemovedByStaff)
	f.server.Clock.Advance(dayDuration)
	f.restorePostAwards()

	f.awardMarks(1)

	assert.Equal(t, 22, f.getReputation())
}
