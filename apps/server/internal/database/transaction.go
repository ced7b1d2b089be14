package database

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/realtime"
)

// Tx is one transaction.
type Tx struct {
	*gorm.DB
	// Now is the timestamp of every row that the transaction writes.
	Now       time.Time
	envelopes []realtime.Envelope
}

// RunTransaction commits if run returns nil, and then publishes the queued events.
func (db *DB) RunTransaction(ctx context.Context, run func(tx *Tx) error) error {
	tx := &Tx{Now: db.Now()}
	err := db.WithContext(ctx).Transaction(func(session *gorm.DB) error {
		tx.DB = session
		return run(tx)
	})
	if err == nil && len(tx.envelopes) > 0 {
		db.Publish(ctx, tx.envelopes...)
	}
	return err
}

// QueryInTransaction is RunTransaction for a function that returns a value.
func QueryInTransaction[Result any](ctx context.Context, db *DB, run func(tx *Tx) (Result, error)) (Result, error) {
	var result Result
	err := db.RunTransaction(ctx, func(tx *Tx) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

// Publish sends the events of a write that has committed outside a transaction.
func (db *DB) Publish(ctx context.Context, envelopes ...realtime.Envelope) {
	db.publish(ctx, envelopes...)
}

// QueueEvent holds envelope until the transaction commits. A rollback discards it.
func (tx *Tx) QueueEvent(envelope realtime.Envelope) {
	tx.envelopes = append(tx.envelopes, envelope)
}

// InsertIfAbsent inserts row, a pointer to a model, and reports false if a unique key already exists.
func (tx *Tx) InsertIfAbsent(row any) (bool, error) {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	if result.Error != nil {
		return false, fmt.Errorf("insert %T: %w", row, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// LockKey serializes the transactions that pass the same key, for state that has no row to lock.
func (tx *Tx) LockKey(key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}
