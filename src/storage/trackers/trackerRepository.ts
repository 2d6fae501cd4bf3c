import type { Job, Page, Topic, Tracked } from '../../domain/records/recordTypes';
import type { SecurityReference } from '../../domain/trackers/marketTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

/** Marks a sub-page of a security's notes as a pasted transcript. */
export const TRANSCRIPT_TAG = 'transcript';

export function listTracked(database: SqlDatabase): Promise<Tracked[]> {
  return queryRecords(
    database,
    'tracked',
    'SELECT * FROM tracked_securities WHERE deleted_at IS NULL ORDER BY "order", id',
  );
}

/** Returns the record of `security`, which is a tombstone after its removal from the watchlist, or null. */
export async function findTracked(
  database: SqlDatabase,
  { symbol, assetClass }: SecurityReference,
): Promise<Tracked | null> {
  const [tracked] = await queryRecords(
    database,
    'tracked',
    'SELECT * FROM tracked_securities WHERE symbol = ? AND asset_class = ? ORDER BY deleted_at IS NOT NULL',
    [symbol, assetClass],
  );
  return tracked ?? null;
}

export function listTopics(database: SqlDatabase): Promise<Topic[]> {
  return queryRecords(
    database,
    'topic',
    `SELECT * FROM topics WHERE deleted_at IS NULL
     ORDER BY coalesce(nullif(name, ''), json_extract(keywords, '$[0]')) COLLATE NOCASE, id`,
  );
}

/** Returns null when the security has no notes page, or the page is trashed or purged. */
export async function findNotesPageId(database: SqlDatabase, security: SecurityReference): Promise<string | null> {
  const tracked = await findTracked(database, security);
  const [page] = await database.query<{ id: string }>('SELECT id FROM live_pages WHERE id = ?', [
    tracked?.notesPageId ?? null,
  ]);
  return page?.id ?? null;
}

export async function listTranscriptPages(database: SqlDatabase, security: SecurityReference): Promise<Page[]> {
  return queryRecords(
    database,
    'page',
    `SELECT * FROM live_pages WHERE parent_id = ? AND EXISTS (SELECT 1 FROM json_each(tags) WHERE value = ?)
     ORDER BY created_at DESC`,
    [await findNotesPageId(database, security), TRANSCRIPT_TAG],
  );
}

/** Returns the newest job on a filing or a call, except one whose result page has been deleted. */
export async function findLatestAnalysis(
  database: SqlDatabase,
  { symbol }: SecurityReference,
  documentId: string,
): Promise<Job | null> {
  const [job] = await queryRecords(
    database,
    'job',
    `SELECT * FROM jobs
     WHERE type IN ('filing', 'earnings') AND deleted_at IS NULL
       AND json_extract(input_parameters, '$.security.symbol') = ? AND json_extract(input_parameters, '$.documentId') = ?
       AND (result_page_id IS NULL OR EXISTS (SELECT 1 FROM live_pages WHERE live_pages.id = result_page_id))
     ORDER BY created_at DESC, rowid DESC LIMIT 1`,
    [symbol, documentId],
  );
  return job ?? null;
}
