// Package ledger owns Coin balances and creator Earnings.
package ledger

import (
	"goodturn/server/internal/database"
	"goodturn/server/internal/receipt"
)

// Service implements the Wallet operations.
type Service struct {
	db       *database.DB
	verifier receipt.Verifier
}

// NewService returns a Service.
func NewService(db *database.DB, verifier receipt.Verifier) *Service {
	return &Service{db: db, verifier: verifier}
}
