// Package app wires the services to the dependencies that an entry point hands in, and runs them.
package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"goodturn/server/internal/config"
	"goodturn/server/internal/database"
	"goodturn/server/internal/httpapi"
	"goodturn/server/internal/mail"
	"goodturn/server/internal/metrics"
	"goodturn/server/internal/objectstore"
	"goodturn/server/internal/ratelimit"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/receipt"
)

// Dependencies is everything that differs between production, development and tests.
type Dependencies struct {
	Config   config.Config
	Mail     mail.Sender
	Objects  objectstore.Store
	Receipts receipt.Verifier
	Now      func() time.Time
	Logger   *slog.Logger
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
}

// App is one server instance.
type App struct {
	Pool     *database.Pool
	DB       *database.DB
	Services httpapi.Services
	Router   *gin.Engine
	Hub      *realtime.Hub

	dependencies Dependencies
	redisOptions redis.Options
	redisClient  *redis.Client
	metrics      *metrics.Registry
}

// Open applies the pending migrations and builds an App. The caller must call Close.
func Open(ctx context.Context, dependencies Dependencies) (*App, error) {
	settings := dependencies.Config
	redisOptions, err := parseRedisOptions(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return nil, err
	}
	pool, err := database.OpenPool(settings.DatabaseURL, settings.DatabasePoolSize, settings.StatementTimeout)
	if err != nil {
		return nil, err
	}
	instance := &App{
		Pool:         pool,
		dependencies: dependencies,
		redisOptions: *redisOptions,
		redisClient:  newRequestRedisClient(*redisOptions),
		metrics:      metrics.NewRegistry(pool),
	}
	if err := instance.buildComponents(); err != nil {
		return nil, errors.Join(err, instance.Close())
	}
	return instance, nil
}

// Close releases the connections to Redis and PostgreSQL.
func (a *App) Close() error {
	return errors.Join(a.redisClient.Close(), a.Pool.Close())
}

func (a *App) buildComponents() (err error) {
	settings, logger := a.dependencies.Config, a.dependencies.Logger
	publisher := realtime.NewPublisher(a.redisClient, logger)
	a.DB, err = database.New(a.Pool, a.dependencies.Now, publisher.Publish)
	if err != nil {
		return err
	}
	a.Services, err = newServices(a.DB, a.redisClient, a.dependencies)
	if err != nil {
		return err
	}
	a.Hub = realtime.NewHub(publisher, a.Services.Live, a.Services.Auth, logger)
	a.Router, err = httpapi.NewRouter(httpapi.Options{
		Services:       a.Services,
		Hub:            a.Hub,
		Pool:           a.Pool,
		Limiter:        ratelimit.NewLimiter(a.redisClient, settings.RateLimits, a.dependencies.Now, logger),
		Metrics:        a.metrics,
		Logger:         logger,
		RequestTimeout: settings.RequestTimeout,
		TrustedProxies: settings.TrustedProxies,
		Middleware:     a.dependencies.Middleware,
	})
	return err
}
