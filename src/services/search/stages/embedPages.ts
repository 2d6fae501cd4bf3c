import { groupBy } from 'es-toolkit';
import { sumVectors } from '../../../domain/vectors/vectorMath';
import { WORD_VECTOR_MODEL_ID } from '../../../domain/vectors/wordVectors';
import type { SqlDatabase, SqlStatement } from '../../../platform/storage';
import { buildAdvanceStatement, type QueuedPage } from '../../../storage/search/indexQueue';
import { getPassageLengths } from '../../../storage/search/passageRepository';
import {
  buildPageVectorStatement,
  buildPassageVectorStatement,
  findPassageVectors,
  listUnembeddedPagePassages,
} from '../../../storage/search/vectorRepository';
import type { Workspace } from '../../workspace/Workspace';
import { loadWordVectors } from '../loadWordVectors';

const MAX_SLICE_PASSAGES = 40;

/** A page's vector is the mean of its passages' vectors, in which longer passages count for more. */
async function buildPageVectorStatements(database: SqlDatabase, pageIds: readonly string[]): Promise<SqlStatement[]> {
  const lengths = await getPassageLengths(database, pageIds);
  const passageVectors = await findPassageVectors(database, WORD_VECTOR_MODEL_ID, [...lengths.keys()]);
  const vectorsByPage = groupBy(passageVectors, ({ pageId }) => pageId);
  return pageIds.map(pageId => {
    const terms = (vectorsByPage[pageId] ?? []).map(({ passageId, vector, norm }) => ({
      vector,
      weight: Math.sqrt(lengths.get(Number(passageId)) ?? 0) / norm,
    }));
    return buildPageVectorStatement(WORD_VECTOR_MODEL_ID, pageId, sumVectors(terms));
  });
}

/** Embeds new passages with the bundled word vectors, then each page whose passages all have a vector. */
export async function embedPages(workspace: Workspace, queuedPages: readonly QueuedPage[]): Promise<void> {
  const { database } = workspace;
  const wordVectors = await loadWordVectors(workspace);
  const pageIds = queuedPages.map(({ pageId }) => pageId);
  const options = { modelId: WORD_VECTOR_MODEL_ID, pageIds, limit: MAX_SLICE_PASSAGES + 1 };
  const passages = await listUnembeddedPagePassages(database, options);
  const [remainingPassage] = passages.splice(MAX_SLICE_PASSAGES);
  await database.executeBatch(
    passages.map(({ id, text }) => buildPassageVectorStatement(WORD_VECTOR_MODEL_ID, id, wordVectors.embedText(text))),
  );

  const completedCount = remainingPassage ? pageIds.indexOf(remainingPassage.pageId) : pageIds.length;
  await database.executeBatch([
    ...(await buildPageVectorStatements(database, pageIds.slice(0, completedCount))),
    buildAdvanceStatement(queuedPages.slice(0, completedCount), 'vectors'),
  ]);
}
