package discover

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

// overviewLimit is the number of results of each kind in a search without a kind.
const overviewLimit = 3

var (
	overviewKinds = []api.SearchKind{
		api.SearchKindContributions,
		api.SearchKindPeople,
		api.SearchKindCommunities,
		api.SearchKindOpportunities,
		api.SearchKindLive,
	}

	searchFunctionsByKind = map[api.SearchKind]func(*gorm.DB, searchRequest) (api.SearchResultPage, error){
		api.SearchKindContributions: searchContributions,
		api.SearchKindPeople:        searchPeople,
		api.SearchKindCommunities:   searchCommunities,
		api.SearchKindOpportunities: searchOpportunities,
		api.SearchKindLive:          searchLiveSessions,
	}
)

type searchRequest struct {
	viewerID uuid.UUID
	text     string
	// contributionType filters the contributions kind only.
	contributionType *api.ContributionType
	page             pagination.Request
}

// ListSearchResults returns one page of params.Kind or, without a kind, the first results of each kind.
func (s *Service) ListSearchResults(
	ctx context.Context, viewerID uuid.UUID, params api.ListSearchResultsParams,
) (api.SearchResultPage, error) {
	db := s.db.WithContext(ctx)
	request := searchRequest{
		viewerID:         viewerID,
		text:             normalizeSearchQuery(params.Query),
		contributionType: params.Type,
		page:             pagination.NewRequest(params.Cursor, params.Limit),
	}
	if params.Kind != nil {
		return searchFunctionsByKind[*params.Kind](db, request)
	}

	request.page.Limit = min(request.page.Limit, overviewLimit)
	overview := api.SearchResultPage{Items: []api.SearchResult{}}
	for _, kind := range overviewKinds {
		page, err := searchFunctionsByKind[kind](db, request)
		if err != nil {
			return api.SearchResultPage{}, err
		}
		overview.Items = append(overview.Items, page.Items...)
	}
	return overview, nil
}
