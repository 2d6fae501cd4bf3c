// Package databasetest gives each test its own PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"os"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"sheaf/server/dev/devdb"
	"sheaf/server/internal/database"
)

const defaultServerURL = "postgres://localhost:5432/postgres?sslmode=disable"

// CreateEmpty creates a database without a schema on the server of DATABASE_URL, and returns its URL.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	databaseURL, err := devdb.CreateTemporary(t.Context(), cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// OpenMigrated returns a pool on a new database with the current schema.
func OpenMigrated(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), CreateEmpty(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}
