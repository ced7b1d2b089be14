package tier

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

const billingPeriod = 30 * 24 * time.Hour

// JoinTier starts a membership or upgrades the active one. input.ID becomes the id of the debit, which
// is how a repeated request is recognized.
func (s *Service) JoinTier(ctx context.Context, viewerID, tierID uuid.UUID, input api.TierJoinInput) (api.TierSubscription, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.TierSubscription, error) {
		query := tx.Scopes(database.LockRows).Where("id = ?", tierID).
			Where(visibility.BuildUnblockedCondition(visibility.Viewer, "tiers.creator_id"), visibility.BindViewer(viewerID))
		tier, err := database.TakeRow[model.Tier](query, "tier", tierID)
		if err != nil {
			return api.TierSubscription{}, err
		}
		// These locks serialize the joins, renewals and refunds of one member and creator.
		if err := user.LockUsers(tx, viewerID, tier.CreatorID); err != nil {
			return api.TierSubscription{}, err
		}
		isRepeated, err := database.HasRows(tx.Table("coin_ledger_entries").
			Where("id = ? AND user_id = ? AND reason = 'tier' AND ref_id = ?", input.ID, viewerID, tierID))
		if err != nil {
			return api.TierSubscription{}, err
		}
		if !isRepeated {
			if err := buyMembership(tx, viewerID, tier, input); err != nil {
				return api.TierSubscription{}, err
			}
		}
		return loadSubscription(tx.DB, viewerID, tier.CreatorID)
	})
}

func buyMembership(tx *database.Tx, buyerID uuid.UUID, tier model.Tier, input api.TierJoinInput) error {
	if tier.State != api.TierStateActive {
		return apperror.New(apperror.Conflict, api.ErrorCodeNotForSale, "tier %s is archived", tier.ID)
	}
	current, err := findActiveSubscription(tx.DB, buyerID, tier.CreatorID)
	if err != nil {
		return err
	}
	price := computeJoinPrice(tier.MonthlyCoins, current)
	if price == 0 {
		return apperror.NewInvalidState("the viewer's active membership already includes tier %s", tier.ID)
	}
	_, err = ledger.PayCreator(tx, ledger.Payment{
		ID:            input.ID,
		BuyerID:       buyerID,
		CreatorID:     tier.CreatorID,
		Source:        api.EarningSourceTier,
		RefID:         tier.ID,
		Price:         price,
		ExpectedPrice: input.ExpectedPrice,
		Activity:      model.Activity{Kind: api.ActivityKindTierJoined, RefID: tier.CreatorID},
	})
	if err != nil {
		return err
	}

	subscription := model.TierSubscription{
		ID:        uuid.New(),
		UserID:    buyerID,
		CreatorID: tier.CreatorID,
		TierID:    tier.ID,
		State:     api.TierSubscriptionStateActive,
		RenewsAt:  tx.Now.Add(billingPeriod),
		CreatedAt: tx.Now,
	}
	if current != nil {
		subscription.RenewsAt = current.RenewsAt
	}
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "creator_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"tier_id", "state", "is_cancelled", "renews_at"}),
	}).Create(&subscription).Error
	if err != nil {
		return fmt.Errorf("upsert subscription of user %s to tier %s: %w", buyerID, tier.ID, err)
	}
	return nil
}

// computeJoinPrice returns what a tier costs a user whose active membership is current, which may be
// nil. It returns 0 if that membership already includes the tier.
func computeJoinPrice(monthlyCoins int, current *api.TierSubscription) int {
	if current == nil {
		return monthlyCoins
	}
	return max(monthlyCoins-current.Tier.MonthlyCoins, 0)
}
