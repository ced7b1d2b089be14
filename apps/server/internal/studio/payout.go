package studio

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
)

const minimumPayoutMinor = 2500

// RequestPayout reserves all of the viewer's available Earnings for a payout by staff.
func (s *Service) RequestPayout(ctx context.Context, viewerID uuid.UUID, input api.PayoutInput) (api.Payout, error) {
	payout, err := database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (model.Payout, error) {
		// The lock serializes the creator's requests with each other and with account deletion.
		if err := user.LockUsers(tx, viewerID); err != nil {
			return model.Payout{}, err
		}
		query := tx.Where("id = ? AND creator_id = ?", input.ID, viewerID)
		existing, err := database.TakeRow[model.Payout](query, "payout", input.ID)
		if apperror.IsKind(err, apperror.NotFound) {
			return insertPayout(tx, viewerID, input.ID)
		}
		return existing, err
	})
	return buildPayout(payout), err
}

// ListPayouts returns the viewer's payouts, newest first.
func (s *Service) ListPayouts(ctx context.Context, viewerID uuid.UUID, request pagination.Request) (api.PayoutPage, error) {
	query := s.db.WithContext(ctx).Where("creator_id = ?", viewerID)
	order := pagination.Order{TimeColumn: "created_at", IDColumn: "id"}
	rows, nextCursor, err := pagination.FetchPage(query, request, order, getPayoutKey)
	items := lo.Map(rows, func(row model.Payout, _ int) api.Payout { return buildPayout(row) })
	return api.PayoutPage{Items: items, NextCursor: nextCursor}, err
}

func insertPayout(tx *database.Tx, creatorID, payoutID uuid.UUID) (model.Payout, error) {
	isInProgress, err := database.HasRows(tx.Table("payouts").Where("creator_id = ? AND state = 'requested'", creatorID))
	if err != nil {
		return model.Payout{}, err
	}
	if isInProgress {
		return model.Payout{}, apperror.New(apperror.Conflict, api.ErrorCodePayoutInProgress, "another payout is in progress")
	}
	amountMinor, err := ledger.ReserveEarnings(tx, creatorID, payoutID)
	if err != nil {
		return model.Payout{}, err
	}
	if amountMinor < minimumPayoutMinor {
		return model.Payout{}, apperror.New(apperror.Conflict, api.ErrorCodePayoutBelowMinimum,
			"availableMinor is %d, but minimumPayoutMinor is %d", amountMinor, minimumPayoutMinor)
	}

	payout := model.Payout{
		ID:          payoutID,
		CreatorID:   &creatorID,
		AmountMinor: amountMinor,
		Currency:    ledger.Currency,
		State:       api.PayoutStateRequested,
		CreatedAt:   tx.Now,
	}
	isInserted, err := tx.InsertIfAbsent(&payout)
	if err == nil && !isInserted {
		return model.Payout{}, apperror.NewIDConflict("payout", payoutID)
	}
	return payout, err
}

func getPayoutKey(row model.Payout) pagination.Key {
	return pagination.Key{Time: row.CreatedAt, ID: row.ID}
}

func buildPayout(row model.Payout) api.Payout {
	return api.Payout{
		ID:          row.ID,
		AmountMinor: row.AmountMinor,
		Currency:    row.Currency,
		State:       row.State,
		Reference:   row.Reference,
		DecidedAt:   row.DecidedAt,
		CreatedAt:   row.CreatedAt,
	}
}
