package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// buildPageChain returns depth pages, each the child of the one before.
func buildPageChain(depth int) []mutation {
	pages := []mutation{buildPage("Root")}
	for len(pages) < depth {
		pages = append(pages, buildChildPage(pages[len(pages)-1], "Nested"))
	}
	return pages
}

func TestMoveThatFormsACyclePutsThePageAtTheRoot(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	pages := buildPageChain(4)
	phone.pushMutations(pages...)

	phone.pushMutations(pages[1].editFields(monday, object{"parentId": pages[3].getID()}))

	assert.Nil(t, phone.getField(pages[1], "parentId"))
}

func TestPageThatIsItsOwnParentGoesToTheRoot(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Notes")

	phone.pushMutations(page.withFields(object{"parentId": page.getID()}))

	assert.Subset(t, phone.getChange(page).Record, object{"parentId": nil, "title": "Notes"})
}

func TestPageBelowDepth64IsRejected(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	pages := buildPageChain(65)
	phone.pushMutations(pages[:64]...)

	assert.Equal(t, "page_too_deep", phone.pushRejected(pages[64]).Code)
}

func TestActionRejectedDuringTheMergeIsUndone(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	rejected := buildAction(append([]mutation{block.editText(monday, "undone")}, buildPageChain(65)...)...)

	phone.replayActions(rejected, buildAction(block.editFields(tuesday, object{"checked": true})))

	assert.Equal(t, "original", phone.getText(block))
	assert.Equal(t, []string{"Notes"}, phone.getPageTitles())
	assert.Empty(t, phone.getHistory(page))
}

func TestPageListOmitsTrashedPagesAndTheirDescendants(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	pages := buildPageChain(4)
	phone.pushMutations(pages...)

	phone.pushMutations(pages[1].deleteRecord(monday))

	assert.Equal(t, []string{"Root"}, phone.getPageTitles())
}

func TestBlockOfMissingPageCreatesAPlaceholder(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	page := buildPage("Never sent")

	phone.pushMutations(buildBlock(page, "text"))

	assert.Subset(t, phone.getChange(page).Record, object{"title": "Recovered page", "parentId": nil, "deletedAt": nil})
}

func TestAnyMutationReplacesAPlaceholder(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	inbox := buildPage("Inbox").withFields(object{"updatedAt": epoch})
	phone.pushMutations(buildBlock(inbox, "text"))

	phone.pushMutations(inbox)

	assert.Equal(t, []string{"Inbox"}, phone.getPageTitles())
}

func TestEditOfPurgedBlockRestoresItsPageAtTheRoot(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	phone.trashAndPurge(page)

	phone.pushMutations(block.editText(tuesday, "written offline"))

	assert.Equal(t, "written offline", phone.getText(block))
	assert.Equal(t, []string{"Recovered page"}, phone.getPageTitles())
}

func TestNewChildRestoresItsPurgedParent(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)
	phone.trashAndPurge(page)

	phone.pushMutations(buildChildPage(page, "Child"))

	assert.ElementsMatch(t, []string{"Recovered page", "Child"}, phone.getPageTitles())
}

func TestDeletionNeverRestoresAPurgedRecord(t *testing.T) {
	t.Parallel()
	_, phone, page, block := startWithBlock(t)
	phone.trashAndPurge(page)

	for _, target := range []mutation{block, buildBlock(page, "never sent"), page} {
		phone.pushMutations(target.deleteRecord(tuesday))

		assert.True(t, phone.isPurged(target))
	}
}

func TestTrashedChildOfPurgedParentStaysInTheTrash(t *testing.T) {
	t.Parallel()
	_, phone, page, _ := startWithBlock(t)
	phone.trashAndPurge(page)
	child := buildChildPage(page, "Child")

	phone.pushMutations(child.deleteRecord(tuesday))

	assert.Subset(t, phone.getChange(child).Record, object{"title": "Child", "parentId": nil, "deletedAt": tuesday})
}
