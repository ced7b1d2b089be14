package tier

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/visibility"
)

// GetCreatorTiers returns a creator's tiers, cheapest first, with the viewer's active membership.
func (s *Service) GetCreatorTiers(ctx context.Context, viewerID, creatorID uuid.UUID) (api.CreatorTiers, error) {
	db := s.db.WithContext(ctx)
	owner, err := visibility.RequireUser(db, viewerID, creatorID)
	if err != nil {
		return api.CreatorTiers{}, err
	}
	query := selectTiers(db, creatorID).Order("monthly_coins, created_at, id")
	if viewerID != creatorID {
		query = query.Where("state = 'active'")
	}
	tiers := []api.Tier{}
	if err := query.Find(&tiers).Error; err != nil {
		return api.CreatorTiers{}, fmt.Errorf("select tiers of creator %s: %w", creatorID, err)
	}
	if viewerID == creatorID {
		return api.CreatorTiers{Items: tiers}, nil
	}

	subscription, err := findActiveSubscription(db, viewerID, creatorID)
	if err != nil {
		return api.CreatorTiers{}, err
	}
	if owner.CreatorStatus == api.CreatorStatusEligible {
		for index, tier := range tiers {
			tiers[index].JoinPrice = lo.EmptyableToPtr(computeJoinPrice(tier.MonthlyCoins, subscription))
		}
	}
	return api.CreatorTiers{Items: tiers, Subscription: subscription}, nil
}

func loadOwnTier(db *gorm.DB, creatorID, tierID uuid.UUID) (api.Tier, error) {
	return database.TakeRow[api.Tier](selectTiers(db, creatorID).Where("id = ?", tierID), "tier", tierID)
}

func selectTiers(db *gorm.DB, creatorID uuid.UUID) *gorm.DB {
	return db.Table("tiers").Where("creator_id = ?", creatorID).Select(`id, name, monthly_coins, perks, state,
		(SELECT count(*) FROM tier_subscriptions AS subscription
			WHERE subscription.tier_id = tiers.id AND subscription.state = 'active') AS member_count`)
}
