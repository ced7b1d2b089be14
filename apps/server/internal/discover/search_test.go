package discover_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func assertMatches(t *testing.T, viewer *apptest.User, query string, expectedItems ...api.Contribution) {
	t.Helper()
	assert.Equal(t, listIDs(expectedItems...), searchIDs(t, viewer, api.SearchKindContributions, query), "query %q", query)
}

// publishStructuredItems returns contributions by a word that only their steps, options or URL contain.
func publishStructuredItems(author *apptest.User, overrides ...func(*api.ContributionInput)) map[string]api.Contribution {
	withURL := func(input *api.ContributionInput) { input.URL = new("https://example.com/spreadsheet") }
	return map[string]api.Contribution{
		"valve":       author.Publish(api.ContributionTypeGuide, overrides...),
		"hemp":        author.Publish(api.ContributionTypePoll, overrides...),
		"spreadsheet": author.Publish(api.ContributionTypeResource, append(overrides, withURL)...),
	}
}

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	composed := author.PublishText(apptest.WithBody("Repair Café"))
	decomposed := author.PublishText(apptest.WithBody("Repair Cafe\u0301"))
	unaccented := author.PublishText(apptest.WithBody("Repair cafe"))

	for _, query := range []string{"cafe", "CAFÉ", "cafe\u0301"} {
		assertMatches(t, author, query, unaccented, decomposed, composed)
	}
}

func TestSearchRequiresEveryWordAsPrefix(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	item := author.PublishText(apptest.WithBody("Sourdough starter (rye-based)"))

	assertMatches(t, author, "start sour", item)
	assertMatches(t, author, "rye based", item)
	assertMatches(t, author, "dough")
	assertMatches(t, author, "sourdough pizza")
}

func TestSearchTreatsPunctuationAsText(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	author.PublishText(apptest.WithBody("Cook 500 g of rice, node by node, as it says in the js book"))

	for _, query := range []string{"c++", "c#", "50%", "node.js", "it's", `a\b`, "r&d", "!:*|", "_"} {
		item := author.PublishText(apptest.WithBody("On " + query + ", briefly."))

		assertMatches(t, author, query, item)
	}
}

func TestSearchIgnoresSentencePunctuation(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	item := author.PublishText(apptest.WithBody("Sizing a heat pump for a flat"))

	for _, query := range []string{
		"heat pump?", `"heat pump"`, "“heat pump”", "'heat pump'", "¿heat pump?", "(heat pump)", "heat, pump.",
		"heat pump?!", "heat pump…", "heat pump ?", "heat pump - sizing", `"#heat" pump`,
	} {
		assertMatches(t, author, query, item)
	}
}

func TestSearchKeepsWordPunctuationInsideSentencePunctuation(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	author.PublishText(apptest.WithBody("Cook 500 g of rice"))

	for _, word := range []string{"c++", "c#", "50%"} {
		item := author.PublishText(apptest.WithBody("About " + word))

		assertMatches(t, author, `"`+word+`"?`, item)
	}
}

func TestSearchMatchesOtherScripts(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	for query, body := range map[string]string{"ремонт": "Ремонт велосипеда", "修理": "自転車の修理方法"} {
		assertMatches(t, author, query, author.PublishText(apptest.WithBody(body)))
	}
}

func TestSearchWithoutWordsMatchesNothing(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	author.PublishText()

	for _, query := range []string{" ", "#", "%"} {
		assert.Empty(t, fetchSearchPage(t, author, api.ListSearchResultsParams{Query: query}).Items, "query %q", query)
	}
}

func TestSearchIndexesWordOfMaximumLength(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	item := author.PublishText(apptest.WithBody(strings.Repeat("ж", 20_000)))

	assertMatches(t, author, strings.Repeat("ж", 100), item)
}

func TestSearchMatchesStepsOptionsAndURLOfFreeItems(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	for query, item := range publishStructuredItems(author) {
		assertMatches(t, author, query, item)
	}
}

func TestSearchNeverMatchesStepsOptionsOrURLOfLockedItems(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer := server.CreateUser()

	for query := range publishStructuredItems(server.CreateCreator(), apptest.WithCoinPrice(5)) {
		assertMatches(t, viewer, query)
	}
}

