// Package database opens PostgreSQL and runs transactions that publish their events after commit.
package database

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"goodturn/server/internal/apperror"
	"goodturn/server/internal/realtime"
)

// SQLSTATE codes.
const (
	foreignKeyViolationCode = "23503"
	uniqueViolationCode     = "23505"
	deadlockCode            = "40P01"
	queryCancelledCode      = "57014"
	adminShutdownCode       = "57P01"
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

// LockRows is a scope that locks the selected rows of the statement's own table. FOR NO KEY UPDATE
// does not block the foreign key checks of other transactions, which FOR UPDATE would deadlock with.
func LockRows(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// ClaimRows is LockRows for jobs: it skips the rows that another worker holds.
func ClaimRows(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{
		Strength: "NO KEY UPDATE",
		Table:    clause.Table{Name: clause.CurrentTable},
		Options:  clause.LockingOptionsSkipLocked,
	})
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode && postgresError.ConstraintName == constraintName
}

// IsForeignKeyViolation reports whether err violates a foreign key. Services read a row before they
// reference it, so the cause is a concurrent deletion of that row.
func IsForeignKeyViolation(err error) bool {
	return hasCode(err, foreignKeyViolationCode)
}

// IsDeadlock reports whether PostgreSQL rolled the transaction back to resolve a deadlock.
func IsDeadlock(err error) bool {
	return hasCode(err, deadlockCode)
}

// IsTransient reports whether err is a deadlock, a statement timeout or a lost or refused connection.
func IsTransient(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isConnectError || hasCode(err, deadlockCode, queryCancelledCode, adminShutdownCode)
}

func hasCode(err error, codes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, postgresError.Code)
}

// TakeRow returns the one row of query, or a not-found error that names entityName and key.
func TakeRow[Row any](query *gorm.DB, entityName string, key any) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NewNotFound(entityName, key)
	}
	if err != nil {
		return row, fmt.Errorf("select %s %v: %w", entityName, key, err)
	}
	return row, nil
}

// HasRows reports whether query matches at least one row.
func HasRows(query *gorm.DB) (bool, error) {
	var matches []int
	if err := query.Select("1").Limit(1).Find(&matches).Error; err != nil {
		return false, fmt.Errorf("check for a matching row: %w", err)
	}
	return len(matches) > 0, nil
}
