package test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/servertest"
)

func getCurrentSession(client *servertest.Client) api.Session {
	sessions := servertest.Decode[api.SessionList](client.Get("/auth/sessions")).Sessions
	return sessions[slices.IndexFunc(sessions, func(session api.Session) bool { return session.IsCurrent })]
}

// signTokenAgain returns token with the given expiry and signature.
func signTokenAgain(t *testing.T, token string, expiresAt time.Time, method jwt.SigningMethod, key any) string {
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	claims["exp"] = expiresAt.Unix()
	signed, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return signed
}

func TestLogoutRevokesTheSession(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	phone.Send(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	requireSignedOut(phone.Client)
}

func TestSessionListStartsWithTheMostRecentlyUsed(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	credentials := api.Credentials{Email: ownerEmail, Password: servertest.Password, DeviceName: new("Tablet\x00")}
	server.NewClient("").Send(http.MethodPost, "/auth/login", credentials).RequireStatus(http.StatusOK)
	server.ExecuteSQL(`UPDATE sessions SET last_used_at = last_used_at - interval '1 day'`)

	sessions := servertest.Decode[api.SessionList](phone.Get("/auth/sessions")).Sessions

	require.Len(t, sessions, 2)
	assert.True(t, sessions[0].IsCurrent)
	assert.Equal(t, "Tablet\uFFFD", sessions[1].DeviceName)
}

func TestRevokedSessionIsSignedOut(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	tablet := server.SignIn(ownerEmail)

	phone.Send(http.MethodDelete, "/auth/sessions/"+getCurrentSession(tablet).ID.String(), nil).RequireStatus(http.StatusNoContent)

	requireSignedOut(tablet)
}

func TestExpiredTokenIsRefused(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)

	token := signTokenAgain(t, phone.Token, time.Now().Add(-time.Minute), jwt.SigningMethodHS256, []byte(server.Options.Config.JWTSecret))

	requireSignedOut(server.NewClient(token))
}

func TestTokenWithoutTheServerSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	expiresAt := time.Now().Add(time.Hour)

	requireSignedOut(server.NewClient(signTokenAgain(t, phone.Token, expiresAt, jwt.SigningMethodHS256, []byte("another secret"))))
	requireSignedOut(server.NewClient(signTokenAgain(t, phone.Token, expiresAt, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType)))
}

func TestScheduledTaskDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server, _ := startWithDevice(t)
	server.ExecuteSQL(`UPDATE sessions SET expires_at = now()`)
	tablet := server.SignIn(ownerEmail)

	require.NoError(t, auth.NewService(server.Pool, nil, "", auth.ProductionPolicy).DeleteExpiredCredentials(t.Context()))

	assert.Equal(t, []uuid.UUID{getCurrentSession(tablet).ID}, servertest.QueryValue[[]uuid.UUID](server, `SELECT array_agg(id) FROM sessions`))
}
