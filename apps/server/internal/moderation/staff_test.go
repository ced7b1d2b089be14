package moderation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/apptest"
)

func TestGrantStaffAppliesToOpenSessionAndIsLoggedOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()

	require.NoError(t, server.Services.Moderation.GrantStaff(t.Context(), " "+strings.ToUpper(member.Email)))
	require.NoError(t, server.Services.Moderation.GrantStaff(t.Context(), member.Email))

	response := lo.Must(member.Client.ListStaffAuditEntriesWithResponse(t.Context(), nil))
	apptest.RequireSuccess(t, response)
	assert.Equal(t, []api.AuditAction{api.AuditActionStaffGranted}, getAuditActions(response.JSON200))
}

func TestGrantStaffRefusesUnknownAddress(t *testing.T) {
	t.Parallel()

	err := apptest.NewServer(t).Services.Moderation.GrantStaff(t.Context(), "nobody@example.com")

	assert.True(t, apperror.IsKind(err, apperror.NotFound), "error: %v", err)
}

func TestReviewCountsCoverEachQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reportTwice()
	f.staff.DecideReport(f.reporter.CreateReport(api.ReportTargetTypeUser, f.author.ID), api.ReportDecisionDismiss)
	f.server.ExecSQL("UPDATE users SET creator_status = 'pending' WHERE id = ?", f.reporter.ID)
	f.server.ExecSQL(`INSERT INTO payouts (id, creator_id, amount_minor, currency, state, created_at)
		VALUES (gen_random_uuid(), ?, 2500, 'USD', 'requested', ?)`, f.author.ID, f.server.Clock.Now())

	response := lo.Must(f.staff.Client.GetReviewCountsWithResponse(t.Context()))

	assert.Equal(t, &api.ReviewCounts{OpenReportCount: 2, PendingCreatorCount: 1, RequestedPayoutCount: 1}, response.JSON200)
}

func TestDecidedReportsPageByLatestDecision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reportIDs := append(f.reportTwice(), f.reporter.CreateReport(api.ReportTargetTypeUser, f.author.ID))
	for _, index := range []int{1, 2, 0} {
		f.staff.DecideReport(reportIDs[index], api.ReportDecisionDismiss)
	}

	assert.Equal(t, []uuid.UUID{reportIDs[0], reportIDs[2], reportIDs[1]}, f.listReportIDs(api.ReportStateDismissed))
}

func TestStaffCannotReadReportAboutThemselves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	reportID := f.reporter.CreateReport(api.ReportTargetTypeUser, f.staff.ID)

	assert.Empty(t, f.listReportIDs(api.ReportStateOpen))
	response := lo.Must(f.staff.Client.GetReportWithResponse(t.Context(), reportID))
	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}
