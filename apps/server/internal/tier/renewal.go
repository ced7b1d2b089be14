package tier

import (
	"context"
	"errors"
	"fmt"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
)

const dueCondition = "tier_subscriptions.state = 'active' AND tier_subscriptions.renews_at <= ?"

// RenewSubscriptions is the periodic job that renews or lapses every membership whose period has
// ended. Each has its own transaction, so one failure does not stop the others.
func (s *Service) RenewSubscriptions(ctx context.Context) error {
	var candidates []model.TierSubscription
	err := s.db.WithContext(ctx).Select("id", "user_id", "creator_id").
		Where(dueCondition, s.db.Now()).Order("renews_at").Find(&candidates).Error
	if err != nil {
		return fmt.Errorf("select due tier subscriptions: %w", err)
	}
	var failures []error
	for _, candidate := range candidates {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		err := s.db.RunTransaction(ctx, func(tx *database.Tx) error { return settleSubscription(tx, candidate) })
		if err != nil {
			failures = append(failures, fmt.Errorf("renew tier subscription %s: %w", candidate.ID, err))
		}
	}
	return errors.Join(failures...)
}

func settleSubscription(tx *database.Tx, candidate model.TierSubscription) error {
	// A refund locks the users before the subscription, so the reverse order here could deadlock.
	if err := user.LockUsers(tx, candidate.UserID, candidate.CreatorID); err != nil {
		return err
	}
	query := selectSubscriptions(tx.DB, candidate.UserID).Scopes(database.ClaimRows).
		Where("tier_subscriptions.id = ?", candidate.ID).Where(dueCondition, tx.Now)
	row, err := database.TakeRow[subscriptionRow](query, "tier subscription", candidate.ID)
	switch {
	case apperror.IsKind(err, apperror.NotFound):
		// Another worker settled it after it was selected.
		return nil
	case err != nil:
		return err
	case !row.WillRenew:
		return lapseSubscription(tx, row)
	}
	return chargeRenewal(tx, row)
}

func chargeRenewal(tx *database.Tx, row subscriptionRow) error {
	_, err := ledger.PayCreator(tx, ledger.Payment{
		BuyerID:       row.UserID,
		CreatorID:     row.CreatorID,
		Source:        api.EarningSourceTier,
		RefID:         row.TierID,
		Price:         row.MonthlyCoins,
		ExpectedPrice: row.MonthlyCoins,
		Activity:      model.Activity{Kind: api.ActivityKindTierRenewed, RefID: row.CreatorID},
	})
	if errors.Is(err, ledger.ErrInsufficientCoins) {
		if err := lapseSubscription(tx, row); err != nil {
			return err
		}
		return activity.CreateItem(tx, model.Activity{
			UserID: row.UserID, Kind: api.ActivityKindTierLapsed, RefID: row.CreatorID, ActorID: &row.CreatorID, Coins: row.MonthlyCoins,
		})
	}
	if err != nil {
		return err
	}

	renewsAt := row.RenewsAt.Add(billingPeriod)
	if !renewsAt.After(tx.Now) {
		// The job did not run for a whole period. The member is not charged for the periods it missed.
		renewsAt = tx.Now.Add(billingPeriod)
	}
	return tx.Model(&model.TierSubscription{ID: row.ID}).Update("renews_at", renewsAt).Error
}

func lapseSubscription(tx *database.Tx, row subscriptionRow) error {
	return tx.Model(&model.TierSubscription{ID: row.ID}).Update("state", api.TierSubscriptionStateLapsed).Error
}
