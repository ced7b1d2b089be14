package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/audit"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/textinput"
)

// reviewableCondition hides a report from the staff member whom it concerns, because its details or
// a reported direct message would identify the reporter.
const reviewableCondition = "reports.target_user_id <> ?"

// GrantStaff gives the staff role to the account of email. It does nothing if the account has it.
func (s *Service) GrantStaff(ctx context.Context, email string) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		query := tx.Scopes(database.LockRows).Where("email = ?", textinput.NormalizeEmail(email))
		account, err := database.TakeRow[model.User](query, "account", "with this e-mail address")
		if err != nil || account.IsStaff {
			return err
		}
		if err := tx.Model(&account).Update("is_staff", true).Error; err != nil {
			return fmt.Errorf("set is_staff of user %s: %w", account.ID, err)
		}
		return audit.RecordAction(tx, model.AuditEntry{Action: api.AuditActionStaffGranted, TargetUserID: &account.ID})
	})
}

// GetReviewCounts returns the length of each staff queue.
func (s *Service) GetReviewCounts(ctx context.Context, viewerID uuid.UUID) (api.ReviewCounts, error) {
	var counts api.ReviewCounts
	err := s.db.WithContext(ctx).Raw(`
		SELECT
			(SELECT count(*) FROM reports WHERE state = 'open' AND `+reviewableCondition+`) AS open_report_count,
			(SELECT count(*) FROM users WHERE creator_status = 'pending') AS pending_creator_count,
			(SELECT count(*) FROM payouts WHERE state = 'requested') AS requested_payout_count`, viewerID).Scan(&counts).Error
	if err != nil {
		return api.ReviewCounts{}, fmt.Errorf("count staff queues: %w", err)
	}
	return counts, nil
}

// ListReports returns the reports in state that the viewer, a staff member, can review.
func (s *Service) ListReports(
	ctx context.Context, viewerID uuid.UUID, state api.ReportState, request pagination.Request,
) (api.ReportPage, error) {
	db := s.db.WithContext(ctx)
	return fetchReportPage(db, selectReports(db).Where(reviewableCondition, viewerID), state, request)
}

// GetReport returns one report that the viewer, a staff member, can review.
func (s *Service) GetReport(ctx context.Context, viewerID, reportID uuid.UUID) (api.Report, error) {
	db := s.db.WithContext(ctx)
	query := selectReports(db).Where(reviewableCondition, viewerID).Where("reports.id = ?", reportID)
	row, err := database.TakeRow[reportRow](query, "report", reportID)
	if err != nil {
		return api.Report{}, err
	}
	reports, err := buildReports(db, []reportRow{row})
	return lo.FirstOrEmpty(reports), err
}

// ListStaffAuditEntries returns the actions of staff, newest first.
func (s *Service) ListStaffAuditEntries(ctx context.Context, request pagination.Request) (api.AuditEntryPage, error) {
	return audit.ListStaffEntries(s.db.WithContext(ctx), request)
}
