package discover

import (
	"regexp"
	"strings"

	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/community"
	"goodturn/server/internal/live"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
)

// The documents repeat the expressions of the indexes in migrations/00012_search.sql.
const (
	personDocument      = "build_search_document(ARRAY[users.handle, users.display_name, users.bio] || users.tags)"
	communityDocument   = "build_search_document(ARRAY[communities.name, communities.description] || communities.tags)"
	liveSessionDocument = "build_search_document(ARRAY[live_sessions.title])"
	matchOperation      = " @@ build_search_query(split_search_tokens(?))"
)

// handleFragmentPattern matches the text that can be part of a handle and that yields a trigram.
var handleFragmentPattern = regexp.MustCompile(`^\w*[a-z0-9]{3}\w*$`)

var (
	personMatchOrder = pagination.Order{
		RankColumn: buildTieredRank(`CASE
			WHEN users.handle = search.text THEN 2
			WHEN strpos(normalize_search_text(users.display_name) || ' ' || users.handle, search.text) > 0 THEN 1
			ELSE 0 END`),
		TimeColumn: "users.created_at",
		IDColumn:   "users.id",
	}
	communityMatchOrder = pagination.Order{
		RankColumn: "communities.member_count", TimeColumn: "communities.created_at", IDColumn: "communities.id",
	}
	liveSessionMatchOrder = pagination.Order{
		RankColumn: "CASE live_sessions.state WHEN 'live' THEN 2 WHEN 'scheduled' THEN 1 ELSE 0 END",
		TimeColumn: "live_sessions.scheduled_at",
		IDColumn:   "live_sessions.id",
	}
)

// searchPeople also matches inside handles, which often join several words. An exact handle sorts
// first, then names, then bios and tags.
func searchPeople(db *gorm.DB, request searchRequest) (api.SearchResultPage, error) {
	fragment := textinput.NormalizeHandle(request.text)
	condition := db.Where(personDocument+matchOperation, request.text)
	if handleFragmentPattern.MatchString(fragment) {
		condition = condition.Or("users.handle LIKE ?", "%"+strings.ReplaceAll(fragment, "_", `\_`)+"%")
	}
	query := db.Table("users").Joins("CROSS JOIN normalize_search_text(?) AS search (text)", fragment).Where(condition)
	page, err := user.FetchPersonPage(query, request.viewerID, request.page, personMatchOrder)
	return buildResultPage(page.Items, page.NextCursor, func(item *api.Person) api.SearchResult {
		return api.SearchResult{Kind: api.SearchKindPeople, Person: item}
	}), err
}

func searchCommunities(db *gorm.DB, request searchRequest) (api.SearchResultPage, error) {
	query := db.Table("communities").Where(communityDocument+matchOperation, request.text)
	page, err := community.FetchPage(query, request.viewerID, request.page, communityMatchOrder)
	return buildResultPage(page.Items, page.NextCursor, func(item *api.Community) api.SearchResult {
		return api.SearchResult{Kind: api.SearchKindCommunities, Community: item}
	}), err
}

func searchLiveSessions(db *gorm.DB, request searchRequest) (api.SearchResultPage, error) {
	query := db.Table("live_sessions").Where("live_sessions.state <> 'cancelled'").
		Where(liveSessionDocument+matchOperation, request.text)
	page, err := live.FetchPage(query, request.viewerID, request.page, liveSessionMatchOrder)
	return buildResultPage(page.Items, page.NextCursor, func(item *api.LiveSession) api.SearchResult {
		return api.SearchResult{Kind: api.SearchKindLive, LiveSession: item}
	}), err
}

func buildResultPage[Item any](items []Item, nextCursor *string, toResult func(*Item) api.SearchResult) api.SearchResultPage {
	results := make([]api.SearchResult, len(items))
	for index := range items {
		results[index] = toResult(&items[index])
	}
	return api.SearchResultPage{Items: results, NextCursor: nextCursor}
}
