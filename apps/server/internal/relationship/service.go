// Package relationship owns follows and blocks.
package relationship

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/user"
)

// Service implements the follow and block operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// runPairTransaction runs a change between two different users with both rows locked, so that a
// follow cannot outlive a concurrent block and two mutual follows cannot deadlock.
func (s *Service) runPairTransaction(
	ctx context.Context, viewerID, userID uuid.UUID, run func(tx *database.Tx) error,
) error {
	if userID == viewerID {
		return apperror.NewInvalidField("id", api.FieldErrorCodeInvalid)
	}
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if err := user.LockUsers(tx, viewerID, userID); err != nil {
			return err
		}
		return run(tx)
	})
}
