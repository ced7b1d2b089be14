package fakes

import (
	"strings"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/receipt"
)

// ReceiptVerifier is a receipt.Verifier that accepts the unsigned form "PRODUCT_ID:TRANSACTION_ID".
type ReceiptVerifier struct{}

// VerifyReceipt implements receipt.Verifier.
func (ReceiptVerifier) VerifyReceipt(_ api.Store, payload string, _ uuid.UUID) (receipt.Purchase, error) {
	productID, transactionID, _ := strings.Cut(payload, ":")
	if productID == "" || transactionID == "" {
		return receipt.Purchase{}, apperror.New(apperror.Invalid, api.ErrorCodeInvalidReceipt,
			"receipt must have the form PRODUCT_ID:TRANSACTION_ID")
	}
	return receipt.Purchase{ProductID: productID, TransactionID: transactionID, Quantity: 1}, nil
}
