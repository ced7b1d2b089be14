package auth

import (
	"context"
	"fmt"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// BeginPasskeySignIn returns a challenge that any registered passkey can answer.
func (s *Service) BeginPasskeySignIn(ctx context.Context) (api.PasskeyChallenge, error) {
	if err := s.requireRelyingParty(); err != nil {
		return api.PasskeyChallenge{}, err
	}
	assertion, session, err := s.relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("begin passkey sign-in: %w", err)
	}
	return s.storeChallenge(ctx, nil, session, assertion.Response)
}

// FinishPasskeySignIn verifies the authenticator's response and opens a session for its owner.
func (s *Service) FinishPasskeySignIn(ctx context.Context, input api.PasskeyResponse) (api.SessionGrant, error) {
	passkey, err := s.verifyAssertion(ctx, input)
	if err != nil {
		return api.SessionGrant{}, convertCeremonyError(err, apperror.Unauthorized)
	}
	passkey.LastUsedAt = new(s.db.Now())
	if err := s.db.WithContext(ctx).Select("credential", "last_used_at").Updates(&passkey).Error; err != nil {
		return api.SessionGrant{}, fmt.Errorf("update passkey %s: %w", passkey.ID, err)
	}
	return s.CreateSession(ctx, passkey.UserID, lo.FromPtr(input.DeviceName))
}

// verifyAssertion returns the passkey that signed the challenge, with its new counter and flags.
func (s *Service) verifyAssertion(ctx context.Context, input api.PasskeyResponse) (model.Passkey, error) {
	session, err := s.consumeChallenge(ctx, input.ChallengeID, nil)
	if err != nil {
		return model.Passkey{}, err
	}
	assertion, err := parseCredential(input, protocol.ParseCredentialRequestResponseBytes)
	if err != nil {
		return model.Passkey{}, err
	}
	query := s.db.WithContext(ctx).Where("credential_id = ?", assertion.RawID)
	passkey, err := database.TakeRow[model.Passkey](query, "passkey", "by credential id")
	if apperror.IsKind(err, apperror.NotFound) {
		return model.Passkey{}, protocol.ErrVerification
	}
	if err != nil {
		return model.Passkey{}, err
	}

	owner := passkeyOwner{account: model.User{ID: passkey.UserID}, passkeys: []model.Passkey{passkey}}
	getOwner := func(_, _ []byte) (webauthn.User, error) { return owner, nil }
	credential, err := s.relyingParty.ValidateDiscoverableLogin(getOwner, session, assertion)
	// CloneWarning is set when the signature counter did not increase.
	if err != nil || credential.Authenticator.CloneWarning {
		return model.Passkey{}, protocol.ErrVerification.WithError(err)
	}
	passkey.Credential = *credential
	return passkey, nil
}
