import type { Block } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

const SELECT_LIVE_TODOS =
  "SELECT * FROM blocks WHERE type = 'todo' AND deleted_at IS NULL AND page_id NOT IN trashed_page_ids";

/** Returns null when the block is missing, deleted, in the trash or no longer a todo. */
export async function findLiveTodo(database: SqlDatabase, blockId: string | null): Promise<Block | null> {
  const [todo] = await queryRecords(database, 'block', `${SELECT_LIVE_TODOS} AND id = ?`, [blockId]);
  return todo ?? null;
}

/** Returns unticked todos that contain `text`: the earliest due first, then the last edited. */
export function listOpenTodos(database: SqlDatabase, text: string, limit: number): Promise<Block[]> {
  return queryRecords(
    database,
    'block',
    `${SELECT_LIVE_TODOS} AND checked IS NOT 1 AND content ->> 'text' <> ''
       AND instr(lower(content ->> 'text'), lower(?)) > 0
     ORDER BY due_date NULLS LAST, updated_at DESC LIMIT ?`,
    [text, limit],
  );
}
