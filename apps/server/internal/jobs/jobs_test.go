package jobs_test

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/database"
	"goodturn/server/internal/jobs"
	"goodturn/server/internal/metrics"
)

// runJobTwice runs a job that returns jobErr on miniredis until its second run, and returns the log.
func runJobTwice(t *testing.T, jobErr error) string {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	var runCount atomic.Int32
	job := jobs.Job{Name: "test:count_runs", Interval: time.Second, Run: func(context.Context) error {
		if runCount.Add(1) == 2 {
			cancel()
		}
		return jobErr
	}}
	var output bytes.Buffer
	logger := slog.New(slog.NewTextHandler(&output, nil))
	runner := jobs.NewRunner(redis.Options{Addr: miniredis.RunT(t).Addr()}, metrics.NewRegistry(&database.Pool{}), logger)

	require.NoError(t, runner.Run(ctx, []jobs.Job{job}))

	require.GreaterOrEqual(t, runCount.Load(), int32(2))
	return output.String()
}

func TestSuccessfulJobRepeatsWithoutLogOutput(t *testing.T) {
	t.Parallel()

	assert.Empty(t, runJobTwice(t, nil))
}

func TestFailedJobIsLoggedAndRunsAgain(t *testing.T) {
	t.Parallel()

	assert.Contains(t, runJobTwice(t, errors.New("timeout")), "name=test:count_runs error=timeout")
}
