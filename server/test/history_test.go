package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/api"
	"sheaf/server/internal/servertest"
)

// startWithBlock stores a page with one block whose text is "original".
func startWithBlock(t *testing.T) (server *servertest.Server, phone device, page, block mutation) {
	server, phone = startWithDevice(t)
	page = buildPage("Notes")
	block = buildBlock(page, "original")
	phone.pushMutations(page, block)
	return server, phone, page, block
}

func TestLosingEditBecomesAConflict(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	phone.pushMutations(block.editText(tuesday, "winner"))

	phone.pushMutations(block.editText(monday, "loser"))

	assert.Equal(t, "winner", phone.getText(block))
	assert.Equal(t, []string{"loser"}, phone.getConflictTexts())
	assert.Contains(t, phone.getHistory(page), "conflict: loser")
}

func TestContentOverwrittenFromStaleBaseBecomesAConflict(t *testing.T) {
	t.Parallel()
	_, phone, _, block := startWithBlock(t)
	phone.pushMutations(block.editText(monday, "unseen"))

	phone.pushMutations(block.editText(tuesday, "winner"))

	assert.Equal(t, "winner", phone.getText(block))
	assert.Equal(t, []string{"unseen"}, phone.getConflictTexts())
}

func TestConcurrentEditsWithEqualContentDoNotConflict(t *testing.T) {
	t.Parallel()
	_, phone, _, block := startWithBlock(t)

	phone.pushMutations(block.editText(tuesday, "same"), block.editText(monday, "same"), block.editText(wednesday, "same"))

	assert.Empty(t, phone.getConflicts())
}

func TestLosingDefaultBlockIsNoConflict(t *testing.T) {
	t.Parallel()
	_, phone, _, block := startWithBlock(t)

	phone.pushMutations(block.editText(epoch, "sample text"))

	assert.Empty(t, phone.getConflicts())
}

func TestDeletionOverUnseenEditKeepsItAsAConflict(t *testing.T) {
	t.Parallel()
	_, phone, _, block := startWithBlock(t)
	phone.pushMutations(block.editText(monday, "unseen"))

	phone.pushMutations(block.deleteRecord(tuesday))

	assert.Equal(t, []string{"unseen"}, phone.getConflictTexts())
}

func TestEditThatLosesToDeletionBecomesAConflict(t *testing.T) {
	t.Parallel()
	_, phone, _, block := startWithBlock(t)
	phone.pushMutations(block.deleteRecord(tuesday))

	phone.pushMutations(block.editText(monday, "late"))

	assert.Equal(t, []string{"late"}, phone.getConflictTexts())
}

func TestLosingDeletionIsNoConflict(t *testing.T) {
	t.Parallel()
	_, phone, _, block := startWithBlock(t)
	phone.pushMutations(block.editText(tuesday, "winner"))

	phone.pushMutations(block.deleteRecord(monday))

	assert.Nil(t, phone.getField(block, "deletedAt"))
	assert.Empty(t, phone.getConflicts())
}

func TestResolvedConflictDoesNotReturnWhenTheLoserIsSentAgain(t *testing.T) {
	t.Parallel()
	_, phone, _, block := startWithBlock(t)
	loser := block.editText(monday, "loser")
	phone.pushMutations(block.editText(tuesday, "winner"), loser)
	phone.pushMutations(phone.getConflicts()[0].deleteRecord(wednesday))

	phone.pushMutations(loser)

	assert.Empty(t, phone.getConflicts())
}

func TestEditsWithinTenMinutesProduceOneRevision(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	second := block.editText(monday, "second")
	phone.pushMutations(second)

	phone.pushMutations(second.editText(tuesday, "third"))

	assert.Equal(t, []string{"edit: original"}, phone.getHistory(page))
}

func TestEditAfterTenMinutesProducesAnotherRevision(t *testing.T) {
	t.Parallel()
	server, phone, page, block := startWithBlock(t)
	second := block.editText(monday, "second")
	phone.pushMutations(second)
	server.ExecuteSQL(`UPDATE records SET revised_at = revised_at - interval '10 minutes'`)

	phone.pushMutations(second.editText(tuesday, "third"))

	assert.Equal(t, []string{"edit: second", "edit: original"}, phone.getHistory(page))
}

func TestDeletionAlwaysProducesARevision(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	second := block.editText(monday, "second")

	phone.pushMutations(second, second.deleteRecord(tuesday))

	assert.Equal(t, []string{"deletion: second", "edit: original"}, phone.getHistory(page))
}

func TestTypingIntoEmptyBlockProducesNoRevision(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)
	block := buildBlock(page, "")

	phone.pushMutations(block, block.editText(monday, "typed"))

	assert.Empty(t, phone.getHistory(page))
}

func TestPutWithoutContentVersionKeepsEachOverwrittenText(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)

	for _, text := range []string{"second", "third"} {
		record := block.editText(monday, text).withFields(object{"contentVersion": nil}).Record
		phone.Send(http.MethodPut, "/blocks/"+block.getID(), record).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"edit: second", "edit: original"}, phone.getHistory(page))
}

func TestRevisionListContinuesAtNextCursor(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	second := block.editText(monday, "second")
	phone.pushMutations(second, second.deleteRecord(tuesday))
	path := "/pages/" + page.getID() + "/revisions?limit=1"
	newest := servertest.Decode[api.RevisionList](phone.Get(path))

	oldest := servertest.Decode[api.RevisionList](phone.Get(path + "&before=" + *newest.NextCursor))

	assert.Equal(t, "original", oldest.Revisions[0].Content["text"])
	assert.Nil(t, oldest.NextCursor)
}
