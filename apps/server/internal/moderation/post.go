package moderation

import (
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reply"
)

// postRow is a contribution or a reply: the two targets that both staff and moderators can remove.
type postRow struct {
	AuthorID       uuid.UUID
	ContributionID uuid.UUID
	ReplyID        *uuid.UUID
	CommunityID    *uuid.UUID
	RemovedBy      *model.Remover
}

// lockPost locks the contribution, or the reply's contribution, which every removal locks first.
func lockPost(tx *database.Tx, item target) (postRow, error) {
	if item.Type == api.ReportTargetTypeContribution {
		query := tx.Table("contributions").Scopes(database.LockRows).
			Select("author_id, id AS contribution_id, community_id, removed_by").Where("id = ?", item.ID)
		return database.TakeRow[postRow](query, "contribution", item.ID)
	}
	err := tx.Exec(`SELECT FROM contributions WHERE id = (SELECT contribution_id FROM replies WHERE id = ?)
		FOR NO KEY UPDATE`, item.ID).Error
	if err != nil {
		return postRow{}, fmt.Errorf("lock contribution of reply %s: %w", item.ID, err)
	}
	query := tx.Table("replies").
		Select("replies.author_id, replies.contribution_id, replies.id AS reply_id, contributions.community_id, replies.removed_by").
		Joins("JOIN contributions ON contributions.id = replies.contribution_id").Where("replies.id = ?", item.ID)
	return database.TakeRow[postRow](query, "reply", item.ID)
}

func removePost(tx *database.Tx, item target, remover model.Remover) error {
	if item.Type == api.ReportTargetTypeReply {
		return reply.RemoveReply(tx, item.ID, remover)
	}
	return contribution.RemoveContribution(tx, item.ID, remover)
}

// restorePost reverses a staff removal. If previousRemover is set, that earlier removal applies again.
func restorePost(tx *database.Tx, item target, previousRemover *model.Remover) error {
	restoreItem := contribution.RestoreContribution
	if item.Type == api.ReportTargetTypeReply {
		restoreItem = reply.RestoreReply
	}
	if err := restoreItem(tx, item.ID); err != nil || previousRemover == nil {
		return err
	}
	return removePost(tx, item, *previousRemover)
}
