package reputation_test

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
)

const (
	seedCount      = 4
	operationCount = 250
)

// violationQueries maps each invariant to a query that counts its violations.
var violationQueries = map[string]string{
	"users.reputation equals the sum of the user's events": `
		SELECT count(*) FROM users
		WHERE reputation <> (SELECT coalesce(sum(points), 0) FROM reputation_events WHERE user_id = users.id)`,
	"tag_scores equals the sum of the events with the tag": `
		SELECT count(*) FROM tag_scores FULL JOIN (
			SELECT user_id, tag, sum(points) AS points FROM reputation_events, unnest(tags) AS tag GROUP BY user_id, tag
		) AS sums USING (user_id, tag)
		WHERE coalesce(tag_scores.points, 0) <> coalesce(sums.points, 0)`,
	"a reversal or restoration negates its event": `
		SELECT count(*) FROM reputation_events AS inverse
		JOIN reputation_events AS original ON original.id IN (inverse.reversed_event_id, inverse.restored_event_id)
		WHERE inverse.points <> -original.points OR inverse.user_id <> original.user_id`,
	"the active marks of a day total at most 20 points": `
		SELECT count(*) FROM (
			SELECT FROM reputation_events AS award
			WHERE kind = 'helpful_mark' AND reversed_event_id IS NULL AND restored_event_id IS NULL
				AND NOT EXISTS (SELECT FROM reputation_events WHERE reversed_event_id = award.id)
			GROUP BY user_id, date_trunc('day', created_at) HAVING sum(points) > 20
		) AS days`,
}

// simulation applies random operations to two users who award points to each other.
type simulation struct {
	fixture
	random *rand.Rand
	awards []reputation.Award
}

func (s *simulation) applyRandomOperation() {
	switch percentile := s.random.IntN(100); {
	case percentile < 60 || len(s.awards) == 0:
		s.createAward(api.ReputationEventKindHelpfulMark)
	case percentile < 67:
		s.createAward(api.ReputationEventKindAcceptedAnswer)
	case percentile < 70:
		s.createAward(api.ReputationEventKindReportUpheld)
	case percentile < 75:
		s.awardPoints(lo.SampleBy(s.awards, s.random.IntN))
	case percentile < 90:
		s.reverseAward(lo.SampleBy(s.awards, s.random.IntN))
	case percentile < 92:
		s.reversePostAwards(lo.SampleBy([]model.Remover{model.RemovedByAuthor, model.RemovedByStaff}, s.random.IntN))
	case percentile < 94:
		s.restorePostAwards()
	case percentile < 98:
		s.recipient.PublishText()
	default:
		s.server.Clock.Advance(2 * dayDuration)
	}
}

func (s *simulation) createAward(kind api.ReputationEventKind) {
	award := s.newAward(kind)
	award.Tags = lo.SamplesBy([]string{"solar", "wiring", "heating"}, s.random.IntN(3), s.random.IntN)
	if s.random.IntN(3) == 0 {
		award.UserID, award.ActorID = s.actor.ID, &s.recipient.ID
	}
	s.awardPoints(award)
	s.awards = append(s.awards, award)
}

func TestInvariantsHoldAfterEveryRandomOperation(t *testing.T) {
	t.Parallel()
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			s := simulation{fixture: newFixture(t), random: rand.New(rand.NewPCG(seed, seed))}

			for index := range operationCount {
				s.applyRandomOperation()
				for invariant, query := range violationQueries {
					require.Zero(t, s.server.QueryInt(query), "operation %d violates: %s", index, invariant)
				}
			}
		})
	}
}
