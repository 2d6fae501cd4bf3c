import { difference } from 'es-toolkit';
import {
  coversTerms,
  fuseRankings,
  getSimilarity,
  MIN_RELATED_SIMILARITY,
  type PassageScores,
} from '../../domain/search/fuseRankings';
import { listQuestionTerms } from '../../domain/search/matchExpressions';
import type { Passage } from '../../domain/search/passageTypes';
import type { PageScope } from '../../storage/search/pageScope';
import { findPageLabelsById, type PageLabel } from '../../storage/search/pageSearchRepository';
import { findPassages, scorePassagesByKeywords } from '../../storage/search/passageRepository';
import { findPassageVectors } from '../../storage/search/vectorRepository';
import type { Workspace } from '../workspace/Workspace';
import { embedQuery, type QueryEmbedding } from './embedQuery';
import { getIndexer } from './Indexer';
import { getVectorIndex, rankBySimilarity } from './VectorIndex';

export interface RankOptions {
  query: string;
  /** Alternative phrasings of `query`. */
  expansions?: readonly string[];
  scope?: PageScope;
  /** The number of candidates from each signal. */
  candidateCount: number;
  signal?: AbortSignal;
}

export interface RankedPassage {
  passage: Passage;
  page: PageLabel;
  /** True when the passage is on the query's subject. */
  isRelated: boolean;
  /** True when the passage is close enough to the query that it may answer it. */
  isRelevant: boolean;
}

/** Returns the similarities of the nearest passages, and of the `keywordIds` so that every candidate has one. */
async function scorePassagesByMeaning(
  workspace: Workspace,
  { modelId, vector }: QueryEmbedding,
  { scope, limit, keywordIds }: { scope: PageScope; limit: number; keywordIds: number[] },
): Promise<PassageScores> {
  const nearestMatches = await getVectorIndex(workspace).findNearest(vector, {
    modelId,
    level: 'passage',
    scope,
    limit,
  });
  const keywordMatches = rankBySimilarity(vector, await findPassageVectors(workspace.database, modelId, keywordIds));
  return new Map([...nearestMatches, ...keywordMatches].map(match => [Number(match.passageId), match.similarity]));
}

/** Hybrid search: fuses the keyword and semantic rankings of passages, best first. */
export async function rankPassages(
  workspace: Workspace,
  { query, expansions = [], scope = {}, candidateCount: limit, signal }: RankOptions,
): Promise<RankedPassage[]> {
  const { database } = workspace;
  await getIndexer(workspace).flushText();
  const terms = listQuestionTerms(query);
  const [keywordScores, expansionScores, embedding] = await Promise.all([
    scorePassagesByKeywords(database, terms, { scope, limit }),
    scorePassagesByKeywords(database, difference(listQuestionTerms(expansions.join(' ')), terms), { scope, limit }),
    embedQuery(workspace, query, signal),
  ]);
  const keywordIds = [...keywordScores.keys(), ...expansionScores.keys()];
  const similarities: PassageScores = embedding
    ? await scorePassagesByMeaning(workspace, embedding, { scope, limit, keywordIds })
    : new Map();

  const passages = await findPassages(database, [...keywordIds, ...similarities.keys()]);
  const pagesById = await findPageLabelsById(
    database,
    passages.map(passage => passage.pageId),
  );
  const termLists = [terms, ...expansions.map(listQuestionTerms)];
  const signals = { terms, keywordScores, expansionScores, similarities };

  return fuseRankings(passages, signals).flatMap(passage => {
    const page = pagesById[passage.pageId];
    if (!page) return [];
    const similarity = getSimilarity(passage, similarities);
    const hasTerms = termLists.some(list => coversTerms(`${page.title}\n${passage.text}`, list));
    const isRelevant = hasTerms || (embedding !== null && similarity >= embedding.minRelevantSimilarity);
    return { passage, page, isRelevant, isRelated: isRelevant || similarity >= MIN_RELATED_SIMILARITY };
  });
}
