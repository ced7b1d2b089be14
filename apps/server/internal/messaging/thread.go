package messaging

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// maxUnreadCount bounds the messages that are scanned for one thread's badge.
const maxUnreadCount = 100

type threadRow struct {
	ID            uuid.UUID
	Kind          api.ThreadKind
	Name          *string
	State         api.ThreadState
	OpportunityID *uuid.UUID
	LastMessageID *uuid.UUID
	LastMessageAt time.Time
	UnreadCount   int
	CanSend       bool
	Inviter       user.SummaryRow `gorm:"embedded;embeddedPrefix:inviter__"`
}

var (
	threadColumns = `threads.id, threads.kind, threads.name, viewer_member.state, threads.opportunity_id,
		threads.last_message_at, ` + canSendCondition + ` AS can_send, ` + user.BuildSummaryColumns("inviter") + `,
		(SELECT messages.id FROM messages WHERE ` + visibility.MessageCondition + `
			ORDER BY messages.sequence DESC LIMIT 1) AS last_message_id,
		(SELECT count(*) FROM (` + unreadMessagesQuery + ` LIMIT ` + strconv.Itoa(maxUnreadCount) + `) AS unread) AS unread_count`

	threadOrder = pagination.Order{TimeColumn: "threads.last_message_at", IDColumn: "threads.id"}

	unreadCountColumns = `count(*) FILTER (WHERE viewer_member.state = 'requested') AS request_count,
		count(*) FILTER (WHERE viewer_member.state = 'active' AND EXISTS (` + unreadMessagesQuery + `)) AS unread_thread_count`
)

// ListThreads returns the viewer's threads in state, most recently active first.
func (s *Service) ListThreads(
	ctx context.Context, viewerID uuid.UUID, state api.ThreadState, request pagination.Request,
) (api.ThreadPage, error) {
	db := s.db.WithContext(ctx)
	query := selectThreadRows(db, viewerID).Where("viewer_member.state = ?", state).
		Where(listedCondition, visibility.BindViewer(viewerID))
	rows, nextCursor, err := pagination.FetchPage(query, request, threadOrder,
		func(row threadRow) pagination.Key { return pagination.Key{Time: row.LastMessageAt, ID: row.ID} })
	if err != nil {
		return api.ThreadPage{}, err
	}
	threads, err := hydrateThreads(db, viewerID, rows)
	return api.ThreadPage{Items: threads, NextCursor: nextCursor}, err
}

// GetThread returns one of the viewer's threads.
func (s *Service) GetThread(ctx context.Context, viewerID, threadID uuid.UUID) (api.Thread, error) {
	db := s.db.WithContext(ctx)
	row, err := database.TakeRow[threadRow](selectThreadRows(db, viewerID).Where("threads.id = ?", threadID), "thread", threadID)
	if err != nil {
		return api.Thread{}, err
	}
	threads, err := hydrateThreads(db, viewerID, []threadRow{row})
	if err != nil {
		return api.Thread{}, err
	}
	return threads[0], nil
}

// GetUnreadCounts counts the viewer's Requests, and the active threads that have an unread message.
func (s *Service) GetUnreadCounts(ctx context.Context, viewerID uuid.UUID) (api.UnreadThreadCounts, error) {
	viewer := visibility.BindViewer(viewerID)
	var counts api.UnreadThreadCounts
	err := selectViewerThreads(s.db.WithContext(ctx), viewerID).
		Select(unreadCountColumns, viewer).Where(listedCondition, viewer).Scan(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count unread threads of user %s: %w", viewerID, err)
	}
	return counts, nil
}

func selectViewerThreads(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("threads").Joins(visibility.ThreadMemberJoin, visibility.BindViewer(viewerID))
}

func selectThreadRows(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return selectViewerThreads(db, viewerID).Select(threadColumns, visibility.BindViewer(viewerID)).
		Joins("LEFT JOIN users AS inviter ON inviter.id = viewer_member.inviter_id AND viewer_member.state = 'requested'")
}
