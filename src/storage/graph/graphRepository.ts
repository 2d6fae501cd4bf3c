import type { GraphEdge, LinkKind } from '../../domain/graph/graphTypes';
import type { SqlDatabase } from '../../platform/storage';
import { buildScopeCondition } from '../search/pageScope';

const CANDIDATES_PER_RESULT = 10;

export interface GraphFilter {
  kinds: readonly LinkKind[];
  tag: string | null;
}

/** Returns a condition on the column `page_id` that holds for the live pages that pass `filter`. */
function buildFilterCondition({ tag }: GraphFilter): ReturnType<typeof buildScopeCondition> {
  return buildScopeCondition({ tags: tag === null ? [] : [tag] });
}

/** An upper bound of the degree that is cheap to count: it includes repeated links and links to the trash. */
function buildLinkCountExpression(table: string): string {
  return `(
    (SELECT count(*) FROM ${table} WHERE from_page_id = page_id) + (SELECT count(*) FROM ${table} WHERE to_page_id = page_id)
  )`;
}

function buildDegreeExpression(table: string): string {
  return `(
    SELECT count(*) FROM (
      SELECT to_page_id AS id FROM ${table} WHERE from_page_id = page_id
      UNION SELECT from_page_id FROM ${table} WHERE to_page_id = page_id
    ) WHERE id <> page_id AND id NOT IN trashed_page_ids
  )`;
}

export async function countGraphPages(database: SqlDatabase, filter: GraphFilter): Promise<number> {
  const condition = buildFilterCondition(filter);
  const [row] = await database.query<{ pageCount: number }>(
    `SELECT count(*) AS pageCount FROM (SELECT id AS page_id FROM pages) WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row?.pageCount ?? 0;
}

/** Returns the `limit` pages that have the most neighbours, among the candidates that have the most links. */
export async function listBestConnectedPageIds(
  database: SqlDatabase,
  filter: GraphFilter,
  limit: number,
): Promise<string[]> {
  const condition = buildFilterCondition(filter);
  // A link that the user wrote counts for more than a computed one.
  const kindWeights = [filter.kinds.includes('wiki') ? 3 : 0, filter.kinds.includes('semantic') ? 1 : 0];
  const buildRanking = (buildCount: (table: string) => string): string =>
    `ORDER BY ? * ${buildCount('wiki_links')} + ? * ${buildCount('semantic_links')} DESC, page_id LIMIT ?`;
  const rows = await database.query<{ pageId: string }>(
    `WITH candidates AS MATERIALIZED (
       SELECT id AS page_id FROM pages WHERE ${condition.sql} ${buildRanking(buildLinkCountExpression)}
     )
     SELECT page_id AS pageId FROM candidates ${buildRanking(buildDegreeExpression)}`,
    [...condition.parameters, ...kindWeights, limit * CANDIDATES_PER_RESULT, ...kindWeights, limit],
  );
  return rows.map(row => row.pageId);
}

/** Returns an edge from each of `pageIds` to each of its neighbours, strongest first. A wiki link hides a semantic one. */
export function listNeighborEdges(
  database: SqlDatabase,
  pageIds: readonly string[],
  filter: GraphFilter,
): Promise<GraphEdge[]> {
  const condition = buildFilterCondition(filter);
  return database.query<GraphEdge>(
    `WITH ids AS (SELECT value FROM json_each(?)),
     edges (fromPageId, toPageId, kind, weight) AS MATERIALIZED (
       SELECT from_page_id, to_page_id, 'wiki', 1 FROM wiki_links WHERE from_page_id IN ids
       UNION ALL SELECT to_page_id, from_page_id, 'wiki', 1 FROM wiki_links WHERE to_page_id IN ids
       UNION ALL SELECT from_page_id, to_page_id, 'semantic', weight FROM semantic_links WHERE from_page_id IN ids
       UNION ALL SELECT to_page_id, from_page_id, 'semantic', weight FROM semantic_links WHERE to_page_id IN ids
     )
     SELECT fromPageId, toPageId, max(kind) AS kind, max(weight) AS weight FROM edges
     WHERE toPageId <> fromPageId AND edges.kind IN (SELECT value FROM json_each(?))
       AND EXISTS (SELECT 1 FROM (SELECT id AS page_id FROM pages) WHERE page_id = toPageId AND ${condition.sql})
     GROUP BY fromPageId, toPageId ORDER BY weight DESC, fromPageId, toPageId`,
    [JSON.stringify(pageIds), JSON.stringify(filter.kinds), ...condition.parameters],
  );
}
