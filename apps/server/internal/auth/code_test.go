package auth_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
	"goodturn/server/internal/mail"
)

const (
	email = "ana@example.com"
	// wrongCode has seven digits, so it never equals a generated code.
	wrongCode = "0000000"
)

func requestCode(t *testing.T, server *apptest.Server, address string, editors ...apiclient.RequestEditorFn) *apiclient.RequestSignInCodeResponse {
	return lo.Must(server.NewClient("").RequestSignInCodeWithResponse(t.Context(), api.CodeRequest{Email: address}, editors...))
}

func verifyCode(t *testing.T, server *apptest.Server, address, code string) *apiclient.VerifySignInCodeResponse {
	return lo.Must(server.NewClient("").VerifySignInCodeWithResponse(t.Context(), api.CodeVerification{Email: address, Code: code}))
}

type failingSender struct{ err error }

func (s failingSender) SendCode(context.Context, mail.CodeMessage) error { return s.err }

func newServerWithMailError(t *testing.T, err error) *apptest.Server {
	return apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mail = failingSender{err: err} })
}

func TestFirstSignInCreatesAccountWithoutProfile(t *testing.T) {
	t.Parallel()

	account := apptest.NewServer(t).SignIn(email).GetAccount()

	assert.Equal(t, email, account.Email)
	assert.False(t, account.IsOnboarded)
}

func TestCodeHasSixDigitsAndIsStoredHashed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	code := server.RequestCode(email)

	assert.Regexp(t, `^\d{6}$`, code)
	assert.Equal(t, 1, server.QueryInt("SELECT count(*) FROM email_codes WHERE position(convert_to(?, 'UTF8') IN code_hash) = 0", code))
}

func TestAddressIsTrimmedAndCaseInsensitive(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.SignIn(email)

	response := verifyCode(t, server, " Ana@Example.COM ", server.RequestCode(email))

	apptest.RequireSuccess(t, response)
	assert.Equal(t, member.ID, response.JSON200.Account.ID)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for _, address := range []string{"ana", "ana@", "Ana <ana@example.com>", email + ", ben@example.com", email + "\r\nBcc: x"} {
		apptest.AssertFieldError(t, requestCode(t, server, address), "email", api.FieldErrorCodeInvalid)
	}
}

func TestPastedCodeMayContainSpaces(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := server.RequestCode(email)

	apptest.RequireSuccess(t, verifyCode(t, server, email, " "+code[:3]+" "+code[3:]))
}

func TestWrongCodeIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.RequestCode(email)

	apptest.AssertError(t, verifyCode(t, server, email, wrongCode), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	response := verifyCode(t, server, "ben@example.com", server.RequestCode(email))

	apptest.AssertError(t, response, http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestReusedCodeIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := server.RequestCode(email)
	apptest.RequireSuccess(t, verifyCode(t, server, email, code))

	apptest.AssertError(t, verifyCode(t, server, email, code), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestConcurrentUsesOfOneCodeSucceedOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	code := server.RequestCode(email)

	statusCounts := apptest.CountStatuses(4, func(int) apptest.Response { return verifyCode(t, server, email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, statusCounts)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for age, expectedStatus := range map[time.Duration]int{9 * time.Minute: http.StatusOK, 10 * time.Minute: http.StatusUnauthorized} {
		code := server.RequestCode(email)
		server.Clock.Advance(age)

		assert.Equal(t, expectedStatus, verifyCode(t, server, email, code).StatusCode(), "age %s", age)
	}
}

func TestCodesStayValidUntilOneIsUsed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	firstCode, secondCode := server.RequestCode(email), server.RequestCode(email)

	apptest.RequireSuccess(t, verifyCode(t, server, email, firstCode))

	apptest.AssertError(t, verifyCode(t, server, email, secondCode), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
}

func TestMailFailureReturns503AndDoesNotCountTowardLimit(t *testing.T) {
	t.Parallel()
	server := newServerWithMailError(t, errors.New("connection refused"))

	for range 6 {
		apptest.AssertError(t, requestCode(t, server, email), http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
	}
}

func TestAddressRejectedByMailServerIsFieldError(t *testing.T) {
	t.Parallel()
	server := newServerWithMailError(t, mail.ErrAddressRejected)

	apptest.AssertFieldError(t, requestCode(t, server, email), "email", api.FieldErrorCodeInvalid)
}
