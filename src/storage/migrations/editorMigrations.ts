import type { Migration } from './runMigrations';

export const editorMigrations: Migration[] = [
  {
    name: 'editor-1',
    statements: [
      'CREATE INDEX pages_by_link_title ON pages (title COLLATE NOCASE)',
      'CREATE INDEX block_conflicts_by_page ON block_conflicts (page_id) WHERE deleted_at IS NULL',
    ],
  },
  {
    name: 'editor-2',
    statements: ["CREATE INDEX pages_with_aliases ON pages (id) WHERE aliases <> '[]'"],
  },
];
