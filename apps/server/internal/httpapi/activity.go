package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) ListActivity(ctx context.Context, request api.ListActivityRequestObject) (api.ListActivityResponseObject, error) {
	page, err := h.Activity.ListItems(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListActivity200JSONResponse(page), err
}

func (h *handler) MarkActivityRead(ctx context.Context, request api.MarkActivityReadRequestObject) (api.MarkActivityReadResponseObject, error) {
	return api.MarkActivityRead204Response{}, h.Activity.MarkItemsRead(ctx, getViewerID(ctx), request.Body.Until)
}

func (h *handler) GetUnreadActivityCount(ctx context.Context, _ api.GetUnreadActivityCountRequestObject) (api.GetUnreadActivityCountResponseObject, error) {
	unreadCount, err := h.Activity.GetUnreadCount(ctx, getViewerID(ctx))
	return api.GetUnreadActivityCount200JSONResponse(unreadCount), err
}
