package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/servertest"
)

func TestLatestEditWinsInEitherArrivalOrder(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	first, second := buildPage("First"), buildPage("Second")
	phone.pushMutations(first, second)

	phone.pushMutations(first.editFields(monday, object{"title": "Monday"}), second.editFields(tuesday, object{"title": "Tuesday"}))
	phone.pushMutations(first.editFields(tuesday, object{"title": "Tuesday"}), second.editFields(monday, object{"title": "Monday"}))

	assert.Equal(t, []string{"Tuesday", "Tuesday"}, phone.getPageTitles())
}

func TestLaterArrivalWinsATie(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	phone.pushMutations(page.editFields(monday, object{"title": "Earlier arrival"}))

	phone.pushMutations(page.editFields(monday, object{"title": "Later arrival"}))

	assert.Equal(t, "Later arrival", phone.getField(page, "title"))
}

func TestTickAndMoveDoNotConflictWithEarlierTextEdit(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	block := buildBlock(page, "original")
	phone.pushMutations(page, block, block.editFields(tuesday, object{"checked": true, "order": 5}))

	phone.pushMutations(block.editText(monday, "edited"))

	assert.Subset(t, phone.getChange(block).Record, object{"checked": true, "order": 5.0, "content": object{"text": "edited"}, "updatedAt": tuesday})
	assert.Empty(t, phone.getConflicts())
}

func TestFutureUpdatedAtIsClampedToTheDatabaseClock(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes").withFields(object{"updatedAt": "2250-01-01T00:00:00.000Z"})

	result := servertest.Decode[object](phone.Send(http.MethodPost, "/queue/replay", object{"actions": []any{buildAction(page)}}))

	assert.Equal(t, result["serverTime"], phone.getField(page, "updatedAt"))
}

func TestDefaultRecordOverwritesNoField(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	defaults := buildRecord("settings", object{"updatedAt": epoch, "theme": "modern", "mascot": object{"species": "owl", "palette": "dawn"}})
	chosen := object{"theme": "journal", "mascot": object{"species": "cat", "palette": "dusk"}}
	phone.pushMutations(defaults.withFields(chosen).editFields(monday, object{"theme": "journal"}))

	phone.pushMutations(defaults)

	assert.Subset(t, phone.getChange(defaults).Record, chosen)
}

func TestEditOfMissingRecordStoresTheCompleteRecord(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")

	phone.pushMutations(page.editFields(tuesday, object{"isPinned": true}))

	assert.Subset(t, phone.getChange(page).Record, object{"title": "Notes", "isPinned": true})
}

func TestUnlistedFieldsOfMissingRecordLoseToAnyEdit(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	phone.pushMutations(page.editFields(tuesday, object{"isPinned": true}))

	phone.pushMutations(page.editFields(monday, object{"title": "Renamed", "isPinned": false}))

	assert.Subset(t, phone.getChange(page).Record, object{"title": "Renamed", "isPinned": true})
}

func TestOmittedOptionalFieldKeepsItsStoredValue(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	phone.pushMutations(page.withFields(object{"icon": "leaf"}))

	phone.pushMutations(page.withFields(object{"updatedAt": monday}))

	assert.Equal(t, "leaf", phone.getField(page, "icon"))
}

func TestIgnoredFieldIsNotStored(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes").withFields(object{"ownerId": uuid.NewString()})

	phone.pushMutations(page)

	assert.NotContains(t, phone.getChange(page).Record, "ownerId")
}

func TestContentFieldsOfBlockChangeTogether(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	block := buildBlock(page, "original")
	phone.pushMutations(page, block, block.editFields(monday, object{"type": "image", "mediaId": uuid.NewString(), "deletedAt": monday}))
	edit := block.editText(tuesday, "edited")

	phone.pushMutations(edit)

	assert.Subset(t, phone.getChange(block).Record, object{"type": "text", "mediaId": nil, "deletedAt": nil, "contentVersion": edit.Record["contentVersion"]})
}
