package contribution

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/textinput"
)

// CastVote records the viewer's one vote and returns the poll with its results.
func (s *Service) CastVote(ctx context.Context, viewerID, pollID uuid.UUID, input api.VoteInput) (api.Poll, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Poll, error) {
		if err := lockOpenContribution(tx, viewerID, pollID, api.ContributionTypePoll); err != nil {
			return api.Poll{}, err
		}
		if err := insertVote(tx, model.PollVote{ContributionID: pollID, UserID: viewerID, OptionID: input.OptionID}); err != nil {
			return api.Poll{}, err
		}
		detail, err := LoadDetail(tx.DB, viewerID, pollID)
		return lo.FromPtr(detail.Poll), err
	})
}

func insertVote(tx *database.Tx, vote model.PollVote) error {
	result := tx.Model(&model.PollOption{}).Where("id = ? AND contribution_id = ?", vote.OptionID, vote.ContributionID).
		Update("vote_count", gorm.Expr("vote_count + 1"))
	if result.Error != nil {
		return fmt.Errorf("count vote for poll option %s: %w", vote.OptionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewInvalidField("optionId", api.FieldErrorCodeInvalid)
	}
	isInserted, err := tx.InsertIfAbsent(&vote)
	if err == nil && !isInserted {
		return apperror.New(apperror.Conflict, api.ErrorCodeAlreadyVoted,
			"the viewer has already voted in poll %s", vote.ContributionID)
	}
	return err
}

func (r *revision) applyPollLabels(inputs *api.PollOptionLabels) error {
	if inputs == nil {
		return nil
	}
	r.pollLabels = nil
	for index, input := range *inputs {
		field := fmt.Sprintf("pollOptions.%d", index)
		label, err := textinput.TrimRequired(field, input)
		if err != nil {
			return err
		}
		if slices.ContainsFunc(r.pollLabels, func(other string) bool { return strings.EqualFold(other, label) }) {
			return apperror.NewInvalidField(field, api.FieldErrorCodeDuplicate)
		}
		r.pollLabels = append(r.pollLabels, label)
	}
	return nil
}

func loadPollLabels(tx *database.Tx, pollID uuid.UUID) ([]string, error) {
	var labels []string
	err := tx.Model(&model.PollOption{}).Where("contribution_id = ?", pollID).Order("position").Pluck("label", &labels).Error
	if err != nil {
		return nil, fmt.Errorf("select options of poll %s: %w", pollID, err)
	}
	return labels, nil
}

// replacePollOptions refuses a poll that has votes. The caller holds the poll's row lock, which
// serializes it with CastVote.
func replacePollOptions(tx *database.Tx, pollID uuid.UUID, labels []string) error {
	hasVotes, err := database.HasRows(tx.Table("poll_votes").Where("contribution_id = ?", pollID))
	if err != nil {
		return err
	}
	if hasVotes {
		return apperror.New(apperror.Conflict, api.ErrorCodePollHasVotes, "poll %s has votes, so pollOptions is fixed", pollID)
	}
	if err := deletePollOptions(tx, pollID); err != nil {
		return err
	}
	options := lo.Map(labels, func(label string, index int) model.PollOption {
		return model.PollOption{ID: uuid.New(), ContributionID: pollID, Position: index, Label: label}
	})
	if err := tx.Create(&options).Error; err != nil {
		return fmt.Errorf("insert options of poll %s: %w", pollID, err)
	}
	return nil
}

func deletePollOptions(tx *database.Tx, pollID uuid.UUID) error {
	if err := tx.Where("contribution_id = ?", pollID).Delete(&model.PollOption{}).Error; err != nil {
		return fmt.Errorf("delete options of poll %s: %w", pollID, err)
	}
	return nil
}
