package main

import (
	"errors"
	"fmt"
	"log/slog"
	"regexp"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"

	"goodturn/server/internal/app"
	"goodturn/server/internal/config"
	"goodturn/server/internal/mail"
	"goodturn/server/internal/objectstore"
	"goodturn/server/internal/receipt"
)

const minDistinctSecretCharacterCount = 8

// placeholderPattern matches the dev entry's secret and values copied from documentation.
var placeholderPattern = regexp.MustCompile(`(?i)secret|password|example|change.?me`)

// productionConfig holds the settings that the dev entry does not read.
type productionConfig struct {
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SMTP     mail.SMTPConfig
	S3       objectstore.S3Config
	Receipts receipt.Config
}

// loadDependencies validates environment and builds the production dependencies without connecting.
func loadDependencies(environment map[string]string) (app.Dependencies, error) {
	settings, err := config.Parse(environment)
	if err != nil {
		return app.Dependencies{}, err
	}
	if isWeakSecret(settings.SessionSecret) {
		return app.Dependencies{}, errors.New("SESSION_SECRET is not random; generate it with: openssl rand -hex 32")
	}
	production, err := env.ParseAsWithOptions[productionConfig](env.Options{Environment: environment})
	if err != nil {
		return app.Dependencies{}, fmt.Errorf("read configuration: %w", err)
	}
	sender, err := mail.NewSMTPSender(production.SMTP)
	if err != nil {
		return app.Dependencies{}, err
	}
	verifier, err := receipt.NewStoreVerifier(production.Receipts, settings.Apps)
	if err != nil {
		return app.Dependencies{}, err
	}
	return app.Dependencies{
		Config:   settings,
		Mail:     sender,
		Objects:  objectstore.NewS3Store(production.S3),
		Receipts: verifier,
		Now:      time.Now,
		Logger:   newLogger(production.LogLevel),
	}, nil
}

func isWeakSecret(secret string) bool {
	return len(lo.Uniq([]rune(secret))) < minDistinctSecretCharacterCount || placeholderPattern.MatchString(secret)
}
