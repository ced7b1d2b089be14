package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

func (h *handler) registerHealthRoutes(routes gin.IRoutes) {
	routes.GET("/healthz", func(c *gin.Context) { c.Status(http.StatusNoContent) })
	routes.GET("/readyz", h.getReadiness)
}

// getReadiness checks PostgreSQL only: an instance serves most requests without Redis, SMTP or S3.
func (h *handler) getReadiness(c *gin.Context) {
	if err := h.pool.PingContext(c.Request.Context()); err != nil {
		refusal := apperror.New(apperror.Unavailable, api.ErrorCodeServiceUnavailable, "PostgreSQL is unreachable")
		abortWithError(c, errors.Join(refusal, err))
		return
	}
	c.Status(http.StatusNoContent)
}
