// Package receipt verifies App Store and Play receipts.
package receipt

import (
	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// Purchase is the content of a verified receipt.
type Purchase struct {
	ProductID     string
	TransactionID string
	Quantity      int
}

// Verifier checks that a receipt is authentic and was bought for the account with id userID.
type Verifier interface {
	VerifyReceipt(store api.Store, receipt string, userID uuid.UUID) (Purchase, error)
}
