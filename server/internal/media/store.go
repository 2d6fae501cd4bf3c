// Package media stores uploaded files in a directory, with their metadata in PostgreSQL.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

var errNotFound = apperror.New(apperror.NotFound, "media_not_found",
	"This file isn’t on the server. It may still be uploading from another device.")

// Store reads and writes the media of all accounts.
type Store struct {
	pool         *pgxpool.Pool
	directory    string
	maxFileBytes int64
	createFile   func(path string) (writableFile, error)
}

// NewStore creates directory if it is missing.
func NewStore(pool *pgxpool.Pool, directory string) (*Store, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &Store{pool: pool, directory: directory, maxFileBytes: MaxFileBytes, createFile: createDiskFile}, nil
}

// OpenFile returns a file of ownerID with its metadata. The caller closes the file.
func (s *Store) OpenFile(ctx context.Context, ownerID, id uuid.UUID) (*os.File, api.StoredMedia, error) {
	metadata, err := s.getMetadata(ctx, ownerID, id)
	if err != nil {
		return nil, metadata, err
	}
	file, err := os.Open(s.getPath(metadata.StorageKey))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, metadata, errNotFound.WithCause(err)
	}
	return file, metadata, err
}

// QueueDeletion adds a statement to batch that deletes media. RemoveDeletedFiles then removes the files.
func QueueDeletion(batch *pgx.Batch, ownerID uuid.UUID, ids []uuid.UUID) {
	batch.Queue(`DELETE FROM media_files WHERE owner_id = $1 AND id = ANY($2)`, ownerID, ids)
}

// RemoveDeletedFiles removes the files of deleted media and of abandoned uploads.
func (s *Store) RemoveDeletedFiles(ctx context.Context) error {
	rows, err := s.pool.Query(ctx, `SELECT storage_key FROM media_removals WHERE due_at <= now()`)
	if err != nil {
		return fmt.Errorf("list media removals: %w", err)
	}
	storageKeys, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("read media removals: %w", err)
	}
	var failures []error
	for _, storageKey := range storageKeys {
		failures = append(failures, s.removeFile(ctx, storageKey))
	}
	return errors.Join(failures...)
}

func (s *Store) removeFile(ctx context.Context, storageKey string) error {
	if err := os.Remove(s.getPath(storageKey)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	if _, err := s.pool.Exec(ctx, `DELETE FROM media_removals WHERE storage_key = $1`, storageKey); err != nil {
		return fmt.Errorf("complete removal of storageKey %s: %w", storageKey, err)
	}
	return nil
}

func (s *Store) getMetadata(ctx context.Context, ownerID, id uuid.UUID) (api.StoredMedia, error) {
	metadata := api.StoredMedia{ID: id}
	err := s.pool.QueryRow(ctx, `SELECT kind, storage_key, byte_count, mime_type FROM media_files WHERE owner_id = $1 AND id = $2`,
		ownerID, id).Scan(&metadata.Kind, &metadata.StorageKey, &metadata.Bytes, &metadata.Mime)
	if errors.Is(err, pgx.ErrNoRows) {
		return metadata, errNotFound
	}
	if err != nil {
		return metadata, fmt.Errorf("read metadata of media id %s: %w", id, err)
	}
	return metadata, nil
}

func (s *Store) getPath(storageKey string) string {
	return filepath.Join(s.directory, storageKey[:2], storageKey)
}
