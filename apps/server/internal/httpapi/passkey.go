package httpapi

import (
	"context"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

func (h *handler) BeginPasskeyRegistration(ctx context.Context, _ api.BeginPasskeyRegistrationRequestObject) (api.BeginPasskeyRegistrationResponseObject, error) {
	challenge, err := h.Auth.BeginPasskeyRegistration(ctx, getViewerID(ctx))
	return api.BeginPasskeyRegistration200JSONResponse(challenge), err
}

func (h *handler) FinishPasskeyRegistration(ctx context.Context, request api.FinishPasskeyRegistrationRequestObject) (api.FinishPasskeyRegistrationResponseObject, error) {
	passkey, err := h.Auth.FinishPasskeyRegistration(ctx, getViewerID(ctx), *request.Body)
	return api.FinishPasskeyRegistration201JSONResponse(passkey), err
}

func (h *handler) BeginPasskeySignIn(ctx context.Context, _ api.BeginPasskeySignInRequestObject) (api.BeginPasskeySignInResponseObject, error) {
	challenge, err := h.Auth.BeginPasskeySignIn(ctx)
	return api.BeginPasskeySignIn200JSONResponse(challenge), err
}

func (h *handler) FinishPasskeySignIn(ctx context.Context, request api.FinishPasskeySignInRequestObject) (api.FinishPasskeySignInResponseObject, error) {
	grant, err := h.Auth.FinishPasskeySignIn(ctx, *request.Body)
	return api.FinishPasskeySignIn200JSONResponse(grant), err
}

func (h *handler) ListPasskeys(ctx context.Context, request api.ListPasskeysRequestObject) (api.ListPasskeysResponseObject, error) {
	page, err := h.Auth.ListPasskeys(ctx, getViewerID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListPasskeys200JSONResponse(page), err
}

func (h *handler) DeletePasskey(ctx context.Context, request api.DeletePasskeyRequestObject) (api.DeletePasskeyResponseObject, error) {
	err := h.Auth.DeletePasskey(ctx, getViewerID(ctx), request.ID)
	return api.DeletePasskey204Response{}, err
}
