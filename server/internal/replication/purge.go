package replication

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/media"
)

const trashRetention = 30 * 24 * time.Hour

var (
	errPageNotFound   = apperror.New(apperror.NotFound, "page_not_found", "This page isn’t on the server.")
	errPageNotTrashed = apperror.New(apperror.Conflict, "page_not_trashed", "This page is no longer in the trash.")
)

// subtree is a page with its descendants and everything that belongs to them.
type subtree struct {
	keys           []recordKey
	pageIDs        []uuid.UUID
	lastReceivedAt time.Time
}

// PurgePage erases a trashed page and its descendants. Purging a purged page changes nothing.
func (s *Service) PurgePage(ctx context.Context, ownerID, pageID uuid.UUID) error {
	return s.purgeIfIdle(ctx, ownerID, pageID, 0)
}

// PurgeExpiredPages purges each trashed page in which nothing has changed for trashRetention.
func (s *Service) PurgeExpiredPages(ctx context.Context) error {
	rows, err := s.pool.Query(ctx, `
		SELECT owner_id, id FROM records
		WHERE entity = 'page' AND is_deleted AND NOT is_purged AND received_at <= now() - $1::interval`, trashRetention)
	if err != nil {
		return fmt.Errorf("list expired pages: %w", err)
	}
	pages, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct{ OwnerID, ID uuid.UUID }])
	if err != nil {
		return fmt.Errorf("read expired pages: %w", err)
	}
	var failures []error
	for _, page := range pages {
		err := s.purgeIfIdle(ctx, page.OwnerID, page.ID, trashRetention)
		// An *apperror.Error means that the page was restored, or its account deleted, after the query above.
		if _, isRefusal := errors.AsType[*apperror.Error](err); err != nil && !isRefusal {
			failures = append(failures, fmt.Errorf("purge pageID %s: %w", page.ID, err))
		}
	}
	return errors.Join(failures...)
}

// purgeIfIdle purges a trashed page unless its subtree received a change within a non-zero minIdleDuration.
func (s *Service) purgeIfIdle(ctx context.Context, ownerID, pageID uuid.UUID, minIdleDuration time.Duration) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		changes, lockBatch := newChangeSet(tx, ownerID)
		if err := tx.SendBatch(ctx, lockBatch).Close(); err != nil {
			return err
		}
		page, err := changes.getTrashedPage(ctx, pageID)
		if err != nil || page.isPurged {
			return err
		}
		tree, err := changes.getSubtree(ctx, pageID)
		if err != nil {
			return err
		}
		if minIdleDuration > 0 && changes.now.Sub(tree.lastReceivedAt) < minIdleDuration {
			return nil
		}
		return changes.purgeSubtree(ctx, tree)
	})
}

func (c *changeSet) getTrashedPage(ctx context.Context, pageID uuid.UUID) (*record, error) {
	page, err := c.getRecord(ctx, getPageKey(pageID))
	if err != nil {
		return nil, err
	}
	if page == nil {
		return nil, errPageNotFound
	}
	ancestors, err := c.getAncestors(ctx, page)
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(append(ancestors, page), func(other *record) bool { return other.values.isDeleted() }) {
		return nil, errPageNotTrashed
	}
	return page, nil
}

func (c *changeSet) getSubtree(ctx context.Context, pageID uuid.UUID) (subtree, error) {
	rows, err := c.tx.Query(ctx, `
		WITH RECURSIVE subtree AS (
			SELECT entity, id, received_at FROM records WHERE owner_id = $1 AND id = $2 AND entity = 'page'
			UNION
			SELECT child.entity, child.id, child.received_at FROM subtree
			JOIN records AS child ON child.owner_id = $1 AND child.page_id = subtree.id
			WHERE subtree.entity = 'page'
		)
		SELECT entity, id, received_at FROM subtree`, c.ownerID, pageID)
	if err != nil {
		return subtree{}, fmt.Errorf("list subtree of pageID %s: %w", pageID, err)
	}
	var tree subtree
	var key recordKey
	var receivedAt time.Time
	_, err = pgx.ForEachRow(rows, []any{&key.entity, &key.id, &receivedAt}, func() error {
		tree.keys, c.hasRow[key] = append(tree.keys, key), true
		if key.entity == api.EntityNamePage {
			tree.pageIDs = append(tree.pageIDs, key.id)
		}
		if receivedAt.After(tree.lastReceivedAt) {
			tree.lastReceivedAt = receivedAt
		}
		return nil
	})
	return tree, err
}

