package tier_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestMembershipIsNotChargedBeforeRenewalDate(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)

	fixture.renewAfter(billingPeriod - time.Hour)

	assert.Equal(t, 90, fixture.member.GetBalance())
}

func TestRenewalJobRunTwiceChargesOnce(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)

	fixture.renewAfter(billingPeriod)
	subscription := fixture.renewAfter(time.Minute)

	assert.Equal(t, 80, fixture.member.GetBalance())
	assert.Equal(t, fixture.subscription.RenewsAt.Add(billingPeriod), subscription.RenewsAt)
	assert.Len(t, fixture.creator.ListActivity(api.ActivityKindTierRenewed), 1)
}

func TestConcurrentRenewalJobsChargeOnce(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.server.Clock.Advance(billingPeriod)

	var workers errgroup.Group
	for range 4 {
		workers.Go(func() error { return fixture.server.Services.Tier.RenewSubscriptions(t.Context()) })
	}

	require.NoError(t, workers.Wait())
	assert.Equal(t, 80, fixture.member.GetBalance())
}

func TestMissedPeriodsAreNotCharged(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)

	fixture.renewAfter(2 * billingPeriod)
	fixture.renewAfter(time.Minute)

	assert.Equal(t, 80, fixture.member.GetBalance())
}

func TestInsufficientBalanceLapsesMembershipAndNotifiesMember(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.member.Unlock(fixture.creator.PublishText(apptest.WithCoinPrice(81)).ID)

	subscription := fixture.renewAfter(billingPeriod)

	assert.Equal(t, api.TierSubscriptionStateLapsed, subscription.State)
	assert.Equal(t, 9, fixture.member.GetBalance())
	assert.Len(t, fixture.member.ListActivity(api.ActivityKindTierLapsed), 1)
}

func TestStoppedRenewalKeepsOnlyPaidPeriod(t *testing.T) {
	t.Parallel()
	for cause, stopRenewal := range map[string]func(membershipFixture){
		"cancellation": membershipFixture.cancelSubscription,
		"archiving":    func(fixture membershipFixture) { fixture.creator.ArchiveTier(fixture.tier.ID) },
		"suspension":   func(fixture membershipFixture) { fixture.server.SuspendCreator(fixture.creator) },
	} {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			fixture := newMembershipFixture(t)
			item := fixture.creator.PublishText(apptest.WithTier(fixture.tier.ID))

			stopRenewal(fixture)

			assert.False(t, fixture.renewAfter(billingPeriod-time.Hour).WillRenew)
			assert.False(t, fixture.member.GetContribution(item.ID).IsLocked)
			assert.Equal(t, api.TierSubscriptionStateLapsed, fixture.renewAfter(time.Hour).State)
			assert.True(t, fixture.member.GetContribution(item.ID).IsLocked)
			assert.Equal(t, 90, fixture.member.GetBalance())
		})
	}
}

func TestBlockByMemberStopsRenewal(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.member.Block(fixture.creator)

	subscription := fixture.renewAfter(billingPeriod)

	assert.Equal(t, api.TierSubscriptionStateLapsed, subscription.State)
	assert.Equal(t, 90, fixture.member.GetBalance())
}

func TestResumedMembershipRenews(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.cancelSubscription()

	apptest.RequireSuccess(t, fixture.sendCancellation(fixture.member, false))

	assert.Equal(t, api.TierSubscriptionStateActive, fixture.renewAfter(billingPeriod).State)
}

func TestLapsedMembershipCannotBeResumed(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.cancelSubscription()
	fixture.renewAfter(billingPeriod)

	response := fixture.sendCancellation(fixture.member, false)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestRejoinAfterLapseStartsNewPeriod(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	fixture.cancelSubscription()
	fixture.renewAfter(billingPeriod + time.Hour)

	subscription := fixture.member.JoinTier(fixture.tier)

	assert.True(t, subscription.WillRenew)
	assert.WithinDuration(t, fixture.server.Clock.Now().Add(billingPeriod), subscription.RenewsAt, time.Minute)
}

func TestOnlyMemberCancelsMembership(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)

	response := fixture.sendCancellation(fixture.creator, true)

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLapsedMembershipIsPagedAfterOlderActiveOne(t *testing.T) {
	t.Parallel()
	fixture := newMembershipFixture(t)
	unaffordable := fixture.member.JoinTier(fixture.server.CreateCreator().CreateTier(80))
	fixture.renewAfter(billingPeriod)
	params := &api.ListTierSubscriptionsParams{Limit: new(1)}
	params.Cursor = lo.Must(fixture.member.Client.ListTierSubscriptionsWithResponse(t.Context(), params)).JSON200.NextCursor

	secondPage := lo.Must(fixture.member.Client.ListTierSubscriptionsWithResponse(t.Context(), params)).JSON200

	assert.Equal(t, unaffordable.ID, secondPage.Items[0].ID)
}
