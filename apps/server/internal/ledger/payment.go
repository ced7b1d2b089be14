package ledger

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// Payment is one spend of Coins on a creator.
type Payment struct {
	// ID becomes the id of the buyer's ledger entry. The zero value generates one.
	ID        uuid.UUID
	BuyerID   uuid.UUID
	CreatorID uuid.UUID
	Source    api.EarningSource
	// RefID is, by Source, the contribution, the Live message or the tier.
	RefID uuid.UUID
	// Price is the current price in Coins, and ExpectedPrice the one that the buyer saw.
	Price         int
	ExpectedPrice int
	// Activity is the creator's item. PayCreator fills UserID, ActorID, Coins and AmountMinor.
	Activity model.Activity
}

// PayCreator debits the buyer, writes the creator's pending earning and Activity item, and returns
// the buyer's new balance. It refuses with self_payment, blocked, not_for_sale, price_changed or
// ErrInsufficientCoins. The caller detects a repeated request.
func PayCreator(tx *database.Tx, payment Payment) (api.CoinBalance, error) {
	if err := authorizePayment(tx, payment); err != nil {
		return api.CoinBalance{}, err
	}
	debit := model.CoinLedgerEntry{
		ID:     cmp.Or(payment.ID, uuid.New()),
		UserID: &payment.BuyerID,
		Delta:  -payment.Price,
		Reason: api.LedgerReason(payment.Source),
		RefID:  payment.RefID,
	}
	balance, err := appendEntry(tx, debit)
	if err != nil {
		return api.CoinBalance{}, err
	}

	earning := model.Earning{
		ID:            uuid.New(),
		CreatorID:     &payment.CreatorID,
		LedgerEntryID: debit.ID,
		SourceType:    payment.Source,
		Coins:         payment.Price,
		AmountMinor:   payment.Price * creatorMinorPerCoin,
		Currency:      Currency,
		State:         api.EarningStatePending,
		CreatedAt:     tx.Now,
	}
	if err := tx.Create(&earning).Error; err != nil {
		return api.CoinBalance{}, fmt.Errorf("insert earning of creator %s: %w", payment.CreatorID, err)
	}

	item := payment.Activity
	item.UserID, item.ActorID = payment.CreatorID, &payment.BuyerID
	item.Coins, item.AmountMinor = earning.Coins, earning.AmountMinor
	return balance, activity.CreateItem(tx, item)
}

func authorizePayment(tx *database.Tx, payment Payment) error {
	if payment.BuyerID == payment.CreatorID {
		return apperror.New(apperror.Conflict, api.ErrorCodeSelfPayment, "the buyer and the creator are the same user")
	}
	// Shared locks let payments run concurrently, while a block, suspension or deletion of either user
	// waits for the commit. The next statement takes a new snapshot, so it sees one that came first.
	userIDs := model.UUIDArray{payment.BuyerID, payment.CreatorID}
	if err := tx.Exec("SELECT FROM users WHERE id = ANY(?) ORDER BY id FOR SHARE", userIDs).Error; err != nil {
		return fmt.Errorf("lock users %v: %w", userIDs, err)
	}

	type creatorRow struct {
		CreatorStatus api.CreatorStatus
		IsUnblocked   bool
	}
	query := tx.Table("users").Where("id = ?", payment.CreatorID).
		Select("creator_status, "+visibility.UserCondition+" AS is_unblocked", visibility.BindViewer(payment.BuyerID))
	creator, err := database.TakeRow[creatorRow](query, "user", payment.CreatorID)
	switch {
	case err != nil:
		return err
	case !creator.IsUnblocked:
		return apperror.New(apperror.Forbidden, api.ErrorCodeBlocked, "a block prevents payments to user %s", payment.CreatorID)
	case creator.CreatorStatus != api.CreatorStatusEligible:
		return apperror.New(apperror.Conflict, api.ErrorCodeNotForSale, "user %s is not an eligible creator", payment.CreatorID)
	case payment.Price != payment.ExpectedPrice:
		return apperror.New(apperror.Conflict, api.ErrorCodePriceChanged,
			"the price is %d, but expectedPrice is %d", payment.Price, payment.ExpectedPrice)
	}
	return nil
}
