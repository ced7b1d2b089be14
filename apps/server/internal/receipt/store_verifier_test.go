package receipt_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/receipt"
)

var stores = []api.Store{api.StoreAppStore, api.StorePlayStore}

func TestDevelopmentReceiptIsRefused(t *testing.T) {
	t.Parallel()
	verifier := newStoreSigner().newVerifier()
	for _, store := range stores {
		_, err := verifier.VerifyReceipt(store, "coins_100:2000001", buyerID)

		assertInvalidReceipt(t, err, string(store))
	}
}

func TestInvalidStoreKeyErrorNamesCause(t *testing.T) {
	t.Parallel()
	for expectedCause, settings := range map[string]receipt.Config{
		"APP_STORE_ROOT_CERTIFICATE": {AppStoreRootCertificate: "not base64"},
		"PLAY_STORE_PUBLIC_KEY":      {PlayStorePublicKey: "AAAA"},
		"expected RSA":               {PlayStorePublicKey: encodePublicKey(newStoreSigner().leaf.key.Public())},
	} {
		_, err := receipt.NewStoreVerifier(settings, apps)

		assert.ErrorContains(t, err, expectedCause)
	}
}

// FuzzVerifyReceipt checks that every input is either refused as invalid or is the signed purchase.
func FuzzVerifyReceipt(f *testing.F) {
	signer := newStoreSigner()
	verifier := signer.newVerifier()
	f.Add(signer.signAppStoreReceipt(nil))
	f.Add(signer.signPlayStoreReceipt(nil))
	f.Add("null")
	f.Add("e30.e30.")

	f.Fuzz(func(t *testing.T, payload string) {
		for _, store := range stores {
			if actualPurchase, err := verifier.VerifyReceipt(store, payload, buyerID); err != nil {
				assertInvalidReceipt(t, err, string(store))
			} else {
				assert.Equal(t, expectedPurchase, actualPurchase)
			}
		}
	})
}
