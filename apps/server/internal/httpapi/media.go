package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/media"
)

const (
	publicMediaCacheControl = "public, max-age=86400"
	// restrictedMediaCacheControl makes a client revalidate, and so pass the access check, on each use.
	restrictedMediaCacheControl = "private, no-cache"
)

func (h *handler) registerMediaRoutes(routes gin.IRoutes) {
	routes.GET("/media/:id/:variant", h.downloadMedia)
}

func (h *handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	record, err := h.Media.UploadMedia(ctx, getViewerID(ctx), request.Params, request.Body)
	return api.UploadMedia201JSONResponse(record), err
}

func (h *handler) downloadMedia(c *gin.Context) {
	// A refusal depends on the viewer, so no cache may store it.
	c.Header("Cache-Control", "no-store")
	mediaID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		abortWithMalformedRequest(c, err)
		return
	}
	ctx := c.Request.Context()
	download, err := h.Media.AuthorizeDownload(ctx, getViewerID(ctx), mediaID, api.MediaVariant(c.Param("variant")))
	switch {
	case err != nil:
		abortWithError(c, err)
	case c.GetHeader("If-None-Match") == download.ETag:
		// http.ServeContent gives the same answer, but only after a request to the object store.
		setMediaCacheHeaders(c, download)
		c.Status(http.StatusNotModified)
	default:
		h.serveMedia(c, download)
	}
}

func (h *handler) serveMedia(c *gin.Context, download media.Download) {
	ctx := c.Request.Context()
	content, err := h.Media.OpenDownload(ctx, download)
	if err != nil {
		abortWithError(c, err)
		return
	}
	setMediaCacheHeaders(c, download)
	c.Header("Content-Type", download.ContentType)
	c.Header("X-Content-Type-Options", "nosniff")
	// Each range of a list would cost one request to the object store. RFC 9110 allows ignoring Range.
	if strings.Contains(c.GetHeader("Range"), ",") {
		c.Request.Header.Del("Range")
	}
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, content)
	if err := content.Close(); err != nil {
		h.logger.WarnContext(ctx, "close media object", "error", err)
	}
}

func setMediaCacheHeaders(c *gin.Context, download media.Download) {
	c.Header("ETag", download.ETag)
	if download.IsPublic {
		c.Header("Cache-Control", publicMediaCacheControl)
	} else {
		c.Header("Cache-Control", restrictedMediaCacheControl)
	}
}
