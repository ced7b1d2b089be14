package receipt_test

import (
	"crypto"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha1"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/json"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/config"
	"goodturn/server/internal/receipt"
)

var (
	buyerID = uuid.MustParse("7b1d6c0e-3f55-4a8e-9d21-5c4f0a6b8e13")
	apps    = config.Apps{IOSBundleID: "app.goodturn.ios", AndroidPackageName: "app.goodturn.android"}

	// signedAt is in the past, so every generated certificate has expired by the time a test runs.
	signedAt = time.Date(2024, time.March, 1, 0, 0, 0, 0, time.UTC)

	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}

	expectedPurchase = receipt.Purchase{ProductID: "coins_100", TransactionID: "2000001", Quantity: 1}
)

// fields overrides the fields of a valid receipt's payload.
type fields = map[string]any

// keyPair is a certificate and its private key.
type keyPair struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// issueCertificate returns a self-signed certificate if issuer is nil.
func issueCertificate(issuer *keyPair, isCA bool, markerOIDs ...asn1.ObjectIdentifier) keyPair {
	key := lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: uuid.NewString()},
		NotBefore:             signedAt.Add(-time.Hour),
		NotAfter:              signedAt.Add(time.Hour),
		BasicConstraintsValid: true,
		IsCA:                  isCA,
	}
	for _, markerOID := range markerOIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: markerOID, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &keyPair{certificate: template, key: key}
	}
	der := lo.Must(x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key))
	return keyPair{certificate: lo.Must(x509.ParseCertificate(der)), key: key}
}

// storeSigner signs receipts in both stores' formats with generated keys.
type storeSigner struct {
	root, intermediate, leaf keyPair
	playKey                  *rsa.PrivateKey
}

var getPlayKey = sync.OnceValue(func() *rsa.PrivateKey { return lo.Must(rsa.GenerateKey(rand.Reader, 2048)) })

func newStoreSigner() storeSigner {
	root := issueCertificate(nil, true)
	intermediate := issueCertificate(&root, true, intermediateOID)
	leaf := issueCertificate(&intermediate, false, leafOID)
	return storeSigner{root: root, intermediate: intermediate, leaf: leaf, playKey: getPlayKey()}
}

func (s storeSigner) newVerifier() receipt.Verifier {
	return lo.Must(receipt.NewStoreVerifier(receipt.Config{
		AppStoreRootCertificate: base64.StdEncoding.EncodeToString(s.root.certificate.Raw),
		AppStoreEnvironment:     "Production",
		PlayStorePublicKey:      encodePublicKey(s.playKey.Public()),
	}, apps))
}

func (s storeSigner) newAppStoreToken(method jwt.SigningMethod, overrides fields) *jwt.Token {
	token := jwt.NewWithClaims(method, jwt.MapClaims(lo.Assign(fields{
		"transactionId":   expectedPurchase.TransactionID,
		"productId":       expectedPurchase.ProductID,
		"quantity":        expectedPurchase.Quantity,
		"bundleId":        apps.IOSBundleID,
		"environment":     "Production",
		"appAccountToken": buyerID,
		"signedDate":      signedAt.UnixMilli(),
	}, overrides)))
	token.Header["x5c"] = [][]byte{s.leaf.certificate.Raw, s.intermediate.certificate.Raw, s.root.certificate.Raw}
	return token
}

func (s storeSigner) signAppStoreReceipt(overrides fields) string {
	return lo.Must(s.newAppStoreToken(jwt.SigningMethodES256, overrides).SignedString(s.leaf.key))
}

func (s storeSigner) signPlayStoreReceipt(overrides fields) string {
	originalJSON := lo.Must(json.Marshal(lo.Assign(fields{
		"purchaseToken":       expectedPurchase.TransactionID,
		"productId":           expectedPurchase.ProductID,
		"purchaseState":       0,
		"packageName":         apps.AndroidPackageName,
		"obfuscatedAccountId": buyerID,
	}, overrides)))
	digest := sha1.Sum(originalJSON)
	signature := lo.Must(rsa.SignPKCS1v15(nil, s.playKey, crypto.SHA1, digest[:]))
	return string(lo.Must(json.Marshal(fields{"originalJson": string(originalJSON), "signature": signature})))
}

func encodePublicKey(key crypto.PublicKey) string {
	return base64.StdEncoding.EncodeToString(lo.Must(x509.MarshalPKIXPublicKey(key)))
}

func assertInvalidReceipt(t *testing.T, err error, expectedCause string) {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, api.ErrorCodeInvalidReceipt, refusal.Code)
	assert.Contains(t, refusal.Message, expectedCause)
}
