import { pageTreeMigration } from './pageTreeMigration';
import type { Migration } from './runMigrations';

function buildActivityTrigger(
  table: string,
  event: 'INSERT' | 'UPDATE',
  pageIdColumn: string,
  condition: string,
): string {
  return `CREATE TRIGGER ${table}_${event.toLowerCase()}_activity AFTER ${event} ON ${table} WHEN ${condition} BEGIN
    INSERT INTO page_activity (page_id, edited_at) VALUES (NEW.${pageIdColumn}, NEW.updated_at)
    ON CONFLICT (page_id) DO UPDATE SET edited_at = excluded.edited_at WHERE excluded.edited_at > edited_at;
  END`;
}

export const pageMigrations: Migration[] = [
  {
    name: 'pages-1',
    statements: [
      'CREATE INDEX pages_by_parent ON pages (parent_id, "order")',
      'CREATE INDEX pages_deleted ON pages (deleted_at) WHERE deleted_at IS NOT NULL',
      'CREATE INDEX pages_pinned ON pages (title) WHERE is_pinned = 1',
      'CREATE INDEX blocks_by_page ON blocks (page_id, "order")',
      'CREATE INDEX blocks_by_due_date ON blocks (due_date) WHERE due_date IS NOT NULL',
      `CREATE VIEW trashed_page_ids AS
        WITH RECURSIVE trashed (id) AS (
          SELECT id FROM pages WHERE deleted_at IS NOT NULL
          UNION SELECT pages.id FROM trashed JOIN pages ON pages.parent_id = trashed.id
        )
        SELECT id FROM trashed`,
      'CREATE VIEW live_pages AS SELECT * FROM pages WHERE id NOT IN trashed_page_ids',
      'CREATE TABLE page_activity (page_id TEXT PRIMARY KEY NOT NULL, edited_at TEXT NOT NULL) WITHOUT ROWID',
      'CREATE INDEX page_activity_by_time ON page_activity (edited_at)',
      buildActivityTrigger('pages', 'INSERT', 'id', 'TRUE'),
      buildActivityTrigger('pages', 'UPDATE', 'id', 'NEW.title <> OLD.title'),
      buildActivityTrigger('blocks', 'INSERT', 'page_id', 'TRUE'),
      buildActivityTrigger('blocks', 'UPDATE', 'page_id', 'TRUE'),
      `CREATE TRIGGER pages_delete_activity AFTER DELETE ON pages BEGIN
        DELETE FROM page_activity WHERE page_id = OLD.id;
      END`,
    ],
  },
  {
    name: 'pages-2',
    statements: [
      // The trailing columns let child counts and the filter on ticked todos skip the table.
      'DROP INDEX pages_by_parent',
      'CREATE INDEX pages_by_parent ON pages (parent_id, "order", deleted_at)',
      'DROP INDEX blocks_by_due_date',
      'CREATE INDEX blocks_by_due_date ON blocks (due_date, checked, updated_at) WHERE due_date IS NOT NULL',
    ],
  },
  pageTreeMigration,
];
