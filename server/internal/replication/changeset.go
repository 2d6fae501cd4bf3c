package replication

import (
	"context"
	"slices"

	"github.com/jackc/pgx/v5"

	"sheaf/server/api"
)

// changeSet collects a transaction's writes in memory, so that a rejected action can be undone without a savepoint.
type changeSet struct {
	*accountLock
	tx pgx.Tx
	// records holds the current state of each record read or written so far. A nil value is a record that does not exist.
	records map[recordKey]*record
	// hasRow marks the records whose row saveChanges must replace.
	hasRow    map[recordKey]bool
	writes    []recordWrite
	revisions []*revision
}

type recordWrite struct {
	key      recordKey
	previous *record
}

// getRecord returns the current state of a record, or nil if it does not exist. The caller must not modify it.
func (c *changeSet) getRecord(ctx context.Context, key recordKey) (*record, error) {
	if cached, isLoaded := c.records[key]; isLoaded {
		return cached, nil
	}
	batch := &pgx.Batch{}
	c.queueRecordLookup(batch, []recordKey{key})
	if err := c.tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}
	return c.records[key], nil
}

func (c *changeSet) putRecord(next *record) {
	c.writes = append(c.writes, recordWrite{key: next.key, previous: c.records[next.key]})
	c.records[next.key] = next
}

// applyAction applies all of mutations or, if it returns an error, none of them.
func (c *changeSet) applyAction(ctx context.Context, mutations []*mutation) error {
	writeCount, revisionCount := len(c.writes), len(c.revisions)
	for _, incoming := range mutations {
		if err := c.applyMutation(ctx, incoming); err != nil {
			for _, write := range slices.Backward(c.writes[writeCount:]) {
				c.records[write.key] = write.previous
			}
			c.writes, c.revisions = c.writes[:writeCount], c.revisions[:revisionCount]
			return err
		}
	}
	return nil
}

// repeatAction changes no field. It gives the records new sequence numbers, so that the sender pulls them.
func (c *changeSet) repeatAction(mutations []*mutation) {
	for _, incoming := range mutations {
		if stored := c.records[incoming.key]; stored != nil {
			c.putRecord(stored)
		}
	}
}

func (c *changeSet) applyMutation(ctx context.Context, incoming *mutation) error {
	stored, err := c.getRecord(ctx, incoming.key)
	if err != nil {
		return err
	}
	if stored != nil && stored.isPurged && incoming.values.isDeleted() {
		c.putRecord(stored)
		return nil
	}
	merged := mergeMutation(stored, incoming, incoming.getEditTime(c.now))
	switch incoming.key.entity {
	case api.EntityNamePage:
		return c.putPage(ctx, stored, merged)
	case api.EntityNameBlock:
		return c.putBlock(ctx, merged, getRevision(stored, merged, incoming, c.now))
	case api.EntityNameMedia:
		// A file outlives the page that it was added to while another page uses it, so it restores no page.
		c.putRecord(merged)
		return nil
	default:
		return c.putPageContent(ctx, merged)
	}
}

// putBlock stores block and the content that it displaced, which may be nil.
func (c *changeSet) putBlock(ctx context.Context, block *record, displaced *revision) error {
	if displaced != nil && displaced.reason == api.RevisionReasonEdit {
		block.revisedAt = &c.now
	}
	if err := c.putPageContent(ctx, block); err != nil || displaced == nil {
		return err
	}
	if displaced.reason == api.RevisionReasonConflict {
		return c.putConflict(ctx, displaced)
	}
	if !c.records[block.key].isPurged {
		c.revisions = append(c.revisions, displaced)
	}
	return nil
}

func (c *changeSet) putConflict(ctx context.Context, loser *revision) error {
	conflict, err := newConflictRecord(loser, c.now)
	if err != nil {
		return err
	}
	existing, err := c.getRecord(ctx, conflict.key)
	if err != nil {
		return err
	}
	if existing != nil && !existing.isPurged {
		return nil
	}
	c.revisions = append(c.revisions, loser)
	return c.putPageContent(ctx, conflict)
}
