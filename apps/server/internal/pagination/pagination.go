// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
)

const defaultLimit = 20

// Request selects one page. An empty Cursor selects the first.
type Request struct {
	Cursor string
	Limit  int
}

// NewRequest converts the optional query parameters of a list operation.
func NewRequest(cursor *string, limit *int) Request {
	return Request{Cursor: lo.FromPtr(cursor), Limit: lo.FromPtrOr(limit, defaultLimit)}
}

// Order names the SQL expressions that sort a list, most significant first.
type Order struct {
	// RankColumn is an optional integer expression.
	RankColumn  string
	TimeColumn  string
	IDColumn    string
	IsAscending bool
}

// Key holds one row's values for the columns of an Order.
type Key struct {
	Rank int       `json:"r,omitempty"`
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// BuildKeyColumns returns a select list for a Key embedded in a row struct with
// `gorm:"embedded;embeddedPrefix:key__"`. It lets one row type serve lists with different orders.
func (o Order) BuildKeyColumns() string {
	return cmp.Or(o.RankColumn, "0") + " AS key__rank, " + o.TimeColumn + " AS key__time, " + o.IDColumn + " AS key__id"
}

// ToKeyOrder returns the same order for a query that reads the columns of BuildKeyColumns from a
// subquery. It omits a constant rank, which would make PostgreSQL sort the rows again.
func (o Order) ToKeyOrder() Order {
	keyOrder := Order{TimeColumn: "key__time", IDColumn: "key__id", IsAscending: o.IsAscending}
	if o.RankColumn != "" {
		keyOrder.RankColumn = "key__rank"
	}
	return keyOrder
}

// Apply sorts query and, unless after is nil, keeps only the rows that sort after it.
func (o Order) Apply(query *gorm.DB, after *Key) *gorm.DB {
	columns := lo.Compact([]string{o.RankColumn, o.TimeColumn, o.IDColumn})
	direction, comparison := " DESC", "<"
	if o.IsAscending {
		direction, comparison = " ASC", ">"
	}
	query = query.Order(strings.Join(columns, direction+", ") + direction)
	if after == nil {
		return query
	}
	predicate := "(" + strings.Join(columns, ", ") + ") " + comparison
	if o.RankColumn == "" {
		return query.Where(predicate+" (?, ?)", after.Time, after.ID)
	}
	// The cast accepts any rank that a client puts in a cursor.
	return query.Where(predicate+" (?::bigint, ?, ?)", after.Rank, after.Time, after.ID)
}

// FetchPage runs query for one page and returns its rows and the next cursor, which is nil on the
// last page.
func FetchPage[Row any](query *gorm.DB, request Request, order Order, getKey func(Row) Key) ([]Row, *string, error) {
	after, err := DecodeCursor[Key](request.Cursor)
	if err != nil {
		return nil, nil, err
	}
	rows, err := database.FindRows[Row](order.Apply(query, after).Limit(request.Limit+1), request.Limit+1)
	if err != nil {
		return nil, nil, fmt.Errorf("select page of %T: %w", rows, err)
	}
	if len(rows) <= request.Limit {
		return rows, nil, nil
	}
	rows = rows[:request.Limit]
	nextCursor, err := EncodeCursor(getKey(rows[len(rows)-1]))
	return rows, nextCursor, err
}

// EncodeCursor serializes position as an opaque cursor.
func EncodeCursor[Position any](position Position) (*string, error) {
	payload, err := json.Marshal(position)
	if err != nil {
		return nil, fmt.Errorf("encode cursor: %w", err)
	}
	return new(base64.RawURLEncoding.EncodeToString(payload)), nil
}

// DecodeCursor reverses EncodeCursor. The position is nil for an empty cursor.
func DecodeCursor[Position any](cursor string) (*Position, error) {
	var position *Position
	if cursor == "" {
		return position, nil
	}
	payload, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(payload, &position) != nil {
		return nil, apperror.New(apperror.Invalid, api.ErrorCodeInvalidCursor, "parameter cursor is malformed")
	}
	return position, nil
}
