package contribution

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

// NewestFirst sorts contributions by publication time.
var NewestFirst = pagination.Order{TimeColumn: "contributions.created_at", IDColumn: "contributions.id"}

const keyColumns = "key__rank, key__time, key__id"

var (
	listPageColumns   = joinColumns(listColumns, keyColumns)
	detailPageColumns = joinColumns(detailColumns, keyColumns)
)

// FetchPage runs query, which reads the unaliased contributions table and may add joins and filters,
// for one page of the items that pass visibility.ListedCondition. It costs one statement.
func FetchPage(
	query *gorm.DB, viewerID uuid.UUID, request pagination.Request, order pagination.Order,
) (api.ContributionPage, error) {
	query = query.Where(visibility.ListedCondition, visibility.BindViewer(viewerID))
	return fetchFilteredPage(query, viewerID, request, order, listPageColumns)
}

// FetchAccessiblePage is FetchPage with visibility.ContributionCondition, so it also returns the items
// that stay open only because the viewer bought them.
func FetchAccessiblePage(
	query *gorm.DB, viewerID uuid.UUID, request pagination.Request, order pagination.Order,
) (api.ContributionPage, error) {
	query = query.Where(visibility.ContributionCondition, visibility.BindViewer(viewerID))
	return fetchFilteredPage(query, viewerID, request, order, listPageColumns)
}

// FetchModeratedPage returns one page of a community's published posts regardless of blocks; the caller
// has checked that the viewer moderates it. Items have the full form, because a block hides their detail.
func FetchModeratedPage(db *gorm.DB, viewerID, communityID uuid.UUID, request pagination.Request) (api.ContributionPage, error) {
	query := db.Table("contributions").Where("contributions.community_id = ? AND contributions.state = 'published'", communityID)
	return fetchFilteredPage(query, viewerID, request, NewestFirst, detailPageColumns)
}

// LoadByIDs returns the list form of the contributions in the order of contributionIDs, without the
// ones that fail visibility.ListedCondition. It costs one statement.
func LoadByIDs(db *gorm.DB, viewerID uuid.UUID, contributionIDs []uuid.UUID) ([]api.Contribution, error) {
	query := selectRows(db.Table("contributions"), viewerID, listColumns).
		Joins(`JOIN unnest(CAST(? AS uuid[])) WITH ORDINALITY AS requested (id, position)
			ON requested.id = contributions.id`, model.UUIDArray(contributionIDs)).
		Where(visibility.ListedCondition, visibility.BindViewer(viewerID)).
		Order("requested.position")
	rows, err := database.FindRows[contributionRow](query, len(contributionIDs))
	if err != nil {
		return nil, fmt.Errorf("select %d contributions by id: %w", len(contributionIDs), err)
	}
	return convertRows(rows, viewerID, db.NowFunc()), nil
}

// LoadDetail returns the full form of a contribution that the viewer can see, in one statement.
func LoadDetail(db *gorm.DB, viewerID, contributionID uuid.UUID) (api.Contribution, error) {
	query := selectRows(db.Table("contributions"), viewerID, detailColumns).
		Where("contributions.id = ?", contributionID).
		Where(visibility.ContributionCondition, visibility.BindViewer(viewerID))
	row, err := database.TakeRow[contributionRow](query, "contribution", contributionID)
	if apperror.IsKind(err, apperror.NotFound) {
		err = visibility.ExplainHiddenContribution(db, viewerID, contributionID)
	}
	if err != nil {
		return api.Contribution{}, err
	}
	return row.toContribution(viewerID, db.NowFunc()), nil
}

// fetchFilteredPage sorts and limits query in a subquery, so that PostgreSQL evaluates the author
// join and the select list for the page only, however many candidates it has to sort.
func fetchFilteredPage(
	query *gorm.DB, viewerID uuid.UUID, request pagination.Request, order pagination.Order, columns string,
) (api.ContributionPage, error) {
	after, err := pagination.DecodeCursor[pagination.Key](request.Cursor)
	if err != nil {
		return api.ContributionPage{}, err
	}
	pageRows := order.Apply(query, after).Select("contributions.*, " + order.BuildKeyColumns()).Limit(request.Limit + 1)
	source := query.Session(&gorm.Session{NewDB: true}).Table("(?) AS contributions", pageRows)
	rows, nextCursor, err := pagination.FetchPage(
		selectRows(source, viewerID, columns), pagination.Request{Limit: request.Limit}, order.ToKeyOrder(),
		func(row contributionRow) pagination.Key { return row.Key })
	return api.ContributionPage{Items: convertRows(rows, viewerID, query.NowFunc()), NextCursor: nextCursor}, err
}

func selectRows(source *gorm.DB, viewerID uuid.UUID, columns string) *gorm.DB {
	return source.Select(columns, visibility.BindViewer(viewerID)).Joins(summaryJoins)
}

func convertRows(rows []contributionRow, viewerID uuid.UUID, now time.Time) []api.Contribution {
	items := make([]api.Contribution, len(rows))
	for index := range rows {
		items[index] = rows[index].toContribution(viewerID, now)
	}
	return items
}
