package replication

import (
	"context"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"sheaf/server/internal/notify"
)

// newChangeSet returns an empty changeSet, and a batch that the caller must send first: it locks the account.
func newChangeSet(tx pgx.Tx, ownerID uuid.UUID) (*changeSet, *pgx.Batch) {
	batch := newIndexScanBatch()
	lock := queueAccountLock(batch, ownerID)
	return &changeSet{accountLock: lock, tx: tx, records: map[recordKey]*record{}, hasRow: map[recordKey]bool{}}, batch
}

// queueRecordLookup adds a statement to batch that loads those of keys that are not loaded yet.
func (c *changeSet) queueRecordLookup(batch *pgx.Batch, keys []recordKey) {
	var entityNames []string
	var ids []pgtype.UUID
	for _, key := range keys {
		if _, isLoaded := c.records[key]; !isLoaded {
			c.records[key] = nil
			entityNames = append(entityNames, string(key.entity))
			ids = append(ids, toParameter(key.id))
		}
	}
	// LIMIT keeps the planner from replacing the primary-key lookups with a join over the whole account.
	batch.Queue(`
		SELECT stored.* FROM unnest($2::text[], $3::uuid[]) AS requested (entity, id), LATERAL (
			SELECT entity, id, data, default_field_time, field_times, revised_at, is_purged FROM records
			WHERE owner_id = $1 AND id = requested.id AND entity = requested.entity LIMIT 1
		) AS stored`, c.ownerID, entityNames, ids).Query(func(rows pgx.Rows) error {
		for rows.Next() {
			stored := &record{}
			err := rows.Scan(&stored.key.entity, &stored.key.id, &stored.values,
				&stored.defaultFieldTime, &stored.fieldTimes, &stored.revisedAt, &stored.isPurged)
			if err != nil {
				return fmt.Errorf("read record of ownerID %s: %w", c.ownerID, err)
			}
			c.records[stored.key], c.hasRow[stored.key] = stored, true
		}
		return rows.Err()
	})
}

// saveChanges sends batch with the collected writes, and notifies every session of the account except senderSessionID.
func (c *changeSet) saveChanges(ctx context.Context, batch *pgx.Batch, senderSessionID uuid.UUID) error {
	changedRecords := c.getChangedRecords()
	if len(changedRecords) == 0 {
		return nil
	}
	for _, changed := range changedRecords {
		if c.hasRow[changed.key] {
			batch.Queue(`DELETE FROM records WHERE owner_id = $1 AND id = $2 AND entity = $3`,
				toParameter(c.ownerID), toParameter(changed.key.id), string(changed.key.entity))
		}
	}
	for _, displaced := range c.revisions {
		block := displaced.block
		batch.Queue(`
			INSERT INTO revisions (owner_id, page_id, block_id, block_type, content, media_id, reason, edited_at, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
			c.ownerID, displaced.pageID, block["id"], block["type"], block["content"], block["mediaId"],
			displaced.reason, time.UnixMilli(displaced.editTime), c.now)
	}
	batch.Queue(`UPDATE account_sequences SET last_sequence = last_sequence + $2 WHERE owner_id = $1`, c.ownerID, len(changedRecords))
	notify.QueueRecordsChanged(batch, c.ownerID, senderSessionID, c.lastSequence)
	if err := c.tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("write changes of ownerID %s: %w", c.ownerID, err)
	}
	return c.insertRecords(ctx, changedRecords)
}

// getChangedRecords returns the final state of each written record, in the order of their first writes.
func (c *changeSet) getChangedRecords() []*record {
	changedRecords := make([]*record, 0, len(c.writes))
	isListed := make(map[recordKey]bool, len(c.writes))
	for _, write := range c.writes {
		if !isListed[write.key] {
			isListed[write.key] = true
			changedRecords = append(changedRecords, c.records[write.key])
		}
	}
	return changedRecords
}

var recordColumns = []string{
	"owner_id", "entity", "id", "sequence", "received_at", "page_id", "data", "byte_count",
	"is_deleted", "is_purged", "default_field_time", "field_times", "revised_at",
}

// insertRecords uses COPY, with which PostgreSQL stores the first rows while the rest are still being encoded.
func (c *changeSet) insertRecords(ctx context.Context, changedRecords []*record) error {
	getRow := func(index int) ([]any, error) {
		changed := changedRecords[index]
		data, err := json.Marshal(map[string]any(changed.values))
		pageID := changed.getPageID()
		return []any{
			toParameter(c.ownerID), string(changed.key.entity), toParameter(changed.key.id), c.lastSequence + int64(index) + 1, c.now,
			pgtype.UUID{Bytes: pageID.UUID, Valid: pageID.Valid}, data, len(data),
			changed.values.isDeleted(), changed.isPurged, changed.defaultFieldTime, changed.fieldTimes, changed.revisedAt,
		}, err
	}
	_, err := c.tx.CopyFrom(ctx, pgx.Identifier{"records"}, recordColumns, pgx.CopyFromSlice(len(changedRecords), getRow))
	if err != nil {
		return fmt.Errorf("insert %d records of ownerID %s: %w", len(changedRecords), c.ownerID, err)
	}
	return nil
}

// toParameter avoids the conversion through text that pgx applies to a uuid.UUID.
func toParameter(id uuid.UUID) pgtype.UUID {
	return pgtype.UUID{Bytes: id, Valid: true}
}
