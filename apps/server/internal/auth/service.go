// Package auth signs users in with e-mail codes or passkeys, and owns their sessions.
package auth

import (
	"goodturn/server/internal/config"
	"goodturn/server/internal/database"
	"goodturn/server/internal/mail"
	"goodturn/server/internal/user"
)

// Service implements sign-in and session operations.
type Service struct {
	db     *database.DB
	users  *user.Service
	sender mail.Sender
	secret []byte
}

// NewService returns a Service that sends codes through sender.
func NewService(db *database.DB, users *user.Service, sender mail.Sender, settings config.Config) *Service {
	return &Service{db: db, users: users, sender: sender, secret: []byte(settings.SessionSecret)}
}
