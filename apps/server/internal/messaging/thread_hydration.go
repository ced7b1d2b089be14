package messaging

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

type memberRow struct {
	ThreadID     uuid.UUID
	ReadSequence int
	User         user.SummaryRow `gorm:"embedded;embeddedPrefix:users__"`
}

// memberColumns withholds the read position before Accept and across a block.
var memberColumns = `thread_members.thread_id, ` + user.BuildSummaryColumns("users") + `,
	CASE WHEN thread_members.state = 'active' AND ` + visibility.BuildUnblockedCondition(visibility.Viewer, "users.id") + `
		THEN thread_members.read_sequence ELSE 0 END AS read_sequence`

// hydrateThreads adds members, last messages and opportunities, with one query for each.
func hydrateThreads(db *gorm.DB, viewerID uuid.UUID, rows []threadRow) ([]api.Thread, error) {
	members, err := loadMembers(db, viewerID, collectIDs(rows, func(row threadRow) *uuid.UUID { return &row.ID }))
	if err != nil {
		return nil, err
	}
	messages, err := loadMessages(db, viewerID, collectIDs(rows, func(row threadRow) *uuid.UUID { return row.LastMessageID }))
	if err != nil {
		return nil, err
	}
	opportunities, err := loadOpportunities(db, viewerID,
		collectIDs(rows, func(row threadRow) *uuid.UUID { return row.OpportunityID }))
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row threadRow, _ int) api.Thread {
		return api.Thread{
			ID:            row.ID,
			Kind:          row.Kind,
			Name:          row.Name,
			State:         row.State,
			Members:       lo.CoalesceSliceOrEmpty(members[row.ID]),
			Inviter:       row.Inviter.ToOptionalSummary(),
			Opportunity:   findByID(opportunities, row.OpportunityID),
			LastMessage:   findByID(messages, row.LastMessageID),
			UnreadCount:   row.UnreadCount,
			CanSend:       row.CanSend,
			LastMessageAt: row.LastMessageAt,
		}
	}), nil
}

// loadMembers returns the members other than the viewer, by thread id.
func loadMembers(db *gorm.DB, viewerID uuid.UUID, threadIDs model.UUIDArray) (map[uuid.UUID][]api.ThreadMember, error) {
	if len(threadIDs) == 0 {
		return map[uuid.UUID][]api.ThreadMember{}, nil
	}
	query := db.Table("thread_members").Select(memberColumns, visibility.BindViewer(viewerID)).
		Joins("JOIN users ON users.id = thread_members.user_id").
		Where("thread_members.thread_id = ANY(?) AND thread_members.user_id <> ?", threadIDs, viewerID).
		Order("thread_members.created_at, thread_members.user_id")
	rows, err := database.FindRows[memberRow](query, len(threadIDs))
	if err != nil {
		return nil, fmt.Errorf("select members of %d threads: %w", len(threadIDs), err)
	}
	return lo.GroupByMap(rows, func(row memberRow) (uuid.UUID, api.ThreadMember) {
		return row.ThreadID, api.ThreadMember{User: row.User.ToSummary(), ReadSequence: row.ReadSequence}
	}), nil
}

// loadOpportunities returns the opportunities that the viewer can still see, by id.
func loadOpportunities(
	db *gorm.DB, viewerID uuid.UUID, opportunityIDs model.UUIDArray,
) (map[uuid.UUID]api.ThreadOpportunity, error) {
	var rows []api.ThreadOpportunity
	if len(opportunityIDs) > 0 {
		err := db.Table("opportunities").Select("opportunities.contribution_id, opportunities.state, contributions.title").
			Joins("JOIN contributions ON contributions.id = opportunities.contribution_id").
			Where("opportunities.contribution_id = ANY(?)", opportunityIDs).
			Where(visibility.ContributionCondition, visibility.BindViewer(viewerID)).Find(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("select %d opportunities of threads: %w", len(opportunityIDs), err)
		}
	}
	return lo.KeyBy(rows, func(row api.ThreadOpportunity) uuid.UUID { return row.ContributionID }), nil
}

// collectIDs returns the ids that getID finds in rows, without the nil ones.
func collectIDs[Row any](rows []Row, getID func(Row) *uuid.UUID) model.UUIDArray {
	return lo.FilterMap(rows, func(row Row, _ int) (uuid.UUID, bool) {
		id := getID(row)
		return lo.FromPtr(id), id != nil
	})
}

// findByID returns nil if id is nil or is not a key of values.
func findByID[Value any](values map[uuid.UUID]Value, id *uuid.UUID) *Value {
	if id == nil {
		return nil
	}
	if value, ok := values[*id]; ok {
		return &value
	}
	return nil
}
