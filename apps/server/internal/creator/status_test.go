package creator_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestUpheldReportSuspendsAndNotifiesCreator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateCreator()

	server.SuspendCreator(member)

	eligibility := member.GetStudio().Eligibility
	assert.Equal(t, api.CreatorStatusSuspended, eligibility.CreatorStatus)
	assert.True(t, eligibility.HasRecentUpheldReport)
	assert.Len(t, member.ListActivity(api.ActivityKindCreatorSuspended), 1)
}

func TestUpheldReportDoesNotSuspendNonCreator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()

	server.SuspendCreator(member)

	assert.Equal(t, api.CreatorStatusNone, member.GetAccount().CreatorStatus)
}

func TestSuspendedCreatorBecomesPendingNinetyDaysAfterReport(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateCreator()
	server.SuspendCreator(member)
	qualifyUser(server, member)

	assert.Equal(t, api.CreatorStatusSuspended, evaluateAfter(t, server, 89*day, member).CreatorStatus)
	assert.Equal(t, api.CreatorStatusPending, evaluateAfter(t, server, day, member).CreatorStatus)
}

func TestOverturnedReportRestoresPreviousStatus(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for expectedStatus, member := range map[api.CreatorStatus]*apptest.User{
		api.CreatorStatusEligible: server.CreateCreator(),
		api.CreatorStatusPending:  createPendingCreator(t, server),
	} {
		reportID := server.SuspendCreator(member)

		server.CreateStaff().DecideReport(reportID, api.ReportDecisionOverturn)

		assert.Equal(t, expectedStatus, member.GetAccount().CreatorStatus)
	}
}

func TestSuspensionRemainsWhileAnotherReportIsUpheld(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, staff := server.CreateCreator(), server.CreateStaff()
	server.SuspendCreator(member)
	secondReportID := server.CreateUser().CreateReport(api.ReportTargetTypeContribution, member.PublishText().ID)
	staff.DecideReport(secondReportID, api.ReportDecisionUphold)

	staff.DecideReport(secondReportID, api.ReportDecisionOverturn)

	assert.Equal(t, api.CreatorStatusSuspended, member.GetAccount().CreatorStatus)
}
