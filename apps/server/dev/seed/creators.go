package seed

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

type creatorEntry struct {
	Key         string      `json:"key"`
	ApprovedAge duration    `json:"approvedAge"`
	PayoutAges  []duration  `json:"payoutAges"`
	Tiers       []tierEntry `json:"tiers"`
}

type tierEntry struct {
	Name         string `json:"name"`
	MonthlyCoins int    `json:"monthlyCoins"`
	Perks        string `json:"perks"`
	// Members holds how long ago each member joined.
	Members map[string]duration `json:"members"`
}

func (s *seeder) planDailyJobs() {
	for age := historyLength - day; age >= 0; age -= day {
		s.addStep(age, func(ctx context.Context) error {
			return errors.Join(s.Creator.EvaluateEligibility(ctx), s.Tier.RenewSubscriptions(ctx), s.Ledger.ReleaseEarnings(ctx))
		})
	}
}

func (s *seeder) planCreator(entry creatorEntry) {
	s.addStep(entry.ApprovedAge.Duration, func(ctx context.Context) error {
		approval := api.CreatorDecisionInput{Decision: api.CreatorDecisionApprove}
		return s.Creator.DecideCreator(ctx, s.staffID, s.userIDs[entry.Key], approval)
	})
	for _, tier := range entry.Tiers {
		s.planTier(entry, tier)
	}
	for _, age := range entry.PayoutAges {
		payoutID := uuid.New()
		s.addStep(age.Duration, func(ctx context.Context) error {
			return dropResult(s.Studio.RequestPayout(ctx, s.userIDs[entry.Key], api.PayoutInput{ID: payoutID}))
		})
		s.addStep(age.Duration-day, func(ctx context.Context) error {
			decision := api.PayoutDecisionInput{State: api.PayoutOutcomePaid, Reference: "GT-" + s.db.Now().Format("20060102")}
			return dropResult(s.Studio.DecidePayout(ctx, s.staffID, payoutID, decision))
		})
	}
}

func (s *seeder) planTier(creator creatorEntry, entry tierEntry) {
	input := api.TierInput{ID: deriveID(entry.Name), Name: entry.Name, MonthlyCoins: entry.MonthlyCoins, Perks: entry.Perks}
	s.addStep(creator.ApprovedAge.Duration-day, func(ctx context.Context) error {
		return dropResult(s.Tier.CreateTier(ctx, s.userIDs[creator.Key], input))
	})
	for member, age := range entry.Members {
		s.addStep(age.Duration, func(ctx context.Context) error {
			join := api.TierJoinInput{ID: uuid.New(), ExpectedPrice: entry.MonthlyCoins}
			return dropResult(s.Tier.JoinTier(ctx, s.userIDs[member], input.ID, join))
		})
	}
}
