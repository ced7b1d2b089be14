package studio

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/ledger"
)

const (
	chartMonthCount = 6
	monthLayout     = "2006-01"
)

var earningSources = []api.EarningSource{api.EarningSourceUnlock, api.EarningSourceTier, api.EarningSourceGift}

// earningTotal aggregates the earnings that share a month, source, state and reservation.
type earningTotal struct {
	Month        time.Time
	SourceType   api.EarningSource
	State        api.EarningState
	HasPayout    bool
	EarningCount int
	AmountMinor  int
}

// earningTotals covers all of one creator's earnings except the reversed ones.
type earningTotals []earningTotal

func selectEarningTotals(db *gorm.DB, creatorID uuid.UUID) (earningTotals, error) {
	var totals earningTotals
	err := db.Raw(`
		SELECT date_trunc('month', created_at) AS month, source_type, state, payout_id IS NOT NULL AS has_payout,
			count(*) AS earning_count, sum(amount_minor) AS amount_minor
		FROM earnings WHERE creator_id = ? AND state <> 'reversed'
		GROUP BY month, source_type, state, has_payout`, creatorID).Scan(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("sum earnings of creator %s: %w", creatorID, err)
	}
	return totals, nil
}

func (totals earningTotals) buildSummary(now time.Time) api.EarningsSummary {
	summary := api.EarningsSummary{Currency: ledger.Currency, MinimumPayoutMinor: minimumPayoutMinor}
	amountBySource, amountByMonth := map[api.EarningSource]int{}, map[string]int{}
	for _, total := range totals {
		amountBySource[total.SourceType] += total.AmountMinor
		amountByMonth[total.Month.UTC().Format(monthLayout)] += total.AmountMinor
		switch {
		case total.State == api.EarningStatePending:
			summary.PendingMinor += total.AmountMinor
		case total.State == api.EarningStatePaid:
			summary.PaidMinor += total.AmountMinor
		case !total.HasPayout:
			summary.AvailableMinor += total.AmountMinor
		}
	}

	summary.BySource = lo.Map(earningSources, func(source api.EarningSource, _ int) api.SourceEarnings {
		return api.SourceEarnings{SourceType: source, AmountMinor: amountBySource[source]}
	})
	firstMonth := time.Date(now.Year(), now.Month()-chartMonthCount+1, 1, 0, 0, 0, 0, time.UTC)
	summary.ByMonth = lo.Times(chartMonthCount, func(index int) api.MonthEarnings {
		month := firstMonth.AddDate(0, index, 0).Format(monthLayout)
		return api.MonthEarnings{Month: month, AmountMinor: amountByMonth[month]}
	})
	return summary
}

func (totals earningTotals) countUnlocks() int {
	return lo.SumBy(totals, func(total earningTotal) int {
		return lo.Ternary(total.SourceType == api.EarningSourceUnlock, total.EarningCount, 0)
	})
}
