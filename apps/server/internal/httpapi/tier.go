package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) GetCreatorTiers(ctx context.Context, request api.GetCreatorTiersRequestObject) (api.GetCreatorTiersResponseObject, error) {
	tiers, err := h.Tier.GetCreatorTiers(ctx, getViewerID(ctx), request.ID)
	return api.GetCreatorTiers200JSONResponse(tiers), err
}

func (h *handler) CreateTier(ctx context.Context, request api.CreateTierRequestObject) (api.CreateTierResponseObject, error) {
	tier, err := h.Tier.CreateTier(ctx, getViewerID(ctx), *request.Body)
	return api.CreateTier201JSONResponse(tier), err
}

func (h *handler) UpdateTier(ctx context.Context, request api.UpdateTierRequestObject) (api.UpdateTierResponseObject, error) {
	tier, err := h.Tier.UpdateTier(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.UpdateTier200JSONResponse(tier), err
}

func (h *handler) ArchiveTier(ctx context.Context, request api.ArchiveTierRequestObject) (api.ArchiveTierResponseObject, error) {
	return api.ArchiveTier204Response{}, h.Tier.ArchiveTier(ctx, getViewerID(ctx), request.ID)
}

func (h *handler) JoinTier(ctx context.Context, request api.JoinTierRequestObject) (api.JoinTierResponseObject, error) {
	subscription, err := h.Tier.JoinTier(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.JoinTier200JSONResponse(subscription), err
}

func (h *handler) ListTierSubscriptions(ctx context.Context, request api.ListTierSubscriptionsRequestObject) (api.ListTierSubscriptionsResponseObject, error) {
	page, err := h.Tier.ListSubscriptions(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListTierSubscriptions200JSONResponse(page), err
}

func (h *handler) UpdateTierSubscription(ctx context.Context, request api.UpdateTierSubscriptionRequestObject) (api.UpdateTierSubscriptionResponseObject, error) {
	subscription, err := h.Tier.UpdateSubscription(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.UpdateTierSubscription200JSONResponse(subscription), err
}
