package media_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/objectstore"
)

var errStoreUnavailable = errors.New("object store is unavailable")

// failingStore fails every call while isUnavailable is set.
type failingStore struct {
	objectstore.Store
	isUnavailable atomic.Bool
}

func (s *failingStore) PutObject(ctx context.Context, key, contentType string, content io.ReadSeeker) error {
	if s.isUnavailable.Load() {
		return errStoreUnavailable
	}
	return s.Store.PutObject(ctx, key, contentType, content)
}

func (s *failingStore) OpenObject(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	if s.isUnavailable.Load() {
		return nil, errStoreUnavailable
	}
	return s.Store.OpenObject(ctx, key)
}

func (s *failingStore) DeleteObject(ctx context.Context, key string) error {
	if s.isUnavailable.Load() {
		return errStoreUnavailable
	}
	return s.Store.DeleteObject(ctx, key)
}

func newServerWithFailingStore(t *testing.T) (*apptest.Server, *failingStore) {
	t.Helper()
	store := &failingStore{}
	return apptest.NewServer(t, func(dependencies *app.Dependencies) {
		store.Store, dependencies.Objects = dependencies.Objects, store
	}), store
}

func TestUploadDuringStoreOutageReturns503AndStoresNoRow(t *testing.T) {
	t.Parallel()
	server, store := newServerWithFailingStore(t)
	store.isUnavailable.Store(true)

	response := server.CreateUser().SendUpload(apptest.EncodeJPEG(8, 6), api.UploadMediaParams{})

	apptest.AssertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeStorageUnavailable)
	assert.Zero(t, server.QueryInt("SELECT count(*) FROM media"))
}

func TestDownloadDuringStoreOutageReturns503(t *testing.T) {
	t.Parallel()
	server, store := newServerWithFailingStore(t)
	uploader := server.CreateUser()
	url := uploader.UploadImage().URL
	store.isUnavailable.Store(true)

	apptest.AssertError(t, uploader.FetchPath(url), http.StatusServiceUnavailable, api.ErrorCodeStorageUnavailable)
}

func TestCleanupResumesAfterStoreOutage(t *testing.T) {
	t.Parallel()
	server, store := newServerWithFailingStore(t)
	server.CreateUser().UploadImage()
	server.Clock.Advance(retention + time.Second)
	store.isUnavailable.Store(true)
	require.ErrorIs(t, server.Services.Media.DeleteUnusedMedia(t.Context()), errStoreUnavailable)
	store.isUnavailable.Store(false)

	require.NoError(t, server.Services.Media.DeleteUnusedMedia(t.Context()))

	assert.Zero(t, countObjects(server))
}
