package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/model"
)

const challengeLifetime = 5 * time.Minute

// storeChallenge starts a ceremony. userID is the registering user, or nil for a sign-in.
func (s *Service) storeChallenge(
	ctx context.Context, userID *uuid.UUID, session *webauthn.SessionData, options any,
) (api.PasskeyChallenge, error) {
	row := model.PasskeyChallenge{
		ID: uuid.New(), UserID: userID, SessionData: *session, ExpiresAt: s.db.Now().Add(challengeLifetime),
	}
	if err := s.db.WithContext(ctx).Create(&row).Error; err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("insert passkey challenge: %w", err)
	}

	challenge := api.PasskeyChallenge{ChallengeID: row.ID}
	payload, err := json.Marshal(options)
	if err == nil {
		err = json.Unmarshal(payload, &challenge.Options)
	}
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("convert options of passkey challenge %s: %w", row.ID, err)
	}
	return challenge, nil
}

// consumeChallenge deletes the challenge and returns its session, so that each allows one attempt.
func (s *Service) consumeChallenge(ctx context.Context, challengeID uuid.UUID, userID *uuid.UUID) (webauthn.SessionData, error) {
	if err := s.requireRelyingParty(); err != nil {
		return webauthn.SessionData{}, err
	}
	var rows []model.PasskeyChallenge
	err := s.db.WithContext(ctx).Clauses(clause.Returning{}).
		Where("id = ? AND user_id IS NOT DISTINCT FROM ? AND expires_at > ?", challengeID, userID, s.db.Now()).
		Delete(&rows).Error
	if err != nil {
		return webauthn.SessionData{}, fmt.Errorf("delete passkey challenge %s: %w", challengeID, err)
	}
	if len(rows) == 0 {
		return webauthn.SessionData{}, protocol.ErrChallengeMismatch
	}
	return rows[0].SessionData, nil
}

// parseCredential converts the request's credential with one of go-webauthn's parsers.
func parseCredential[Parsed any](input api.PasskeyResponse, parse func([]byte) (*Parsed, error)) (*Parsed, error) {
	payload, err := json.Marshal(input.Credential)
	if err != nil {
		return nil, fmt.Errorf("encode credential of challenge %s: %w", input.ChallengeID, err)
	}
	parsed, err := parse(payload)
	if err != nil {
		return nil, protocol.ErrParsingData.WithError(err)
	}
	return parsed, nil
}

// convertCeremonyError turns a WebAuthn protocol error into a refusal and passes on any other.
func convertCeremonyError(err error, kind apperror.Kind) error {
	if protocolError, ok := errors.AsType[*protocol.Error](err); ok {
		return apperror.New(kind, api.ErrorCodeInvalidPasskey, "passkey verification failed: %s", protocolError.Type)
	}
	return err
}
