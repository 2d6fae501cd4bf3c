import { uniqBy } from 'es-toolkit';
import { getPageTitle } from '../../domain/pages/pageText';
import { listQuestionTerms } from '../../domain/search/matchExpressions';
import { findBestSegment, listSegments, type PassageSegment } from '../../domain/search/snippets';
import type { SqlDatabase } from '../../platform/storage';
import { isScopeRestricted, type PageScope } from '../../storage/search/pageScope';
import { findPageLabelsById } from '../../storage/search/pageSearchRepository';
import { listBodyPassages, listOpeningPassages } from '../../storage/search/passageRepository';
import type { Workspace } from '../workspace/Workspace';
import { rankPassages, type RankedPassage } from './rankPassages';

const DEFAULT_PASSAGE_LIMIT = 8;
const PASSAGES_PER_TITLE_MATCH = 3;

export interface RetrievalRequest {
  query: string;
  scope?: PageScope;
  limit?: number;
  signal?: AbortSignal;
}

export interface RetrievedPassage {
  pageId: string;
  pageTitle: string;
  /** The block of the passage that matches the query best. */
  blockId: string | null;
  text: string;
  segments: PassageSegment[];
  pdfPageNumber: number | null;
  isRelevant: boolean;
}

export interface Retrieval {
  passages: RetrievedPassage[];
  /** False when no passage shares enough of the query's words or is close to it in meaning. */
  isRelevant: boolean;
}

/** A title says nothing by itself, so its match stands for the opening of its page. */
async function expandTitleMatch(database: SqlDatabase, match: RankedPassage): Promise<RankedPassage[]> {
  if (match.passage.kind !== 'title') return [match];
  const passages = await listBodyPassages(database, match.page.id, PASSAGES_PER_TITLE_MATCH);
  return passages.length > 0 ? passages.map(passage => ({ ...match, passage })) : [match];
}

async function listScopeOpenings(database: SqlDatabase, scope: PageScope, limit: number): Promise<RankedPassage[]> {
  const passages = await listOpeningPassages(database, scope, limit);
  const pagesById = await findPageLabelsById(
    database,
    passages.map(passage => passage.pageId),
  );
  return passages.flatMap(passage => {
    const page = pagesById[passage.pageId];
    return page ? { passage, page, isRelated: false, isRelevant: false } : [];
  });
}

/** Returns the passages that best answer `query`. Within a `scope`, its opening passages fill the remaining slots. */
export async function retrievePassages(
  workspace: Workspace,
  { query, scope = {}, limit = DEFAULT_PASSAGE_LIMIT, signal }: RetrievalRequest,
): Promise<Retrieval> {
  const { database } = workspace;
  const candidateCount = Math.max(limit, DEFAULT_PASSAGE_LIMIT) * 2;
  const rankedPassages = await rankPassages(workspace, { query, scope, candidateCount, signal });
  const needsOpenings = isScopeRestricted(scope) && rankedPassages.length < candidateCount;
  const openings = needsOpenings ? await listScopeOpenings(database, scope, limit) : [];
  const candidates = [...rankedPassages.slice(0, candidateCount), ...openings];
  const expandedCandidates = await Promise.all(candidates.map(match => expandTitleMatch(database, match)));

  const terms = listQuestionTerms(query);
  const passages = uniqBy(expandedCandidates.flat(), ({ passage }) => passage.id)
    .slice(0, limit)
    .map(({ passage, page, isRelevant }) => ({
      pageId: page.id,
      pageTitle: getPageTitle(page),
      blockId: findBestSegment(passage, terms).blockId,
      text: passage.text,
      segments: listSegments(passage),
      pdfPageNumber: passage.pdfPageNumber,
      isRelevant,
    }));
  return { passages, isRelevant: passages.some(passage => passage.isRelevant) };
}
