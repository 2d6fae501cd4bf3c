package replication

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/auth"
	"sheaf/server/internal/databasetest"
)

const seededRecordCount = 2000

// seedUnanalysedAccount fills an account after the table statistics were gathered from another one.
// The Service has one connection, so countReadRows sees all its work.
func seedUnanalysedAccount(t *testing.T) (*Service, uuid.UUID) {
	config := databasetest.OpenMigrated(t).Config()
	config.MaxConns = 1
	pool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	const seedSQL = `
		WITH account AS (INSERT INTO accounts (id, email, password_hash) VALUES ($1, gen_random_uuid(), ''))
		INSERT INTO records (owner_id, entity, id, sequence, page_id, data, byte_count, received_at, default_field_time, is_deleted, is_purged)
		SELECT $1, 'block', gen_random_uuid(), number, gen_random_uuid(), '{}', 2, now(), 0, false, false
		FROM generate_series(1, $2::integer) AS number`
	ownerID := uuid.New()
	batch := &pgx.Batch{}
	batch.Queue(`ALTER TABLE records SET (autovacuum_enabled = false)`)
	batch.Queue(seedSQL, uuid.New(), seededRecordCount)
	batch.Queue(`ANALYZE records`)
	batch.Queue(seedSQL, ownerID, seededRecordCount)
	require.NoError(t, pool.SendBatch(t.Context(), batch).Close())
	return NewService(pool), ownerID
}

func countReadRows(t *testing.T, service *Service) (rowCount int) {
	_, err := service.pool.Exec(t.Context(), `SELECT pg_stat_force_next_flush()`)
	require.NoError(t, err)
	err = service.pool.QueryRow(t.Context(), `SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_user_tables WHERE relname = 'records'`).Scan(&rowCount)
	require.NoError(t, err)
	return rowCount
}

func TestReplayReadsNoUnrelatedRowsOfUnanalysedAccount(t *testing.T) {
	t.Parallel()
	service, ownerID := seedUnanalysedAccount(t)

	result, err := service.Replay(t.Context(), auth.Session{AccountID: ownerID}, strings.NewReader(`{"actions":[`+encodeBlockAction(`{}`)+`]}`))

	require.NoError(t, err)
	require.Nil(t, result.Results[0].Error)
	assert.Zero(t, countReadRows(t, service))
}

func TestFeedReadsOnlyOnePageOfUnanalysedAccount(t *testing.T) {
	t.Parallel()
	service, ownerID := seedUnanalysedAccount(t)

	_, err := service.ListChanges(t.Context(), ownerID, "", 100)

	require.NoError(t, err)
	assert.InDelta(t, 100, countReadRows(t, service), 1)
}
