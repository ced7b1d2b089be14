package receipt

import (
	"crypto/rsa"
	"crypto/x509"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/config"
)

// Config holds the stores' public keys. A store whose key is empty is unavailable.
type Config struct {
	// AppStoreRootCertificate is Apple's root certificate as base64-encoded DER.
	AppStoreRootCertificate string `env:"APP_STORE_ROOT_CERTIFICATE"`
	// AppStoreEnvironment is the only environment whose transactions are accepted.
	AppStoreEnvironment string `env:"APP_STORE_ENVIRONMENT" envDefault:"Production"`
	// PlayStorePublicKey is the app's RSA licensing key as base64-encoded DER.
	PlayStorePublicKey string `env:"PLAY_STORE_PUBLIC_KEY"`
}

// StoreVerifier is the production Verifier. It checks signatures offline, so it does not see a
// refund that a store grants after it signed the receipt.
type StoreVerifier struct {
	apps                config.Apps
	appStoreEnvironment string
	appStoreRoots       *x509.CertPool
	playStoreKey        *rsa.PublicKey
}

// NewStoreVerifier returns a StoreVerifier for the builds that apps identifies.
func NewStoreVerifier(settings Config, apps config.Apps) (*StoreVerifier, error) {
	verifier := &StoreVerifier{apps: apps, appStoreEnvironment: settings.AppStoreEnvironment}
	if settings.AppStoreRootCertificate != "" {
		root, err := parseCertificate(settings.AppStoreRootCertificate)
		if err != nil {
			return nil, fmt.Errorf("parse APP_STORE_ROOT_CERTIFICATE: %w", err)
		}
		verifier.appStoreRoots = newCertificatePool(root)
	}
	if settings.PlayStorePublicKey != "" {
		key, err := parseRSAPublicKey(settings.PlayStorePublicKey)
		if err != nil {
			return nil, fmt.Errorf("parse PLAY_STORE_PUBLIC_KEY: %w", err)
		}
		verifier.playStoreKey = key
	}
	return verifier, nil
}

// VerifyReceipt implements Verifier.
func (v *StoreVerifier) VerifyReceipt(store api.Store, receipt string, userID uuid.UUID) (Purchase, error) {
	var purchase Purchase
	var err error
	switch {
	case store == api.StoreAppStore && v.appStoreRoots != nil:
		purchase, err = v.verifyAppStoreReceipt(receipt, userID)
	case store == api.StorePlayStore && v.playStoreKey != nil:
		purchase, err = v.verifyPlayStoreReceipt(receipt, userID)
	default:
		return Purchase{}, apperror.New(apperror.Unavailable, api.ErrorCodePurchasesUnavailable,
			"no verification key is configured for store %s", store)
	}
	if err != nil {
		return Purchase{}, apperror.New(apperror.Invalid, api.ErrorCodeInvalidReceipt, "%s receipt: %v", store, err)
	}
	return purchase, nil
}
