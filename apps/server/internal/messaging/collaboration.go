package messaging

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
)

// CreateCollaborationThread opens the thread of an accepted opportunity, which skips Requests, and
// returns its id.
func CreateCollaborationThread(tx *database.Tx, opportunityID, posterID, collaboratorID uuid.UUID) (uuid.UUID, error) {
	thread := model.Thread{
		ID: uuid.New(), Kind: api.ThreadKindCollaboration, OpportunityID: &opportunityID,
		LastMessageAt: tx.Now, CreatedAt: tx.Now,
	}
	if err := tx.Create(&thread).Error; err != nil {
		return uuid.Nil, fmt.Errorf("insert thread of opportunity %s: %w", opportunityID, err)
	}
	tx.QueueEvent(buildThreadEnvelope(thread.ID, posterID, collaboratorID))
	return thread.ID, insertMemberPair(tx, thread.ID, posterID, collaboratorID)
}

// insertMemberPair adds both people of a two-person thread, each as the other's inviter.
func insertMemberPair(tx *database.Tx, threadID, firstID, secondID uuid.UUID) error {
	members := []model.ThreadMember{
		{ThreadID: threadID, UserID: firstID, InviterID: &secondID, State: model.ThreadMemberActive, CreatedAt: tx.Now},
		{ThreadID: threadID, UserID: secondID, InviterID: &firstID, State: model.ThreadMemberActive, CreatedAt: tx.Now},
	}
	if err := tx.Create(&members).Error; err != nil {
		return fmt.Errorf("insert members of thread %s: %w", threadID, err)
	}
	return nil
}
