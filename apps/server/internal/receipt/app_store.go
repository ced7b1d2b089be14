package receipt

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
)

// appStoreChainLength counts the leaf, the intermediate and the root in the x5c header.
const appStoreChainLength = 3

// Apple's root also signs certificates for other purposes. These extensions mark the ones that sign
// App Store transactions.
var (
	leafMarkerOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateMarkerOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// appStoreTransaction is the payload of a signed transaction. Its dates are Unix milliseconds.
type appStoreTransaction struct {
	jwt.RegisteredClaims
	TransactionID   string    `json:"transactionId"`
	BundleID        string    `json:"bundleId"`
	Environment     string    `json:"environment"`
	AppAccountToken uuid.UUID `json:"appAccountToken"`
	ProductID       string    `json:"productId"`
	Quantity        int       `json:"quantity"`
	SignedDate      int64     `json:"signedDate"`
	RevocationDate  *int64    `json:"revocationDate"`
}

func (v *StoreVerifier) verifyAppStoreReceipt(receipt string, userID uuid.UUID) (Purchase, error) {
	var transaction appStoreTransaction
	_, err := jwt.ParseWithClaims(receipt, &transaction, func(token *jwt.Token) (any, error) {
		leaf, err := v.verifyCertificateChain(token, time.UnixMilli(transaction.SignedDate))
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))

	switch {
	case err != nil:
		return Purchase{}, err
	case transaction.BundleID != v.apps.IOSBundleID:
		return Purchase{}, fmt.Errorf("bundleId is %q, expected %q", transaction.BundleID, v.apps.IOSBundleID)
	case transaction.Environment != v.appStoreEnvironment:
		return Purchase{}, fmt.Errorf("environment is %q, expected %q", transaction.Environment, v.appStoreEnvironment)
	case transaction.AppAccountToken != userID:
		return Purchase{}, fmt.Errorf("appAccountToken is not the id of user %s", userID)
	case transaction.RevocationDate != nil:
		return Purchase{}, errors.New("revocationDate is set")
	}
	return newPurchase(transaction.ProductID, transaction.TransactionID, transaction.Quantity)
}

// verifyCertificateChain returns the leaf of the x5c header if it chains to the configured root. The
// header's own root is ignored. Validity is checked at signedAt, so that a receipt can be restored
// after its leaf expires.
func (v *StoreVerifier) verifyCertificateChain(token *jwt.Token, signedAt time.Time) (*x509.Certificate, error) {
	elements, isArray := token.Header["x5c"].([]any)
	chain, hasOnlyStrings := lo.FromAnySlice[string](elements)
	if !isArray || !hasOnlyStrings || len(chain) != appStoreChainLength {
		return nil, fmt.Errorf("header x5c must hold %d certificates", appStoreChainLength)
	}
	leaf, err := parseMarkedCertificate(chain[0], leafMarkerOID)
	if err != nil {
		return nil, fmt.Errorf("parse leaf certificate: %w", err)
	}
	intermediate, err := parseMarkedCertificate(chain[1], intermediateMarkerOID)
	if err != nil {
		return nil, fmt.Errorf("parse intermediate certificate: %w", err)
	}
	_, err = leaf.Verify(x509.VerifyOptions{
		Roots:         v.appStoreRoots,
		Intermediates: newCertificatePool(intermediate),
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, fmt.Errorf("verify certificate chain: %w", err)
	}
	return leaf, nil
}

func parseMarkedCertificate(encoded string, markerOID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	certificate, err := parseCertificate(encoded)
	if err != nil {
		return nil, err
	}
	isMarker := func(extension pkix.Extension) bool { return extension.Id.Equal(markerOID) }
	if !slices.ContainsFunc(certificate.Extensions, isMarker) {
		return nil, fmt.Errorf("extension %s is missing", markerOID)
	}
	return certificate, nil
}

func parseCertificate(encoded string) (*x509.Certificate, error) {
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	return x509.ParseCertificate(der)
}

func newCertificatePool(certificate *x509.Certificate) *x509.CertPool {
	pool := x509.NewCertPool()
	pool.AddCert(certificate)
	return pool
}
