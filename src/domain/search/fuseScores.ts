import { orderBy, union } from 'es-toolkit';
import { countMatchedWords } from './findMatches';

/** The weight of cosine similarity against a keyword score that is scaled so that the best one is 1. */
const SEMANTIC_WEIGHT = 1;
const EXPANSION_WEIGHT = 0.5;
const MIN_RELEVANT_TERM_FRACTION = 0.5;
const INFLECTION_SUFFIX = /^(.{3,}?)(?:ies|ing|ed|es|[esy])$/;

/** Scores by passage id. */
export type PassageScores = ReadonlyMap<number, number>;

export interface RankingSignals {
  keywordScores: PassageScores;
  /** Keyword scores of the terms that query expansion added. */
  expansionScores: PassageScores;
  similarities: PassageScores;
}

function createScaledLookup(scores: PassageScores): (passageId: number) => number {
  const maxScore = Math.max(...scores.values(), Number.MIN_VALUE);
  return passageId => (scores.get(passageId) ?? 0) / maxScore;
}

/** Returns the ids of all scored passages, best first. */
export function fuseScores({ keywordScores, expansionScores, similarities }: RankingSignals): number[] {
  const getKeywordScore = createScaledLookup(keywordScores);
  const getExpansionScore = createScaledLookup(expansionScores);
  const passageIds = union([...keywordScores.keys()], [...expansionScores.keys(), ...similarities.keys()]);
  const scoredIds = passageIds.map(id => ({
    id,
    score:
      getKeywordScore(id) + EXPANSION_WEIGHT * getExpansionScore(id) + SEMANTIC_WEIGHT * (similarities.get(id) ?? 0),
  }));
  return orderBy(scoredIds, ['score'], ['desc']).map(({ id }) => id);
}

/** True when `text` has at least half of `terms`, in any inflection. */
export function coversTerms(text: string, terms: readonly string[]): boolean {
  const stems = terms.map(term => term.replace(INFLECTION_SUFFIX, '$1'));
  return terms.length > 0 && countMatchedWords(text, stems) >= terms.length * MIN_RELEVANT_TERM_FRACTION;
}
