import { uniqBy } from 'es-toolkit';
import { MAX_PAGE_DEPTH } from '../../constants/limits';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import type { Page } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { decodeRecord, queryRecords } from '../replica/recordQueries';

export interface RecentPage extends Page {
  /** The time of the last change to the page's title or blocks. */
  editedAt: string;
}

/** Returns the page's ancestors from the root down, then the page. Empty when the page does not exist. */
export async function listPagePath(database: SqlDatabase, pageId: string): Promise<Page[]> {
  const pages = await queryRecords(
    database,
    'page',
    `WITH RECURSIVE path (id, distance) AS (
      SELECT ?, 0
      UNION ALL SELECT pages.parent_id, distance + 1 FROM path JOIN pages USING (id) WHERE distance < ?
    )
    SELECT pages.* FROM path JOIN pages USING (id) ORDER BY distance`,
    [pageId, MAX_PAGE_DEPTH * 2],
  );
  return uniqBy(pages, page => page.id).reverse();
}

/** Returns the page and its descendants outside the trash, parents first. */
export function listSubtreePages(database: SqlDatabase, pageId: string): Promise<Page[]> {
  return queryRecords(
    database,
    'page',
    `WITH RECURSIVE subtree (id) AS (
      SELECT ?
      UNION SELECT pages.id FROM subtree JOIN pages ON pages.parent_id = subtree.id WHERE pages.deleted_at IS NULL
    )
    SELECT pages.* FROM subtree CROSS JOIN pages USING (id)`,
    [pageId],
  );
}

/** Returns the number of levels in the page's subtree, 1 for a page without children. */
export async function getSubtreeHeight(database: SqlDatabase, pageId: string): Promise<number> {
  const [row] = await database.query<{ height: number }>(
    `WITH RECURSIVE subtree (id, level) AS (
      SELECT ?, 1
      UNION SELECT pages.id, level + 1 FROM subtree JOIN pages ON pages.parent_id = subtree.id WHERE level <= ?
    )
    SELECT max(level) AS height FROM subtree`,
    [pageId, MAX_PAGE_DEPTH],
  );
  return row?.height ?? 1;
}

export async function getLastPageOrder(database: SqlDatabase, parentId: string | null): Promise<number> {
  const [row] = await database.query<{ lastOrder: number | null }>(
    'SELECT max("order") AS lastOrder FROM pages WHERE parent_id IS ?',
    [parentId],
  );
  return row?.lastOrder ?? 0;
}

/** An Inbox that was never written to has its activity at the epoch, and is left out. */
export async function listRecentPages(database: SqlDatabase, limit: number): Promise<RecentPage[]> {
  const rows = await database.query(
    `SELECT live_pages.*, edited_at FROM page_activity CROSS JOIN live_pages ON live_pages.id = page_id
     WHERE edited_at > ? ORDER BY edited_at DESC LIMIT ?`,
    [new Date(0).toISOString(), limit],
  );
  return rows.map(row => ({ ...decodeRecord('page', row), editedAt: String(row.edited_at) }));
}

export function listPinnedPages(database: SqlDatabase): Promise<Page[]> {
  return queryRecords(database, 'page', 'SELECT * FROM live_pages WHERE is_pinned = 1 AND id <> ? ORDER BY title', [
    INBOX_PAGE_ID,
  ]);
}

/** Returns the pages that were trashed directly, most recent first. */
export function listTrashedPages(database: SqlDatabase): Promise<Page[]> {
  return queryRecords(database, 'page', 'SELECT * FROM pages WHERE deleted_at IS NOT NULL ORDER BY deleted_at DESC');
}
