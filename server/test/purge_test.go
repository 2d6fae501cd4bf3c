package test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/replication"
	"sheaf/server/internal/servertest"
)

func runScheduledPurge(t *testing.T, server *servertest.Server, elapsedDays int) {
	server.ExecuteSQL(`UPDATE records SET received_at = received_at - $1 * interval '24 hours'`, elapsedDays)
	require.NoError(t, replication.NewService(server.Pool).PurgeExpiredPages(t.Context()))
}

func buildMediaRecord(page mutation, mediaID uuid.UUID) mutation {
	return buildSampleRecord("media").withFields(object{"id": mediaID.String(), "pageId": page.getID()})
}

func TestPurgeLeavesBareTombstonesOfEverythingInTheSubtree(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	child := buildChildPage(page, "Child")
	erased := []mutation{page, block, child}
	for pageField, entities := range map[string][]string{
		"pageId":       {"block", "blockConflict", "footnote", "highlight", "recording", "job", "jobCheckpoint", "writingProject", "media"},
		"databaseId":   {"property", "propertyOption", "view"},
		"rowPageId":    {"rowValue"},
		"sourcePageId": {"flashcard"},
	} {
		for _, entity := range entities {
			erased = append(erased, buildSampleRecord(entity).withFields(object{pageField: child.getID()}))
		}
	}
	phone.pushMutations(erased...)
	cursor := phone.pullChanges("").Cursor

	phone.trashAndPurge(page)

	changes := phone.pullChanges(cursor).Changes
	require.Len(t, changes, len(erased))
	for _, change := range changes {
		assert.Equal(t, new(true), change.IsPurged, change.Entity)
		assert.Equal(t, []string{"deletedAt", "id", "updatedAt"}, slices.Sorted(maps.Keys(change.Record)), change.Entity)
	}
}

func TestPurgeErasesRevisions(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	phone.pushMutations(block.editText(monday, "second"))

	phone.trashAndPurge(page)

	assert.Empty(t, phone.getHistory(page))
}

func TestUnlinkedFlashcardSurvivesItsFormerSourcePage(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)
	flashcard := buildSampleRecord("flashcard").withFields(object{"sourcePageId": page.getID()})
	phone.pushMutations(flashcard)
	phone.pushMutations(flashcard.editFields(monday, object{"sourcePageId": nil}))

	phone.trashAndPurge(page)

	assert.False(t, phone.isPurged(flashcard))
}

func TestPurgeRefusesPageOutsideTheTrash(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)

	phone.Send(http.MethodDelete, "/pages/"+page.getID(), nil).RequireError(http.StatusConflict, "page_not_trashed")
}

func TestPurgeAcceptsDescendantOfTrashedPage(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	pages := buildPageChain(3)
	phone.pushMutations(pages[0], pages[1], pages[2], pages[0].deleteRecord(monday))

	phone.Send(http.MethodDelete, "/pages/"+pages[2].getID(), nil).RequireStatus(http.StatusNoContent)

	assert.True(t, phone.isPurged(pages[2]))
	assert.False(t, phone.isPurged(pages[1]))
}

func TestRepeatedPurgeSucceeds(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)
	phone.trashAndPurge(page)

	phone.Send(http.MethodDelete, "/pages/"+page.getID(), nil).RequireStatus(http.StatusNoContent)
}

func TestPurgeRemovesFilesOfBlocksRecordingsAndRevisions(t *testing.T) {
	t.Parallel()
	server, phone, page, _ := startWithBlock(t)
	replacedImage := buildImageBlock(page, phone.uploadImage("only in a revision"))
	segment := object{"mediaId": phone.uploadImage("segment"), "startSec": 0, "durationSec": 1}
	phone.pushMutations(
		replacedImage,
		replacedImage.editFields(monday, object{"mediaId": phone.uploadImage("in a block")}),
		buildSampleRecord("recording").withFields(object{"pageId": page.getID(), "segments": []any{segment}}))

	phone.trashAndPurge(page)

	assert.Empty(t, listMediaFiles(t, server))
}

func TestPurgeKeepsMediaThatAnotherPageUses(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)
	otherPage, mediaID := buildPage("Other"), phone.uploadImage("shared")
	mediaRecord := buildMediaRecord(page, mediaID)
	phone.pushMutations(otherPage, mediaRecord, buildImageBlock(page, mediaID), buildImageBlock(otherPage, mediaID))

	phone.trashAndPurge(page)

	phone.Get("/media/" + mediaID.String()).RequireStatus(http.StatusOK)
	assert.False(t, phone.isPurged(mediaRecord))
}

func TestPurgeKeepsEverySegmentOfARecordingThatAnotherPagePlays(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)
	otherPage, firstID, secondID := buildPage("Other"), phone.uploadImage("first"), phone.uploadImage("second")
	recording := buildSampleRecord("recording").withFields(object{"pageId": page.getID(), "mediaId": firstID, "segments": []any{
		object{"mediaId": firstID, "startSec": 0, "durationSec": 30},
		object{"mediaId": secondID, "startSec": 30, "durationSec": 30},
	}})
	phone.pushMutations(otherPage, recording, buildImageBlock(otherPage, firstID))

	phone.trashAndPurge(page)

	phone.Get("/media/" + secondID.String()).RequireStatus(http.StatusOK)
	assert.False(t, phone.isPurged(recording))
}

func TestPurgeKeepsMediaInTheHistoryOfAnotherPage(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)
	otherPage, mediaID := buildPage("Other"), phone.uploadImage("shared")
	otherBlock := buildImageBlock(otherPage, mediaID)
	phone.pushMutations(otherPage, buildImageBlock(page, mediaID), otherBlock, otherBlock.deleteRecord(monday))

	phone.trashAndPurge(page)

	phone.Get("/media/" + mediaID.String()).RequireStatus(http.StatusOK)
}

func TestScheduledPurgeWaitsThirtyDays(t *testing.T) {
	t.Parallel()
	server, phone, page, _ := startWithBlock(t)
	phone.pushMutations(page.deleteRecord(monday))

	runScheduledPurge(t, server, 29)
	assert.False(t, phone.isPurged(page))

	runScheduledPurge(t, server, 1)
	assert.True(t, phone.isPurged(page))
}

func TestChangeInsideTrashedPageRestartsTheThirtyDays(t *testing.T) {
	t.Parallel()
	server, phone, page, block := startWithBlock(t)
	phone.pushMutations(page.deleteRecord(monday))
	runScheduledPurge(t, server, 20)
	phone.pushMutations(block.editText(monday, "arrived late"))

	runScheduledPurge(t, server, 20)

	assert.Equal(t, "arrived late", phone.getText(block))
}

func TestScheduledPurgeKeepsPagesOutsideTheTrash(t *testing.T) {
	t.Parallel()
	server, phone, _, block := startWithBlock(t)

	runScheduledPurge(t, server, 365)

	assert.Equal(t, "original", phone.getText(block))
}
