package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	err := h.Auth.RequestSignInCode(ctx, *request.Body, getClientIP(ctx))
	return api.RequestSignInCode204Response{}, err
}

func (h *handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	grant, err := h.Auth.VerifySignInCode(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse(grant), err
}

func (h *handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	identity := getIdentity(ctx)
	err := h.Auth.RevokeSession(ctx, identity.UserID, identity.SessionID)
	return api.SignOut204Response{}, err
}

func (h *handler) ListSessions(ctx context.Context, request api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	page, err := h.Auth.ListSessions(ctx, getIdentity(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListSessions200JSONResponse(page), err
}

func (h *handler) RevokeSession(ctx context.Context, request api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	err := h.Auth.RevokeSession(ctx, getViewerID(ctx), request.ID)
	return api.RevokeSession204Response{}, err
}

func (h *handler) RequestEmailChangeCode(ctx context.Context, request api.RequestEmailChangeCodeRequestObject) (api.RequestEmailChangeCodeResponseObject, error) {
	err := h.Auth.RequestEmailChangeCode(ctx, getViewerID(ctx), *request.Body, getClientIP(ctx))
	return api.RequestEmailChangeCode204Response{}, err
}

func (h *handler) ChangeEmail(ctx context.Context, request api.ChangeEmailRequestObject) (api.ChangeEmailResponseObject, error) {
	account, err := h.Auth.ChangeEmail(ctx, getViewerID(ctx), *request.Body)
	return api.ChangeEmail200JSONResponse(account), err
}
