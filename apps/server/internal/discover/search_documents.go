package discover

import (
	"database/sql"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

// matchCondition holds for the newest @limit listed matches after the cursor. It reads the index one week
// at a time and stops at the limit, so a common word costs the matches of one week and not of all time.
// The LATERAL join keeps the order of each week's rows. OFFSET 0 sorts them before contributions is read.
var matchCondition = `contributions.id = ANY (ARRAY(
	SELECT item.id
	FROM generate_series(
		(SELECT date_trunc('week', max(created_at)) FROM contributions WHERE created_at <= @after_time),
		(SELECT date_trunc('week', min(created_at)) FROM contributions),
		interval '-1 week') WITH ORDINALITY AS week (start, position),
	LATERAL (
		SELECT matches.id FROM (
			SELECT contribution_id AS id, created_at FROM contribution_documents
			WHERE document @@ build_search_query((SELECT split_search_tokens(@text)), build_week_prefix(week.start))
				AND (created_at, contribution_id) < (@after_time, @after_id)
			ORDER BY created_at DESC, id DESC OFFSET 0) AS matches
		JOIN contributions ON contributions.id = matches.id
		WHERE @type_condition AND ` + visibility.ListedCondition + `
		ORDER BY matches.created_at DESC, matches.id DESC LIMIT @limit) AS item
	ORDER BY week.position LIMIT @limit))`

// searchContributions omits opportunities, which are a kind of their own, unless that type is requested.
func searchContributions(db *gorm.DB, request searchRequest) (api.SearchResultPage, error) {
	typeCondition := gorm.Expr("contributions.type <> 'opportunity'")
	if request.contributionType != nil {
		typeCondition = gorm.Expr("contributions.type = ?", *request.contributionType)
	}
	return searchDocuments(db, request, typeCondition, api.SearchKindContributions)
}

func searchOpportunities(db *gorm.DB, request searchRequest) (api.SearchResultPage, error) {
	return searchDocuments(db, request, gorm.Expr("contributions.type = 'opportunity'"), api.SearchKindOpportunities)
}

func searchDocuments(
	db *gorm.DB, request searchRequest, typeCondition clause.Expr, kind api.SearchKind,
) (api.SearchResultPage, error) {
	position, err := pagination.DecodeCursor[pagination.Key](request.page.Cursor)
	if err != nil {
		return api.SearchResultPage{}, err
	}
	after := lo.FromPtrOr(position, initialPosition)
	query := db.Table("contributions").Where(matchCondition,
		visibility.BindViewer(request.viewerID), bindLimit(request.page.Limit+1), sql.Named("text", request.text),
		sql.Named("type_condition", typeCondition), sql.Named("after_time", after.Time), sql.Named("after_id", after.ID))
	page, err := contribution.FetchPage(
		query, request.viewerID, pagination.Request{Limit: request.page.Limit}, contribution.NewestFirst)
	return buildResultPage(page.Items, page.NextCursor, func(item *api.Contribution) api.SearchResult {
		return api.SearchResult{Kind: kind, Contribution: item}
	}), err
}
