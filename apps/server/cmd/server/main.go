// Command server is the production entry point. docs/operations.md describes its configuration.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"goodturn/server/internal/app"
	"goodturn/server/internal/database"
)

var errUsage = errors.New(`usage: server COMMAND

  serve              apply pending migrations, then serve requests and run jobs
  migrate            apply pending migrations; needs only DATABASE_URL
  grant-staff EMAIL  give the staff role to an existing account`)

func main() {
	slog.SetDefault(newLogger(slog.LevelInfo))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if errors.Is(err, errUsage) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(2)
	}
	if err != nil {
		slog.Error("command failed", "error", err)
		os.Exit(1)
	}
}

func newLogger(level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: level}))
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runWithApp(ctx, environment, func(instance *app.App) error { return instance.Run(ctx) })
	case len(arguments) == 1 && arguments[0] == "migrate":
		if environment["DATABASE_URL"] == "" {
			return errors.New("DATABASE_URL is not set")
		}
		return database.Migrate(ctx, environment["DATABASE_URL"])
	case len(arguments) == 2 && arguments[0] == "grant-staff":
		return runWithApp(ctx, environment, func(instance *app.App) error {
			return instance.Services.Moderation.GrantStaff(ctx, arguments[1])
		})
	default:
		return errUsage
	}
}

func runWithApp(ctx context.Context, environment map[string]string, run func(*app.App) error) error {
	dependencies, err := loadDependencies(environment)
	if err != nil {
		return err
	}
	instance, err := app.Open(ctx, dependencies)
	if err != nil {
		return err
	}
	return errors.Join(run(instance), instance.Close())
}
