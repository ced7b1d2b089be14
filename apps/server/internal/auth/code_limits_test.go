package auth_test

import (
	"context"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
)

func submitWrongCodes(t *testing.T, server *apptest.Server, address string) {
	t.Helper()
	for range 5 {
		apptest.AssertError(t, verifyCode(t, server, address, wrongCode), http.StatusUnauthorized, api.ErrorCodeInvalidCode)
	}
}

func exhaustCodeRequests(server *apptest.Server) {
	for range 5 {
		server.RequestCode(email)
	}
}

func setForwardedAddress(_ context.Context, request *http.Request) error {
	request.Header.Set("X-Forwarded-For", "203.0.113.7")
	return nil
}

func TestSixthAttemptIsRateLimitedEvenWithCorrectCode(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	submitWrongCodes(t, server, email)

	response := verifyCode(t, server, email, server.RequestCode(email))

	apptest.AssertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.InDelta(t, 600, lo.Must(strconv.Atoi(response.HTTPResponse.Header.Get("Retry-After"))), 60)
}

func TestAttemptLimitResetsAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	submitWrongCodes(t, server, email)

	server.Clock.Advance(10 * time.Minute)

	apptest.RequireSuccess(t, verifyCode(t, server, email, server.RequestCode(email)))
}

func TestTwentyWrongAttemptsInOneDayAreRateLimited(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for range 4 {
		submitWrongCodes(t, server, email)
		server.Clock.Advance(5 * time.Hour)
	}

	response := verifyCode(t, server, email, server.RequestCode(email))

	apptest.AssertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestConcurrentWrongAttemptsCannotExceedLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	statusCounts := apptest.CountStatuses(12, func(int) apptest.Response { return verifyCode(t, server, email, wrongCode) })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 7}, statusCounts)
}

func TestAttemptLimitKeepsOpenSessions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.SignIn(email)

	submitWrongCodes(t, server, email)

	assert.Equal(t, http.StatusOK, getAccountStatus(t, member.Client))
}

func TestSixthCodeRequestInOneHourIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	exhaustCodeRequests(server)

	apptest.AssertError(t, requestCode(t, server, email), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestCodeRequestLimitIsSeparatePerIPAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Config.TrustedProxies = []string{"127.0.0.1"}
	})
	exhaustCodeRequests(server)

	apptest.RequireSuccess(t, requestCode(t, server, email, setForwardedAddress))
}

func TestForwardedAddressFromUntrustedProxyIsIgnored(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	exhaustCodeRequests(server)

	response := requestCode(t, server, email, setForwardedAddress)

	apptest.AssertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
