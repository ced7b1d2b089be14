package audit

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
)

var (
	newestOrder  = pagination.Order{TimeColumn: "audit_entries.created_at", IDColumn: "audit_entries.id"}
	entryColumns = "audit_entries.id, audit_entries.action, audit_entries.note, audit_entries.created_at, " +
		user.BuildSummaryColumns("actor") + ", " + user.BuildSummaryColumns("target_user")
)

type entryRow struct {
	ID         uuid.UUID
	Action     api.AuditAction
	Note       *string
	CreatedAt  time.Time
	Actor      user.SummaryRow `gorm:"embedded;embeddedPrefix:actor__"`
	TargetUser user.SummaryRow `gorm:"embedded;embeddedPrefix:target_user__"`
}

// ListCommunityEntries returns one page of a community's log, newest first. The caller authorizes
// the viewer.
func ListCommunityEntries(db *gorm.DB, communityID uuid.UUID, request pagination.Request) (api.AuditEntryPage, error) {
	return fetchPage(db.Where("audit_entries.community_id = ?", communityID), request)
}

// ListStaffEntries is ListCommunityEntries for the staff log.
func ListStaffEntries(db *gorm.DB, request pagination.Request) (api.AuditEntryPage, error) {
	return fetchPage(db.Where("audit_entries.community_id IS NULL"), request)
}

func fetchPage(query *gorm.DB, request pagination.Request) (api.AuditEntryPage, error) {
	query = query.Table("audit_entries").Select(entryColumns).
		Joins("LEFT JOIN users AS actor ON actor.id = audit_entries.actor_id").
		Joins("LEFT JOIN users AS target_user ON target_user.id = audit_entries.target_user_id")
	rows, nextCursor, err := pagination.FetchPage(query, request, newestOrder,
		func(row entryRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	return api.AuditEntryPage{Items: lo.Map(rows, buildEntry), NextCursor: nextCursor}, err
}

func buildEntry(row entryRow, _ int) api.AuditEntry {
	return api.AuditEntry{
		ID:         row.ID,
		Action:     row.Action,
		Actor:      row.Actor.ToOptionalSummary(),
		TargetUser: row.TargetUser.ToOptionalSummary(),
		Note:       row.Note,
		CreatedAt:  row.CreatedAt,
	}
}
