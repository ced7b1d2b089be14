package auth_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
)

func beginRegistration(t *testing.T, member *apptest.User) api.PasskeyChallenge {
	t.Helper()
	response := lo.Must(member.Client.BeginPasskeyRegistrationWithResponse(t.Context()))
	apptest.RequireSuccess(t, response)
	return *response.JSON200
}

func finishRegistration(t *testing.T, member *apptest.User, input api.PasskeyResponse) apptest.Response {
	return lo.Must(member.Client.FinishPasskeyRegistrationWithResponse(t.Context(), input))
}

func registerPasskey(t *testing.T, member *apptest.User) *fakeAuthenticator {
	t.Helper()
	authenticator := newAuthenticator(member.ID)
	apptest.RequireSuccess(t, finishRegistration(t, member, authenticator.createAttestation(beginRegistration(t, member))))
	return authenticator
}

func listPasskeys(t *testing.T, member *apptest.User) []api.Passkey {
	t.Helper()
	response := lo.Must(member.Client.ListPasskeysWithResponse(t.Context(), nil))
	apptest.RequireSuccess(t, response)
	return response.JSON200.Items
}

func TestRegisteredPasskeyIsListedForItsOwnerOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()

	registerPasskey(t, member)

	passkeys := listPasskeys(t, member)
	require.Len(t, passkeys, 1)
	assert.Equal(t, "Pixel 9", passkeys[0].Name)
	assert.Empty(t, listPasskeys(t, server.CreateUser()))
}

func TestRegistrationOptionsExcludeExistingPasskeys(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	registerPasskey(t, member)

	assert.Len(t, beginRegistration(t, member).Options["excludeCredentials"], 1)
}

func TestRegistrationChallengeOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	challenge := beginRegistration(t, server.CreateUser())

	response := finishRegistration(t, member, newAuthenticator(member.ID).createAttestation(challenge))

	apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidPasskey)
}

func TestCredentialCannotBeRegisteredTwice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	authenticator, member := registerPasskey(t, server.CreateUser()), server.CreateUser()

	response := finishRegistration(t, member, authenticator.createAttestation(beginRegistration(t, member)))

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeInvalidPasskey)
}

func TestMalformedCredentialIsRefused(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).CreateUser()
	input := api.PasskeyResponse{ChallengeID: beginRegistration(t, member).ChallengeID, Credential: map[string]any{"id": 7}}

	apptest.AssertError(t, finishRegistration(t, member, input), http.StatusBadRequest, api.ErrorCodeInvalidPasskey)
}

func TestConfiguredAndroidCertificateIsAcceptedAsOrigin(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Config.Apps.AndroidFingerprints = []string{"FB" + strings.Repeat(":FB", 31)}
	}).CreateUser()
	authenticator := newAuthenticator(member.ID)
	authenticator.origin = "android:apk-key-hash:" + encodeBase64URL(bytes.Repeat([]byte{0xFB}, 32))

	apptest.RequireSuccess(t, finishRegistration(t, member, authenticator.createAttestation(beginRegistration(t, member))))
}

func TestPasskeyOfAnotherUserCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.CreateUser()
	registerPasskey(t, owner)

	response := lo.Must(server.CreateUser().Client.DeletePasskeyWithResponse(t.Context(), listPasskeys(t, owner)[0].ID))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPasskeysAreUnavailableIfBaseURLHasIPAddress(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Config.PublicBaseURL = "http://127.0.0.1:8080"
	}).CreateUser()

	response := lo.Must(member.Client.BeginPasskeyRegistrationWithResponse(t.Context()))

	apptest.AssertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}
