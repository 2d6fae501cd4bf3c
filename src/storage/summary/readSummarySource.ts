import type { SqlDatabase } from '../../platform/storage';

/** Returns the stored text of a page without its summary blocks, as one string to fingerprint. */
export async function readSummarySource(database: SqlDatabase, pageId: string): Promise<string> {
  const [row] = await database.query<{ source: string | null }>(
    `SELECT group_concat(nullif(coalesce(content ->> 'rows', content ->> 'text'), ''), char(10) ORDER BY "order", id) AS source
     FROM blocks WHERE page_id = ? AND deleted_at IS NULL AND type <> 'aiSummary'`,
    [pageId],
  );
  return row?.source ?? '';
}
