// Package jobs runs periodic jobs through asynq. Every instance schedules and processes every job.
// Jobs read their due work from PostgreSQL, so a lost or repeated task is harmless.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"goodturn/server/internal/metrics"
)

const (
	workerCount = 4
	runTimeout  = 5 * time.Minute
)

// Job is an idempotent function that runs every Interval, which is at least one second.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Runner schedules and processes jobs on one instance.
type Runner struct {
	connector redisConnector
	metrics   *metrics.Registry
	logger    *slog.Logger
}

// NewRunner returns a Runner with Redis connections of its own. redisOptions must keep go-redis's
// retries: their backoff is the only delay in asynq's polling loop while Redis is unavailable.
func NewRunner(redisOptions redis.Options, registry *metrics.Registry, logger *slog.Logger) *Runner {
	return &Runner{connector: redisConnector{options: redisOptions}, metrics: registry, logger: logger}
}

// Run processes jobs until ctx is cancelled, then waits for the runs in progress.
func (r *Runner) Run(ctx context.Context, jobs []Job) error {
	logger := asynqLogger{logger: r.logger.With("component", "asynq")}
	scheduler := asynq.NewScheduler(r.connector, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	handlers := asynq.NewServeMux()
	for _, job := range jobs {
		// Unique keeps instances from queueing a job that is pending or running. The next run is the retry.
		task := asynq.NewTask(job.Name, nil, asynq.Unique(job.Interval), asynq.MaxRetry(0), asynq.Timeout(runTimeout))
		if _, err := scheduler.Register("@every "+job.Interval.String(), task); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
		handlers.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error {
			r.runJob(ctx, job)
			return nil
		})
	}

	workers := asynq.NewServer(r.connector, asynq.Config{Concurrency: workerCount, Logger: logger, LogLevel: asynq.WarnLevel})
	if err := workers.Start(handlers); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer workers.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// runJob logs a failure instead of returning it, because asynq would archive each failed task.
func (r *Runner) runJob(ctx context.Context, job Job) {
	err := job.Run(ctx)
	r.metrics.RecordJobRun(job.Name, err)
	if err != nil {
		r.logger.ErrorContext(ctx, "run job", "name", job.Name, "error", err)
	}
}

// redisConnector implements asynq.RedisConnOpt.
type redisConnector struct {
	options redis.Options
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}

// asynqLogger implements asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l asynqLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l asynqLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l asynqLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }
func (l asynqLogger) Fatal(values ...any) { l.logger.Error(fmt.Sprint(values...)) }
