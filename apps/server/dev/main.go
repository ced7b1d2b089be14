// Command dev runs the server for development and end-to-end tests. It needs only PostgreSQL: it
// hands the app fakes for Redis, mail, media storage and store receipts.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net/url"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"goodturn/server/dev/fakes"
	"goodturn/server/dev/localdb"
	"goodturn/server/dev/seed"
	"goodturn/server/internal/app"
	"goodturn/server/internal/config"
)

var defaultEnvironment = map[string]string{
	"PUBLIC_BASE_URL": "http://localhost:8080",
	"SESSION_SECRET":  "development-only-secret-0123456789abcdef",
	// The origin of Expo's browser preview.
	"PASSKEY_ORIGINS": "http://localhost:8081",
}

func main() {
	scratchName := flag.String("scratch-database", "",
		"drop, recreate and use the database with this name on the server of DATABASE_URL")
	shouldSeed := flag.Bool("seed", true, "fill an empty database with the demo community")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *scratchName, *shouldSeed)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, scratchName string, shouldSeed bool) (err error) {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))

	databaseURL, mediaDirectory, err := prepareStorage(ctx, scratchName)
	if err != nil {
		return err
	}
	environment["DATABASE_URL"] = databaseURL

	if environment["REDIS_URL"] == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		redisServer.ClockTTL(true)
		environment["REDIS_URL"] = "redis://" + redisServer.Addr()
	}

	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	// The app logs each request at info level; the console shows only its warnings and the sender's codes.
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	sender, clock := fakes.NewLogSender(slog.Default()), &fakes.Clock{}
	instance, err := app.Open(ctx, app.Dependencies{
		Config:     settings,
		Mail:       sender,
		Objects:    fakes.DirectoryStore{Directory: mediaDirectory},
		Receipts:   fakes.ReceiptVerifier{},
		Now:        clock.Now,
		Logger:     logger,
		Middleware: []gin.HandlerFunc{newPreviewCORS()},
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()
	if shouldSeed {
		// An interrupted seed would leave a database that is neither empty nor complete.
		if err := seed.PopulateDatabase(context.WithoutCancel(ctx), instance.DB, instance.Services, clock); err != nil {
			return err
		}
	}
	registerDevRoutes(instance, sender)
	slog.InfoContext(ctx, "starting dev server", "address", settings.HTTPAddress)
	return instance.Run(ctx)
}

// prepareStorage creates the database and its media directory, and empties both if scratchName is set.
func prepareStorage(ctx context.Context, scratchName string) (databaseURL, mediaDirectory string, err error) {
	parsedURL, err := url.Parse(localdb.GetURL())
	if err != nil {
		return "", "", errors.New("DATABASE_URL is not a valid URL")
	}
	isScratch := scratchName != ""
	if isScratch {
		parsedURL.Path = "/" + scratchName
	}
	if err := localdb.CreateDatabase(ctx, parsedURL.String(), isScratch); err != nil {
		return "", "", err
	}

	mediaDirectory = filepath.Join(".data", "media-"+filepath.Base(parsedURL.Path))
	if isScratch {
		if err := os.RemoveAll(mediaDirectory); err != nil {
			return "", "", err
		}
	}
	return parsedURL.String(), mediaDirectory, os.MkdirAll(mediaDirectory, 0o750)
}
