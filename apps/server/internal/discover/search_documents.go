package discover

import (
	"database/sql"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

// The periods are those of index_contribution in migrations/00013_discovery_indexes.sql.
var (
	contributionMatchCondition = buildMatchCondition("week")
	opportunityMatchCondition  = buildMatchCondition("month")
)

// buildMatchCondition holds for the newest @limit listed matches after the cursor. It reads the index one
// period at a time and stops at the limit, so a common word costs the matches of one period and not of all
// time. The LATERAL join keeps the order of each period's rows. OFFSET 0 sorts them before contributions is read.
func buildMatchCondition(period string) string {
	return `contributions.id = ANY (ARRAY(
		SELECT item.id
		FROM generate_series(
			(SELECT date_trunc('` + period + `', max(created_at)) FROM contributions WHERE created_at <= @after_time),
			(SELECT date_trunc('` + period + `', min(created_at)) FROM contributions),
			interval '-1 ` + period + `') WITH ORDINALITY AS period (start, position),
		LATERAL (
			SELECT matches.id FROM (
				SELECT contribution_id AS id, created_at FROM contribution_documents
				WHERE document @@ build_search_query((SELECT split_search_tokens(@text)), build_` + period + `_prefix(period.start))
					AND (created_at, contribution_id) < (@after_time, @after_id)
				ORDER BY created_at DESC, id DESC OFFSET 0) AS matches
			JOIN contributions ON contributions.id = matches.id
			WHERE COALESCE(contributions.type = @type, contributions.type <> 'opportunity')
				AND ` + visibility.ListedCondition + `
			ORDER BY matches.created_at DESC, matches.id DESC LIMIT @limit) AS item
		ORDER BY period.position LIMIT @limit))`
}

// searchContributions omits opportunities, which are a kind of their own, unless that type is requested.
func searchContributions(db *gorm.DB, request searchRequest) (api.SearchResultPage, error) {
	return searchDocuments(db, request, api.SearchKindContributions)
}

func searchOpportunities(db *gorm.DB, request searchRequest) (api.SearchResultPage, error) {
	request.contributionType = new(api.ContributionTypeOpportunity)
	return searchDocuments(db, request, api.SearchKindOpportunities)
}

func searchDocuments(db *gorm.DB, request searchRequest, kind api.SearchKind) (api.SearchResultPage, error) {
	matchCondition := contributionMatchCondition
	if lo.FromPtr(request.contributionType) == api.ContributionTypeOpportunity {
		matchCondition = opportunityMatchCondition
	}
	position, err := pagination.DecodeCursor[pagination.Key](request.page.Cursor)
	if err != nil {
		return api.SearchResultPage{}, err
	}
	after := lo.FromPtrOr(position, initialPosition)
	query := db.Table("contributions").Where(matchCondition,
		visibility.BindViewer(request.viewerID), bindLimit(request.page.Limit+1), sql.Named("text", request.text),
		sql.Named("type", request.contributionType), sql.Named("after_time", after.Time), sql.Named("after_id", after.ID))
	page, err := contribution.FetchPage(
		query, request.viewerID, pagination.Request{Limit: request.page.Limit}, contribution.NewestFirst)
	return buildResultPage(page.Items, page.NextCursor, func(item *api.Contribution) api.SearchResult {
		return api.SearchResult{Kind: kind, Contribution: item}
	}), err
}
