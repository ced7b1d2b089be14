package share_test

import (
	"net/http"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func fetchHTML(t *testing.T, server *apptest.Server, path string, expectedStatus int) string {
	t.Helper()
	response := server.FetchPath(path)
	require.Equal(t, expectedStatus, response.StatusCode())
	require.Equal(t, "text/html; charset=utf-8", response.Header.Get("Content-Type"))
	return string(response.GetBody())
}

func TestContributionPageHasOpenGraphTagsAndAppLink(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	photo := author.UploadImage()
	path := "/c/" + author.PublishText(apptest.WithMedia(photo.ID), apptest.WithBody("A cork wall.")).ID.String()

	html := fetchHTML(t, server, path, http.StatusOK)

	assert.Contains(t, html, `property="og:title" content="A post by Test Member"`)
	assert.Contains(t, html, `property="og:description" content="A cork wall."`)
	assert.Contains(t, html, `property="og:url" content="https://goodturn.example.com`+path+`"`)
	assert.Contains(t, html, `property="og:image" content="https://goodturn.example.com`+*photo.MediumURL+`"`)
	assert.Contains(t, html, `href="goodturn:/`+path+`">Open in Goodturn`)
}

func TestContributionPageShowsContentOfEachType(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()

	for contributionType, expectedText := range map[api.ContributionType]string{
		api.ContributionTypeText:      "Seal the gaps",
		api.ContributionTypeQuestion:  "How do I size a heat pump?",
		api.ContributionTypePoll:      "Hemp",
		api.ContributionTypeGuide:     "<p>Open the valve.</p>",
		api.ContributionTypeResource:  `href="https://example.com/calculator"`,
		api.ContributionTypeChallenge: "Repair one thing",
	} {
		path := "/c/" + author.Publish(contributionType).ID.String()

		assert.Contains(t, fetchHTML(t, server, path, http.StatusOK), expectedText)
	}
}

func TestDescriptionIsTruncatedAtCodePointBoundary(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	item := server.CreateUser().PublishText(apptest.WithBody(strings.Repeat("é", 500)))

	html := fetchHTML(t, server, "/c/"+item.ID.String(), http.StatusOK)

	assert.True(t, utf8.ValidString(html))
	assert.Contains(t, html, `content="`+strings.Repeat("é", 197)+`..."`)
}

func TestPaidContributionPageShowsPreviewOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	creator := server.CreateCreator()
	photo := creator.UploadImage()
	item := creator.PublishText(apptest.WithMedia(photo.ID), apptest.WithBody("Paid body"), apptest.WithCoinPrice(5))

	html := fetchHTML(t, server, "/c/"+item.ID.String(), http.StatusOK)

	assert.Contains(t, html, *item.Preview)
	assert.NotContains(t, html, "Paid body")
	assert.NotContains(t, html, photo.ID.String())
}

func TestHiddenContributionPageEqualsPageOfUnknownID(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	deletedItem := author.PublishText()
	author.DeleteContribution(deletedItem.ID)
	unknownID := uuid.NewString()
	unknownHTML := fetchHTML(t, server, "/c/"+unknownID, http.StatusNotFound)
	require.Contains(t, unknownHTML, "goodturn://c/"+unknownID)

	for _, item := range []api.Contribution{
		deletedItem,
		author.PublishText(apptest.WithFollowersAudience()),
		author.PublishText(apptest.WithCommunity(author.CreateCommunity(apptest.MakePrivate).ID)),
	} {
		actualHTML := fetchHTML(t, server, "/c/"+item.ID.String(), http.StatusNotFound)

		assert.Equal(t, strings.ReplaceAll(unknownHTML, unknownID, item.ID.String()), actualHTML)
	}
}

func TestContributionPageIgnoresBearerToken(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).CreateUser()
	item := author.PublishText(apptest.WithFollowersAudience())

	assert.Equal(t, http.StatusNotFound, author.FetchPath("/c/"+item.ID.String()).StatusCode())
}

func TestProfilePageShowsPublicFieldsOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser(func(profile *api.ProfileInput) {
		profile.Handle, profile.DisplayName, profile.Bio = "ana_build", "Ana", new("I repair old houses.")
	})

	html := fetchHTML(t, server, "/u/Ana_Build", http.StatusOK)

	assert.Contains(t, html, `property="og:title" content="Ana (@ana_build)"`)
	assert.Contains(t, html, "I repair old houses.")
	assert.Contains(t, html, `href="goodturn://u/ana_build"`)
	assert.NotContains(t, html, member.Email)
}

func TestProfilePageOfUnknownHandleIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	// An account that is not onboarded has the empty handle, to which "@" normalizes.
	server.SignIn("new@example.com")

	fetchHTML(t, server, "/u/nobody", http.StatusNotFound)
	fetchHTML(t, server, "/u/@", http.StatusNotFound)
}

func TestHTMLAndScriptURLsInFieldsStayInert(t *testing.T) {
	t.Parallel()
	const markup = `"><script>alert(1)</script>`
	server := apptest.NewServer(t)
	author := server.CreateUser(func(profile *api.ProfileInput) {
		profile.DisplayName, profile.Bio, profile.Tags = markup, new(markup), []string{markup}
	})
	guide := author.Publish(api.ContributionTypeGuide, apptest.WithBody(markup), apptest.WithTags(markup),
		func(input *api.ContributionInput) {
			input.Title = new(markup)
			input.Steps = &api.GuideStepInputs{{Body: markup}, {Body: "[link](javascript:alert(1)) <javascript:alert(1)>"}}
		})

	for _, path := range []string{"/c/" + guide.ID.String(), "/u/" + author.Handle} {
		html := fetchHTML(t, server, path, http.StatusOK)

		assert.Contains(t, html, "&lt;script&gt;")
		assert.NotContains(t, html, "<script")
		assert.NotContains(t, html, `="javascript:`)
	}
}

func TestCommunityPageShowsPublicCommunity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	community := server.CreateUser().CreateCommunity(func(input *api.CommunityInput) { input.Name = "Bees & <Wasps>" })

	html := fetchHTML(t, server, "/g/"+community.ID.String(), http.StatusOK)

	assert.Contains(t, html, `<h1 dir="auto">Bees &amp; &lt;Wasps&gt;</h1>`)
}

func TestCommunityPageHidesPrivateCommunity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	community := server.CreateUser().CreateCommunity(apptest.MakePrivate)

	html := fetchHTML(t, server, "/g/"+community.ID.String(), http.StatusNotFound)

	assert.NotContains(t, html, community.Name)
}

func TestLiveSessionPageShowsPublicSession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	session := server.CreateUser().StartLive(func(input *api.LiveSessionInput) { input.Title = "Solar clinic" })

	html := fetchHTML(t, server, "/l/"+session.ID.String(), http.StatusOK)

	assert.Contains(t, html, `<h1 dir="auto">Solar clinic</h1>`)
}

func TestLiveSessionPageHidesSessionForFollowers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	session := server.CreateUser().StartLive(func(input *api.LiveSessionInput) { input.Audience = api.AudienceFollowers })

	html := fetchHTML(t, server, "/l/"+session.ID.String(), http.StatusNotFound)

	assert.NotContains(t, html, session.Title)
}
