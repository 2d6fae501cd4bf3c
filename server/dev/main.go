// Command dev is the development server: the production code with local defaults and a stub for each external service.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"maps"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"sheaf/server/dev/devdb"
	"sheaf/server/dev/stubs"
	"sheaf/server/internal/app"
	"sheaf/server/internal/config"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":    "postgres://localhost:5432/sheaf_dev?sslmode=disable",
	"JWT_SECRET":      "development-only-secret-of-the-sheaf-server",
	"LISTEN_ADDRESS":  "127.0.0.1:8080",
	"MEDIA_DIRECTORY": "../.data/media",
	"LOG_LEVEL":       "warn",
}

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and media directory, and remove them on exit")
	flag.Parse()
	if err := runServer(*isTemporary); err != nil {
		fmt.Fprintln(os.Stderr, "sheaf-server:", err)
		os.Exit(1)
	}
}

func runServer(isTemporary bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	runningStubs, err := stubs.Start(os.Stdout)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, runningStubs.Close()) }()
	settings, err := loadSettings(runningStubs.Environment)
	if err != nil {
		return err
	}

	if isTemporary {
		if settings.DatabaseURL, err = devdb.CreateTemporary(ctx, settings.DatabaseURL); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, devdb.Drop(context.WithoutCancel(ctx), settings.DatabaseURL)) }()
		if settings.MediaDirectory, err = os.MkdirTemp("", "sheaf-media-"); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, os.RemoveAll(settings.MediaDirectory)) }()
	} else if err := devdb.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	instance, err := app.Start(ctx, getOptions(settings))
	if err != nil {
		return err
	}
	defer instance.Close()
	mux := http.NewServeMux()
	mux.Handle("/", instance.Handler)
	mux.Handle("GET /dev/mail", runningStubs.Mail)
	return app.Serve(ctx, settings.ListenAddress, mux, func(address net.Addr) {
		fmt.Printf("Sheaf server: http://%s\n", address)
	})
}

// loadSettings lets each non-empty environment variable override the defaults and stubEnvironment.
func loadSettings(stubEnvironment map[string]string) (config.Config, error) {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, stubEnvironment)
	for name, value := range env.ToMap(os.Environ()) {
		if value != "" {
			environment[name] = value
		}
	}
	return config.Load(environment)
}
