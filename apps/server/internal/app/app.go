// Package app wires the services to the dependencies that an entry point hands in, and runs them.
package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"goodturn/server/internal/config"
	"goodturn/server/internal/database"
	"goodturn/server/internal/httpapi"
	"goodturn/server/internal/mail"
	"goodturn/server/internal/objectstore"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/receipt"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Dependencies is everything that differs between production, development and tests.
type Dependencies struct {
	Config   config.Config
	Pool     *sql.DB
	Redis    *redis.Client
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
	DB       *database.DB
	Services httpapi.Services
	Router   *gin.Engine
	Hub      *realtime.Hub

	dependencies Dependencies
}

// New builds an App on a migrated database.
func New(dependencies Dependencies) (*App, error) {
	publisher := realtime.NewPublisher(dependencies.Redis, dependencies.Logger)
	db, err := database.New(dependencies.Pool, dependencies.Now, publisher)
	if err != nil {
		return nil, err
	}
	services := newServices(db, dependencies)
	hub := realtime.NewHub(dependencies.Redis, services.Live, dependencies.Logger)
	router, err := httpapi.NewRouter(httpapi.Options{
		Services:       services,
		Hub:            hub,
		Pool:           dependencies.Pool,
		Logger:         dependencies.Logger,
		TrustedProxies: dependencies.Config.TrustedProxies,
		Middleware:     dependencies.Middleware,
	})
	if err != nil {
		return nil, err
	}
	return &App{DB: db, Services: services, Router: router, Hub: hub, dependencies: dependencies}, nil
}

// Run serves until ctx is cancelled, then waits for the requests in progress.
func (a *App) Run(ctx context.Context) error {
	server := &http.Server{
		Addr:              a.dependencies.Config.HTTPAddress,
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Hub.Run(ctx) })
	group.Go(func() error {
		a.dependencies.Logger.InfoContext(ctx, "listening", "address", server.Addr)
		if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("listen on HTTP_ADDRESS %s: %w", server.Addr, err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
