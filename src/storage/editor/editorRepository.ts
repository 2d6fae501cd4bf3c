import type { OrderedItem } from '../../domain/records/orderKeys';
import type { Block, BlockConflict, Page } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

/** Returns up to `limit` blocks of a page that follow `after`, or its first blocks. */
export function listBlockBatch(
  database: SqlDatabase,
  pageId: string,
  after: OrderedItem | undefined,
  limit: number,
): Promise<Block[]> {
  return queryRecords(
    database,
    'block',
    `SELECT * FROM blocks WHERE page_id = ? AND deleted_at IS NULL AND ("order", id) > (?, ?)
     ORDER BY "order", id LIMIT ?`,
    [pageId, after?.order ?? Number.MIN_SAFE_INTEGER, after?.id ?? '', limit],
  );
}

/** Returns the page's tombstones, most recently deleted first. */
export function listDeletedBlocks(database: SqlDatabase, pageId: string): Promise<Block[]> {
  const sql = 'SELECT * FROM blocks WHERE page_id = ? AND deleted_at IS NOT NULL ORDER BY deleted_at DESC';
  return queryRecords(database, 'block', sql, [pageId]);
}

export function listBlockConflicts(database: SqlDatabase, pageId: string): Promise<BlockConflict[]> {
  const sql = 'SELECT * FROM block_conflicts WHERE page_id = ? AND deleted_at IS NULL ORDER BY edited_at DESC, id';
  return queryRecords(database, 'blockConflict', sql, [pageId]);
}

export function listSubPages(database: SqlDatabase, pageId: string, limit: number): Promise<Page[]> {
  const sql = 'SELECT * FROM pages WHERE parent_id = ? AND deleted_at IS NULL ORDER BY "order", id LIMIT ?';
  return queryRecords(database, 'page', sql, [pageId, limit]);
}
