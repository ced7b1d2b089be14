package live

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
)

// SendMessage posts to the chat, or to the stage as the host or a speaker.
func (s *Service) SendMessage(
	ctx context.Context, viewerID, sessionID uuid.UUID, input api.LiveMessageInput,
) (api.LiveMessage, error) {
	body, err := textinput.TrimRequired("body", input.Body)
	if err != nil {
		return api.LiveMessage{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.LiveMessage, error) {
		access, err := requireRoomAccess(tx.DB, viewerID, sessionID)
		if err != nil {
			return api.LiveMessage{}, err
		}
		draft := model.LiveMessage{
			ID: input.ID, SessionID: sessionID, UserID: viewerID,
			Kind: api.LiveMessageKind(input.Kind), Body: body, CreatedAt: tx.Now,
		}
		message, isRepeated, err := postMessage(tx, draft, nil)
		if err != nil || isRepeated {
			return message, err
		}
		if input.Kind == api.LiveStreamStage && access.getRole(viewerID) == api.LiveRoleViewer {
			return api.LiveMessage{}, apperror.New(apperror.Forbidden, api.ErrorCodeSpeakerRequired,
				"the viewer is not a speaker in Live session %s", sessionID)
		}
		return message, requireState(access.LiveSession, api.LiveStateLive)
	})
}

// DeleteMessage removes a message from a room that the viewer hosts.
func (s *Service) DeleteMessage(ctx context.Context, viewerID, sessionID, messageID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if _, err := lockHostedSession(tx, viewerID, sessionID); err != nil {
			return err
		}
		query := tx.Select("id").Where("id = ? AND session_id = ?", messageID, sessionID)
		if _, err := database.TakeRow[model.LiveMessage](query, "Live message", messageID); err != nil {
			return err
		}
		return RemoveMessage(tx, messageID, model.RemovedByModerator)
	})
}

// postMessage stores draft and queues its event, or returns the stored message if draft repeats it.
// Callers check the room's state afterwards and rely on the rollback, so that a repeated request
// still succeeds after the state has changed.
func postMessage(
	tx *database.Tx, draft model.LiveMessage, gift *api.Gift,
) (message api.LiveMessage, isRepeated bool, err error) {
	if gift != nil {
		draft.GiftID = &gift.ID
	}
	isInserted, err := tx.InsertIfAbsent(&draft)
	if err != nil {
		return message, false, err
	}
	if !isInserted {
		message, err = loadRepeatedMessage(tx, draft)
		return message, true, err
	}
	sender, err := loadActor(tx, draft.UserID)
	if err != nil {
		return message, false, err
	}
	return sender.queueMessageEvent(tx, draft, gift), false, nil
}

func loadRepeatedMessage(tx *database.Tx, draft model.LiveMessage) (api.LiveMessage, error) {
	query := selectMessages(tx.DB).Where("live_messages.id = ?", draft.ID)
	stored, err := database.TakeRow[messageRow](query, "Live message", draft.ID)
	if err != nil {
		return api.LiveMessage{}, err
	}
	if stored.UserID != draft.UserID || stored.SessionID != draft.SessionID || stored.Kind != draft.Kind {
		return api.LiveMessage{}, apperror.NewIDConflict("Live message", draft.ID)
	}
	return stored.toMessage(), nil
}
