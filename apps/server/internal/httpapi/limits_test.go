package httpapi_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
	"goodturn/server/internal/objectstore"
)

const shortTimeout = 2 * time.Second

func shortenRequestTimeout(dependencies *app.Dependencies) {
	dependencies.Config.RequestTimeout, dependencies.Config.StatementTimeout = shortTimeout, 0
}

func shortenStatementTimeout(dependencies *app.Dependencies) {
	dependencies.Config.RequestTimeout, dependencies.Config.StatementTimeout = time.Hour, shortTimeout
}

// slowStore takes longer than shortTimeout to store or open the full variant of an image.
type slowStore struct{ objectstore.Store }

func (s slowStore) PutObject(ctx context.Context, key, contentType string, content io.ReadSeeker) error {
	if err := delayFullVariant(ctx, key); err != nil {
		return err
	}
	return s.Store.PutObject(ctx, key, contentType, content)
}

func (s slowStore) OpenObject(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	if err := delayFullVariant(ctx, key); err != nil {
		return nil, err
	}
	return s.Store.OpenObject(ctx, key)
}

func delayFullVariant(ctx context.Context, key string) error {
	if strings.HasSuffix(key, string(api.MediaVariantFull)) {
		select {
		case <-ctx.Done():
		case <-time.After(shortTimeout * 11 / 10):
		}
	}
	return ctx.Err()
}

func TestBlockedRequestTimesOutWith503(t *testing.T) {
	t.Parallel()
	for name, override := range map[string]func(*app.Dependencies){"request": shortenRequestTimeout, "statement": shortenStatementTimeout} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t, override)

			response := lo.Must(database.QueryInTransaction(t.Context(), server.DB, func(tx *database.Tx) (apptest.Response, error) {
				require.NoError(t, tx.Exec("LOCK TABLE passkey_challenges").Error)
				return server.NewClient("").BeginPasskeySignInWithResponse(t.Context())
			}))

			apptest.AssertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
		})
	}
}

func TestIncompleteBodyIsRefusedAfterRequestTimeout(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, shortenRequestTimeout)
	connection := lo.Must(net.Dial("tcp", strings.TrimPrefix(server.URL, "http://")))
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))

	lo.Must(io.WriteString(connection, "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Length: 99\r\n\r\n{"))

	assert.Contains(t, string(lo.Must(io.ReadAll(connection))), "400 Bad Request")
}

func TestStreamsOutlastRequestTimeout(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, shortenRequestTimeout, func(dependencies *app.Dependencies) {
		dependencies.Objects = slowStore{dependencies.Objects}
	})
	member := server.CreateUser()
	socket := server.OpenSocket(member)

	apptest.RequireSuccess(t, member.FetchPath(member.UploadImage().URL))

	server.CreateUser().Follow(member)
	assert.Contains(t, socket.DrainEventTypes(), "activity")
}
