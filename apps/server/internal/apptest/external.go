package apptest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/dev/fakes"
	"goodturn/server/internal/app"
	"goodturn/server/internal/database"
)

// AttachServer returns a Server for an instance that runs in another process. It has the factories
// and SQL helpers, but no services, and its Clock does not control the instance. getCode returns the
// newest code sent to an address.
func AttachServer(t *testing.T, baseURL, databaseURL string, getCode func(email string) string) *Server {
	t.Helper()
	pool, err := database.OpenPool(databaseURL, 1, 0)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	db, err := database.New(pool, time.Now, nil)
	require.NoError(t, err)
	return &Server{App: &app.App{DB: db}, URL: baseURL, Clock: &fakes.Clock{}, t: t, getCode: getCode}
}
