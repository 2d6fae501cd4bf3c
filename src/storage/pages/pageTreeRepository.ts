import type { PageSummary } from '../../domain/pages/flattenPageTree';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import type { SqlDatabase, SqlValue } from '../../platform/storage';

type PageSummaryRow = Omit<PageSummary, 'isDatabase' | 'isPinned'> & { isDatabase: number; isPinned: number };

/** `clauses` follows WHERE and refers to the page as `page`. The Inbox and trashed pages are left out. */
export async function queryPageSummaries(
  database: SqlDatabase,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<PageSummary[]> {
  const rows = await database.query<PageSummaryRow>(
    `SELECT id, parent_id AS parentId, title, icon, is_database AS isDatabase, is_pinned AS isPinned, "order",
       (SELECT count(*) FROM pages AS child WHERE child.parent_id = page.id AND child.deleted_at IS NULL) AS childCount
     FROM live_pages AS page WHERE id <> ? AND ${clauses}`,
    [INBOX_PAGE_ID, ...parameters],
  );
  return rows.map(row => ({ ...row, isDatabase: row.isDatabase === 1, isPinned: row.isPinned === 1 }));
}

/** A page in a cycle is its own ancestor, and its other ancestors are the rest of that cycle. */
const ROOT_PAGE_IDS = `
  WITH RECURSIVE candidates AS (SELECT id, parent_id FROM detached_page_candidates CROSS JOIN pages USING (id)),
  ancestry (page_id, ancestor_id) AS (
    SELECT id, parent_id FROM candidates
    UNION SELECT page_id, pages.parent_id FROM ancestry JOIN pages ON pages.id = ancestor_id
  )
  SELECT id FROM pages WHERE parent_id IS NULL OR parent_id = ?
  UNION ALL SELECT id FROM candidates WHERE parent_id NOT IN (SELECT id FROM pages)
  UNION ALL SELECT ancestor_id FROM ancestry WHERE page_id IN (SELECT page_id FROM ancestry WHERE page_id = ancestor_id)`;

/** Includes pages whose ancestors do not reach the root: the parent is missing, or concurrent moves formed a cycle. */
export function listRootPages(database: SqlDatabase): Promise<PageSummary[]> {
  return queryPageSummaries(database, `id IN (${ROOT_PAGE_IDS}) ORDER BY "order", id`, [INBOX_PAGE_ID]);
}

export function listChildPages(database: SqlDatabase, parentIds: readonly string[]): Promise<PageSummary[]> {
  return queryPageSummaries(database, 'parent_id IN (SELECT value FROM json_each(?)) ORDER BY "order", id', [
    JSON.stringify(parentIds),
  ]);
}

/** Returns up to `limit` pages whose title contains `text`, ignoring ASCII case. */
export function listPagesByTitle(database: SqlDatabase, text: string, limit: number): Promise<PageSummary[]> {
  // The subquery applies `limit` before children are counted.
  const ordering = 'ORDER BY parent_id IS NOT NULL, updated_at DESC';
  return queryPageSummaries(
    database,
    `id IN (SELECT id FROM live_pages WHERE id <> ? AND instr(lower(title), lower(?)) > 0 ${ordering} LIMIT ?) ${ordering}`,
    [INBOX_PAGE_ID, text, limit],
  );
}
