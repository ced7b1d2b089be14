package user

import (
	"context"
	"fmt"

	"goodturn/server/internal/api"
	"goodturn/server/internal/textinput"
)

const (
	tagSuggestionCount = 20
	// tagSampleSize bounds the rows read from each table, so the cost does not grow with the data.
	tagSampleSize = 1000
)

// tagSuggestionQuery counts before it filters, so PostgreSQL groups by hashing and not by sorting.
var tagSuggestionQuery = fmt.Sprintf(`
	WITH tag_counts AS MATERIALIZED (
		SELECT unnest(tags) AS tag, count(*) AS use_count FROM (
			(SELECT tags FROM users ORDER BY id LIMIT %[1]d)
			UNION ALL
			(SELECT tags FROM contributions WHERE audience = 'public' AND state = 'published'
				ORDER BY created_at DESC LIMIT %[1]d)
		) AS sample GROUP BY tag)
	SELECT tag FROM tag_counts WHERE starts_with(tag, ?) ORDER BY use_count DESC, tag LIMIT %[2]d`,
	tagSampleSize, tagSuggestionCount)

// ViewerTags is the SQL expression of the bound viewer's profile tags.
const ViewerTags = "CAST((SELECT viewer.tags FROM users AS viewer WHERE viewer.id = @viewer) AS text[])"

// BuildSharedTagsColumn selects the tags of table that the bound viewer also has, as shared_tags.
func BuildSharedTagsColumn(table string) string {
	return "ARRAY(SELECT tag FROM unnest(" + table + ".tags) AS tag WHERE tag = ANY (" + ViewerTags + ")) AS shared_tags"
}

// GetTagSuggestions returns the tags that start with prefix, most used first. It reads profiles and
// public contributions only, so that a suggestion never reveals restricted content.
func (s *Service) GetTagSuggestions(ctx context.Context, prefix string) (api.TagSuggestions, error) {
	tags := []string{}
	err := s.db.WithContext(ctx).Raw(tagSuggestionQuery, textinput.NormalizeTag(prefix)).Scan(&tags).Error
	if err != nil {
		return api.TagSuggestions{}, fmt.Errorf("select tag suggestions: %w", err)
	}
	return api.TagSuggestions{Items: tags}, nil
}
