package studio

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/ledger"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

type earningRow struct {
	model.Earning
	SourceTitle *string
}

var (
	earningOrder   = pagination.Order{TimeColumn: "earnings.created_at", IDColumn: "earnings.id"}
	earningColumns = `earnings.id, earnings.source_type, earnings.coins, earnings.amount_minor, earnings.currency,
		earnings.state, earnings.created_at,
		CASE earnings.source_type
			WHEN 'unlock' THEN (
				SELECT coalesce(contributions.title, contributions.preview) FROM contributions
				WHERE contributions.id = debit.ref_id AND ` + visibility.ContributionCondition + `)
			WHEN 'tier' THEN (SELECT tiers.name FROM tiers WHERE tiers.id = debit.ref_id)
			WHEN 'gift' THEN (
				SELECT live_sessions.title FROM live_messages
				JOIN live_sessions ON live_sessions.id = live_messages.session_id
				WHERE live_messages.id = debit.ref_id)
		END AS source_title`
)

// ListEarnings returns the viewer's earnings, newest first.
func (s *Service) ListEarnings(ctx context.Context, viewerID uuid.UUID, request pagination.Request) (api.EarningPage, error) {
	query := s.db.WithContext(ctx).Table("earnings").Select(earningColumns, visibility.BindViewer(viewerID)).
		Joins("JOIN coin_ledger_entries AS debit ON debit.id = earnings.ledger_entry_id").
		Where("earnings.creator_id = ?", viewerID)
	rows, nextCursor, err := pagination.FetchPage(query, request, earningOrder,
		func(row earningRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	return api.EarningPage{Items: lo.Map(rows, buildEarning), NextCursor: nextCursor}, err
}

func buildEarning(row earningRow, _ int) api.Earning {
	return api.Earning{
		ID:          row.ID,
		SourceType:  row.SourceType,
		SourceTitle: row.SourceTitle,
		Coins:       row.Coins,
		AmountMinor: row.AmountMinor,
		Currency:    row.Currency,
		State:       row.State,
		AvailableAt: row.CreatedAt.Add(ledger.HoldPeriod),
		CreatedAt:   row.CreatedAt,
	}
}
