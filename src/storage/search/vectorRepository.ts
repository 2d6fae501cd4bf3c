import type { Passage } from '../../domain/search/passageTypes';
import { buildSignature, type SignatureSet } from '../../domain/vectors/signatures';
import { getNorm } from '../../domain/vectors/vectorMath';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../platform/storage';
import { buildScopeCondition, type PageScope } from './pageScope';
import { queryPassages } from './passageRepository';

export type VectorLevel = 'passage' | 'page';

export interface StoredVector {
  pageId: string;
  /** Null for the vector of a whole page. */
  passageId: number | null;
  vector: Int8Array;
  norm: number;
}

const LACKS_VECTOR = 'NOT EXISTS (SELECT 1 FROM vectors WHERE passage_id = passages.id AND model_id = ?)';

/** Text that the model cannot embed gets a row without a vector, so that it is not tried again. */
function encodeVector(vector: Int8Array | null): SqlValue[] {
  const norm = vector ? getNorm(vector) : 0;
  return vector && norm > 0 ? [norm, buildSignature(vector), new Uint8Array(vector)] : [0, null, null];
}

/** Inserts nothing when the passage was replaced in the meantime. */
export function buildPassageVectorStatement(
  modelId: string,
  passageId: number,
  vector: Int8Array | null,
): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO vectors (model_id, page_id, passage_id, norm, signature, vector)
          SELECT ?, page_id, id, ?, ?, ? FROM passages WHERE id = ?`,
    parameters: [modelId, ...encodeVector(vector), passageId],
  };
}

export function buildPageVectorStatement(modelId: string, pageId: string, vector: Int8Array | null): SqlStatement {
  if (!vector) return { sql: 'DELETE FROM vectors WHERE passage_id IS NULL AND page_id = ?', parameters: [pageId] };
  return {
    sql: 'INSERT OR REPLACE INTO vectors (model_id, page_id, norm, signature, vector) VALUES (?, ?, ?, ?, ?)',
    parameters: [modelId, pageId, ...encodeVector(vector)],
  };
}

/** Returns passages in the order of `pageIds`. */
export function listUnembeddedPagePassages(
  database: SqlDatabase,
  { modelId, pageIds, limit }: { modelId: string; pageIds: readonly string[]; limit: number },
): Promise<Passage[]> {
  return queryPassages(
    database,
    `JOIN (SELECT key AS page_index, value AS page_id FROM json_each(?)) USING (page_id)
     WHERE ${LACKS_VECTOR} ORDER BY page_index LIMIT ?`,
    [JSON.stringify(pageIds), modelId, limit],
  );
}

/** Leaves out trashed pages. */
export function listUnembeddedPassages(database: SqlDatabase, modelId: string, limit: number): Promise<Passage[]> {
  const clauses = `WHERE ${LACKS_VECTOR} AND text <> '' AND page_id NOT IN trashed_page_ids ORDER BY id DESC LIMIT ?`;
  return queryPassages(database, clauses, [modelId, limit]);
}

/** Returns the fraction of the passages outside the trash that `modelId` has embedded. */
export async function getEmbeddedFraction(database: SqlDatabase, modelId: string): Promise<number> {
  const [row] = await database.query<{ fraction: number | null }>(
    `SELECT avg(NOT ${LACKS_VECTOR}) AS fraction FROM passages WHERE text <> '' AND page_id NOT IN trashed_page_ids`,
    [modelId],
  );
  return row?.fraction ?? 1;
}

export function deleteOtherVectors(database: SqlDatabase, keptModelIds: readonly string[]): Promise<void> {
  const sql = 'DELETE FROM vectors WHERE model_id NOT IN (SELECT value FROM json_each(?))';
  return database.executeBatch([{ sql, parameters: [JSON.stringify(keptModelIds)] }]);
}

/** Reads all signatures as one BLOB, because a row for each would cost far more than scanning them. */
export async function loadSignatures(
  database: SqlDatabase,
  { modelId, level, scope }: { modelId: string; level: VectorLevel; scope: PageScope },
): Promise<SignatureSet> {
  const condition = buildScopeCondition(scope);
  const [row] = await database.query<{ ids: string; signatures: Uint8Array | null }>(
    `SELECT json_group_array(id) AS ids, unhex(group_concat(hex(signature), '')) AS signatures FROM vectors
     WHERE model_id = ? AND passage_id IS ${level === 'page' ? '' : 'NOT'} NULL AND norm > 0 AND ${condition.sql}`,
    [modelId, ...condition.parameters],
  );
  // The copy aligns the bytes for the 32-bit view.
  const { buffer } = new Uint8Array(row?.signatures ?? []);
  return { ids: JSON.parse(row?.ids ?? '[]'), signatures: new Int32Array(buffer) };
}

async function queryVectors(database: SqlDatabase, condition: string, parameters: SqlValue[]): Promise<StoredVector[]> {
  const rows = await database.query<Omit<StoredVector, 'vector'> & { bytes: Uint8Array }>(
    `SELECT page_id AS pageId, passage_id AS passageId, norm, vector AS bytes FROM vectors WHERE norm > 0 AND ${condition}`,
    parameters,
  );
  return rows.map(({ pageId, passageId, norm, bytes }) => ({
    pageId,
    passageId,
    norm,
    vector: new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length),
  }));
}

export function findVectors(database: SqlDatabase, vectorIds: readonly number[]): Promise<StoredVector[]> {
  return queryVectors(database, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(vectorIds)]);
}

export function findPassageVectors(
  database: SqlDatabase,
  modelId: string,
  passageIds: readonly number[],
): Promise<StoredVector[]> {
  const condition = 'model_id = ? AND passage_id IN (SELECT value FROM json_each(?))';
  return queryVectors(database, condition, [modelId, JSON.stringify(passageIds)]);
}

export function findPageVectors(database: SqlDatabase, pageIds: readonly string[]): Promise<StoredVector[]> {
  const condition = 'passage_id IS NULL AND page_id IN (SELECT value FROM json_each(?))';
  return queryVectors(database, condition, [JSON.stringify(pageIds)]);
}
