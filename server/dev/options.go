package main

import (
	"log/slog"
	"net/http"
	"net/netip"
	"net/url"
	"os"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"golang.org/x/crypto/bcrypt"

	"sheaf/server/internal/app"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/config"
	"sheaf/server/internal/fetch"
	"sheaf/server/internal/ratelimit"
)

// getOptions returns what differs from production.
func getOptions(settings config.Config) app.Options {
	// End-to-end tests and benchmarks create thousands of accounts from one address.
	authPolicy := auth.ProductionPolicy
	authPolicy.BcryptCost = bcrypt.MinCost
	authPolicy.AddressLimit = ratelimit.Limit{Burst: 10_000, RefillInterval: time.Millisecond}
	authPolicy.CodeLimit = ratelimit.Limit{Burst: 20, RefillInterval: 10 * time.Second}

	// The preview is served from another loopback port.
	corsMiddleware := cors.New(cors.Config{
		AllowOriginFunc: isLoopbackOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Range"},
		ExposeHeaders:   []string{"Content-Range"},
		MaxAge:          time.Hour,
	})
	return app.Options{
		Config:          settings,
		Logger:          slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		AuthPolicy:      authPolicy,
		AddressPolicy:   func(address netip.Addr) bool { return address.IsLoopback() || fetch.IsPublicAddress(address) },
		Middleware:      []gin.HandlerFunc{corsMiddleware},
		IsOriginAllowed: isLoopbackOrigin,
	}
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	return parsed.Hostname() == "localhost" || (err == nil && address.IsLoopback())
}
