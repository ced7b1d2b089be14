package media_test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/color"
	"image/draw"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

// webpBase64 is an opaque 8×6 image. Go has no WebP encoder.
const webpBase64 = "UklGRiAAAABXRUJQVlA4TBQAAAAvB0ABAAcQ9Y/+BwCC8L9tIqL/IQ=="

func downloadImage(t *testing.T, viewer *apptest.User, url string) image.Image {
	t.Helper()
	response := viewer.FetchPath(url)
	apptest.RequireSuccess(t, response)
	decoded, format, err := image.Decode(bytes.NewReader(response.GetBody()))
	require.NoError(t, err)
	require.Equal(t, "image/"+format, response.Header.Get("Content-Type"))
	return decoded
}

func TestPhotoWithOrientation6IsRotatedClockwise(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()
	source := image.NewGray(image.Rect(0, 0, 400, 300))
	draw.Draw(source, image.Rect(0, 0, 100, 100), image.White, image.Point{}, draw.Src)

	record := uploadFile(t, uploader, encodeJPEGWithEXIF(source, 6))

	actualImage := downloadImage(t, uploader, record.URL)
	assert.Equal(t, image.Pt(300, 400), image.Pt(record.Width, record.Height))
	assert.Equal(t, image.Pt(300, 400), actualImage.Bounds().Size())
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actualImage.At(250, 50)))
}

func TestPhotoLosesGPSMetadata(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	record := uploadFile(t, uploader, encodeJPEGWithEXIF(image.NewGray(image.Rect(0, 0, 400, 300)), 6))

	for _, url := range []string{record.URL, *record.MediumURL, *record.ThumbnailURL} {
		response := uploader.FetchPath(url)
		apptest.RequireSuccess(t, response)
		assert.NotContains(t, string(response.GetBody()), "Exif")
		assert.NotContains(t, string(response.GetBody()), locationText)
	}
}

func TestLargePhotoIsResizedIntoVariants(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	record := uploadFile(t, uploader, apptest.EncodeJPEG(3200, 320))

	assert.Equal(t, image.Pt(2560, 256), image.Pt(record.Width, record.Height))
	assert.Equal(t, image.Pt(2560, 256), downloadImage(t, uploader, record.URL).Bounds().Size())
	assert.Equal(t, image.Pt(1280, 128), downloadImage(t, uploader, *record.MediumURL).Bounds().Size())
	assert.Equal(t, image.Pt(400, 40), downloadImage(t, uploader, *record.ThumbnailURL).Bounds().Size())
}

func TestResizedEdgeIsAtLeastOnePixel(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	record := uploadFile(t, uploader, apptest.EncodeJPEG(1, 9000))

	assert.Equal(t, image.Pt(1, 400), downloadImage(t, uploader, *record.ThumbnailURL).Bounds().Size())
}

func TestPNGKeepsTransparency(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	record := uploadFile(t, uploader, encodePNG(image.NewNRGBA(image.Rect(0, 0, 8, 6))))

	assert.Equal(t, color.NRGBA{}, downloadImage(t, uploader, record.URL).At(0, 0))
}

func TestWebPIsAccepted(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	record := uploadFile(t, uploader, lo.Must(base64.StdEncoding.DecodeString(webpBase64)))

	assert.Equal(t, image.Pt(8, 6), downloadImage(t, uploader, record.URL).Bounds().Size())
}

func TestOversizedDimensionsAreRefusedBeforeDecoding(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	// Decoding a file without pixel data would give corrupt_media instead.
	for _, content := range [][]byte{encodePNGHeader(50_000, 50_000), encodePNGHeader(10_000, 6001), encodePNGHeader(70_000, 1)} {
		response := uploader.SendUpload(content, api.UploadMediaParams{})

		apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeTooManyPixels)
	}
}

func TestImageOver25MBIsRefused(t *testing.T) {
	t.Parallel()
	content := append(apptest.EncodeJPEG(8, 6), make([]byte, 25<<20)...)

	response := apptest.NewServer(t).CreateUser().SendUpload(content, api.UploadMediaParams{})

	apptest.AssertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestTruncatedImageIsRefused(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()
	photo := apptest.EncodeJPEG(400, 300)

	for _, content := range [][]byte{photo[:8], photo[:len(photo)/2], encodePNGHeader(8, 6)} {
		response := uploader.SendUpload(content, api.UploadMediaParams{})

		apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeCorruptMedia)
	}
}
