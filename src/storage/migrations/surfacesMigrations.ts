import type { Migration } from './runMigrations';

export const surfacesMigrations: Migration[] = [
  {
    name: 'surfaces-1',
    statements: [
      "CREATE INDEX schedule_blocks ON blocks (page_id) WHERE type = 'schedule' AND deleted_at IS NULL",
      "CREATE INDEX todo_blocks ON blocks (updated_at) WHERE type = 'todo' AND deleted_at IS NULL",
      `CREATE TABLE calendar_links (
        block_id TEXT PRIMARY KEY NOT NULL,
        event_id TEXT NOT NULL,
        calendar_id TEXT NOT NULL,
        synced_key TEXT,
        last_synced TEXT NOT NULL
      ) WITHOUT ROWID`,
      'CREATE TABLE applied_inbound_events (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
    ],
  },
  {
    name: 'surfaces-2',
    statements: [
      `CREATE INDEX schedule_blocks_by_end ON blocks (max(content ->> 'start', content ->> 'end'))
        WHERE type = 'schedule' AND deleted_at IS NULL`,
    ],
  },
];
