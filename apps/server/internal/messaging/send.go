package messaging

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
	"goodturn/server/internal/realtime"
	"goodturn/server/internal/visibility"
)

// errNotInserted means that the id is in use, or that the viewer cannot send to the thread.
var errNotInserted = errors.New("message was not inserted")

type insertedRow struct {
	Message      messageRow `gorm:"embedded"`
	RecipientIDs model.UUIDArray
	// ChangedMemberIDs are the members for whom the thread moved into or out of Requests.
	ChangedMemberIDs model.UUIDArray
}

var followsSenderCondition = visibility.BuildFollowerCondition("thread_members.user_id", visibility.Viewer)

// insertStatement authorizes, numbers and stores a message, and selects what its event needs, in
// one round trip. The update of threads serializes the thread's senders.
//
// Replying accepts a request. The first message of a direct thread makes it a request unless the
// recipient follows the sender; a later one makes it active once the recipient does.
var insertStatement = `
	WITH target AS (
		SELECT threads.id, ARRAY(` + recipientsQuery + `) AS recipient_ids
		FROM threads ` + visibility.ThreadMemberJoin + `
		WHERE threads.id = @thread_id AND ` + canSendCondition + `
	), thread AS (
		UPDATE threads SET last_sequence = last_sequence + 1, last_message_at = greatest(last_message_at, @now)
		FROM target WHERE threads.id = target.id
		RETURNING threads.id, kind, last_sequence, last_message_at, recipient_ids
	), inserted AS (
		INSERT INTO messages (id, thread_id, sequence, sender_id, body, media_id, contribution_id, created_at)
		SELECT @id, id, last_sequence, @viewer, @body, @media_id, @contribution_id, last_message_at FROM thread
		RETURNING *
	), changed_members AS (
		UPDATE thread_members
		SET state = CASE WHEN user_id = @viewer OR ` + followsSenderCondition + ` THEN 'active' ELSE 'requested' END
		FROM thread
		WHERE thread_id = thread.id AND CASE
			WHEN user_id = @viewer THEN state <> 'active'
			WHEN kind <> 'direct' THEN false
			WHEN state = 'active' THEN last_sequence = 1
			ELSE ` + followsSenderCondition + ` END
		RETURNING user_id
	)
	SELECT ` + messageColumns + `, thread.recipient_ids, ARRAY(SELECT user_id FROM changed_members) AS changed_member_ids
	FROM thread, inserted AS messages ` + senderJoin

// SendMessage stores a message once per id and delivers it to the thread's members.
func (s *Service) SendMessage(
	ctx context.Context, viewerID, threadID uuid.UUID, input api.MessageInput,
) (api.Message, error) {
	draft := model.Message{
		ID: input.ID, ThreadID: threadID, SenderID: viewerID, Body: strings.TrimSpace(input.Body),
		MediaID: input.MediaID, ContributionID: input.ContributionID, CreatedAt: s.db.Now(),
	}
	if draft.Body == "" && draft.MediaID == nil && draft.ContributionID == nil {
		return api.Message{}, apperror.NewInvalidField("body", api.FieldErrorCodeRequired)
	}
	db := s.db.WithContext(ctx)
	row, err := s.storeMessage(ctx, draft)
	if err != nil {
		return resolveFailedSend(db, draft, err)
	}
	messages, err := hydrateMessages(db, viewerID, []messageRow{row.Message})
	if err != nil {
		// The message has committed, and a retry publishes nothing.
		s.db.Publish(ctx, buildThreadEnvelope(threadID, row.RecipientIDs...))
		return api.Message{}, err
	}
	s.db.Publish(ctx, row.buildEnvelopes(messages[0])...)
	return messages[0], nil
}

// storeMessage opens a transaction only for an image, since BEGIN and COMMIT are two round trips.
func (s *Service) storeMessage(ctx context.Context, draft model.Message) (insertedRow, error) {
	db := s.db.WithContext(ctx)
	if draft.ContributionID != nil {
		if _, err := visibility.RequireContribution(db, draft.SenderID, *draft.ContributionID); err != nil {
			return insertedRow{}, err
		}
	}
	if draft.MediaID == nil {
		return insertMessage(db, draft)
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (insertedRow, error) {
		_, err := media.ReplaceAttachments(tx, media.Attachments{
			Field: "mediaId", UploaderID: draft.SenderID, MediaIDs: media.ToIDs(draft.MediaID),
			ParentType: model.MediaParentMessage, ParentID: draft.ID,
		})
		if err != nil {
			return insertedRow{}, err
		}
		return insertMessage(tx.DB, draft)
	})
}

func insertMessage(db *gorm.DB, draft model.Message) (insertedRow, error) {
	var row insertedRow
	result := db.Raw(insertStatement, visibility.BindViewer(draft.SenderID), map[string]any{
		"id": draft.ID, "thread_id": draft.ThreadID, "body": draft.Body, "media_id": draft.MediaID,
		"contribution_id": draft.ContributionID, "now": draft.CreatedAt,
	}).Find(&row)
	if result.Error != nil && !database.IsUniqueViolation(result.Error, "messages_pkey") {
		return row, fmt.Errorf("insert message %s into thread %s: %w", draft.ID, draft.ThreadID, result.Error)
	}
	if result.RowsAffected == 0 {
		return row, errNotInserted
	}
	return row, nil
}

// resolveFailedSend returns the stored message if draft repeats it, else the reason for sendError.
func resolveFailedSend(db *gorm.DB, draft model.Message, sendError error) (api.Message, error) {
	messages, err := loadMessages(db, draft.SenderID, model.UUIDArray{draft.ID})
	if err != nil {
		return api.Message{}, errors.Join(sendError, err)
	}
	if stored, ok := messages[draft.ID]; ok {
		if stored.Sender.ID != draft.SenderID || stored.ThreadID != draft.ThreadID {
			return api.Message{}, apperror.NewIDConflict("message", draft.ID)
		}
		return stored, nil
	}
	if !errors.Is(sendError, errNotInserted) {
		return api.Message{}, sendError
	}
	if _, err := requireMembership(db, draft.SenderID, draft.ThreadID); err != nil {
		return api.Message{}, err
	}
	return api.Message{}, apperror.New(apperror.Forbidden, api.ErrorCodeBlocked,
		"the other member of thread %s cannot receive the viewer's messages", draft.ThreadID)
}

func (r insertedRow) buildEnvelopes(message api.Message) []realtime.Envelope {
	message.Contribution = nil
	envelopes := []realtime.Envelope{
		{Event: api.MessageEvent{Type: api.MessageEventTypeMessage, Message: message}, UserIDs: r.RecipientIDs},
	}
	if len(r.ChangedMemberIDs) > 0 {
		envelopes = append(envelopes, buildThreadEnvelope(message.ThreadID, r.ChangedMemberIDs...))
	}
	return envelopes
}
