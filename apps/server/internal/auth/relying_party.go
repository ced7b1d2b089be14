package auth

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"net"
	"net/url"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/config"
)

// configureRelyingParty enables passkeys for the host of PUBLIC_BASE_URL, unless that is an IP
// address, which WebAuthn does not allow.
func (s *Service) configureRelyingParty(settings config.Config) error {
	baseURL, err := url.Parse(settings.PublicBaseURL)
	if err != nil {
		return fmt.Errorf("parse PUBLIC_BASE_URL: %w", err)
	}
	if net.ParseIP(baseURL.Hostname()) != nil {
		return nil
	}
	androidOrigins, err := buildAndroidOrigins(settings.Apps.AndroidFingerprints)
	if err != nil {
		return err
	}
	timeout := webauthn.TimeoutConfig{Timeout: challengeLifetime}
	s.relyingParty, err = webauthn.New(&webauthn.Config{
		RPID:            baseURL.Hostname(),
		RPDisplayName:   "Goodturn",
		RPOrigins:       append([]string{baseURL.Scheme + "://" + baseURL.Host}, settings.PasskeyOrigins...),
		RPOpaqueOrigins: androidOrigins,
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: new(true),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
		Timeouts: webauthn.TimeoutsConfig{Login: timeout, Registration: timeout},
		// No extension output is read, so one that a client adds must not fail the ceremony.
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
	})
	if err != nil {
		return fmt.Errorf("configure passkeys from PUBLIC_BASE_URL and PASSKEY_ORIGINS: %w", err)
	}
	return nil
}

func (s *Service) requireRelyingParty() error {
	if s.relyingParty == nil {
		return apperror.New(apperror.Unavailable, api.ErrorCodeServiceUnavailable,
			"passkeys require a domain name in PUBLIC_BASE_URL")
	}
	return nil
}

// buildAndroidOrigins returns the origin that Android reports for each signing certificate.
func buildAndroidOrigins(fingerprints []string) ([]string, error) {
	origins := make([]string, len(fingerprints))
	for index, fingerprint := range fingerprints {
		digest, err := hex.DecodeString(strings.ReplaceAll(fingerprint, ":", ""))
		if err != nil || len(digest) != sha256.Size {
			return nil, fmt.Errorf("ANDROID_CERTIFICATE_FINGERPRINTS entry %q is not a hex SHA-256 digest", fingerprint)
		}
		origins[index] = "android:apk-key-hash:" + base64.RawURLEncoding.EncodeToString(digest)
	}
	return origins, nil
}
