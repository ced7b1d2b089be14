// Package auth signs users in with e-mail codes or passkeys, and owns their sessions.
package auth

import (
	"github.com/go-webauthn/webauthn/webauthn"

	"goodturn/server/internal/config"
	"goodturn/server/internal/database"
	"goodturn/server/internal/mail"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
)

var newestFirst = pagination.Order{TimeColumn: "created_at", IDColumn: "id"}

// Service implements sign-in and session operations.
type Service struct {
	db     *database.DB
	users  *user.Service
	sender mail.Sender
	secret []byte
	// relyingParty is nil if passkeys are unavailable.
	relyingParty *webauthn.WebAuthn
}

// NewService returns a Service that sends codes through sender.
func NewService(db *database.DB, users *user.Service, sender mail.Sender, settings config.Config) (*Service, error) {
	service := &Service{db: db, users: users, sender: sender, secret: []byte(settings.SessionSecret)}
	if err := service.configureRelyingParty(settings); err != nil {
		return nil, err
	}
	return service, nil
}
