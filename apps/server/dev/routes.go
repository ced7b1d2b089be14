package main

import (
	"cmp"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"goodturn/server/dev/fakes"
	"goodturn/server/internal/app"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
)

// demoDomain is reserved for examples, so the dev routes never expose a real person's account.
const demoDomain = "@example.com"

// newPreviewCORS lets the browser preview, which Expo serves from another local port, call the API.
func newPreviewCORS() gin.HandlerFunc {
	settings := cors.DefaultConfig()
	settings.AllowOriginFunc = func(origin string) bool {
		originURL, err := url.Parse(origin)
		return err == nil && (originURL.Hostname() == "localhost" || originURL.Hostname() == "127.0.0.1")
	}
	settings.AddAllowHeaders("Authorization", "Range")
	settings.AddExposeHeaders("Retry-After")
	settings.MaxAge = time.Hour
	return cors.New(settings)
}

func registerDevRoutes(instance *app.App, sender *fakes.LogSender) {
	routes := instance.Router.Group("/dev", requireDemoAddress)

	routes.GET("/latest-code", func(c *gin.Context) {
		if message, ok := sender.FindLatest(cmp.Or(c.Query("email"), demoDomain)); ok {
			c.JSON(http.StatusOK, gin.H{"email": message.Address, "code": message.Code})
		} else {
			c.JSON(http.StatusOK, nil)
		}
	})

	routes.POST("/sessions", func(c *gin.Context) {
		ctx := c.Request.Context()
		account, err := database.QueryInTransaction(ctx, instance.DB, func(tx *database.Tx) (model.User, error) {
			return user.FindOrCreate(tx, c.DefaultQuery("email", "guest"+demoDomain))
		})
		if err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		grant, err := instance.Services.Auth.CreateSession(ctx, account.ID, "Demo device")
		if err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.JSON(http.StatusOK, grant)
	})
}

func requireDemoAddress(c *gin.Context) {
	if email, ok := c.GetQuery("email"); ok && !strings.HasSuffix(email, demoDomain) {
		c.AbortWithStatus(http.StatusNotFound)
	}
}
