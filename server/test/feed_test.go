package test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/apischema"
	"sheaf/server/internal/replication"
	"sheaf/server/internal/servertest"
)

func TestEditFromMondaySentOnFridayReachesDeviceThatSyncedOnWednesday(t *testing.T) {
	t.Parallel()
	server, phone, _, block := startWithBlock(t)
	tablet := device{server.SignIn(ownerEmail), t}
	tablet.pushMutations(buildPage("Wednesday").withFields(object{"updatedAt": wednesday}))
	wednesdayCursor := tablet.pullChanges("").Cursor

	phone.pushMutations(block.editText(monday, "written on Monday"))

	changes := tablet.pullChanges(wednesdayCursor).Changes
	require.Len(t, changes, 1)
	assert.Equal(t, object{"text": "written on Monday"}, changes[0].Record["content"])
}

func TestFeedContinuesAfterTheLimit(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	pages := []mutation{buildPage("A"), buildPage("B"), buildPage("C")}
	phone.pushMutations(pages...)

	first := servertest.Decode[api.ChangeFeed](phone.Get("/changes?limit=2"))
	second := phone.pullChanges(first.Cursor)

	assert.True(t, first.HasMore)
	assert.EqualValues(t, 1, first.RemainingCount)
	assert.Equal(t, []string{pages[2].getID()}, getRecordIDs(second))
	assert.False(t, second.HasMore)
}

func TestFeedPageEndsAtTheByteLimit(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	phone.pushMutations(buildPage("A"), buildPage("B"), buildPage("C"))
	server.ExecuteSQL(`UPDATE records SET byte_count = $1`, 3<<20)

	feed := phone.pullChanges("")

	assert.Len(t, feed.Changes, 2)
	assert.True(t, feed.HasMore)
}

func TestLargeFeedPageIsCompressed(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	title := strings.Repeat("compressible ", 1000)
	phone.pushMutations(buildPage(title))
	request := phone.NewRequest(http.MethodGet, "/changes", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	response := phone.SendRequest(request)

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Contains(t, string(body), title)
}

func TestReaderMissesNoChangeOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	const writerCount, pagesPerWriter = 3, 15
	var writers sync.WaitGroup
	var finishedCount atomic.Int32
	for range writerCount {
		writers.Go(func() {
			defer finishedCount.Add(1)
			for range pagesPerWriter {
				phone.pushMutations(buildPage("Concurrent"))
			}
		})
	}

	var feed api.ChangeFeed
	var pulledIDs []string
	for isLastPull := false; !isLastPull; {
		isLastPull = finishedCount.Load() == writerCount
		feed = phone.pullChanges(feed.Cursor)
		pulledIDs = append(pulledIDs, getRecordIDs(feed)...)
	}
	writers.Wait()

	assert.Len(t, pulledIDs, writerCount*pagesPerWriter)
	assert.Equal(t, getRecordIDs(phone.pullChanges("")), pulledIDs)
}

func TestCursorOfAnotherDatabaseIDIsUnknown(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	cursor := phone.pullChanges("").Cursor

	require.NoError(t, replication.NewService(server.Pool).ReplaceDatabaseID(t.Context()))

	phone.Get("/changes?since="+cursor).RequireError(http.StatusConflict, "cursor_unknown")
}

func TestCursorAheadOfTheSequenceIsUnknown(t *testing.T) {
	t.Parallel()
	server, phone, _, _ := startWithBlock(t)
	cursor := phone.pullChanges("").Cursor

	server.ExecuteSQL(`DELETE FROM account_sequences`)

	phone.Get("/changes?since="+cursor).RequireError(http.StatusConflict, "cursor_unknown")
}

func TestMalformedCursorNamesTheParameter(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	failure := phone.Get("/changes?since=yesterday").RequireError(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, new("since"), failure.Field)
}

func TestEveryEntityLeavesTheFeedMatchingItsSchema(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	entityNames := apischema.GetSchema("EntityName").Enum
	for _, name := range entityNames {
		sample := buildSampleRecord(name.(string))
		phone.pushMutations(sample)

		assert.NoError(t, apischema.ValidateValue(getEntitySchema(sample.Entity), phone.getChange(sample).Record, sample.Entity))
	}
}
