import { buildAnyTermExpression, getIndexedForm } from '../../domain/search/matchExpressions';
import type { Passage, PassageKind } from '../../domain/search/passageTypes';
import type { SqlDatabase, SqlValue } from '../../platform/storage';
import { buildScopeCondition, type PageScope } from './pageScope';

/** `clauses` follows `FROM passages`. */
export async function queryPassages(
  database: SqlDatabase,
  clauses: string,
  parameters: SqlValue[],
): Promise<Passage[]> {
  const rows = await database.query<Omit<Passage, 'anchors'> & { anchors: string }>(
    `SELECT id, page_id AS pageId, kind, text, anchors, pdf_page_number AS pdfPageNumber FROM passages ${clauses}`,
    parameters,
  );
  return rows.map(row => ({ ...row, anchors: JSON.parse(row.anchors) }));
}

export function findPassages(database: SqlDatabase, passageIds: readonly number[]): Promise<Passage[]> {
  return queryPassages(database, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(passageIds)]);
}

/** Returns the BM25 scores of the best `limit` passages that contain any of `terms`, after stemming. */
export async function scorePassagesByKeywords(
  database: SqlDatabase,
  terms: readonly string[],
  { scope, limit }: { scope: PageScope; limit: number },
): Promise<Map<number, number>> {
  if (terms.length === 0) return new Map();
  const condition = buildScopeCondition(scope);
  const rows = await database.query<{ id: number; score: number }>(
    `SELECT id, -bm25(passage_index) AS score FROM passage_index CROSS JOIN passages ON id = passage_index.rowid
     WHERE passage_index MATCH ? AND ${condition.sql} ORDER BY score DESC LIMIT ?`,
    [buildAnyTermExpression(terms), ...condition.parameters, limit],
  );
  return new Map(rows.map(({ id, score }) => [id, score]));
}

/** Counts the words of a JSON array that start a token of `terms`. `instr` spares most passages the slower GLOB. */
const MATCHED_WORD_COUNT = `(
  SELECT count(*) FROM json_each(?) AS word
  WHERE instr(terms, word.value) AND (instr(terms, ' ' || word.value) OR ' ' || terms GLOB '*[^a-z0-9]' || word.value || '*')
)`;

/** Returns, for each page, the `limit` passages of `kinds` that match the most `words`. */
export function listMatchingPassages(
  database: SqlDatabase,
  pageIds: readonly string[],
  { words, kinds, limit }: { words: readonly string[]; kinds: readonly PassageKind[]; limit: number },
): Promise<Passage[]> {
  return queryPassages(
    database,
    `WHERE id IN (
       SELECT best.id FROM json_each(?) AS page CROSS JOIN passages AS best ON best.id IN (
         SELECT id FROM passages WHERE page_id = page.value AND kind IN (SELECT value FROM json_each(?))
         ORDER BY ${MATCHED_WORD_COUNT} DESC, position NULLS LAST, kind = 'title', id LIMIT ?
       )
     ) ORDER BY position, id`,
    [JSON.stringify(pageIds), JSON.stringify(kinds), JSON.stringify(words.map(getIndexedForm)), limit],
  );
}

/** Returns the first passage of each page in `scope`, then the second of each, and so on. Titles come last. */
export function listOpeningPassages(database: SqlDatabase, scope: PageScope, limit: number): Promise<Passage[]> {
  const condition = buildScopeCondition(scope);
  return queryPassages(
    database,
    `WHERE ${condition.sql}
     ORDER BY kind = 'title', row_number() OVER (PARTITION BY page_id ORDER BY kind = 'title', position NULLS LAST, id),
       page_id NOT IN (SELECT value FROM json_each(?))
     LIMIT ?`,
    [...condition.parameters, JSON.stringify(scope.pageIds ?? []), limit],
  );
}

/** Returns the first `limit` passages of a page's body. */
export function listBodyPassages(database: SqlDatabase, pageId: string, limit: number): Promise<Passage[]> {
  return queryPassages(database, "WHERE page_id = ? AND kind <> 'title' ORDER BY position NULLS LAST, id LIMIT ?", [
    pageId,
    limit,
  ]);
}

/** Returns the text length of each passage of `pageIds`, by passage id. */
export async function getPassageLengths(
  database: SqlDatabase,
  pageIds: readonly string[],
): Promise<Map<number, number>> {
  const rows = await database.query<{ id: number; textLength: number }>(
    'SELECT id, length(text) AS textLength FROM passages WHERE page_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(pageIds)],
  );
  return new Map(rows.map(({ id, textLength }) => [id, textLength]));
}
