// Package config reads and validates the server's environment variables.
package config

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds the settings that both entry points need.
type Config struct {
	HTTPAddress        string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	PublicBaseURL      string   `env:"PUBLIC_BASE_URL,notEmpty"`
	DatabaseURL        string   `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize   int      `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL           string   `env:"REDIS_URL,notEmpty"`
	SessionSecret      string   `env:"SESSION_SECRET,notEmpty"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	GiftBlockedRegions []string `env:"GIFT_BLOCKED_REGIONS"`
	Apps               Apps
}

// Apps identifies the store builds, for association files, passkeys and receipts.
type Apps struct {
	AppleTeamID        string `env:"APPLE_TEAM_ID"`
	IOSBundleID        string `env:"IOS_BUNDLE_ID" envDefault:"app.goodturn"`
	AndroidPackageName string `env:"ANDROID_PACKAGE_NAME" envDefault:"app.goodturn"`
	// AndroidFingerprints are the signing certificates' SHA-256 digests in colon-separated hex.
	AndroidFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}

// Parse reads a Config from environment and validates it.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	settings.PublicBaseURL = strings.TrimRight(settings.PublicBaseURL, "/")
	if baseURL, err := url.Parse(settings.PublicBaseURL); err != nil || baseURL.Host == "" {
		return Config{}, fmt.Errorf("PUBLIC_BASE_URL %q is not an absolute URL", settings.PublicBaseURL)
	}
	if len(settings.SessionSecret) < minSecretLength {
		return Config{}, fmt.Errorf("SESSION_SECRET must have at least %d characters", minSecretLength)
	}
	return settings, nil
}
