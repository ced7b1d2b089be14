package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/realtime"
)

func (h *handler) registerSocketRoutes(routes gin.IRoutes) {
	routes.GET("/ws", h.openSocket)
}

func (h *handler) openSocket(c *gin.Context) {
	// The upgrade writes its response to the hijacked connection; this status is for logs and metrics.
	c.Status(http.StatusSwitchingProtocols)
	err := h.hub.AcceptSocket(c.Writer, c.Request, h.authenticateSocket)
	if err != nil && !c.Writer.Written() {
		abortWithMalformedRequest(c, err)
	}
}

func (h *handler) authenticateSocket(ctx context.Context, token string) (realtime.Identity, error) {
	identity, err := h.Auth.AuthenticateToken(ctx, token)
	if err == nil && !identity.IsOnboarded {
		err = apperror.New(apperror.Unauthorized, api.ErrorCodeOnboardingRequired, "the account has no profile")
	}
	return realtime.Identity{UserID: identity.UserID, SessionID: identity.SessionID}, err
}
