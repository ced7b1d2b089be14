// Package localdb locates and creates databases on the developer's PostgreSQL server.
package localdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	defaultURL     = "postgres://postgres:postgres@localhost:5432/goodturn?sslmode=disable"
	connectTimeout = 5 * time.Second
)

// GetURL returns DATABASE_URL, or the default that development and tests share.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// Connect opens the maintenance database on the server of databaseURL. Its error is one line.
func Connect(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.Database = "postgres"
	connectionConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		// pgx reports one line per address that it tried.
		lines := strings.Split(err.Error(), "\n")
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL in .env (%s)",
			strings.TrimSpace(lines[len(lines)-1]))
	}
	return connection, nil
}

// CreateDatabase creates the database of databaseURL if it is absent. If shouldReset is true, it
// drops an existing one first.
func CreateDatabase(ctx context.Context, databaseURL string, shouldReset bool) (err error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	name := connectionConfig.Database
	identifier := pgx.Identifier{name}.Sanitize()
	if shouldReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return fmt.Errorf("look up database %s: %w", name, err)
	}
	if exists {
		return nil
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
		return fmt.Errorf("create database %s of DATABASE_URL: %w", name, err)
	}
	return nil
}
