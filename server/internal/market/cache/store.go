// Package cache keeps the parsed documents of market sources in PostgreSQL and refreshes them on demand.
package cache

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/singleflight"

	"sheaf/server/internal/database"
	"sheaf/server/internal/fetch"
)

const (
	failureRetryDelay = 20 * time.Second
	unusedRetention   = 45 * 24 * time.Hour
)

// Store is safe for concurrent use.
type Store struct {
	pool      *pgxpool.Pool
	fetcher   *fetch.Fetcher
	logger    *slog.Logger
	refreshes singleflight.Group
}

// NewStore returns a Store on the market_cache table.
func NewStore(pool *pgxpool.Pool, fetcher *fetch.Fetcher, logger *slog.Logger) *Store {
	return &Store{pool: pool, fetcher: fetcher, logger: logger}
}

type contentColumn string

const (
	payloadColumn contentColumn = "payload"
	summaryColumn contentColumn = "summary"
)

type row struct {
	content      []byte
	fetchedAt    *time.Time
	isDue        bool
	hasFailed    bool
	etag         string
	lastModified string
}

func (s *Store) readRow(ctx context.Context, key string, column contentColumn) (result row, err error) {
	err = s.pool.QueryRow(ctx,
		`SELECT `+string(column)+`, fetched_at, refresh_at <= now(), has_failed, etag, last_modified FROM market_cache WHERE key = $1`,
		key).Scan(&result.content, &result.fetchedAt, &result.isDue, &result.hasFailed, &result.etag, &result.lastModified)
	if errors.Is(err, pgx.ErrNoRows) {
		return row{isDue: true}, nil
	}
	if err != nil {
		return row{}, fmt.Errorf("read market cache key %s: %w", key, err)
	}
	return result, nil
}

// recordSuccess keeps the stored payload and summary if the new ones are nil.
func (s *Store) recordSuccess(ctx context.Context, key string, maxAge time.Duration, result download) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO market_cache AS stored (key, fetched_at, refresh_at, has_failed, etag, last_modified, summary, payload)
		VALUES ($1, now(), now() + $2::interval, false, $3, $4, $5, $6)
		ON CONFLICT (key) DO UPDATE SET
			fetched_at = excluded.fetched_at, refresh_at = excluded.refresh_at, has_failed = false,
			etag = excluded.etag, last_modified = excluded.last_modified,
			summary = coalesce(excluded.summary, stored.summary), payload = coalesce(excluded.payload, stored.payload)`,
		key, maxAge, database.SanitizeText(result.etag), database.SanitizeText(result.lastModified), result.summary, result.payload)
	if err != nil {
		return fmt.Errorf("write market cache key %s: %w", key, err)
	}
	return nil
}

func (s *Store) recordFailure(ctx context.Context, key string) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO market_cache (key, refresh_at, has_failed) VALUES ($1, now() + $2::interval, true)
		ON CONFLICT (key) DO UPDATE SET refresh_at = excluded.refresh_at, has_failed = true`, key, failureRetryDelay)
	if err != nil {
		return fmt.Errorf("record failure of market cache key %s: %w", key, err)
	}
	return nil
}

// DeleteUnusedRows deletes the rows whose refresh has been due for longer than unusedRetention.
func (s *Store) DeleteUnusedRows(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM market_cache WHERE refresh_at < now() - $1::interval`, unusedRetention); err != nil {
		return fmt.Errorf("delete unused market cache rows: %w", err)
	}
	return nil
}
