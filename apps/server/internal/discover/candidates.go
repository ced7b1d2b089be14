package discover

import (
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// Indexes of forYouSources.
const (
	authorSourceIndex = iota
	communitySourceIndex
	tagSourceIndex
	sourceCount
)

// Both queries ignore what the viewer followed or joined after the first page, which would move items
// between sources and so repeat or skip them.
const (
	followeeQuery = `SELECT follows.followee_id FROM follows
		WHERE follows.follower_id = @viewer AND follows.created_at <= @started_at`
	joinedCommunityQuery = `SELECT memberships.community_id FROM memberships
		WHERE memberships.user_id = @viewer AND memberships.state = 'active' AND memberships.created_at <= @started_at`

	otherAuthorCondition = `contributions.author_id <> @viewer AND contributions.author_id NOT IN (` + followeeQuery + `)`
)

// forYouSources are disjoint: each excludes the contributions of those before it.
var forYouSources = [sourceCount]feedSource{
	authorSourceIndex: {
		name:      "author",
		keyQuery:  followeeQuery,
		table:     "contributions",
		condition: "contributions.author_id = source.key",
	},
	communitySourceIndex: {
		name:      "community",
		keyQuery:  joinedCommunityQuery,
		table:     "contributions",
		condition: "contributions.community_id = source.key AND " + otherAuthorCondition,
	},
	tagSourceIndex: {
		name:     "tag",
		keyQuery: "SELECT unnest(users.tags) FROM users WHERE users.id = @viewer",
		table:    "(SELECT contribution_id AS id, * FROM contribution_tags) AS contributions",
		condition: "contributions.tag = source.key AND " + otherAuthorCondition +
			" AND (contributions.community_id IN (" + joinedCommunityQuery + ")) IS NOT TRUE",
	},
}

var candidateQuery = buildCandidateQuery()

// candidate is a contribution with the columns that ranking reads.
type candidate struct {
	SourceIndex      int
	ID               uuid.UUID
	CreatedAt        time.Time
	AuthorID         uuid.UUID
	AuthorReputation int
	HelpfulCount     int
	// Tags includes an opportunity's skills.
	Tags         model.StringArray
	IsUnanswered bool
	IsOpenNeed   bool
}

// buildCandidateQuery joins opportunities on a key that is NULL for other types, which skips the index lookup.
func buildCandidateQuery() string {
	selections := make([]string, sourceCount)
	for index, source := range forYouSources {
		selections[index] = fmt.Sprintf("SELECT %d AS source_index, id FROM (%s) AS newest", index, source.buildQuery())
	}
	return `
		SELECT candidates.source_index, contributions.id, contributions.created_at, contributions.author_id,
			(SELECT users.reputation FROM users WHERE users.id = contributions.author_id) AS author_reputation,
			contributions.helpful_count, contributions.tags || opportunities.skills AS tags,
			` + unansweredCondition + ` AS is_unanswered,
			(opportunities.kind = 'need' AND opportunities.state = 'open'
				AND (contributions.ends_at IS NULL OR contributions.ends_at > @started_at)) IS TRUE AS is_open_need
		FROM (` + strings.Join(selections, " UNION ALL ") + `) AS candidates
		JOIN contributions ON contributions.id = candidates.id
		LEFT JOIN opportunities
			ON opportunities.contribution_id = CASE contributions.type WHEN 'opportunity' THEN contributions.id END
		ORDER BY contributions.created_at DESC, contributions.id DESC`
}

// loadCandidates returns up to limit candidates after the cursor's position in each source, newest first.
func loadCandidates(db *gorm.DB, viewerID uuid.UUID, cursor *forYouCursor, limit int) ([]candidate, error) {
	arguments := []any{
		visibility.BindViewer(viewerID), bindLimit(limit), sql.Named("started_at", cursor.StartedAt),
	}
	for index, source := range forYouSources {
		arguments = append(arguments, source.bindPosition(cursor.Positions[index])...)
	}
	candidates, err := database.FindRows[candidate](db.Raw(candidateQuery, arguments...), sourceCount*limit)
	if err != nil {
		return nil, fmt.Errorf("select For you candidates of user %s: %w", viewerID, err)
	}
	return candidates, nil
}
