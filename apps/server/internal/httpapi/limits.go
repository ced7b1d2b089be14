package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// streamTimeout lets a 500 MB video through at about 0.6 Mbit/s. A socket sets its own deadlines.
const streamTimeout = 2 * time.Hour

// limitRate limits writes per user. The only public writes are sign-in requests, which it limits per
// IP address.
func (h *handler) limitRate(c *gin.Context) {
	if c.Request.Method == http.MethodGet {
		return
	}
	ctx := c.Request.Context()
	var err error
	if operation, _ := h.findOperation(c); operation.requiredRole == rolePublic {
		err = h.limiter.CheckSignIn(ctx, c.ClientIP())
	} else {
		err = h.limiter.CheckWrite(ctx, getViewerID(ctx))
	}
	if err != nil {
		abortWithError(c, err)
	}
}

// applyTimeout cancels the request's context after REQUEST_TIMEOUT, unless it is a stream.
func (h *handler) applyTimeout(c *gin.Context) {
	if operation, _ := h.findOperation(c); operation.isStream {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), h.requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// extendStreamDeadlines replaces the http.Server's read and write timeouts for an authorized stream.
func (h *handler) extendStreamDeadlines(c *gin.Context) {
	if operation, _ := h.findOperation(c); !operation.isStream {
		return
	}
	controller, deadline := http.NewResponseController(c.Writer), time.Now().Add(streamTimeout)
	if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
		abortWithError(c, fmt.Errorf("extend connection deadlines: %w", err))
	}
}
