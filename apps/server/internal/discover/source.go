package discover

import (
	"database/sql"
	"strconv"
	"time"

	"gorm.io/gorm"

	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

// initialPosition sorts before every contribution, so a first page uses the statement of later pages.
var initialPosition = pagination.Key{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// feedSource is the union of one index range per key, such as the contributions of each followed author.
type feedSource struct {
	// name prefixes the parameters of the source's position, so that one statement can read several sources.
	name string
	// keyQuery selects the keys.
	keyQuery string
	// table is contributions, or a subquery of that name with the columns that the visibility rule reads.
	table string
	// condition selects the contributions of source.key.
	condition string
}

// buildQuery returns a statement that selects id and created_at of the source's newest listed
// contributions. Its parameters are @viewer and those of bindLimit and bindPosition.
//
// It first reads one row per key. Only the keys with the newest @limit of those rows can contribute,
// and nothing older than the last of them, so the cost does not grow with the keys' history.
func (s feedSource) buildQuery() string {
	keyScan := `SELECT contributions.id, contributions.created_at FROM ` + s.table + `
		WHERE ` + s.condition + ` AND ` + visibility.ListedCondition + `
			AND (contributions.created_at, contributions.id) < (@` + s.name + `_time, @` + s.name + `_id)`
	return `
		WITH heads AS (
			SELECT source.key, head.created_at
			FROM (` + s.keyQuery + `) AS source (key),
				LATERAL (` + keyScan + ` ORDER BY created_at DESC, id DESC LIMIT 1) AS head
			ORDER BY head.created_at DESC, head.id DESC LIMIT @limit)
		SELECT DISTINCT item.id, item.created_at
		FROM heads AS source, LATERAL (` + keyScan + ` AND contributions.created_at >= (
				SELECT CASE WHEN count(*) = @limit THEN min(heads.created_at) ELSE '-infinity' END FROM heads)
			ORDER BY created_at DESC, id DESC LIMIT @limit) AS item
		ORDER BY item.created_at DESC, item.id DESC LIMIT @limit`
}

// bindPosition restricts the statement of buildQuery to the rows that sort after position.
func (s feedSource) bindPosition(position pagination.Key) []any {
	return []any{sql.Named(s.name+"_time", position.Time), sql.Named(s.name+"_id", position.ID)}
}

// bindLimit writes @limit as a literal, because PostgreSQL plans a parameter limit as a tenth of the rows.
func bindLimit(limit int) sql.NamedArg {
	return sql.Named("limit", gorm.Expr(strconv.Itoa(limit)))
}
