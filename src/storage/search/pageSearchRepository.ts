import { keyBy } from 'es-toolkit';
import { MAX_PAGE_DEPTH } from '../../constants/limits';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Page } from '../../domain/records/recordTypes';
import { buildPrefixExpression } from '../../domain/search/matchExpressions';
import type { PassageKind } from '../../domain/search/passageTypes';
import type { SqlDatabase } from '../../platform/storage';

export interface PageLabel extends Pick<Page, 'id' | 'title' | 'icon' | 'isDatabase'> {
  /** The ancestors' titles, such as "Energy / Storage". Empty at the root. */
  path: string;
}

type PageLabelRow = Pick<Page, 'id' | 'title' | 'icon'> & { isDatabase: number; ancestorTitles: string };

/** Returns the pages with `pageIds` in that order, except those that are trashed or missing. */
export async function listPageLabels(database: SqlDatabase, pageIds: readonly string[]): Promise<PageLabel[]> {
  const rows = await database.query<PageLabelRow>(
    `SELECT page.id, title, icon, is_database AS isDatabase, (
       WITH RECURSIVE ancestors (parent_id, title, distance) AS (
         SELECT parent_id, title, 1 FROM pages WHERE id = page.parent_id
         UNION ALL SELECT pages.parent_id, pages.title, distance + 1 FROM ancestors JOIN pages ON id = ancestors.parent_id
           WHERE distance < ${MAX_PAGE_DEPTH} AND id <> page.id
       )
       SELECT json_group_array(title ORDER BY distance DESC) FROM ancestors
     ) AS ancestorTitles
     FROM json_each(?) AS item CROSS JOIN live_pages AS page ON page.id = item.value ORDER BY item.key`,
    [JSON.stringify(pageIds)],
  );
  return rows.map(({ id, title, icon, isDatabase, ancestorTitles }) => {
    const titles: string[] = JSON.parse(ancestorTitles);
    const path = titles.map(ancestorTitle => getPageTitle({ title: ancestorTitle })).join(' / ');
    return { id, title, icon, isDatabase: isDatabase === 1, path };
  });
}

export async function findPageLabelsById(
  database: SqlDatabase,
  pageIds: readonly string[],
): Promise<Partial<Record<string, PageLabel>>> {
  return keyBy(await listPageLabels(database, pageIds), page => page.id);
}

/** Returns the pages whose title or aliases match every word. A title that equals or starts with `text` ranks first. */
export async function findPageIdsByTitle(
  database: SqlDatabase,
  { text, words, limit }: { text: string; words: readonly string[]; limit: number },
): Promise<string[]> {
  const rows = await database.query<{ pageId: string }>(
    `SELECT page_id AS pageId FROM title_index
     CROSS JOIN indexed_pages ON indexed_pages.id = title_index.rowid CROSS JOIN live_pages AS page ON page.id = page_id
     WHERE title_index MATCH ?
     ORDER BY lower(page.title) <> lower(?), instr(lower(page.title), lower(?)) <> 1, bm25(title_index), updated_at DESC
     LIMIT ?`,
    [buildPrefixExpression(words), text, text, limit],
  );
  return rows.map(({ pageId }) => pageId);
}

/** Returns the pages that match every word, by BM25. With `kind`, only passages of that kind count. */
export async function findPageIdsByText(
  database: SqlDatabase,
  { words, kind, limit }: { words: readonly string[]; kind?: PassageKind; limit: number },
): Promise<string[]> {
  const expression = buildPrefixExpression(words);
  const rows = await database.query<{ pageId: string }>(
    `SELECT page_id AS pageId FROM (
       SELECT rowid AS id, bm25(page_index, 4) AS score FROM page_index
       WHERE page_index MATCH ? AND rowid NOT IN (SELECT id FROM indexed_pages WHERE page_id IN trashed_page_ids)
       ORDER BY score LIMIT ?
     ) JOIN indexed_pages USING (id) ORDER BY score`,
    [kind ? `${kind} : (${expression})` : expression, limit],
  );
  return rows.map(({ pageId }) => pageId);
}

/** Returns the most recently edited pages that have a passage of `kind`. */
export async function findRecentPageIds(database: SqlDatabase, kind: PassageKind, limit: number): Promise<string[]> {
  const rows = await database.query<{ pageId: string }>(
    `SELECT page_id AS pageId FROM page_activity
     WHERE page_id NOT IN trashed_page_ids
       AND EXISTS (SELECT 1 FROM passages WHERE passages.page_id = page_activity.page_id AND kind = ?)
     ORDER BY edited_at DESC LIMIT ?`,
    [kind, limit],
  );
  return rows.map(({ pageId }) => pageId);
}
