// Package servertest runs the real server on a new database and the development stubs.
package servertest

import (
	"io"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"sheaf/server/api"
	"sheaf/server/dev/stubs"
	"sheaf/server/internal/app"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/config"
	"sheaf/server/internal/databasetest"
)

// Password is the password that SignUp and SignIn use.
const Password = "correct horse battery"

// Server is one instance that stops when its test ends.
type Server struct {
	URL     string
	Options app.Options
	Stubs   *stubs.Stubs
	// Pool is the test's own connection to the server's database.
	Pool *pgxpool.Pool
	t    testing.TB
}

// Start starts a Server. Each of overrides can change its options first.
func Start(t testing.TB, overrides ...func(*app.Options)) *Server {
	t.Helper()
	runningStubs, err := stubs.Start(io.Discard)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, runningStubs.Close()) })

	environment := map[string]string{
		"DATABASE_URL":    databasetest.Create(t),
		"JWT_SECRET":      "a-secret-that-only-the-tests-ever-use",
		"MEDIA_DIRECTORY": t.TempDir(),
	}
	maps.Copy(environment, runningStubs.Environment)
	settings, err := config.Load(environment)
	require.NoError(t, err)

	options := app.Options{
		Config:        settings,
		Logger:        slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		AuthPolicy:    auth.ProductionPolicy,
		AddressPolicy: netip.Addr.IsLoopback,
	}
	options.AuthPolicy.BcryptCost = bcrypt.MinCost
	for _, override := range overrides {
		override(&options)
	}
	pool, err := pgxpool.New(t.Context(), options.Config.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return (&Server{Options: options, Stubs: runningStubs, Pool: pool, t: t}).StartInstance()
}

// StartInstance starts another instance on the same database and media directory.
func (s *Server) StartInstance() *Server {
	s.t.Helper()
	instance, err := app.Start(s.t.Context(), s.Options)
	require.NoError(s.t, err)
	s.t.Cleanup(instance.Close)
	httpServer := httptest.NewServer(instance.Handler)
	s.t.Cleanup(httpServer.Close)

	result := *s
	result.URL = httpServer.URL
	return &result
}

// NewClient returns a client that sends token, or no token if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, baseURL: s.URL, t: s.t}
}

// SignUp registers email and returns a client with its first session.
func (s *Server) SignUp(email string) *Client {
	s.t.Helper()
	return s.createSession("/auth/register", email)
}

// SignIn returns a client with a new session of email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	return s.createSession("/auth/login", email)
}

func (s *Server) createSession(path, email string) *Client {
	s.t.Helper()
	response := s.NewClient("").Send(http.MethodPost, path, api.Credentials{Email: email, Password: Password})
	return s.NewClient(Decode[api.AuthResult](response).Token)
}

// ExecuteSQL runs statement on the server's database.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// QueryValue returns the single value that query selects.
func QueryValue[T any](server *Server, query string, arguments ...any) (value T) {
	server.t.Helper()
	require.NoError(server.t, server.Pool.QueryRow(server.t.Context(), query, arguments...).Scan(&value))
	return value
}
