package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest/apiclient"
)

// GetStudio returns the user's Studio overview.
func (u *User) GetStudio() api.Studio {
	u.t.Helper()
	response := lo.Must(u.Client.GetStudioWithResponse(u.t.Context()))
	RequireSuccess(u.t, response)
	return *response.JSON200
}

// SellContribution publishes a text at price Coins, and a new user spends their whole balance on it.
func (u *User) SellContribution(price int, overrides ...func(*api.ContributionInput)) (buyer *User, item api.Contribution) {
	u.t.Helper()
	buyer, item = u.server.CreateBuyer(price), u.PublishText(append(overrides, WithCoinPrice(price))...)
	buyer.Unlock(item.ID)
	return buyer, item
}

// SendPayoutRequest requests a payout and returns the response, whatever its status.
func (u *User) SendPayoutRequest(payoutID uuid.UUID) *apiclient.RequestPayoutResponse {
	return lo.Must(u.Client.RequestPayoutWithResponse(u.t.Context(), api.PayoutInput{ID: payoutID}))
}

// SendPayoutDecision records an outcome with reference "TRANSFER-1" and returns the response.
func (u *User) SendPayoutDecision(payoutID uuid.UUID, outcome api.PayoutOutcome) *apiclient.DecidePayoutResponse {
	input := api.PayoutDecisionInput{State: outcome, Reference: "TRANSFER-1"}
	return lo.Must(u.Client.DecidePayoutWithResponse(u.t.Context(), payoutID, input))
}

// SuspendCreator has new users report the creator and uphold the report, whose id it returns.
func (s *Server) SuspendCreator(creator *User) uuid.UUID {
	s.t.Helper()
	reportID := s.CreateUser().CreateReport(api.ReportTargetTypeUser, creator.ID)
	s.CreateStaff().DecideReport(reportID, api.ReportDecisionUphold)
	return reportID
}
