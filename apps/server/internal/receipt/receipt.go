// Package receipt verifies App Store and Play receipts.
package receipt

import (
	"errors"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

// maxQuantity bounds the Coins that one receipt can credit.
const maxQuantity = 1000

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

func newPurchase(productID, transactionID string, quantity int) (Purchase, error) {
	switch {
	case productID == "":
		return Purchase{}, errors.New("productId is empty")
	case transactionID == "":
		return Purchase{}, errors.New("transaction id is empty")
	case quantity < 1 || quantity > maxQuantity:
		return Purchase{}, fmt.Errorf("quantity is %d, expected 1 to %d", quantity, maxQuantity)
	}
	return Purchase{ProductID: productID, TransactionID: transactionID, Quantity: quantity}, nil
}
