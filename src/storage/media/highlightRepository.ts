import type { Highlight } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

/** Lists the highlights of a PDF by page, then from the top down. */
export function listHighlights(database: SqlDatabase, mediaId: string): Promise<Highlight[]> {
  return queryRecords(
    database,
    'highlight',
    `SELECT * FROM highlights WHERE media_id = ? AND deleted_at IS NULL
     ORDER BY page_number, rectangles ->> '$[0].top', rectangles ->> '$[0].left'`,
    [mediaId],
  );
}
