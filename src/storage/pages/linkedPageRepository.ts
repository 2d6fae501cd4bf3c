import type { LinkedPage } from '../../domain/inline/bindings';
import type { SqlDatabase } from '../../platform/storage';

/** Maps each of `titles` to the live page with that title or alias. A title outranks an alias, then the oldest page. */
export async function findPagesByTitles(
  database: SqlDatabase,
  titles: readonly string[],
): Promise<Map<string, LinkedPage>> {
  if (titles.length === 0) return new Map();
  const rows = await database.query<{ target: string; id: string; title: string }>(
    `WITH targets (target) AS (SELECT value FROM json_each(?))
     SELECT target, id, title, 1 AS rank, created_at
       FROM targets CROSS JOIN live_pages ON title = target COLLATE NOCASE
     UNION ALL
     SELECT target, live_pages.id, title, 2, created_at
       FROM live_pages CROSS JOIN json_each(aliases) AS alias CROSS JOIN targets
       WHERE aliases <> '[]' AND alias.value = target COLLATE NOCASE
     ORDER BY rank DESC, created_at DESC`,
    [JSON.stringify(titles)],
  );
  return new Map(rows.map(({ target, id, title }) => [target, { id, title }]));
}

export async function findPageByTitle(database: SqlDatabase, title: string): Promise<LinkedPage | undefined> {
  return (await findPagesByTitles(database, [title])).get(title);
}

export async function findHeadingBlockId(
  database: SqlDatabase,
  pageId: string,
  heading: string,
): Promise<string | undefined> {
  const [row] = await database.query<{ id: string }>(
    `SELECT id FROM blocks
     WHERE page_id = ? AND deleted_at IS NULL AND type IN ('h1', 'h2', 'h3') AND content ->> 'text' = ? COLLATE NOCASE
     ORDER BY "order" LIMIT 1`,
    [pageId, heading],
  );
  return row?.id;
}
