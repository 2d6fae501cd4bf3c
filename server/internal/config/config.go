// Package config reads and validates the server's environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"

	"sheaf/server/internal/mail"
)

const minJWTSecretBytes = 32

// Config holds every setting. docs/server.md describes them.
type Config struct {
	DatabaseURL       string      `env:"DATABASE_URL,notEmpty"`
	JWTSecret         string      `env:"JWT_SECRET,notEmpty"`
	ListenAddress     string      `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MediaDirectory    string      `env:"MEDIA_DIRECTORY" envDefault:"media"`
	TrustedProxies    []string    `env:"TRUSTED_PROXIES"`
	SearXNGURL        *url.URL    `env:"SEARXNG_URL"`
	MarketSourcesFile string      `env:"MARKET_SOURCES_FILE"`
	LogLevel          slog.Level  `env:"LOG_LEVEL" envDefault:"info"`
	SMTP              mail.Config `envPrefix:"SMTP_"`
}

// Load parses environment, a map from variable name to value.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	if address := config.SearXNGURL; address != nil && address.Scheme != "http" && address.Scheme != "https" {
		return Config{}, fmt.Errorf("SEARXNG_URL has scheme %q, expected http or https", address.Scheme)
	}
	return config, nil
}
