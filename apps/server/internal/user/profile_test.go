package user_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func newProfile(handle string) api.ProfileInput {
	return api.ProfileInput{Handle: handle, DisplayName: "Ana Ribeiro", Tags: []string{"retrofit"}}
}

func TestFirstProfileUpdateCompletesOnboarding(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).SignIn("ana@example.com")

	response := lo.Must(member.Client.UpdateProfileWithResponse(t.Context(), newProfile("ana_build")))

	apptest.RequireSuccess(t, response)
	assert.True(t, member.GetAccount().IsOnboarded)
}

func TestHandleInAnotherCaseIsTaken(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.CreateUser(func(profile *api.ProfileInput) { profile.Handle = "ana_build" })

	response := lo.Must(server.SignIn("second@example.com").Client.UpdateProfileWithResponse(t.Context(), newProfile("Ana_Build")))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeHandleTaken)
}

func TestConcurrentClaimsOfOneHandleSucceedOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	members := []*apptest.User{server.SignIn("first@example.com"), server.SignIn("second@example.com")}

	statusCounts := apptest.CountStatuses(len(members), func(index int) apptest.Response {
		return lo.Must(members[index].Client.UpdateProfileWithResponse(t.Context(), newProfile("ana_build")))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statusCounts)
}

func TestOverlongDisplayNameErrorNamesFieldAndLimit(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	profile := newProfile(member.Handle)
	profile.DisplayName = strings.Repeat("é", 51)

	response := lo.Must(member.Client.UpdateProfileWithResponse(t.Context(), profile))

	expectedError := api.FieldError{Code: api.FieldErrorCodeTooLong, Limit: new(50)}
	assert.Equal(t, expectedError, response.JSONDefault.Fields["displayName"])
}

func TestNULInBioIsRefused(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	profile := newProfile(member.Handle)
	profile.Bio = new("a\x00b")

	response := lo.Must(member.Client.UpdateProfileWithResponse(t.Context(), profile))

	apptest.AssertFieldError(t, response, "bio", api.FieldErrorCodeInvalid)
}

func TestTagSuggestionsMatchNormalizedPrefix(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser(func(profile *api.ProfileInput) { profile.Tags = []string{"solar", "retrofit"} })

	response := lo.Must(member.Client.GetTagSuggestionsWithResponse(t.Context(), &api.GetTagSuggestionsParams{Prefix: new(" #Ret")}))

	assert.Equal(t, []string{"retrofit"}, response.JSON200.Items)
}
