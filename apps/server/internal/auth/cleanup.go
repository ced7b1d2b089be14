package auth

import (
	"context"
	"fmt"
	"time"

	"goodturn/server/internal/model"
)

// DeleteExpiredRows deletes the rows that no longer authenticate anyone or count toward a limit.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	rules := []struct {
		table     any
		condition string
		retention time.Duration
	}{
		{&model.Session{}, "last_used_at <= ?", sessionIdleTimeout},
		{&model.EmailCode{}, "created_at <= ?", codeRequestLimit.window},
		{&model.FailedCodeAttempt{}, "created_at <= ?", attemptLimits[0].window},
		{&model.PasskeyChallenge{}, "expires_at <= ?", 0},
	}
	for _, rule := range rules {
		err := s.db.WithContext(ctx).Where(rule.condition, s.db.Now().Add(-rule.retention)).Delete(rule.table).Error
		if err != nil {
			return fmt.Errorf("delete expired rows of %T: %w", rule.table, err)
		}
	}
	return nil
}
