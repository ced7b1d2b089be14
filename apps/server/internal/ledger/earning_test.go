package ledger_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/apptest"
)

func TestEarningBecomesAvailableAtFourteenDaysAndNotBefore(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	creator.SellContribution(5)

	server.Clock.Advance(14*24*time.Hour - time.Minute)
	require.NoError(t, server.Services.Ledger.ReleaseEarnings(t.Context()))
	assert.Zero(t, creator.GetStudio().Earnings.AvailableMinor)

	server.Clock.Advance(time.Minute)
	require.NoError(t, server.Services.Ledger.ReleaseEarnings(t.Context()))
	assert.Equal(t, 35, creator.GetStudio().Earnings.AvailableMinor)
}
