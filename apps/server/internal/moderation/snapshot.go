package moderation

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/live"
	"goodturn/server/internal/messaging"
	"goodturn/server/internal/model"
	"goodturn/server/internal/visibility"
)

// targetSnapshot is what a report records about its target.
type targetSnapshot struct {
	// UserID is the author, sender or owner.
	UserID         uuid.UUID
	ContributionID *uuid.UUID
	CommunityID    *uuid.UUID
	Text           string
}

// snapshotLoaders refuse a target that the reporter could not see even without blocks.
var snapshotLoaders = map[api.ReportTargetType]func(db *gorm.DB, reporterID, targetID uuid.UUID) (targetSnapshot, error){
	api.ReportTargetTypeContribution: loadContributionSnapshot,
	api.ReportTargetTypeReply:        loadReplySnapshot,
	api.ReportTargetTypeUser:         loadUserSnapshot,
	api.ReportTargetTypeCommunity:    loadCommunitySnapshot,
	api.ReportTargetTypeMessage:      loadMessageSnapshot,
	api.ReportTargetTypeLiveMessage:  loadLiveMessageSnapshot,
}

func loadContributionSnapshot(db *gorm.DB, reporterID, contributionID uuid.UUID) (targetSnapshot, error) {
	query := db.Where("id = ?", contributionID).Where(visibility.ReportableCondition, visibility.BindViewer(reporterID))
	row, err := database.TakeRow[model.Contribution](query, "contribution", contributionID)
	if apperror.IsKind(err, apperror.NotFound) {
		return targetSnapshot{}, visibility.ExplainHiddenContribution(db, reporterID, contributionID)
	}
	if err != nil {
		return targetSnapshot{}, err
	}
	var optionLabels []string
	err = db.Table("poll_options").Where("contribution_id = ?", contributionID).Order("position").Pluck("label", &optionLabels).Error
	if err != nil {
		return targetSnapshot{}, fmt.Errorf("select poll options: %w", err)
	}
	stepBodies := lo.Map(row.Steps, func(step model.GuideStep, _ int) string { return step.Body })
	text := joinParagraphs(lo.FromPtr(row.Title), lo.FromPtr(row.Preview), lo.FromPtr(row.Body),
		joinParagraphs(stepBodies...), strings.Join(optionLabels, "\n"), lo.FromPtr(row.URL), formatTags(row.Tags))
	return targetSnapshot{UserID: row.AuthorID, ContributionID: &row.ID, CommunityID: row.CommunityID, Text: text}, nil
}

func loadReplySnapshot(db *gorm.DB, reporterID, replyID uuid.UUID) (targetSnapshot, error) {
	query := db.Table("replies").
		Select("replies.author_id AS user_id, replies.contribution_id, contributions.community_id, replies.body AS text").
		Joins("JOIN contributions ON contributions.id = replies.contribution_id").
		Where("replies.id = ? AND replies.removed_by IS NULL", replyID).
		Where(visibility.ReportableCondition+" AND "+visibility.UnlockedCondition, visibility.BindViewer(reporterID))
	return database.TakeRow[targetSnapshot](query, "reply", replyID)
}

func loadUserSnapshot(db *gorm.DB, _, userID uuid.UUID) (targetSnapshot, error) {
	row, err := database.TakeRow[model.User](db.Where("id = ? AND handle <> ''", userID), "user", userID)
	return targetSnapshot{UserID: row.ID, Text: joinParagraphs(row.DisplayName, "@"+row.Handle, row.Bio, formatTags(row.Tags))}, err
}

// loadCommunitySnapshot leaves CommunityID nil, which keeps the report out of the community's own queue.
func loadCommunitySnapshot(db *gorm.DB, _, communityID uuid.UUID) (targetSnapshot, error) {
	row, err := database.TakeRow[model.Community](db.Where("id = ? AND NOT is_removed", communityID), "community", communityID)
	text := joinParagraphs(row.Name, row.Description, strings.Join(row.Rules, "\n"), formatTags(row.Tags))
	return targetSnapshot{UserID: row.OwnerID, Text: text}, err
}

func loadMessageSnapshot(db *gorm.DB, reporterID, messageID uuid.UUID) (targetSnapshot, error) {
	message, err := messaging.LoadReportedMessage(db, reporterID, messageID)
	return targetSnapshot{UserID: message.SenderID, Text: message.Body}, err
}

func loadLiveMessageSnapshot(db *gorm.DB, reporterID, messageID uuid.UUID) (targetSnapshot, error) {
	message, err := live.LoadReportedMessage(db, reporterID, messageID)
	return targetSnapshot{UserID: message.UserID, Text: message.Body}, err
}

func joinParagraphs(paragraphs ...string) string {
	return strings.Join(lo.Compact(paragraphs), "\n\n")
}

func formatTags(tags []string) string {
	return strings.Join(lo.Map(tags, func(tag string, _ int) string { return "#" + tag }), " ")
}
