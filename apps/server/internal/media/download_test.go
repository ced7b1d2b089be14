package media_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/media"
)

func TestRangeRequestReturnsPartialContent(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()
	content := encodeVideo()

	response := uploader.FetchPath(uploadFile(t, uploader, content).URL, http.Header{"Range": {"bytes=4-7"}})

	assert.Equal(t, http.StatusPartialContent, response.StatusCode())
	assert.Equal(t, fmt.Sprintf("bytes 4-7/%d", len(content)), response.Header.Get("Content-Range"))
	assert.Equal(t, "ftyp", string(response.GetBody()))
}

func TestRangePastEndIsNotSatisfiable(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	response := uploader.FetchPath(uploader.UploadImage().URL, http.Header{"Range": {"bytes=999999-"}})

	assert.Equal(t, http.StatusRequestedRangeNotSatisfiable, response.StatusCode())
}

func TestMultipleRangesReturnWholeContent(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	response := uploader.FetchPath(uploader.UploadImage().URL, http.Header{"Range": {"bytes=0-1,4-5"}})

	assert.Equal(t, http.StatusOK, response.StatusCode())
}

func TestVideoHasNoThumbnailVariant(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()
	video := uploadFile(t, uploader, encodeVideo())

	response := uploader.FetchPath(media.BuildURL(video.ID, api.MediaVariantThumbnail))

	apptest.AssertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRevalidationRepeatsAccessCheck(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, follower := server.CreateUser(), server.CreateUser()
	follower.Follow(author)
	_, url := publishPhoto(author, apptest.WithFollowersAudience())
	condition := http.Header{"If-None-Match": {follower.FetchPath(url).Header.Get("ETag")}}
	assert.Equal(t, http.StatusNotModified, follower.FetchPath(url, condition).StatusCode())

	follower.Unfollow(author)

	assert.Equal(t, http.StatusNotFound, follower.FetchPath(url, condition).StatusCode())
}

func TestSharedCacheMayStoreOnlyAvatarsAndBanners(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	_, photoURL := publishPhoto(author)
	_, bannerURL := createCommunityWithBanner(author)

	for url, expectedHeader := range map[string]string{
		setAvatar(t, author):                  "public, max-age=86400",
		bannerURL:                             "public, max-age=86400",
		photoURL:                              "private, no-cache",
		author.UploadImage().URL:              "private, no-cache",
		server.CreateUser().UploadImage().URL: "no-store",
	} {
		assert.Equal(t, expectedHeader, author.FetchPath(url).Header.Get("Cache-Control"))
	}
}
