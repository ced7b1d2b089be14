package opportunity

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// rankingWindowSize bounds the rows that a request ranks, so its cost does not grow with the data.
const rankingWindowSize = 1000

// IS TRUE makes PostgreSQL scan the window by time. The skills index would read every open match.
const rankedMatchCondition = "((opportunities.skills && " + user.ViewerTags + ") IS TRUE AND opportunities.created_at > @ranked_after)"

var (
	newestFirst    = pagination.Order{TimeColumn: "opportunities.created_at", IDColumn: "opportunities.contribution_id"}
	bestMatchFirst = pagination.Order{
		RankColumn: "skill_matches.match_count", TimeColumn: newestFirst.TimeColumn, IDColumn: newestFirst.IDColumn,
	}
)

// openListPosition is the content of a cursor. The list has two sections: the skill matches among
// the newest rankingWindowSize rows, by the number of matching skills, and then the remainder, newest first.
type openListPosition struct {
	// RankedAfter is fixed by the first page, so that no item changes section between pages.
	RankedAfter   time.Time `json:"t"`
	IsInRemainder bool      `json:"r,omitempty"`
	// SectionCursor is the cursor within the current section.
	SectionCursor string `json:"c,omitempty"`
}

// openList is one viewer's filtered list of open opportunities.
type openList struct {
	db       *gorm.DB
	viewerID uuid.UUID
	kind     *api.OpportunityKind
	skill    *string
}

// ListOpenOpportunities returns the opportunities that still take responses, with the best matches
// for the viewer's tags first.
func (s *Service) ListOpenOpportunities(
	ctx context.Context, viewerID uuid.UUID, parameters api.ListOpportunitiesParams,
) (api.ContributionPage, error) {
	list := openList{db: s.db.WithContext(ctx), viewerID: viewerID, kind: parameters.Kind, skill: parameters.Skill}
	request := pagination.NewRequest(parameters.Cursor, parameters.Limit)
	position, err := list.resolvePosition(request.Cursor)
	if err != nil {
		return api.ContributionPage{}, err
	}

	items := []api.Contribution{}
	for len(items) < request.Limit {
		page, err := list.fetchSectionPage(position, request.Limit-len(items))
		if err != nil {
			return api.ContributionPage{}, err
		}
		items = append(items, page.Items...)
		switch {
		case page.NextCursor != nil:
			position.SectionCursor = *page.NextCursor
		case position.IsInRemainder:
			return api.ContributionPage{Items: items}, nil
		default:
			position.IsInRemainder, position.SectionCursor = true, ""
		}
	}
	nextCursor, err := pagination.EncodeCursor(position)
	return api.ContributionPage{Items: items, NextCursor: nextCursor}, err
}

// resolvePosition decodes cursor, or finds the start of the list if it is empty.
func (l openList) resolvePosition(cursor string) (*openListPosition, error) {
	position, err := pagination.DecodeCursor[openListPosition](cursor)
	if err != nil || position != nil {
		return position, err
	}
	// RankedAfter keeps its zero value if every row fits in the window.
	position = &openListPosition{}
	err = l.selectOpportunities().Select("opportunities.created_at").
		Order("opportunities.created_at DESC").Offset(rankingWindowSize).Limit(1).
		Scan(&position.RankedAfter).Error
	if err != nil {
		return nil, fmt.Errorf("select newest unranked opportunity for user %s: %w", l.viewerID, err)
	}
	return position, nil
}

func (l openList) fetchSectionPage(position *openListPosition, limit int) (api.ContributionPage, error) {
	viewer, rankedAfter := visibility.BindViewer(l.viewerID), sql.Named("ranked_after", position.RankedAfter)
	request := pagination.Request{Cursor: position.SectionCursor, Limit: limit}
	query := l.selectOpportunities().Joins("JOIN contributions ON contributions.id = opportunities.contribution_id").
		Where("(contributions.ends_at IS NULL OR contributions.ends_at > ?)", l.db.NowFunc())
	if position.IsInRemainder {
		query = query.Where("NOT "+rankedMatchCondition, viewer, rankedAfter)
		return contribution.FetchPage(query, l.viewerID, request, newestFirst)
	}
	query = query.Where(rankedMatchCondition, viewer, rankedAfter).Joins(`CROSS JOIN LATERAL (
		SELECT count(*) AS match_count FROM unnest(opportunities.skills) AS skill WHERE skill = ANY (`+user.ViewerTags+`)
	) AS skill_matches`, viewer)
	return contribution.FetchPage(query, l.viewerID, request, bestMatchFirst)
}

func (l openList) selectOpportunities() *gorm.DB {
	query := l.db.Table("opportunities").Where("opportunities.state = 'open'")
	if l.kind != nil {
		query = query.Where("opportunities.kind = ?", *l.kind)
	}
	if l.skill != nil {
		query = query.Where("opportunities.skills && ARRAY[?]", textinput.NormalizeTag(*l.skill))
	}
	return query
}
