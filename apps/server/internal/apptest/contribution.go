package apptest

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// OpenDuration is how long the polls and challenges of NewContributionInput stay open.
const OpenDuration = 24 * time.Hour

// NewContributionInput returns a public, free input with the required fields of contributionType,
// except the mediaIds of a media contribution. Each override may change it.
func (u *User) NewContributionInput(
	contributionType api.ContributionType, overrides ...func(*api.ContributionInput),
) api.ContributionInput {
	input := api.ContributionInput{ID: uuid.New(), Type: contributionType, Audience: api.AudiencePublic}
	endsAt := u.server.Clock.Now().Add(OpenDuration)
	switch contributionType {
	case api.ContributionTypeQuestion:
		input.Title = new("How do I size a heat pump?")
	case api.ContributionTypePoll:
		input.Title, input.EndsAt = new("Which insulation do you use?"), &endsAt
		input.PollOptions = &api.PollOptionLabels{"Cork", "Hemp", "Wool"}
	case api.ContributionTypeGuide:
		input.Title = new("Bleed a radiator")
		input.Steps = &api.GuideStepInputs{{Body: "Turn the heating off."}, {Body: "Open the valve."}}
	case api.ContributionTypeResource:
		input.URL, input.Body = new("https://example.com/calculator"), new("A heat loss calculator.")
	case api.ContributionTypeChallenge:
		input.Body, input.EndsAt = new("Repair one thing this week."), &endsAt
	default:
		input.Body = new("Seal the gaps before you add insulation.")
	}
	for _, override := range overrides {
		override(&input)
	}
	return input
}

// WithBody is an override that sets the body.
func WithBody(body string) func(*api.ContributionInput) {
	return func(input *api.ContributionInput) { input.Body = &body }
}

// WithTags is an override that sets the tags.
func WithTags(tags ...string) func(*api.ContributionInput) {
	return func(input *api.ContributionInput) { input.Tags = &tags }
}

// WithMedia is an override that makes the input a media contribution.
func WithMedia(mediaIDs ...uuid.UUID) func(*api.ContributionInput) {
	return func(input *api.ContributionInput) { input.Type, input.MediaIds = api.ContributionTypeMedia, &mediaIDs }
}

// WithFollowersAudience is an override that publishes to the author's followers.
func WithFollowersAudience() func(*api.ContributionInput) {
	return func(input *api.ContributionInput) { input.Audience = api.AudienceFollowers }
}

// WithCommunity is an override that publishes to a community.
func WithCommunity(communityID uuid.UUID) func(*api.ContributionInput) {
	return func(input *api.ContributionInput) {
		input.Audience, input.CommunityID = api.AudienceCommunity, &communityID
	}
}

// Publish publishes the result of NewContributionInput.
func (u *User) Publish(contributionType api.ContributionType, overrides ...func(*api.ContributionInput)) api.Contribution {
	u.t.Helper()
	input := u.NewContributionInput(contributionType, overrides...)
	response := lo.Must(u.Client.CreateContributionWithResponse(u.t.Context(), input))
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// PublishText publishes a text contribution.
func (u *User) PublishText(overrides ...func(*api.ContributionInput)) api.Contribution {
	u.t.Helper()
	return u.Publish(api.ContributionTypeText, overrides...)
}

// PublishQuestion publishes a question.
func (u *User) PublishQuestion(overrides ...func(*api.ContributionInput)) api.Contribution {
	u.t.Helper()
	return u.Publish(api.ContributionTypeQuestion, overrides...)
}

// GetContribution returns a contribution as the user sees it.
func (u *User) GetContribution(contributionID uuid.UUID) api.Contribution {
	u.t.Helper()
	response := lo.Must(u.Client.GetContributionWithResponse(u.t.Context(), contributionID))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// UpdateContribution edits the user's contribution.
func (u *User) UpdateContribution(contributionID uuid.UUID, update api.ContributionUpdate) api.Contribution {
	u.t.Helper()
	response := lo.Must(u.Client.UpdateContributionWithResponse(u.t.Context(), contributionID, update))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// DeleteContribution deletes the user's contribution.
func (u *User) DeleteContribution(contributionID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.DeleteContributionWithResponse(u.t.Context(), contributionID)))
}

// SaveContribution adds a contribution to the user's Saved list.
func (u *User) SaveContribution(contributionID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.SaveContributionWithResponse(u.t.Context(), contributionID)))
}

// CastVote votes for the option at optionIndex and returns the results.
func (u *User) CastVote(poll api.Contribution, optionIndex int) api.Poll {
	u.t.Helper()
	vote := api.VoteInput{OptionID: poll.Poll.Options[optionIndex].ID}
	response := lo.Must(u.Client.CastVoteWithResponse(u.t.Context(), poll.ID, vote))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// JoinChallenge adds the user to a challenge.
func (u *User) JoinChallenge(challengeID uuid.UUID) {
	u.t.Helper()
	RequireSuccess(u.t, lo.Must(u.Client.JoinChallengeWithResponse(u.t.Context(), challengeID)))
}
