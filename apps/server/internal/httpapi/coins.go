package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) GetCoinBalance(ctx context.Context, _ api.GetCoinBalanceRequestObject) (api.GetCoinBalanceResponseObject, error) {
	balance, err := h.Ledger.GetBalance(ctx, getViewerID(ctx))
	return api.GetCoinBalance200JSONResponse(balance), err
}

func (h *handler) GetCoinPacks(context.Context, api.GetCoinPacksRequestObject) (api.GetCoinPacksResponseObject, error) {
	return api.GetCoinPacks200JSONResponse(h.Ledger.GetPacks()), nil
}

func (h *handler) PurchaseCoins(ctx context.Context, request api.PurchaseCoinsRequestObject) (api.PurchaseCoinsResponseObject, error) {
	balance, err := h.Ledger.PurchaseCoins(ctx, getViewerID(ctx), *request.Body)
	return api.PurchaseCoins200JSONResponse(balance), err
}

func (h *handler) UnlockContribution(ctx context.Context, request api.UnlockContributionRequestObject) (api.UnlockContributionResponseObject, error) {
	balance, err := h.Ledger.UnlockContribution(ctx, getViewerID(ctx), *request.Body)
	return api.UnlockContribution200JSONResponse(balance), err
}

func (h *handler) ListCoinLedgerEntries(ctx context.Context, request api.ListCoinLedgerEntriesRequestObject) (api.ListCoinLedgerEntriesResponseObject, error) {
	page, err := h.Ledger.ListEntries(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListCoinLedgerEntries200JSONResponse(page), err
}
