package discover

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/community"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

const (
	// suggestionPoolSize bounds the rows whose shared tags are counted.
	suggestionPoolSize = 100
	// rankTierSize exceeds any reputation, so reputation orders only the rows within one tier of a rank.
	rankTierSize = 10_000_000

	viewerJoin = "JOIN users AS ranking_viewer ON ranking_viewer.id = ?"
)

var (
	suggestedPersonCondition = buildPoolCondition("users", `users
		WHERE users.id <> @viewer AND `+visibility.UserCondition+`
			AND users.id NOT IN (SELECT followee_id FROM follows WHERE follower_id = @viewer)`)

	suggestedCommunityCondition = buildPoolCondition("communities", `communities
		JOIN users ON users.id = communities.owner_id
		WHERE NOT communities.is_removed AND `+visibility.UserCondition+`
			AND communities.id NOT IN (SELECT community_id FROM memberships WHERE user_id = @viewer)`)
)

// ListSuggestedPeople returns people whom the viewer does not follow, by shared tags and then reputation.
func (s *Service) ListSuggestedPeople(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.PersonPage, error) {
	query := s.db.WithContext(ctx).Table("users").Joins(viewerJoin, viewerID).
		Where(suggestedPersonCondition, visibility.BindViewer(viewerID))
	return user.FetchPersonPage(query, viewerID, request, buildSuggestionOrder("users"))
}

// ListSuggestedCommunities returns communities in which the viewer has no membership of any state, by
// shared tags and then the owner's reputation.
func (s *Service) ListSuggestedCommunities(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.CommunityPage, error) {
	query := s.db.WithContext(ctx).Table("communities").Joins(viewerJoin, viewerID).
		Joins("JOIN users ON users.id = communities.owner_id").
		Where(suggestedCommunityCondition, visibility.BindViewer(viewerID))
	return community.FetchPage(query, viewerID, request, buildSuggestionOrder("communities"))
}

// buildPoolCondition holds for the rows of table that are worth ranking: of eligibleRows, a FROM list
// with a WHERE clause, those with the highest users.reputation among the rows that share a tag with the
// viewer, and among all rows.
func buildPoolCondition(table, eligibleRows string) string {
	return fmt.Sprintf(`%[1]s.id = ANY (ARRAY(
		(SELECT %[1]s.id FROM %[2]s AND %[1]s.tags && %[3]s ORDER BY users.reputation DESC, %[1]s.id DESC LIMIT %[4]d)
		UNION ALL
		(SELECT %[1]s.id FROM %[2]s ORDER BY users.reputation DESC, %[1]s.id DESC LIMIT %[4]d)))`,
		table, eligibleRows, user.ViewerTags, suggestionPoolSize)
}

func buildSuggestionOrder(table string) pagination.Order {
	sharedTagCount := "(SELECT count(*) FROM unnest(" + table + ".tags) AS tag WHERE tag = ANY (ranking_viewer.tags))"
	return pagination.Order{
		RankColumn: buildTieredRank(sharedTagCount), TimeColumn: table + ".created_at", IDColumn: table + ".id",
	}
}

// buildTieredRank returns an expression that sorts by the integer expression tier, then by users.reputation.
func buildTieredRank(tier string) string {
	return fmt.Sprintf("(%s * %d + users.reputation)", tier, rankTierSize)
}
