package moderation

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

var (
	oldestOrder          = pagination.Order{TimeColumn: "reports.created_at", IDColumn: "reports.id", IsAscending: true}
	recentlyDecidedOrder = pagination.Order{TimeColumn: "reports.decided_at", IDColumn: "reports.id"}

	reportColumns = "reports.*, " + user.BuildSummaryColumns("users") + ", " + visibility.CommunitySummaryColumns
)

type reportRow struct {
	model.Report
	TargetUser user.SummaryRow                `gorm:"embedded;embeddedPrefix:users__"`
	Community  visibility.CommunitySummaryRow `gorm:"embedded;embeddedPrefix:communities__"`
	// LockedText is set if the target is locked for the viewer. It replaces the snapshot and the media.
	LockedText *string
}

func selectReports(db *gorm.DB) *gorm.DB {
	return db.Table("reports").Select(reportColumns).
		Joins("JOIN users ON users.id = reports.target_user_id").
		Joins("LEFT JOIN communities ON communities.id = reports.community_id")
}

// fetchReportPage sorts open reports oldest first, and the others by their decision, latest first.
func fetchReportPage(db, query *gorm.DB, state api.ReportState, request pagination.Request) (api.ReportPage, error) {
	order := recentlyDecidedOrder
	if state == api.ReportStateOpen {
		order = oldestOrder
	}
	rows, nextCursor, err := pagination.FetchPage(query.Where("reports.state = ?", state), request, order,
		func(row reportRow) pagination.Key {
			return pagination.Key{Time: lo.FromPtrOr(row.DecidedAt, row.CreatedAt), ID: row.ID}
		})
	if err != nil {
		return api.ReportPage{}, err
	}
	reports, err := buildReports(db, rows)
	return api.ReportPage{Items: reports, NextCursor: nextCursor}, err
}

func buildReports(db *gorm.DB, rows []reportRow) ([]api.Report, error) {
	targetIDs := lo.Map(rows, func(row reportRow, _ int) uuid.UUID { return row.TargetID })
	var mediaRows []model.Media
	err := db.Where("parent_id = ANY(?)", model.UUIDArray(targetIDs)).
		Where("NOT EXISTS (SELECT FROM media AS video WHERE video.poster_media_id = media.id)").
		Order("created_at, id").Find(&mediaRows).Error
	if err != nil {
		return nil, fmt.Errorf("select media of %d report targets: %w", len(targetIDs), err)
	}
	// Each media parent type has the same name as its report target type.
	mediaByTarget := lo.GroupByMap(mediaRows, func(row model.Media) (target, api.Media) {
		return target{Type: api.ReportTargetType(*row.ParentType), ID: *row.ParentID}, media.BuildRecord(row)
	})
	return lo.Map(rows, func(row reportRow, _ int) api.Report {
		return buildReport(row, mediaByTarget[getTarget(row.Report)])
	}), nil
}

func buildReport(row reportRow, targetMedia []api.Media) api.Report {
	if row.LockedText != nil {
		row.Snapshot, targetMedia = *row.LockedText, nil
	}
	return api.Report{
		ID:             row.ID,
		TargetType:     row.TargetType,
		TargetID:       row.TargetID,
		TargetUser:     row.TargetUser.ToSummary(),
		ContributionID: row.ContributionID,
		Community:      row.Community.ToOptionalSummary(),
		Reason:         row.Reason,
		Details:        row.Details,
		Snapshot:       row.Snapshot,
		Media:          lo.CoalesceSliceOrEmpty(targetMedia),
		State:          row.State,
		DecisionNote:   row.DecisionNote,
		DecidedAt:      row.DecidedAt,
		CreatedAt:      row.CreatedAt,
	}
}
