package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/servertest"
)

// device is a signed-in client with replication helpers.
type device struct {
	*servertest.Client
	t testing.TB
}

// startWithDevice starts a server and registers ownerEmail on it.
func startWithDevice(t testing.TB) (*servertest.Server, device) {
	t.Helper()
	server := servertest.Start(t)
	return server, device{server.SignUp(ownerEmail), t}
}

func (d device) replayActions(actions ...any) []api.ActionResult {
	d.t.Helper()
	return servertest.Decode[api.ReplayResult](d.Send(http.MethodPost, "/queue/replay", object{"actions": actions})).Results
}

// pushMutations replays mutations as one action and requires that it is applied.
func (d device) pushMutations(mutations ...mutation) {
	d.t.Helper()
	result := d.replayActions(buildAction(mutations...))[0]
	require.Equal(d.t, api.ActionResultStatusApplied, result.Status, "error: %+v", result.Error)
}

// pushRejected replays mutations as one action, requires that it is rejected, and returns the error.
func (d device) pushRejected(mutations ...mutation) *api.Error {
	d.t.Helper()
	result := d.replayActions(buildAction(mutations...))[0]
	require.Equal(d.t, api.ActionResultStatusRejected, result.Status)
	return result.Error
}

func (d device) pullChanges(cursor string) api.ChangeFeed {
	d.t.Helper()
	return servertest.Decode[api.ChangeFeed](d.Get("/changes?since=" + cursor))
}

// getChange returns the feed entry of the record of target.
func (d device) getChange(target mutation) api.Change {
	d.t.Helper()
	for _, change := range d.pullChanges("").Changes {
		if string(change.Entity) == target.Entity && change.Record["id"] == target.getID() {
			return change
		}
	}
	d.t.Fatalf("the feed has no %s with id %s", target.Entity, target.getID())
	return api.Change{}
}

func (d device) getField(target mutation, field string) any {
	d.t.Helper()
	record := d.getChange(target).Record
	require.Contains(d.t, record, field)
	return record[field]
}

func (d device) getText(block mutation) any {
	d.t.Helper()
	return d.getField(block, "content").(object)["text"]
}

func (d device) getConflicts() (conflicts []mutation) {
	d.t.Helper()
	for _, change := range d.pullChanges("").Changes {
		if change.Entity == api.EntityNameBlockConflict && change.Record["deletedAt"] == nil {
			conflicts = append(conflicts, mutation{Entity: string(change.Entity), Record: change.Record})
		}
	}
	return conflicts
}

func (d device) getConflictTexts() (texts []string) {
	d.t.Helper()
	for _, conflict := range d.getConflicts() {
		texts = append(texts, conflict.Record["content"].(object)["text"].(string))
	}
	return texts
}

// getHistory returns the revisions of page as "reason: text", newest first.
func (d device) getHistory(page mutation) (entries []string) {
	d.t.Helper()
	for _, revision := range servertest.Decode[api.RevisionList](d.Get("/pages/" + page.getID() + "/revisions")).Revisions {
		entries = append(entries, string(revision.Reason)+": "+revision.Content["text"].(string))
	}
	return entries
}

func (d device) getPageTitles() (titles []string) {
	d.t.Helper()
	for _, page := range servertest.Decode[api.PageList](d.Get("/pages")).Pages {
		titles = append(titles, page.Title)
	}
	return titles
}

func (d device) trashAndPurge(page mutation) {
	d.t.Helper()
	d.pushMutations(page.deleteRecord(monday))
	d.Send(http.MethodDelete, "/pages/"+page.getID(), nil).RequireStatus(http.StatusNoContent)
}

func (d device) isPurged(target mutation) bool {
	d.t.Helper()
	isPurged := d.getChange(target).IsPurged
	return isPurged != nil && *isPurged
}

func getRecordIDs(feed api.ChangeFeed) (ids []string) {
	for _, change := range feed.Changes {
		ids = append(ids, change.Record["id"].(string))
	}
	return ids
}
