import { sumVectors } from '../../../domain/vectors/vectorMath';
import { WORD_VECTOR_MODEL_ID } from '../../../domain/vectors/wordVectors';
import type { SqlDatabase, SqlStatement } from '../../../platform/storage';
import { buildAdvanceStatement, type QueuedPage } from '../../../storage/search/indexQueue';
import { getPassageLengths } from '../../../storage/search/passageRepository';
import {
  buildPageVectorStatement,
  buildPassageVectorStatement,
  listPagePassageVectors,
  listUnembeddedPagePassages,
} from '../../../storage/search/vectorRepository';
import type { Workspace } from '../../workspace/Workspace';
import { loadWordVectors } from '../loadWordVectors';

const MAX_SLICE_PASSAGES = 24;

async function buildCompletionStatements(database: SqlDatabase, page: QueuedPage): Promise<SqlStatement[]> {
  const passageVectors = await listPagePassageVectors(database, WORD_VECTOR_MODEL_ID, page.pageId);
  const lengths = await getPassageLengths(database, page.pageId);
  const pageVector = sumVectors(
    passageVectors.map(({ passageId, vector, norm }) => ({
      vector,
      weight: Math.sqrt(lengths.get(passageId) ?? 0) / norm,
    })),
  );
  return [
    buildPageVectorStatement(WORD_VECTOR_MODEL_ID, page.pageId, pageVector),
    buildAdvanceStatement(page, 'vectors'),
  ];
}

/** Embeds new passages with the bundled word vectors, then each page as their mean, longer ones counting more. */
export async function embedPages(workspace: Workspace, queuedPages: readonly QueuedPage[]): Promise<void> {
  const { database } = workspace;
  const wordVectors = await loadWordVectors(workspace);
  const statements: SqlStatement[] = [];
  const completedPages: QueuedPage[] = [];

  for (const page of queuedPages) {
    const limit = MAX_SLICE_PASSAGES - statements.length;
    const options = { modelId: WORD_VECTOR_MODEL_ID, pageId: page.pageId, limit };
    const passages = await listUnembeddedPagePassages(database, options);
    for (const { id, text } of passages) {
      statements.push(buildPassageVectorStatement(WORD_VECTOR_MODEL_ID, id, wordVectors.embedText(text)));
    }
    if (passages.length === limit) break;
    completedPages.push(page);
  }

  await database.executeBatch(statements);
  const completions = await Promise.all(completedPages.map(page => buildCompletionStatements(database, page)));
  await database.executeBatch(completions.flat());
}
