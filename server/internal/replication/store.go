package replication

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"sheaf/server/internal/notify"
)

// newChangeSet returns an empty changeSet, and a batch that the caller must send first: it locks the account.
func newChangeSet(tx pgx.Tx, ownerID uuid.UUID) (*changeSet, *pgx.Batch) {
	batch := newIndexScanBatch()
	return &changeSet{accountLock: queueAccountLock(batch, ownerID), tx: tx, records: map[recordKey]*record{}}, batch
}

// queueRecordLookup adds a statement to batch that loads those of keys that are not loaded yet.
func (c *changeSet) queueRecordLookup(batch *pgx.Batch, keys []recordKey) {
	var entityNames []string
	var ids []pgtype.UUID
	for _, key := range keys {
		if _, isLoaded := c.records[key]; !isLoaded {
			c.records[key] = nil
			entityNames = append(entityNames, string(key.entity))
			ids = append(ids, pgtype.UUID{Bytes: key.id, Valid: true})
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
			c.records[stored.key] = stored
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
	if err := c.queueRecordUpsert(batch, changedRecords); err != nil {
		return err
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
	notify.QueueRecordsChanged(batch, c.ownerID, senderSessionID)
	if err := c.tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("write %d records of ownerID %s: %w", len(changedRecords), c.ownerID, err)
	}
	return nil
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

func (c *changeSet) queueRecordUpsert(batch *pgx.Batch, changedRecords []*record) error {
	count := len(changedRecords)
	entityNames, documents := make([]string, count), make([]string, count)
	ids, pageIDs := make([]pgtype.UUID, count), make([]pgtype.UUID, count)
	deletedFlags, purgedFlags := make([]bool, count), make([]bool, count)
	defaultFieldTimes, fieldTimes := make([]int64, count), make([]map[string]int64, count)
	revisionTimes := make([]*time.Time, count)
	for index, changed := range changedRecords {
		document, err := encodeJSON(changed.values)
		if err != nil {
			return err
		}
		pageID := changed.getPageID()
		entityNames[index], documents[index] = string(changed.key.entity), string(document)
		ids[index] = pgtype.UUID{Bytes: changed.key.id, Valid: true}
		pageIDs[index] = pgtype.UUID{Bytes: pageID.UUID, Valid: pageID.Valid}
		deletedFlags[index], purgedFlags[index] = changed.values.isDeleted(), changed.isPurged
		defaultFieldTimes[index], fieldTimes[index] = changed.defaultFieldTime, changed.fieldTimes
		revisionTimes[index] = changed.revisedAt
	}
	batch.Queue(`
		INSERT INTO records (owner_id, sequence, received_at, entity, id, page_id, data, byte_count,
			is_deleted, is_purged, default_field_time, field_times, revised_at)
		SELECT $1, $2 + ordinality, $3, entity, id, page_id, data::jsonb, octet_length(data),
			is_deleted, is_purged, default_field_time, field_times, revised_at
		FROM unnest($4::text[], $5::uuid[], $6::uuid[], $7::text[], $8::boolean[], $9::boolean[], $10::bigint[], $11::jsonb[], $12::timestamptz[])
			WITH ORDINALITY AS changed (entity, id, page_id, data, is_deleted, is_purged, default_field_time, field_times, revised_at)
		ON CONFLICT (owner_id, id, entity) DO UPDATE SET
			sequence = excluded.sequence, received_at = excluded.received_at, page_id = excluded.page_id,
			data = excluded.data, byte_count = excluded.byte_count, is_deleted = excluded.is_deleted, is_purged = excluded.is_purged,
			default_field_time = excluded.default_field_time, field_times = excluded.field_times, revised_at = excluded.revised_at`,
		c.ownerID, c.lastSequence, c.now, entityNames, ids, pageIDs, documents,
		deletedFlags, purgedFlags, defaultFieldTimes, fieldTimes, revisionTimes)
	return nil
}
