package test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sheaf/server/api"
	"sheaf/server/internal/servertest"
)

func TestRejectedActionDoesNotFailTheBatch(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	invalid := buildAction(buildPage("Invalid").withFields(object{"parentId": "not-a-uuid"}))

	results := phone.replayActions(buildAction(buildPage("Before")), invalid, 7, buildAction(buildPage("After")))

	assert.Equal(t, invalid["id"], results[1].ActionID)
	assert.Equal(t, new("parentId"), results[1].Error.Field)
	assert.Equal(t, api.ActionResultStatusRejected, results[2].Status)
	assert.Equal(t, []string{"Before", "After"}, phone.getPageTitles())
}

func TestActionWithOneInvalidMutationStoresNothing(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")

	phone.pushRejected(page, buildBlock(page, "text").withFields(object{"type": "unknown"}))

	assert.Empty(t, phone.pullChanges("").Changes)
}

func TestRejectionOmitsTheInvalidValue(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	block := buildBlock(buildPage("Notes"), "private words")

	for _, field := range []string{"type", "order", "mediaId", "updatedAt", "dueDate", "content"} {
		assert.NotContains(t, phone.pushRejected(block.withFields(object{field: "private words"})).Message, "private")
	}
}

func TestRepeatedReplayChangesNothing(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	block := buildBlock(page, "original")
	phone.pushMutations(page, block)
	repeated := buildAction(block.editText("2050-01-01T00:00:00.000Z", "sent twice"))
	phone.replayActions(repeated)
	phone.pushMutations(block.editText("2050-01-01T00:00:00.000Z", "latest"))
	expectedChanges, expectedHistory := phone.pullChanges("").Changes, phone.getHistory(page)

	results := phone.replayActions(repeated)

	assert.Equal(t, api.ActionResultStatusApplied, results[0].Status)
	assert.ElementsMatch(t, expectedChanges, phone.pullChanges("").Changes)
	assert.Equal(t, expectedHistory, phone.getHistory(page))
}

func TestActionRepeatedWithinOneRequestIsAppliedOnce(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("First")
	creation := buildAction(page)

	phone.replayActions(creation, buildAction(page.editFields(sunday, object{"title": "Second"})), creation)

	assert.Equal(t, []string{"Second"}, phone.getPageTitles())
}

func TestRepeatedActionPutsItsRecordsInTheFeedAgain(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	creation := buildAction(page)
	phone.replayActions(creation)
	cursor := phone.pullChanges("").Cursor

	phone.replayActions(creation)

	assert.Equal(t, []string{page.getID()}, getRecordIDs(phone.pullChanges(cursor)))
}

func TestLosingMutationPutsTheWinnerInTheFeedAgain(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	phone.pushMutations(page, page.editFields(tuesday, object{"title": "Winner"}))
	cursor := phone.pullChanges("").Cursor

	phone.pushMutations(page.editFields(monday, object{"title": "Loser"}))

	assert.Equal(t, "Winner", phone.pullChanges(cursor).Changes[0].Record["title"])
}

func TestActionPastALimitIsRejected(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")

	assert.Equal(t, "content_too_large", phone.pushRejected(buildBlock(page, strings.Repeat("a", 256<<10))).Code)
	assert.Equal(t, "action_too_large", phone.pushRejected(buildPage(strings.Repeat("a", 1<<20))).Code)
	assert.Equal(t, new("payload.mutations"), phone.pushRejected(slices.Repeat([]mutation{page}, 501)...).Field)
}

func TestTextThatPostgreSQLRefusesIsReplaced(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")
	block := buildBlock(page, "").withFields(object{"content": json.RawMessage(`{"text":"a\u0000b\ud800c\\u0000","k\u0000":["\u0000"]}`)})

	phone.pushMutations(page, block)

	assert.Equal(t, object{"text": "a\uFFFDb\uFFFDc\\u0000", "k\uFFFD": []any{"\uFFFD"}}, phone.getField(block, "content"))
}

func TestOrderKeepsDoublePrecision(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes").withFields(object{"order": 1000.0000000000001})

	phone.pushMutations(page)

	assert.InDelta(t, 1000.0000000000001, phone.getField(page, "order"), 0)
}

func TestTimestampsAreReturnedInUTCWithMilliseconds(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes").withFields(object{"updatedAt": "2024-03-04T14:00:00+02:00", "createdAt": "2024-03-04T12:00:00.000999Z"})

	phone.pushMutations(page)

	assert.Subset(t, phone.getChange(page).Record, object{"updatedAt": monday, "createdAt": monday})
}

func TestPutReturnsTheMergedRecord(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Older")
	phone.pushMutations(page.editFields(tuesday, object{"title": "Newer"}))

	stored := servertest.Decode[api.Page](phone.Send(http.MethodPut, "/pages/"+page.getID(), page.Record))

	assert.Equal(t, "Newer", stored.Title)
}

func TestPutRefusesBodyWithAnotherID(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	failure := phone.Send(http.MethodPut, "/pages/"+uuid.NewString(), buildPage("Notes").Record).RequireError(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, new("id"), failure.Field)
}
