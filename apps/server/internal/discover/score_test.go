package discover_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/discover"
)

func TestScoreOfEachSignal(t *testing.T) {
	t.Parallel()

	for signals, expectedScore := range map[discover.Signals]float64{
		{}:                                   1,
		{Age: 24 * time.Hour}:                0.5,
		{Age: 72 * time.Hour}:                0.25,
		{Age: -24 * time.Hour}:               1,
		{HelpfulCount: 5}:                    2,
		{AuthorReputation: 100}:              1.5,
		{AuthorReputation: -100}:             1,
		{SharedTagCount: 1}:                  1.5,
		{SharedTagCount: 5}:                  2.5,
		{NeedsHelp: true}:                    1,
		{NeedsHelp: true, SharedTagCount: 1}: 4,
	} {
		assert.InDelta(t, expectedScore, discover.ComputeScore(signals), 1e-9, "%+v", signals)
	}
}

func TestMatchingRequestForHelpOutscoresAnyUnrelatedItemOfSameAge(t *testing.T) {
	t.Parallel()
	request := discover.Signals{Age: time.Hour, NeedsHelp: true, SharedTagCount: 1}
	unrelatedItem := discover.Signals{Age: time.Hour, HelpfulCount: 1_000_000, AuthorReputation: 1_000_000}

	assert.Greater(t, discover.ComputeScore(request), discover.ComputeScore(unrelatedItem))
}
