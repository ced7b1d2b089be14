package apptest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/api"
)

// Response is any response of the generated client.
type Response interface {
	StatusCode() int
	GetBody() []byte
}

// RequireSuccess stops the test unless the status is 2xx.
func RequireSuccess(t *testing.T, response Response) {
	t.Helper()
	require.Less(t, response.StatusCode(), http.StatusMultipleChoices, "response body: %s", response.GetBody())
}

// AssertError checks the status and the error code.
func AssertError(t *testing.T, response Response, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	assert.Equal(t, expectedCode, requireError(t, response, expectedStatus).Code)
}

// AssertFieldError checks for a 400 response that names field with expectedCode.
func AssertFieldError(t *testing.T, response Response, field string, expectedCode api.FieldErrorCode) {
	t.Helper()
	body := requireError(t, response, http.StatusBadRequest)
	assert.Equal(t, expectedCode, body.Fields[field].Code, "response body: %s", response.GetBody())
}

func requireError(t *testing.T, response Response, expectedStatus int) api.APIError {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode(), "response body: %s", response.GetBody())
	var body api.APIError
	require.NoError(t, json.Unmarshal(response.GetBody(), &body))
	return body
}

// CountStatuses sends requestCount requests concurrently and counts the responses by status.
func CountStatuses(requestCount int, sendRequest func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = sendRequest(index).StatusCode() })
	}
	group.Wait()

	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
