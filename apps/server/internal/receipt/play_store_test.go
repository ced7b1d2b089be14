package receipt_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
)

func TestPlayStoreReceiptWithoutQuantityIsOnePack(t *testing.T) {
	t.Parallel()
	signer := newStoreSigner()

	actualPurchase, err := signer.newVerifier().VerifyReceipt(api.StorePlayStore, signer.signPlayStoreReceipt(nil), buyerID)

	require.NoError(t, err)
	assert.Equal(t, expectedPurchase, actualPurchase)
}

func TestPlayStoreReceiptWithInvalidFieldIsRefused(t *testing.T) {
	t.Parallel()
	signer := newStoreSigner()
	for expectedCause, overrides := range map[string]fields{
		"purchaseState":          {"purchaseState": nil},
		"purchaseState is not 0": {"purchaseState": 4},
		"packageName":            {"packageName": "app.other"},
		"obfuscatedAccountId":    {"obfuscatedAccountId": uuid.New()},
		"transaction id":         {"purchaseToken": ""},
		"quantity is 0":          {"quantity": 0},
		"decode originalJson":    {"quantity": "one"},
	} {
		_, err := signer.newVerifier().VerifyReceipt(api.StorePlayStore, signer.signPlayStoreReceipt(overrides), buyerID)

		assertInvalidReceipt(t, err, expectedCause)
	}
}

func TestPlayStoreReceiptModifiedAfterSigningIsRefused(t *testing.T) {
	t.Parallel()
	signer := newStoreSigner()
	payload := strings.Replace(signer.signPlayStoreReceipt(nil), "coins_100", "coins_500", 1)

	_, err := signer.newVerifier().VerifyReceipt(api.StorePlayStore, payload, buyerID)

	assertInvalidReceipt(t, err, "verify signature")
}
