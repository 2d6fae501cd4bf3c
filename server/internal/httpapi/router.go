// Package httpapi implements the Gin interface generated from the OpenAPI document. Handlers hold no SQL.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/market"
	"sheaf/server/internal/media"
	"sheaf/server/internal/notify"
	"sheaf/server/internal/replication"
	"sheaf/server/internal/web"
)

var errRouteNotFound = apperror.New(apperror.NotFound, "route_not_found", "This server doesn’t offer that feature.")

// Handlers holds the services behind the routes.
type Handlers struct {
	Logger      *slog.Logger
	Pool        *pgxpool.Pool
	Hub         *notify.Hub
	Auth        *auth.Service
	Replication *replication.Service
	Media       *media.Store
	Market      *market.Service
	Web         *web.Service
	// IsOriginAllowed admits WebSockets from other origins than the server's own. It may be nil.
	IsOriginAllowed func(origin string) bool
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the API. It believes X-Forwarded-For only from trustedProxies, and runs middleware before authentication.
func NewRouter(handlers *Handlers, trustedProxies []string, middleware []gin.HandlerFunc) (http.Handler, error) {
	router := gin.New()
	// Without this, a *gin.Context passed as a context.Context is never cancelled.
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(handlers.logRequest, gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	}))
	router.Use(middleware...)
	router.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })

	api.RegisterHandlersWithOptions(router.Group("", handlers.newRequestGuard()), handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			writeError(c, apperror.NewInvalidRequest("parameters", "a parameter is repeated or malformed").WithCause(err))
		},
	})
	return router, nil
}

// logRequest logs the route pattern and not the URL, whose query can contain a user's words.
func (h *Handlers) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	attributes := []any{"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(), "duration", time.Since(startedAt)}
	if failure := c.Errors.Last(); failure != nil {
		h.Logger.Error("request failed", append(attributes, "error", failure.Err)...)
		return
	}
	h.Logger.Info("request", attributes...)
}

// GetHealth implements GET /healthz.
func (h *Handlers) GetHealth(c *gin.Context) {
	writeJSON(c, api.Health{Status: "ok"}, h.Pool.Ping(c.Request.Context()))
}
