package httpapi

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	contract "goodturn/server/api"
)

// role is the least that an operation requires of its caller.
type role int

const (
	rolePublic role = iota
	// roleOptional authenticates a token if one is sent.
	roleOptional
	roleAccount
	roleMember
	roleStaff
)

// operation is what the contract says about one route.
type operation struct {
	id           string
	route        *routers.Route
	requiredRole role
	// isUpload is true for a multipart body, which the handler streams and limits itself.
	isUpload bool
	// isStream is true for an operation that REQUEST_TIMEOUT does not apply to.
	isStream bool
}

var streamOperationIDs = []string{"uploadMedia", "downloadMedia", "openSocket"}

// loadOperations indexes the contract's operations by method and Gin path, such as "GET /users/:id".
func loadOperations() (map[string]operation, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			requiredRole, err := parseRequiredRole(definition)
			if err != nil {
				return nil, err
			}
			// authorizeRequest enforces security; the validator's own check would buffer the whole body.
			unsecured := *definition
			unsecured.Security = openapi3.NewSecurityRequirements()
			operations[method+" "+toGinPath.Replace(path)] = operation{
				id:           definition.OperationID,
				route:        &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: &unsecured},
				requiredRole: requiredRole,
				isUpload:     definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
				isStream:     slices.Contains(streamOperationIDs, definition.OperationID),
			}
		}
	}
	return operations, nil
}

func parseRequiredRole(definition *openapi3.Operation) (role, error) {
	switch extension := definition.Extensions["x-required-role"]; {
	case definition.Security != nil && len(*definition.Security) == 0:
		return rolePublic, nil
	case definition.Security != nil && len((*definition.Security)[0]) == 0:
		return roleOptional, nil
	case extension == nil:
		return roleMember, nil
	case extension == "account":
		return roleAccount, nil
	case extension == "staff":
		return roleStaff, nil
	default:
		return 0, fmt.Errorf("operation %s has unknown x-required-role %v", definition.OperationID, extension)
	}
}

func (h *handler) findOperation(c *gin.Context) (operation, bool) {
	match, ok := h.operations[c.Request.Method+" "+c.FullPath()]
	return match, ok
}
