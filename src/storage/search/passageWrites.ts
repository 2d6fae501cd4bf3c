import type { PassageDraft } from '../../domain/search/passageTypes';
import { buildIndexTerms } from '../../domain/search/searchTerms';
import type { SqlDatabase, SqlStatement } from '../../platform/storage';
import { buildInsertStatements } from '../buildInsertStatements';

export interface PassageUpdate {
  pageId: string;
  staleSourceKeys: string[];
  newPassages: PassageDraft[];
  /** False when the page has more new text than one slice parses. */
  isComplete: boolean;
}

export async function listSourceKeys(
  database: SqlDatabase,
  pageIds: readonly string[],
): Promise<Map<string, string[]>> {
  const rows = await database.query<{ pageId: string; sourceKeys: string }>(
    `SELECT page_id AS pageId, json_group_array(DISTINCT source_key) AS sourceKeys FROM passages
     WHERE page_id IN (SELECT value FROM json_each(?)) GROUP BY page_id`,
    [JSON.stringify(pageIds)],
  );
  return new Map(rows.map(({ pageId, sourceKeys }) => [pageId, JSON.parse(sourceKeys)]));
}

/** The triggers of `indexed_pages` rewrite each page's rows in `title_index` and `page_index`. */
function buildPageIndexStatements(pageIds: readonly string[]): SqlStatement[] {
  const parameters = [JSON.stringify(pageIds)];
  return [
    { sql: 'DELETE FROM indexed_pages WHERE page_id IN (SELECT value FROM json_each(?))', parameters },
    {
      sql: 'INSERT INTO indexed_pages (page_id) SELECT id FROM pages WHERE id IN (SELECT value FROM json_each(?))',
      parameters,
    },
  ];
}

/** The triggers of `passages` keep `passage_index`, links, tags, vectors and concepts in step. */
export function buildPassageStatements(updates: readonly PassageUpdate[]): SqlStatement[] {
  const deletions = updates
    .filter(({ staleSourceKeys }) => staleSourceKeys.length > 0)
    .map(({ pageId, staleSourceKeys }) => ({
      sql: 'DELETE FROM passages WHERE page_id = ? AND source_key IN (SELECT value FROM json_each(?))',
      parameters: [pageId, JSON.stringify(staleSourceKeys)],
    }));
  const insertions = buildInsertStatements(
    'INSERT INTO passages (page_id, kind, position, pdf_page_number, source_key, terms, text, anchors, links, tags)',
    updates.flatMap(({ pageId, newPassages }) =>
      newPassages.map(({ kind, position, pdfPageNumber, sourceKey, text, anchors, links, tags }) => [
        pageId,
        kind,
        position,
        pdfPageNumber,
        sourceKey,
        buildIndexTerms(text),
        text,
        ...[anchors, links, tags].map(list => JSON.stringify(list)),
      ]),
    ),
  );
  const completedPageIds = updates.filter(({ isComplete }) => isComplete).map(({ pageId }) => pageId);
  return [...deletions, ...insertions, ...buildPageIndexStatements(completedPageIds)];
}
