import { differenceBy, uniqBy, upperFirst } from 'es-toolkit';
import type { SqlDatabase } from '../../platform/storage';
import {
  listFrequentConcepts,
  listIsolatedPages,
  listMissingTargets,
  listUnlinkedSimilarPages,
  type MentionedTitle,
  type PagePair,
} from '../../storage/graph/gapRepository';
import { findPagesByTitles } from '../../storage/pages/linkedPageRepository';
import { findPageLabelsById, type PageLabel } from '../../storage/search/pageSearchRepository';
import type { Workspace } from '../workspace/Workspace';

const MAX_GAPS_PER_KIND = 20;
const CONCEPT_CANDIDATE_COUNT = 200;

export interface LinkSuggestion {
  page: PageLabel;
  /** Null when no page is similar enough. */
  similarPage: PageLabel | null;
}

export interface KnowledgeGaps {
  /** Often mentioned, without a page of their own. */
  concepts: MentionedTitle[];
  missingTargets: MentionedTitle[];
  isolatedPages: LinkSuggestion[];
  unlinkedPairs: LinkSuggestion[];
}

async function listConceptsWithoutPage(
  database: SqlDatabase,
  missingTargets: MentionedTitle[],
): Promise<MentionedTitle[]> {
  const concepts = (await listFrequentConcepts(database, CONCEPT_CANDIDATE_COUNT)).map(concept => ({
    ...concept,
    spellings: [concept.title, concept.key, `${concept.title}s`, concept.title.replace(/y$/, 'ies')],
  }));
  const pagesByTitle = await findPagesByTitles(
    database,
    concepts.flatMap(({ spellings }) => spellings),
  );
  const missingTitles = new Set(missingTargets.map(({ title }) => title.toLowerCase()));
  return concepts
    .filter(({ spellings }) => !spellings.some(text => pagesByTitle.has(text) || missingTitles.has(text.toLowerCase())))
    .slice(0, MAX_GAPS_PER_KIND)
    .map(({ title, pageCount }) => ({ title: upperFirst(title), pageCount }));
}

async function buildLinkSuggestions(database: SqlDatabase, pairs: readonly PagePair[]): Promise<LinkSuggestion[]> {
  const pagesById = await findPageLabelsById(
    database,
    pairs.flatMap(pair => [pair.pageId, pair.similarPageId ?? '']),
  );
  return pairs.flatMap(({ pageId, similarPageId }) => {
    const page = pagesById[pageId];
    return page ? { page, similarPage: pagesById[similarPageId ?? ''] ?? null } : [];
  });
}

function getPairKey({ pageId, similarPageId }: PagePair): string {
  return [pageId, similarPageId].sort().join();
}

export async function readKnowledgeGaps({ database }: Workspace): Promise<KnowledgeGaps> {
  const missingTargets = await listMissingTargets(database, MAX_GAPS_PER_KIND);
  const similarPairs = await listUnlinkedSimilarPages(database, MAX_GAPS_PER_KIND);
  const unlinkedPairs = uniqBy(similarPairs, ({ pageId }) => pageId);
  const isolatedPages = differenceBy(await listIsolatedPages(database, MAX_GAPS_PER_KIND), unlinkedPairs, getPairKey);
  return {
    missingTargets,
    concepts: await listConceptsWithoutPage(database, missingTargets),
    isolatedPages: await buildLinkSuggestions(database, isolatedPages),
    unlinkedPairs: await buildLinkSuggestions(database, unlinkedPairs),
  };
}
