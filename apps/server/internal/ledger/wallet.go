package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// ErrInsufficientCoins refuses a debit that exceeds the balance. The debit writes nothing, so the
// transaction can continue.
var ErrInsufficientCoins error = apperror.New(apperror.Conflict, api.ErrorCodeInsufficientCoins, "Not enough Coins")

// The named parameters are the fields of a model.CoinLedgerEntry.
var (
	creditStatement = buildEntryStatement(`
		INSERT INTO wallets (user_id, balance) VALUES (@UserID, @Delta)
		ON CONFLICT (user_id) DO UPDATE SET balance = wallets.balance + excluded.balance`)
	debitStatement = buildEntryStatement(`
		UPDATE wallets SET balance = balance + @Delta WHERE user_id = @UserID AND balance + @Delta >= 0`)
)

// GetBalance returns the viewer's Coin balance.
func (s *Service) GetBalance(ctx context.Context, viewerID uuid.UUID) (api.CoinBalance, error) {
	return LoadBalance(s.db.WithContext(ctx), viewerID)
}

// LoadBalance returns 0 for a user who has no wallet row yet.
func LoadBalance(db *gorm.DB, userID uuid.UUID) (api.CoinBalance, error) {
	var balance api.CoinBalance
	if err := db.Raw("SELECT balance FROM wallets WHERE user_id = ?", userID).Scan(&balance).Error; err != nil {
		return api.CoinBalance{}, fmt.Errorf("select balance of user %s: %w", userID, err)
	}
	return balance, nil
}

// appendEntry is the only writer of wallets and ledger entries. It returns the new balance.
func appendEntry(tx *database.Tx, entry model.CoinLedgerEntry) (api.CoinBalance, error) {
	entry.CreatedAt = tx.Now
	statement := creditStatement
	if entry.Delta < 0 {
		statement = debitStatement
	}
	var balance api.CoinBalance
	result := tx.Raw(statement, entry).Scan(&balance)
	switch {
	case database.IsUniqueViolation(result.Error, "coin_ledger_entries_pkey"):
		return balance, apperror.NewIDConflict("payment", entry.ID)
	case result.Error != nil:
		return balance, fmt.Errorf("append ledger entry of %d coins for user %s: %w", entry.Delta, entry.UserID, result.Error)
	case result.RowsAffected == 0:
		return balance, ErrInsufficientCoins
	}
	return balance, nil
}

// buildEntryStatement inserts the ledger entry if, and only if, walletWrite changes a row.
func buildEntryStatement(walletWrite string) string {
	return `WITH wallet AS (` + walletWrite + ` RETURNING user_id, balance),
		entry AS (
			INSERT INTO coin_ledger_entries (id, user_id, delta, reason, ref_id, created_at)
			SELECT @ID, user_id, @Delta, @Reason, @RefID, @CreatedAt FROM wallet)
		SELECT balance FROM wallet`
}
