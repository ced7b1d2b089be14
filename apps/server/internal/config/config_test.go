package config_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/config"
)

func newEnvironment(name, value string) map[string]string {
	return lo.Assign(map[string]string{
		"PUBLIC_BASE_URL": "https://goodturn.example.com",
		"DATABASE_URL":    "postgres://localhost/goodturn",
		"REDIS_URL":       "redis://localhost",
		"SESSION_SECRET":  "0123456789abcdef0123456789abcdef",
	}, map[string]string{name: value})
}

func TestParseTrimsTrailingSlashOfBaseURL(t *testing.T) {
	t.Parallel()

	settings := lo.Must(config.Parse(newEnvironment("PUBLIC_BASE_URL", "https://example.com/")))

	assert.Equal(t, "https://example.com", settings.PublicBaseURL)
}

func TestParseErrorNamesInvalidVariable(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"DATABASE_URL":                 "",
		"PUBLIC_BASE_URL":              "goodturn.example.com",
		"SESSION_SECRET":               "short",
		"DATABASE_POOL_SIZE":           "0",
		"REQUEST_TIMEOUT":              "0s",
		"RATE_LIMIT_WRITES_PER_MINUTE": "-1",
	} {
		_, err := config.Parse(newEnvironment(name, value))

		assert.ErrorContains(t, err, name)
	}
}
