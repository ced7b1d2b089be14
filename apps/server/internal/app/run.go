package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"goodturn/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	// responseTimeout is the time that a client has to read a response after REQUEST_TIMEOUT.
	responseTimeout = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Run serves requests and runs jobs until ctx is cancelled, then waits for the work in progress.
func (a *App) Run(ctx context.Context) error {
	settings := a.dependencies.Config
	runner := jobs.NewRunner(a.redisOptions, a.metrics, a.dependencies.Logger)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Hub.Run(ctx) })
	group.Go(func() error { return runner.Run(ctx, listJobs(a.Services)) })
	group.Go(func() error { return a.serveHTTP(ctx, "HTTP_ADDRESS", a.NewAPIServer()) })
	if settings.MetricsAddress != "" {
		server := a.newHTTPServer(settings.MetricsAddress, a.metrics.NewHandler())
		group.Go(func() error { return a.serveHTTP(ctx, "METRICS_ADDRESS", server) })
	}
	return group.Wait()
}

// NewAPIServer returns the server of the public API. The router extends its read and write timeouts
// for uploads, downloads and sockets.
func (a *App) NewAPIServer() *http.Server {
	settings := a.dependencies.Config
	server := a.newHTTPServer(settings.HTTPAddress, a.Router)
	server.ReadTimeout = settings.RequestTimeout
	server.WriteTimeout = settings.RequestTimeout + responseTimeout
	return server
}

func (a *App) newHTTPServer(address string, handler http.Handler) *http.Server {
	return &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(a.dependencies.Logger.Handler(), slog.LevelWarn),
	}
}

// serveHTTP runs server until ctx is cancelled. settingName is the variable that holds its address.
func (a *App) serveHTTP(ctx context.Context, settingName string, server *http.Server) error {
	a.dependencies.Logger.InfoContext(ctx, "listening", "setting", settingName, "address", server.Addr)
	listenErrors := make(chan error, 1)
	go func() { listenErrors <- server.ListenAndServe() }()
	select {
	case err := <-listenErrors:
		return fmt.Errorf("listen on %s %s: %w", settingName, server.Addr, err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	a.dependencies.Logger.WarnContext(ctx, "close connections after shutdown timeout", "timeout", shutdownTimeout)
	return server.Close()
}
