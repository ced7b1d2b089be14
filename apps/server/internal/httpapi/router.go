// Package httpapi serves the contract with Gin. Each handler passes the viewer and the request to
// one service method; authorization, validation and error mapping happen once, in middleware.
package httpapi

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/database"
	"goodturn/server/internal/metrics"
	"goodturn/server/internal/ratelimit"
	"goodturn/server/internal/realtime"
)

// Options configures NewRouter.
type Options struct {
	Services       Services
	Hub            *realtime.Hub
	Pool           *database.Pool
	Limiter        *ratelimit.Limiter
	Metrics        *metrics.Registry
	Logger         *slog.Logger
	RequestTimeout time.Duration
	TrustedProxies []string
	Middleware     []gin.HandlerFunc
}

// handler implements api.StrictServerInterface, with one file per feature.
type handler struct {
	Services
	hub            *realtime.Hub
	pool           *database.Pool
	limiter        *ratelimit.Limiter
	metrics        *metrics.Registry
	logger         *slog.Logger
	requestTimeout time.Duration
	operations     map[string]operation
}

// NewRouter returns the router for every operation of the contract.
func NewRouter(options Options) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	h := &handler{
		Services:       options.Services,
		hub:            options.Hub,
		pool:           options.Pool,
		limiter:        options.Limiter,
		metrics:        options.Metrics,
		logger:         options.Logger,
		requestTimeout: options.RequestTimeout,
		operations:     operations,
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(h.logRequest, gin.CustomRecoveryWithWriter(nil, abortWithPanic))
	router.Use(options.Middleware...)
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apperror.NewNotFound("route", c.Request.Method+" "+c.Request.URL.Path))
	})

	routes := router.Group("", h.applyTimeout, h.authorizeRequest, h.limitRate, h.validateRequest, h.extendStreamDeadlines)
	strictHandler := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{copyContext},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortWithMalformedRequest,
			HandlerErrorFunc:         abortWithError,
			ResponseErrorHandlerFunc: abortWithError,
		})
	api.RegisterHandlersWithOptions(routes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithMalformedRequest(c, err) },
	})
	h.registerHealthRoutes(routes)
	h.registerMediaRoutes(routes)
	h.registerShareRoutes(routes)
	h.registerSocketRoutes(routes)
	return router, nil
}

// copyContext gives handlers a context that Gin does not return to its pool. database/sql reads a
// context from other goroutines, which would race with the next request's use of a pooled one.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