func TestSettingPriceLimitsMatchesToTitleTagsAndPreview(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator, viewer := server.CreateCreator(), server.CreateUser()
	item := creator.PublishText(apptest.WithBody("Negotiate"), apptest.WithTags("freelance"))

	creator.UpdateContribution(item.ID, api.ContributionUpdate{
		Access: new(api.AccessCoins), CoinPrice: new(5), Title: new("Pricing"), Preview: new("Worksheet"),
	})

	assertMatches(t, viewer, "pricing #freelance worksheet", item)
	assertMatches(t, viewer, "negotiate")
}

func TestSearchFiltersContributionsByType(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	question := author.PublishQuestion(apptest.WithTags("solar"))
	author.PublishText(apptest.WithTags("solar"))

	page := fetchSearchPage(t, author, api.ListSearchResultsParams{
		Query: "solar", Kind: new(api.SearchKindContributions), Type: new(api.ContributionTypeQuestion),
	})

	assert.Equal(t, listIDs(question), lo.Map(page.Items, getResultID))
}

func TestContributionSearchReturnsOpportunitiesOnlyForTheirType(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	opportunity := author.PublishOpportunity(apptest.WithSkills("solar"))

	filteredPage := fetchSearchPage(t, author, api.ListSearchResultsParams{
		Query: "solar", Kind: new(api.SearchKindContributions), Type: new(api.ContributionTypeOpportunity),
	})

	assert.Equal(t, listIDs(opportunity), lo.Map(filteredPage.Items, getResultID))
	assert.Empty(t, searchIDs(t, author, api.SearchKindContributions, "solar"))
}

func TestOpportunitySearchPagesThroughMonthsNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	var expectedIDs []uuid.UUID
	for range 5 {
		server.Clock.Advance(40 * 24 * time.Hour)
		expectedIDs = slices.Insert(expectedIDs, 0, author.PublishOpportunity(apptest.WithSkills("solar")).ID)
	}

	assert.Equal(t, expectedIDs, searchIDs(t, author, api.SearchKindOpportunities, "solar"))
}

func TestSearchWithoutKindReturnsFirstResultsOfEachKind(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser(withProfileTags("solar"))
	insertContributions(server, author, nil, 5)
	author.CreateCommunity(func(input *api.CommunityInput) { input.Name = "Solar installers" })
	author.PublishOpportunity(apptest.WithSkills("solar"))
	author.StartLive(func(input *api.LiveSessionInput) { input.Title = "Solar clinic" })

	page := fetchSearchPage(t, server.CreateUser(), api.ListSearchResultsParams{Query: "sol"})

	expectedCounts := map[api.SearchKind]int{
		api.SearchKindContributions: 3, api.SearchKindPeople: 1, api.SearchKindCommunities: 1,
		api.SearchKindOpportunities: 1, api.SearchKindLive: 1,
	}
	assert.Equal(t, expectedCounts, lo.CountValuesBy(page.Items, func(result api.SearchResult) api.SearchKind { return result.Kind }))
	assert.Nil(t, page.NextCursor)
}

func TestPeopleSearchSortsExactHandleThenNamesThenBios(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	expectedIDs := []uuid.UUID{
		server.CreateUser(func(profile *api.ProfileInput) { profile.Handle = "ramirez" }).ID,
		server.CreateUser(func(profile *api.ProfileInput) { profile.DisplayName = "José Ramírez" }).ID,
		server.CreateUser(func(profile *api.ProfileInput) { profile.Bio = new("Apprentice of Ramirez") }).ID,
	}

	assert.Equal(t, expectedIDs, searchIDs(t, server.CreateUser(), api.SearchKindPeople, "@Ramirez"))
}

func TestPeopleSearchMatchesInsideHandle(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser(func(profile *api.ProfileInput) { profile.Handle = "anabuilds" })

	assert.Equal(t, []uuid.UUID{member.ID}, searchIDs(t, member, api.SearchKindPeople, "build"))
	assert.Empty(t, searchIDs(t, member, api.SearchKindPeople, "bui_d"))
}

func TestLiveSearchSortsRunningBeforeScheduled(t *testing.T) {
	t.Parallel()
	host := apptest.NewServer(t).CreateUser()
	withTitle := func(input *api.LiveSessionInput) { input.Title = "Solar clinic" }
	expectedIDs := []uuid.UUID{host.StartLive(withTitle).ID, host.ScheduleLive(time.Hour, withTitle).ID}

	assert.Equal(t, expectedIDs, searchIDs(t, host, api.SearchKindLive, "solar"))
}
