import { WORD_VECTOR_MODEL_ID } from '../../../domain/vectors/wordVectors';
import { buildAdvanceStatement, type QueuedPage } from '../../../storage/search/indexQueue';
import {
  buildSemanticLinkStatements,
  listSimilarSourceIds,
  type SemanticLink,
} from '../../../storage/search/linkRepository';
import { findPageVectors } from '../../../storage/search/vectorRepository';
import type { Workspace } from '../../workspace/Workspace';
import { getVectorIndex, rankBySimilarity } from '../VectorIndex';

const MAX_SLICE_PAGES = 5;
const MAX_SIMILAR_PAGES = 3;
const MIN_PAGE_SIMILARITY = 0.6;

/** Returns links to the page's most similar pages, and the existing links to it with their current weights. */
async function listSemanticLinks(workspace: Workspace, pageId: string): Promise<SemanticLink[]> {
  const { database } = workspace;
  const [pageVector] = await findPageVectors(database, [pageId]);
  if (!pageVector) return [];
  const options = { modelId: WORD_VECTOR_MODEL_ID, level: 'page', limit: MAX_SIMILAR_PAGES + 1 } as const;
  const targets = await getVectorIndex(workspace).findNearest(pageVector.vector, options);
  const sourceVectors = await findPageVectors(database, await listSimilarSourceIds(database, pageId));
  const sources = rankBySimilarity(pageVector.vector, sourceVectors);
  return [
    ...targets.map((target): SemanticLink => [pageId, target.pageId, target.similarity]),
    ...sources.map((source): SemanticLink => [source.pageId, pageId, source.similarity]),
  ].filter(([fromPageId, toPageId, weight]) => fromPageId !== toPageId && weight >= MIN_PAGE_SIMILARITY);
}

export async function linkSimilarPages(workspace: Workspace, queuedPages: readonly QueuedPage[]): Promise<void> {
  for (const page of queuedPages.slice(0, MAX_SLICE_PAGES)) {
    const links = await listSemanticLinks(workspace, page.pageId);
    await workspace.database.executeBatch([
      ...buildSemanticLinkStatements(page.pageId, links),
      buildAdvanceStatement(page, 'similarity'),
    ]);
  }
}
