import type { Migration } from './runMigrations';

export const syncMigrations: Migration[] = [
  {
    name: 'sync-1',
    statements: [
      `CREATE TABLE sync_state (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        cursor TEXT,
        applied_counter INTEGER NOT NULL,
        clock_offset_ms INTEGER NOT NULL
      )`,
      'INSERT INTO sync_state VALUES (1, NULL, 0, 0)',
      `CREATE TABLE pending_mutations (
        action_counter INTEGER NOT NULL,
        entity TEXT NOT NULL,
        record_id TEXT NOT NULL,
        updated_at TEXT NOT NULL,
        previous_values TEXT NOT NULL
      )`,
      'CREATE INDEX pending_mutations_by_action ON pending_mutations (action_counter)',
      'CREATE INDEX pending_mutations_by_record ON pending_mutations (record_id)',
    ],
  },
];
