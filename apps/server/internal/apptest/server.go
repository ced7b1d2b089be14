// Package apptest runs the real app for tests, on a PostgreSQL database cloned from a migrated
// template, and calls it through the generated client.
package apptest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"goodturn/server/dev/fakes"
	"goodturn/server/internal/app"
	"goodturn/server/internal/config"
)

// poolSize keeps 4 packages of 4 parallel tests below PostgreSQL's default of 100 connections.
const poolSize = 4

// startTime is noon on a Wednesday, so no test crosses a UTC day or week unless it advances the clock.
var startTime = time.Date(2030, time.January, 9, 12, 0, 0, 0, time.UTC)

// Server is one running instance and its fakes. It runs no periodic job: a test calls the job's
// service method.
type Server struct {
	*app.App
	URL     string
	Clock   *fakes.Clock
	Mail    *fakes.LogSender
	Objects fakes.DirectoryStore
	Redis   *miniredis.Miniredis

	t            *testing.T
	dependencies app.Dependencies
	getCode      func(email string) string
}

// NewServer starts an instance on an empty database, with rate limits disabled. Each override may
// change its dependencies.
func NewServer(t *testing.T, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	server := &Server{
		Clock:   &fakes.Clock{},
		Mail:    fakes.NewLogSender(logger),
		Objects: fakes.DirectoryStore{Directory: t.TempDir()},
		Redis:   miniredis.RunT(t),
		t:       t,
	}
	server.Clock.Set(startTime)
	server.getCode = func(email string) string {
		message, _ := server.Mail.FindLatest(email)
		return message.Code
	}

	settings, err := config.Parse(map[string]string{
		"PUBLIC_BASE_URL": "https://goodturn.example.com",
		"DATABASE_URL":    CreateDatabase(t),
		"REDIS_URL":       "redis://" + server.Redis.Addr(),
		"SESSION_SECRET":  "test-only-secret-0123456789abcdefghij",
	})
	require.NoError(t, err)
	settings.DatabasePoolSize = poolSize
	settings.RateLimits = config.RateLimits{}

	server.dependencies = app.Dependencies{
		Config:   settings,
		Mail:     server.Mail,
		Objects:  server.Objects,
		Receipts: fakes.ReceiptVerifier{},
		Now:      server.Clock.Now,
		Logger:   logger,
	}
	for _, override := range overrides {
		override(&server.dependencies)
	}
	return server.StartInstance()
}

// StartInstance starts another instance that shares this one's database, Redis and fakes.
func (s *Server) StartInstance() *Server {
	s.t.Helper()
	instance, err := app.Open(s.t.Context(), s.dependencies)
	require.NoError(s.t, err)

	hubCtx, stopHub := context.WithCancel(context.Background())
	var hubGroup errgroup.Group
	hubGroup.Go(func() error { return instance.Hub.Run(hubCtx) })
	httpServer := httptest.NewUnstartedServer(nil)
	httpServer.Config = instance.NewAPIServer()
	httpServer.Start()
	s.t.Cleanup(func() {
		stopHub()
		assert.NoError(s.t, hubGroup.Wait())
		httpServer.Close()
		assert.NoError(s.t, instance.Close())
	})

	started := *s
	started.App, started.URL = instance, httpServer.URL
	return &started
}

// ExecSQL runs a statement, to arrange state that would take many requests to reach.
func (s *Server) ExecSQL(statement string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.WithContext(s.t.Context()).Exec(statement, arguments...).Error)
}

// CountStatements returns the number of SQL statements that the instance sends while action runs.
func (s *Server) CountStatements(action func()) int {
	initialCount := s.Pool.GetStatementCount()
	action()
	return int(s.Pool.GetStatementCount() - initialCount)
}

// QueryInt returns the one integer that query selects.
func (s *Server) QueryInt(query string, arguments ...any) int {
	s.t.Helper()
	var value int
	require.NoError(s.t, s.DB.WithContext(s.t.Context()).Raw(query, arguments...).Row().Scan(&value))
	return value
}
