package discover

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// maxSourceLag is how much older than the newest candidate outside a window one inside it may be.
const maxSourceLag = 7 * 24 * time.Hour

// selectWindow takes up to sourceLimit of each source's candidates, which are sorted newest first. The
// limit keeps a busy source from displacing the others; maxSourceLag keeps the old items of a quiet
// source from preceding the recent items of a busy one.
func selectWindow(candidates []candidate, sourceLimit int) []candidate {
	var window []candidate
	var countsBySource [sourceCount]int
	var cutoff time.Time
	for _, item := range candidates {
		switch {
		case item.CreatedAt.Before(cutoff):
			return window
		case countsBySource[item.SourceIndex] < sourceLimit:
			countsBySource[item.SourceIndex]++
			window = append(window, item)
		case cutoff.IsZero():
			cutoff = item.CreatedAt.Add(-maxSourceLag)
		}
	}
	return window
}

// sortByScore sorts window in place, highest score first. Equal scores keep their order.
func sortByScore(window []candidate, viewerTags []string, now time.Time) {
	scores := make(map[uuid.UUID]float64, len(window))
	for _, item := range window {
		scores[item.ID] = ComputeScore(Signals{
			Age:              now.Sub(item.CreatedAt),
			HelpfulCount:     item.HelpfulCount,
			AuthorReputation: item.AuthorReputation,
			SharedTagCount:   len(listSharedTags(viewerTags, item.Tags)),
			NeedsHelp:        item.IsUnanswered || item.IsOpenNeed,
		})
	}
	slices.SortStableFunc(window, func(a, b candidate) int { return cmp.Compare(scores[b.ID], scores[a.ID]) })
}

// separateAuthors reorders window in place so that an author follows themselves only when no other
// author remains. previousAuthorID wrote the item before the window.
func separateAuthors(window []candidate, previousAuthorID uuid.UUID) {
	for index := range window {
		remaining := window[index:]
		offset := slices.IndexFunc(remaining, func(item candidate) bool { return item.AuthorID != previousAuthorID })
		if offset > 0 {
			promoted := remaining[offset]
			copy(remaining[1:], remaining[:offset])
			remaining[0] = promoted
		}
		previousAuthorID = remaining[0].AuthorID
	}
}

func selectReasonKind(item candidate, viewerTags []string) api.FeedReasonKind {
	hasSharedTag := lo.Some(viewerTags, item.Tags)
	switch {
	case hasSharedTag && item.IsUnanswered:
		return api.FeedReasonKindUnansweredQuestion
	case hasSharedTag && item.IsOpenNeed:
		return api.FeedReasonKindOpenNeed
	case item.SourceIndex == authorSourceIndex:
		return api.FeedReasonKindFollowedAuthor
	case item.SourceIndex == communitySourceIndex:
		return api.FeedReasonKindJoinedCommunity
	default:
		return api.FeedReasonKindSharedTag
	}
}

func listSharedTags(viewerTags, itemTags []string) []string {
	return lo.Filter(viewerTags, func(tag string, _ int) bool { return slices.Contains(itemTags, tag) })
}
