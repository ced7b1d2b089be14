package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

type messageRow struct {
	model.Message
	Sender user.SummaryRow `gorm:"embedded;embeddedPrefix:sender__"`
}

type messageCursor struct {
	Sequence int `json:"s"`
}

const senderJoin = "JOIN users AS sender ON sender.id = messages.sender_id"

var messageColumns = `messages.id, messages.thread_id, messages.sequence, messages.body, messages.media_id,
	messages.contribution_id, messages.created_at, ` + user.BuildSummaryColumns("sender")

// ListMessages returns the messages sent since the viewer joined the thread, newest first.
func (s *Service) ListMessages(
	ctx context.Context, viewerID, threadID uuid.UUID, request pagination.Request,
) (api.MessagePage, error) {
	before, err := pagination.DecodeCursor[messageCursor](request.Cursor)
	if err != nil {
		return api.MessagePage{}, err
	}
	db := s.db.WithContext(ctx)
	// Limiting inside the LATERAL subquery reads one page of the index, whatever the thread's length.
	pageQuery := db.Table("messages").Where(visibility.MessageCondition, visibility.BindViewer(viewerID)).
		Order("messages.sequence DESC").Limit(request.Limit + 1)
	if before != nil {
		// The cast accepts any sequence that a client puts in a cursor.
		pageQuery = pageQuery.Where("messages.sequence < ?::bigint", before.Sequence)
	}
	query := selectViewerThreads(db, viewerID).Select(messageColumns).
		Joins("CROSS JOIN LATERAL (?) AS messages", pageQuery).Joins(senderJoin).
		Where("threads.id = ?", threadID).Order("messages.sequence DESC")
	rows, err := database.FindRows[messageRow](query, request.Limit+1)
	if err != nil {
		return api.MessagePage{}, fmt.Errorf("select messages of thread %s: %w", threadID, err)
	}

	var page api.MessagePage
	switch {
	case len(rows) == 0:
		_, err = requireMembership(db, viewerID, threadID)
	case len(rows) > request.Limit:
		rows = rows[:request.Limit]
		page.NextCursor, err = pagination.EncodeCursor(messageCursor{Sequence: rows[len(rows)-1].Sequence})
	}
	if err != nil {
		return api.MessagePage{}, err
	}
	page.Items, err = hydrateMessages(db, viewerID, rows)
	return page, err
}

// loadMessages returns messages by id. The caller has checked that the viewer can read them.
func loadMessages(db *gorm.DB, viewerID uuid.UUID, messageIDs model.UUIDArray) (map[uuid.UUID]api.Message, error) {
	if len(messageIDs) == 0 {
		return map[uuid.UUID]api.Message{}, nil
	}
	query := db.Table("messages").Select(messageColumns).Joins(senderJoin).Where("messages.id = ANY(?)", messageIDs)
	rows, err := database.FindRows[messageRow](query, len(messageIDs))
	if err != nil {
		return nil, fmt.Errorf("select %d messages: %w", len(messageIDs), err)
	}
	messages, err := hydrateMessages(db, viewerID, rows)
	return lo.KeyBy(messages, func(message api.Message) uuid.UUID { return message.ID }), err
}

// hydrateMessages adds images and shared contributions. It runs no query if rows have neither.
func hydrateMessages(db *gorm.DB, viewerID uuid.UUID, rows []messageRow) ([]api.Message, error) {
	images, err := media.LoadRecords(db, collectIDs(rows, func(row messageRow) *uuid.UUID { return row.MediaID }))
	if err != nil {
		return nil, err
	}
	contributions, err := loadContributionSummaries(db, viewerID,
		collectIDs(rows, func(row messageRow) *uuid.UUID { return row.ContributionID }))
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row messageRow, _ int) api.Message {
		return api.Message{
			ID:             row.ID,
			ThreadID:       row.ThreadID,
			Sequence:       row.Sequence,
			Sender:         row.Sender.ToSummary(),
			Body:           row.Body,
			Media:          findByID(images, row.MediaID),
			ContributionID: row.ContributionID,
			Contribution:   findByID(contributions, row.ContributionID),
			CreatedAt:      row.CreatedAt,
		}
	}), nil
}

// loadContributionSummaries returns the contributions that the viewer can see, by id.
func loadContributionSummaries(
	db *gorm.DB, viewerID uuid.UUID, contributionIDs model.UUIDArray,
) (map[uuid.UUID]api.ContributionSummary, error) {
	type summaryRow struct {
		Summary visibility.ContributionSummaryRow `gorm:"embedded;embeddedPrefix:contributions__"`
	}
	var rows []summaryRow
	if len(contributionIDs) > 0 {
		err := db.Table("contributions").Select(visibility.ContributionSummaryColumns).
			Where("contributions.id = ANY(?)", contributionIDs).
			Where(visibility.ContributionCondition, visibility.BindViewer(viewerID)).Find(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("select %d shared contributions: %w", len(contributionIDs), err)
		}
	}
	return lo.SliceToMap(rows, func(row summaryRow) (uuid.UUID, api.ContributionSummary) {
		return row.Summary.ContributionID, row.Summary.ToSummary()
	}), nil
}
