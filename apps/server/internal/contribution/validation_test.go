package contribution_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestMissingRequiredFieldIsRefused(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	omissions := map[string]inputOverride{
		"title":       func(input *api.ContributionInput) { input.Title = nil },
		"body":        apptest.WithBody(" \n"),
		"url":         withURL(""),
		"mediaIds":    func(input *api.ContributionInput) { input.MediaIds = &api.MediaIds{} },
		"pollOptions": func(input *api.ContributionInput) { input.PollOptions = nil },
		"steps":       func(input *api.ContributionInput) { input.Steps = nil },
		"endsAt":      func(input *api.ContributionInput) { input.EndsAt = nil },
	}
	for contributionType, fields := range map[api.ContributionType][]string{
		api.ContributionTypeText:      {"body"},
		api.ContributionTypeMedia:     {"mediaIds"},
		api.ContributionTypeQuestion:  {"title"},
		api.ContributionTypePoll:      {"title", "pollOptions", "endsAt"},
		api.ContributionTypeGuide:     {"title", "steps"},
		api.ContributionTypeResource:  {"url", "body"},
		api.ContributionTypeChallenge: {"body", "endsAt"},
	} {
		for _, field := range fields {
			t.Run(string(contributionType)+"/"+field, func(t *testing.T) {
				response := sendCreate(t, author, author.NewContributionInput(contributionType, omissions[field]))

				apptest.AssertFieldError(t, response, field, api.FieldErrorCodeRequired)
			})
		}
	}
}

func TestFieldOfAnotherTypeIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	image := author.UploadImage()
	for field, override := range map[string]inputOverride{
		"url":         withURL("example.com"),
		"pollOptions": withPollOptions("Yes", "No"),
		"steps":       withSteps(api.GuideStepInput{Body: "Step"}),
		"endsAt":      withEndsAt(server.Clock.Now().Add(time.Hour)),
		"mediaIds":    func(input *api.ContributionInput) { input.MediaIds = &api.MediaIds{image.ID} },
		"mediaAltTexts": func(input *api.ContributionInput) {
			input.MediaAltTexts = &api.MediaAltTexts{image.ID.String(): "A valve"}
		},
	} {
		t.Run(field, func(t *testing.T) {
			response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypeText, override))

			apptest.AssertFieldError(t, response, field, api.FieldErrorCodeInvalid)
		})
	}
}

func TestOpportunityTypeIsRefused(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypeOpportunity))

	apptest.AssertFieldError(t, response, "type", api.FieldErrorCodeInvalid)
}

func TestBlankStepErrorNamesItsIndex(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	steps := withSteps(api.GuideStepInput{Body: "Step"}, api.GuideStepInput{Body: " "})

	response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypeGuide, steps))

	apptest.AssertFieldError(t, response, "steps.1.body", api.FieldErrorCodeRequired)
}

func TestEndsAtOutOfRangeIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	for expectedCode, endsAt := range map[api.FieldErrorCode]time.Time{
		api.FieldErrorCodeInPast:  server.Clock.Now().Add(-time.Second),
		api.FieldErrorCodeInvalid: lo.Must(time.Parse(time.RFC3339, "9999-12-31T23:00:00-10:00")),
	} {
		response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypePoll, withEndsAt(endsAt)))

		apptest.AssertFieldError(t, response, "endsAt", expectedCode)
	}
}

func TestResourceURLIsNormalized(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	for inputURL, expectedURL := range map[string]string{
		"example.com/page":                   "https://example.com/page",
		"example.com:8443/a":                 "https://example.com:8443/a",
		"//example.com":                      "https://example.com",
		"example.com/?next=http://a.example": "https://example.com/?next=http://a.example",
		"HTTP://example.com/Café#Top":        "http://example.com/Café#Top",
	} {
		assert.Equal(t, expectedURL, *author.Publish(api.ContributionTypeResource, withURL(inputURL)).URL)
	}
}

func TestResourceURLThatIsNotHTTPIsRefused(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	for _, inputURL := range []string{
		"javascript:alert(1)", "JavaScript://example.com/%0Aalert(1)", "javascript:1", "data:text/html,a",
		"mailto:ana@example.com", "ftp://example.com", "https://", "https://example.com@example.org", "example.com/a b",
	} {
		t.Run(inputURL, func(t *testing.T) {
			response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypeResource, withURL(inputURL)))

			apptest.AssertFieldError(t, response, "url", api.FieldErrorCodeInvalid)
		})
	}
}
