package httpapi

import (
	"context"

	"goodturn/server/internal/api"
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
