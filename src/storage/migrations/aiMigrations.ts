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
];
