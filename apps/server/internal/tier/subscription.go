package tier

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

type subscriptionRow struct {
	model.TierSubscription
	Creator      user.SummaryRow `gorm:"embedded;embeddedPrefix:creator__"`
	TierName     string
	MonthlyCoins int
	WillRenew    bool
}

var (
	subscriptionColumns = `tier_subscriptions.*, tiers.name AS tier_name, tiers.monthly_coins,
		(tier_subscriptions.state = 'active' AND NOT tier_subscriptions.is_cancelled
			AND tiers.state = 'active' AND creator.creator_status = 'eligible'
			AND ` + visibility.BuildUnblockedCondition("tier_subscriptions.user_id", "creator.id") + `) AS will_renew, ` +
		user.BuildSummaryColumns("creator")

	subscriptionOrder = pagination.Order{
		RankColumn: "CAST(tier_subscriptions.state = 'active' AS integer)",
		TimeColumn: "tier_subscriptions.created_at",
		IDColumn:   "tier_subscriptions.id",
	}
)

// ListSubscriptions returns the viewer's memberships: active before lapsed, then newest first.
func (s *Service) ListSubscriptions(ctx context.Context, viewerID uuid.UUID, request pagination.Request) (api.TierSubscriptionPage, error) {
	query := selectSubscriptions(s.db.WithContext(ctx), viewerID)
	rows, nextCursor, err := pagination.FetchPage(query, request, subscriptionOrder, func(row subscriptionRow) pagination.Key {
		return pagination.Key{Rank: lo.Ternary(row.State == api.TierSubscriptionStateActive, 1, 0), Time: row.CreatedAt, ID: row.ID}
	})
	items := lo.Map(rows, func(row subscriptionRow, _ int) api.TierSubscription { return row.toSubscription() })
	return api.TierSubscriptionPage{Items: items, NextCursor: nextCursor}, err
}

// UpdateSubscription cancels or resumes the renewal of one of the viewer's active memberships.
func (s *Service) UpdateSubscription(
	ctx context.Context, viewerID, subscriptionID uuid.UUID, input api.TierSubscriptionUpdate,
) (api.TierSubscription, error) {
	db := s.db.WithContext(ctx)
	result := db.Model(&model.TierSubscription{}).Where("id = ? AND user_id = ? AND state = 'active'", subscriptionID, viewerID).
		Update("is_cancelled", input.IsCancelled)
	if result.Error != nil {
		return api.TierSubscription{}, fmt.Errorf("update tier subscription %s: %w", subscriptionID, result.Error)
	}
	query := selectSubscriptions(db, viewerID).Where("tier_subscriptions.id = ?", subscriptionID)
	row, err := database.TakeRow[subscriptionRow](query, "tier subscription", subscriptionID)
	if err == nil && result.RowsAffected == 0 {
		return api.TierSubscription{}, apperror.NewInvalidState("tier subscription %s has lapsed", subscriptionID)
	}
	return row.toSubscription(), err
}

// findActiveSubscription returns nil if the user is not an active member of one of the creator's tiers.
func findActiveSubscription(db *gorm.DB, userID, creatorID uuid.UUID) (*api.TierSubscription, error) {
	subscription, err := loadSubscription(db, userID, creatorID)
	if err != nil && !apperror.IsKind(err, apperror.NotFound) {
		return nil, err
	}
	return lo.Ternary(subscription.State == api.TierSubscriptionStateActive, &subscription, nil), nil
}

func loadSubscription(db *gorm.DB, userID, creatorID uuid.UUID) (api.TierSubscription, error) {
	query := selectSubscriptions(db, userID).Where("tier_subscriptions.creator_id = ?", creatorID)
	row, err := database.TakeRow[subscriptionRow](query, "tier subscription with creator", creatorID)
	return row.toSubscription(), err
}

func selectSubscriptions(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("tier_subscriptions").Select(subscriptionColumns).
		Joins("JOIN tiers ON tiers.id = tier_subscriptions.tier_id").
		Joins("JOIN users AS creator ON creator.id = tier_subscriptions.creator_id").
		Where("tier_subscriptions.user_id = ?", userID)
}

func (r subscriptionRow) toSubscription() api.TierSubscription {
	return api.TierSubscription{
		ID:          r.ID,
		Tier:        api.TierSummary{ID: r.TierID, Name: r.TierName, MonthlyCoins: r.MonthlyCoins},
		Creator:     r.Creator.ToSummary(),
		State:       r.State,
		IsCancelled: r.IsCancelled,
		WillRenew:   r.WillRenew,
		RenewsAt:    r.RenewsAt,
	}
}
