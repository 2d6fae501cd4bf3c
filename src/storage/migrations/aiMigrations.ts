import type { Migration } from './runMigrations';

export const aiMigrations: Migration[] = [
  {
    name: 'ai-1',
    statements: [
      'CREATE INDEX jobs_by_status ON jobs (status)',
      'CREATE INDEX jobs_by_page ON jobs (page_id) WHERE page_id IS NOT NULL',
      'CREATE INDEX job_checkpoints_by_job ON job_checkpoints (job_id, "order")',
      'CREATE INDEX chat_messages_by_thread ON chat_messages (thread_id, "order")',
    ],
  },
  {
    name: 'ai-2',
    statements: [
      `CREATE TABLE outline_edits (
        id TEXT PRIMARY KEY NOT NULL,
        updated_at TEXT NOT NULL,
        deleted_at TEXT,
        page_id TEXT NOT NULL,
        chapter_id TEXT NOT NULL,
        title TEXT NOT NULL,
        "plan" TEXT NOT NULL
      )`,
      'CREATE INDEX outline_edits_by_page ON outline_edits (page_id)',
    ],
  },
];
