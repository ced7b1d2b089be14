package ratelimit_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/apiclient"
	"goodturn/server/internal/config"
	"goodturn/server/internal/ratelimit"
)

// oneWrite is exhausted by the profile update in CreateUser.
var oneWrite = config.RateLimits{WritesPerMinute: 1}

func newLimitedServer(t *testing.T, limits config.RateLimits) *apptest.Server {
	return apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Config.RateLimits = limits })
}

func sendWrite(t *testing.T, client *apiclient.ClientWithResponses) *apiclient.UpdateNotificationSettingsResponse {
	settings := api.NotificationSettings{MutedKinds: []api.NotificationKind{}}
	return lo.Must(client.UpdateNotificationSettingsWithResponse(t.Context(), settings))
}

func TestWriteOverLimitIsRefusedOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := newLimitedServer(t, oneWrite)
	member := server.CreateUser()

	response := sendWrite(t, server.StartInstance().NewClient(member.Token))

	apptest.AssertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.HTTPResponse.Header.Get("Retry-After"))
}

func TestWriteLimitDoesNotAffectReadsOrOtherUsers(t *testing.T) {
	t.Parallel()
	server := newLimitedServer(t, oneWrite)
	server.CreateUser()

	assert.True(t, server.CreateUser().GetAccount().IsOnboarded)
}

func TestWriteLimitResetsAfterOneMinute(t *testing.T) {
	t.Parallel()
	server := newLimitedServer(t, oneWrite)
	member := server.CreateUser()

	server.Redis.SetTime(time.Now().Add(61 * time.Second))

	apptest.RequireSuccess(t, sendWrite(t, member.Client))
}

func TestSignInLimitCountsEveryEmailFromOneIPAddress(t *testing.T) {
	t.Parallel()
	server := newLimitedServer(t, config.RateLimits{SignInsPerMinute: 1})
	server.RequestCode("ana@example.com")

	response := lo.Must(server.NewClient("").RequestSignInCodeWithResponse(t.Context(), api.CodeRequest{Email: "ben@example.com"}))

	apptest.AssertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSignInLimitGroupsIPv6AddressesByNetwork(t *testing.T) {
	t.Parallel()
	client := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	limiter := ratelimit.NewLimiter(client, config.RateLimits{SignInsPerMinute: 1}, time.Now, slog.Default())
	require.NoError(t, limiter.CheckSignIn(t.Context(), "2001:db8:0:1::1"))

	require.Error(t, limiter.CheckSignIn(t.Context(), "2001:db8:0:1::2"))
	require.NoError(t, limiter.CheckSignIn(t.Context(), "2001:db8:0:2::1"))
}

func TestWritesAreAllowedWhileRedisIsStopped(t *testing.T) {
	t.Parallel()
	server := newLimitedServer(t, oneWrite)
	member := server.CreateUser()

	server.Redis.Close()

	apptest.RequireSuccess(t, sendWrite(t, member.Client))
}

func TestLimiterSkipsRedisForFiveSecondsAfterFailure(t *testing.T) {
	t.Parallel()
	server := newLimitedServer(t, oneWrite)
	member := server.CreateUser()
	server.Redis.SetError("ERR unavailable")
	sendWrite(t, member.Client)
	server.Redis.SetError("")

	apptest.RequireSuccess(t, sendWrite(t, member.Client))
	server.Clock.Advance(5 * time.Second)
	apptest.AssertError(t, sendWrite(t, member.Client), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
