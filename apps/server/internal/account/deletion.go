package account

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/community"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/helpfulmark"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/live"
	"goodturn/server/internal/messaging"
	"goodturn/server/internal/opportunity"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/reply"
)

const (
	// deletionTimeout replaces the request and statement timeouts, which a large account could exceed
	// on every attempt.
	deletionTimeout         = 5 * time.Minute
	maxDeletionAttemptCount = 3
)

// deletionSteps run in order. All but the last do what the schema's ON DELETE actions cannot.
var deletionSteps = []func(tx *database.Tx, userID uuid.UUID) error{
	lockAffectedRows,
	requireNoPayoutInProgress,
	ledger.RefundAllBuyers,
	helpfulmark.ReleaseUser,
	reply.ReleaseUser,
	contribution.ReleaseUser,
	opportunity.NotifyCollaboratorsOfDeletion,
	live.CloseHostedSessions,
	community.ReleaseUser,
	messaging.RemoveUserFromThreads,
	closeSockets,
	deleteUser,
}

// GetDeletionSummary returns what the viewer forfeits by deleting the account.
func (s *Service) GetDeletionSummary(ctx context.Context, viewerID uuid.UUID) (api.DeletionSummary, error) {
	return loadDeletionSummary(s.db.WithContext(ctx), viewerID)
}

// DeleteAccount deletes the viewer's account in one transaction. The media cleanup job then deletes
// its stored objects.
func (s *Service) DeleteAccount(ctx context.Context, viewerID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deletionTimeout)
	defer cancel()
	for attemptCount := 1; ; attemptCount++ {
		err := s.db.RunTransaction(ctx, func(tx *database.Tx) error { return runDeletionSteps(tx, viewerID) })
		if !database.IsDeadlock(err) || attemptCount == maxDeletionAttemptCount {
			return err
		}
	}
}

func runDeletionSteps(tx *database.Tx, userID uuid.UUID) error {
	if err := tx.Exec("SET LOCAL statement_timeout = 0").Error; err != nil {
		return fmt.Errorf("disable statement_timeout: %w", err)
	}
	for _, step := range deletionSteps {
		if err := step(tx, userID); err != nil {
			return fmt.Errorf("delete account of user %s: %w", userID, err)
		}
	}
	return nil
}

func loadDeletionSummary(db *gorm.DB, userID uuid.UUID) (api.DeletionSummary, error) {
	var summary api.DeletionSummary
	err := db.Raw(`SELECT
			coalesce((SELECT balance FROM wallets WHERE user_id = @user), 0) AS coin_balance,
			(SELECT coalesce(sum(amount_minor), 0) FROM earnings
				WHERE creator_id = @user AND state IN ('pending', 'available')) AS unpaid_earnings_minor,
			EXISTS (SELECT FROM payouts WHERE creator_id = @user AND state = 'requested') AS has_payout_in_progress,
			(SELECT count(*) FROM communities WHERE owner_id = @user) AS owned_community_count`,
		sql.Named("user", userID)).Scan(&summary).Error
	if err != nil {
		return api.DeletionSummary{}, fmt.Errorf("select deletion summary of user %s: %w", userID, err)
	}
	summary.Currency = ledger.Currency
	return summary, nil
}

func requireNoPayoutInProgress(tx *database.Tx, userID uuid.UUID) error {
	summary, err := loadDeletionSummary(tx.DB, userID)
	if err == nil && summary.HasPayoutInProgress {
		return apperror.New(apperror.Conflict, api.ErrorCodePayoutInProgress, "a payout is in progress")
	}
	return err
}

func closeSockets(tx *database.Tx, userID uuid.UUID) error {
	var sessionIDs []uuid.UUID
	if err := tx.Table("sessions").Where("user_id = ?", userID).Pluck("id", &sessionIDs).Error; err != nil {
		return fmt.Errorf("select sessions: %w", err)
	}
	tx.QueueEvent(realtime.Envelope{RevokedSessionIDs: sessionIDs})
	return nil
}
