package httpapi

import (
	"context"

	"goodturn/server/internal/api"
)

func (h *handler) MarkContributionHelpful(ctx context.Context, request api.MarkContributionHelpfulRequestObject) (api.MarkContributionHelpfulResponseObject, error) {
	err := h.HelpfulMark.MarkContributionHelpful(ctx, getViewerID(ctx), request.ID)
	return api.MarkContributionHelpful204Response{}, err
}

func (h *handler) UnmarkContributionHelpful(ctx context.Context, request api.UnmarkContributionHelpfulRequestObject) (api.UnmarkContributionHelpfulResponseObject, error) {
	err := h.HelpfulMark.UnmarkContributionHelpful(ctx, getViewerID(ctx), request.ID)
	return api.UnmarkContributionHelpful204Response{}, err
}

func (h *handler) MarkReplyHelpful(ctx context.Context, request api.MarkReplyHelpfulRequestObject) (api.MarkReplyHelpfulResponseObject, error) {
	err := h.HelpfulMark.MarkReplyHelpful(ctx, getViewerID(ctx), request.ID)
	return api.MarkReplyHelpful204Response{}, err
}

func (h *handler) UnmarkReplyHelpful(ctx context.Context, request api.UnmarkReplyHelpfulRequestObject) (api.UnmarkReplyHelpfulResponseObject, error) {
	err := h.HelpfulMark.UnmarkReplyHelpful(ctx, getViewerID(ctx), request.ID)
	return api.UnmarkReplyHelpful204Response{}, err
}
