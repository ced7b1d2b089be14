package reply

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

type replyRow struct {
	model.Reply
	Author          user.SummaryRow                   `gorm:"embedded;embeddedPrefix:author__"`
	Contribution    visibility.ContributionSummaryRow `gorm:"embedded;embeddedPrefix:contributions__"`
	AuthorTagPoints *api.TagPoints                    `gorm:"serializer:json"`
	IsMarkedHelpful bool
	SortRank        int
}

// replyColumns takes author_tag_points from the contribution's tag in which the author has the most points.
// OFFSET 0 looks up each of those tags; otherwise PostgreSQL reads all of the author's scores.
var replyColumns = `replies.*, ` + user.BuildSummaryColumns("author") + `,
	EXISTS (SELECT FROM helpful_marks WHERE reply_id = replies.id AND user_id = @viewer OFFSET 0) AS is_marked_helpful,
	(
		SELECT json_build_object('tag', tag, 'points', points)
		FROM unnest(contributions.tags) AS topic (tag), LATERAL (
			SELECT points FROM tag_scores WHERE user_id = replies.author_id AND tag = topic.tag AND points > 0 OFFSET 0) AS score
		ORDER BY points DESC, tag LIMIT 1
	) AS author_tag_points`

var (
	conversationOrder = pagination.Order{
		RankColumn: "replies.sort_rank", TimeColumn: "replies.created_at", IDColumn: "replies.id", IsAscending: true,
	}
	newestFirst = pagination.Order{TimeColumn: "replies.created_at", IDColumn: "replies.id"}
)

// ListReplies returns one page of a contribution's replies: the accepted one, then entries by helpful
// marks, then the rest from oldest.
func (s *Service) ListReplies(
	ctx context.Context, viewerID, contributionID uuid.UUID, request pagination.Request,
) (api.ReplyPage, error) {
	db := s.db.WithContext(ctx)
	query := selectVisibleReplies(db, viewerID, replyColumns).Where("replies.contribution_id = ?", contributionID)
	page, err := fetchPage(query, request, conversationOrder)
	// A visible reply implies access to its contribution, so only an empty page needs the check.
	if err == nil && len(page.Items) == 0 {
		_, err = visibility.RequireUnlockedContribution(db, viewerID, contributionID)
	}
	return page, err
}

// ListUserReplies returns one page of a user's replies, newest first, each with its contribution.
func (s *Service) ListUserReplies(
	ctx context.Context, viewerID, userID uuid.UUID, request pagination.Request,
) (api.ReplyPage, error) {
	db := s.db.WithContext(ctx)
	query := selectVisibleReplies(db, viewerID, replyColumns+", "+visibility.ContributionSummaryColumns).
		Where("replies.author_id = ?", userID)
	page, err := fetchPage(query, request, newestFirst)
	if err == nil && len(page.Items) == 0 {
		_, err = visibility.RequireUser(db, viewerID, userID)
	}
	return page, err
}

// loadOwnReply returns a reply by the viewer. The caller has checked access to the contribution.
func loadOwnReply(db *gorm.DB, viewerID, contributionID, replyID uuid.UUID) (api.Reply, error) {
	query := selectReplies(db, viewerID, replyColumns).Where(
		"replies.id = ? AND replies.contribution_id = ? AND replies.author_id = ? AND replies.removed_by IS NULL",
		replyID, contributionID, viewerID)
	row, err := database.TakeRow[replyRow](query, "reply", replyID)
	return row.toReply(), err
}

func selectVisibleReplies(db *gorm.DB, viewerID uuid.UUID, columns string) *gorm.DB {
	return selectReplies(db, viewerID, columns).Where(visibility.ReplyCondition, visibility.BindViewer(viewerID))
}

func selectReplies(db *gorm.DB, viewerID uuid.UUID, columns string) *gorm.DB {
	return db.Table("replies").Select(columns, visibility.BindViewer(viewerID)).
		Joins("JOIN contributions ON contributions.id = replies.contribution_id").
		Joins("JOIN users AS author ON author.id = replies.author_id")
}

func fetchPage(query *gorm.DB, request pagination.Request, order pagination.Order) (api.ReplyPage, error) {
	rows, nextCursor, err := pagination.FetchPage(query, request, order, func(row replyRow) pagination.Key {
		return pagination.Key{Rank: row.SortRank, Time: row.CreatedAt, ID: row.ID}
	})
	items := lo.Map(rows, func(row replyRow, _ int) api.Reply { return row.toReply() })
	return api.ReplyPage{Items: items, NextCursor: nextCursor}, err
}

func (r *replyRow) toReply() api.Reply {
	return api.Reply{
		ID:              r.ID,
		ContributionID:  r.ContributionID,
		Author:          r.Author.ToSummary(),
		AuthorTagPoints: r.AuthorTagPoints,
		Body:            r.Body,
		IsEntry:         r.IsEntry,
		IsAccepted:      r.IsAccepted,
		HelpfulCount:    r.HelpfulCount,
		IsMarkedHelpful: r.IsMarkedHelpful,
		Contribution:    r.Contribution.ToOptionalSummary(),
		EditedAt:        r.EditedAt,
		CreatedAt:       r.CreatedAt,
	}
}
