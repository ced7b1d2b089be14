package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.Moderation.CreateReport(ctx, getViewerID(ctx), *request.Body)
}

func (h *handler) ListCommunityReports(ctx context.Context, request api.ListCommunityReportsRequestObject) (api.ListCommunityReportsResponseObject, error) {
	page, err := h.Moderation.ListCommunityReports(ctx, getViewerID(ctx), request.ID,
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListCommunityReports200JSONResponse(page), err
}

func (h *handler) ListModeratedContributions(ctx context.Context, request api.ListModeratedContributionsRequestObject) (api.ListModeratedContributionsResponseObject, error) {
	page, err := h.Moderation.ListModeratedContributions(ctx, getViewerID(ctx), request.ID,
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListModeratedContributions200JSONResponse(page), err
}

func (h *handler) DismissCommunityReport(ctx context.Context, request api.DismissCommunityReportRequestObject) (api.DismissCommunityReportResponseObject, error) {
	return api.DismissCommunityReport204Response{}, h.Moderation.DismissCommunityReport(ctx, getViewerID(ctx), request.ID, request.ReportID)
}

func (h *handler) RemoveCommunityContent(ctx context.Context, request api.RemoveCommunityContentRequestObject) (api.RemoveCommunityContentResponseObject, error) {
	return api.RemoveCommunityContent204Response{}, h.Moderation.RemoveCommunityContent(ctx, getViewerID(ctx), request.ID, *request.Body)
}

func (h *handler) ListCommunityAuditEntries(ctx context.Context, request api.ListCommunityAuditEntriesRequestObject) (api.ListCommunityAuditEntriesResponseObject, error) {
	page, err := h.Moderation.ListCommunityAuditEntries(ctx, getViewerID(ctx), request.ID,
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListCommunityAuditEntries200JSONResponse(page), err
}

func (h *handler) GetReviewCounts(ctx context.Context, _ api.GetReviewCountsRequestObject) (api.GetReviewCountsResponseObject, error) {
	counts, err := h.Moderation.GetReviewCounts(ctx, getViewerID(ctx))
	return api.GetReviewCounts200JSONResponse(counts), err
}

func (h *handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	page, err := h.Moderation.ListReports(ctx, getViewerID(ctx), request.Params.State,
		pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListReports200JSONResponse(page), err
}

func (h *handler) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	report, err := h.Moderation.GetReport(ctx, getViewerID(ctx), request.ID)
	return api.GetReport200JSONResponse(report), err
}

func (h *handler) DecideReport(ctx context.Context, request api.DecideReportRequestObject) (api.DecideReportResponseObject, error) {
	report, err := h.Moderation.DecideReport(ctx, getViewerID(ctx), request.ID, *request.Body)
	return api.DecideReport200JSONResponse(report), err
}

func (h *handler) ListStaffAuditEntries(ctx context.Context, request api.ListStaffAuditEntriesRequestObject) (api.ListStaffAuditEntriesResponseObject, error) {
	page, err := h.Moderation.ListStaffAuditEntries(ctx, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListStaffAuditEntries200JSONResponse(page), err
}
