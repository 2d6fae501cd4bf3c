import type { Concept, ConceptKind } from '../../domain/search/extractConcepts';
import type { Passage } from '../../domain/search/passageTypes';
import type { SqlDatabase, SqlStatement } from '../../platform/storage';
import { queryPassages } from './passageRepository';

const MAX_CONCEPTS_PER_KIND = 12;

/** Each list is ordered by descending mention count. */
export interface Extraction {
  pageId: string;
  entities: string[];
  topics: string[];
  keywords: string[];
  /** Null until the page's first extraction. */
  extractedAt: string | null;
}

export function listUnextractedPassages(database: SqlDatabase, pageId: string, limit: number): Promise<Passage[]> {
  return queryPassages(
    database,
    "WHERE page_id = ? AND kind <> 'title' AND id NOT IN (SELECT passage_id FROM extracted_passages) LIMIT ?",
    [pageId, limit],
  );
}

/** Inserts nothing when the passage was replaced in the meantime. */
export function buildConceptStatements(
  passageId: number,
  concepts: readonly Concept[],
  extractedAt: string,
): SqlStatement[] {
  return [
    {
      sql: `INSERT OR REPLACE INTO concepts (passage_id, page_id, kind, key, label, mention_count)
            SELECT passages.id, page_id, value ->> 'kind', value ->> 'key', value ->> 'label', value ->> 'mentionCount'
            FROM passages, json_each(?) WHERE passages.id = ?`,
      parameters: [JSON.stringify(concepts), passageId],
    },
    {
      sql: 'INSERT OR REPLACE INTO extracted_passages (passage_id, extracted_at) SELECT id, ? FROM passages WHERE id = ?',
      parameters: [extractedAt, passageId],
    },
  ];
}

export async function readExtraction(database: SqlDatabase, pageId: string): Promise<Extraction> {
  const isOnPage = 'passage_id IN (SELECT id FROM passages WHERE page_id = ?)';
  const [concepts, [latest]] = await Promise.all([
    database.query<{ kind: ConceptKind; label: string }>(
      `SELECT kind, label FROM concepts WHERE ${isOnPage} GROUP BY kind, key ORDER BY sum(mention_count) DESC, key`,
      [pageId],
    ),
    database.query<{ extractedAt: string | null }>(
      `SELECT max(extracted_at) AS extractedAt FROM extracted_passages WHERE ${isOnPage}`,
      [pageId],
    ),
  ]);
  const listLabels = (kind: ConceptKind): string[] =>
    concepts.flatMap(concept => (concept.kind === kind ? concept.label : [])).slice(0, MAX_CONCEPTS_PER_KIND);
  return {
    pageId,
    entities: listLabels('entity'),
    topics: listLabels('topic'),
    keywords: listLabels('keyword'),
    extractedAt: latest?.extractedAt ?? null,
  };
}
