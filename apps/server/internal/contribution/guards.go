package contribution

import (
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// RequireType refuses an action that exists only for contributions of expectedType.
func RequireType(row model.Contribution, expectedType api.ContributionType) error {
	if row.Type != expectedType {
		return apperror.NewInvalidState("contribution %s has type %s, expected %s", row.ID, row.Type, expectedType)
	}
	return nil
}

// RequirePublished refuses a removed contribution, which is read-only for its buyers.
func RequirePublished(row model.Contribution) error {
	return requirePublishedState(row.ID, row.State)
}

// RequireOpen is RequirePublished that also refuses a contribution whose endsAt has been reached.
func RequireOpen(row model.Contribution, now time.Time) error {
	return requirePublishedState(row.ID, row.GetState(now))
}

func requirePublishedState(contributionID uuid.UUID, state api.ContributionState) error {
	if state != api.ContributionStatePublished {
		return apperror.New(apperror.Conflict, api.ErrorCodeContributionClosed, "contribution %s is %s", contributionID, state)
	}
	return nil
}

// LockOwnContribution locks a contribution that the viewer wrote.
func LockOwnContribution(tx *database.Tx, viewerID, contributionID uuid.UUID) (model.Contribution, error) {
	visible, err := visibility.RequireContribution(tx.DB, viewerID, contributionID, database.LockRows)
	if err == nil && visible.AuthorID != viewerID {
		err = apperror.NewForbidden("the viewer is not the author of contribution %s", contributionID)
	}
	return visible.Contribution, err
}

// lockOpenContribution locks an open contribution of expectedType to which the viewer has full access.
func lockOpenContribution(tx *database.Tx, viewerID, contributionID uuid.UUID, expectedType api.ContributionType) error {
	row, err := visibility.RequireUnlockedContribution(tx.DB, viewerID, contributionID, database.LockRows)
	if err != nil {
		return err
	}
	if err := RequireType(row, expectedType); err != nil {
		return err
	}
	return RequireOpen(row, tx.Now)
}
