package contribution_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

type inputOverride = func(*api.ContributionInput)

func sendCreate(t *testing.T, author *apptest.User, input api.ContributionInput) *apiclient.CreateContributionResponse {
	t.Helper()
	return lo.Must(author.Client.CreateContributionWithResponse(t.Context(), input))
}

func sendUpdate(t *testing.T, editor *apptest.User, contributionID uuid.UUID, update api.ContributionUpdate) apptest.Response {
	t.Helper()
	return lo.Must(editor.Client.UpdateContributionWithResponse(t.Context(), contributionID, update))
}

func listByAuthor(t *testing.T, viewer, author *apptest.User) []api.Contribution {
	t.Helper()
	response := lo.Must(viewer.Client.ListUserContributionsWithResponse(t.Context(), author.ID, nil))
	apptest.RequireSuccess(t, response)
	return response.JSON200.Items
}

func listIDs(items []api.Contribution) []uuid.UUID {
	return lo.Map(items, func(item api.Contribution, _ int) uuid.UUID { return item.ID })
}

func assertNotFound(t *testing.T, viewer *apptest.User, contributionID uuid.UUID) {
	t.Helper()
	response := lo.Must(viewer.Client.GetContributionWithResponse(t.Context(), contributionID))
	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func createBuyer(server *apptest.Server, item api.Contribution) *apptest.User {
	buyer := server.CreateUser()
	buyer.CreditCoins(*item.CoinPrice)
	buyer.Unlock(item.ID)
	return buyer
}

func withURL(url string) inputOverride {
	return func(input *api.ContributionInput) { input.URL = &url }
}

func withSteps(steps ...api.GuideStepInput) inputOverride {
	return func(input *api.ContributionInput) { input.Steps = &steps }
}

func withPollOptions(labels ...string) inputOverride {
	return func(input *api.ContributionInput) { input.PollOptions = &labels }
}

func withEndsAt(endsAt time.Time) inputOverride {
	return func(input *api.ContributionInput) { input.EndsAt = &endsAt }
}
