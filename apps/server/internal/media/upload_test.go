package media_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const imageVariantCount = 3

func sendForm(t *testing.T, uploader *apptest.User, body string) apptest.Response {
	t.Helper()
	return lo.Must(uploader.Client.UploadMediaWithBodyWithResponse(
		t.Context(), nil, "multipart/form-data; boundary=boundary", strings.NewReader(body)))
}

func TestAccountCanUploadBeforeOnboarding(t *testing.T) {
	t.Parallel()

	record := apptest.NewServer(t).SignIn("new@example.com").UploadImage()

	assert.Equal(t, api.MediaKindImage, record.Kind)
}

func TestUnsupportedFormatIsRefused(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()

	for name, content := range map[string][]byte{
		"empty":          {},
		"SVG":            []byte(`<svg xmlns="http://www.w3.org/2000/svg"></svg>`),
		"GIF":            []byte("GIF89a\x01\x00\x01\x00\x00\x00\x00;"),
		"HEIC":           encodeVideo(func(options *videoOptions) { options.brand = "heic" }),
		"audio only":     encodeVideo(func(options *videoOptions) { options.handlerType = "soun" }),
		"fragmented":     append(encodeVideo(), encodeBox("moof")...),
		"too many boxes": append(encodeVideo(), bytes.Repeat(encodeBox("free"), 10_000)...),
	} {
		t.Run(name, func(t *testing.T) {
			response := uploader.SendUpload(content, api.UploadMediaParams{})

			apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeUnsupportedMedia)
		})
	}
}

func TestFormWithoutFileFieldIsRefused(t *testing.T) {
	t.Parallel()
	body := "--boundary\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\ntext\r\n--boundary--\r\n"

	response := sendForm(t, apptest.NewServer(t).CreateUser(), body)

	apptest.AssertFieldError(t, response, "file", api.FieldErrorCodeRequired)
}

func TestFormWithoutClosingBoundaryIsRefused(t *testing.T) {
	t.Parallel()
	body := "--boundary\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n" + string(encodeVideo())

	response := sendForm(t, apptest.NewServer(t).CreateUser(), body)

	apptest.AssertError(t, response, http.StatusBadRequest, api.ErrorCodeCorruptMedia)
}

func TestRepeatedIDReturnsFirstUpload(t *testing.T) {
	t.Parallel()
	uploader := apptest.NewServer(t).CreateUser()
	firstRecord := uploader.UploadImage()

	response := uploader.SendUpload(apptest.EncodeJPEG(50, 50), api.UploadMediaParams{ID: &firstRecord.ID})

	assert.Equal(t, &firstRecord, response.JSON201)
	assert.Equal(t, firstRecord.Width, downloadImage(t, uploader, firstRecord.URL).Bounds().Dx())
}

func TestConcurrentUploadsWithOneIDStoreOneCopy(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	uploader := server.CreateUser()
	params := api.UploadMediaParams{ID: new(uuid.New())}

	statusCounts := apptest.CountStatuses(5, func(int) apptest.Response {
		return uploader.SendUpload(apptest.EncodeJPEG(8, 6), params)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, statusCounts)
	assert.Equal(t, imageVariantCount, countObjects(server))
}

func TestIDOfAnotherUserConflicts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	record := server.CreateUser().UploadImage()

	response := server.CreateUser().SendUpload(apptest.EncodeJPEG(8, 6), api.UploadMediaParams{ID: &record.ID})

	apptest.AssertError(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
	assert.Equal(t, imageVariantCount, countObjects(server))
}
