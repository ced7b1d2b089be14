package visibility_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
)

// buyer is the one viewer who pays for the locked items.
const buyer = follower

var nonBuyerRoles = lo.Without(allRoles, author, buyer)

func TestEveryPathKeepsLockedContentFromNonBuyers(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		audience  api.Audience
		lockItems func(f *fixture)
	}{
		"coins": {api.AudienceCommunity, sellItemsForCoins},
		"tier":  {api.AudiencePublic, sellItemsInTier},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, testCase.audience, api.CommunityVisibilityPublic)
			testCase.lockItems(f)

			assertLockedReads(t, f)
			assertLockedSearch(t, f)
			if testCase.audience == api.AudienceCommunity {
				assertLockedModeratorReads(t, f)
			}
			assertLockedWrites(t, f)
		})
	}
}

func sellItemsForCoins(f *fixture) {
	for _, item := range f.freeItems {
		f.author.UpdateContribution(item.ID,
			api.ContributionUpdate{Access: new(api.AccessCoins), CoinPrice: new(coinPrice), Preview: new("A preview")})
		f.viewers[buyer].Unlock(item.ID)
	}
}

// sellItemsInTier also gives one non-buyer a cheaper tier, which does not open the items.
func sellItemsInTier(f *fixture) {
	tier := f.author.CreateTier(coinPrice)
	for _, item := range f.freeItems {
		f.author.UpdateContribution(item.ID,
			api.ContributionUpdate{Access: new(api.AccessTier), TierID: &tier.ID, Preview: new("A preview")})
	}
	f.viewers[buyer].JoinTier(tier)
	f.viewers[activeMember].JoinTier(f.author.CreateTier(coinPrice - 1))
}

func assertLockedReads(t *testing.T, f *fixture) {
	for _, path := range f.listContributionReadPaths() {
		buyerResponse := f.fetchPath(path.template, f.viewers[buyer])
		assert.True(t, path.exposesAny(buyerResponse, path.marker), "GET %s omits the item for the buyer", path.template)

		for _, viewerRole := range nonBuyerRoles {
			response := f.fetchPath(path.template, f.viewers[viewerRole])
			assert.False(t, path.exposesAny(response, contentMarker, f.image.ID.String()), "GET %s leaks to %s", path.template, viewerRole)
		}
	}
	for _, path := range anonymousReadPaths {
		assert.False(t, path.exposesAny(f.fetchPath(path.template, nil), contentMarker), "anonymous GET %s leaks", path.template)
	}
}

func assertLockedModeratorReads(t *testing.T, f *fixture) {
	path := moderatorReadPath
	for _, viewerRole := range []role{moderator, blockedModerator} {
		response := f.fetchPath(path.template, f.viewers[viewerRole])

		assert.True(t, path.exposesAny(response, titleMarker), "GET %s omits the title for %s", path.template, viewerRole)
		assert.False(t, path.exposesAny(response, contentMarker, f.image.ID.String()), "GET %s leaks to %s", path.template, viewerRole)
	}
}

// assertLockedSearch checks that a locked item matches by its title and not by its content.
func assertLockedSearch(t *testing.T, f *fixture) {
	for _, kind := range []api.SearchKind{api.SearchKindContributions, api.SearchKindOpportunities} {
		fetchResults := func(query string) string {
			return string(f.fetchPath("/search?kind="+string(kind)+"&query="+query, f.viewers[unrelatedUser]).GetBody())
		}
		assert.Contains(t, fetchResults(titleMarker), titleMarker)
		assert.NotContains(t, fetchResults(contentMarker), titleMarker)
	}
}

func assertLockedWrites(t *testing.T, f *fixture) {
	// A reply of a locked item is not found.
	refusalCodes := []api.ErrorCode{api.ErrorCodeContentLocked, api.ErrorCodeNotFound}
	for _, path := range append(f.listReportPaths(), f.listWritePaths()...) {
		if path.requirement != requiresUnlock {
			continue
		}
		assert.Equal(t, noError, path.fetchErrorCode(t, f.viewers[buyer]), "%s as the buyer", path.name)
		for _, viewerRole := range nonBuyerRoles {
			assert.Contains(t, refusalCodes, path.fetchErrorCode(t, f.viewers[viewerRole]), "%s as %s", path.name, viewerRole)
		}
	}
}
