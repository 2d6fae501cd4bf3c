// Package databasetest gives each test its own database on the PostgreSQL server of DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"errors"
	"os"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sheaf/server/dev/devdb"
	"sheaf/server/internal/database"
)

const maxConcurrentDrops = 12

var serverURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres?sslmode=disable")

// RunWithTemplate sets templateURL and waits for backgroundDrops.
var (
	templateURL     string
	backgroundDrops errgroup.Group
)

// RunWithTemplate runs the tests of a package that has many. Their databases are copied from one migrated template and
// dropped in the background, because each migration and each DROP DATABASE waits for the disk.
func RunWithTemplate(m *testing.M) (err error) {
	ctx := context.Background()
	if templateURL, err = devdb.CreateTemporary(ctx, serverURL); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, devdb.Drop(ctx, templateURL)) }()
	pool, err := database.Open(ctx, templateURL)
	if err != nil {
		return err
	}
	pool.Close()

	backgroundDrops.SetLimit(maxConcurrentDrops)
	m.Run()
	return backgroundDrops.Wait()
}

// Create returns the URL of a new database for database.Open.
func Create(t testing.TB) string {
	t.Helper()
	if templateURL == "" {
		return CreateEmpty(t)
	}
	databaseURL, err := devdb.Clone(t.Context(), templateURL)
	require.NoError(t, err)
	t.Cleanup(func() { backgroundDrops.Go(func() error { return devdb.Drop(context.Background(), databaseURL) }) })
	return databaseURL
}

// CreateEmpty returns the URL of a new database without a schema.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	databaseURL, err := devdb.CreateTemporary(t.Context(), serverURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// OpenMigrated returns a pool on a new database with the current schema.
func OpenMigrated(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), Create(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}
