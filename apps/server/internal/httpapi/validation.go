package httpapi

import (
	"cmp"
	"errors"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

const maxJSONBodyBytes = 1 << 20

// validateRequest checks the parameters and the JSON body against the contract.
func (h *handler) validateRequest(c *gin.Context) {
	// authorizeRequest has refused routes without an operation.
	operation, _ := h.findOperation(c)
	if !operation.isUpload {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes)
	}
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}

	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      operation.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: operation.isUpload, KeepValidatedValue: true},
	})
	if err != nil {
		abortWithError(c, convertValidationError(err))
	} else if field, isFound := findUnstorableField(c); isFound {
		abortWithError(c, apperror.NewInvalidField(field, api.FieldErrorCodeInvalid))
	}
}

// convertValidationError names the field and the limit. It drops the validator's text, which
// repeats the submitted value.
func convertValidationError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.TooLarge, api.ErrorCodePayloadTooLarge, "request body exceeds %d bytes", maxJSONBodyBytes)
	}
	field := "request"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.NewInvalidField(field, api.FieldErrorCodeInvalid)
	}

	field = cmp.Or(strings.Join(schemaError.JSONPointer(), "."), field)
	switch schema := schemaError.Schema; schemaError.SchemaField {
	case "required":
		return apperror.NewInvalidField(field, api.FieldErrorCodeRequired)
	case "minLength":
		return apperror.NewFieldLimit(field, api.FieldErrorCodeTooShort, int(schema.MinLength))
	case "maxLength":
		return apperror.NewFieldLimit(field, api.FieldErrorCodeTooLong, int(*schema.MaxLength))
	case "minItems":
		return apperror.NewFieldLimit(field, api.FieldErrorCodeTooFew, int(schema.MinItems))
	case "maxItems":
		return apperror.NewFieldLimit(field, api.FieldErrorCodeTooMany, int(*schema.MaxItems))
	case "minimum":
		return apperror.NewFieldLimit(field, api.FieldErrorCodeTooSmall, int(*schema.Min))
	case "maximum":
		return apperror.NewFieldLimit(field, api.FieldErrorCodeTooLarge, int(*schema.Max))
	default:
		return apperror.NewInvalidField(field, api.FieldErrorCodeInvalid)
	}
}

// findUnstorableField returns a parameter or body field whose text PostgreSQL would refuse, or
// that gives a new entity the nil UUID.
func findUnstorableField(c *gin.Context) (string, bool) {
	for _, parameter := range c.Params {
		if !isStorableText(parameter.Value) {
			return parameter.Key, true
		}
	}
	for name, values := range c.Request.URL.Query() {
		if !isStorableText(strings.Join(values, " ")) || isNilID(name, values[0]) {
			return name, true
		}
	}
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
		path, isFound := findUnstorableValue(body.ValidatedValue())
		return strings.TrimPrefix(path, "."), isFound
	}
	return "", false
}

func findUnstorableValue(value any) (string, bool) {
	switch value := value.(type) {
	case string:
		return "", !isStorableText(value)
	case []any:
		for index, element := range value {
			if path, isFound := findUnstorableValue(element); isFound {
				return "." + strconv.Itoa(index) + path, true
			}
		}
	case map[string]any:
		for key, member := range value {
			if path, isFound := findUnstorableValue(member); isFound || isNilID(key, member) {
				return "." + key + path, true
			}
		}
	}
	return "", false
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// isNilID detects the client-generated id that GORM would treat as an unset primary key.
func isNilID(field string, value any) bool {
	return field == "id" && value == uuid.Nil.String()
}
