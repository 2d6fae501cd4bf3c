package replication

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

// ListPages returns the stored JSON of the pages that are not in the trash.
func (s *Service) ListPages(ctx context.Context, ownerID uuid.UUID) ([]json.RawMessage, error) {
	rows, err := s.pool.Query(ctx, `
		WITH RECURSIVE trashed AS (
			SELECT id FROM records WHERE owner_id = $1 AND entity = 'page' AND is_deleted AND NOT is_purged
			UNION
			SELECT child.id FROM trashed
			JOIN records AS child ON child.owner_id = $1 AND child.page_id = trashed.id AND child.entity = 'page'
		)
		SELECT data FROM records
		WHERE owner_id = $1 AND entity = 'page' AND NOT is_deleted AND id NOT IN (SELECT id FROM trashed)
		ORDER BY sequence`, ownerID)
	if err != nil {
		return nil, fmt.Errorf("list pages of ownerID %s: %w", ownerID, err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[json.RawMessage])
}

// ListRevisions returns at most limit revisions of a page, newest first. before is empty or an earlier NextCursor.
func (s *Service) ListRevisions(ctx context.Context, ownerID, pageID uuid.UUID, before string, limit int) (list api.RevisionList, err error) {
	beforeID := int64(math.MaxInt64)
	if before != "" {
		if beforeID, err = strconv.ParseInt(before, 10, 64); err != nil {
			return list, apperror.NewInvalidRequest("before", "expected the nextCursor of an earlier response")
		}
	}
	rows, err := s.pool.Query(ctx, `
		SELECT id::text, block_id, block_type AS type, content, media_id, reason, edited_at, created_at
		FROM revisions WHERE owner_id = $1 AND page_id = $2 AND id < $3
		ORDER BY revisions.id DESC LIMIT $4`, ownerID, pageID, beforeID, limit+1)
	if err != nil {
		return list, fmt.Errorf("list revisions of pageID %s: %w", pageID, err)
	}
	if list.Revisions, err = pgx.CollectRows(rows, pgx.RowToStructByName[api.Revision]); err != nil {
		return list, fmt.Errorf("read revisions of pageID %s: %w", pageID, err)
	}
	if len(list.Revisions) > limit {
		list.Revisions = list.Revisions[:limit]
		list.NextCursor = &list.Revisions[limit-1].ID
	}
	return list, nil
}
