package notify

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	recordsChangedChannel = "records_changed"
	// A trigger on the sessions table notifies sessionDeletedChannel.
	sessionDeletedChannel = "session_deleted"
	reconnectDelay        = 500 * time.Millisecond
)

type event struct {
	AccountID       uuid.UUID `json:"accountId"`
	SenderSessionID uuid.UUID `json:"senderSessionId"`
	AfterSequence   int64     `json:"afterSequence"`
}

// QueueRecordsChanged adds a statement to batch that, on commit, signals every session of accountID except senderSessionID.
// afterSequence is the account's last sequence number before the change.
func QueueRecordsChanged(batch *pgx.Batch, accountID, senderSessionID uuid.UUID, afterSequence int64) {
	batch.Queue(`SELECT pg_notify($1, $2::json::text)`, recordsChangedChannel,
		event{AccountID: accountID, SenderSessionID: senderSessionID, AfterSequence: afterSequence})
}

// Listen returns a Hub that receives notifications on a dedicated connection until its Close.
func Listen(ctx context.Context, connectionConfig *pgx.ConnConfig, logger *slog.Logger) (*Hub, error) {
	connection, err := connectListener(ctx, connectionConfig)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	hub := &Hub{subscriptions: map[uuid.UUID][]*Subscription{}, stopListener: cancel, done: make(chan struct{})}
	go func() {
		defer close(hub.done)
		for {
			err := hub.receiveEvents(ctx, connection)
			if connection = reconnectListener(ctx, connectionConfig, logger, err); connection == nil {
				return
			}
			// Notifications sent while the connection was down are lost.
			hub.signalAllSubscribers()
		}
	}()
	return hub, nil
}

func connectListener(ctx context.Context, connectionConfig *pgx.ConnConfig) (*pgx.Conn, error) {
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return nil, fmt.Errorf("connect the notification listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+recordsChangedChannel+"; LISTEN "+sessionDeletedChannel); err != nil {
		return nil, errors.Join(fmt.Errorf("listen for notifications: %w", err), connection.Close(ctx))
	}
	return connection, nil
}

// reconnectListener retries until it has a connection. It returns nil when ctx is cancelled.
func reconnectListener(ctx context.Context, connectionConfig *pgx.ConnConfig, logger *slog.Logger, cause error) *pgx.Conn {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(reconnectDelay):
		}
		logger.Warn("reconnecting the notification listener", "error", cause)
		connection, err := connectListener(ctx, connectionConfig)
		if err == nil {
			return connection
		}
		cause = err
	}
}

// receiveEvents dispatches notifications until an error occurs, then closes connection.
func (h *Hub) receiveEvents(ctx context.Context, connection *pgx.Conn) (err error) {
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for a notification: %w", err)
		}
		var received event
		if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
			return fmt.Errorf("decode payload on channel %s: %w", notification.Channel, err)
		}
		h.dispatchEvent(notification.Channel, received)
	}
}
