package auth_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func requestChangeCode(t *testing.T, server *apptest.Server, member *apptest.User) string {
	t.Helper()
	apptest.RequireSuccess(t, lo.Must(member.Client.RequestEmailChangeCodeWithResponse(t.Context(), api.CodeRequest{Email: email})))
	return lo.Must(server.Mail.FindLatest(email)).Code
}

func changeEmail(t *testing.T, member *apptest.User, code string) apptest.Response {
	return lo.Must(member.Client.ChangeEmailWithResponse(t.Context(), api.EmailChange{Email: email, Code: code}))
}

func TestEmailChangeMovesSignInToNewAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()

	apptest.RequireSuccess(t, changeEmail(t, member, requestChangeCode(t, server, member)))

	assert.Equal(t, member.ID, server.SignIn(email).ID)
	assert.NotEqual(t, member.ID, server.SignIn(member.Email).ID)
}

func TestTakenAddressIsRefusedOnlyAfterItsCodeIsVerified(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.SignIn(email)
	member := server.CreateUser()
	code := requestChangeCode(t, server, member)

	apptest.AssertError(t, changeEmail(t, member, wrongCode), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
	apptest.AssertError(t, changeEmail(t, member, code), http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestChangeCodeOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := requestChangeCode(t, server, server.CreateUser())

	apptest.AssertError(t, changeEmail(t, server.CreateUser(), code), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestChangeCodeCannotSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := requestChangeCode(t, server, server.CreateUser())

	apptest.AssertError(t, verifyCode(t, server, email, code), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestSignInCodeCannotChangeEmail(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	response := changeEmail(t, server.CreateUser(), server.RequestCode(email))

	apptest.AssertError(t, response, http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}
