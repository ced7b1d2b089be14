package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. It keeps those requests
// out of the error log and the 5xx rate.
const statusClientClosedRequest = 499

var (
	errTemporaryFailure = apperror.New(apperror.Unavailable, api.ErrorCodeServiceUnavailable,
		"the request timed out or PostgreSQL is unavailable")
	errConcurrentDeletion = apperror.New(apperror.NotFound, api.ErrorCodeNotFound,
		"an entity that the request references was deleted concurrently")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:      http.StatusBadRequest,
	apperror.Unauthorized: http.StatusUnauthorized,
	apperror.Forbidden:    http.StatusForbidden,
	apperror.NotFound:     http.StatusNotFound,
	apperror.Conflict:     http.StatusConflict,
	apperror.TooLarge:     http.StatusRequestEntityTooLarge,
	apperror.RateLimited:  http.StatusTooManyRequests,
	apperror.Unavailable:  http.StatusServiceUnavailable,
}

// abortWithError is the only mapping from an error to a response. It records err for logRequest.
func abortWithError(c *gin.Context, err error) {
	c.Errors = append(c.Errors, &gin.Error{Err: err, Type: gin.ErrorTypePrivate})
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if errors.Is(err, context.Canceled) && c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	refusal, ok := findRefusal(err)
	if !ok {
		c.AbortWithStatusJSON(http.StatusInternalServerError, api.APIError{
			Code:    api.ErrorCodeInternalError,
			Message: "internal error in request " + c.Writer.Header().Get(requestIDHeader),
		})
		return
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(statusByKind[refusal.Kind], api.APIError{
		Code: refusal.Code, Message: refusal.Message, Fields: refusal.Fields, Community: refusal.Community,
	})
}

// findRefusal returns the error that the client receives for err, or false if err is an internal failure.
func findRefusal(err error) (*apperror.Error, bool) {
	switch refusal, ok := errors.AsType[*apperror.Error](err); {
	case ok:
		return refusal, true
	case errors.Is(err, context.DeadlineExceeded), database.IsTransient(err):
		return errTemporaryFailure, true
	case database.IsForeignKeyViolation(err):
		return errConcurrentDeletion, true
	default:
		return nil, false
	}
}

// abortWithMalformedRequest answers a request that the generated code could not bind.
func abortWithMalformedRequest(c *gin.Context, err error) {
	abortWithError(c, errors.Join(apperror.NewInvalidField("request", api.FieldErrorCodeInvalid), err))
}

func abortWithPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
