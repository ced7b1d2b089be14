package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) ListReplies(ctx context.Context, request api.ListRepliesRequestObject) (api.ListRepliesResponseObject, error) {
	page, err := h.Reply.ListReplies(ctx, getViewerID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListReplies200JSONResponse(page), err
}

func (h *handler) ListUserReplies(ctx context.Context, request api.ListUserRepliesRequestObject) (api.ListUserRepliesResponseObject, error) {
	page, err := h.Reply.ListUserReplies(ctx, getViewerID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListUserReplies200JSONResponse(page), err
}

func (h *handler) CreateReply(ctx context.Context, request api.CreateReplyRequestObject) (api.CreateReplyResponseObject, error) {
	reply, err := h.Reply.CreateReply(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.CreateReply201JSONResponse(reply), err
}

func (h *handler) UpdateReply(ctx context.Context, request api.UpdateReplyRequestObject) (api.UpdateReplyResponseObject, error) {
	reply, err := h.Reply.UpdateReply(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.UpdateReply200JSONResponse(reply), err
}

func (h *handler) DeleteReply(ctx context.Context, request api.DeleteReplyRequestObject) (api.DeleteReplyResponseObject, error) {
	err := h.Reply.DeleteReply(ctx, getViewerID(ctx), request.ID)
	return api.DeleteReply204Response{}, err
}

func (h *handler) AcceptReply(ctx context.Context, request api.AcceptReplyRequestObject) (api.AcceptReplyResponseObject, error) {
	err := h.Reply.AcceptReply(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.AcceptReply204Response{}, err
}
