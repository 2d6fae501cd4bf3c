package replication

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sheaf/server/api"
)

// sharedRecording is a recording whose audio block was moved or copied to the page with PageID.
type sharedRecording struct {
	ID              uuid.UUID
	PageID          uuid.UUID
	SegmentMediaIDs []uuid.UUID
}

// moveSharedRecordings moves each recording in tree to a surviving page that plays it, because a block names only the
// first segment. It returns the ids of those recordings and of their media.
func (c *changeSet) moveSharedRecordings(ctx context.Context, tree subtree) (map[uuid.UUID]bool, error) {
	recordings, err := c.listSharedRecordings(ctx, tree)
	if err != nil {
		return nil, err
	}
	keptIDs := map[uuid.UUID]bool{}
	for _, recording := range recordings {
		stored, err := c.getRecord(ctx, recordKey{entity: api.EntityNameRecording, id: recording.ID})
		if err != nil {
			return nil, err
		}
		move := &mutation{values: fieldValues{"pageId": recording.PageID.String()}, changedFields: []string{"pageId"}}
		c.putRecord(mergeMutation(stored, move, c.now.UnixMilli()))
		for _, id := range append(recording.SegmentMediaIDs, recording.ID) {
			keptIDs[id] = true
		}
	}
	return keptIDs, nil
}

func (c *changeSet) listSharedRecordings(ctx context.Context, tree subtree) ([]sharedRecording, error) {
	var recordingIDs []uuid.UUID
	for _, key := range tree.keys {
		if key.entity == api.EntityNameRecording {
			recordingIDs = append(recordingIDs, key.id)
		}
	}
	if len(recordingIDs) == 0 {
		return nil, nil
	}
	rows, err := c.tx.Query(ctx, `
		SELECT id, audio_block.page_id,
			ARRAY(SELECT (segment ->> 'mediaId')::uuid FROM jsonb_array_elements(data -> 'segments') AS segment)
		FROM records AS recording, LATERAL (
			SELECT page_id FROM records
			WHERE owner_id = $1 AND data ->> 'mediaId' IS NOT NULL AND (data ->> 'mediaId')::uuid = (recording.data ->> 'mediaId')::uuid
				AND entity = 'block' AND NOT is_deleted AND (page_id = ANY($3)) IS FALSE
			LIMIT 1
		) AS audio_block
		WHERE owner_id = $1 AND id = ANY($2) AND entity = 'recording' AND NOT is_deleted`, c.ownerID, recordingIDs, tree.pageIDs)
	if err != nil {
		return nil, fmt.Errorf("list pages that play %d recordings: %w", len(recordingIDs), err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[sharedRecording])
}
