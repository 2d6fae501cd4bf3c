import type { Block } from '../../domain/records/recordTypes';
import type { SqlDatabase, SqlStatement } from '../../platform/storage';
import { buildInsertStatements } from '../buildInsertStatements';
import { decodeRecord } from '../replica/recordQueries';

export interface LinkingBlocks {
  /** The number of other pages that link to the page. */
  pageCount: number;
  /** The first linking block of each page, with the link's target as that block spells it. */
  links: { block: Block; target: string }[];
}

export async function listLinkingBlocks(database: SqlDatabase, pageId: string, limit: number): Promise<LinkingBlocks> {
  const rows = await database.query(
    `SELECT blocks.*, target, min(blocks."order"), count(*) OVER () AS page_count
     FROM wiki_links CROSS JOIN blocks ON blocks.id = block_id
     WHERE to_page_id = ? AND from_page_id <> to_page_id AND from_page_id NOT IN trashed_page_ids
     GROUP BY from_page_id ORDER BY blocks.updated_at DESC LIMIT ?`,
    [pageId, limit],
  );
  return {
    pageCount: Number(rows[0]?.page_count ?? 0),
    links: rows.map(row => ({ block: decodeRecord('block', row), target: String(row.target) })),
  };
}

/** Returns, for each of `pageIds`, the pages outside `pageIds` that list it among their most similar pages. */
export async function listSimilarSourceIds(
  database: SqlDatabase,
  pageIds: readonly string[],
): Promise<Map<string, string[]>> {
  const rows = await database.query<{ pageId: string; sourceIds: string }>(
    `WITH ids AS (SELECT value FROM json_each(?))
     SELECT to_page_id AS pageId, json_group_array(from_page_id) AS sourceIds FROM semantic_links
     WHERE to_page_id IN ids AND from_page_id NOT IN ids GROUP BY to_page_id`,
    [JSON.stringify(pageIds)],
  );
  return new Map(rows.map(({ pageId, sourceIds }) => [pageId, JSON.parse(sourceIds)]));
}

export type SemanticLink = [fromPageId: string, toPageId: string, weight: number];

/** Replaces the semantic links from and to `pageIds`. */
export function buildSemanticLinkStatements(
  pageIds: readonly string[],
  links: readonly SemanticLink[],
): SqlStatement[] {
  return [
    {
      sql: `WITH ids AS (SELECT value FROM json_each(?))
            DELETE FROM semantic_links WHERE from_page_id IN ids OR to_page_id IN ids`,
      parameters: [JSON.stringify(pageIds)],
    },
    ...buildInsertStatements('INSERT INTO semantic_links (from_page_id, to_page_id, weight)', links),
  ];
}

/** Returns the pages that are most similar to one of `pageIds`, closest first. */
export async function listSimilarPageIds(database: SqlDatabase, pageIds: readonly string[]): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `WITH ids AS (SELECT value FROM json_each(?))
     SELECT id FROM (
       SELECT to_page_id AS id, weight FROM semantic_links WHERE from_page_id IN ids
       UNION ALL SELECT from_page_id, weight FROM semantic_links WHERE to_page_id IN ids
     ) GROUP BY id ORDER BY max(weight) DESC`,
    [JSON.stringify(pageIds)],
  );
  return rows.map(({ id }) => id);
}
