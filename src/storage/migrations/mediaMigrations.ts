import type { Migration } from './runMigrations';
import { buildQueueTriggers } from './searchMigrations';

export const mediaMigrations: Migration[] = [
  {
    name: 'media-1',
    statements: [
      `CREATE TABLE media_files (
        media_id TEXT PRIMARY KEY NOT NULL,
        stored_name TEXT NOT NULL,
        byte_count INTEGER NOT NULL,
        upload_state TEXT NOT NULL CHECK (upload_state IN ('unsent', 'unverified', 'sent')),
        attempts INTEGER NOT NULL DEFAULT 0,
        failure_message TEXT,
        was_record_erased INTEGER NOT NULL DEFAULT 0,
        accessed_at_ms INTEGER NOT NULL
      )`,
      "CREATE INDEX media_files_to_upload ON media_files (byte_count) WHERE upload_state <> 'sent'",
      'CREATE INDEX highlights_by_media ON highlights (media_id)',
      "CREATE INDEX pdf_blocks_by_time ON blocks (updated_at) WHERE type = 'pdf'",
      'CREATE INDEX recordings_by_media ON recordings (media_id)',
      `CREATE TRIGGER media_delete_file AFTER DELETE ON media BEGIN
        UPDATE media_files SET was_record_erased = 1 WHERE media_id = OLD.id;
      END`,
      // The cursor is reset when the server was restored from a backup, which may lack files.
      `CREATE TRIGGER cursor_reset_media_files AFTER UPDATE ON sync_state
      WHEN NEW.cursor IS NULL AND OLD.cursor IS NOT NULL BEGIN
        UPDATE media_files SET upload_state = 'unverified' WHERE upload_state = 'sent';
      END`,
    ],
  },
  {
    name: 'media-2',
    statements: [
      `CREATE TABLE indexed_pdfs (
        media_id TEXT PRIMARY KEY NOT NULL,
        page_count INTEGER NOT NULL,
        is_complete INTEGER NOT NULL DEFAULT 0,
        updated_at TEXT NOT NULL,
        thumbnail_base64 TEXT
      )`,
      `CREATE TABLE pdf_page_texts (
        media_id TEXT NOT NULL,
        page_number INTEGER NOT NULL,
        text TEXT NOT NULL,
        PRIMARY KEY (media_id, page_number)
      )`,
      "CREATE INDEX pdf_blocks_by_media ON blocks (media_id) WHERE type = 'pdf'",
      ...buildQueueTriggers(
        'indexed_pdfs',
        ['is_complete'],
        "SELECT page_id FROM blocks WHERE type = 'pdf' AND media_id = ROW.media_id",
      ),
      `CREATE TRIGGER media_delete_indexed_pdf AFTER DELETE ON media BEGIN
        DELETE FROM indexed_pdfs WHERE media_id = OLD.id;
        DELETE FROM pdf_page_texts WHERE media_id = OLD.id;
      END`,
    ],
  },
];
