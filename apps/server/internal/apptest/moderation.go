package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
)

// DecisionNote is the note that DecideReport and RemoveCommunityContent send.
const DecisionNote = "See the guideline on advertising."

// CreateReport reports an item as spam and returns the report's id.
func (u *User) CreateReport(targetType api.ReportTargetType, targetID uuid.UUID) uuid.UUID {
	u.t.Helper()
	input := api.ReportInput{
		ID: uuid.New(), TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonSpam, Details: new("Posted daily."),
	}
	RequireSuccess(u.t, lo.Must(u.Client.CreateReportWithResponse(u.t.Context(), input)))
	return input.ID
}

// DecideReport decides a report as staff.
func (u *User) DecideReport(reportID uuid.UUID, decision api.ReportDecision) api.Report {
	u.t.Helper()
	input := api.ReportDecisionInput{Decision: decision, Note: new(DecisionNote)}
	response := lo.Must(u.Client.DecideReportWithResponse(u.t.Context(), reportID, input))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// RemoveCommunityContent removes a post or a reply from a community that the user moderates.
func (u *User) RemoveCommunityContent(communityID uuid.UUID, targetType api.ReportTargetType, targetID uuid.UUID) {
	u.t.Helper()
	input := api.RemovalInput{TargetType: targetType, TargetID: targetID, Note: new(DecisionNote)}
	RequireSuccess(u.t, lo.Must(u.Client.RemoveCommunityContentWithResponse(u.t.Context(), communityID, input)))
}
