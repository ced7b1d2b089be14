package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) FollowUser(ctx context.Context, request api.FollowUserRequestObject) (api.FollowUserResponseObject, error) {
	return api.FollowUser204Response{}, h.Relationship.FollowUser(ctx, getViewerID(ctx), request.ID)
}

func (h *handler) UnfollowUser(ctx context.Context, request api.UnfollowUserRequestObject) (api.UnfollowUserResponseObject, error) {
	return api.UnfollowUser204Response{}, h.Relationship.UnfollowUser(ctx, getViewerID(ctx), request.ID)
}

func (h *handler) RemoveFollower(ctx context.Context, request api.RemoveFollowerRequestObject) (api.RemoveFollowerResponseObject, error) {
	return api.RemoveFollower204Response{}, h.Relationship.RemoveFollower(ctx, getViewerID(ctx), request.ID)
}

func (h *handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, h.Relationship.BlockUser(ctx, getViewerID(ctx), request.ID)
}

func (h *handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.Relationship.UnblockUser(ctx, getViewerID(ctx), request.ID)
}

func (h *handler) ListFollowers(ctx context.Context, request api.ListFollowersRequestObject) (api.ListFollowersResponseObject, error) {
	page, err := h.Relationship.ListFollowers(ctx, getViewerID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListFollowers200JSONResponse(page), err
}

func (h *handler) ListFollowees(ctx context.Context, request api.ListFolloweesRequestObject) (api.ListFolloweesResponseObject, error) {
	page, err := h.Relationship.ListFollowees(ctx, getViewerID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListFollowees200JSONResponse(page), err
}

func (h *handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	page, err := h.Relationship.ListBlockedUsers(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListBlockedUsers200JSONResponse(page), err
}
