package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/notify"
)

const (
	streamSubprotocol = "sheaf.v1"
	streamBufferBytes = 512
	pingInterval      = 30 * time.Second
	pongTimeout       = 75 * time.Second
	// streamOperationTimeout bounds one write or query.
	streamOperationTimeout = 10 * time.Second
)

var errOriginNotAllowed = apperror.New(apperror.Forbidden, "origin_not_allowed", "This site can’t connect to the server.")

// StreamChanges implements GET /changes/stream.
func (h *Handlers) StreamChanges(c *gin.Context) {
	// Subscribing before the upgrade ensures that a device that pulls when the socket opens misses no change.
	session := getSession(c)
	subscription := h.Hub.Subscribe(session.AccountID, session.ID)
	defer h.Hub.Unsubscribe(subscription)

	connection, err := h.newUpgrader(c).Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // The upgrader has written the error.
	}
	defer connection.Close()

	// The stream outlives the request's deadline.
	err = h.forwardSignals(context.WithoutCancel(c.Request.Context()), connection, session, subscription)
	h.Logger.Debug("change stream closed", "sessionID", session.ID, "error", err)
}

func (h *Handlers) newUpgrader(c *gin.Context) *websocket.Upgrader {
	upgrader := &websocket.Upgrader{
		Subprotocols:    []string{streamSubprotocol},
		ReadBufferSize:  streamBufferBytes,
		WriteBufferSize: streamBufferBytes,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			if status == http.StatusForbidden {
				writeError(c, errOriginNotAllowed)
				return
			}
			writeError(c, apperror.NewInvalidRequest("Upgrade", "expected a WebSocket handshake").WithCause(reason))
		},
	}
	// The default check admits only the server's own origin, which is the one that React Native sends.
	if h.IsOriginAllowed != nil && h.IsOriginAllowed(c.GetHeader("Origin")) {
		upgrader.CheckOrigin = func(*http.Request) bool { return true }
	}
	return upgrader
}

// forwardSignals runs until the client disconnects, its session ends or the server stops.
func (h *Handlers) forwardSignals(ctx context.Context, connection *websocket.Conn, session auth.Session, subscription *notify.Subscription) (err error) {
	readErrors := make(chan error, 1)
	go func() { readErrors <- readUntilClosed(connection) }()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for err == nil {
		select {
		case err = <-readErrors:
		case afterSequence := <-subscription.RecordsChanged:
			err = h.pushChanges(ctx, connection, session, afterSequence)
		case <-pingTicker.C:
			err = writeMessage(connection, websocket.PingMessage, nil)
		case <-subscription.SessionDeleted:
			err = h.closeIfRevoked(ctx, connection, session)
		case <-h.Hub.Done():
			return writeMessage(connection, websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
		}
	}
	return err
}

// pushChanges checks the session first, because no notification announces its expiry.
func (h *Handlers) pushChanges(ctx context.Context, connection *websocket.Conn, session auth.Session, afterSequence int64) error {
	if err := h.closeIfRevoked(ctx, connection, session); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, streamOperationTimeout)
	defer cancel()
	message, err := h.Replication.BuildStreamMessage(ctx, session.AccountID, afterSequence)
	if err != nil {
		return err
	}
	return writeMessage(connection, websocket.TextMessage, message)
}

func (h *Handlers) closeIfRevoked(ctx context.Context, connection *websocket.Conn, session auth.Session) error {
	ctx, cancel := context.WithTimeout(ctx, streamOperationTimeout)
	defer cancel()
	err := h.Auth.VerifySession(ctx, session)
	if errors.Is(err, apperror.ErrSessionInvalid) {
		message := websocket.FormatCloseMessage(websocket.ClosePolicyViolation, apperror.ErrSessionInvalid.Code)
		return errors.Join(err, writeMessage(connection, websocket.CloseMessage, message))
	}
	return err
}

// readUntilClosed processes control frames and discards messages.
func readUntilClosed(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	connection.SetReadLimit(streamBufferBytes)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return err
}

func writeMessage(connection *websocket.Conn, messageType int, data []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(streamOperationTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, data)
}
