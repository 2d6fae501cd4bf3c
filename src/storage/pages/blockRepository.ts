import type { Block } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { decodeRecord, queryRecords } from '../replica/recordQueries';

export interface DueTodo extends Block {
  pageTitle: string;
}

export function listPageBlocks(database: SqlDatabase, pageId: string): Promise<Block[]> {
  return queryRecords(
    database,
    'block',
    'SELECT * FROM blocks WHERE page_id = ? AND deleted_at IS NULL ORDER BY "order", id',
    [pageId],
  );
}

/** Counts the blocks of a page, except empty paragraphs. */
export async function countFilledBlocks(database: SqlDatabase, pageId: string): Promise<number> {
  const [row] = await database.query<{ blockCount: number }>(
    `SELECT count(*) AS blockCount FROM blocks
     WHERE page_id = ? AND deleted_at IS NULL AND (type <> 'text' OR content ->> 'text' <> '')`,
    [pageId],
  );
  return row?.blockCount ?? 0;
}

export async function getLastBlockOrder(database: SqlDatabase, pageId: string): Promise<number> {
  const [row] = await database.query<{ lastOrder: number | null }>(
    'SELECT max("order") AS lastOrder FROM blocks WHERE page_id = ?',
    [pageId],
  );
  return row?.lastOrder ?? 0;
}

/** Returns the todos due on `day`, and overdue ones that are open or were changed since `dayStartTime`. */
export async function listDueTodos(database: SqlDatabase, day: string, dayStartTime: string): Promise<DueTodo[]> {
  const rows = await database.query(
    `SELECT blocks.*, live_pages.title AS page_title FROM blocks CROSS JOIN live_pages ON live_pages.id = blocks.page_id
     WHERE due_date <= ? AND type = 'todo' AND blocks.deleted_at IS NULL
       AND (due_date = ? OR checked IS NOT 1 OR blocks.updated_at >= ?)
     ORDER BY due_date DESC, page_id, blocks."order"`,
    [day, day, dayStartTime],
  );
  return rows.map(row => ({ ...decodeRecord('block', row), pageTitle: String(row.page_title) }));
}
