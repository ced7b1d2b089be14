package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

func TestEveryOperationHasRoute(t *testing.T) {
	t.Parallel()
	routes := lo.Map(apptest.NewServer(t).Router.Routes(), func(route gin.RouteInfo, _ int) string {
		return route.Method + " " + route.Path
	})

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		assert.Contains(t, routes, request.method+" "+strings.NewReplacer("{", ":", "}", "").Replace(request.path))
	})
}

func TestSecuredOperationsRequireToken(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.operation.Security == nil {
			apptest.AssertError(t, request.sendTo(t, server, ""), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		}
	})
}

func TestMemberOperationsRequireOnboarding(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := server.SignIn("ana@example.com").Token

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.operation.Security == nil && request.operation.Extensions["x-required-role"] != "account" {
			apptest.AssertError(t, request.sendTo(t, server, token), http.StatusForbidden, api.ErrorCodeOnboardingRequired)
		}
	})
}

func TestStaffOperationsRefuseMembers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := server.CreateCreator().Token

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.operation.Extensions["x-required-role"] == "staff" || strings.HasPrefix(request.path, "/staff/") {
			apptest.AssertError(t, request.sendTo(t, server, token), http.StatusForbidden, api.ErrorCodeForbidden)
		}
	})
}

func TestSchemaValidRequestsWithUnknownIDsCauseNoServerError(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	tokens := []string{server.CreateStaff().Token, server.CreateCreator().Token}

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.endsSession() {
			return
		}
		variants := []contractRequest{request}
		for _, parameter := range request.operation.Parameters {
			variants = append(variants, request.withParameter(parameter.Value.Name, generateValue(parameter.Value.Schema.Value)))
		}
		for _, pair := range lo.CrossJoin2(variants, tokens) {
			response := pair.A.sendTo(t, server, pair.B)
			assert.Less(t, response.status, http.StatusInternalServerError, "parameters %v: %s", pair.A.parameters, response.body)
		}
	})
}

func TestInvalidParametersAreRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := server.CreateStaff().Token

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		for _, parameter := range request.operation.Parameters {
			values := generateInvalidValues(parameter.Value.Schema.Value)
			values["invalid UTF-8"] = "a\xffb"
			for description, value := range values {
				response := request.withParameter(parameter.Value.Name, value).sendTo(t, server, token)
				assert.Equal(t, http.StatusBadRequest, response.status, "%s %s: %s", parameter.Value.Name, description, response.body)
			}
		}
	})
}

func TestInvalidBodyFieldsAreRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := server.CreateStaff().Token

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.body == nil {
			return
		}
		for name, property := range request.getBodySchema().Properties {
			for description, value := range generateInvalidValues(property.Value) {
				body := lo.Must(json.Marshal(lo.Assign(request.body, map[string]any{name: value})))
				response := request.withRawBody(body).sendTo(t, server, token)
				assert.Equal(t, http.StatusBadRequest, response.status, "%s %s", name, description)
				assert.Contains(t, string(response.body), `"fields":{"`+name, description)
			}
		}
	})
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := server.CreateStaff().Token
	const depth = 20_000
	deeplyNestedBody := strings.Repeat(`{"a":`, depth) + "1" + strings.Repeat("}", depth)

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.operation.RequestBody == nil {
			return
		}
		for _, body := range []string{"", "null", "[]", `{"id":`, deeplyNestedBody} {
			response := request.withRawBody([]byte(body)).sendTo(t, server, token)
			assert.Equal(t, http.StatusBadRequest, response.status, "body %.10q", body)
		}
	})
}

func TestOversizedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := server.CreateStaff().Token
	body := []byte(`{"padding":"` + strings.Repeat("a", 1<<20) + `"}`)

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.body != nil {
			response := request.withRawBody(body).sendTo(t, server, token)
			apptest.AssertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
		}
	})
}

func TestMalformedCursorsAreRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := server.CreateStaff().Token

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.operation.Parameters.GetByInAndName("query", "cursor") != nil {
			response := request.withParameter("cursor", "malformed").sendTo(t, server, token)
			assert.Equal(t, 4, response.status/100, "status %d: %s", response.status, response.body)
		}
	})
}

func TestCursorsWithExtremeValuesCauseNoServerError(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := server.CreateStaff().Token

	runForEachOperation(t, func(t *testing.T, request contractRequest) {
		if request.operation.Parameters.GetByInAndName("query", "cursor") == nil {
			return
		}
		for _, position := range []string{`null`, `{}`, `{"r":9223372036854775807,"t":"0000-01-01T00:00:00+23:59"}`} {
			response := request.withParameter("cursor", base64.RawURLEncoding.EncodeToString([]byte(position))).sendTo(t, server, token)
			assert.Less(t, response.status, http.StatusInternalServerError, "position %s", position)
		}
	})
}
