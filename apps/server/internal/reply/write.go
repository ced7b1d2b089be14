package reply

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/visibility"
)

// CreateReply adds a reply or a challenge entry. Repeating input.ID returns the first result.
func (s *Service) CreateReply(
	ctx context.Context, viewerID, contributionID uuid.UUID, input api.ReplyInput,
) (api.Reply, error) {
	body, err := textinput.TrimRequired("body", input.Body)
	if err != nil {
		return api.Reply{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Reply, error) {
		// The row lock also serializes concurrent retries of one request.
		parent, err := visibility.RequireUnlockedContribution(tx.DB, viewerID, contributionID, database.LockRows)
		if err != nil {
			return api.Reply{}, err
		}
		err = insertReply(tx, parent, model.Reply{
			ID:             input.ID,
			ContributionID: contributionID,
			AuthorID:       viewerID,
			Body:           body,
			IsEntry:        lo.FromPtr(input.IsEntry),
			CreatedAt:      tx.Now,
		})
		// A retry always conflicts with its first request: on the id, the entry or a parent that has closed.
		if apperror.IsKind(err, apperror.Conflict) {
			return loadRetriedReply(tx.DB, viewerID, contributionID, input.ID, err)
		}
		if err != nil {
			return api.Reply{}, err
		}
		return loadOwnReply(tx.DB, viewerID, contributionID, input.ID)
	})
}

// UpdateReply edits the viewer's reply.
func (s *Service) UpdateReply(ctx context.Context, viewerID, replyID uuid.UUID, update api.ReplyUpdate) (api.Reply, error) {
	body, err := textinput.TrimRequired("body", update.Body)
	if err != nil {
		return api.Reply{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Reply, error) {
		row, err := requireOwnReply(tx, viewerID, replyID, database.LockRows)
		if err == nil && row.Body != body {
			err = replaceBody(tx, row, body)
		}
		if err != nil {
			return api.Reply{}, err
		}
		return loadOwnReply(tx.DB, viewerID, row.ContributionID, replyID)
	})
}

func insertReply(tx *database.Tx, parent model.Contribution, row model.Reply) error {
	if err := contribution.RequirePublished(parent); err != nil {
		return err
	}
	if row.IsEntry {
		if err := contribution.AuthorizeEntry(tx, parent, row.AuthorID); err != nil {
			return err
		}
	}
	isInserted, err := tx.InsertIfAbsent(&row)
	if err != nil {
		return err
	}
	if !isInserted {
		return apperror.NewIDConflict("reply", row.ID)
	}
	if err := contribution.AdjustCounter(tx, parent.ID, contribution.ReplyCounter, 1); err != nil {
		return err
	}
	err = activity.CreateItem(tx, model.Activity{
		UserID:         parent.AuthorID,
		Kind:           api.ActivityKindReply,
		RefID:          row.ID,
		ActorID:        &row.AuthorID,
		ContributionID: &parent.ID,
		ReplyID:        &row.ID,
	})
	if err != nil {
		return err
	}
	if err := notifyMentionedUsers(tx, row); err != nil {
		return err
	}
	return reputation.RecordParticipation(tx, row.AuthorID)
}

// loadRetriedReply returns the viewer's reply to the contribution with replyID, or refusal if there is none.
func loadRetriedReply(db *gorm.DB, viewerID, contributionID, replyID uuid.UUID, refusal error) (api.Reply, error) {
	existing, err := loadOwnReply(db, viewerID, contributionID, replyID)
	if apperror.IsKind(err, apperror.NotFound) {
		return api.Reply{}, refusal
	}
	return existing, err
}

func replaceBody(tx *database.Tx, row model.Reply, body string) error {
	row.Body, row.EditedAt = body, &tx.Now
	if err := tx.Select("body", "edited_at").Updates(&row).Error; err != nil {
		return fmt.Errorf("update reply %s: %w", row.ID, err)
	}
	return notifyMentionedUsers(tx, row)
}

func notifyMentionedUsers(tx *database.Tx, row model.Reply) error {
	return contribution.NotifyMentionedUsers(tx, contribution.MentionSource{
		AuthorID: row.AuthorID, ContributionID: row.ContributionID, ReplyID: &row.ID, Body: row.Body,
	})
}

func requireOwnReply(tx *database.Tx, viewerID, replyID uuid.UUID, scopes ...func(*gorm.DB) *gorm.DB) (model.Reply, error) {
	row, err := visibility.RequireReply(tx.DB, viewerID, replyID, scopes...)
	if err == nil && row.AuthorID != viewerID {
		err = apperror.NewForbidden("the viewer is not the author of reply %s", replyID)
	}
	return row, err
}
