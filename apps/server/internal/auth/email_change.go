package auth

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/mail"
	"goodturn/server/internal/model"
)

// RequestEmailChangeCode sends a code to the new address. It behaves the same if another account has
// that address, so only someone who can read its mail learns that it is taken.
func (s *Service) RequestEmailChangeCode(ctx context.Context, viewerID uuid.UUID, input api.CodeRequest, ipAddress string) error {
	email, err := parseEmail(input.Email)
	if err != nil {
		return err
	}
	return s.sendCode(ctx, model.EmailCode{Email: email, UserID: &viewerID, IPAddress: ipAddress}, mail.PurposeEmailChange)
}

// ChangeEmail consumes a code that the viewer requested and moves the account to its address.
func (s *Service) ChangeEmail(ctx context.Context, viewerID uuid.UUID, input api.EmailChange) (api.Account, error) {
	email, err := parseEmail(input.Email)
	if err != nil {
		return api.Account{}, err
	}
	if err := s.consumeCode(ctx, email, input.Code, &viewerID); err != nil {
		return api.Account{}, err
	}
	return s.users.UpdateEmail(ctx, viewerID, email)
}
