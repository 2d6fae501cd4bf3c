// Package stubs starts the stub of every external service, for the development server and for tests.
package stubs

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strconv"

	"sheaf/server/dev/mailstub"
	"sheaf/server/dev/marketstub"
	"sheaf/server/dev/webstub"
)

// Stubs holds the running stubs. Each listens on an ephemeral loopback port.
type Stubs struct {
	Mail *mailstub.Stub
	// Environment holds the variables that point a server at the stubs.
	Environment map[string]string
	httpServers []*httptest.Server
	sourcesPath string
}

// Start starts the stubs. The mail stub prints to mailOutput.
func Start(mailOutput io.Writer) (*Stubs, error) {
	webHandler, err := webstub.NewHandler()
	if err != nil {
		return nil, err
	}
	mail, err := mailstub.Start(mailOutput)
	if err != nil {
		return nil, err
	}
	stubs := &Stubs{Mail: mail}
	stubs.Environment = map[string]string{
		"SMTP_HOST":     "127.0.0.1",
		"SMTP_PORT":     strconv.Itoa(mail.Port),
		"SMTP_SECURITY": "none",
		"SMTP_FROM":     "Sheaf <no-reply@sheaf.test>",
		"SEARXNG_URL":   stubs.serveHandler(webHandler),
	}
	if err := stubs.serveMarketSources(); err != nil {
		return nil, errors.Join(err, stubs.Close())
	}
	return stubs, nil
}

// serveMarketSources starts the market stub and writes a temporary sources file that points at it.
func (s *Stubs) serveMarketSources() error {
	content, err := marketstub.RenderSourcesFile(s.serveHandler(marketstub.NewHandler()))
	if err != nil {
		return err
	}
	file, err := os.CreateTemp("", "sheaf-sources-*.json")
	if err != nil {
		return err
	}
	s.sourcesPath, s.Environment["MARKET_SOURCES_FILE"] = file.Name(), file.Name()
	_, err = file.Write(content)
	return errors.Join(err, file.Close())
}

// Close stops the stubs.
func (s *Stubs) Close() error {
	for _, server := range s.httpServers {
		server.Close()
	}
	return errors.Join(s.Mail.Close(), os.RemoveAll(s.sourcesPath))
}

// serveHandler starts an HTTP server for handler and returns its URL.
func (s *Stubs) serveHandler(handler http.Handler) string {
	server := httptest.NewServer(handler)
	s.httpServers = append(s.httpServers, server)
	return server.URL
}
