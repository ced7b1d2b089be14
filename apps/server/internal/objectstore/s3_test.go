package objectstore_test

import (
	"io"
	"io/fs"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"testing/iotest"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/objectstore"
)

const (
	bucketName    = "goodturn"
	objectKey     = "media/1/full"
	objectContent = "0123456789abcdefghij"
)

func newStore(t *testing.T, handler http.Handler) objectstore.Store {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return objectstore.NewS3Store(objectstore.S3Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: bucketName,
		AccessKeyID: "test", SecretAccessKey: "test", UsePathStyle: true,
	})
}

// newSeededStore returns a store on gofakes3 that holds one object, and the count of later requests.
func newSeededStore(t *testing.T) (objectstore.Store, *atomic.Int32) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucketName))
	handler := gofakes3.New(backend).Server()
	var requestCount atomic.Int32
	store := newStore(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requestCount.Add(1)
		handler.ServeHTTP(writer, request)
	}))
	require.NoError(t, store.PutObject(t.Context(), objectKey, "video/mp4", strings.NewReader(objectContent)))
	requestCount.Store(0)
	return store, &requestCount
}

func openObject(t *testing.T, store objectstore.Store) io.ReadSeeker {
	t.Helper()
	object, err := store.OpenObject(t.Context(), objectKey)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, object.Close()) })
	return object
}

func TestOpenedObjectSupportsReadAndSeek(t *testing.T) {
	t.Parallel()
	store, _ := newSeededStore(t)

	assert.NoError(t, iotest.TestReader(openObject(t, store), []byte(objectContent)))
}

func TestServingWholeObjectCostsOneRequest(t *testing.T) {
	t.Parallel()
	store, requestCount := newSeededStore(t)
	recorder := httptest.NewRecorder()
	recorder.Header().Set("Content-Type", "video/mp4")

	http.ServeContent(recorder, httptest.NewRequest(http.MethodGet, "/", nil), "", time.Time{}, openObject(t, store))

	assert.Equal(t, objectContent, recorder.Body.String())
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestDeletedObjectDoesNotExist(t *testing.T) {
	t.Parallel()
	store, _ := newSeededStore(t)

	require.NoError(t, store.DeleteObject(t.Context(), objectKey))

	_, err := store.OpenObject(t.Context(), objectKey)
	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestDeletingAbsentObjectSucceeds(t *testing.T) {
	t.Parallel()
	store, _ := newSeededStore(t)

	assert.NoError(t, store.DeleteObject(t.Context(), "media/absent"))
}

func TestRefusedRequestIsNotReportedAsAbsentObject(t *testing.T) {
	t.Parallel()
	store := newStore(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusForbidden)
	}))

	_, err := store.OpenObject(t.Context(), objectKey)

	require.Error(t, err)
	assert.NotErrorIs(t, err, fs.ErrNotExist)
}
