package discover_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const maxPageCount = 100

func withProfileTags(tags ...string) func(*api.ProfileInput) {
	return func(profile *api.ProfileInput) { profile.Tags = tags }
}

func listIDs(items ...api.Contribution) []uuid.UUID {
	return lo.Map(items, func(item api.Contribution, _ int) uuid.UUID { return item.ID })
}

func listPersonIDs(people []api.Person) []uuid.UUID {
	return lo.Map(people, func(person api.Person, _ int) uuid.UUID { return person.ID })
}

// collectPages follows the cursors of fetchPage to the last page and returns every item.
func collectPages[Item any](t *testing.T, fetchPage func(cursor *string) ([]Item, *string)) []Item {
	t.Helper()
	allItems, cursor := fetchPage(nil)
	for pageCount := 1; cursor != nil; pageCount++ {
		require.Less(t, pageCount, maxPageCount)
		var items []Item
		items, cursor = fetchPage(cursor)
		require.NotEmpty(t, items, "a cursor led to an empty page")
		allItems = append(allItems, items...)
	}
	return allItems
}

func fetchForYouPage(t *testing.T, viewer *apptest.User, cursor *string, limit int) api.ForYouPage {
	t.Helper()
	response := lo.Must(viewer.Client.ListForYouFeedWithResponse(t.Context(), &api.ListForYouFeedParams{Cursor: cursor, Limit: &limit}))
	apptest.RequireSuccess(t, response)
	return *response.JSON200
}

func listForYou(t *testing.T, viewer *apptest.User, limit int) []api.Contribution {
	t.Helper()
	return collectPages(t, func(cursor *string) ([]api.Contribution, *string) {
		page := fetchForYouPage(t, viewer, cursor, limit)
		return page.Items, page.NextCursor
	})
}

func listFollowing(t *testing.T, viewer *apptest.User) []api.Contribution {
	t.Helper()
	return collectPages(t, func(cursor *string) ([]api.Contribution, *string) {
		params := &api.ListFollowingFeedParams{Cursor: cursor, Limit: new(2)}
		response := lo.Must(viewer.Client.ListFollowingFeedWithResponse(t.Context(), params))
		apptest.RequireSuccess(t, response)
		return response.JSON200.Items, response.JSON200.NextCursor
	})
}

func listTagFeed(t *testing.T, viewer *apptest.User, params api.ListTagFeedParams) []api.Contribution {
	t.Helper()
	return collectPages(t, func(cursor *string) ([]api.Contribution, *string) {
		params.Cursor, params.Limit = cursor, new(2)
		response := lo.Must(viewer.Client.ListTagFeedWithResponse(t.Context(), &params))
		apptest.RequireSuccess(t, response)
		return response.JSON200.Items, response.JSON200.NextCursor
	})
}

func fetchSearchPage(t *testing.T, viewer *apptest.User, params api.ListSearchResultsParams) api.SearchResultPage {
	t.Helper()
	response := lo.Must(viewer.Client.ListSearchResultsWithResponse(t.Context(), &params))
	apptest.RequireSuccess(t, response)
	return *response.JSON200
}

func searchIDs(t *testing.T, viewer *apptest.User, kind api.SearchKind, query string) []uuid.UUID {
	t.Helper()
	return collectPages(t, func(cursor *string) ([]uuid.UUID, *string) {
		page := fetchSearchPage(t, viewer, api.ListSearchResultsParams{Query: query, Kind: &kind, Cursor: cursor, Limit: new(2)})
		return lo.Map(page.Items, getResultID), page.NextCursor
	})
}

func getResultID(result api.SearchResult, _ int) uuid.UUID {
	switch result.Kind {
	case api.SearchKindPeople:
		return result.Person.ID
	case api.SearchKindCommunities:
		return result.Community.ID
	case api.SearchKindLive:
		return result.LiveSession.ID
	default:
		return result.Contribution.ID
	}
}

// insertContributions inserts rowCount contributions with the tags "solar" and "diy", one per hour into
// the past. communityID is nil for the public audience.
func insertContributions(server *apptest.Server, author *apptest.User, communityID *uuid.UUID, rowCount int) {
	audience := lo.Ternary(communityID == nil, api.AudiencePublic, api.AudienceCommunity)
	server.ExecSQL(`
		INSERT INTO contributions (id, author_id, type, body, tags, audience, community_id, access, state, created_at)
		SELECT gen_random_uuid(), ?, 'text', 'Tip', '{solar,diy}', ?, ?, 'free', 'published',
			date_trunc('hour', CAST(? AS timestamptz)) - age * interval '1 hour'
		FROM generate_series(1, ?) AS age`, author.ID, audience, communityID, server.Clock.Now(), rowCount)
}
