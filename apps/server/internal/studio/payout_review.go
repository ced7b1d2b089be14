package studio

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/audit"
	"goodturn/server/internal/database"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
)

// staffPayoutRow is a payout with the details that staff need to pay it outside the app.
type staffPayoutRow struct {
	model.Payout
	Creator      user.SummaryRow `gorm:"embedded;embeddedPrefix:creator__"`
	CreatorEmail string
}

// ListRequestedPayouts returns the payouts that await payment, oldest first.
func (s *Service) ListRequestedPayouts(ctx context.Context, request pagination.Request) (api.PayoutPage, error) {
	query := selectStaffPayouts(s.db.WithContext(ctx)).Where("payouts.state = 'requested'")
	order := pagination.Order{TimeColumn: "payouts.created_at", IDColumn: "payouts.id", IsAscending: true}
	rows, nextCursor, err := pagination.FetchPage(query, request, order,
		func(row staffPayoutRow) pagination.Key { return getPayoutKey(row.Payout) })
	items := lo.Map(rows, func(row staffPayoutRow, _ int) api.Payout { return row.toPayout() })
	return api.PayoutPage{Items: items, NextCursor: nextCursor}, err
}

// DecidePayout records a requested payout as paid, or as failed, which makes its Earnings available again.
func (s *Service) DecidePayout(ctx context.Context, staffID, payoutID uuid.UUID, input api.PayoutDecisionInput) (api.Payout, error) {
	reference, err := textinput.TrimRequired("reference", input.Reference)
	if err != nil {
		return api.Payout{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Payout, error) {
		query := selectStaffPayouts(tx.DB).Scopes(database.LockRows).Where("payouts.id = ?", payoutID)
		row, err := database.TakeRow[staffPayoutRow](query, "payout", payoutID)
		switch {
		case err != nil:
			return api.Payout{}, err
		case row.Creator.UserID == staffID:
			return api.Payout{}, apperror.New(apperror.Forbidden, api.ErrorCodeOwnCase, "staff cannot decide their own payout")
		case row.State != api.PayoutStateRequested:
			return api.Payout{}, apperror.NewInvalidState("payout %s has state %s, expected requested", payoutID, row.State)
		}

		row.State, row.Reference, row.DecidedAt = api.PayoutState(input.State), &reference, &tx.Now
		if err := tx.Select("state", "reference", "decided_at").Updates(&row.Payout).Error; err != nil {
			return api.Payout{}, fmt.Errorf("update payout %s: %w", payoutID, err)
		}
		if err := ledger.SettleEarnings(tx, payoutID, input.State); err != nil {
			return api.Payout{}, err
		}
		return row.toPayout(), recordDecision(tx, staffID, row)
	})
}

// recordDecision notifies the creator and writes the audit log.
func recordDecision(tx *database.Tx, staffID uuid.UUID, row staffPayoutRow) error {
	kind, action := api.ActivityKindPayoutPaid, api.AuditActionPayoutPaid
	if row.State == api.PayoutStateFailed {
		kind, action = api.ActivityKindPayoutFailed, api.AuditActionPayoutFailed
	}
	item := model.Activity{UserID: row.Creator.UserID, Kind: kind, RefID: row.ID, AmountMinor: row.AmountMinor, Note: row.Reference}
	if err := activity.CreateItem(tx, item); err != nil {
		return err
	}
	return audit.RecordAction(tx, model.AuditEntry{
		ActorID: &staffID, Action: action, TargetID: &row.ID, TargetUserID: row.CreatorID, Note: row.Reference,
	})
}

func selectStaffPayouts(db *gorm.DB) *gorm.DB {
	return db.Table("payouts").Select("payouts.*, creator.email AS creator_email, " + user.BuildSummaryColumns("creator")).
		Joins("JOIN users AS creator ON creator.id = payouts.creator_id")
}

func (r staffPayoutRow) toPayout() api.Payout {
	payout := buildPayout(r.Payout)
	payout.Creator, payout.CreatorEmail = r.Creator.ToOptionalSummary(), &r.CreatorEmail
	return payout
}
