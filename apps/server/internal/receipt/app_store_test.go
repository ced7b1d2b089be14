package receipt_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
)

func TestAppStoreReceiptIsAcceptedAfterItsLeafExpires(t *testing.T) {
	t.Parallel()
	signer := newStoreSigner()

	actualPurchase, err := signer.newVerifier().VerifyReceipt(api.StoreAppStore, signer.signAppStoreReceipt(nil), buyerID)

	require.NoError(t, err)
	assert.Equal(t, expectedPurchase, actualPurchase)
}

func TestAppStoreReceiptWithInvalidFieldIsRefused(t *testing.T) {
	t.Parallel()
	signer := newStoreSigner()
	for expectedCause, overrides := range map[string]fields{
		"bundleId":         {"bundleId": "app.other"},
		"environment":      {"environment": "Sandbox"},
		"appAccountToken":  {"appAccountToken": uuid.New()},
		"revocationDate":   {"revocationDate": signedAt.UnixMilli()},
		"productId":        {"productId": nil},
		"transaction id":   {"transactionId": nil},
		"quantity is -1":   {"quantity": -1},
		"quantity is 1001": {"quantity": 1001},
		"has expired":      {"signedDate": signedAt.Add(2 * time.Hour).UnixMilli()},
	} {
		_, err := signer.newVerifier().VerifyReceipt(api.StoreAppStore, signer.signAppStoreReceipt(overrides), buyerID)

		assertInvalidReceipt(t, err, expectedCause)
	}
}

func TestAppStoreReceiptFromUntrustedSignerIsRefused(t *testing.T) {
	t.Parallel()
	for expectedCause, modifySigner := range map[string]func(*storeSigner){
		"unknown authority":    func(signer *storeSigner) { *signer = newStoreSigner() },
		"signature is invalid": func(signer *storeSigner) { signer.leaf.key = newStoreSigner().leaf.key },
		leafOID.String():       func(signer *storeSigner) { signer.leaf = issueCertificate(&signer.intermediate, false) },
		intermediateOID.String(): func(signer *storeSigner) {
			signer.intermediate = issueCertificate(&signer.root, true)
			signer.leaf = issueCertificate(&signer.intermediate, false, leafOID)
		},
	} {
		signer := newStoreSigner()
		verifier := signer.newVerifier()
		modifySigner(&signer)

		_, err := verifier.VerifyReceipt(api.StoreAppStore, signer.signAppStoreReceipt(nil), buyerID)

		assertInvalidReceipt(t, err, expectedCause)
	}
}

func TestUnsignedAppStoreReceiptIsRefused(t *testing.T) {
	t.Parallel()
	signer := newStoreSigner()
	payload := lo.Must(signer.newAppStoreToken(jwt.SigningMethodNone, nil).SignedString(jwt.UnsafeAllowNoneSignatureType))

	_, err := signer.newVerifier().VerifyReceipt(api.StoreAppStore, payload, buyerID)

	assertInvalidReceipt(t, err, "signing method none")
}

func TestAppStoreReceiptWithoutCertificateChainIsRefused(t *testing.T) {
	t.Parallel()
	signer := newStoreSigner()
	token := signer.newAppStoreToken(jwt.SigningMethodES256, nil)
	delete(token.Header, "x5c")

	_, err := signer.newVerifier().VerifyReceipt(api.StoreAppStore, lo.Must(token.SignedString(signer.leaf.key)), buyerID)

	assertInvalidReceipt(t, err, "x5c")
}
