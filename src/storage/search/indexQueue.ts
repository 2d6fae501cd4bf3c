import type { SqlDatabase, SqlStatement } from '../../platform/storage';

/** A queued page passes through these stages in order. Triggers return a changed page to the first one. */
export const indexStages = ['text', 'vectors', 'similarity', 'extraction'] as const;
export type IndexStage = (typeof indexStages)[number];

export interface QueuedPage {
  pageId: string;
  /** Incremented by each change to the page's text. */
  revision: number;
}

/** Returns up to `limit` pages that wait for `stage`, most recently changed first. */
export function listQueuedPages(database: SqlDatabase, stage: IndexStage, limit: number): Promise<QueuedPage[]> {
  return database.query<QueuedPage>(
    'SELECT page_id AS pageId, revision FROM index_queue WHERE stage = ? ORDER BY changed_at DESC LIMIT ?',
    [stage, limit],
  );
}

/** Moves `pages` past `completedStage`, except those that changed after they were listed. */
export function buildAdvanceStatement(pages: readonly QueuedPage[], completedStage: IndexStage): SqlStatement {
  const nextStage = indexStages[indexStages.indexOf(completedStage) + 1];
  const operation = nextStage ? `UPDATE index_queue SET stage = '${nextStage}'` : 'DELETE FROM index_queue';
  return {
    sql: `${operation} WHERE (page_id, revision) IN (SELECT value ->> 'pageId', value ->> 'revision' FROM json_each(?))`,
    parameters: [JSON.stringify(pages.map(({ pageId, revision }) => ({ pageId, revision })))],
  };
}

export function countQueuedPages(database: SqlDatabase): Promise<{ stage: IndexStage; pageCount: number }[]> {
  return database.query('SELECT stage, count(*) AS pageCount FROM index_queue GROUP BY stage');
}

export async function countPages(database: SqlDatabase): Promise<number> {
  const [row] = await database.query<{ pageCount: number }>(
    'SELECT (SELECT count(*) FROM pages) - (SELECT count(*) FROM trashed_page_ids) AS pageCount',
  );
  return row?.pageCount ?? 0;
}

/** Queues every page and clears the keys that mark passages as current. Search keeps working during the rebuild. */
export function queueAllPages(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    { sql: "UPDATE passages SET source_key = ''" },
    {
      sql: `INSERT INTO index_queue (page_id, changed_at) SELECT id, updated_at FROM pages WHERE TRUE
            ON CONFLICT (page_id) DO UPDATE SET stage = 'text', revision = revision + 1`,
    },
  ]);
}
