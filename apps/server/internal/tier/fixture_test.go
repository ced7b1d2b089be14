package tier_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const billingPeriod = 30 * 24 * time.Hour

// membershipFixture is a member who has just joined a 10-Coin tier and has 90 Coins left.
type membershipFixture struct {
	t               *testing.T
	server          *apptest.Server
	creator, member *apptest.User
	tier            api.Tier
	subscription    api.TierSubscription
}

func newMembershipFixture(t *testing.T) membershipFixture {
	t.Helper()
	server := apptest.NewServer(t)
	creator, member := server.CreateCreator(), server.CreateBuyer(100)
	tier := creator.CreateTier(10)
	return membershipFixture{t: t, server: server, creator: creator, member: member, tier: tier, subscription: member.JoinTier(tier)}
}

// renewAfter advances the clock, runs the renewal job and returns the membership.
func (f membershipFixture) renewAfter(delay time.Duration) api.TierSubscription {
	f.t.Helper()
	f.server.Clock.Advance(delay)
	require.NoError(f.t, f.server.Services.Tier.RenewSubscriptions(f.t.Context()))
	return f.member.ListTierSubscriptions()[0]
}

func (f membershipFixture) sendCancellation(caller *apptest.User, isCancelled bool) apptest.Response {
	update := api.TierSubscriptionUpdate{IsCancelled: isCancelled}
	return lo.Must(caller.Client.UpdateTierSubscriptionWithResponse(f.t.Context(), f.subscription.ID, update))
}

func (f membershipFixture) cancelSubscription() {
	f.t.Helper()
	apptest.RequireSuccess(f.t, f.sendCancellation(f.member, true))
}

// canOpenTier reports whether the member can read a new contribution that requires the tier.
func (f membershipFixture) canOpenTier(tier api.Tier) bool {
	return !f.member.GetContribution(f.creator.PublishText(apptest.WithTier(tier.ID)).ID).IsLocked
}
