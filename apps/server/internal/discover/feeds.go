package discover

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/visibility"
)

const unansweredCondition = "(contributions.type = 'question' AND contributions.accepted_reply_id IS NULL)"

var (
	tagOrder = pagination.Order{TimeColumn: "contribution_tags.created_at", IDColumn: "contribution_tags.contribution_id"}

	followingSource = feedSource{
		name:      "following",
		keyQuery:  "SELECT followee_id FROM follows WHERE follower_id = @viewer UNION ALL SELECT CAST(@viewer AS uuid)",
		table:     "contributions",
		condition: "contributions.author_id = source.key",
	}
)

// ListFollowingFeed returns the contributions of the viewer and of followed people, newest first.
func (s *Service) ListFollowingFeed(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request,
) (api.ContributionPage, error) {
	position, err := pagination.DecodeCursor[pagination.Key](request.Cursor)
	if err != nil {
		return api.ContributionPage{}, err
	}
	arguments := append(followingSource.bindPosition(lo.FromPtrOr(position, initialPosition)),
		visibility.BindViewer(viewerID), bindLimit(request.Limit+1))
	query := s.db.WithContext(ctx).Table("contributions").
		Where("contributions.id = ANY (ARRAY(SELECT id FROM ("+followingSource.buildQuery()+") AS page))", arguments...)
	return contribution.FetchPage(query, viewerID, pagination.Request{Limit: request.Limit}, contribution.NewestFirst)
}

// ListCommunityFeed returns a community's contributions, newest first.
func (s *Service) ListCommunityFeed(
	ctx context.Context, viewerID, communityID uuid.UUID, isUnansweredOnly bool, request pagination.Request,
) (api.ContributionPage, error) {
	db := s.db.WithContext(ctx)
	query := db.Table("contributions").Where("contributions.community_id = ?", communityID).
		// Constant for the statement, so PostgreSQL reads no row of a community that is closed to the viewer.
		Where(visibility.BuildCommunityContentCondition(visibility.Viewer, "@community"),
			visibility.BindViewer(viewerID), sql.Named("community", communityID))
	if isUnansweredOnly {
		query = query.Where(unansweredCondition)
	}
	page, err := contribution.FetchPage(query, viewerID, request, contribution.NewestFirst)
	if err == nil && len(page.Items) == 0 {
		err = visibility.RequireCommunityContent(db, viewerID, communityID)
	}
	return page, err
}

// ListTagFeed returns the contributions that have tag as a tag or as a skill, newest first.
func (s *Service) ListTagFeed(
	ctx context.Context, viewerID uuid.UUID, tag string, isUnansweredOnly bool, request pagination.Request,
) (api.ContributionPage, error) {
	query := s.db.WithContext(ctx).Table("contributions").
		Joins("JOIN contribution_tags ON contribution_tags.contribution_id = contributions.id").
		Where("contribution_tags.tag = ?", textinput.NormalizeTag(tag))
	if isUnansweredOnly {
		query = query.Where(unansweredCondition)
	}
	return contribution.FetchPage(query, viewerID, request, tagOrder)
}
