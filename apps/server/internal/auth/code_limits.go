package auth

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// slidingLimit allows maxCount rows per window. The rows are in PostgreSQL, so the limits hold
// while Redis is down.
type slidingLimit struct {
	name     string
	maxCount int
	window   time.Duration
}

var (
	codeRequestLimit = slidingLimit{name: "codes per hour", maxCount: 5, window: time.Hour}
	// The longest window is first, so that Retry-After is not understated when both are exceeded.
	attemptLimits = []slidingLimit{
		{name: "wrong codes per day", maxCount: 20, window: 24 * time.Hour},
		{name: "wrong codes per 10 minutes", maxCount: 5, window: 10 * time.Minute},
	}
)

// checkCodeRequestLimit locks the address until the transaction ends and applies codeRequestLimit.
func checkCodeRequestLimit(tx *database.Tx, email, ipAddress string) error {
	if err := tx.LockKey("email:" + email); err != nil {
		return err
	}
	codes := tx.Model(&model.EmailCode{}).Where("email = ? AND ip_address = ?", email, ipAddress)
	return codeRequestLimit.checkRows(codes, tx.Now)
}

// checkAttemptLimits locks the address until the transaction ends and applies attemptLimits.
func checkAttemptLimits(tx *database.Tx, email string) error {
	if err := tx.LockKey("email:" + email); err != nil {
		return err
	}
	for _, limit := range attemptLimits {
		if err := limit.checkRows(tx.Model(&model.FailedCodeAttempt{}).Where("email = ?", email), tx.Now); err != nil {
			return err
		}
	}
	return nil
}

func (l slidingLimit) checkRows(rows *gorm.DB, now time.Time) error {
	var timestamps []time.Time
	err := rows.Where("created_at > ?", now.Add(-l.window)).Order("created_at DESC").Limit(l.maxCount).
		Pluck("created_at", &timestamps).Error
	if err != nil {
		return fmt.Errorf("count %s: %w", l.name, err)
	}
	if len(timestamps) < l.maxCount {
		return nil
	}
	oldest := timestamps[len(timestamps)-1]
	return apperror.NewRateLimited(l.name, oldest.Add(l.window).Sub(now))
}
