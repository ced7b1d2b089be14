package studio

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/creator"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

const paidCondition = "contributions.author_id = @viewer AND contributions.access <> 'free'"

var countsStatement = `SELECT
	(SELECT count(*) FROM contributions
		WHERE ` + paidCondition + ` AND ` + visibility.ListedCondition + `) AS locked_contribution_count,
	(SELECT count(*) FROM tiers WHERE creator_id = @viewer AND state = 'active') AS active_tier_count,
	(SELECT count(*) FROM tier_subscriptions WHERE creator_id = @viewer AND state = 'active') AS tier_member_count,
	(SELECT min(scheduled_at) FROM live_sessions WHERE host_id = @viewer AND state = 'scheduled') AS next_live_at`

type countsRow struct {
	LockedContributionCount int
	ActiveTierCount         int
	TierMemberCount         int
	NextLiveAt              *time.Time
}

// GetStudio returns the viewer's eligibility, Earnings summary and counts. Any member can call it.
func (s *Service) GetStudio(ctx context.Context, viewerID uuid.UUID) (api.Studio, error) {
	db, now := s.db.WithContext(ctx), s.db.Now()
	eligibility, err := creator.GetEligibility(db, viewerID, now)
	if err != nil {
		return api.Studio{}, err
	}
	var counts countsRow
	if err := db.Raw(countsStatement, visibility.BindViewer(viewerID)).Scan(&counts).Error; err != nil {
		return api.Studio{}, fmt.Errorf("select Studio counts of user %s: %w", viewerID, err)
	}
	totals, err := selectEarningTotals(db, viewerID)
	if err != nil {
		return api.Studio{}, err
	}
	payouts, err := s.ListPayouts(ctx, viewerID, pagination.Request{Limit: 1})
	if err != nil {
		return api.Studio{}, err
	}

	overview := api.Studio{
		Eligibility:             eligibility,
		Earnings:                totals.buildSummary(now),
		UnlockCount:             totals.countUnlocks(),
		LockedContributionCount: counts.LockedContributionCount,
		ActiveTierCount:         counts.ActiveTierCount,
		TierMemberCount:         counts.TierMemberCount,
		NextLiveAt:              counts.NextLiveAt,
	}
	if len(payouts.Items) > 0 {
		overview.LatestPayout = &payouts.Items[0]
	}
	return overview, nil
}

// ListPaidContributions returns the viewer's items that cost Coins or need a tier, newest first.
func (s *Service) ListPaidContributions(ctx context.Context, viewerID uuid.UUID, request pagination.Request) (api.ContributionPage, error) {
	query := s.db.WithContext(ctx).Table("contributions").Where(paidCondition, visibility.BindViewer(viewerID))
	return contribution.FetchPage(query, viewerID, request, contribution.NewestFirst)
}
