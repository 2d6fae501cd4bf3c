package test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/servertest"
)

// startRawRequest sends the headers of request with contentLength, then bodyPrefix, and leaves the connection open.
func startRawRequest(t *testing.T, server *servertest.Server, request *http.Request, contentLength int, bodyPrefix []byte) *net.TCPConn {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetDeadline(time.Now().Add(waitTimeout)))

	var message bytes.Buffer
	fmt.Fprintf(&message, "%s %s HTTP/1.1\r\nHost: %s\r\nConnection: close\r\nContent-Length: %d\r\n",
		request.Method, request.URL.RequestURI(), request.Host, contentLength)
	require.NoError(t, request.Header.Write(&message))
	_, err = fmt.Fprintf(connection, "%s\r\n%s", &message, bodyPrefix)
	require.NoError(t, err)
	return connection.(*net.TCPConn)
}

func readRawResponse(t *testing.T, connection *net.TCPConn) string {
	t.Helper()
	response, err := io.ReadAll(connection)
	require.NoError(t, err)
	return string(response)
}

// sendTruncatedBody sends all but the last missingByteCount bytes of body, and waits until the server has answered.
func sendTruncatedBody(t *testing.T, server *servertest.Server, request *http.Request, body []byte, missingByteCount int) {
	t.Helper()
	connection := startRawRequest(t, server, request, len(body), body[:len(body)-missingByteCount])
	require.NoError(t, connection.CloseWrite())
	require.Contains(t, readRawResponse(t, connection), "400 Bad Request")
}

// dropDatabaseConnections ends the connections to the test's database that match condition, except the caller's.
func dropDatabaseConnections(server *servertest.Server, condition string) (droppedCount int) {
	return servertest.QueryValue[int](server, `
		SELECT count(pg_terminate_backend(pid, 5000)) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid() AND `+condition)
}

// isWaitingForLock is a condition on pg_stat_activity.
const isWaitingForLock = `wait_event_type = 'Lock'`

func lockTable(t *testing.T, server *servertest.Server, table string) (unlockTable func()) {
	tx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), "LOCK TABLE "+table)
	require.NoError(t, err)
	unlockTable = sync.OnceFunc(func() { assert.NoError(t, tx.Rollback(context.Background())) })
	t.Cleanup(unlockTable)
	return unlockTable
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, 20*time.Millisecond)
}

func TestAbortedReplayStoresNothing(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	body, err := json.Marshal(object{"actions": []any{buildAction(buildPage("First")), buildAction(buildPage("Second"))}})
	require.NoError(t, err)

	sendTruncatedBody(t, server, phone.NewRequest(http.MethodPost, "/queue/replay", nil), body, 20)

	assert.Empty(t, phone.pullChanges("").Changes)
}

func TestAbortedUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	body, contentType := encodeUpload(t, nil, "image/png", strings.Repeat("x", 100_000))
	request := phone.NewRequest(http.MethodPost, "/media", nil)
	request.Header.Set("Content-Type", contentType)

	sendTruncatedBody(t, server, request, body, 1000)

	assert.Empty(t, listMediaFiles(t, server))
}

func TestReplayThatLosesItsDatabaseConnectionIsAppliedByTheRetry(t *testing.T) {
	t.Parallel()
	server, phone, page, block := startWithBlock(t)
	action := buildAction(block.editText(monday, "edited"))
	// The replay waits for this lock in the middle of its transaction.
	unlockTable := lockTable(t, server, "revisions")
	responses := make(chan servertest.Response, 1)
	go func() { responses <- phone.Send(http.MethodPost, "/queue/replay", object{"actions": []any{action}}) }()
	waitUntil(t, func() bool { return dropDatabaseConnections(server, isWaitingForLock) > 0 })
	unlockTable()
	(<-responses).RequireError(http.StatusServiceUnavailable, "unavailable")

	phone.replayActions(action)

	assert.Equal(t, "edited", phone.getText(block))
	assert.Equal(t, []string{"edit: original"}, phone.getHistory(page))
}

func TestAcknowledgedChangeSurvivesDroppedDatabaseConnections(t *testing.T) {
	t.Parallel()
	server, phone, _, block := startWithBlock(t)

	dropDatabaseConnections(server, "true")

	waitUntil(t, func() bool {
		status := phone.Get("/healthz").StatusCode
		assert.Contains(t, []int{http.StatusOK, http.StatusServiceUnavailable}, status)
		return status == http.StatusOK
	})
	assert.Equal(t, "original", phone.getText(block))
}

func TestClientDisconnectCancelsItsQuery(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	lockTable(t, server, "records")
	isQueryWaiting := func() bool {
		return servertest.QueryValue[bool](server, `SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND `+isWaitingForLock)
	}
	connection := startRawRequest(t, server, phone.NewRequest(http.MethodGet, "/changes", nil), 0, nil)
	waitUntil(t, isQueryWaiting)

	require.NoError(t, connection.CloseWrite())

	waitUntil(t, func() bool { return !isQueryWaiting() })
}
