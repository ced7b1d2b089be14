//go:build system

package systemtest_test

import (
	"net"
	"net/http/httptest"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/apptest"
	"goodturn/server/internal/apptest/smtptest"
)

const bucketName = "media"

var codePattern = regexp.MustCompile(`(?m)^\d{6}\b`)

// cluster is two instances and the services that they share.
type cluster struct {
	first, second *instance
	smtp          *smtptest.Server
	s3            *httptest.Server
	redis         *process

	t            *testing.T
	databaseURL  string
	redisAddress string
	environment  []string
}

// instance is one `server serve` process.
type instance struct {
	*apptest.Server
	*process
	address, metricsAddress string
}

// startCluster starts both instances together on an empty database, so that they race to migrate it.
func startCluster(t *testing.T) *cluster {
	t.Helper()
	buckets := s3mem.New()
	require.NoError(t, buckets.CreateBucket(bucketName))
	c := &cluster{
		smtp:         smtptest.StartServer(t, smtptest.Options{}),
		s3:           httptest.NewServer(gofakes3.New(buckets).Server()),
		t:            t,
		databaseURL:  apptest.CreateEmptyDatabase(t),
		redisAddress: findFreeAddress(t),
	}
	t.Cleanup(c.s3.Close)
	c.environment = []string{
		"PUBLIC_BASE_URL=https://goodturn.example.com",
		"SESSION_SECRET=" + uuid.NewString(),
		"DATABASE_URL=" + c.databaseURL,
		"DATABASE_POOL_SIZE=4",
		"REDIS_URL=redis://" + c.redisAddress,
		"SMTP_URL=smtp://" + c.smtp.Address,
		"MAIL_FROM=codes@example.com",
		"S3_ENDPOINT=" + c.s3.URL,
		"S3_BUCKET=" + bucketName,
		"S3_ACCESS_KEY_ID=test",
		"S3_SECRET_ACCESS_KEY=test",
		"S3_USE_PATH_STYLE=true",
	}
	c.startRedis()
	c.first, c.second = c.startInstance(), c.startInstance()
	waitForListener(t, c.first.address)
	waitForListener(t, c.second.address)
	c.waitForEventSubscribers()
	return c
}

// startRedis starts an empty Redis on the cluster's address.
func (c *cluster) startRedis() {
	c.t.Helper()
	host, port := lo.Must2(net.SplitHostPort(c.redisAddress))
	c.redis = startProcess(c.t, nil, "redis-server", "--bind", host, "--port", port, "--save", "", "--dir", c.t.TempDir())
	waitForListener(c.t, c.redisAddress)
}

// waitForEventSubscribers waits until both instances receive realtime events.
func (c *cluster) waitForEventSubscribers() {
	c.t.Helper()
	const channelName = "goodturn:events"
	client := redis.NewClient(&redis.Options{Addr: c.redisAddress})
	waitUntil(c.t, "both instances subscribe to "+channelName, func() bool {
		return client.PubSubNumSub(c.t.Context(), channelName).Val()[channelName] == 2
	})
	require.NoError(c.t, client.Close())
}

func (c *cluster) startInstance() *instance {
	c.t.Helper()
	address, metricsAddress := findFreeAddress(c.t), findFreeAddress(c.t)
	environment := slices.Concat(c.environment, []string{"HTTP_ADDRESS=" + address, "METRICS_ADDRESS=" + metricsAddress})
	return &instance{
		Server:         apptest.AttachServer(c.t, "http://"+address, c.databaseURL, c.getDeliveredCode),
		process:        startProcess(c.t, environment, binaryPath, "serve"),
		address:        address,
		metricsAddress: metricsAddress,
	}
}

func (c *cluster) getDeliveredCode(email string) string {
	return codePattern.FindString(c.smtp.GetLatest(email).Content)
}

// openThread creates two users on the first instance and an accepted direct thread between them.
func (c *cluster) openThread() (sender, recipient *apptest.User, threadID uuid.UUID) {
	sender, recipient = c.first.CreateUser(), c.first.CreateUser()
	recipient.Follow(sender)
	return sender, recipient, sender.OpenDirectThread(recipient).ID
}
