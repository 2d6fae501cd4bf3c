import type { MediaKind } from '../../domain/media/mediaTypes';
import type { SqlDatabase } from '../../platform/storage';

/** An `unverified` file was sent, but the server has since been restored from a backup. */
export type UploadState = 'unsent' | 'unverified' | 'sent';

/** The copy of a media record's file on this device. */
export interface StoredFile {
  mediaId: string;
  /** The file's name in the account's media directory. */
  storedName: string;
  byteCount: number;
  uploadState: UploadState;
}

export interface DeliveryState {
  uploadState: UploadState;
  attempts: number;
  /** Set when the upload has failed and waits for a retry. */
  failureMessage: string | null;
}

export interface UploadEntry extends StoredFile, DeliveryState {
  kind: MediaKind;
  mime: string;
  fileName: string;
}

const FILE_COLUMNS =
  'media_id AS mediaId, stored_name AS storedName, byte_count AS byteCount, upload_state AS uploadState';

export function saveStoredFile(database: SqlDatabase, file: StoredFile, nowMs: number): Promise<void> {
  const sql = `INSERT OR REPLACE INTO media_files (media_id, stored_name, byte_count, upload_state, accessed_at_ms)
    VALUES (?, ?, ?, ?, ?)`;
  return database.executeBatch([
    { sql, parameters: [file.mediaId, file.storedName, file.byteCount, file.uploadState, nowMs] },
  ]);
}

export async function findStoredFile(database: SqlDatabase, mediaId: string): Promise<StoredFile | null> {
  const [file] = await database.query<StoredFile>(`SELECT ${FILE_COLUMNS} FROM media_files WHERE media_id = ?`, [
    mediaId,
  ]);
  return file ?? null;
}

export function saveAccessTime(database: SqlDatabase, mediaId: string, nowMs: number): Promise<void> {
  const sql = 'UPDATE media_files SET accessed_at_ms = ? WHERE media_id = ?';
  return database.executeBatch([{ sql, parameters: [nowMs, mediaId] }]);
}

export function saveDeliveryState(database: SqlDatabase, mediaId: string, state: DeliveryState): Promise<void> {
  const sql = 'UPDATE media_files SET upload_state = ?, attempts = ?, failure_message = ? WHERE media_id = ?';
  return database.executeBatch([
    { sql, parameters: [state.uploadState, state.attempts, state.failureMessage, mediaId] },
  ]);
}

/** Resets the failed upload of `mediaId`, or every failed upload when it is null. */
export function resetFailedUploads(database: SqlDatabase, mediaId: string | null): Promise<void> {
  const sql = `UPDATE media_files SET attempts = 0, failure_message = NULL
    WHERE upload_state <> 'sent' AND failure_message IS NOT NULL AND media_id = coalesce(?, media_id)`;
  return database.executeBatch([{ sql, parameters: [mediaId] }]);
}

export function deleteStoredFileRow(database: SqlDatabase, mediaId: string): Promise<void> {
  return database.executeBatch([{ sql: 'DELETE FROM media_files WHERE media_id = ?', parameters: [mediaId] }]);
}

/** Lists files whose record is committed, smallest first, so that a long video does not delay photos. */
export function listUploadEntries(database: SqlDatabase): Promise<UploadEntry[]> {
  return database.query<UploadEntry>(
    `SELECT ${FILE_COLUMNS}, attempts, failure_message AS failureMessage, kind, mime, file_name AS fileName
     FROM media_files CROSS JOIN media ON media.id = media_id WHERE upload_state <> 'sent' ORDER BY byte_count`,
  );
}

/** Lists the least recently used files that the server holds, beyond the newest `maxBytes`. */
export function listEvictableFiles(database: SqlDatabase, maxBytes: number): Promise<StoredFile[]> {
  return database.query<StoredFile>(
    `SELECT ${FILE_COLUMNS} FROM (
       SELECT *, sum(byte_count) OVER (ORDER BY accessed_at_ms DESC, media_id) AS cumulative_bytes
       FROM media_files WHERE upload_state = 'sent'
     ) WHERE cumulative_bytes > ?`,
    [maxBytes],
  );
}

/** Lists files whose record was erased, and files imported before `importedBeforeMs` that never got a record. */
export function listOrphanedFiles(database: SqlDatabase, importedBeforeMs: number): Promise<StoredFile[]> {
  return database.query<StoredFile>(
    `SELECT ${FILE_COLUMNS} FROM media_files
     WHERE (was_record_erased OR accessed_at_ms < ?) AND media_id NOT IN (SELECT id FROM media)`,
    [importedBeforeMs],
  );
}
