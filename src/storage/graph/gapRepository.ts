import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import type { Block } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

const MIN_CONCEPT_PAGE_COUNT = 3;

/** A link has no target when it was never bound, or when its page was deleted for good. */
const IS_MISSING_TARGET = `(to_page_id IS NULL OR to_page_id NOT IN (SELECT id FROM pages)) AND target <> ''
  AND from_page_id NOT IN trashed_page_ids AND (SELECT type FROM blocks WHERE id = block_id) <> 'embed'`;

/** "Round" is a fragment of the title "Round-trip efficiency". The range covers the characters from " " to "-". */
const STARTS_PAGE_TITLE = `EXISTS (SELECT 1 FROM live_pages AS page
  WHERE page.title > key || ' ' COLLATE NOCASE AND page.title < key || '.' COLLATE NOCASE)`;

/** Every row of a database repeats these names in its cells. */
const SCHEMA_NAMES = `SELECT lower(name) FROM properties WHERE deleted_at IS NULL
  UNION SELECT lower(name) FROM property_options WHERE deleted_at IS NULL`;

/** With ORDER BY, SQLite merges the three sorted indexes instead of looking up each page. */
const UNLINKED_PAGE_IDS = `SELECT id FROM pages
  EXCEPT SELECT from_page_id FROM wiki_links WHERE from_page_id <> to_page_id AND to_page_id NOT IN trashed_page_ids
  EXCEPT SELECT to_page_id FROM wiki_links WHERE from_page_id <> to_page_id AND from_page_id NOT IN trashed_page_ids
  ORDER BY 1`;

/** Databases, their rows and the Inbox are not expected to have links. */
const NOTES = `notes AS NOT MATERIALIZED (
  SELECT * FROM live_pages AS page WHERE id <> '${INBOX_PAGE_ID}' AND is_database = 0
    AND NOT EXISTS (SELECT 1 FROM pages WHERE id = page.parent_id AND is_database = 1)
)`;

export interface MentionedTitle {
  title: string;
  /** The number of pages that mention or link to `title`. */
  pageCount: number;
}

export interface PagePair {
  pageId: string;
  similarPageId: string | null;
}

/** Returns the entities and topics that the most pages mention. `key` is the singular form. */
export function listFrequentConcepts(
  database: SqlDatabase,
  limit: number,
): Promise<(MentionedTitle & { key: string })[]> {
  return database.query(
    `WITH trashed_counts AS MATERIALIZED (
       SELECT key, count(DISTINCT passages.page_id) AS trashed_count
       FROM passages CROSS JOIN concepts ON passage_id = passages.id
       WHERE passages.page_id IN trashed_page_ids AND concepts.kind <> 'keyword' GROUP BY key
     ),
     frequent_concepts AS MATERIALIZED (
       SELECT key, label AS title, page_count - coalesce(trashed_count, 0) AS pageCount
       FROM concept_counts LEFT JOIN trashed_counts USING (key)
       WHERE pageCount >= ? AND key NOT IN (${SCHEMA_NAMES}) ORDER BY pageCount DESC, key LIMIT ?
     )
     SELECT * FROM frequent_concepts WHERE NOT ${STARTS_PAGE_TITLE} ORDER BY pageCount DESC, key`,
    [MIN_CONCEPT_PAGE_COUNT, limit],
  );
}

export function listMissingTargets(database: SqlDatabase, limit: number): Promise<MentionedTitle[]> {
  return database.query(
    `SELECT min(target COLLATE BINARY) AS title, count(DISTINCT from_page_id) AS pageCount FROM wiki_links WHERE ${IS_MISSING_TARGET}
     GROUP BY target ORDER BY pageCount DESC, target LIMIT ?`,
    [limit],
  );
}

/** Returns the blocks that link to the missing `target`, ignoring ASCII case. */
export function listBlocksWithMissingTarget(database: SqlDatabase, target: string): Promise<Block[]> {
  const sql = `SELECT * FROM blocks WHERE deleted_at IS NULL
    AND id IN (SELECT block_id FROM wiki_links WHERE target = ? AND ${IS_MISSING_TARGET})`;
  return queryRecords(database, 'block', sql, [target]);
}

/** Returns pages that have text but no wiki link in either direction and no sub-pages, most recently edited first. */
export function listIsolatedPages(database: SqlDatabase, limit: number): Promise<PagePair[]> {
  return database.query(
    `WITH ${NOTES}, unlinked_pages AS MATERIALIZED (${UNLINKED_PAGE_IDS})
     SELECT notes.id AS pageId, (
       SELECT to_page_id FROM semantic_links WHERE from_page_id = notes.id AND to_page_id NOT IN trashed_page_ids
       ORDER BY weight DESC
     ) AS similarPageId
     FROM unlinked_pages CROSS JOIN notes USING (id) CROSS JOIN page_activity ON page_activity.page_id = notes.id
     WHERE EXISTS (SELECT 1 FROM passages WHERE passages.page_id = notes.id AND kind <> 'title')
       AND NOT EXISTS (SELECT 1 FROM pages WHERE parent_id = notes.id AND deleted_at IS NULL)
     ORDER BY edited_at DESC LIMIT ?`,
    [limit],
  );
}

/** Returns the most similar pairs of pages that neither a wiki link nor nesting connects. */
export function listUnlinkedSimilarPages(database: SqlDatabase, limit: number): Promise<PagePair[]> {
  return database.query(
    `WITH ${NOTES}
     SELECT DISTINCT min(source.id, target.id) AS pageId, max(source.id, target.id) AS similarPageId FROM semantic_links
     CROSS JOIN notes AS source ON source.id = semantic_links.from_page_id
     CROSS JOIN notes AS target ON target.id = semantic_links.to_page_id
     WHERE source.parent_id IS NOT target.id AND target.parent_id IS NOT source.id
       AND NOT EXISTS (SELECT 1 FROM wiki_links WHERE from_page_id = source.id AND to_page_id = target.id)
       AND NOT EXISTS (SELECT 1 FROM wiki_links WHERE from_page_id = target.id AND to_page_id = source.id)
     ORDER BY weight DESC LIMIT ?`,
    [limit],
  );
}
