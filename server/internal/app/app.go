// Package app is the composition root that the production and development entry points share.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"sheaf/server/internal/auth"
	"sheaf/server/internal/config"
	"sheaf/server/internal/database"
	"sheaf/server/internal/fetch"
	"sheaf/server/internal/httpapi"
	"sheaf/server/internal/mail"
	"sheaf/server/internal/market"
	"sheaf/server/internal/media"
	"sheaf/server/internal/notify"
	"sheaf/server/internal/replication"
	"sheaf/server/internal/scheduler"
	"sheaf/server/internal/web"
)

// Options is what an entry point passes in.
type Options struct {
	Config        config.Config
	Logger        *slog.Logger
	AuthPolicy    auth.Policy
	AddressPolicy fetch.AddressPolicy
	// Middleware runs before authentication. It may be nil.
	Middleware []gin.HandlerFunc
	// IsOriginAllowed admits WebSockets from other origins than the server's own. It may be nil.
	IsOriginAllowed func(origin string) bool
}

// App is one server instance.
type App struct {
	// Handler serves the API.
	Handler  http.Handler
	cleanups []func()
}

// Start migrates the database and starts the notification listener and the scheduler. The caller must call Close.
func Start(ctx context.Context, options Options) (*App, error) {
	app := &App{}
	if err := app.startComponents(ctx, options); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close stops the scheduler, closes the WebSockets and disconnects from the database.
func (a *App) Close() {
	for _, cleanup := range slices.Backward(a.cleanups) {
		cleanup()
	}
}

func (a *App) startComponents(ctx context.Context, options Options) error {
	pool, err := database.Open(ctx, options.Config.DatabaseURL)
	if err != nil {
		return err
	}
	a.cleanups = append(a.cleanups, pool.Close)

	hub, err := notify.Listen(ctx, pool.Config().ConnConfig, options.Logger)
	if err != nil {
		return err
	}
	a.cleanups = append(a.cleanups, hub.Close)

	handlers, err := newHandlers(pool, hub, options)
	if err != nil {
		return err
	}
	stopScheduler, err := scheduler.Start(pool.Config().ConnConfig, options.Logger, getScheduledTasks(handlers))
	if err != nil {
		return err
	}
	a.cleanups = append(a.cleanups, stopScheduler)

	a.Handler, err = httpapi.NewRouter(handlers, options.Config.TrustedProxies, options.Middleware)
	return err
}

func newHandlers(pool *pgxpool.Pool, hub *notify.Hub, options Options) (*httpapi.Handlers, error) {
	settings := options.Config
	mediaStore, err := media.NewStore(pool, settings.MediaDirectory)
	if err != nil {
		return nil, err
	}
	var mailSender *mail.Sender
	if settings.SMTP.Host == "" {
		options.Logger.Warn("SMTP_HOST is not set: sign-in codes and password reset are off")
	} else if mailSender, err = mail.NewSender(settings.SMTP); err != nil {
		return nil, err
	}
	fetcher := fetch.New(options.AddressPolicy)
	marketService, err := market.NewService(pool, fetcher, options.Logger, settings.MarketSourcesFile)
	if err != nil {
		return nil, err
	}

	return &httpapi.Handlers{
		Logger:          options.Logger,
		Pool:            pool,
		Hub:             hub,
		Auth:            auth.NewService(pool, mailSender, settings.JWTSecret, options.AuthPolicy),
		Replication:     replication.NewService(pool),
		Media:           mediaStore,
		Market:          marketService,
		Web:             web.NewService(fetcher, settings.SearXNGURL),
		IsOriginAllowed: options.IsOriginAllowed,
	}, nil
}

func getScheduledTasks(services *httpapi.Handlers) []scheduler.Task {
	return []scheduler.Task{
		{Name: "purge_expired_pages", Schedule: "10 * * * *", Run: services.Replication.PurgeExpiredPages},
		{Name: "remove_deleted_files", Schedule: "20 * * * *", Run: services.Media.RemoveDeletedFiles},
		{Name: "delete_expired_credentials", Schedule: "30 * * * *", Run: services.Auth.DeleteExpiredCredentials},
		{Name: "refresh_market_data", Schedule: "*/15 * * * *", Run: services.Market.RefreshTracked},
		{Name: "delete_unused_market_data", Schedule: "40 3 * * *", Run: services.Market.DeleteUnusedCacheRows},
	}
}
