// Package user owns accounts and profiles, and the forms in which other features show a user.
package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// Service implements the operations on the viewer's own account.
type Service struct {
	db           *database.DB
	shareBaseURL string
}

// NewService returns a Service. shareBaseURL is the origin of share links.
func NewService(db *database.DB, shareBaseURL string) *Service {
	return &Service{db: db, shareBaseURL: shareBaseURL}
}

// FindOrCreate returns the account for a normalized e-mail address, creating it on first sign-in.
func FindOrCreate(tx *database.Tx, email string) (model.User, error) {
	newUser := model.User{ID: uuid.New(), Email: email, CreatorStatus: api.CreatorStatusNone, CreatedAt: tx.Now}
	if _, err := tx.InsertIfAbsent(&newUser); err != nil {
		return model.User{}, err
	}
	return database.TakeRow[model.User](tx.Where("email = ?", email), "user", "by e-mail")
}

// GetAccount returns the viewer's account.
func (s *Service) GetAccount(ctx context.Context, viewerID uuid.UUID) (api.Account, error) {
	row, err := database.TakeRow[model.User](s.db.WithContext(ctx).Where("id = ?", viewerID), "user", viewerID)
	if err != nil {
		return api.Account{}, err
	}
	return api.Account{
		ID:            row.ID,
		Email:         row.Email,
		Handle:        row.Handle,
		DisplayName:   row.DisplayName,
		Bio:           row.Bio,
		AvatarMediaID: row.AvatarMediaID,
		AvatarURL:     BuildAvatarURL(row.AvatarMediaID),
		Tags:          row.Tags,
		Reputation:    row.Reputation,
		IsOnboarded:   row.Handle != "",
		IsCreator:     row.CreatorStatus == api.CreatorStatusEligible,
		CreatorStatus: row.CreatorStatus,
		IsStaff:       row.IsStaff,
		MutedKinds: lo.Map(row.MutedActivityKinds, func(kind string, _ int) api.NotificationKind {
			return api.NotificationKind(kind)
		}),
		ShareBaseURL: s.shareBaseURL,
		CreatedAt:    row.CreatedAt,
	}, nil
}

// UpdateEmail sets a normalized address that the caller has verified.
func (s *Service) UpdateEmail(ctx context.Context, viewerID uuid.UUID, email string) (api.Account, error) {
	err := s.db.WithContext(ctx).Model(&model.User{}).Where("id = ?", viewerID).Update("email", email).Error
	if database.IsUniqueViolation(err, "users_email_key") {
		return api.Account{}, apperror.New(apperror.Conflict, api.ErrorCodeEmailTaken, "email belongs to another account")
	}
	if err != nil {
		return api.Account{}, fmt.Errorf("update email of user %s: %w", viewerID, err)
	}
	return s.GetAccount(ctx, viewerID)
}

// UpdateNotificationSettings replaces the kinds of Activity that the viewer has muted.
func (s *Service) UpdateNotificationSettings(
	ctx context.Context, viewerID uuid.UUID, settings api.NotificationSettings,
) (api.Account, error) {
	mutedKinds := lo.UniqMap(settings.MutedKinds, func(kind api.NotificationKind, _ int) string { return string(kind) })
	err := s.db.WithContext(ctx).Model(&model.User{}).Where("id = ?", viewerID).
		Update("muted_activity_kinds", model.StringArray(mutedKinds)).Error
	if err != nil {
		return api.Account{}, fmt.Errorf("update notification settings of user %s: %w", viewerID, err)
	}
	return s.GetAccount(ctx, viewerID)
}
