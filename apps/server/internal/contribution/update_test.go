package contribution_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestEditSetsEditedAtAndKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	expected := author.Publish(api.ContributionTypeGuide, apptest.WithBody("Introduction"), apptest.WithTags("heating"))

	actual := author.UpdateContribution(expected.ID, api.ContributionUpdate{Title: new("New title")})

	require.NotNil(t, actual.EditedAt)
	expected.Title, expected.EditedAt = new("New title"), actual.EditedAt
	assert.Equal(t, expected, actual)
}

func TestEditWithUnchangedValuesDoesNotSetEditedAt(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	item := author.Publish(api.ContributionTypeResource)

	edited := author.UpdateContribution(item.ID,
		api.ContributionUpdate{Title: new(""), Body: item.Body, URL: item.URL, Tags: &item.Tags})

	assert.Nil(t, edited.EditedAt)
}

func TestEmptyStringClearsOptionalText(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	question := author.PublishQuestion(apptest.WithBody("Details"))

	edited := author.UpdateContribution(question.ID, api.ContributionUpdate{Body: new("")})

	assert.Nil(t, edited.Body)
}

func TestEditCannotClearRequiredText(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	response := sendUpdate(t, author, author.PublishQuestion().ID, api.ContributionUpdate{Title: new("")})

	apptest.AssertFieldError(t, response, "title", api.FieldErrorCodeRequired)
}

func TestOnlyAuthorEditsOrDeletes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	item, otherUser := server.CreateUser().PublishText(), server.CreateUser()

	for _, response := range []apptest.Response{
		sendUpdate(t, otherUser, item.ID, api.ContributionUpdate{Body: new("Changed")}),
		lo.Must(otherUser.Client.DeleteContributionWithResponse(t.Context(), item.ID)),
	} {
		apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestClearingOpportunityTagsStoresItsSkills(t *testing.T) {
	t.Parallel()
	poster := apptest.NewServer(t).CreateUser()
	item := poster.PublishOpportunity(func(input *api.OpportunityInput) {
		input.Skills, input.Tags = []string{"plumbing"}, &[]string{"heating"}
	})

	edited := poster.UpdateContribution(item.ID, api.ContributionUpdate{Tags: &[]string{}})

	assert.Equal(t, []string{"plumbing"}, edited.Tags)
}
