package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestSnapshotSurvivesEdit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	post := f.author.PublishText(apptest.WithBody(reportedText))
	reportID := f.reportContribution(post.ID)

	f.author.UpdateContribution(post.ID, api.ContributionUpdate{Body: new("Good morning")})

	assert.Equal(t, reportedText, f.getReport(reportID).Snapshot)
}

func TestSnapshotOfLockedItemHoldsItsWholeText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedTextByType := map[api.ContributionType]string{
		api.ContributionTypeGuide:    "Open the valve.",
		api.ContributionTypePoll:     "Cork\nHemp\nWool",
		api.ContributionTypeResource: "https://example.com/calculator",
	}
	for contributionType, expectedText := range expectedTextByType {
		reportID := f.reportContribution(f.author.Publish(contributionType, apptest.WithCoinPrice(5)).ID)

		assert.Contains(t, f.getReport(reportID).Snapshot, expectedText)
	}
}

func TestStaffSeeMediaOfReportedItemOutsideItsAudience(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	image := f.author.UploadImage()
	f.reporter.Follow(f.author)

	reportID := f.reportContribution(f.author.PublishText(apptest.WithMedia(image.ID), apptest.WithFollowersAudience()).ID)

	assert.Equal(t, []api.Media{image}, f.getReport(reportID).Media)
	apptest.RequireSuccess(t, f.staff.FetchPath(image.URL))
}

func TestReporterHasOneOpenReportPerItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	post, reportIDs := f.author.PublishText(), []uuid.UUID{uuid.New(), uuid.New()}

	statusCounts := apptest.CountStatuses(4, func(index int) apptest.Response {
		return f.sendReport(f.reporter, reportIDs[index%2], api.ReportTargetTypeContribution, post.ID)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 4}, statusCounts)
	assert.Len(t, f.listReportIDs(api.ReportStateOpen), 1)
}

func TestReportIDOfAnotherUserConflicts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	post := f.author.PublishText()

	response := f.sendReport(f.server.CreateUser(), f.reportContribution(post.ID), api.ReportTargetTypeContribution, post.ID)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestReportOfOwnItemIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendReport(f.author, uuid.New(), api.ReportTargetTypeContribution, f.author.PublishText().ID)

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestMessageOfAnotherThreadCannotBeReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := f.author.SendMessage(f.author.OpenDirectThread(f.staff).ID, reportedText)

	response := f.sendReport(f.reporter, uuid.New(), api.ReportTargetTypeMessage, message.ID)

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestNoResponseNamesReporter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	reportID := f.createUpheldReport(api.ReportTargetTypeContribution, f.author.PublishText().ID)

	for _, response := range []apptest.Response{
		f.staff.FetchPath("/staff/reports/" + reportID.String()),
		f.author.FetchPath("/activity"),
		f.author.FetchPath("/users/" + f.author.ID.String() + "/reputation-events"),
	} {
		apptest.RequireSuccess(t, response)
		assert.NotContains(t, string(response.GetBody()), f.reporter.ID.String())
	}
}
