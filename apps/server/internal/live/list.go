package live

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// openCondition and openOrder match live_sessions_open_idx.
const openCondition = "live_sessions.state IN ('scheduled', 'live')"

var (
	openOrder = pagination.Order{
		RankColumn:  "CAST(live_sessions.state = 'scheduled' AS integer)",
		TimeColumn:  "live_sessions.scheduled_at",
		IDColumn:    "live_sessions.id",
		IsAscending: true,
	}
	hostedOrder = pagination.Order{TimeColumn: "live_sessions.scheduled_at", IDColumn: "live_sessions.id"}
)

type sessionRow struct {
	model.LiveSession
	Host      user.SummaryRow                `gorm:"embedded;embeddedPrefix:host__"`
	Key       pagination.Key                 `gorm:"embedded;embeddedPrefix:key__"`
	Community visibility.CommunitySummaryRow `gorm:"embedded;embeddedPrefix:communities__"`
}

var sessionColumns = `live_sessions.id, live_sessions.title, live_sessions.state, live_sessions.audience,
	live_sessions.gifts_enabled, live_sessions.viewer_count, live_sessions.scheduled_at, live_sessions.started_at,
	live_sessions.ended_at, ` + visibility.CommunitySummaryColumns + ", " + user.BuildSummaryColumns("host")

// ListSessions returns the visible rooms that are live, then the scheduled ones, earliest first.
func (s *Service) ListSessions(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.LiveSessionPage, error) {
	return FetchPage(s.db.WithContext(ctx).Where(openCondition), viewerID, request, openOrder)
}

// ListHostedSessions returns the viewer's own sessions, latest start time first.
func (s *Service) ListHostedSessions(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.LiveSessionPage, error) {
	return FetchPage(s.db.WithContext(ctx).Where("live_sessions.host_id = ?", viewerID), viewerID, request, hostedOrder)
}

// FetchPage returns one page of the sessions that match query and that the viewer can see. query
// may filter on live_sessions, on communities and on users joined as host.
func FetchPage(
	query *gorm.DB, viewerID uuid.UUID, request pagination.Request, order pagination.Order,
) (api.LiveSessionPage, error) {
	query = joinSessionTables(query).Select(sessionColumns+", "+order.BuildKeyColumns()).
		Where(visibility.LiveSessionCondition, visibility.BindViewer(viewerID))
	rows, nextCursor, err := pagination.FetchPage(query, request, order,
		func(row sessionRow) pagination.Key { return row.Key })
	items := lo.Map(rows, func(row sessionRow, _ int) api.LiveSession { return row.toSession() })
	return api.LiveSessionPage{Items: items, NextCursor: nextCursor}, err
}

// loadSession returns one session without a visibility check.
func loadSession(db *gorm.DB, sessionID uuid.UUID) (api.LiveSession, error) {
	query := joinSessionTables(db).Select(sessionColumns).Where("live_sessions.id = ?", sessionID)
	row, err := database.TakeRow[sessionRow](query, "Live session", sessionID)
	return row.toSession(), err
}

func joinSessionTables(query *gorm.DB) *gorm.DB {
	return query.Table("live_sessions").
		Joins("JOIN users AS host ON host.id = live_sessions.host_id").
		Joins("LEFT JOIN communities ON communities.id = live_sessions.community_id")
}

func (r sessionRow) toSession() api.LiveSession {
	return api.LiveSession{
		ID:           r.ID,
		Host:         r.Host.ToSummary(),
		Title:        r.Title,
		State:        r.State,
		Audience:     r.Audience,
		Community:    r.Community.ToOptionalSummary(),
		GiftsEnabled: r.GiftsEnabled,
		ViewerCount:  r.ViewerCount,
		ScheduledAt:  r.ScheduledAt,
		StartedAt:    r.StartedAt,
		EndedAt:      r.EndedAt,
	}
}
