package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/apptest"
)

const retention = 30 * 24 * time.Hour

func TestCleanupDeletesExpiredUnattachedUploads(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	uploader := server.CreateUser()
	// One more than a batch.
	for range 21 {
		uploader.UploadImage()
	}
	server.Clock.Advance(retention + time.Second)

	require.NoError(t, server.Services.Media.DeleteUnusedMedia(t.Context()))

	assert.Zero(t, countObjects(server))
	assert.Zero(t, server.QueryInt("SELECT count(*) FROM media"))
}

func TestCleanupKeepsAttachedAndRecentMedia(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	_, attachedURL := publishPhoto(author)
	server.Clock.Advance(time.Hour)
	recentURL := author.UploadImage().URL
	server.Clock.Advance(retention - time.Minute)

	require.NoError(t, server.Services.Media.DeleteUnusedMedia(t.Context()))

	assertStatus(t, http.StatusOK, attachedURL, author)
	assertStatus(t, http.StatusOK, recentURL, author)
}

func TestCleanupDeletesMediaOfDeletedAccountAtOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	publishPhoto(author)
	uploadFile(t, author, encodeVideo())
	server.ExecSQL("DELETE FROM users WHERE id = ?", author.ID)

	require.NoError(t, server.Services.Media.DeleteUnusedMedia(t.Context()))

	assert.Zero(t, countObjects(server))
}
