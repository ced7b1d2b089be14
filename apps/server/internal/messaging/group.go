package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/visibility"
)

const maxGroupMemberCount = 50

// inviteStatement adds the users that the viewer can see. Only the viewer's followers skip Requests.
var inviteStatement = `
	INSERT INTO thread_members (thread_id, user_id, inviter_id, joined_sequence, created_at, state)
	SELECT threads.id, users.id, @viewer, threads.last_sequence, @now,
		CASE WHEN users.id = @viewer OR ` + visibility.BuildFollowerCondition("users.id", visibility.Viewer) + `
			THEN 'active' ELSE 'requested' END
	FROM threads, users
	WHERE threads.id = @thread_id AND users.id = ANY(@user_ids) AND ` + visibility.UserCondition

// RenameThread renames a group.
func (s *Service) RenameThread(ctx context.Context, viewerID, threadID uuid.UUID, name string) (api.Thread, error) {
	name, err := textinput.TrimRequired("name", name)
	if err != nil {
		return api.Thread{}, err
	}
	return s.updateGroup(ctx, viewerID, threadID, func(tx *database.Tx) error {
		if err := tx.Model(&model.Thread{}).Where("id = ?", threadID).Update("name", name).Error; err != nil {
			return fmt.Errorf("rename thread %s: %w", threadID, err)
		}
		return queueThreadEvent(tx, threadID)
	})
}

// AddMembers invites people to a group. It ignores those who are already in it.
func (s *Service) AddMembers(ctx context.Context, viewerID, threadID uuid.UUID, userIDs []uuid.UUID) (api.Thread, error) {
	return s.updateGroup(ctx, viewerID, threadID, func(tx *database.Tx) error {
		return inviteUsers(tx, threadID, viewerID, userIDs)
	})
}

// updateGroup is updateThread for an action that only a group's active members can take.
func (s *Service) updateGroup(
	ctx context.Context, viewerID, threadID uuid.UUID, update func(*database.Tx) error,
) (api.Thread, error) {
	return s.updateThread(ctx, viewerID, threadID, func(tx *database.Tx, current membership) error {
		if current.Kind != api.ThreadKindGroup {
			return apperror.NewInvalidState("thread %s is not a group", threadID)
		}
		if current.State != model.ThreadMemberActive {
			return apperror.NewForbidden("the viewer has not accepted thread %s", threadID)
		}
		return update(tx)
	})
}

func createGroup(tx *database.Tx, threadID, viewerID uuid.UUID, name string, userIDs []uuid.UUID) error {
	name, err := textinput.TrimRequired("name", name)
	if err != nil {
		return err
	}
	isInserted, err := tx.InsertIfAbsent(&model.Thread{
		ID: threadID, Kind: api.ThreadKindGroup, Name: &name, LastMessageAt: tx.Now, CreatedAt: tx.Now,
	})
	if err != nil {
		return err
	}
	if isInserted {
		return inviteUsers(tx, threadID, viewerID, append([]uuid.UUID{viewerID}, userIDs...))
	}
	isCreator, err := database.HasRows(tx.Table("thread_members").
		Where("thread_id = ? AND user_id = ? AND inviter_id = user_id", threadID, viewerID))
	if err == nil && !isCreator {
		return apperror.NewIDConflict("thread", threadID)
	}
	return err
}

// inviteUsers adds users to a locked group. Their history starts at the next message.
func inviteUsers(tx *database.Tx, threadID, viewerID uuid.UUID, userIDs []uuid.UUID) error {
	memberIDs, err := listMemberIDs(tx, threadID)
	if err != nil {
		return err
	}
	inviteeIDs := lo.Without(lo.Uniq(userIDs), memberIDs...)
	if len(memberIDs)+len(inviteeIDs) > maxGroupMemberCount {
		return apperror.New(apperror.Conflict, api.ErrorCodeGroupFull,
			"thread %s would exceed %d members", threadID, maxGroupMemberCount)
	}
	result := tx.Exec(inviteStatement, visibility.BindViewer(viewerID),
		map[string]any{"thread_id": threadID, "user_ids": model.UUIDArray(inviteeIDs), "now": tx.Now})
	if result.Error != nil {
		return fmt.Errorf("insert %d members into thread %s: %w", len(inviteeIDs), threadID, result.Error)
	}
	if int(result.RowsAffected) != len(inviteeIDs) {
		return apperror.NewNotFound("user", "in memberIds")
	}
	tx.QueueEvent(buildThreadEnvelope(threadID, append(memberIDs, inviteeIDs...)...))
	return nil
}
