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

// GetTagSuggestions returns the tags that start with prefix, most used first. It reads profiles and
// public contributions only, so that a suggestion never reveals restricted content.
func (s *Service) GetTagSuggestions(ctx context.Context, prefix string) (api.TagSuggestions, error) {
	tags := []string{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT tag FROM (
			(SELECT tags FROM users ORDER BY id LIMIT ?)
			UNION ALL
			(SELECT tags FROM contributions WHERE audience = 'public' AND state = 'published'
				ORDER BY created_at DESC LIMIT ?)
		) AS sample, unnest(sample.tags) AS tag
		WHERE starts_with(tag, ?)
		GROUP BY tag ORDER BY count(*) DESC, tag LIMIT ?`,
		tagSampleSize, tagSampleSize, textinput.NormalizeTag(prefix), tagSuggestionCount).Scan(&tags).Error
	if err != nil {
		return api.TagSuggestions{}, fmt.Errorf("select tag suggestions: %w", err)
	}
	return api.TagSuggestions{Items: tags}, nil
}
