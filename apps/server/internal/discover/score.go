package discover

import "time"

// The weights of ComputeScore, which docs/reputation.md explains to members.
const (
	baseWeight       = 1.0
	helpfulWeight    = 2.0
	reputationWeight = 1.0
	sharedTagWeight  = 0.5
	// needsHelpWeight plus one shared tag outweighs any number of helpful marks and any reputation.
	needsHelpWeight = 2.5

	// The inputs that earn half of helpfulWeight and half of reputationWeight.
	helpfulMidpoint    = 5
	reputationMidpoint = 100

	maxSharedTagCount = 3
	// halfScoreAge is the age at which a contribution keeps half of its score.
	halfScoreAge = 24 * time.Hour
)

// Signals is every input of a For you score. Follower counts and spending are not among them.
type Signals struct {
	Age              time.Duration
	HelpfulCount     int
	AuthorReputation int
	SharedTagCount   int
	// NeedsHelp is true for a question with no accepted reply and for an open need.
	NeedsHelp bool
}

// ComputeScore returns the value by which For you sorts a contribution, highest first.
func ComputeScore(signals Signals) float64 {
	weight := baseWeight +
		helpfulWeight*saturateCount(signals.HelpfulCount, helpfulMidpoint) +
		reputationWeight*saturateCount(signals.AuthorReputation, reputationMidpoint) +
		sharedTagWeight*float64(min(signals.SharedTagCount, maxSharedTagCount))
	if signals.NeedsHelp && signals.SharedTagCount > 0 {
		weight += needsHelpWeight
	}
	return weight / (1 + max(signals.Age, 0).Hours()/halfScoreAge.Hours())
}

// saturateCount maps count to [0, 1), with 0.5 at midpoint. A negative count gives 0.
func saturateCount(count, midpoint int) float64 {
	count = max(count, 0)
	return float64(count) / float64(count+midpoint)
}
