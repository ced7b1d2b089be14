package httpapi

import (
	"context"

	"goodturn/server/internal/api"
)

func (h *handler) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := h.Account.ExportAccount(ctx, getViewerID(ctx))
	return api.ExportAccount200JSONResponse(export), err
}

func (h *handler) GetDeletionSummary(ctx context.Context, _ api.GetDeletionSummaryRequestObject) (api.GetDeletionSummaryResponseObject, error) {
	summary, err := h.Account.GetDeletionSummary(ctx, getViewerID(ctx))
	return api.GetDeletionSummary200JSONResponse(summary), err
}

func (h *handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	err := h.Account.DeleteAccount(ctx, getViewerID(ctx))
	return api.DeleteAccount204Response{}, err
}
