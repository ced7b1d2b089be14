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
	"goodturn/server/dev/seed"
	"goodturn/server/internal/app"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/user"
)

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
	applyCORS := cors.New(settings)
	return func(c *gin.Context) {
		// Without it, the browser reuses an image that it cached without CORS headers for a CORS request.
		c.Header("Vary", "Origin")
		applyCORS(c)
	}
}

func registerDevRoutes(instance *app.App, sender *fakes.LogSender) {
	routes := instance.Router.Group("/dev", requireDemoAddress)

	routes.GET("/accounts", respondWithJSON(func(*gin.Context) (any, error) {
		return seed.ListDemoAccounts()
	}))

	routes.GET("/latest-code", func(c *gin.Context) {
		if message, ok := sender.FindLatest(cmp.Or(c.Query("email"), seed.EmailSuffix)); ok {
			c.JSON(http.StatusOK, gin.H{"email": message.Address, "code": message.Code})
		} else {
			c.JSON(http.StatusOK, nil)
		}
	})

	routes.POST("/sessions", respondWithJSON(func(c *gin.Context) (any, error) {
		ctx := c.Request.Context()
		account, err := database.QueryInTransaction(ctx, instance.DB, func(tx *database.Tx) (model.User, error) {
			return user.FindOrCreate(tx, c.DefaultQuery("email", "guest"+seed.EmailSuffix))
		})
		if err != nil {
			return nil, err
		}
		return instance.Services.Auth.CreateSession(ctx, account.ID, "Demo device")
	}))

	// End-to-end tests use these two routes for roles that take 30 days or a shell to obtain.
	routes.POST("/staff", respondWithJSON(func(c *gin.Context) (any, error) {
		return nil, instance.Services.Moderation.GrantStaff(c.Request.Context(), c.Query("email"))
	}))
	routes.POST("/creators", respondWithJSON(func(c *gin.Context) (any, error) {
		return nil, instance.DB.WithContext(c.Request.Context()).
			Exec("UPDATE users SET creator_status = 'eligible' WHERE email = ?", c.Query("email")).Error
	}))
}

func respondWithJSON(handleRequest func(c *gin.Context) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		if result, err := handleRequest(c); err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
		} else {
			c.JSON(http.StatusOK, result)
		}
	}
}

// requireDemoAddress keeps the dev routes from exposing a real person's account.
func requireDemoAddress(c *gin.Context) {
	if email, ok := c.GetQuery("email"); ok && !strings.HasSuffix(email, seed.EmailSuffix) {
		c.AbortWithStatus(http.StatusNotFound)
	}
}
