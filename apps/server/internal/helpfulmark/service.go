// Package helpfulmark owns helpful marks on contributions and replies.
package helpfulmark

import (
	"context"

	"github.com/google/uuid"

	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/visibility"
)

// Service implements the helpful mark operations. Repeating one changes nothing.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// MarkContributionHelpful adds the viewer's mark to a contribution to which they have full access.
func (s *Service) MarkContributionHelpful(ctx context.Context, viewerID, contributionID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		row, err := visibility.RequireUnlockedContribution(tx.DB, viewerID, contributionID, database.LockRows)
		if err != nil {
			return err
		}
		if err := contribution.RequirePublished(row); err != nil {
			return err
		}
		return insertMark(tx, viewerID, target{authorID: row.AuthorID, contributionID: contributionID})
	})
}

// UnmarkContributionHelpful removes the viewer's mark from a contribution, even if it has become locked.
func (s *Service) UnmarkContributionHelpful(ctx context.Context, viewerID, contributionID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		row, err := visibility.RequireContribution(tx.DB, viewerID, contributionID, database.LockRows)
		if err != nil {
			return err
		}
		return deleteMark(tx, viewerID, target{authorID: row.AuthorID, contributionID: contributionID})
	})
}

// MarkReplyHelpful adds the viewer's mark to a reply.
func (s *Service) MarkReplyHelpful(ctx context.Context, viewerID, replyID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		item, err := lockReplyTarget(tx, viewerID, replyID)
		if err != nil {
			return err
		}
		return insertMark(tx, viewerID, item)
	})
}

// UnmarkReplyHelpful removes the viewer's mark from a reply.
func (s *Service) UnmarkReplyHelpful(ctx context.Context, viewerID, replyID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		item, err := lockReplyTarget(tx, viewerID, replyID)
		if err != nil {
			return err
		}
		return deleteMark(tx, viewerID, item)
	})
}

func lockReplyTarget(tx *database.Tx, viewerID, replyID uuid.UUID) (target, error) {
	row, err := visibility.RequireReply(tx.DB, viewerID, replyID, database.LockRows)
	return target{authorID: row.AuthorID, contributionID: row.ContributionID, replyID: &replyID}, err
}
