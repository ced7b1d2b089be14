package reply

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/activity"
	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/contribution"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// AcceptReply accepts a reply to the viewer's question. The reply accepted before loses its points.
func (s *Service) AcceptReply(ctx context.Context, viewerID, questionID uuid.UUID, input api.AcceptedReplyInput) error {
	return s.db.RunTransaction(ctx, func(tx *database.Tx) error {
		question, err := contribution.LockOwnContribution(tx, viewerID, questionID)
		if err != nil {
			return err
		}
		if err := contribution.RequireType(question, api.ContributionTypeQuestion); err != nil {
			return err
		}
		answer, err := visibility.RequireReply(tx.DB, viewerID, input.ReplyID, database.LockRows)
		switch {
		case err != nil:
			return err
		case answer.ContributionID != questionID:
			return apperror.NewNotFound("reply", answer.ID)
		case answer.IsAccepted:
			return nil
		}
		if err := revokePreviousAcceptance(tx, answer); err != nil {
			return err
		}
		if err := setAccepted(tx, answer.ID, true); err != nil {
			return err
		}
		if err := contribution.SetAcceptedReply(tx, questionID, &answer.ID); err != nil {
			return err
		}
		return awardAnswer(tx, question, answer)
	})
}

// revokePreviousAcceptance undoes the acceptance that answer replaces, if there is one.
func revokePreviousAcceptance(tx *database.Tx, answer model.Reply) error {
	query := tx.Scopes(database.LockRows).Select("id", "author_id").
		Where("contribution_id = ? AND is_accepted", answer.ContributionID)
	previous, err := database.TakeRow[model.Reply](query, "accepted reply of contribution", answer.ContributionID)
	if apperror.IsKind(err, apperror.NotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := user.LockUsers(tx, previous.AuthorID, answer.AuthorID); err != nil {
		return err
	}
	if _, err := reputation.ReverseAward(tx, previous.AuthorID, api.ReputationEventKindAcceptedAnswer, previous.ID); err != nil {
		return err
	}
	if err := activity.DeleteItems(tx, api.ActivityKindAcceptedAnswer, previous.ID); err != nil {
		return err
	}
	return setAccepted(tx, previous.ID, false)
}

func setAccepted(tx *database.Tx, replyID uuid.UUID, isAccepted bool) error {
	if err := tx.Model(&model.Reply{ID: replyID}).Update("is_accepted", isAccepted).Error; err != nil {
		return fmt.Errorf("set is_accepted of reply %s to %t: %w", replyID, isAccepted, err)
	}
	return nil
}

// awardAnswer awards and notifies the answer's author. Both calls skip the question's own author.
func awardAnswer(tx *database.Tx, question model.Contribution, answer model.Reply) error {
	points, err := reputation.AwardPoints(tx, reputation.Award{
		UserID:         answer.AuthorID,
		Kind:           api.ReputationEventKindAcceptedAnswer,
		RefID:          answer.ID,
		ActorID:        &question.AuthorID,
		ContributionID: &answer.ContributionID,
		ReplyID:        &answer.ID,
		Tags:           question.Tags,
	})
	if err != nil {
		return err
	}
	return activity.CreateItem(tx, model.Activity{
		UserID:         answer.AuthorID,
		Kind:           api.ActivityKindAcceptedAnswer,
		RefID:          answer.ID,
		ActorID:        &question.AuthorID,
		ContributionID: &answer.ContributionID,
		ReplyID:        &answer.ID,
		Points:         points,
	})
}
