package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) GetProfile(ctx context.Context, request api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Profile.GetProfile(ctx, getViewerID(ctx), request.ID)
	return api.GetProfile200JSONResponse(profile), err
}

func (h *handler) GetUserByHandle(ctx context.Context, request api.GetUserByHandleRequestObject) (api.GetUserByHandleResponseObject, error) {
	summary, err := h.Profile.GetUserByHandle(ctx, getViewerID(ctx), request.Handle)
	return api.GetUserByHandle200JSONResponse(summary), err
}

func (h *handler) ListReputationEvents(ctx context.Context, request api.ListReputationEventsRequestObject) (api.ListReputationEventsResponseObject, error) {
	page, err := h.Profile.ListReputationEvents(ctx, getViewerID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListReputationEvents200JSONResponse(page), err
}
