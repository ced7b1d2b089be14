package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	contract "goodturn/server/api"
	"goodturn/server/internal/apptest"
)

// contractRequest is a request that satisfies the schemas of one operation until a test changes it.
type contractRequest struct {
	operation    *openapi3.Operation
	method, path string
	parameters   map[string]any
	body         map[string]any
	// rawBody replaces body if it is set.
	rawBody []byte
}

type contractResponse struct {
	status int
	body   []byte
}

func (r contractResponse) StatusCode() int { return r.status }
func (r contractResponse) GetBody() []byte { return r.body }

// runForEachOperation runs check in one subtest per operation, with the required inputs filled in.
func runForEachOperation(t *testing.T, check func(t *testing.T, request contractRequest)) {
	paths := lo.Must(contract.Load()).Paths
	for _, path := range paths.InMatchingOrder() {
		for method, operation := range paths.Value(path).Operations() {
			request := contractRequest{operation: operation, method: method, path: path, parameters: map[string]any{}}
			for _, parameter := range operation.Parameters {
				if parameter.Value.Required {
					request.parameters[parameter.Value.Name] = generateValue(parameter.Value.Schema.Value)
				}
			}
			if schema := request.getBodySchema(); schema != nil {
				request.body = generateObject(schema)
			}
			t.Run(operation.OperationID, func(t *testing.T) { check(t, request) })
		}
	}
}

func generateValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date-time":
		return "2030-02-01T00:00:00Z"
	case schema.Type.Is(openapi3.TypeString):
		return strings.Repeat("a", max(int(schema.MinLength), 2))
	case schema.Type.Is(openapi3.TypeInteger):
		return int(lo.FromPtrOr(schema.Min, 1))
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeArray):
		return generateArray(schema, max(int(schema.MinItems), 1))
	default:
		return generateObject(schema)
	}
}

func generateArray(schema *openapi3.Schema, length int) []any {
	return lo.Times(length, func(int) any { return generateValue(schema.Items.Value) })
}

func generateObject(schema *openapi3.Schema) map[string]any {
	return lo.SliceToMap(schema.Required, func(name string) (string, any) {
		return name, generateValue(schema.Properties[name].Value)
	})
}

// generateInvalidValues returns one value per way to violate schema, keyed by a description.
func generateInvalidValues(schema *openapi3.Schema) map[string]any {
	values := map[string]any{}
	if !schema.Type.Is(openapi3.TypeString) || schema.Format != "" || len(schema.Enum) > 0 {
		values["malformed"] = "malformed"
	} else {
		values["NUL"] = "a\x00b"
	}
	if schema.MaxLength != nil {
		values["too long"] = strings.Repeat("a", int(*schema.MaxLength)+1)
	}
	if schema.Min != nil {
		values["too small"] = int(*schema.Min) - 1
	}
	if schema.Max != nil {
		values["too large"] = int(*schema.Max) + 1
	}
	if schema.MaxItems != nil {
		values["too many"] = generateArray(schema, int(*schema.MaxItems)+1)
	}
	if schema.Items != nil {
		for description, element := range generateInvalidValues(schema.Items.Value) {
			values["element "+description] = append(generateArray(schema, int(schema.MinItems)), element)
		}
	}
	for name, property := range schema.Properties {
		for description, member := range generateInvalidValues(property.Value) {
			values[name+" "+description] = lo.Assign(generateObject(schema), map[string]any{name: member})
		}
	}
	return values
}

// getBodySchema returns nil unless the operation takes a JSON body.
func (r contractRequest) getBodySchema() *openapi3.Schema {
	if body := r.operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return body.Value.Content["application/json"].Schema.Value
	}
	return nil
}

func (r contractRequest) withParameter(name string, value any) contractRequest {
	r.parameters = maps.Clone(r.parameters)
	r.parameters[name] = value
	return r
}

func (r contractRequest) withRawBody(body []byte) contractRequest {
	r.rawBody = body
	return r
}

func (r contractRequest) endsSession() bool {
	return slices.Contains([]string{"signOut", "deleteAccount"}, r.operation.OperationID)
}

func (r contractRequest) sendTo(t *testing.T, server *apptest.Server, token string) contractResponse {
	t.Helper()
	path, query := r.path, url.Values{}
	for name, value := range r.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	if r.rawBody == nil && r.body != nil {
		r.rawBody = lo.Must(json.Marshal(r.body))
	}
	request := lo.Must(http.NewRequestWithContext(t.Context(), r.method, server.URL+path+"?"+query.Encode(), bytes.NewReader(r.rawBody)))
	request.Header.Set("Content-Type", "application/json")
	response, err := apptest.ValidatingClient{Token: token}.Do(request)
	require.NoError(t, err)
	body := lo.Must(io.ReadAll(response.Body))
	require.NoError(t, response.Body.Close())
	return contractResponse{status: response.StatusCode, body: body}
}
