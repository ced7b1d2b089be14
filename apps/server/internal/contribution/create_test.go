package contribution_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestCreateTrimsTextAndNormalizesTags(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	item := author.PublishText(apptest.WithBody("  Seal first.\n"), apptest.WithTags("#C++", " Diseño", "c++"))

	assert.Equal(t, new("Seal first."), item.Body)
	assert.Equal(t, []string{"c++", "diseño"}, item.Tags)
}

func TestHTMLIsReturnedAsUnchangedText(t *testing.T) {
	t.Parallel()
	const expectedBody = `<script>alert(1)</script> [link](javascript:alert(1))`

	item := apptest.NewServer(t).CreateUser().PublishText(apptest.WithBody(expectedBody))

	assert.Equal(t, new(expectedBody), item.Body)
}

func TestReadingMinutesIncludeStepsAndRoundUp(t *testing.T) {
	t.Parallel()
	words := strings.Repeat("word ", 150)

	guide := apptest.NewServer(t).CreateUser().
		Publish(api.ContributionTypeGuide, apptest.WithBody(words), withSteps(api.GuideStepInput{Body: words}))

	assert.Equal(t, 2, guide.ReadingMinutes)
}

func TestConcurrentRetriesCreateOneContribution(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	input := author.NewContributionInput(api.ContributionTypePoll)

	statusCounts := apptest.CountStatuses(8, func(int) apptest.Response { return sendCreate(t, author, input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	assert.Len(t, listByAuthor(t, author, author), 1)
}

func TestRetryAfterEndsAtReturnsFirstResult(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	input := author.NewContributionInput(api.ContributionTypeChallenge)
	firstResponse := sendCreate(t, author, input)
	server.Clock.Advance(apptest.OpenDuration)

	response := sendCreate(t, author, input)

	apptest.RequireSuccess(t, response)
	assert.Equal(t, firstResponse.JSON201.CreatedAt, response.JSON201.CreatedAt)
}

func TestCreateWithAnotherAuthorsIDConflicts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	input := author.NewContributionInput(api.ContributionTypeText)
	apptest.RequireSuccess(t, sendCreate(t, author, input))

	response := sendCreate(t, server.CreateUser(), input)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestNonMemberCannotPublishToCommunity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	community, author := server.CreateUser().CreateCommunity(), server.CreateUser()

	response := sendCreate(t, author, author.NewContributionInput(api.ContributionTypeText, apptest.WithCommunity(community.ID)))

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeMembershipRequired)
}

func TestActiveWeekIsAwardedOnceAtThirdContribution(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()

	actualScores := lo.Times(4, func(int) int { return author.PublishText().Author.Reputation })

	assert.Equal(t, []int{0, 0, 3, 3}, actualScores)
}
