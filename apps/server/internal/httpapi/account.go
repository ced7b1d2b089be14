package httpapi

import (
	"context"
	"encoding/json"
	"net/http"

	"goodturn/server/internal/api"
)

// encodedExportResponse writes the document as PostgreSQL encoded it. The generated response would
// parse it and hold two more copies.
type encodedExportResponse json.RawMessage

func (r encodedExportResponse) VisitExportAccountResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	_, err := writer.Write(r)
	return err
}

func (h *handler) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := h.Account.ExportAccount(ctx, getViewerID(ctx))
	return encodedExportResponse(export), err
}

func (h *handler) GetDeletionSummary(ctx context.Context, _ api.GetDeletionSummaryRequestObject) (api.GetDeletionSummaryResponseObject, error) {
	summary, err := h.Account.GetDeletionSummary(ctx, getViewerID(ctx))
	return api.GetDeletionSummary200JSONResponse(summary), err
}

func (h *handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	err := h.Account.DeleteAccount(ctx, getViewerID(ctx))
	return api.DeleteAccount204Response{}, err
}
