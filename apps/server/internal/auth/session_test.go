package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
)

const day = 24 * time.Hour

func getAccountStatus(t *testing.T, client *apiclient.ClientWithResponses) int {
	return lo.Must(client.GetAccountWithResponse(t.Context())).StatusCode()
}

func listSessions(t *testing.T, member *apptest.User) []api.Session {
	t.Helper()
	response := lo.Must(member.Client.ListSessionsWithResponse(t.Context(), nil))
	apptest.RequireSuccess(t, response)
	return response.JSON200.Items
}

func TestSignOutRevokesOnlyCurrentSession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	apptest.RequireSuccess(t, lo.Must(phone.Client.SignOutWithResponse(t.Context())))

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, phone.Client))
	assert.Equal(t, http.StatusOK, getAccountStatus(t, tablet.Client))
}

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.SignIn(email)

	server.Clock.Advance(90 * day)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, member.Client))
}

func TestRequestResetsIdleTimeout(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.SignIn(email)

	for range 2 {
		server.Clock.Advance(89 * day)
		assert.Equal(t, http.StatusOK, getAccountStatus(t, member.Client))
	}
}

func TestTokenWithoutValidSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token, _ := lo.Must2(jwt.NewParser().ParseUnverified(server.SignIn(email).Token, jwt.MapClaims{}))

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
		jwt.SigningMethodHS256: []byte("another secret"),
	} {
		client := server.NewClient(lo.Must(jwt.NewWithClaims(method, token.Claims).SignedString(key)))
		assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, client), method.Alg())
	}
}

func TestSessionListShowsOwnDevicesAndMarksCurrent(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()
	server.CreateUser()
	verification := api.CodeVerification{Email: member.Email, Code: server.RequestCode(member.Email), DeviceName: new("iPad")}
	apptest.RequireSuccess(t, lo.Must(server.NewClient("").VerifySignInCodeWithResponse(t.Context(), verification)))

	sessions := listSessions(t, member)

	require.Len(t, sessions, 2)
	assert.Equal(t, "iPad", sessions[0].DeviceName)
	assert.False(t, sessions[0].IsCurrent)
	assert.True(t, sessions[1].IsCurrent)
}

func TestSessionListOmitsExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.CreateUser()

	server.Clock.Advance(90 * day)

	assert.Len(t, listSessions(t, server.SignIn(member.Email)), 1)
}

func TestRevokedSessionFailsOnNextRequest(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone := server.CreateUser()
	tablet := server.SignIn(phone.Email)

	apptest.RequireSuccess(t, lo.Must(phone.Client.RevokeSessionWithResponse(t.Context(), listSessions(t, phone)[0].ID)))

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, tablet.Client))
}

func TestSessionOfAnotherUserCannotBeRevoked(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	sessionID := listSessions(t, server.CreateUser())[0].ID

	response := lo.Must(server.CreateUser().Client.RevokeSessionWithResponse(t.Context(), sessionID))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFindRevokedSessionIDsReturnsDeletedAndExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	deletedID, expiredID := uuid.New(), listSessions(t, server.CreateUser())[0].ID
	server.Clock.Advance(90 * day)
	openID := listSessions(t, server.CreateUser())[0].ID

	actualIDs := lo.Must(server.Services.Auth.FindRevokedSessionIDs(t.Context(), []uuid.UUID{deletedID, expiredID, openID}))

	assert.Equal(t, []uuid.UUID{deletedID, expiredID}, actualIDs)
}

func TestDeleteExpiredRowsKeepsEachRowForItsRetention(t *testing.T) {
	t.Parallel()
	for table, retention := range map[string]time.Duration{
		"passkey_challenges": 5 * time.Minute, "email_codes": time.Hour, "failed_code_attempts": day, "sessions": 90 * day,
	} {
		t.Run(table, func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t)
			server.SignIn(email)
			verifyCode(t, server, email, wrongCode)
			beginSignIn(t, server)
			countRowsAfter := func(duration time.Duration) int {
				server.Clock.Advance(duration)
				require.NoError(t, server.Services.Auth.DeleteExpiredRows(t.Context()))
				return server.QueryInt("SELECT count(*) FROM " + table)
			}

			assert.Equal(t, 1, countRowsAfter(retention-time.Minute))
			assert.Zero(t, countRowsAfter(time.Minute))
		})
	}
}
