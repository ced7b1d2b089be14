package seed

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
)

type contributionEntry struct {
	Type        api.ContributionType  `json:"type"`
	Author      string                `json:"author"`
	Age         duration              `json:"age"`
	Duration    duration              `json:"duration"`
	Title       *string               `json:"title"`
	Body        *string               `json:"body"`
	URL         *string               `json:"url"`
	Tags        *[]string             `json:"tags"`
	PollOptions *[]string             `json:"pollOptions"`
	Steps       *[]api.GuideStepInput `json:"steps"`
	// StepImages holds file names by step index.
	StepImages map[int]string `json:"stepImages"`
	Files      []fileEntry    `json:"files"`
	Audience   api.Audience   `json:"audience"`
	Community  string         `json:"community"`
	CoinPrice  *int           `json:"coinPrice"`
	Tier       string         `json:"tier"`
	Preview    *string        `json:"preview"`

	HelpfulCount int      `json:"helpful"`
	Buyers       []string `json:"buyers"`
	SavedBy      []string `json:"savedBy"`
	// Votes holds the voters of each poll option.
	Votes   [][]string    `json:"votes"`
	Replies []replyEntry  `json:"replies"`
	Reports []reportEntry `json:"reports"`
}

type fileEntry struct {
	Name    string `json:"name"`
	Poster  string `json:"poster"`
	AltText string `json:"altText"`
}

func (s *seeder) planContribution(entry contributionEntry) {
	contributionID := uuid.New()
	s.addStep(entry.Age.Duration, func(ctx context.Context) error {
		input := s.buildContributionInput(contributionID, entry)
		if err := s.attachFiles(ctx, &input, entry); err != nil {
			return err
		}
		published, err := s.Contribution.CreateContribution(ctx, s.userIDs[entry.Author], input)
		if err != nil {
			return err
		}
		return s.castVotes(ctx, published, entry.Votes)
	})
	s.planReactions(contributionID, entry)
}

func (s *seeder) buildContributionInput(contributionID uuid.UUID, entry contributionEntry) api.ContributionInput {
	input := api.ContributionInput{
		ID: contributionID, Type: entry.Type, Audience: cmp.Or(entry.Audience, api.AudiencePublic),
		Title: entry.Title, Body: entry.Body, URL: entry.URL, Tags: entry.Tags,
		PollOptions: entry.PollOptions, Steps: entry.Steps, EndsAt: s.getFutureTime(entry.Duration),
		CoinPrice: entry.CoinPrice, Preview: entry.Preview,
	}
	if entry.Community != "" {
		input.Audience, input.CommunityID = api.AudienceCommunity, new(deriveID(entry.Community))
	}
	if entry.CoinPrice != nil {
		input.Access = new(api.AccessCoins)
	}
	if entry.Tier != "" {
		input.Access, input.TierID = new(api.AccessTier), new(deriveID(entry.Tier))
	}
	return input
}

// getFutureTime returns the full hour before delay has passed, or nil for a zero delay.
func (s *seeder) getFutureTime(delay duration) *time.Time {
	if delay.Duration == 0 {
		return nil
	}
	return new(s.db.Now().Add(delay.Duration).Truncate(time.Hour))
}

func (s *seeder) attachFiles(ctx context.Context, input *api.ContributionInput, entry contributionEntry) (err error) {
	authorID := s.userIDs[entry.Author]
	for index, name := range entry.StepImages {
		if (*input.Steps)[index].MediaID, err = s.uploadFile(ctx, authorID, name, nil); err != nil {
			return err
		}
	}
	if len(entry.Files) == 0 {
		return nil
	}

	var mediaIDs []uuid.UUID
	altTexts := api.MediaAltTexts{}
	for _, file := range entry.Files {
		posterID, err := s.uploadFile(ctx, authorID, file.Poster, nil)
		if err != nil {
			return err
		}
		mediaID, err := s.uploadFile(ctx, authorID, file.Name, posterID)
		if err != nil {
			return err
		}
		mediaIDs = append(mediaIDs, *mediaID)
		altTexts[mediaID.String()] = file.AltText
	}
	input.MediaIds, input.MediaAltTexts = &mediaIDs, &altTexts
	return nil
}
