package ledger

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

type entryRow struct {
	ID           uuid.UUID
	Delta        int
	Reason       api.LedgerReason
	RefID        uuid.UUID
	CreatedAt    time.Time
	TierName     *string
	GiftName     *api.GiftName
	Creator      user.SummaryRow                   `gorm:"embedded;embeddedPrefix:creator__"`
	Contribution visibility.ContributionSummaryRow `gorm:"embedded;embeddedPrefix:contributions__"`
}

var (
	entryOrder   = pagination.Order{TimeColumn: "entry.created_at", IDColumn: "entry.id"}
	entryColumns = `entry.id, entry.delta, entry.reason, entry.ref_id, entry.created_at,
		tiers.name AS tier_name, gifts.name AS gift_name, ` +
		user.BuildSummaryColumns("creator") + ", " + visibility.ContributionSummaryColumns

	// debit is the entry itself for a spend, and the refunded entry for a refund.
	entryJoins = `
		LEFT JOIN coin_ledger_entries AS debit
			ON debit.id = CASE entry.reason WHEN 'refund' THEN entry.ref_id ELSE entry.id END
		LEFT JOIN earnings ON earnings.ledger_entry_id = debit.id
		LEFT JOIN users AS creator ON creator.id = earnings.creator_id
		LEFT JOIN tiers ON debit.reason = 'tier' AND tiers.id = debit.ref_id
		LEFT JOIN live_messages ON debit.reason = 'gift' AND live_messages.id = debit.ref_id
		LEFT JOIN gifts ON gifts.id = live_messages.gift_id
		` + visibility.BuildContributionJoin("debit.ref_id") + " AND debit.reason = 'unlock'"
)

// ListEntries returns the viewer's Coin transactions, newest first.
func (s *Service) ListEntries(ctx context.Context, viewerID uuid.UUID, request pagination.Request) (api.CoinLedgerEntryPage, error) {
	query := s.db.WithContext(ctx).Table("coin_ledger_entries AS entry").Select(entryColumns).
		Joins(entryJoins, visibility.BindViewer(viewerID)).
		Where("entry.user_id = ?", viewerID)
	rows, nextCursor, err := pagination.FetchPage(query, request, entryOrder,
		func(row entryRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	return api.CoinLedgerEntryPage{Items: lo.Map(rows, buildEntry), NextCursor: nextCursor}, err
}

func buildEntry(row entryRow, _ int) api.CoinLedgerEntry {
	return api.CoinLedgerEntry{
		ID:           row.ID,
		Delta:        row.Delta,
		Reason:       row.Reason,
		RefID:        row.RefID,
		Contribution: row.Contribution.ToOptionalSummary(),
		TierName:     row.TierName,
		GiftName:     row.GiftName,
		Creator:      row.Creator.ToOptionalSummary(),
		CreatedAt:    row.CreatedAt,
	}
}
