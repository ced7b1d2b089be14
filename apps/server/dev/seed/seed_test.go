package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/dev/seed"
	"goodturn/server/internal/apptest"
)

func TestSeededDatabase(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	require.NoError(t, seed.PopulateDatabase(t.Context(), server.DB, server.Services, server.Clock))

	t.Run("has every contribution type", func(t *testing.T) {
		assert.Equal(t, 8, server.QueryInt("SELECT count(DISTINCT type) FROM contributions"))
	})
	t.Run("has a member with reputation 40", func(t *testing.T) {
		assert.Equal(t, 40, server.QueryInt("SELECT reputation FROM users WHERE email = 'ana@example.com'"))
	})
	t.Run("has a pending creator", func(t *testing.T) {
		assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM users WHERE email = 'joon@example.com' AND creator_status = 'pending'"))
	})
	t.Run("has six months of earnings", func(t *testing.T) {
		assert.GreaterOrEqual(t, server.QueryInt("SELECT count(DISTINCT date_trunc('month', created_at)) FROM earnings"), 6)
	})
}
