package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// GetUnreadCount counts the unread items that ListItems returns. A group counts once.
func (s *Service) GetUnreadCount(ctx context.Context, viewerID uuid.UUID) (api.UnreadActivityCount, error) {
	var unread api.UnreadActivityCount
	err := selectItems(s.db.WithContext(ctx), viewerID).
		Select("count(DISTINCT COALESCE(activities.group_id, activities.id))").
		Where("NOT activities.read AND "+actorCondition, visibility.BindViewer(viewerID)).
		Scan(&unread.Count).Error
	if err != nil {
		return unread, fmt.Errorf("count unread activity of user %s: %w", viewerID, err)
	}
	return unread, nil
}

// MarkItemsRead marks the viewer's items up to until as read. It includes the whole millisecond of
// until, because a JavaScript Date drops the microseconds of createdAt.
func (s *Service) MarkItemsRead(ctx context.Context, viewerID uuid.UUID, until time.Time) error {
	upperBound := until.Truncate(time.Millisecond).Add(time.Millisecond)
	err := s.db.WithContext(ctx).Model(&model.Activity{}).
		Where("user_id = ? AND NOT read AND created_at < ?", viewerID, upperBound).Update("read", true).Error
	if err != nil {
		return fmt.Errorf("mark activity of user %s as read: %w", viewerID, err)
	}
	return nil
}
