package test

import (
	"encoding/json"
	"errors"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/app"
	"sheaf/server/internal/databasetest"
	"sheaf/server/internal/servertest"
)

// testdata/workspace is a backup of an account with records of every entity, made at schema version 4.
// It is never regenerated: these tests show that later migrations and code still open it.
const (
	storedPageID  = "00000000-0000-4000-8000-000000000001"
	storedMediaID = "00000000-0000-4000-8000-000000000002"
)

func restoreStoredWorkspace(t *testing.T) device {
	dump, err := os.ReadFile("testdata/workspace/database.sql")
	require.NoError(t, err)
	server := servertest.Start(t, func(options *app.Options) {
		options.Config.DatabaseURL = databasetest.CreateEmpty(t)
		connection, err := pgx.Connect(t.Context(), options.Config.DatabaseURL)
		require.NoError(t, err)
		_, err = connection.Exec(t.Context(), string(dump))
		require.NoError(t, errors.Join(err, connection.Close(t.Context())))
		require.NoError(t, os.CopyFS(options.Config.MediaDirectory, os.DirFS("testdata/workspace/media")))
	})
	return device{server.SignIn(ownerEmail), t}
}

func TestStoredWorkspaceHasAllItsRecords(t *testing.T) {
	t.Parallel()
	encoded, err := os.ReadFile("testdata/workspace/changes.json")
	require.NoError(t, err)
	var expectedChanges []api.Change
	require.NoError(t, json.Unmarshal(encoded, &expectedChanges))

	changes := restoreStoredWorkspace(t).pullChanges("").Changes

	assert.Equal(t, expectedChanges, changes)
}

func TestStoredWorkspaceRecordsAreAcceptedInAReplay(t *testing.T) {
	t.Parallel()
	phone := restoreStoredWorkspace(t)
	var mutations []mutation
	for _, change := range phone.pullChanges("").Changes {
		if change.IsPurged == nil {
			mutations = append(mutations, mutation{Entity: string(change.Entity), Record: change.Record})
		}
	}

	assert.Nil(t, phone.replayActions(buildAction(mutations...))[0].Error)
}

func TestStoredWorkspaceHasItsHistory(t *testing.T) {
	t.Parallel()
	history := restoreStoredWorkspace(t).getHistory(mutation{Record: object{"id": storedPageID}})

	assert.Equal(t, []string{"conflict: Written on the tablet", "edit: First draft"}, history)
}

func TestStoredWorkspaceHasItsMedia(t *testing.T) {
	t.Parallel()
	response := restoreStoredWorkspace(t).Get("/media/" + storedMediaID)

	assert.Equal(t, "stored pixels", string(response.Body))
}
