// Package database opens PostgreSQL and runs transactions that publish their events after commit.
package database

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"goodturn/server/internal/realtime"
)

// PublishFunc sends realtime events. It is a function and not *realtime.Publisher because the
// compiler spends seconds on every package whose types can reach redis.Client.
type PublishFunc func(ctx context.Context, envelopes ...realtime.Envelope)

// DB gives services PostgreSQL, the injected clock and after-commit events.
type DB struct {
	orm     *gorm.DB
	now     func() time.Time
	publish PublishFunc
}

// New returns a DB on pool that reads the time from now.
func New(pool *Pool, now func() time.Time, publish PublishFunc) (*DB, error) {
	db := &DB{now: now, publish: publish}
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool.DB}), &gorm.Config{
		SkipDefaultTransaction: true,
		NowFunc:                db.Now,
		// GORM's logger prints bound values, which include users' text.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	orm.ClauseBuilders["LIMIT"] = buildLiteralLimit
	db.orm = orm
	return db, nil
}

// buildLiteralLimit replaces GORM's "LIMIT $n". PostgreSQL costs a parameter limit at a tenth of the
// rows, so it would reject the cached plan of a list and plan every execution again.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	if limit, ok := limitClause.Expression.(clause.Limit); ok && limit.Limit != nil && *limit.Limit >= 0 && limit.Offset == 0 {
		limitClause.Expression = clause.Expr{SQL: "LIMIT " + strconv.Itoa(*limit.Limit)}
	}
	limitClause.Build(builder)
}

// Now returns the injected clock's time in UTC, at PostgreSQL's precision.
func (db *DB) Now() time.Time {
	return db.now().UTC().Truncate(time.Microsecond)
}

// WithContext returns a GORM session for statements outside a transaction.
func (db *DB) WithContext(ctx context.Context) *gorm.DB {
	return db.orm.WithContext(ctx)
}
