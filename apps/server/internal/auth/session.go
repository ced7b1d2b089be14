package auth

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/realtime"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// lastUsedPrecision limits updates of sessions.last_used_at, which keeps most reads free of writes.
	lastUsedPrecision = time.Hour
)

// Identity is the user and session behind a bearer token.
type Identity struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	IsOnboarded bool
	IsStaff     bool
	LastUsedAt  time.Time
}

// CreateSession opens a session for a user whose identity the caller has verified.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID, deviceName string) (api.SessionGrant, error) {
	now := s.db.Now()
	session := model.Session{
		ID: uuid.New(), UserID: userID, DeviceName: strings.TrimSpace(deviceName), LastUsedAt: now, CreatedAt: now,
	}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return api.SessionGrant{}, fmt.Errorf("insert session of user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: userID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return api.SessionGrant{}, fmt.Errorf("sign token of session %s: %w", session.ID, err)
	}
	account, err := s.users.GetAccount(ctx, userID)
	return api.SessionGrant{Token: token, Account: account}, err
}

// AuthenticateToken returns the identity of a token whose session exists and is not idle.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	if err != nil {
		return Identity{}, apperror.New(apperror.Unauthorized, api.ErrorCodeUnauthorized, "bearer token is missing or invalid")
	}

	db, now := s.db.WithContext(ctx), s.db.Now()
	query := db.Table("sessions").
		Select(`sessions.user_id, sessions.id AS session_id, sessions.last_used_at,
			users.handle <> '' AS is_onboarded, users.is_staff`).
		Joins("JOIN users ON users.id = sessions.user_id").
		Where("sessions.id = ? AND sessions.last_used_at > ?", claims.ID, now.Add(-sessionIdleTimeout))
	identity, err := database.TakeRow[Identity](query, "session", claims.ID)
	if apperror.IsKind(err, apperror.NotFound) {
		return Identity{}, apperror.New(apperror.Unauthorized, api.ErrorCodeUnauthorized, "session is revoked or expired")
	}
	if err != nil {
		return Identity{}, err
	}

	if now.Sub(identity.LastUsedAt) > lastUsedPrecision {
		if err := db.Model(&model.Session{ID: identity.SessionID}).Update("last_used_at", now).Error; err != nil {
			return Identity{}, fmt.Errorf("update last_used_at of session %s: %w", identity.SessionID, err)
		}
	}
	return identity, nil
}

// FindRevokedSessionIDs returns those of sessionIDs whose session is deleted or expired.
func (s *Service) FindRevokedSessionIDs(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var openIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&model.Session{}).
		Where("id = ANY(?) AND last_used_at > ?", model.UUIDArray(sessionIDs), s.db.Now().Add(-sessionIdleTimeout)).
		Pluck("id", &openIDs).Error
	if err != nil {
		return nil, fmt.Errorf("select %d sessions: %w", len(sessionIDs), err)
	}
	return lo.Without(sessionIDs, openIDs...), nil
}

// ListSessions returns the viewer's open sessions, newest first.
func (s *Service) ListSessions(ctx context.Context, viewer Identity, request pagination.Request) (api.SessionPage, error) {
	query := s.db.WithContext(ctx).Where("user_id = ? AND last_used_at > ?", viewer.UserID, s.db.Now().Add(-sessionIdleTimeout))
	rows, nextCursor, err := pagination.FetchPage(query, request, newestFirst, func(row model.Session) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	items := lo.Map(rows, func(row model.Session, _ int) api.Session {
		return api.Session{
			ID:         row.ID,
			DeviceName: row.DeviceName,
			IsCurrent:  row.ID == viewer.SessionID,
			LastUsedAt: row.LastUsedAt,
			CreatedAt:  row.CreatedAt,
		}
	})
	return api.SessionPage{Items: items, NextCursor: nextCursor}, err
}

// RevokeSession deletes one of the viewer's sessions and closes its sockets.
func (s *Service) RevokeSession(ctx context.Context, viewerID, sessionID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		result := tx.Where("id = ? AND user_id = ?", sessionID, viewerID).Delete(&model.Session{})
		if result.Error != nil {
			return fmt.Errorf("delete session %s: %w", sessionID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.NewNotFound("session", sessionID)
		}
		tx.QueueEvent(realtime.Envelope{RevokedSessionIDs: []uuid.UUID{sessionID}})
		return nil
	})
}
