package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

const (
	replyInterval    = 25 * time.Minute
	reactionInterval = time.Minute
)

type replyEntry struct {
	Author       string `json:"author"`
	Body         string `json:"body"`
	IsEntry      bool   `json:"isEntry"`
	IsAccepted   bool   `json:"isAccepted"`
	HelpfulCount int    `json:"helpful"`
}

type reportEntry struct {
	Reporter string           `json:"reporter"`
	Reason   api.ReportReason `json:"reason"`
	Details  *string          `json:"details"`
}

func (s *seeder) planReactions(contributionID uuid.UUID, entry contributionEntry) {
	age := entry.Age.Duration - reactionInterval
	if len(entry.Buyers) == 0 {
		s.planMarks(age, entry.Author, entry.HelpfulCount, contributionID, s.HelpfulMark.MarkContributionHelpful)
	}
	for index, buyer := range entry.Buyers {
		// Purchases spread evenly from publication to the present.
		s.addStep(age-age/time.Duration(len(entry.Buyers))*time.Duration(index), func(ctx context.Context) error {
			unlock := api.UnlockInput{ContributionID: contributionID, ExpectedPrice: *entry.CoinPrice}
			if _, err := s.Ledger.UnlockContribution(ctx, s.userIDs[buyer], unlock); err != nil || index >= entry.HelpfulCount {
				return err
			}
			return s.HelpfulMark.MarkContributionHelpful(ctx, s.userIDs[buyer], contributionID)
		})
	}
	for _, key := range entry.SavedBy {
		s.addStep(age, func(ctx context.Context) error {
			return s.Contribution.SaveContribution(ctx, s.userIDs[key], contributionID)
		})
	}
	for _, report := range entry.Reports {
		s.addStep(age, func(ctx context.Context) error {
			return s.Moderation.CreateReport(ctx, s.userIDs[report.Reporter], api.ReportInput{
				ID: uuid.New(), TargetType: api.ReportTargetTypeContribution, TargetID: contributionID,
				Reason: report.Reason, Details: report.Details,
			})
		})
	}
	for _, reply := range entry.Replies {
		age -= replyInterval
		s.planReply(age, contributionID, entry.Author, reply)
	}
}

func (s *seeder) planReply(age time.Duration, contributionID uuid.UUID, contributionAuthor string, entry replyEntry) {
	input := api.ReplyInput{ID: uuid.New(), Body: entry.Body, IsEntry: &entry.IsEntry}
	s.addStep(age, func(ctx context.Context) error {
		if entry.IsEntry {
			if err := s.Contribution.JoinChallenge(ctx, s.userIDs[entry.Author], contributionID); err != nil {
				return err
			}
		}
		return dropResult(s.Reply.CreateReply(ctx, s.userIDs[entry.Author], contributionID, input))
	})
	s.planMarks(age, entry.Author, entry.HelpfulCount, input.ID, s.HelpfulMark.MarkReplyHelpful)
	if entry.IsAccepted {
		s.addStep(age-replyInterval, func(ctx context.Context) error {
			return s.Reply.AcceptReply(ctx, s.userIDs[contributionAuthor], contributionID, api.AcceptedReplyInput{ReplyID: input.ID})
		})
	}
}

// planMarks adds markCount marks by members other than the author. The first marker varies with age.
func (s *seeder) planMarks(
	age time.Duration, author string, markCount int, targetID uuid.UUID,
	markHelpful func(ctx context.Context, viewerID, targetID uuid.UUID) error,
) {
	s.addStep(age-reactionInterval, func(ctx context.Context) error {
		markers := lo.Without(s.memberKeys, author)
		offset := int(age.Hours()) % len(markers)
		for _, marker := range slices.Concat(markers[offset:], markers[:offset])[:markCount] {
			if err := markHelpful(ctx, s.userIDs[marker], targetID); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *seeder) castVotes(ctx context.Context, published api.Contribution, votersByOption [][]string) error {
	for index, voters := range votersByOption {
		vote := api.VoteInput{OptionID: published.Poll.Options[index].ID}
		for _, voter := range voters {
			if _, err := s.Contribution.CastVote(ctx, s.userIDs[voter], published.ID, vote); err != nil {
				return err
			}
		}
	}
	return nil
}
