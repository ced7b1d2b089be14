package contribution

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// JoinChallenge adds the viewer to an open challenge. Joining twice changes nothing.
func (s *Service) JoinChallenge(ctx context.Context, viewerID, challengeID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if err := lockOpenContribution(tx, viewerID, challengeID, api.ContributionTypeChallenge); err != nil {
			return err
		}
		participant := model.ChallengeParticipant{ContributionID: challengeID, UserID: viewerID, CreatedAt: tx.Now}
		if isInserted, err := tx.InsertIfAbsent(&participant); err != nil || !isInserted {
			return err
		}
		return AdjustCounter(tx, challengeID, participantCounter, 1)
	})
}

// LeaveChallenge removes the viewer from an open challenge in which they have no entry.
func (s *Service) LeaveChallenge(ctx context.Context, viewerID, challengeID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if err := lockOpenContribution(tx, viewerID, challengeID, api.ContributionTypeChallenge); err != nil {
			return err
		}
		if err := requireNoEntry(tx, challengeID, viewerID); err != nil {
			return err
		}
		result := tx.Where("contribution_id = ? AND user_id = ?", challengeID, viewerID).Delete(&model.ChallengeParticipant{})
		if result.Error != nil {
			return fmt.Errorf("delete participant %s of challenge %s: %w", viewerID, challengeID, result.Error)
		}
		return AdjustCounter(tx, challengeID, participantCounter, -int(result.RowsAffected))
	})
}

// ListChallengeParticipants returns one page of a challenge's participants, in joining order.
func (s *Service) ListChallengeParticipants(
	ctx context.Context, viewerID, challengeID uuid.UUID, request pagination.Request,
) (api.PersonPage, error) {
	db := s.db.WithContext(ctx)
	if _, err := visibility.RequireUnlockedContribution(db, viewerID, challengeID); err != nil {
		return api.PersonPage{}, err
	}
	query := db.Table("users").
		Joins("JOIN challenge_participants AS participant ON participant.user_id = users.id").
		Where("participant.contribution_id = ?", challengeID)
	order := pagination.Order{TimeColumn: "participant.created_at", IDColumn: "participant.user_id", IsAscending: true}
	return user.FetchPersonPage(query, viewerID, request, order)
}

// AuthorizeEntry checks that challenge is an open challenge, and that the user has joined it and has
// no entry. The caller holds the challenge's row lock.
func AuthorizeEntry(tx *database.Tx, challenge model.Contribution, userID uuid.UUID) error {
	if challenge.Type != api.ContributionTypeChallenge {
		return apperror.NewInvalidField("isEntry", api.FieldErrorCodeInvalid)
	}
	if err := RequireOpen(challenge, tx.Now); err != nil {
		return err
	}
	isJoined, err := database.HasRows(
		tx.Table("challenge_participants").Where("contribution_id = ? AND user_id = ?", challenge.ID, userID))
	if err != nil {
		return err
	}
	if !isJoined {
		return apperror.New(apperror.Conflict, api.ErrorCodeParticipationRequired,
			"user %s has not joined challenge %s", userID, challenge.ID)
	}
	return requireNoEntry(tx, challenge.ID, userID)
}

func requireNoEntry(tx *database.Tx, challengeID, userID uuid.UUID) error {
	hasEntry, err := database.HasRows(tx.Table("replies").
		Where("contribution_id = ? AND author_id = ? AND is_entry AND removed_by IS NULL", challengeID, userID))
	if err == nil && hasEntry {
		return apperror.New(apperror.Conflict, api.ErrorCodeEntryExists,
			"user %s has an entry in challenge %s", userID, challengeID)
	}
	return err
}
