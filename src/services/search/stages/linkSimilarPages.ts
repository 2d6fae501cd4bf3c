import { WORD_VECTOR_MODEL_ID } from '../../../domain/vectors/wordVectors';
import { buildAdvanceStatement, type QueuedPage } from '../../../storage/search/indexQueue';
import {
  buildSemanticLinkStatements,
  listSimilarSourceIds,
  type SemanticLink,
} from '../../../storage/search/linkRepository';
import { findPageVectors, type StoredVector } from '../../../storage/search/vectorRepository';
import type { Workspace } from '../../workspace/Workspace';
import { getVectorIndex, rankBySimilarity } from '../VectorIndex';

const MAX_SLICE_PAGES = 10;
const MAX_SIMILAR_PAGES = 3;
const MIN_PAGE_SIMILARITY = 0.6;
/** A page is its own nearest match. Bounding the scan keeps the cost of indexing a notebook linear in its size. */
const NEAREST_OPTIONS = {
  modelId: WORD_VECTOR_MODEL_ID,
  level: 'page',
  limit: MAX_SIMILAR_PAGES + 1,
  maxScanCount: 1000,
} as const;

async function listOutgoingLinks(workspace: Workspace, pageVectors: readonly StoredVector[]): Promise<SemanticLink[]> {
  const links: SemanticLink[] = [];
  for (const { pageId, vector } of pageVectors) {
    const targets = await getVectorIndex(workspace).findNearest(vector, NEAREST_OPTIONS);
    links.push(...targets.map((target): SemanticLink => [pageId, target.pageId, target.similarity]));
  }
  return links;
}

/** Returns the existing links from other pages to `pageVectors`, with their current weights. */
async function listIncomingLinks(
  { database }: Workspace,
  pageVectors: readonly StoredVector[],
): Promise<SemanticLink[]> {
  const sourceIdsByPage = await listSimilarSourceIds(
    database,
    pageVectors.map(({ pageId }) => pageId),
  );
  const sourceVectors = await findPageVectors(database, [...sourceIdsByPage.values()].flat());
  return pageVectors.flatMap(({ pageId, vector }) => {
    const ownSources = sourceVectors.filter(source => sourceIdsByPage.get(pageId)?.includes(source.pageId));
    return rankBySimilarity(vector, ownSources).map((source): SemanticLink => [
      source.pageId,
      pageId,
      source.similarity,
    ]);
  });
}

export async function linkSimilarPages(workspace: Workspace, queuedPages: readonly QueuedPage[]): Promise<void> {
  const pages = queuedPages.slice(0, MAX_SLICE_PAGES);
  const pageIds = pages.map(({ pageId }) => pageId);
  const pageVectors = await findPageVectors(workspace.database, pageIds);
  const links = [
    ...(await listOutgoingLinks(workspace, pageVectors)),
    ...(await listIncomingLinks(workspace, pageVectors)),
  ].filter(([fromPageId, toPageId, weight]) => fromPageId !== toPageId && weight >= MIN_PAGE_SIMILARITY);
  await workspace.database.executeBatch([
    ...buildSemanticLinkStatements(pageIds, links),
    buildAdvanceStatement(pages, 'similarity'),
  ]);
}
