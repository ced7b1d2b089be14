package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

var communityColumns = "communities.*, own_membership.role, own_membership.state, " + user.BuildSharedTagsColumn("communities")

const (
	moderatorColumns = `
		CASE WHEN own_membership.role <> 'member' THEN (
			SELECT count(*) FROM memberships
			WHERE memberships.community_id = communities.id AND memberships.state = 'requested'
		) END AS pending_request_count,
		CASE WHEN own_membership.role <> 'member' THEN (
			SELECT count(*) FROM reports WHERE reports.community_id = communities.id AND ` + QueuedReportCondition + `
		) END AS open_report_count`

	// QueuedReportCondition holds for the rows of reports that await a community's moderators.
	QueuedReportCondition = "reports.state = 'open' AND reports.moderated_at IS NULL"
)

var (
	newestOrder         = pagination.Order{TimeColumn: "communities.created_at", IDColumn: "communities.id"}
	recentlyJoinedOrder = pagination.Order{TimeColumn: "own_membership.created_at", IDColumn: "communities.id"}
)

type communityRow struct {
	model.Community
	Key                 pagination.Key `gorm:"embedded;embeddedPrefix:key__"`
	Role                api.MembershipRole
	State               api.MembershipState
	SharedTags          model.StringArray
	PendingRequestCount *int
	OpenReportCount     *int
}

// GetCommunity returns a community, public or private, with the counts that its moderators see.
func (s *Service) GetCommunity(ctx context.Context, viewerID, communityID uuid.UUID) (api.Community, error) {
	db := s.db.WithContext(ctx)
	query := selectCommunities(db.Table("communities"), viewerID, moderatorColumns).Where("communities.id = ?", communityID)
	row, err := database.TakeRow[communityRow](query, "community", communityID)
	if err != nil {
		return api.Community{}, err
	}
	communities, err := buildCommunities(db, []communityRow{row})
	return lo.FirstOrEmpty(communities), err
}

// ListCommunities returns the communities of category, or of every category if it is nil, newest first.
func (s *Service) ListCommunities(
	ctx context.Context, viewerID uuid.UUID, category *api.CommunityCategory, request pagination.Request,
) (api.CommunityPage, error) {
	query := s.db.WithContext(ctx).Table("communities")
	if category != nil {
		query = query.Where("communities.category = ?", *category)
	}
	return FetchPage(query, viewerID, request, newestOrder)
}

// ListOwnCommunities returns the communities in which the viewer's membership has state, or is
// active or requested if state is nil.
func (s *Service) ListOwnCommunities(
	ctx context.Context, viewerID uuid.UUID, state *api.MembershipState, request pagination.Request,
) (api.CommunityPage, error) {
	query := s.db.WithContext(ctx).Table("communities")
	if state == nil {
		query = query.Where("own_membership.state <> 'removed'")
	} else {
		query = query.Where("own_membership.state = ?", *state)
	}
	return FetchPage(query, viewerID, request, recentlyJoinedOrder)
}

// FetchPage runs query, which reads the communities table, for one page of the communities that
// staff have not removed. The conditions of query and the columns of order may read the viewer's
// membership, which is left-joined as own_membership.
func FetchPage(
	query *gorm.DB, viewerID uuid.UUID, request pagination.Request, order pagination.Order,
) (api.CommunityPage, error) {
	db := query.Session(&gorm.Session{NewDB: true})
	rows, nextCursor, err := pagination.FetchPage(selectCommunities(query, viewerID, order.BuildKeyColumns()), request, order,
		func(row communityRow) pagination.Key { return row.Key })
	if err != nil {
		return api.CommunityPage{}, err
	}
	communities, err := buildCommunities(db, rows)
	return api.CommunityPage{Items: communities, NextCursor: nextCursor}, err
}

func selectCommunities(query *gorm.DB, viewerID uuid.UUID, extraColumns string) *gorm.DB {
	return query.Select(communityColumns+", "+extraColumns, visibility.BindViewer(viewerID)).
		Joins(`LEFT JOIN memberships AS own_membership
			ON own_membership.community_id = communities.id AND own_membership.user_id = ?`, viewerID).
		Where("NOT communities.is_removed")
}

func buildCommunities(db *gorm.DB, rows []communityRow) ([]api.Community, error) {
	bannerIDs := lo.FlatMap(rows, func(row communityRow, _ int) []uuid.UUID { return media.ToIDs(row.BannerMediaID) })
	banners, err := media.LoadRecords(db, bannerIDs)
	if err != nil {
		return nil, fmt.Errorf("load community banners: %w", err)
	}
	return lo.Map(rows, func(row communityRow, _ int) api.Community { return buildCommunity(row, banners) }), nil
}

func buildCommunity(row communityRow, banners map[uuid.UUID]api.Media) api.Community {
	community := api.Community{
		ID:                  row.ID,
		Name:                row.Name,
		Category:            row.Category,
		Description:         row.Description,
		Visibility:          row.Visibility,
		Rules:               row.Rules,
		Tags:                row.Tags,
		SharedTags:          row.SharedTags,
		MemberCount:         row.MemberCount,
		PendingRequestCount: row.PendingRequestCount,
		OpenReportCount:     row.OpenReportCount,
		CreatedAt:           row.CreatedAt,
	}
	if banner, ok := banners[lo.FromPtr(row.BannerMediaID)]; ok {
		community.Banner = &banner
	}
	if row.State != "" {
		community.Membership = &api.Membership{Role: row.Role, State: row.State}
	}
	return community
}
