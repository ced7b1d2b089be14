package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
)

// CreateReport files a report with a snapshot of its target. It does nothing if the viewer already
// has an open report of the same target.
func (s *Service) CreateReport(ctx context.Context, viewerID uuid.UUID, input api.ReportInput) error {
	err := s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockKey("report:" + input.ID.String()); err != nil {
			return err
		}
		existing, err := database.TakeRow[model.Report](tx.Select("reporter_id").Where("id = ?", input.ID), "report", input.ID)
		if apperror.IsKind(err, apperror.NotFound) {
			return insertReport(tx, viewerID, input)
		}
		if err == nil && lo.FromPtr(existing.ReporterID) != viewerID {
			return apperror.NewIDConflict("report", input.ID)
		}
		return err
	})
	if err != nil {
		return fmt.Errorf("report %s %s: %w", input.TargetType, input.TargetID, err)
	}
	return nil
}

func insertReport(tx *database.Tx, reporterID uuid.UUID, input api.ReportInput) error {
	snapshot, err := snapshotLoaders[input.TargetType](tx.DB, reporterID, input.TargetID)
	if err != nil {
		return err
	}
	if snapshot.UserID == reporterID {
		return apperror.NewForbidden("a user cannot report their own %s", input.TargetType)
	}
	_, err = tx.InsertIfAbsent(&model.Report{
		ID:             input.ID,
		ReporterID:     &reporterID,
		TargetType:     input.TargetType,
		TargetID:       input.TargetID,
		TargetUserID:   snapshot.UserID,
		ContributionID: snapshot.ContributionID,
		CommunityID:    snapshot.CommunityID,
		Reason:         input.Reason,
		Details:        textinput.TrimOptional(input.Details),
		Snapshot:       snapshot.Text,
		State:          api.ReportStateOpen,
		CreatedAt:      tx.Now,
	})
	return err
}
