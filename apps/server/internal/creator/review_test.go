package creator_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

var (
	approval = api.CreatorDecisionInput{Decision: api.CreatorDecisionApprove}
	decline  = api.CreatorDecisionInput{Decision: api.CreatorDecisionDecline, Note: new("Most points come from one account.")}
)

func sendDecision(t *testing.T, staff, member *apptest.User, input api.CreatorDecisionInput) apptest.Response {
	return lo.Must(staff.Client.DecideCreatorWithResponse(t.Context(), member.ID, input))
}

func TestApprovalMakesCreatorEligibleAndIsRecorded(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := createPendingCreator(t, server)

	apptest.RequireSuccess(t, sendDecision(t, server.CreateStaff(), member, approval))

	assert.True(t, member.GetAccount().IsCreator)
	assert.Len(t, member.ListActivity(api.ActivityKindCreatorApproved), 1)
	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'creator_approved'"))
}

func TestDeclinedCreatorSeesReasonAndNextReviewDate(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := createPendingCreator(t, server)

	apptest.RequireSuccess(t, sendDecision(t, server.CreateStaff(), member, decline))

	eligibility := member.GetStudio().Eligibility
	assert.Equal(t, decline.Note, eligibility.DeclineReason)
	assert.WithinDuration(t, server.Clock.Now().Add(30*day), *eligibility.NextReviewAt, time.Minute)
}

func TestDeclinedCreatorIsPendingAgainAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := createPendingCreator(t, server)
	apptest.RequireSuccess(t, sendDecision(t, server.CreateStaff(), member, decline))

	assert.Equal(t, api.CreatorStatusNone, evaluateAfter(t, server, 29*day, member).CreatorStatus)
	assert.Equal(t, api.CreatorStatusPending, evaluateAfter(t, server, day, member).CreatorStatus)
}

func TestDeclineRequiresReason(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	input := api.CreatorDecisionInput{Decision: api.CreatorDecisionDecline, Note: new(" ")}

	response := sendDecision(t, server.CreateStaff(), createPendingCreator(t, server), input)

	apptest.AssertFieldError(t, response, "note", api.FieldErrorCodeRequired)
}

func TestMemberWhoIsNotPendingCannotBeApproved(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	response := sendDecision(t, server.CreateStaff(), server.CreateUser(), approval)

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestStaffCannotApproveThemselves(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	staff := createPendingCreator(t, server)
	server.ExecSQL("UPDATE users SET is_staff = true")

	response := sendDecision(t, staff, staff, approval)

	apptest.AssertError(t, response, http.StatusForbidden, api.ErrorCodeOwnCase)
}

func TestReviewListsThreeAccountsThatGaveMostPoints(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := createPendingCreator(t, server)
	createPendingCreator(t, server)
	for _, markCount := range []int{2, 4, 1, 3} {
		supporter := server.CreateUser()
		for range markCount {
			supporter.MarkContributionHelpful(member.PublishText().ID)
		}
	}

	items := lo.Must(server.CreateStaff().Client.ListPendingCreatorsWithResponse(t.Context(), nil)).JSON200.Items

	require.Len(t, items, 2)
	actualPoints := lo.Map(items[0].TopSupporters, func(supporter api.SupporterPoints, _ int) int { return supporter.Points })
	assert.Equal(t, []int{8, 6, 4}, actualPoints)
	assert.Empty(t, items[1].TopSupporters)
}
