package media_test

import (
	"bytes"
	"image"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/media"
)

func TestVideoRecordIsReadFromFile(t *testing.T) {
	t.Parallel()

	record := uploadFile(t, apptest.NewServer(t).CreateUser(), encodeVideo())

	expectedRecord := api.Media{
		ID: record.ID, Kind: api.MediaKindVideo, Width: 1920, Height: 1080, DurationSec: new(12),
		URL: "/media/" + record.ID.String() + "/full",
	}
	assert.Equal(t, expectedRecord, record)
}

func TestVideoContentTypeFollowsBrand(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	for brand, expectedType := range map[string]string{"mp42": "video/mp4", "qt  ": "video/quicktime"} {
		record := uploadFile(t, uploader, encodeVideo(func(options *videoOptions) { options.brand = brand }))

		assert.Equal(t, expectedType, uploader.FetchPath(record.URL).Header.Get("Content-Type"))
	}
}

func TestRotatedVideoReportsDisplayedDimensions(t *testing.T) {
	t.Parallel()
	content := encodeVideo(func(options *videoOptions) { options.matrix = [9]int32{1: 1 << 16, 3: -1 << 16, 8: 1 << 30} })

	record := uploadFile(t, apptest.NewServer(t).CreateUser(), content)

	assert.Equal(t, image.Pt(1080, 1920), image.Pt(record.Width, record.Height))
}

func TestVideoLosesLocationAndKeepsSampleOffsets(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()
	content := encodeVideo()

	storedContent := uploader.FetchPath(uploadFile(t, uploader, content).URL).GetBody()

	assert.NotContains(t, string(storedContent), locationText)
	assert.Len(t, storedContent, len(content))
	assert.Equal(t, bytes.Index(content, []byte(sampleData)), bytes.Index(storedContent, []byte(sampleData)))
}

func TestVideoAFewFramesOver180SecondsIsAccepted(t *testing.T) {
	t.Parallel()

	record := uploadFile(t, apptest.NewServer(t).CreateUser(), encodeVideo(withDuration(180_100*time.Millisecond)))

	assert.Equal(t, 180, *record.DurationSec)
}

func TestVideoOf181SecondsIsRefused(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t).CreateUser().SendUpload(encodeVideo(withDuration(181*time.Second)), api.UploadMediaParams{})

	apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeVideoTooLong)
}

func TestCorruptVideoIsRefused(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()
	video := encodeVideo()
	movieOffset := bytes.Index(video, []byte("moov")) - 4

	for _, content := range [][]byte{video[:len(video)-10], video[:movieOffset], encodeVideo(withDuration(0))} {
		response := uploader.SendUpload(content, api.UploadMediaParams{})

		apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeCorruptMedia)
	}
}

func TestFragmentedVideoIsRefused(t *testing.T) {
	t.Parallel()
	content := append(encodeVideo(), encodeBox("moof")...)

	response := apptest.NewServer(t).CreateUser().SendUpload(content, api.UploadMediaParams{})

	apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeUnsupportedMedia)
}

func TestPosterSharesAccessOfItsVideo(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.CreateUser()
	poster := author.UploadImage()
	video := author.SendUpload(encodeVideo(), api.UploadMediaParams{PosterMediaID: &poster.ID}).JSON201

	item := author.PublishText(apptest.WithMedia(video.ID))

	assert.Equal(t, poster.MediumURL, item.Media[0].MediumURL)
	assert.Equal(t, http.StatusOK, server.FetchPath(*poster.MediumURL).StatusCode())
}

func TestPosterMustBeUnattachedImageOfUploader(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	uploader := server.CreateUser()
	attachedImage := uploader.UploadImage()
	uploader.PublishText(apptest.WithMedia(attachedImage.ID))

	for _, poster := range []api.Media{attachedImage, server.CreateUser().UploadImage(), uploadFile(t, uploader, encodeVideo())} {
		response := uploader.SendUpload(encodeVideo(), api.UploadMediaParams{PosterMediaID: &poster.ID})

		apptest.AssertFieldError(t, response, "posterMediaId", api.FieldErrorCodeInvalid)
	}
}

// FuzzProcessVideo checks that any content is either refused as invalid or keeps its size.
func FuzzProcessVideo(f *testing.F) {
	f.Add(encodeVideo())
	f.Add(append(encodeVideo(), encodeBigEndian(uint32(1), []byte("free"), uint64(1<<63))...))
	f.Fuzz(func(t *testing.T, content []byte) {
		file := lo.Must(os.Create(filepath.Join(t.TempDir(), "video")))
		t.Cleanup(func() { assert.NoError(t, file.Close()) })
		lo.Must(file.Write(content))

		_, err := media.ProcessVideo(file, "video/mp4")

		require.True(t, err == nil || apperror.IsKind(err, apperror.Invalid), "unexpected error: %v", err)
		assert.EqualValues(t, len(content), lo.Must(file.Stat()).Size())
	})
}
