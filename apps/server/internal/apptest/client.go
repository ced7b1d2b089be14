package apptest

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	contract "goodturn/server/api"
	"goodturn/server/internal/apptest/apiclient"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// NewClient returns a generated client that sends token, if it is not empty, and that fails any
// request whose response departs from the contract.
func (s *Server) NewClient(token string) *apiclient.ClientWithResponses {
	s.t.Helper()
	client, err := apiclient.NewClientWithResponses(s.URL, apiclient.WithHTTPClient(ValidatingClient{Token: token}))
	require.NoError(s.t, err)
	return client
}

// ValidatingClient sends requests with a bearer token and validates responses against the contract.
type ValidatingClient struct {
	Token string
}

// Do implements apiclient.HttpRequestDoer.
func (c ValidatingClient) Do(request *http.Request) (*http.Response, error) {
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	body, err := io.ReadAll(response.Body)
	if err = errors.Join(err, response.Body.Close()); err != nil {
		return nil, fmt.Errorf("read response of %s: %w", request.URL.Path, err)
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, validateResponse(request, response, body)
}

// httpClient has its own transport, because httptest.Server.Close interrupts http.DefaultTransport's
// connections for every parallel test.
var httpClient = &http.Client{Transport: &http.Transport{}}

func validateResponse(request *http.Request, response *http.Response, body []byte) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return fmt.Errorf("find %s %s in the contract: %w", request.Method, request.URL.Path, err)
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(body))
}
