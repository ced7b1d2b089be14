package httpapi

import (
	"context"

	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) ListForYouFeed(ctx context.Context, request api.ListForYouFeedRequestObject) (api.ListForYouFeedResponseObject, error) {
	page, err := h.Discover.ListForYouFeed(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListForYouFeed200JSONResponse(page), err
}

func (h *handler) ListFollowingFeed(ctx context.Context, request api.ListFollowingFeedRequestObject) (api.ListFollowingFeedResponseObject, error) {
	page, err := h.Discover.ListFollowingFeed(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListFollowingFeed200JSONResponse(page), err
}

func (h *handler) ListCommunityFeed(ctx context.Context, request api.ListCommunityFeedRequestObject) (api.ListCommunityFeedResponseObject, error) {
	page, err := h.Discover.ListCommunityFeed(ctx, getViewerID(ctx), request.ID, lo.FromPtr(request.Params.Unanswered),
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListCommunityFeed200JSONResponse(page), err
}

func (h *handler) ListTagFeed(ctx context.Context, request api.ListTagFeedRequestObject) (api.ListTagFeedResponseObject, error) {
	page, err := h.Discover.ListTagFeed(ctx, getViewerID(ctx), request.Params.Tag, lo.FromPtr(request.Params.Unanswered),
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListTagFeed200JSONResponse(page), err
}

func (h *handler) ListTagPeople(ctx context.Context, request api.ListTagPeopleRequestObject) (api.ListTagPeopleResponseObject, error) {
	page, err := h.Discover.ListTagPeople(ctx, getViewerID(ctx), request.Params.Tag,
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListTagPeople200JSONResponse(page), err
}

func (h *handler) ListSuggestedPeople(ctx context.Context, request api.ListSuggestedPeopleRequestObject) (api.ListSuggestedPeopleResponseObject, error) {
	page, err := h.Discover.ListSuggestedPeople(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListSuggestedPeople200JSONResponse(page), err
}

func (h *handler) ListSuggestedCommunities(ctx context.Context, request api.ListSuggestedCommunitiesRequestObject) (api.ListSuggestedCommunitiesResponseObject, error) {
	page, err := h.Discover.ListSuggestedCommunities(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListSuggestedCommunities200JSONResponse(page), err
}

func (h *handler) ListSearchResults(ctx context.Context, request api.ListSearchResultsRequestObject) (api.ListSearchResultsResponseObject, error) {
	page, err := h.Discover.ListSearchResults(ctx, getViewerID(ctx), request.Params)
	return api.ListSearchResults200JSONResponse(page), err
}
