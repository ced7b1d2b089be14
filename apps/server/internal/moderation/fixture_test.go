package moderation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// fixture is a server with the three parties of a report.
type fixture struct {
	t                       *testing.T
	server                  *apptest.Server
	author, reporter, staff *apptest.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.NewServer(t)
	return fixture{t: t, server: server, author: server.CreateCreator(), reporter: server.CreateUser(), staff: server.CreateStaff()}
}

func (f fixture) reportContribution(contributionID uuid.UUID) uuid.UUID {
	return f.reporter.CreateReport(api.ReportTargetTypeContribution, contributionID)
}

// createUpheldReport reports an item, has staff uphold the report and returns the report's id.
func (f fixture) createUpheldReport(targetType api.ReportTargetType, targetID uuid.UUID) uuid.UUID {
	return f.staff.DecideReport(f.reporter.CreateReport(targetType, targetID), api.ReportDecisionUphold).ID
}

func (f fixture) sendReport(reporter *apptest.User, reportID uuid.UUID, targetType api.ReportTargetType, targetID uuid.UUID) apptest.Response {
	input := api.ReportInput{ID: reportID, TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonScam}
	return lo.Must(reporter.Client.CreateReportWithResponse(f.t.Context(), input))
}

func (f fixture) sendDecision(staff *apptest.User, reportID uuid.UUID, decision api.ReportDecision) apptest.Response {
	input := api.ReportDecisionInput{Decision: decision, Note: new(apptest.DecisionNote)}
	return lo.Must(staff.Client.DecideReportWithResponse(f.t.Context(), reportID, input))
}

func (f fixture) getReport(reportID uuid.UUID) api.Report {
	response := lo.Must(f.staff.Client.GetReportWithResponse(f.t.Context(), reportID))
	apptest.RequireSuccess(f.t, response)
	return *response.JSON200
}

// listReportIDs reads the staff list one report per page.
func (f fixture) listReportIDs(state api.ReportState) []uuid.UUID {
	var reportIDs []uuid.UUID
	params := &api.ListReportsParams{State: state, Limit: new(1)}
	for {
		response := lo.Must(f.staff.Client.ListReportsWithResponse(f.t.Context(), params))
		apptest.RequireSuccess(f.t, response)
		for _, report := range response.JSON200.Items {
			reportIDs = append(reportIDs, report.ID)
		}
		if params.Cursor = response.JSON200.NextCursor; params.Cursor == nil {
			return reportIDs
		}
	}
}

func (f fixture) canOpenContribution(viewer *apptest.User, contributionID uuid.UUID) bool {
	return lo.Must(viewer.Client.GetContributionWithResponse(f.t.Context(), contributionID)).JSON200 != nil
}

func (f fixture) updateAuthorProfile(bio string, avatarMediaID *uuid.UUID) {
	profile := api.ProfileInput{Handle: f.author.Handle, DisplayName: "Ana", Tags: []string{"solar"}, Bio: &bio, AvatarMediaID: avatarMediaID}
	apptest.RequireSuccess(f.t, lo.Must(f.author.Client.UpdateProfileWithResponse(f.t.Context(), profile)))
}

func getAuditActions(page *api.AuditEntryPage) []api.AuditAction {
	return lo.Map(page.Items, func(entry api.AuditEntry, _ int) api.AuditAction { return entry.Action })
}
