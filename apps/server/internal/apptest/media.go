package apptest

import (
	"bytes"
	"errors"
	"image"
	"image/jpeg"
	"io"
	"maps"
	"mime/multipart"
	"net/http"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest/apiclient"
)

// EncodeJPEG returns a black JPEG image.
func EncodeJPEG(width, height int) []byte {
	var encoded bytes.Buffer
	lo.Must0(jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

// UploadImage uploads a small JPEG image.
func (u *User) UploadImage() api.Media {
	u.t.Helper()
	response := u.SendUpload(EncodeJPEG(16, 12), api.UploadMediaParams{})
	RequireSuccess(u.t, response)
	return *response.JSON201
}

// SendUpload posts content as the multipart field file and returns the response, whatever its status.
func (u *User) SendUpload(content []byte, params api.UploadMediaParams) *apiclient.UploadMediaResponse {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	lo.Must(lo.Must(form.CreateFormFile("file", "upload")).Write(content))
	lo.Must0(form.Close())
	return lo.Must(u.Client.UploadMediaWithBodyWithResponse(u.t.Context(), &params, form.FormDataContentType(), &body))
}

// RawResponse is the Response of an operation that the generated client lacks.
type RawResponse struct {
	Header http.Header

	statusCode int
	body       []byte
}

// StatusCode implements Response.
func (r RawResponse) StatusCode() int { return r.statusCode }

// GetBody implements Response.
func (r RawResponse) GetBody() []byte { return r.body }

// FetchPath sends GET for a path, such as a media URL, with the user's token.
func (u *User) FetchPath(path string, headers ...http.Header) RawResponse {
	u.t.Helper()
	return u.server.FetchPath(path, append(headers, http.Header{"Authorization": {"Bearer " + u.Token}})...)
}

// FetchPath sends GET for a path, such as a media URL or a share page, as an anonymous visitor.
func (s *Server) FetchPath(path string, headers ...http.Header) RawResponse {
	s.t.Helper()
	request, err := http.NewRequestWithContext(s.t.Context(), http.MethodGet, s.URL+path, nil)
	require.NoError(s.t, err)
	for _, header := range headers {
		maps.Copy(request.Header, header)
	}
	response, err := httpClient.Do(request)
	require.NoError(s.t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(s.t, errors.Join(err, response.Body.Close()))
	return RawResponse{Header: response.Header, statusCode: response.StatusCode, body: body}
}
