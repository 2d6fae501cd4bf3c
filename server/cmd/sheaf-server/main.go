// Command sheaf-server is the production server.
//
//	sheaf-server                      serves the API
//	sheaf-server replace-database-id  completes a restore from backup
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"github.com/caarlos0/env/v11"

	"sheaf/server/internal/app"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/config"
	"sheaf/server/internal/database"
	"sheaf/server/internal/fetch"
	"sheaf/server/internal/replication"
)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "sheaf-server:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	command := serveAPI
	if slices.Equal(arguments, []string{"replace-database-id"}) {
		command = replaceDatabaseID
	} else if len(arguments) > 0 {
		return fmt.Errorf("arguments are %q, expected none or replace-database-id", arguments)
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return command(ctx, settings, slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
}

func serveAPI(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	instance, err := app.Start(ctx, app.Options{
		Config:        settings,
		Logger:        logger,
		AuthPolicy:    auth.ProductionPolicy,
		AddressPolicy: fetch.IsPublicAddress,
	})
	if err != nil {
		return err
	}
	defer instance.Close()
	return app.Serve(ctx, settings.ListenAddress, instance.Handler, func(address net.Addr) {
		logger.Info("listening", "address", address.String())
	})
}

func replaceDatabaseID(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := replication.NewService(pool).ReplaceDatabaseID(ctx); err != nil {
		return err
	}
	logger.Info("replaced the database id")
	return nil
}
