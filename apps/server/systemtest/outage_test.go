//go:build system

package systemtest_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestReadsAndWritesContinueWithoutRedis(t *testing.T) {
	cluster := startCluster(t)
	cluster.redis.killProcess()

	sender, recipient, threadID := cluster.openThread()
	sender.SendMessage(threadID, "Hello")

	assert.Len(t, cluster.second.SignIn(recipient.Email).ListMessages(threadID), 1)
}

func TestAttemptLimitHoldsAcrossInstancesWithoutRedis(t *testing.T) {
	cluster := startCluster(t)
	cluster.redis.killProcess()
	for range 5 {
		verifyCode(t, cluster.first, "wrong")
	}

	response := verifyCode(t, cluster.second, cluster.second.RequestCode(email))

	apptest.AssertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestEventsResumeWhenRedisReturns(t *testing.T) {
	cluster := startCluster(t)
	cluster.redis.killProcess()
	sender, recipient, threadID := cluster.openThread()

	cluster.startRedis()
	cluster.waitForEventSubscribers()
	socket := cluster.second.OpenSocket(recipient)
	sender.SendMessage(threadID, "Hello")

	assert.Equal(t, "Hello", apptest.WaitForEvent[api.MessageEvent](socket, "message").Message.Body)
}

func TestJobsResumeWhenRedisReturns(t *testing.T) {
	cluster := startCluster(t)
	host := cluster.first.CreateUser()
	sessionID := host.StartLive().ID
	cluster.redis.killProcess()
	cluster.first.ExecSQL("UPDATE live_sessions SET host_last_seen_at = host_last_seen_at - interval '1 hour'")

	cluster.startRedis()

	waitUntil(t, "the job ends the abandoned Live session", func() bool {
		return cluster.first.QueryInt("SELECT count(*) FROM live_sessions WHERE id = ? AND state = 'ended'", sessionID) == 1
	})
}

func TestInstanceStartsAndStopsWithoutRedis(t *testing.T) {
	cluster := startCluster(t)
	cluster.redis.killProcess()

	server := cluster.startInstance()
	waitForListener(t, server.address)

	apptest.RequireSuccess(t, server.FetchPath("/readyz"))
	server.terminateProcess()
}

func TestCodeRequestReturns503WithoutSMTP(t *testing.T) {
	cluster := startCluster(t)
	cluster.smtp.Stop()

	response := lo.Must(cluster.first.NewClient("").RequestSignInCodeWithResponse(t.Context(), api.CodeRequest{Email: email}))

	apptest.AssertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}

func TestUploadAndDownloadReturn503WithoutS3(t *testing.T) {
	cluster := startCluster(t)
	member := cluster.first.CreateUser()
	photo := member.UploadImage()

	cluster.s3.Close()

	upload := member.SendUpload(apptest.EncodeJPEG(16, 12), api.UploadMediaParams{})
	apptest.AssertError(t, upload, http.StatusServiceUnavailable, api.ErrorCodeStorageUnavailable)
	apptest.AssertError(t, member.FetchPath(photo.URL), http.StatusServiceUnavailable, api.ErrorCodeStorageUnavailable)
}
