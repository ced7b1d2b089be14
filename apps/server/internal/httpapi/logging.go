package httpapi

import (
	"cmp"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

const requestIDHeader = "X-Request-Id"

// logRequest assigns the request id, and records the request in the metrics and in one log line.
// It logs the route pattern and not the URL, which can hold search text.
func (h *handler) logRequest(c *gin.Context) {
	requestID, startedAt := uuid.NewString(), time.Now()
	c.Header(requestIDHeader, requestID)
	c.Next()

	duration := time.Since(startedAt)
	operation, _ := h.findOperation(c)
	h.metrics.RecordRequest(cmp.Or(operation.id, "unknown"), c.Writer.Status(), duration)

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Float64("duration_ms", float64(duration)/float64(time.Millisecond)),
	}
	if c.Writer.Status() >= http.StatusInternalServerError && len(c.Errors) > 0 {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", c.Errors.Last().Error()))
	}
	h.logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
