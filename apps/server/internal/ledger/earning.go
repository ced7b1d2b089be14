package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

const (
	// Currency is the currency of all Earnings. Amounts are in its minor unit, the cent.
	Currency = "USD"
	// HoldPeriod is how long an earning stays pending, and therefore refundable.
	HoldPeriod = 14 * 24 * time.Hour

	// creatorMinorPerCoin is 70% of a Coin's value of 10 cents.
	creatorMinorPerCoin = 7
	releaseBatchSize    = 1000
)

// ReleaseEarnings is the periodic job that makes earnings available after HoldPeriod.
func (s *Service) ReleaseEarnings(ctx context.Context) error {
	db, cutoff := s.db.WithContext(ctx), s.db.Now().Add(-HoldPeriod)
	for {
		dueIDs := db.Table("earnings").Select("id").Scopes(database.ClaimRows).
			Where("state = 'pending' AND created_at <= ?", cutoff).Limit(releaseBatchSize)
		result := db.Model(&model.Earning{}).Where("id = ANY(ARRAY(?))", dueIDs).Update("state", api.EarningStateAvailable)
		if result.Error != nil {
			return fmt.Errorf("release earnings created before %s: %w", cutoff, result.Error)
		}
		if result.RowsAffected < releaseBatchSize {
			return nil
		}
	}
}

// ReserveEarnings assigns the creator's available earnings to a payout and returns their sum. The
// caller inserts the payout in the same transaction.
func ReserveEarnings(tx *database.Tx, creatorID, payoutID uuid.UUID) (amountMinor int, err error) {
	err = tx.Raw(`
		WITH reserved AS (
			UPDATE earnings SET payout_id = ?
			WHERE creator_id = ? AND state = 'available' AND payout_id IS NULL
			RETURNING amount_minor)
		SELECT coalesce(sum(amount_minor), 0) FROM reserved`, payoutID, creatorID).Scan(&amountMinor).Error
	if err != nil {
		return 0, fmt.Errorf("reserve earnings of creator %s: %w", creatorID, err)
	}
	return amountMinor, nil
}

// SettleEarnings marks a paid payout's earnings as paid, and cancels a failed payout's reservation.
func SettleEarnings(tx *database.Tx, payoutID uuid.UUID, outcome api.PayoutOutcome) error {
	columns := map[string]any{"state": api.EarningStatePaid}
	if outcome == api.PayoutOutcomeFailed {
		columns = map[string]any{"payout_id": nil}
	}
	if err := tx.Model(&model.Earning{}).Where("payout_id = ?", payoutID).Updates(columns).Error; err != nil {
		return fmt.Errorf("settle earnings of payout %s as %s: %w", payoutID, outcome, err)
	}
	return nil
}
