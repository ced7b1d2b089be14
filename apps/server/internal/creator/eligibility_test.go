package creator_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const day = 24 * time.Hour

// qualifyUser gives the user exactly the reputation and account age that the eligibility rule requires.
func qualifyUser(server *apptest.Server, member *apptest.User) {
	server.ExecSQL("UPDATE users SET reputation = 100, created_at = ? WHERE id = ?", server.DB.Now().Add(-30*day), member.ID)
}

// evaluateAfter advances the clock, runs the eligibility job and returns the member's eligibility.
func evaluateAfter(t *testing.T, server *apptest.Server, delay time.Duration, member *apptest.User) api.Eligibility {
	t.Helper()
	server.Clock.Advance(delay)
	require.NoError(t, server.Services.Creator.EvaluateEligibility(t.Context()))
	return member.GetStudio().Eligibility
}

func createPendingCreator(t *testing.T, server *apptest.Server) *apptest.User {
	t.Helper()
	member := server.CreateUser()
	qualifyUser(server, member)
	require.Equal(t, api.CreatorStatusPending, evaluateAfter(t, server, 0, member).CreatorStatus)
	return member
}

func TestStudioShowsProgressOfMemberWithReputationForty(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	server.ExecSQL("UPDATE users SET reputation = 40")

	actualEligibility := evaluateAfter(t, server, 45*day, member)

	expectedEligibility := api.Eligibility{
		CreatorStatus: api.CreatorStatusNone, Reputation: 40, RequiredReputation: 100,
		AccountAgeDays: 45, RequiredAccountAgeDays: 30, ReportWindowDays: 90,
	}
	assert.Equal(t, expectedEligibility, actualEligibility)
}

func TestAccountBecomesPendingAtThirtyDaysAndNotBefore(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	server.ExecSQL("UPDATE users SET reputation = 100")

	assert.Equal(t, api.CreatorStatusNone, evaluateAfter(t, server, 30*day-time.Hour, member).CreatorStatus)
	assert.Equal(t, api.CreatorStatusPending, evaluateAfter(t, server, time.Hour, member).CreatorStatus)
}

func TestEligibilityJobRunTwiceNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := createPendingCreator(t, server)

	evaluateAfter(t, server, time.Minute, member)

	assert.Len(t, member.ListActivity(api.ActivityKindCreatorPending), 1)
}

func TestPendingCreatorBelowRequiredReputationLeavesReview(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := createPendingCreator(t, server)

	server.ExecSQL("UPDATE users SET reputation = 99")

	assert.Equal(t, api.CreatorStatusNone, evaluateAfter(t, server, 0, member).CreatorStatus)
}

func TestApprovedCreatorBelowRequiredReputationStaysEligible(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	eligibility := evaluateAfter(t, server, 0, server.CreateCreator())

	assert.Equal(t, api.CreatorStatusEligible, eligibility.CreatorStatus)
}
