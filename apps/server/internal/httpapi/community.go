package httpapi

import (
	"context"

	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) CreateCommunity(ctx context.Context, request api.CreateCommunityRequestObject) (api.CreateCommunityResponseObject, error) {
	community, err := h.Community.CreateCommunity(ctx, getViewerID(ctx), *request.Body)
	return api.CreateCommunity201JSONResponse(community), err
}

func (h *handler) ListCommunities(ctx context.Context, request api.ListCommunitiesRequestObject) (api.ListCommunitiesResponseObject, error) {
	page, err := h.Community.ListCommunities(ctx, getViewerID(ctx), request.Params.Category,
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListCommunities200JSONResponse(page), err
}

func (h *handler) ListOwnCommunities(ctx context.Context, request api.ListOwnCommunitiesRequestObject) (api.ListOwnCommunitiesResponseObject, error) {
	page, err := h.Community.ListOwnCommunities(ctx, getViewerID(ctx), request.Params.State,
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListOwnCommunities200JSONResponse(page), err
}

func (h *handler) GetCommunity(ctx context.Context, request api.GetCommunityRequestObject) (api.GetCommunityResponseObject, error) {
	community, err := h.Community.GetCommunity(ctx, getViewerID(ctx), request.ID)
	return api.GetCommunity200JSONResponse(community), err
}

func (h *handler) UpdateCommunity(ctx context.Context, request api.UpdateCommunityRequestObject) (api.UpdateCommunityResponseObject, error) {
	community, err := h.Community.UpdateCommunity(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.UpdateCommunity200JSONResponse(community), err
}

func (h *handler) JoinCommunity(ctx context.Context, request api.JoinCommunityRequestObject) (api.JoinCommunityResponseObject, error) {
	community, err := h.Community.JoinCommunity(ctx, getViewerID(ctx), request.ID)
	return api.JoinCommunity200JSONResponse(community), err
}

func (h *handler) LeaveCommunity(ctx context.Context, request api.LeaveCommunityRequestObject) (api.LeaveCommunityResponseObject, error) {
	community, err := h.Community.LeaveCommunity(ctx, getViewerID(ctx), request.ID)
	return api.LeaveCommunity200JSONResponse(community), err
}

func (h *handler) ListCommunityMembers(ctx context.Context, request api.ListCommunityMembersRequestObject) (api.ListCommunityMembersResponseObject, error) {
	page, err := h.Community.ListMembers(ctx, getViewerID(ctx), request.ID,
		lo.FromPtrOr(request.Params.State, api.MembershipStateActive),
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListCommunityMembers200JSONResponse(page), err
}

func (h *handler) UpdateMembership(ctx context.Context, request api.UpdateMembershipRequestObject) (api.UpdateMembershipResponseObject, error) {
	return api.UpdateMembership204Response{}, h.Community.UpdateMembership(ctx, getViewerID(ctx), request.ID, request.UserID, *request.Body)
}
