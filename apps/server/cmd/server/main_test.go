package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func newMinimalEnvironment() map[string]string {
	return map[string]string{
		"PUBLIC_BASE_URL":      "https://goodturn.example.com",
		"DATABASE_URL":         "postgres://localhost/goodturn",
		"REDIS_URL":            "redis://localhost",
		"SESSION_SECRET":       "7f3c9a1e5b8d2046c1a9e7b3f5d80264",
		"SMTP_URL":             "smtp://localhost:25",
		"MAIL_FROM":            "codes@example.com",
		"S3_BUCKET":            "media",
		"S3_ACCESS_KEY_ID":     "id",
		"S3_SECRET_ACCESS_KEY": "key",
	}
}

func TestMinimalEnvironmentIsAccepted(t *testing.T) {
	t.Parallel()

	_, err := loadDependencies(newMinimalEnvironment())

	assert.NoError(t, err)
}

func TestErrorNamesMissingVariable(t *testing.T) {
	t.Parallel()
	for name := range newMinimalEnvironment() {
		environment := newMinimalEnvironment()
		delete(environment, name)

		_, err := loadDependencies(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestWeakSecretIsRefused(t *testing.T) {
	t.Parallel()
	for _, secret := range []string{"7f3c9a1e5b8d2046", strings.Repeat("ab", 32), "development-only-secret-0123456789abcdef"} {
		environment := newMinimalEnvironment()
		environment["SESSION_SECRET"] = secret

		_, err := loadDependencies(environment)

		assert.ErrorContains(t, err, "SESSION_SECRET", secret)
	}
}

func TestInvalidArgumentsReturnUsage(t *testing.T) {
	t.Parallel()
	for _, arguments := range [][]string{{}, {"start"}, {"grant-staff"}, {"serve", "extra"}} {
		assert.ErrorIs(t, runCommand(t.Context(), arguments, nil), errUsage)
	}
}
