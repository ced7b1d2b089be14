package moderation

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
	"goodturn/server/internal/creator"
	"goodturn/server/internal/database"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
	"goodturn/server/internal/textinput"
)

// transition describes one staff decision.
type transition struct {
	fromState     api.ReportState
	toState       api.ReportState
	auditAction   api.AuditAction
	applyDecision func(tx *database.Tx, report model.Report, note *string) error
}

var transitions = map[api.ReportDecision]transition{
	api.ReportDecisionUphold:   {api.ReportStateOpen, api.ReportStateUpheld, api.AuditActionReportUpheld, upholdReport},
	api.ReportDecisionDismiss:  {api.ReportStateOpen, api.ReportStateDismissed, api.AuditActionReportDismissed, dismissReport},
	api.ReportDecisionOverturn: {api.ReportStateUpheld, api.ReportStateOverturned, api.AuditActionReportOverturned, overturnReport},
}

// DecideReport applies a staff decision. Repeating a decision changes nothing.
func (s *Service) DecideReport(ctx context.Context, viewerID, reportID uuid.UUID, input api.ReportDecisionInput) (api.Report, error) {
	note := textinput.TrimOptional(input.Note)
	if input.Decision == api.ReportDecisionUphold && note == nil {
		return api.Report{}, apperror.NewInvalidField("note", api.FieldErrorCodeRequired)
	}
	change := transitions[input.Decision]
	err := s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		report, err := lockReport(tx, reportID)
		switch {
		case err != nil:
			return err
		case report.TargetUserID == viewerID || lo.FromPtr(report.ReporterID) == viewerID:
			return apperror.New(apperror.Forbidden, api.ErrorCodeOwnCase, "the viewer filed or is the subject of report %s", reportID)
		case report.State == change.toState:
			return nil
		case report.State != change.fromState:
			return apperror.NewInvalidState("decision %s requires state %s, not %s", input.Decision, change.fromState, report.State)
		}
		if err := change.applyDecision(tx, report, note); err != nil {
			return err
		}
		return audit.RecordAction(tx, model.AuditEntry{
			ActorID: &viewerID, Action: change.auditAction, TargetID: &reportID, TargetUserID: &report.TargetUserID, Note: note,
		})
	})
	if err != nil {
		return api.Report{}, fmt.Errorf("%s report %s: %w", input.Decision, reportID, err)
	}
	return s.GetReport(ctx, viewerID, reportID)
}

// lockReport locks the report's target, and then reads the report's current state.
func lockReport(tx *database.Tx, reportID uuid.UUID) (model.Report, error) {
	query := tx.Select("target_type", "target_id").Where("id = ?", reportID)
	report, err := database.TakeRow[model.Report](query, "report", reportID)
	if err != nil {
		return model.Report{}, err
	}
	if err := lockTarget(tx, getTarget(report)); err != nil {
		return model.Report{}, err
	}
	return database.TakeRow[model.Report](tx.Where("id = ?", reportID), "report", reportID)
}

// dismissReport leaves the target's other reports open, since each has its own reason and snapshot.
func dismissReport(tx *database.Tx, report model.Report, note *string) error {
	return writeDecision(tx, tx.Model(&model.Report{}).Where("id = ?", report.ID), api.ReportStateDismissed, note)
}

// upholdReport removes the target, upholds all of its open reports and penalizes its author once.
func upholdReport(tx *database.Tx, report model.Report, note *string) error {
	item := getTarget(report)
	isPenalized, err := database.HasRows(selectTargetReports(tx, item, api.ReportStateUpheld))
	if err != nil {
		return err
	}
	restorePoint, err := removeTarget(tx, item)
	if err != nil {
		return err
	}
	if err := tx.Updates(&model.Report{ID: report.ID, RestorePoint: &restorePoint}).Error; err != nil {
		return fmt.Errorf("store restore_point: %w", err)
	}
	if err := writeDecision(tx, selectTargetReports(tx, item, api.ReportStateOpen), api.ReportStateUpheld, note); err != nil {
		return err
	}
	points := 0
	if !isPenalized {
		penalty := reputation.Award{UserID: report.TargetUserID, Kind: api.ReputationEventKindReportUpheld, RefID: report.ID}
		if points, err = reputation.AwardPoints(tx, penalty); err != nil {
			return err
		}
	}
	if err := notifyTargetUser(tx, report, api.ActivityKindReportUpheld, points, note); err != nil {
		return err
	}
	if err := creator.Suspend(tx, report.TargetUserID); err != nil || item.Type != api.ReportTargetTypeContribution {
		return err
	}
	// The refund comes last because wallets are locked after users. An overturn does not reverse it.
	return ledger.RefundContribution(tx, item.ID)
}

// overturnReport overturns all of the target's upheld reports and reverses their effects, latest first.
func overturnReport(tx *database.Tx, report model.Report, note *string) error {
	item := getTarget(report)
	var enforcedReports []model.Report
	err := selectTargetReports(tx, item, api.ReportStateUpheld).Where("restore_point IS NOT NULL").
		Order("decided_at DESC").Find(&enforcedReports).Error
	if err != nil {
		return fmt.Errorf("select upheld reports: %w", err)
	}
	if err := writeDecision(tx, selectTargetReports(tx, item, api.ReportStateUpheld), api.ReportStateOverturned, note); err != nil {
		return err
	}
	for _, enforcedReport := range enforcedReports {
		if err := reverseEnforcement(tx, enforcedReport, note); err != nil {
			return err
		}
	}
	return nil
}

func reverseEnforcement(tx *database.Tx, report model.Report, note *string) error {
	if err := restoreTarget(tx, getTarget(report), *report.RestorePoint); err != nil {
		return err
	}
	points, err := reputation.ReverseAward(tx, report.TargetUserID, api.ReputationEventKindReportUpheld, report.ID)
	if err != nil {
		return err
	}
	if err := notifyTargetUser(tx, report, api.ActivityKindReportOverturned, points, note); err != nil {
		return err
	}
	return creator.LiftSuspension(tx, report.TargetUserID)
}

func writeDecision(tx *database.Tx, reports *gorm.DB, state api.ReportState, note *string) error {
	if err := reports.Updates(map[string]any{"state": state, "decision_note": note, "decided_at": tx.Now}).Error; err != nil {
		return fmt.Errorf("set reports to state %s: %w", state, err)
	}
	return nil
}

// notifyTargetUser creates an Activity item that names neither the reporter nor the staff member.
func notifyTargetUser(tx *database.Tx, report model.Report, kind api.ActivityKind, points int, note *string) error {
	return activity.CreateItem(tx, model.Activity{
		UserID:         report.TargetUserID,
		Kind:           kind,
		RefID:          report.ID,
		ContributionID: report.ContributionID,
		CommunityID:    report.CommunityID,
		Points:         points,
		Note:           note,
	})
}
