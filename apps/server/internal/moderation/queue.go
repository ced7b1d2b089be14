package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/audit"
	"goodturn/server/internal/community"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/textinput"
	"goodturn/server/internal/visibility"
)

// lockedTextColumn stops a moderator from reading a paid post for free by reporting it.
var lockedTextColumn = `(
	SELECT concat_ws(E'\n\n', contributions.title, contributions.preview) FROM contributions
	WHERE reports.target_type = 'contribution' AND contributions.id = reports.target_id
		AND NOT ` + visibility.UnlockedCondition + `) AS locked_text`

var removalActions = map[api.ReportTargetType]api.AuditAction{
	api.ReportTargetTypeContribution: api.AuditActionPostRemoved,
	api.ReportTargetTypeReply:        api.AuditActionReplyRemoved,
}

// ListCommunityReports returns a community's moderation queue, oldest first, regardless of blocks.
func (s *Service) ListCommunityReports(
	ctx context.Context, viewerID, communityID uuid.UUID, request pagination.Request,
) (api.ReportPage, error) {
	db := s.db.WithContext(ctx)
	if err := visibility.RequireModerator(db, viewerID, communityID); err != nil {
		return api.ReportPage{}, err
	}
	query := selectReports(db).Select(reportColumns+", "+lockedTextColumn, visibility.BindViewer(viewerID)).
		Where("reports.community_id = ?", communityID).Where(community.QueuedReportCondition)
	page, err := fetchReportPage(db, query, api.ReportStateOpen, request)
	for index, report := range page.Items {
		// The reporter's own words could identify them to a reported moderator.
		if report.TargetUser.ID == viewerID {
			page.Items[index].Details = nil
		}
	}
	return page, err
}

// ListModeratedContributions returns a community's published posts, newest first, regardless of blocks.
func (s *Service) ListModeratedContributions(
	ctx context.Context, viewerID, communityID uuid.UUID, request pagination.Request,
) (api.ContributionPage, error) {
	db := s.db.WithContext(ctx)
	if err := visibility.RequireModerator(db, viewerID, communityID); err != nil {
		return api.ContributionPage{}, err
	}
	return contribution.FetchModeratedPage(db, viewerID, communityID, request)
}

// DismissCommunityReport takes every report of one item off the queue. They stay open for staff.
func (s *Service) DismissCommunityReport(ctx context.Context, viewerID, communityID, reportID uuid.UUID) error {
	return s.runModeratorAction(ctx, viewerID, communityID, func(tx *database.Tx) error {
		report, err := lockReport(tx, reportID)
		switch {
		case err != nil:
			return err
		case report.CommunityID == nil || *report.CommunityID != communityID:
			return apperror.NewNotFound("report", reportID)
		case report.State != api.ReportStateOpen || report.ModeratedAt != nil:
			return nil
		}
		if err := dequeueReports(tx, getTarget(report)); err != nil {
			return err
		}
		return audit.RecordAction(tx, model.AuditEntry{
			ActorID:      &viewerID,
			CommunityID:  &communityID,
			Action:       api.AuditActionReportDismissed,
			TargetID:     &reportID,
			TargetUserID: &report.TargetUserID,
		})
	})
}

// RemoveCommunityContent removes a community's post, or a reply to one, and takes its reports off
// the queue.
func (s *Service) RemoveCommunityContent(ctx context.Context, viewerID, communityID uuid.UUID, input api.RemovalInput) error {
	if !lo.HasKey(removalActions, input.TargetType) {
		return apperror.NewInvalidField("targetType", api.FieldErrorCodeInvalid)
	}
	item := target{Type: input.TargetType, ID: input.TargetID}
	return s.runModeratorAction(ctx, viewerID, communityID, func(tx *database.Tx) error {
		if err := lockTarget(tx, item); err != nil {
			return err
		}
		post, err := lockPost(tx, item)
		if err != nil {
			return err
		}
		if post.CommunityID == nil || *post.CommunityID != communityID {
			return apperror.NewNotFound(string(item.Type), item.ID)
		}
		if err := dequeueReports(tx, item); err != nil || post.RemovedBy != nil {
			return err
		}
		return removeAsModerator(tx, viewerID, item, post, textinput.TrimOptional(input.Note))
	})
}

// ListCommunityAuditEntries returns the actions of a community's moderators, newest first.
func (s *Service) ListCommunityAuditEntries(
	ctx context.Context, viewerID, communityID uuid.UUID, request pagination.Request,
) (api.AuditEntryPage, error) {
	db := s.db.WithContext(ctx)
	if err := visibility.RequireModerator(db, viewerID, communityID); err != nil {
		return api.AuditEntryPage{}, err
	}
	return audit.ListCommunityEntries(db, communityID, request)
}

func (s *Service) runModeratorAction(ctx context.Context, viewerID, communityID uuid.UUID, runAction func(*database.Tx) error) error {
	err := s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		if err := visibility.RequireModerator(tx.DB, viewerID, communityID); err != nil {
			return err
		}
		return runAction(tx)
	})
	if err != nil {
		return fmt.Errorf("moderate community %s: %w", communityID, err)
	}
	return nil
}

func removeAsModerator(tx *database.Tx, moderatorID uuid.UUID, item target, post postRow, note *string) error {
	err := audit.RecordAction(tx, model.AuditEntry{
		ActorID:      &moderatorID,
		CommunityID:  post.CommunityID,
		Action:       removalActions[item.Type],
		TargetID:     &item.ID,
		TargetUserID: &post.AuthorID,
		Note:         note,
	})
	if err != nil {
		return err
	}
	// Moderators who remove their own post lose its points, as any author does.
	if post.AuthorID == moderatorID {
		return removePost(tx, item, model.RemovedByAuthor)
	}
	if err := removePost(tx, item, model.RemovedByModerator); err != nil {
		return err
	}
	return activity.CreateItem(tx, model.Activity{
		UserID:         post.AuthorID,
		Kind:           api.ActivityKindPostRemoved,
		RefID:          *post.CommunityID,
		ContributionID: &post.ContributionID,
		ReplyID:        post.ReplyID,
		CommunityID:    post.CommunityID,
		Note:           note,
	})
}

func dequeueReports(tx *database.Tx, item target) error {
	err := selectTargetReports(tx, item, api.ReportStateOpen).Where("moderated_at IS NULL").Update("moderated_at", tx.Now).Error
	if err != nil {
		return fmt.Errorf("dequeue reports of %s %s: %w", item.Type, item.ID, err)
	}
	return nil
}
