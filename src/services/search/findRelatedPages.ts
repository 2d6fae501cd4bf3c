import { uniqBy } from 'es-toolkit';
import { listQuestionTerms } from '../../domain/search/matchExpressions';
import type { Passage } from '../../domain/search/passageTypes';
import { listSimilarPageIds } from '../../storage/search/linkRepository';
import { listPageLabels, type PageLabel } from '../../storage/search/pageSearchRepository';
import { listBodyPassages } from '../../storage/search/passageRepository';
import type { Workspace } from '../workspace/Workspace';
import { rankPassages } from './rankPassages';
import { buildSearchHit, type SearchHit } from './searchPages';

const RELATED_PAGE_COUNT = 5;
const BEST_MATCH_COUNT = 3;
const CANDIDATE_COUNT = 30;

interface RelatedPagesRequest {
  query: string;
  expansions?: readonly string[];
  /** The pages that keyword search already lists, best first. */
  matchedPageIds: readonly string[];
  signal?: AbortSignal;
}

/** Returns the pages that hybrid search adds to the keyword matches. */
export async function findRelatedPages(
  workspace: Workspace,
  { query, expansions = [], matchedPageIds, signal }: RelatedPagesRequest,
): Promise<SearchHit[]> {
  const { database } = workspace;
  const rankedPassages = await rankPassages(workspace, { query, expansions, candidateCount: CANDIDATE_COUNT, signal });
  // A half-typed or rare word has no vector, so the pages that resemble the best matches stand in for it.
  const similarPageIds = await listSimilarPageIds(database, matchedPageIds.slice(0, BEST_MATCH_COUNT));
  const similarPages = await listPageLabels(database, similarPageIds);
  const candidates: { page: PageLabel; passage?: Passage }[] = [
    ...rankedPassages.filter(({ isRelated }) => isRelated),
    ...similarPages.map(page => ({ page })),
  ];

  const terms = listQuestionTerms([query, ...expansions].join(' '));
  const matches = uniqBy(candidates, ({ page }) => page.id).filter(({ page }) => !matchedPageIds.includes(page.id));
  return Promise.all(
    matches.slice(0, RELATED_PAGE_COUNT).map(async ({ page, passage }) => {
      const [bodyPassage] =
        passage && passage.kind !== 'title' ? [passage] : await listBodyPassages(database, page.id, 1);
      return buildSearchHit(page, bodyPassage, terms);
    }),
  );
}
