package httpapi

import (
	"context"

	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

func (h *handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.User.GetAccount(ctx, getViewerID(ctx))
	return api.GetAccount200JSONResponse(account), err
}

func (h *handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	account, err := h.User.UpdateProfile(ctx, getViewerID(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(account), err
}

func (h *handler) UpdateNotificationSettings(ctx context.Context, request api.UpdateNotificationSettingsRequestObject) (api.UpdateNotificationSettingsResponseObject, error) {
	account, err := h.User.UpdateNotificationSettings(ctx, getViewerID(ctx), *request.Body)
	return api.UpdateNotificationSettings200JSONResponse(account), err
}

func (h *handler) GetHandleAvailability(ctx context.Context, request api.GetHandleAvailabilityRequestObject) (api.GetHandleAvailabilityResponseObject, error) {
	availability, err := h.User.GetHandleAvailability(ctx, getViewerID(ctx), request.Params.Handle)
	return api.GetHandleAvailability200JSONResponse(availability), err
}

func (h *handler) GetTagSuggestions(ctx context.Context, request api.GetTagSuggestionsRequestObject) (api.GetTagSuggestionsResponseObject, error) {
	suggestions, err := h.User.GetTagSuggestions(ctx, lo.FromPtr(request.Params.Prefix))
	return api.GetTagSuggestions200JSONResponse(suggestions), err
}
