package auth

import (
	"context"
	"fmt"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// BeginPasskeyRegistration returns the options for a new discoverable credential.
func (s *Service) BeginPasskeyRegistration(ctx context.Context, viewerID uuid.UUID) (api.PasskeyChallenge, error) {
	if err := s.requireRelyingParty(); err != nil {
		return api.PasskeyChallenge{}, err
	}
	owner, err := s.loadPasskeyOwner(ctx, viewerID)
	if err != nil {
		return api.PasskeyChallenge{}, err
	}
	exclusions := webauthn.Credentials(owner.WebAuthnCredentials()).CredentialDescriptors()
	creation, session, err := s.relyingParty.BeginRegistration(owner, webauthn.WithExclusions(exclusions))
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("begin passkey registration of user %s: %w", viewerID, err)
	}
	return s.storeChallenge(ctx, &viewerID, session, creation.Response)
}

// FinishPasskeyRegistration verifies the authenticator's response and stores its credential.
func (s *Service) FinishPasskeyRegistration(ctx context.Context, viewerID uuid.UUID, input api.PasskeyResponse) (api.Passkey, error) {
	credential, err := s.verifyAttestation(ctx, viewerID, input)
	if err != nil {
		return api.Passkey{}, convertCeremonyError(err, apperror.Invalid)
	}
	row := model.Passkey{
		ID:           uuid.New(),
		UserID:       viewerID,
		CredentialID: credential.ID,
		Credential:   *credential,
		Name:         strings.TrimSpace(lo.FromPtr(input.DeviceName)),
		CreatedAt:    s.db.Now(),
	}
	err = s.db.WithContext(ctx).Create(&row).Error
	if database.IsUniqueViolation(err, "passkeys_credential_id_key") {
		return api.Passkey{}, apperror.New(apperror.Conflict, api.ErrorCodeInvalidPasskey, "credential is already registered")
	}
	if err != nil {
		return api.Passkey{}, fmt.Errorf("insert passkey of user %s: %w", viewerID, err)
	}
	return buildPasskey(row), nil
}

func (s *Service) verifyAttestation(ctx context.Context, userID uuid.UUID, input api.PasskeyResponse) (*webauthn.Credential, error) {
	session, err := s.consumeChallenge(ctx, input.ChallengeID, &userID)
	if err != nil {
		return nil, err
	}
	attestation, err := parseCredential(input, protocol.ParseCredentialCreationResponseBytes)
	if err != nil {
		return nil, err
	}
	credential, err := s.relyingParty.CreateCredential(passkeyOwner{account: model.User{ID: userID}}, session, attestation)
	if err != nil {
		return nil, protocol.ErrVerification.WithError(err)
	}
	return credential, nil
}
