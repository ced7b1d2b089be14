package auth

import (
	"context"
	"fmt"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
)

// ListPasskeys returns the viewer's passkeys, newest first.
func (s *Service) ListPasskeys(ctx context.Context, viewerID uuid.UUID, request pagination.Request) (api.PasskeyPage, error) {
	query := s.db.WithContext(ctx).Omit("credential").Where("user_id = ?", viewerID)
	rows, nextCursor, err := pagination.FetchPage(query, request, newestFirst, func(row model.Passkey) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	items := lo.Map(rows, func(row model.Passkey, _ int) api.Passkey { return buildPasskey(row) })
	return api.PasskeyPage{Items: items, NextCursor: nextCursor}, err
}

// DeletePasskey removes one of the viewer's passkeys.
func (s *Service) DeletePasskey(ctx context.Context, viewerID, passkeyID uuid.UUID) error {
	result := s.db.WithContext(ctx).Where("id = ? AND user_id = ?", passkeyID, viewerID).Delete(&model.Passkey{})
	if result.Error != nil {
		return fmt.Errorf("delete passkey %s: %w", passkeyID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("passkey", passkeyID)
	}
	return nil
}

func buildPasskey(row model.Passkey) api.Passkey {
	return api.Passkey{ID: row.ID, Name: row.Name, LastUsedAt: row.LastUsedAt, CreatedAt: row.CreatedAt}
}

// passkeyOwner implements webauthn.User. The user handle is the account's id.
type passkeyOwner struct {
	account  model.User
	passkeys []model.Passkey
}

func (o passkeyOwner) WebAuthnID() []byte          { return o.account.ID[:] }
func (o passkeyOwner) WebAuthnName() string        { return o.account.Email }
func (o passkeyOwner) WebAuthnDisplayName() string { return o.account.DisplayName }

func (o passkeyOwner) WebAuthnCredentials() []webauthn.Credential {
	return lo.Map(o.passkeys, func(row model.Passkey, _ int) webauthn.Credential { return row.Credential })
}

func (s *Service) loadPasskeyOwner(ctx context.Context, userID uuid.UUID) (passkeyOwner, error) {
	db := s.db.WithContext(ctx)
	account, err := database.TakeRow[model.User](db.Where("id = ?", userID), "user", userID)
	if err != nil {
		return passkeyOwner{}, err
	}
	owner := passkeyOwner{account: account}
	if err := db.Where("user_id = ?", userID).Find(&owner.passkeys).Error; err != nil {
		return passkeyOwner{}, fmt.Errorf("select passkeys of user %s: %w", userID, err)
	}
	return owner, nil
}
