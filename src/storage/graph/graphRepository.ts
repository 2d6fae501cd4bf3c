import type { GraphEdge, LinkKind } from '../../domain/graph/graphTypes';
import type { SqlDatabase } from '../../platform/storage';
import { buildScopeCondition } from '../search/pageScope';

export interface GraphFilter {
  kinds: readonly LinkKind[];
  tag: string | null;
}

/** Returns the definition of `scoped_pages`, the ids of the live pages that pass `filter`. */
function buildScopedPages({ tag }: GraphFilter): ReturnType<typeof buildScopeCondition> {
  const { sql, parameters } = buildScopeCondition({ tags: tag === null ? [] : [tag] });
  return { sql: `scoped_pages AS (SELECT id AS page_id FROM pages WHERE ${sql})`, parameters };
}

function buildDegreeExpression(table: string): string {
  return `(
    SELECT count(*) FROM (
      SELECT to_page_id AS id FROM ${table} WHERE from_page_id = page_id
      UNION SELECT from_page_id FROM ${table} WHERE to_page_id = page_id
    ) WHERE id <> page_id AND id NOT IN trashed_page_ids
  )`;
}

/** Returns the `limit` pages that have the most links, and the number of all pages that pass `filter`. */
export async function listBestConnectedPages(
  database: SqlDatabase,
  filter: GraphFilter,
  limit: number,
): Promise<{ pageIds: string[]; totalPageCount: number }> {
  const scopedPages = buildScopedPages(filter);
  // A link that the user wrote counts for more than a computed one.
  const kindWeights = [filter.kinds.includes('wiki') ? 3 : 0, filter.kinds.includes('semantic') ? 1 : 0];
  const rows = await database.query<{ pageId: string; totalPageCount: number }>(
    `WITH ${scopedPages.sql}
     SELECT page_id AS pageId, count(*) OVER () AS totalPageCount FROM scoped_pages
     ORDER BY ? * ${buildDegreeExpression('wiki_links')} + ? * ${buildDegreeExpression('semantic_links')} DESC, page_id
     LIMIT ?`,
    [...scopedPages.parameters, ...kindWeights, limit],
  );
  return { pageIds: rows.map(row => row.pageId), totalPageCount: rows[0]?.totalPageCount ?? 0 };
}

/** Returns an edge from each of `pageIds` to each of its neighbours, strongest first. A wiki link hides a semantic one. */
export function listNeighborEdges(
  database: SqlDatabase,
  pageIds: readonly string[],
  filter: GraphFilter,
): Promise<GraphEdge[]> {
  const scopedPages = buildScopedPages(filter);
  return database.query<GraphEdge>(
    `WITH ${scopedPages.sql},
     ids AS (SELECT value FROM json_each(?)),
     edges (fromPageId, toPageId, kind, weight) AS MATERIALIZED (
       SELECT from_page_id, to_page_id, 'wiki', 1 FROM wiki_links WHERE from_page_id IN ids
       UNION ALL SELECT to_page_id, from_page_id, 'wiki', 1 FROM wiki_links WHERE to_page_id IN ids
       UNION ALL SELECT from_page_id, to_page_id, 'semantic', weight FROM semantic_links WHERE from_page_id IN ids
       UNION ALL SELECT to_page_id, from_page_id, 'semantic', weight FROM semantic_links WHERE to_page_id IN ids
     )
     SELECT fromPageId, toPageId, max(kind) AS kind, max(weight) AS weight FROM edges
     WHERE toPageId <> fromPageId AND toPageId IN scoped_pages AND edges.kind IN (SELECT value FROM json_each(?))
     GROUP BY fromPageId, toPageId ORDER BY weight DESC, fromPageId, toPageId`,
    [...scopedPages.parameters, JSON.stringify(pageIds), JSON.stringify(filter.kinds)],
  );
}
