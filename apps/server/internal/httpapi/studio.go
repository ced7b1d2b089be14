package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) GetStudio(ctx context.Context, _ api.GetStudioRequestObject) (api.GetStudioResponseObject, error) {
	overview, err := h.Studio.GetStudio(ctx, getViewerID(ctx))
	return api.GetStudio200JSONResponse(overview), err
}

func (h *handler) ListPaidContributions(ctx context.Context, request api.ListPaidContributionsRequestObject) (api.ListPaidContributionsResponseObject, error) {
	page, err := h.Studio.ListPaidContributions(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListPaidContributions200JSONResponse(page), err
}

func (h *handler) ListEarnings(ctx context.Context, request api.ListEarningsRequestObject) (api.ListEarningsResponseObject, error) {
	page, err := h.Studio.ListEarnings(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListEarnings200JSONResponse(page), err
}

func (h *handler) ListPayouts(ctx context.Context, request api.ListPayoutsRequestObject) (api.ListPayoutsResponseObject, error) {
	page, err := h.Studio.ListPayouts(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListPayouts200JSONResponse(page), err
}

func (h *handler) RequestPayout(ctx context.Context, request api.RequestPayoutRequestObject) (api.RequestPayoutResponseObject, error) {
	payout, err := h.Studio.RequestPayout(ctx, getViewerID(ctx), *request.Body)
	return api.RequestPayout201JSONResponse(payout), err
}

func (h *handler) ListPendingCreators(ctx context.Context, request api.ListPendingCreatorsRequestObject) (api.ListPendingCreatorsResponseObject, error) {
	page, err := h.Creator.ListPendingCreators(ctx, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListPendingCreators200JSONResponse(page), err
}

func (h *handler) DecideCreator(ctx context.Context, request api.DecideCreatorRequestObject) (api.DecideCreatorResponseObject, error) {
	return api.DecideCreator204Response{}, h.Creator.DecideCreator(ctx, getViewerID(ctx), request.ID, *request.Body)
}

func (h *handler) ListRequestedPayouts(ctx context.Context, request api.ListRequestedPayoutsRequestObject) (api.ListRequestedPayoutsResponseObject, error) {
	page, err := h.Studio.ListRequestedPayouts(ctx, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListRequestedPayouts200JSONResponse(page), err
}

func (h *handler) DecidePayout(ctx context.Context, request api.DecidePayoutRequestObject) (api.DecidePayoutResponseObject, error) {
	payout, err := h.Studio.DecidePayout(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.DecidePayout200JSONResponse(payout), err
}
