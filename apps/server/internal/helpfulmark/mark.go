package helpfulmark

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reply"
	"goodturn/server/internal/reputation"
)

// target is a contribution, or one of its replies if replyID is set. Its row is locked.
type target struct {
	authorID       uuid.UUID
	contributionID uuid.UUID
	replyID        *uuid.UUID
}

// ReleaseUser lowers the helpful counts that include a user's marks, and takes no points. Account
// deletion calls it once, because the cascading delete would leave the counts unchanged.
func ReleaseUser(tx *database.Tx, userID uuid.UUID) error {
	err := contribution.SubtractRows(tx, contribution.HelpfulCounter, tx.Table("helpful_marks").Where("user_id = ?", userID))
	if err != nil {
		return err
	}
	return reply.SubtractMarksOfUser(tx, userID)
}

func insertMark(tx *database.Tx, viewerID uuid.UUID, item target) error {
	if item.authorID == viewerID {
		return apperror.New(apperror.Forbidden, api.ErrorCodeSelfMark, "the viewer is the author of the marked item")
	}
	mark := model.HelpfulMark{ID: uuid.New(), UserID: viewerID, ReplyID: item.replyID, CreatedAt: tx.Now}
	if item.replyID == nil {
		mark.ContributionID = &item.contributionID
	}
	if isInserted, err := tx.InsertIfAbsent(&mark); err != nil || !isInserted {
		return err
	}
	if err := item.adjustHelpfulCount(tx, 1); err != nil {
		return err
	}
	return awardMark(tx, mark, item)
}

// awardMark awards and notifies the item's author. A reply earns points in its contribution's tags.
func awardMark(tx *database.Tx, mark model.HelpfulMark, item target) error {
	query := tx.Select("tags").Where("id = ?", item.contributionID)
	source, err := database.TakeRow[model.Contribution](query, "contribution", item.contributionID)
	if err != nil {
		return err
	}
	points, err := reputation.AwardPoints(tx, reputation.Award{
		UserID:         item.authorID,
		Kind:           api.ReputationEventKindHelpfulMark,
		RefID:          mark.ID,
		ActorID:        &mark.UserID,
		ContributionID: &item.contributionID,
		ReplyID:        item.replyID,
		Tags:           source.Tags,
	})
	if err != nil {
		return err
	}
	return activity.CreateItem(tx, model.Activity{
		UserID:         item.authorID,
		Kind:           api.ActivityKindHelpfulMark,
		RefID:          mark.ID,
		ActorID:        &mark.UserID,
		ContributionID: &item.contributionID,
		ReplyID:        item.replyID,
		Points:         points,
	})
}

func deleteMark(tx *database.Tx, viewerID uuid.UUID, item target) error {
	query := tx.Where("contribution_id = ?", item.contributionID)
	if item.replyID != nil {
		query = tx.Where("reply_id = ?", item.replyID)
	}
	var mark model.HelpfulMark
	result := query.Where("user_id = ?", viewerID).Clauses(clause.Returning{}).Delete(&mark)
	if result.Error != nil {
		return fmt.Errorf("delete helpful mark of user %s in contribution %s: %w", viewerID, item.contributionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if err := item.adjustHelpfulCount(tx, -1); err != nil {
		return err
	}
	if _, err := reputation.ReverseAward(tx, item.authorID, api.ReputationEventKindHelpfulMark, mark.ID); err != nil {
		return err
	}
	return activity.DeleteItems(tx, api.ActivityKindHelpfulMark, mark.ID)
}

func (t target) adjustHelpfulCount(tx *database.Tx, delta int) error {
	if t.replyID != nil {
		return reply.AdjustHelpfulCount(tx, *t.replyID, delta)
	}
	return contribution.AdjustCounter(tx, t.contributionID, contribution.HelpfulCounter, delta)
}
