package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/auth"
)

type identityKey struct{}

// authorizeRequest enforces the operation's role. It refuses a route that the contract lacks.
func (h *handler) authorizeRequest(c *gin.Context) {
	operation, ok := h.findOperation(c)
	if !ok {
		abortWithError(c, apperror.NewNotFound("operation", c.FullPath()))
		return
	}
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	if operation.requiredRole == rolePublic || (operation.requiredRole == roleOptional && token == "") {
		return
	}

	identity, err := h.Auth.AuthenticateToken(c.Request.Context(), token)
	switch {
	case err != nil:
		abortWithError(c, err)
	case operation.requiredRole >= roleMember && !identity.IsOnboarded:
		abortWithError(c, apperror.New(apperror.Forbidden, api.ErrorCodeOnboardingRequired,
			"the account has no profile; call PUT /me/profile first"))
	case operation.requiredRole == roleStaff && !identity.IsStaff:
		abortWithError(c, apperror.NewForbidden("the operation requires a staff account"))
	default:
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), identityKey{}, identity))
	}
}

// getIdentity returns the caller's identity, or the zero value for an anonymous request.
func getIdentity(ctx context.Context) auth.Identity {
	identity, _ := ctx.Value(identityKey{}).(auth.Identity)
	return identity
}

// getViewerID returns the caller's user id, or uuid.Nil for an anonymous request.
func getViewerID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}

// getClientIP returns the caller's address, read through TRUSTED_PROXIES only.
func getClientIP(ctx context.Context) string {
	if c, ok := ctx.Value(gin.ContextKey).(*gin.Context); ok {
		return c.ClientIP()
	}
	return ""
}
