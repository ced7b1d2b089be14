package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

const requestIDHeader = "X-Request-Id"

// logRequest assigns the request id and writes one line per request. It logs the route pattern and
// not the URL, which can hold search text.
func (h *handler) logRequest(c *gin.Context) {
	requestID, startedAt := uuid.NewString(), time.Now()
	c.Header(requestIDHeader, requestID)
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Duration("duration", time.Since(startedAt)),
	}
	if c.Writer.Status() >= http.StatusInternalServerError && len(c.Errors) > 0 {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", c.Errors.Last().Error()))
	}
	h.logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
