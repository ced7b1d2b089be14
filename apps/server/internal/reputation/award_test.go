package reputation_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
)

func TestAwardAppliesPointsOfKindOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedPoints := map[api.ReputationEventKind]int{
		api.ReputationEventKindAcceptedAnswer:  15,
		api.ReputationEventKindHelpfulMark:     2,
		api.ReputationEventKindCollabCompleted: 20,
		api.ReputationEventKindReportUpheld:    -30,
	}

	for kind, expected := range expectedPoints {
		award := f.newAward(kind)
		assert.Equal(t, expected, f.awardPoints(award), "first award of %s", kind)
		assert.Zero(t, f.awardPoints(award), "repeated award of %s", kind)
	}
}

func TestAwardFromRecipientEarnsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	award := f.newAward(api.ReputationEventKindAcceptedAnswer)
	award.ActorID = &f.recipient.ID

	f.awardPoints(award)

	assert.Zero(t, f.getReputation())
}

func TestRepeatedReversalAppliesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	penalty := f.newAward(api.ReputationEventKindReportUpheld)
	f.awardPoints(penalty)

	assert.Equal(t, 30, f.reverseAward(penalty))
	assert.Zero(t, f.reverseAward(penalty))
	assert.Zero(t, f.getReputation())
}

func TestReversedAwardCanBeAwardedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	award := f.newAward(api.ReputationEventKindAcceptedAnswer)
	f.awardPoints(award)
	f.reverseAward(award)

	f.awardPoints(award)

	assert.Equal(t, 15, f.getReputation())
}

func TestConcurrentMarksStopAtDailyCap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { f.awardMarks(4) })
	}
	group.Wait()

	assert.Equal(t, 20, f.getReputation())
}

func TestDailyCapResetsAtUTCMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardMarks(11)
	f.server.Clock.Advance(12 * time.Hour)

	f.awardMarks(1)

	assert.Equal(t, 22, f.getReputation())
}

func TestReversalOfCappedMarkTakesNoPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	marks := f.awardMarks(11)

	f.reverseAward(marks[10])

	assert.Equal(t, 20, f.getReputation())
	assert.Len(t, f.actor.ListReputationEvents(f.recipient), 10)
}

func TestCappedMarkCountsItsActorAsHelped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardMarks(10)

	f.server.CreateUser().MarkContributionHelpful(f.postID)

	assert.Equal(t, 2, f.actor.GetProfile(f.recipient).ReputationSummary.PeopleHelpedCount)
}

func TestMarkUnmarkLoopNeitherConsumesNorRaisesCap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 12 {
		f.reverseAward(f.awardMarks(1)[0])
	}

	f.awardMarks(11)

	assert.Equal(t, 20, f.getReputation())
}

func TestReversalOfEarlierDayDoesNotRaiseCap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierMarks := f.awardMarks(3)
	f.server.Clock.Advance(dayDuration)
	for _, mark := range earlierMarks {
		f.reverseAward(mark)
	}

	f.awardMarks(13)

	assert.Equal(t, 20, f.getReputation())
}
