// Package apperror declares the errors that services return for a request that they refuse.
// Any other error is an internal failure, and its text never reaches the client.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"goodturn/server/internal/api"
)

// Kind classifies an Error. Package httpapi maps each Kind to one HTTP status.
type Kind int

// Values of Kind.
const (
	Invalid Kind = iota
	Unauthorized
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	Unavailable
)

// Error is a refusal with a code that the app translates.
type Error struct {
	Kind       Kind
	Code       api.ErrorCode
	Message    string
	Fields     map[string]api.FieldError
	Community  *api.CommunityGate
	RetryAfter time.Duration
}

// Error implements the error interface.
func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an Error with a formatted message.
func New(kind Kind, code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewNotFound reports an entity that does not exist or that the viewer cannot see.
func NewNotFound(entityName string, key any) *Error {
	return New(NotFound, api.ErrorCodeNotFound, "%s %v not found", entityName, key)
}

// NewForbidden reports an action on a visible entity that the viewer's role does not allow.
func NewForbidden(format string, arguments ...any) *Error {
	return New(Forbidden, api.ErrorCodeForbidden, format, arguments...)
}

// NewInvalidState reports an action that the entity's current state does not allow.
func NewInvalidState(format string, arguments ...any) *Error {
	return New(Conflict, api.ErrorCodeInvalidState, format, arguments...)
}

// NewIDConflict reports a client-generated id that belongs to a different request.
func NewIDConflict(entityName string, id fmt.Stringer) *Error {
	return New(Conflict, api.ErrorCodeIDConflict, "%s id %s is already in use", entityName, id)
}

// NewInvalidField reports one invalid request field.
func NewInvalidField(field string, code api.FieldErrorCode) *Error {
	refusal := New(Invalid, api.ErrorCodeValidationFailed, "field %s: %s", field, code)
	refusal.Fields = map[string]api.FieldError{field: {Code: code}}
	return refusal
}

// NewFieldLimit reports one request field that crossed a limit.
func NewFieldLimit(field string, code api.FieldErrorCode, limit int) *Error {
	refusal := New(Invalid, api.ErrorCodeValidationFailed, "field %s: %s, the limit is %d", field, code, limit)
	refusal.Fields = map[string]api.FieldError{field: {Code: code, Limit: &limit}}
	return refusal
}

// NewRateLimited reports an exceeded rate limit that resets after retryAfter.
func NewRateLimited(limitName string, retryAfter time.Duration) *Error {
	refusal := New(RateLimited, api.ErrorCodeRateLimited, "rate limit exceeded: %s", limitName)
	refusal.RetryAfter = retryAfter
	return refusal
}

// IsKind reports whether err wraps an Error of the given kind.
func IsKind(err error, kind Kind) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Kind == kind
}
