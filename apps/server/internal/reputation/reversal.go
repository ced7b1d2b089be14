package reputation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
)

// ReverseAward appends the exact opposite of the user's active award of kind for refID. It returns
// the points of the reversal, which are 0 if no such award is active.
func ReverseAward(tx *database.Tx, userID uuid.UUID, kind api.ReputationEventKind, refID uuid.UUID) (int, error) {
	if err := user.LockUsers(tx, userID); err != nil {
		return 0, err
	}
	return appendInverseEvents(tx, selectActiveAwards(tx).Scopes(filterAward(userID, kind, refID)), buildReversal)
}

// eventInverter returns the event that undoes its argument.
type eventInverter func(model.ReputationEvent) model.ReputationEvent

// appendInverseEvents undoes each event of query and returns the sum of the appended points. The
// caller holds the lock on each event's user.
func appendInverseEvents(tx *database.Tx, query *gorm.DB, invertEvent eventInverter) (int, error) {
	var events []model.ReputationEvent
	if err := query.Find(&events).Error; err != nil {
		return 0, fmt.Errorf("select reputation events to undo: %w", err)
	}
	totalPoints := 0
	for _, event := range events {
		inverse := invertEvent(event)
		if err := appendEvent(tx, inverse); err != nil {
			return 0, err
		}
		totalPoints += inverse.Points
	}
	return totalPoints, nil
}

func buildReversal(award model.ReputationEvent) model.ReputationEvent {
	reversal := award
	reversal.Points, reversal.ReversedEventID, reversal.RestoredEventID = -award.Points, &award.ID, nil
	return reversal
}
