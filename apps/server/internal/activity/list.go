package activity

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/visibility"
)

var (
	itemOrder = pagination.Order{TimeColumn: "activities.created_at", IDColumn: "activities.id"}
	// unboundedSnapshot lets the first page include rows from an instance whose clock is ahead.
	unboundedSnapshot = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)
)

// listPosition is the content of a cursor.
type listPosition struct {
	After *pagination.Key `json:"a"`
	// Snapshot is the time of the first page's newest item. Later pages ignore newer rows.
	Snapshot time.Time `json:"s"`
}

// ListItems returns one page of the viewer's Activity, newest first, in one statement.
func (s *Service) ListItems(ctx context.Context, viewerID uuid.UUID, request pagination.Request) (api.ActivityPage, error) {
	decoded, err := pagination.DecodeCursor[listPosition](request.Cursor)
	if err != nil {
		return api.ActivityPage{}, err
	}
	position := lo.FromPtrOr(decoded, listPosition{Snapshot: unboundedSnapshot})

	query := selectGroupedItems(s.db.WithContext(ctx), viewerID, position.Snapshot)
	rows, err := database.FindRows[itemRow](itemOrder.Apply(query, position.After).Limit(request.Limit+1), request.Limit+1)
	if err != nil {
		return api.ActivityPage{}, fmt.Errorf("select activity of user %s: %w", viewerID, err)
	}
	if len(rows) <= request.Limit {
		return api.ActivityPage{Items: lo.Map(rows, buildItem)}, nil
	}

	rows = rows[:request.Limit]
	if position.After == nil {
		position.Snapshot = rows[0].Key.Time
	}
	position.After = &rows[len(rows)-1].Key
	nextCursor, err := pagination.EncodeCursor(position)
	return api.ActivityPage{Items: lo.Map(rows, buildItem), NextCursor: nextCursor}, err
}

func selectGroupedItems(db *gorm.DB, viewerID uuid.UUID, snapshotTime time.Time) *gorm.DB {
	viewer, snapshot := visibility.BindViewer(viewerID), sql.Named("snapshot", snapshotTime)
	return selectItems(db, viewerID).Select(itemColumns, viewer).
		Joins(groupJoin, viewer, snapshot).Joins(summaryJoins, viewer).
		Where(groupPositionCondition, snapshot).
		Where("CASE WHEN activities.group_id IS NULL THEN "+actorCondition+" ELSE item_group.ref_id IS NOT NULL END", viewer)
}
