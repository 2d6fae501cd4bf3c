import { extractConcepts } from '../../../domain/search/extractConcepts';
import { buildConceptStatements, listUnextractedPassages } from '../../../storage/search/conceptRepository';
import { buildAdvanceStatement, type QueuedPage } from '../../../storage/search/indexQueue';
import type { Workspace } from '../../workspace/Workspace';

/** Extracts the entities, topics and keywords of one new passage, because tagging is slow. */
export async function extractPageConcepts(
  { database, store }: Workspace,
  [page]: readonly QueuedPage[],
): Promise<void> {
  if (!page) return;
  const [passage, nextPassage] = await listUnextractedPassages(database, page.pageId, 2);
  const extractedAt = store.getTimestamp();
  await database.executeBatch([
    ...(passage ? buildConceptStatements(passage.id, extractConcepts(passage.text), extractedAt) : []),
    ...(nextPassage ? [] : [buildAdvanceStatement([page], 'extraction')]),
  ]);
}
