package database

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestOpenNamesDatabaseURLInOneLineWhenPostgreSQLIsUnreachable(t *testing.T) {
	// pgx reports each host, here a socket directory without a socket, on a line of its own.
	_, err := Open(t.Context(), "postgres:///sheaf?host="+t.TempDir()+","+t.TempDir())

	require.ErrorContains(t, err, "set DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}
