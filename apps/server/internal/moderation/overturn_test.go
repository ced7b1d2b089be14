package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestOverturningRestoresPointsThatItemEarned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reply := f.author.CreateReply(f.reporter.PublishQuestion().ID)
	f.reporter.AcceptReply(reply)
	f.reporter.MarkReplyHelpful(reply.ID)
	reportID := f.createUpheldReport(api.ReportTargetTypeReply, reply.ID)
	require.Equal(t, -30, f.author.GetAccount().Reputation)

	f.staff.DecideReport(reportID, api.ReportDecisionOverturn)

	assert.Equal(t, 17, f.author.GetAccount().Reputation)
}

func TestOverturningRestoresCreatorStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reportID := f.createUpheldReport(api.ReportTargetTypeContribution, f.author.PublishText().ID)

	f.staff.DecideReport(reportID, api.ReportDecisionOverturn)

	assert.Equal(t, api.CreatorStatusEligible, f.author.GetAccount().CreatorStatus)
}

func TestSuspensionLastsUntilEveryUpheldReportIsOverturned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	firstReportID := f.createUpheldReport(api.ReportTargetTypeContribution, f.author.PublishText().ID)
	secondReportID := f.createUpheldReport(api.ReportTargetTypeContribution, f.author.PublishText().ID)

	f.staff.DecideReport(firstReportID, api.ReportDecisionOverturn)
	assert.Equal(t, api.CreatorStatusSuspended, f.author.GetAccount().CreatorStatus)

	f.staff.DecideReport(secondReportID, api.ReportDecisionOverturn)
	assert.Equal(t, api.CreatorStatusEligible, f.author.GetAccount().CreatorStatus)
}

func TestOverturningAnyReportOfItemReversesPenaltyOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reportIDs := f.reportTwice()
	f.staff.DecideReport(reportIDs[0], api.ReportDecisionUphold)

	f.staff.DecideReport(reportIDs[1], api.ReportDecisionOverturn)

	assert.ElementsMatch(t, reportIDs, f.listReportIDs(api.ReportStateOverturned))
	items := f.author.ListActivity(api.ActivityKindReportOverturned)
	require.Len(t, items, 1)
	assert.Equal(t, 30, items[0].Points)
}

func TestOverturningKeepsDeletionByAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	post := f.author.PublishText()
	f.reporter.MarkContributionHelpful(post.ID)
	reportID := f.reportContribution(post.ID)
	f.author.DeleteContribution(post.ID)
	f.staff.DecideReport(reportID, api.ReportDecisionUphold)

	f.staff.DecideReport(reportID, api.ReportDecisionOverturn)

	assert.False(t, f.canOpenContribution(f.reporter, post.ID))
	assert.Zero(t, f.author.GetAccount().Reputation)
}

func TestOverturningKeepsRemovalByModerator(t *testing.T) {
	t.Parallel()
	f := newQueueFixture(t)
	post := f.author.PublishText(apptest.WithCommunity(f.communityID))
	f.reporter.MarkContributionHelpful(post.ID)
	reportID := f.reportContribution(post.ID)
	f.moderator.RemoveCommunityContent(f.communityID, api.ReportTargetTypeContribution, post.ID)
	f.staff.DecideReport(reportID, api.ReportDecisionUphold)

	f.staff.DecideReport(reportID, api.ReportDecisionOverturn)

	assert.False(t, f.canOpenContribution(f.reporter, post.ID))
	assert.Equal(t, 2, f.author.GetAccount().Reputation)
}
