package replication

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

// A feed page ends after the record that reaches its byte limit.
const (
	maxFeedPageBytes        = 4 << 20
	maxStreamMessageBytes   = 32 << 10
	maxStreamMessageChanges = 100
)

var errCursorUnknown = apperror.New(apperror.Conflict, "cursor_unknown",
	"The server was restored from a backup, so everything will sync again.").WithField("since")

// ListChanges returns a ChangeFeed as JSON, with at most limit changes after the cursor since. An empty since starts
// at the beginning.
func (s *Service) ListChanges(ctx context.Context, ownerID uuid.UUID, since string, limit int) (feed []byte, err error) {
	var position cursor
	if since != "" {
		if position, err = parseCursor(since); err != nil {
			return nil, err
		}
	}
	feed, head, err := s.readFeed(ctx, ownerID, position.sequence, limit, maxFeedPageBytes)
	if err != nil {
		return nil, err
	}
	if since != "" && (position.databaseID != head.databaseID || position.sequence > head.sequence) {
		return nil, errCursorUnknown
	}
	return feed, nil
}

// BuildStreamMessage returns a StreamMessage as JSON, with the first changes that follow afterSequence.
func (s *Service) BuildStreamMessage(ctx context.Context, ownerID uuid.UUID, afterSequence int64) ([]byte, error) {
	feed, head, err := s.readFeed(ctx, ownerID, afterSequence, maxStreamMessageChanges, maxStreamMessageBytes)
	if err != nil {
		return nil, err
	}
	since := cursor{databaseID: head.databaseID, sequence: afterSequence}
	return fmt.Appendf(nil, `{"type":"changes","since":"%s","feed":%s}`, since, feed), nil
}

// readFeed returns a ChangeFeed as JSON, and the cursor of the account's last change. The stored JSON of each record
// is copied into the result without being decoded.
func (s *Service) readFeed(ctx context.Context, ownerID uuid.UUID, afterSequence int64, limit, maxBytes int) (feed []byte, head cursor, err error) {
	var now time.Time
	output := bytes.NewBufferString(`{"changes":[`)

	batch := newIndexScanBatch()
	batch.Queue(`
		SELECT id, coalesce((SELECT last_sequence FROM account_sequences WHERE owner_id = $1), 0), clock_timestamp()
		FROM database_identity`, ownerID).QueryRow(func(row pgx.Row) error {
		return row.Scan(&head.databaseID, &head.sequence, &now)
	})
	lastSequence := afterSequence
	batch.Queue(`
		SELECT sequence, entity, is_purged, data::text FROM (
			SELECT sequence, entity, is_purged, data,
				sum(byte_count) OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) - byte_count AS preceding_byte_count
			FROM records WHERE owner_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3
		) AS changes WHERE preceding_byte_count < $4 ORDER BY sequence`,
		ownerID, afterSequence, limit, maxBytes).Query(func(rows pgx.Rows) error {
		return writeChanges(output, rows, &lastSequence)
	})
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return nil, head, fmt.Errorf("read changes of ownerID %s after sequence %d: %w", ownerID, afterSequence, err)
	}

	remainingCount := max(head.sequence-lastSequence, 0)
	fmt.Fprintf(output, `],"cursor":"%s","hasMore":%t,"remainingCount":%d,"serverTime":"%s"}`,
		cursor{databaseID: head.databaseID, sequence: lastSequence}, remainingCount > 0, remainingCount, api.FormatTimestamp(now))
	return output.Bytes(), head, nil
}

// writeChanges writes rows as comma-separated Change objects, and sets lastSequence to that of the last row.
func writeChanges(output *bytes.Buffer, rows pgx.Rows, lastSequence *int64) error {
	var entityName, data pgtype.DriverBytes
	var isPurged bool
	separator := ""
	_, err := pgx.ForEachRow(rows, []any{lastSequence, &entityName, &isPurged, &data}, func() error {
		output.WriteString(separator)
		output.WriteString(`{"entity":"`)
		output.Write(entityName)
		output.WriteString(`","record":`)
		output.Write(data)
		if isPurged {
			output.WriteString(`,"isPurged":true`)
		}
		output.WriteString("}")
		separator = ","
		return nil
	})
	return err
}

// ReplaceDatabaseID invalidates every cursor, so that devices send their records again after a restore.
func (s *Service) ReplaceDatabaseID(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `UPDATE database_identity SET id = gen_random_uuid()`); err != nil {
		return fmt.Errorf("replace the database id: %w", err)
	}
	return nil
}
