package notify

import (
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/databasetest"
)

func startHub(t *testing.T) (*Hub, *pgxpool.Pool) {
	pool := databasetest.OpenMigrated(t)
	hub, err := Listen(t.Context(), pool.Config().ConnConfig, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(hub.Close)
	return hub, pool
}

func publishChange(t *testing.T, pool *pgxpool.Pool, accountID, senderSessionID uuid.UUID) {
	batch := &pgx.Batch{}
	QueueRecordsChanged(batch, accountID, senderSessionID, 0)
	require.NoError(t, pool.SendBatch(t.Context(), batch).Close())
}

func waitForSignal[Value any](t *testing.T, signals <-chan Value) {
	t.Helper()
	select {
	case <-signals:
	case <-time.After(20 * time.Second):
		t.Fatal("no signal before the timeout")
	}
}

func TestChangeSignalsOnlyTheOtherSessionsOfTheAccount(t *testing.T) {
	t.Parallel()
	hub, pool := startHub(t)
	accountID, senderSessionID := uuid.New(), uuid.New()
	sender, stranger := hub.Subscribe(accountID, senderSessionID), hub.Subscribe(uuid.New(), uuid.New())
	receiver := hub.Subscribe(accountID, uuid.New())

	publishChange(t, pool, accountID, senderSessionID)

	waitForSignal(t, receiver.RecordsChanged)
	assert.Empty(t, sender.RecordsChanged)
	assert.Empty(t, stranger.RecordsChanged)
}

func TestHubSignalsSubscribersAndListensAgainAfterLosingItsConnection(t *testing.T) {
	t.Parallel()
	hub, pool := startHub(t)
	subscription := hub.Subscribe(uuid.New(), uuid.New())
	waitForSignal(t, subscription.SessionDeleted)

	_, err := pool.Exec(t.Context(), `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)
	require.NoError(t, err)

	waitForSignal(t, subscription.SessionDeleted)
	waitForSignal(t, subscription.RecordsChanged)
	publishChange(t, pool, subscription.accountID, uuid.Nil)
	waitForSignal(t, subscription.RecordsChanged)
}
