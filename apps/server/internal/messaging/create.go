package messaging

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// CreateThread opens the direct thread with one person, or creates a named group.
func (s *Service) CreateThread(ctx context.Context, viewerID uuid.UUID, input api.ThreadInput) (api.Thread, error) {
	if slices.Contains(input.MemberIds, viewerID) {
		return api.Thread{}, apperror.NewInvalidField("memberIds", api.FieldErrorCodeInvalid)
	}
	threadID, err := database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (uuid.UUID, error) {
		if len(input.MemberIds) == 1 && input.Name == nil {
			return openDirectThread(tx, input.ID, viewerID, input.MemberIds[0])
		}
		return input.ID, createGroup(tx, input.ID, viewerID, lo.FromPtr(input.Name), input.MemberIds)
	})
	if err != nil {
		return api.Thread{}, err
	}
	return s.GetThread(ctx, viewerID, threadID)
}

// openDirectThread returns the id of the pair's thread, which it creates with newID if there is none.
// The thread is unlisted until its first message, which decides whether it is a request.
func openDirectThread(tx *database.Tx, newID, viewerID, peerID uuid.UUID) (uuid.UUID, error) {
	if _, err := visibility.RequireUser(tx.DB, viewerID, peerID); err != nil {
		return uuid.Nil, err
	}
	memberIDs := []string{viewerID.String(), peerID.String()}
	slices.Sort(memberIDs)
	directKey := strings.Join(memberIDs, ":")

	isInserted, err := tx.InsertIfAbsent(&model.Thread{
		ID: newID, Kind: api.ThreadKindDirect, DirectKey: &directKey, LastMessageAt: tx.Now, CreatedAt: tx.Now,
	})
	if err != nil {
		return uuid.Nil, err
	}
	if isInserted {
		return newID, insertMemberPair(tx, newID, viewerID, peerID)
	}

	var threadIDs []uuid.UUID
	if err := tx.Model(&model.Thread{}).Where("direct_key = ?", directKey).Pluck("id", &threadIDs).Error; err != nil {
		return uuid.Nil, fmt.Errorf("select direct thread %s: %w", directKey, err)
	}
	if len(threadIDs) == 0 {
		return uuid.Nil, apperror.NewIDConflict("thread", newID)
	}
	// A declined request is offered again, so that opening it reveals no read state.
	tx.QueueEvent(buildThreadEnvelope(threadIDs[0], viewerID))
	return threadIDs[0], updateMemberState(tx, threadIDs[0], viewerID, model.ThreadMemberDeclined, model.ThreadMemberRequested)
}
