package contribution

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/media"
	"goodturn/server/internal/model"
	"goodturn/server/internal/pagination"
	"goodturn/server/internal/user"
	"goodturn/server/internal/visibility"
)

// contributionRow receives listColumns or detailColumns.
type contributionRow struct {
	model.Contribution
	Author          user.SummaryRow                `gorm:"embedded;embeddedPrefix:author__"`
	Key             pagination.Key                 `gorm:"embedded;embeddedPrefix:key__"`
	Community       visibility.CommunitySummaryRow `gorm:"embedded;embeddedPrefix:communities__"`
	Tier            *api.TierSummary               `gorm:"serializer:json"`
	BuyerFeedback   *api.BuyerFeedback             `gorm:"serializer:json"`
	Poll            *api.Poll                      `gorm:"serializer:json"`
	Challenge       *api.Challenge                 `gorm:"serializer:json"`
	Opportunity     *api.Opportunity               `gorm:"serializer:json"`
	Media           []model.Media                  `gorm:"serializer:json"`
	IsUnlocked      bool
	IsMarkedHelpful bool
	IsSaved         bool
	// CanModerate and IsAuthorFollowed are nil in lists.
	CanModerate      *bool
	IsAuthorFollowed *bool
}

// toContribution converts the row to its API form. It is the only code that copies paid content into
// a response.
func (r *contributionRow) toContribution(viewerID uuid.UUID, now time.Time) api.Contribution {
	item := r.toLockedContribution(now)
	if !r.IsUnlocked {
		return item
	}
	item.IsLocked = false
	item.Body, item.URL = r.Body, r.URL
	for _, mediaID := range r.MediaIDs {
		if record := r.findMedia(&mediaID); record != nil {
			item.Media = append(item.Media, *record)
		}
	}
	for _, step := range r.Steps {
		item.Steps = append(item.Steps, api.GuideStep{Body: step.Body, Media: r.findMedia(step.MediaID)})
	}
	if r.Poll != nil {
		item.Poll = r.buildPoll(viewerID, now)
	}
	return item
}

// toLockedContribution returns the fields that a viewer sees without paid access.
func (r *contributionRow) toLockedContribution(now time.Time) api.Contribution {
	author := r.Author.ToSummary()
	author.IsFollowed = r.IsAuthorFollowed
	return api.Contribution{
		ID:              r.ID,
		Author:          author,
		Type:            r.Type,
		State:           r.GetState(now),
		Title:           r.Title,
		Media:           []api.Media{},
		StepCount:       r.StepCount,
		ReadingMinutes:  r.ReadingMinutes,
		Challenge:       r.Challenge,
		Opportunity:     r.Opportunity,
		Tags:            r.Tags,
		Audience:        r.Audience,
		Community:       r.Community.ToOptionalSummary(),
		Access:          r.Access,
		CoinPrice:       r.CoinPrice,
		Tier:            r.Tier,
		Preview:         r.Preview,
		BuyerFeedback:   r.BuyerFeedback,
		IsLocked:        true,
		AcceptedReplyID: r.AcceptedReplyID,
		HelpfulCount:    r.HelpfulCount,
		ReplyCount:      r.ReplyCount,
		IsMarkedHelpful: r.IsMarkedHelpful,
		IsSaved:         r.IsSaved,
		CanModerate:     r.CanModerate,
		EndsAt:          r.EndsAt,
		EditedAt:        r.EditedAt,
		CreatedAt:       r.CreatedAt,
	}
}

// buildPoll omits the vote counts until the viewer has voted or the poll has closed.
func (r *contributionRow) buildPoll(viewerID uuid.UUID, now time.Time) *api.Poll {
	poll := *r.Poll
	voteCount := lo.SumBy(poll.Options, func(option api.PollOption) int { return lo.FromPtr(option.VoteCount) })
	poll.AreOptionsEditable = r.Author.UserID == viewerID && voteCount == 0
	if poll.VotedOptionID == nil && r.GetState(now) == api.ContributionStatePublished {
		poll.Options = lo.Map(poll.Options, func(option api.PollOption, _ int) api.PollOption {
			return api.PollOption{ID: option.ID, Label: option.Label}
		})
	}
	return &poll
}

func (r *contributionRow) findMedia(mediaID *uuid.UUID) *api.Media {
	for _, row := range r.Media {
		if mediaID != nil && row.ID == *mediaID {
			return new(media.BuildRecord(row))
		}
	}
	return nil
}
