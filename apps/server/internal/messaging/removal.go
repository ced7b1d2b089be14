package messaging

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/database"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
)

// RemoveUserFromThreads takes a user out of every thread before the account is deleted. The user's
// messages are deleted with the users row.
func RemoveUserFromThreads(tx *database.Tx, userID uuid.UUID) error {
	var threadIDs []uuid.UUID
	err := tx.Model(&model.Thread{}).Scopes(database.LockRows).
		Where("id IN (SELECT thread_id FROM thread_members WHERE user_id = ?)", userID).
		Order("id").Pluck("id", &threadIDs).Error
	if err != nil {
		return fmt.Errorf("lock threads of user %s: %w", userID, err)
	}
	// direct_key contains the user's id.
	err = tx.Exec("UPDATE threads SET direct_key = id WHERE kind = 'direct' AND id = ANY(?)", model.UUIDArray(threadIDs)).Error
	if err != nil {
		return fmt.Errorf("anonymize direct threads of user %s: %w", userID, err)
	}
	for _, threadID := range threadIDs {
		if err := deleteMember(tx, threadID, userID); err != nil {
			return err
		}
	}
	return deleteSentRequests(tx, userID)
}

// deleteSentRequests deletes the direct threads that the sender started and their recipients have not
// accepted. They hold only the sender's messages, so they would stay in Requests with no content.
func deleteSentRequests(tx *database.Tx, senderID uuid.UUID) error {
	var recipients []model.ThreadMember
	err := tx.Joins("JOIN threads ON threads.id = thread_members.thread_id AND threads.kind = 'direct'").
		Where("thread_members.inviter_id = ? AND thread_members.state <> 'active'", senderID).Find(&recipients).Error
	if err != nil {
		return fmt.Errorf("select requests of user %s: %w", senderID, err)
	}
	for _, recipient := range recipients {
		if err := deleteMember(tx, recipient.ThreadID, recipient.UserID); err != nil {
			return err
		}
	}
	return nil
}

// deleteMember deletes a member of a locked thread, and the thread with its last member.
func deleteMember(tx *database.Tx, threadID, userID uuid.UUID) error {
	if err := queueThreadEvent(tx, threadID); err != nil {
		return err
	}
	if err := tx.Where("thread_id = ? AND user_id = ?", threadID, userID).Delete(&model.ThreadMember{}).Error; err != nil {
		return fmt.Errorf("delete member %s of thread %s: %w", userID, threadID, err)
	}
	hasMembers, err := database.HasRows(tx.Table("thread_members").Where("thread_id = ?", threadID))
	if err != nil || hasMembers {
		return err
	}
	return deleteThread(tx, threadID)
}

func deleteThread(tx *database.Tx, threadID uuid.UUID) error {
	var messageIDs []uuid.UUID
	err := tx.Model(&model.Message{}).Where("thread_id = ? AND media_id IS NOT NULL", threadID).Pluck("id", &messageIDs).Error
	if err != nil {
		return fmt.Errorf("select image messages of thread %s: %w", threadID, err)
	}
	for _, messageID := range messageIDs {
		if err := media.DetachAll(tx, model.MediaParentMessage, messageID); err != nil {
			return err
		}
	}
	if err := tx.Where("id = ?", threadID).Delete(&model.Thread{}).Error; err != nil {
		return fmt.Errorf("delete thread %s: %w", threadID, err)
	}
	return nil
}
