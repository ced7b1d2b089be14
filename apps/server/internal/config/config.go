// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds the settings that both entry points need.
type Config struct {
	HTTPAddress        string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	PublicBaseURL      string   `env:"PUBLIC_BASE_URL,notEmpty"`
	DatabaseURL        string   `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize   int      `env:"DATABASE_POOL_SIZE" envDefault:"8"`
	RedisURL           string   `env:"REDIS_URL,notEmpty"`
	SessionSecret      string   `env:"SESSION_SECRET,notEmpty"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	GiftBlockedRegions []string `env:"GIFT_BLOCKED_REGIONS"`
	// MetricsAddress is empty if metrics and profiles are not served.
	MetricsAddress string `env:"METRICS_ADDRESS"`
	// PasskeyOrigins may use passkeys in addition to the origin of PublicBaseURL.
	PasskeyOrigins   []string      `env:"PASSKEY_ORIGINS"`
	RequestTimeout   time.Duration `env:"REQUEST_TIMEOUT" envDefault:"30s"`
	StatementTimeout time.Duration `env:"STATEMENT_TIMEOUT" envDefault:"10s"`
	RateLimits       RateLimits
	Apps             Apps
}

// RateLimits holds request limits that are shared by all instances. 0 disables a limit.
type RateLimits struct {
	// WritesPerMinute applies to each user.
	WritesPerMinute int `env:"RATE_LIMIT_WRITES_PER_MINUTE" envDefault:"300"`
	// SignInsPerMinute applies to each IP address.
	SignInsPerMinute int `env:"RATE_LIMIT_SIGN_INS_PER_MINUTE" envDefault:"120"`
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
	if settings.DatabasePoolSize <= 0 || settings.RequestTimeout <= 0 || settings.StatementTimeout <= 0 {
		return Config{}, errors.New("DATABASE_POOL_SIZE, REQUEST_TIMEOUT and STATEMENT_TIMEOUT must be positive")
	}
	if settings.RateLimits.WritesPerMinute < 0 || settings.RateLimits.SignInsPerMinute < 0 {
		return Config{}, errors.New("RATE_LIMIT_WRITES_PER_MINUTE and RATE_LIMIT_SIGN_INS_PER_MINUTE must not be negative")
	}
	return settings, nil
}
