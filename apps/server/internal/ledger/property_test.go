package ledger_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const (
	seedCount = 3
	stepCount = 150
	userCount = 4
)

// invariants maps each invariant to an SQL condition that holds while it does.
var invariants = map[string]string{
	"each balance equals its ledger sum": `NOT EXISTS (
		SELECT FROM wallets
		FULL JOIN (SELECT user_id, sum(delta) AS total FROM coin_ledger_entries GROUP BY user_id) AS ledger USING (user_id)
		WHERE balance IS DISTINCT FROM total)`,
	"no ledger sum is negative": `NOT EXISTS (SELECT FROM coin_ledger_entries GROUP BY user_id HAVING sum(delta) < 0)`,
	"Earnings equal 7 cents per Coin spent and not refunded": `
		(SELECT coalesce(sum(amount_minor), 0) FROM earnings WHERE state <> 'reversed') =
		(SELECT coalesce(-7 * sum(delta), 0) FROM coin_ledger_entries WHERE reason <> 'purchase')`,
	"paid Earnings equal paid payouts": `
		(SELECT coalesce(sum(amount_minor), 0) FROM earnings WHERE state = 'paid') =
		(SELECT coalesce(sum(amount_minor), 0) FROM payouts WHERE state = 'paid')`,
	"unlocks equal the unlock payments that were not refunded": `
		(SELECT coalesce(sum(coins_paid), 0) FROM unlocks) =
		(SELECT coalesce(sum(coins), 0) FROM earnings WHERE source_type = 'unlock' AND state <> 'reversed')`,
}

// simulation applies random operations to creators who buy from each other.
type simulation struct {
	t      *testing.T
	random *rand.Rand
	server *apptest.Server
	staff  *apptest.User
	users  []*apptest.User
}

func TestRandomOperationsPreserveLedgerInvariants(t *testing.T) {
	t.Parallel()
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			s := newSimulation(t, seed)
			operations := []func(){
				s.purchasePack, s.purchasePack, s.unlockContribution, s.unlockContribution, s.joinTier,
				s.runJobs, s.refundByBlock, s.requestPayouts, s.decidePayouts,
			}
			for step := range stepCount {
				pickElement(s.random, operations)()

				for invariant, condition := range invariants {
					require.Equal(t, 1, s.server.QueryInt("SELECT count(*) WHERE "+condition), "step %d: %s", step, invariant)
				}
			}
			s.assertEveryOperationSucceeded()
		})
	}
}

func newSimulation(t *testing.T, seed uint64) simulation {
	server := apptest.NewServer(t)
	users := lo.Times(userCount, func(int) *apptest.User {
		creator := server.CreateCreator()
		creator.CreateTier(30)
		creator.CreateTier(170)
		return creator
	})
	return simulation{t: t, random: rand.New(rand.NewPCG(seed, 0)), server: server, staff: server.CreateStaff(), users: users}
}

func pickElement[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}

func (s simulation) pickUserPair() (buyer, creator *apptest.User) {
	indexes := s.random.Perm(userCount)
	return s.users[indexes[0]], s.users[indexes[1]]
}

func (s simulation) purchasePack() {
	pickElement(s.random, s.users).BuyCoins(pickElement(s.random, []string{"coins_20", "coins_100", "coins_500"}))
}

func (s simulation) unlockContribution() {
	buyer, creator := s.pickUserPair()
	price := 1 + s.random.IntN(500)
	s.requireSuccessOrConflict(buyer.SendUnlock(creator.PublishText(apptest.WithCoinPrice(price)).ID, price))
}

func (s simulation) joinTier() {
	buyer, creator := s.pickUserPair()
	tier := pickElement(s.random, buyer.GetCreatorTiers(creator).Items)
	s.requireSuccessOrConflict(buyer.SendTierJoin(tier.ID, lo.FromPtrOr(tier.JoinPrice, tier.MonthlyCoins)))
}

func (s simulation) runJobs() {
	// The odd hour keeps each deadline away from the clock, so elapsed real time cannot change a run.
	s.server.Clock.Advance(time.Duration(24*s.random.IntN(16)+1) * time.Hour)
	s.server.ExecSQL("UPDATE sessions SET last_used_at = ?", s.server.DB.Now())
	require.NoError(s.t, s.server.Services.Tier.RenewSubscriptions(s.t.Context()))
	require.NoError(s.t, s.server.Services.Ledger.ReleaseEarnings(s.t.Context()))
}

func (s simulation) refundByBlock() {
	buyer, creator := s.pickUserPair()
	creator.Block(buyer)
	creator.Unblock(buyer)
}

func (s simulation) requestPayouts() {
	for _, creator := range s.users {
		s.requireSuccessOrConflict(creator.SendPayoutRequest(uuid.New()))
	}
}

func (s simulation) decidePayouts() {
	for _, payout := range lo.Must(s.staff.Client.ListRequestedPayoutsWithResponse(s.t.Context(), nil)).JSON200.Items {
		outcome := pickElement(s.random, []api.PayoutOutcome{api.PayoutOutcomePaid, api.PayoutOutcomeFailed})
		apptest.RequireSuccess(s.t, s.staff.SendPayoutDecision(payout.ID, outcome))
	}
}

func (s simulation) requireSuccessOrConflict(response apptest.Response) {
	if response.StatusCode() != http.StatusConflict {
		apptest.RequireSuccess(s.t, response)
	}
}

// assertEveryOperationSucceeded fails a run in which the invariants held only because requests were refused.
func (s simulation) assertEveryOperationSucceeded() {
	for _, kind := range []api.ActivityKind{
		api.ActivityKindUnlock, api.ActivityKindTierJoined, api.ActivityKindTierRenewed,
		api.ActivityKindRefund, api.ActivityKindPayoutPaid,
	} {
		assert.Positive(s.t, s.server.QueryInt("SELECT count(*) FROM activities WHERE kind = ?", kind), "kind %s", kind)
	}
}
