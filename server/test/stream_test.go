package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/app"
	"sheaf/server/internal/servertest"
)

// waitTimeout bounds a wait for an event that is expected to happen.
const waitTimeout = 20 * time.Second

func dialStream(t *testing.T, server *servertest.Server, header http.Header) (*websocket.Conn, int) {
	t.Helper()
	address := "ws" + strings.TrimPrefix(server.URL, "http") + "/changes/stream"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), address, header)
	require.NotNil(t, response, "error: %v", err)
	require.NoError(t, response.Body.Close())
	if connection != nil {
		t.Cleanup(func() { assert.NoError(t, connection.Close()) })
		require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	}
	return connection, response.StatusCode
}

func openStream(t *testing.T, server *servertest.Server, client *servertest.Client) *websocket.Conn {
	t.Helper()
	connection, status := dialStream(t, server, http.Header{"Authorization": {"Bearer " + client.Token}})
	require.Equal(t, http.StatusSwitchingProtocols, status)
	return connection
}

func requireChangeSignal(t *testing.T, connection *websocket.Conn) (message api.StreamMessage) {
	t.Helper()
	require.NoError(t, connection.ReadJSON(&message))
	require.Equal(t, api.StreamMessageTypeChanges, message.Type)
	return message
}

// requireRevoked requires that the next frame closes the stream.
func requireRevoked(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	_, message, err := connection.ReadMessage()
	require.True(t, websocket.IsCloseError(err, websocket.ClosePolicyViolation), "message: %s, error: %v", message, err)
}

func TestStreamSignalsChangeMadeOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	otherInstance := server.StartInstance()
	stream := openStream(t, otherInstance, otherInstance.SignIn(ownerEmail))

	phone.pushMutations(buildPage("Notes"))

	requireChangeSignal(t, stream)
}

func TestStreamMessageHoldsTheChangesAfterTheLastCursor(t *testing.T) {
	t.Parallel()
	server, phone, _, _ := startWithBlock(t)
	lastCursor := phone.pullChanges("").Cursor
	stream := openStream(t, server, server.SignIn(ownerEmail))
	page := buildPage("Notes")

	phone.pushMutations(page)

	message := requireChangeSignal(t, stream)
	assert.Equal(t, lastCursor, message.Since)
	assert.Equal(t, []string{page.getID()}, getRecordIDs(message.Feed))
	assert.Equal(t, phone.pullChanges(lastCursor).Cursor, message.Feed.Cursor)
}

func TestStreamMessageLeavesMostOfALargeActionToThePull(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	stream := openStream(t, server, server.SignIn(ownerEmail))
	pages := make([]mutation, 300)
	for index := range pages {
		pages[index] = buildPage("Notes")
	}

	phone.pushMutations(pages...)

	assert.GreaterOrEqual(t, requireChangeSignal(t, stream).Feed.RemainingCount, int64(200))
}

func TestStreamOfExpiredSessionClosesWithoutSendingTheChange(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	stream := openStream(t, server, server.SignIn(ownerEmail))
	phone.pushMutations(buildPage("Before the expiry"))
	requireChangeSignal(t, stream)
	server.ExecuteSQL(`UPDATE sessions SET expires_at = now()`)

	device{server.SignIn(ownerEmail), t}.pushMutations(buildPage("After the expiry"))

	requireRevoked(t, stream)
}

func TestStreamSignalsAPurge(t *testing.T) {
	t.Parallel()
	server, phone, page, _ := startWithBlock(t)
	stream := openStream(t, server, phone.Client)

	phone.trashAndPurge(page)

	requireChangeSignal(t, stream)
}

func TestStreamOfRevokedSessionClosesOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	tablet := server.SignIn(ownerEmail)
	stream := openStream(t, server.StartInstance(), tablet)
	phone.pushMutations(buildPage("Notes"))
	requireChangeSignal(t, stream)

	phone.changePassword(servertest.Password).RequireStatus(http.StatusNoContent)

	requireRevoked(t, stream)
}

func TestStreamClosesWhenTheAccountIsDeleted(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	stream := openStream(t, server, phone.Client)

	phone.deleteAccount(servertest.Password).RequireStatus(http.StatusNoContent)

	requireRevoked(t, stream)
}

func TestStreamSurvivesRevocationOfAnotherSession(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	stream := openStream(t, server, server.SignIn(ownerEmail))
	server.SignIn(ownerEmail).Send(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.pushMutations(buildPage("Notes"))

	requireChangeSignal(t, stream)
}

func TestStreamAcceptsTokenAsSubprotocol(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)

	stream, status := dialStream(t, server, http.Header{"Sec-WebSocket-Protocol": {"sheaf.v1, bearer." + phone.Token}})

	require.Equal(t, http.StatusSwitchingProtocols, status)
	assert.Equal(t, "sheaf.v1", stream.Subprotocol())
}

func TestStreamAdmitsOnlyItsOwnAndAllowedOrigins(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(options *app.Options) {
		options.IsOriginAllowed = func(origin string) bool { return origin == "http://preview.test" }
	})
	token := server.SignUp(ownerEmail).Token

	for origin, expectedStatus := range map[string]int{
		server.URL:            http.StatusSwitchingProtocols,
		"http://preview.test": http.StatusSwitchingProtocols,
		"http://other.test":   http.StatusForbidden,
	} {
		_, status := dialStream(t, server, http.Header{"Authorization": {"Bearer " + token}, "Origin": {origin}})
		assert.Equal(t, expectedStatus, status, origin)
	}
}
