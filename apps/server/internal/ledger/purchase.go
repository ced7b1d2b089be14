package ledger

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

var coinPacks = []api.CoinPack{
	{ProductID: "coins_20", Coins: 20},
	{ProductID: "coins_100", Coins: 100},
	{ProductID: "coins_500", Coins: 500},
}

// GetPacks returns the store products that credit Coins, smallest first.
func (s *Service) GetPacks() api.CoinPacks {
	return api.CoinPacks{Items: coinPacks}
}

// PurchaseCoins credits a store receipt once. Repeating it returns the current balance.
func (s *Service) PurchaseCoins(ctx context.Context, viewerID uuid.UUID, input api.PurchaseInput) (api.CoinBalance, error) {
	purchase, err := s.verifier.VerifyReceipt(input.Store, input.Receipt, viewerID)
	if err != nil {
		return api.CoinBalance{}, err
	}
	pack, ok := lo.Find(coinPacks, func(pack api.CoinPack) bool { return pack.ProductID == purchase.ProductID })
	if !ok {
		return api.CoinBalance{}, apperror.New(apperror.Invalid, api.ErrorCodeInvalidReceipt,
			"the receipt's productId is not a Coin pack")
	}

	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.CoinBalance, error) {
		row := model.Receipt{
			ID:            uuid.New(),
			UserID:        &viewerID,
			Store:         input.Store,
			TransactionID: purchase.TransactionID,
			ProductID:     purchase.ProductID,
			CreatedAt:     tx.Now,
		}
		isInserted, err := tx.InsertIfAbsent(&row)
		if err != nil {
			return api.CoinBalance{}, err
		}
		if !isInserted {
			return replayPurchase(tx, viewerID, row)
		}
		return appendEntry(tx, model.CoinLedgerEntry{
			ID:     uuid.New(),
			UserID: &viewerID,
			Delta:  pack.Coins * purchase.Quantity,
			Reason: api.LedgerReasonPurchase,
			RefID:  row.ID,
		})
	})
}

func replayPurchase(tx *database.Tx, viewerID uuid.UUID, row model.Receipt) (api.CoinBalance, error) {
	isOwner, err := database.HasRows(tx.Table("receipts").
		Where("store = ? AND transaction_id = ? AND user_id = ?", row.Store, row.TransactionID, viewerID))
	if err != nil {
		return api.CoinBalance{}, err
	}
	if !isOwner {
		return api.CoinBalance{}, apperror.New(apperror.Conflict, api.ErrorCodeReceiptUsed,
			"the receipt was credited to another account")
	}
	return LoadBalance(tx.DB, viewerID)
}