func (c *changeSet) purgeSubtree(ctx context.Context, tree subtree) error {
	keptIDs, err := c.moveSharedRecordings(ctx, tree)
	if err != nil {
		return err
	}
	for _, key := range tree.keys {
		// A media record is purged with its file.
		if key.entity != api.EntityNameMedia && !keptIDs[key.id] {
			c.putRecord(newPurgedRecord(key, c.now))
		}
	}
	mediaIDs, err := c.getExclusiveMediaIDs(ctx, tree.pageIDs)
	if err != nil {
		return err
	}
	mediaIDs = slices.DeleteFunc(mediaIDs, func(mediaID uuid.UUID) bool { return keptIDs[mediaID] })
	for _, mediaID := range mediaIDs {
		mediaRecord, err := c.getRecord(ctx, recordKey{entity: api.EntityNameMedia, id: mediaID})
		if err != nil {
			return err
		}
		if mediaRecord != nil {
			c.putRecord(newPurgedRecord(mediaRecord.key, c.now))
		}
	}
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM revisions WHERE owner_id = $1 AND page_id = ANY($2)`, c.ownerID, tree.pageIDs)
	media.QueueDeletion(batch, c.ownerID, mediaIDs)
	return c.saveChanges(ctx, batch, uuid.Nil)
}

// getExclusiveMediaIDs returns the media that pageIDs use, and that no live block, conflict, recording or revision uses elsewhere.
func (c *changeSet) getExclusiveMediaIDs(ctx context.Context, pageIDs []uuid.UUID) ([]uuid.UUID, error) {
	// CASE and OFFSET 0 make the planner find the candidates through records_by_page, even without table statistics.
	rows, err := c.tx.Query(ctx, `
		WITH page_media AS NOT MATERIALIZED (
			SELECT page_id, CASE entity WHEN 'media' THEN id ELSE (holder ->> 'mediaId')::uuid END AS media_id
			FROM records, jsonb_array_elements(jsonb_build_array(data) || coalesce(data -> 'segments', '[]')) AS holder
			WHERE owner_id = $1 AND CASE
				WHEN entity IN ('block', 'blockConflict') THEN data ->> 'mediaId' IS NOT NULL
				ELSE entity IN ('recording', 'media')
			END
			UNION ALL
			SELECT page_id, media_id FROM revisions WHERE owner_id = $1
		)
		SELECT media_id FROM unnest($2::uuid[]) AS purged_id,
			LATERAL (SELECT media_id FROM page_media WHERE page_id = purged_id OFFSET 0) AS candidates
		WHERE media_id IS NOT NULL AND NOT EXISTS (
			SELECT FROM records
			WHERE owner_id = $1 AND data ->> 'mediaId' IS NOT NULL AND (data ->> 'mediaId')::uuid = candidates.media_id
				AND entity IN ('block', 'blockConflict', 'recording') AND NOT is_deleted AND (page_id = ANY($2)) IS NOT TRUE
			UNION ALL
			SELECT FROM revisions WHERE owner_id = $1 AND media_id = candidates.media_id AND page_id <> ALL($2)
		)
		EXCEPT
		SELECT (segment ->> 'mediaId')::uuid FROM records, jsonb_array_elements(data -> 'segments') AS segment
		WHERE owner_id = $1 AND entity = 'recording' AND NOT is_deleted AND (page_id = ANY($2)) IS NOT TRUE`, c.ownerID, pageIDs)
	if err != nil {
		return nil, fmt.Errorf("list media of %d pages: %w", len(pageIDs), err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}
