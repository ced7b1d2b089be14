package discover

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
)

// minSourceLimit is the least number of candidates that a window may take from each source. It exceeds
// the 20 tags of a profile, so feedSource.buildQuery never prunes tags, whose newest rows can coincide.
const minSourceLimit = 30

type feedViewer struct {
	ID         uuid.UUID
	Tags       model.StringArray
	HasSources bool
}

// ListForYouFeed returns ranked contributions, each with the reason for showing it.
func (s *Service) ListForYouFeed(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.ForYouPage, error) {
	cursor, err := decodeForYouCursor(request.Cursor, s.db.Now())
	if err != nil {
		return api.ForYouPage{}, err
	}
	db := s.db.WithContext(ctx)
	viewer, err := loadFeedViewer(db, viewerID)
	if err != nil || !viewer.HasSources {
		return api.ForYouPage{Items: []api.Contribution{}}, err
	}
	if len(cursor.Unserved) < request.Limit && !cursor.IsExhausted {
		if err := appendWindow(db, viewer, cursor, max(minSourceLimit, request.Limit)); err != nil {
			return api.ForYouPage{}, err
		}
	}

	pageSize := min(request.Limit, len(cursor.Unserved))
	page := api.ForYouPage{HasSources: true}
	page.Items, err = loadEntries(db, viewer, cursor.Unserved[:pageSize])
	cursor.Unserved = cursor.Unserved[pageSize:]
	if err == nil && (len(cursor.Unserved) > 0 || !cursor.IsExhausted) {
		page.NextCursor, err = pagination.EncodeCursor(cursor)
	}
	return page, err
}

func loadFeedViewer(db *gorm.DB, viewerID uuid.UUID) (feedViewer, error) {
	query := db.Table("users").Where("users.id = ?", viewerID).Select(`users.id, users.tags,
		EXISTS (SELECT FROM follows WHERE follows.follower_id = users.id) OR EXISTS (
			SELECT FROM memberships JOIN communities ON communities.id = memberships.community_id
			WHERE memberships.user_id = users.id AND memberships.state = 'active' AND NOT communities.is_removed
		) AS has_sources`)
	return database.TakeRow[feedViewer](query, "user", viewerID)
}

// appendWindow ranks the next window into cursor.Unserved and advances the cursor's positions past it.
func appendWindow(db *gorm.DB, viewer feedViewer, cursor *forYouCursor, sourceLimit int) error {
	candidates, err := loadCandidates(db, viewer.ID, cursor, sourceLimit+1)
	if err != nil {
		return err
	}
	window := selectWindow(candidates, sourceLimit)
	cursor.IsExhausted = len(window) == len(candidates)
	for _, item := range window {
		cursor.Positions[item.SourceIndex] = pagination.Key{Time: item.CreatedAt, ID: item.ID}
	}

	sortByScore(window, viewer.Tags, cursor.StartedAt)
	separateAuthors(window, cursor.LastAuthorID)
	for _, item := range window {
		entry := feedEntry{contributionID: item.ID, reasonKind: selectReasonKind(item, viewer.Tags)}
		cursor.Unserved = append(cursor.Unserved, entry)
		cursor.LastAuthorID = item.AuthorID
	}
	return nil
}

// loadEntries returns the contributions of entries that the viewer can still see, in order.
func loadEntries(db *gorm.DB, viewer feedViewer, entries feedEntries) ([]api.Contribution, error) {
	contributionIDs := make([]uuid.UUID, len(entries))
	reasonKindByID := make(map[uuid.UUID]api.FeedReasonKind, len(entries))
	for index, entry := range entries {
		contributionIDs[index] = entry.contributionID
		reasonKindByID[entry.contributionID] = entry.reasonKind
	}
	items, err := contribution.LoadByIDs(db, viewer.ID, contributionIDs)
	for index := range items {
		item := &items[index]
		sharedTags := listSharedTags(viewer.Tags, slices.Concat(item.Tags, lo.FromPtr(item.Opportunity).Skills))
		item.Reason = &api.FeedReason{Kind: reasonKindByID[item.ID], Tag: lo.EmptyableToPtr(lo.FirstOrEmpty(sharedTags))}
	}
	return items, err
}
