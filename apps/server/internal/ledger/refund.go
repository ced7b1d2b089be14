package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
)

// reversedPayment is a buyer's debit whose earning has been reversed.
type reversedPayment struct {
	EntryID    uuid.UUID
	BuyerID    uuid.UUID
	CreatorID  uuid.UUID
	SourceType api.EarningSource
	RefID      uuid.UUID
	Coins      int
}

// RefundContribution refunds the pending unlocks of a contribution that staff removed. The caller
// holds the lock on the contribution's row.
func RefundContribution(tx *database.Tx, contributionID uuid.UUID) error {
	return refundPayments(tx, `earnings.creator_id = (SELECT author_id FROM contributions WHERE id = ?)
		AND debit.reason = 'unlock' AND debit.ref_id = ?`, contributionID, contributionID)
}

// RefundCommunityPosts refunds the pending unlocks of the posts in a community that is about to be
// deleted with its owner's account. It skips the owner, who would forfeit the Coins. The caller holds
// the locks on the posts' rows.
func RefundCommunityPosts(tx *database.Tx, communityID uuid.UUID) error {
	return refundPayments(tx, `debit.reason = 'unlock'
		AND (earnings.creator_id, debit.ref_id) IN (SELECT author_id, id FROM contributions WHERE community_id = ?)
		AND debit.user_id <> (SELECT owner_id FROM communities WHERE id = ?)`, communityID, communityID)
}

// RefundBlockedBuyer refunds the pending unlocks and membership payments of a buyer whom the creator
// blocked. It does nothing if there are none, so every block can call it.
func RefundBlockedBuyer(tx *database.Tx, creatorID, buyerID uuid.UUID) error {
	if err := user.LockUsers(tx, creatorID, buyerID); err != nil {
		return err
	}
	return refundPayments(tx, "earnings.creator_id = ? AND debit.user_id = ?", creatorID, buyerID)
}

// RefundAllBuyers refunds the pending unlocks and membership payments of a creator whose account is
// about to be deleted.
func RefundAllBuyers(tx *database.Tx, creatorID uuid.UUID) error {
	if err := user.LockUsers(tx, creatorID); err != nil {
		return err
	}
	return refundPayments(tx, "earnings.creator_id = ?", creatorID)
}

// refundPayments refunds the pending payments that match condition, which reads earnings and debit.
// Gifts are final. Sorting by buyer locks the wallets in id order.
func refundPayments(tx *database.Tx, condition string, arguments ...any) error {
	var payments []reversedPayment
	err := tx.Raw(`
		WITH reversed AS (
			UPDATE earnings SET state = 'reversed'
			FROM coin_ledger_entries AS debit
			WHERE debit.id = earnings.ledger_entry_id AND debit.user_id IS NOT NULL
				AND earnings.state = 'pending' AND earnings.source_type <> 'gift' AND `+condition+`
			RETURNING debit.id AS entry_id, debit.user_id AS buyer_id, debit.ref_id,
				earnings.creator_id, earnings.source_type, earnings.coins)
		SELECT * FROM reversed ORDER BY buyer_id`, arguments...).Scan(&payments).Error
	if err != nil {
		return fmt.Errorf("reverse pending earnings for %v: %w", arguments, err)
	}
	getBuyerID := func(payment reversedPayment) uuid.UUID { return payment.BuyerID }
	for _, buyerPayments := range lo.PartitionBy(payments, getBuyerID) {
		if err := refundBuyer(tx, buyerPayments[0].BuyerID, buyerPayments); err != nil {
			return err
		}
	}
	return nil
}

func refundBuyer(tx *database.Tx, buyerID uuid.UUID, payments []reversedPayment) error {
	// The item names neither the creator nor the contribution: the buyer can no longer see them, and
	// a reference would hide the item too.
	item := model.Activity{UserID: buyerID, Kind: api.ActivityKindRefund, RefID: buyerID}
	for _, payment := range payments {
		credit := model.CoinLedgerEntry{
			ID: uuid.New(), UserID: &buyerID, Delta: payment.Coins, Reason: api.LedgerReasonRefund, RefID: payment.EntryID,
		}
		if _, err := appendEntry(tx, credit); err != nil {
			return err
		}
		if err := revokeAccess(tx, payment); err != nil {
			return fmt.Errorf("revoke access bought by ledger entry %s: %w", payment.EntryID, err)
		}
		item.Coins += payment.Coins
	}
	return activity.CreateItem(tx, item)
}

func revokeAccess(tx *database.Tx, payment reversedPayment) error {
	if payment.SourceType == api.EarningSourceUnlock {
		return tx.Where("user_id = ? AND contribution_id = ?", payment.BuyerID, payment.RefID).Delete(&model.Unlock{}).Error
	}
	return tx.Model(&model.TierSubscription{}).
		Where("user_id = ? AND creator_id = ? AND state = 'active'", payment.BuyerID, payment.CreatorID).
		Updates(map[string]any{"state": api.TierSubscriptionStateLapsed, "renews_at": tx.Now}).Error
}
