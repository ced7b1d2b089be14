package database

import (
	"errors"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes.
const (
	foreignKeyViolationCode = "23503"
	uniqueViolationCode     = "23505"
	deadlockCode            = "40P01"
	queryCancelledCode      = "57014"
	adminShutdownCode       = "57P01"
)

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
