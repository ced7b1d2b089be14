package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// queueFixture adds a public community, of which the author is a member.
type queueFixture struct {
	fixture
	communityID      uuid.UUID
	owner, moderator *apptest.User
}

func newQueueFixture(t *testing.T) queueFixture {
	t.Helper()
	f := queueFixture{fixture: newFixture(t)}
	f.owner = f.server.CreateUser()
	f.communityID = f.owner.CreateCommunity().ID
	f.moderator = f.owner.CreateModerator(f.communityID)
	f.author.JoinCommunity(f.communityID)
	return f
}

func (f queueFixture) publishPost(overrides ...func(*api.ContributionInput)) uuid.UUID {
	return f.author.PublishText(append(overrides, apptest.WithCommunity(f.communityID))...).ID
}

func (f queueFixture) listQueue() []api.Report {
	response := lo.Must(f.moderator.Client.ListCommunityReportsWithResponse(f.t.Context(), f.communityID, nil))
	apptest.RequireSuccess(f.t, response)
	return response.JSON200.Items
}

func TestQueueHoldsOnlyReportsOfCommunityPostsAndReplies(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	postID := f.publishPost()
	expectedIDs := []uuid.UUID{
		f.reportContribution(postID),
		f.reporter.CreateReport(api.ReportTargetTypeReply, f.author.CreateReply(postID).ID),
	}
	f.reportContribution(f.author.PublishText().ID)
	f.reporter.CreateReport(api.ReportTargetTypeCommunity, f.communityID)

	actualIDs := lo.Map(f.listQueue(), func(report api.Report, _ int) uuid.UUID { return report.ID })

	assert.Equal(t, expectedIDs, actualIDs)
	assert.Equal(t, new(2), f.moderator.GetCommunity(f.communityID).OpenReportCount)
}

func TestBlockedModeratorSeesReportedPostInQueue(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	image := f.author.UploadImage()
	f.reportContribution(f.publishPost(apptest.WithBody(reportedText), apptest.WithMedia(image.ID)))

	f.author.Block(f.moderator)

	queue := f.listQueue()
	require.Len(t, queue, 1)
	assert.Equal(t, reportedText, queue[0].Snapshot)
	apptest.RequireSuccess(t, f.moderator.FetchPath(image.URL))
}

func TestReportingDoesNotOpenPaidPostToModerator(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	image := f.author.UploadImage()

	f.moderator.CreateReport(api.ReportTargetTypeContribution, f.publishPost(apptest.WithCoinPrice(5), apptest.WithMedia(image.ID)))

	queue := f.listQueue()
	require.Len(t, queue, 1)
	assert.Equal(t, "A preview", queue[0].Snapshot)
	assert.Empty(t, queue[0].Media)
	assert.Equal(t, http.StatusNotFound, f.moderator.FetchPath(image.URL).StatusCode())
}

func TestReportedModeratorDoesNotSeeDetails(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	f.reportContribution(f.moderator.PublishText(apptest.WithCommunity(f.communityID)).ID)
	f.reportContribution(f.publishPost())

	queue := f.listQueue()

	require.Len(t, queue, 2)
	assert.Nil(t, queue[0].Details)
	assert.NotNil(t, queue[1].Details)
}

func TestModeratorDismissalLeavesReportsOpenForStaff(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	postID := f.publishPost()
	reportIDs := []uuid.UUID{f.reportContribution(postID), f.owner.CreateReport(api.ReportTargetTypeContribution, postID)}

	response := lo.Must(f.moderator.Client.DismissCommunityReportWithResponse(t.Context(), f.communityID, reportIDs[0]))

	apptest.RequireSuccess(t, response)
	assert.Empty(t, f.listQueue())
	assert.Equal(t, reportIDs, f.listReportIDs(api.ReportStateOpen))
}

func TestCommunityOwnerCannotUpholdReport(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)

	response := f.sendDecision(f.owner, f.reportContribution(f.publishPost()), api.ReportDecisionUphold)

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestMemberCannotModerate(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	postID := f.publishPost()
	reportID, client := f.reportContribution(postID), f.author.Client

	for _, response := range []apptest.Response{
		lo.Must(client.ListCommunityReportsWithResponse(t.Context(), f.communityID, nil)),
		lo.Must(client.ListModeratedContributionsWithResponse(t.Context(), f.communityID, nil)),
		lo.Must(client.DismissCommunityReportWithResponse(t.Context(), f.communityID, reportID)),
		lo.Must(client.RemoveCommunityContentWithResponse(t.Context(), f.communityID, newRemoval(postID))),
		lo.Must(client.ListCommunityAuditEntriesWithResponse(t.Context(), f.communityID, nil)),
	} {
		apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestModeratorCannotActOnItemsOfAnotherCommunity(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	postID, otherCommunityID := f.publishPost(), f.reporter.CreateCommunity().ID
	reportID, client := f.reportContribution(postID), f.reporter.Client

	for _, response := range []apptest.Response{
		lo.Must(client.DismissCommunityReportWithResponse(t.Context(), otherCommunityID, reportID)),
		lo.Must(client.RemoveCommunityContentWithResponse(t.Context(), otherCommunityID, newRemoval(postID))),
	} {
		apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
