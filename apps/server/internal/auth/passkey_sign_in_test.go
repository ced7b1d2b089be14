package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

func beginSignIn(t *testing.T, server *apptest.Server) api.PasskeyChallenge {
	t.Helper()
	response := lo.Must(server.NewClient("").BeginPasskeySignInWithResponse(t.Context()))
	apptest.RequireSuccess(t, response)
	return *response.JSON200
}

func finishSignIn(t *testing.T, server *apptest.Server, input api.PasskeyResponse) *apiclient.FinishPasskeySignInResponse {
	return lo.Must(server.NewClient("").FinishPasskeySignInWithResponse(t.Context(), input))
}

func signInWithPasskey(t *testing.T, server *apptest.Server, authenticator *fakeAuthenticator) *apiclient.FinishPasskeySignInResponse {
	return finishSignIn(t, server, authenticator.createAssertion(beginSignIn(t, server)))
}

func assertSignInRefused(t *testing.T, response apptest.Response) {
	t.Helper()
	apptest.AssertError(t, response, http.StatusUnauthorized, api.ErrorCodeInvalidPasskey)
}

func TestPasskeySignsInWithoutAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()

	response := signInWithPasskey(t, server, registerPasskey(t, member))

	apptest.RequireSuccess(t, response)
	assert.Equal(t, member.ID, response.JSON200.Account.ID)
	assert.Equal(t, http.StatusOK, getAccountStatus(t, server.NewClient(response.JSON200.Token)))
	assert.NotNil(t, listPasskeys(t, member)[0].LastUsedAt)
}

func TestCodeAttemptLimitDoesNotAffectPasskeys(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	submitWrongCodes(t, server, member.Email)

	apptest.RequireSuccess(t, signInWithPasskey(t, server, registerPasskey(t, member)))
}

func TestInvalidAssertionIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, other := server.CreateUser(), newAuthenticator(server.CreateUser().ID)
	for name, modify := range map[string]func(*fakeAuthenticator){
		"wrong origin":         func(a *fakeAuthenticator) { a.origin = "https://other.example.com" },
		"wrong key":            func(a *fakeAuthenticator) { a.privateKey = other.privateKey },
		"wrong user handle":    func(a *fakeAuthenticator) { a.userID = other.userID },
		"no user verification": func(a *fakeAuthenticator) { a.flags &^= protocol.FlagUserVerified },
	} {
		t.Run(name, func(t *testing.T) {
			authenticator := registerPasskey(t, member)
			modify(authenticator)

			assertSignInRefused(t, signInWithPasskey(t, server, authenticator))
		})
	}
}

func TestReplayedAssertionIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	assertion := registerPasskey(t, server.CreateUser()).createAssertion(beginSignIn(t, server))
	apptest.RequireSuccess(t, finishSignIn(t, server, assertion))

	assertSignInRefused(t, finishSignIn(t, server, assertion))
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	assertion := registerPasskey(t, server.CreateUser()).createAssertion(beginSignIn(t, server))

	server.Clock.Advance(5 * time.Minute)

	assertSignInRefused(t, finishSignIn(t, server, assertion))
}

func TestRepeatedSignatureCounterIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	authenticator := registerPasskey(t, server.CreateUser())
	authenticator.signCount = 7
	apptest.RequireSuccess(t, signInWithPasskey(t, server, authenticator))

	assertSignInRefused(t, signInWithPasskey(t, server, authenticator))
}

func TestDeletedPasskeyCannotSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	authenticator := registerPasskey(t, member)

	apptest.RequireSuccess(t, lo.Must(member.Client.DeletePasskeyWithResponse(t.Context(), listPasskeys(t, member)[0].ID)))

	assertSignInRefused(t, signInWithPasskey(t, server, authenticator))
}
