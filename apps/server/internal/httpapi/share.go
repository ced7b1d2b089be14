package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"goodturn/server/internal/share"
)

// sharePagePolicy allows no script and no request to another origin.
const sharePagePolicy = "default-src 'none'; img-src 'self'; media-src 'self'; style-src 'unsafe-inline'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

func (h *handler) registerShareRoutes(routes gin.IRoutes) {
	routes.GET("/c/:id", newSharePageHandler(h.Share.RenderContributionPage))
	routes.GET("/g/:id", newSharePageHandler(h.Share.RenderCommunityPage))
	routes.GET("/l/:id", newSharePageHandler(h.Share.RenderLiveSessionPage))
	routes.GET("/u/:handle", h.getProfilePage)
	routes.GET("/.well-known/apple-app-site-association", func(c *gin.Context) {
		c.JSON(http.StatusOK, h.Share.BuildAppleAssociation())
	})
	routes.GET("/.well-known/assetlinks.json", func(c *gin.Context) {
		c.JSON(http.StatusOK, h.Share.BuildAndroidAssociation())
	})
}

func newSharePageHandler(renderPage func(context.Context, uuid.UUID) (share.Page, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		subjectID, err := uuid.Parse(c.Param("id"))
		if err != nil {
			abortWithMalformedRequest(c, err)
			return
		}
		page, err := renderPage(c.Request.Context(), subjectID)
		writeSharePage(c, page, err)
	}
}

func (h *handler) getProfilePage(c *gin.Context) {
	page, err := h.Share.RenderProfilePage(c.Request.Context(), c.Param("handle"))
	writeSharePage(c, page, err)
}

func writeSharePage(c *gin.Context, page share.Page, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	status := http.StatusNotFound
	if page.IsFound {
		status = http.StatusOK
	}
	// The subject can stop being public at any time.
	c.Header("Cache-Control", "no-cache")
	c.Header("Content-Security-Policy", sharePagePolicy)
	c.Data(status, "text/html; charset=utf-8", page.HTML)
}
