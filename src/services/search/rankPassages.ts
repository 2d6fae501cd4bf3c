import { difference, keyBy } from 'es-toolkit';
import { coversTerms, fuseScores, type PassageScores } from '../../domain/search/fuseScores';
import { listQuestionTerms } from '../../domain/search/matchExpressions';
import type { Passage } from '../../domain/search/passageTypes';
import type { PageScope } from '../../storage/search/pageScope';
import { listPageLabels, type PageLabel } from '../../storage/search/pageSearchRepository';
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
  /** False for a passage that is merely the closest one. */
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

  const rankedIds = fuseScores({ keywordScores, expansionScores, similarities });
  const passages = await findPassages(database, rankedIds);
  const pages = await listPageLabels(
    database,
    passages.map(passage => passage.pageId),
  );
  const passagesById = keyBy(passages, passage => passage.id);
  const pagesById = keyBy(pages, page => page.id);
  const termLists = [terms, ...expansions.map(listQuestionTerms)];

  return rankedIds.flatMap(id => {
    const passage = passagesById[id];
    const page = passage && pagesById[passage.pageId];
    if (!passage || !page) return [];
    const isSimilar = embedding !== null && (similarities.get(id) ?? 0) >= embedding.minRelevantSimilarity;
    const isRelevant = isSimilar || termLists.some(list => coversTerms(`${page.title}\n${passage.text}`, list));
    return { passage, page, isRelevant };
  });
}
