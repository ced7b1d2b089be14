package database

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// LockRows is a scope that locks the selected rows of the statement's own table. FOR NO KEY UPDATE
// does not block the foreign key checks of other transactions, which FOR UPDATE would deadlock with.
func LockRows(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// LockRowsForShare is LockRows that delays writers until the commit, but not other holders of this lock.
func LockRowsForShare(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: clause.LockingStrengthShare, Table: clause.Table{Name: clause.CurrentTable}})
}

// ClaimRows is LockRows for jobs: it skips the rows that another worker holds.
func ClaimRows(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{
		Strength: "NO KEY UPDATE",
		Table:    clause.Table{Name: clause.CurrentTable},
		Options:  clause.LockingOptionsSkipLocked,
	})
}
