package visibility

import (
	"database/sql"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Viewer is the named parameter that BindViewer binds. GORM ends a name at a space, a comma, a
// closing parenthesis or a newline, so a cast must be written as CAST(@viewer AS uuid).
const Viewer = "@viewer"

// BindViewer binds Viewer. uuid.Nil stands for an anonymous visitor, who sees public items only.
func BindViewer(viewerID uuid.UUID) sql.NamedArg {
	return sql.Named("viewer", sharedParameter{value: pgtype.UUID{Bytes: viewerID, Valid: true}})
}

// sharedParameter is sent once per statement. GORM would send a copy for each use of a named
// parameter, and a feed uses Viewer about 40 times.
type sharedParameter struct {
	value any
}

// Build implements clause.Expression.
func (p sharedParameter) Build(builder clause.Builder) {
	if statement, ok := builder.(*gorm.Statement); ok {
		if index := slices.Index(statement.Vars, p.value); index >= 0 {
			statement.SQL.WriteString("$" + strconv.Itoa(index+1))
			return
		}
	}
	builder.AddVar(builder, p.value)
}
