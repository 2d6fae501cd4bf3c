import { clamp, compact, orderBy, uniq, zip } from 'es-toolkit';
import { countMatchedWords } from './findMatches';
import type { Passage } from './passageTypes';

export const MIN_RELATED_SIMILARITY = 0.35;

/** The weight of cosine similarity against a keyword score that is scaled so that the best one is 1. */
const SEMANTIC_WEIGHT = 0.25;
const EXPANSION_WEIGHT = 0.5;
/** The vector of a few words reaches higher cosines than that of a paragraph on the same subject. */
const TITLE_SIMILARITY_FACTOR = 0.8;
const SUFFICIENT_TERM_COUNT = 3;
const INFLECTION_SUFFIX = /^(.{3,}?)(?:ies|ing|ed|es|[esy])$/;

/** Scores by passage id. */
export type PassageScores = ReadonlyMap<number, number>;

interface RankingSignals {
  terms: readonly string[];
  keywordScores: PassageScores;
  /** Keyword scores of the terms that query expansion added. */
  expansionScores: PassageScores;
  similarities: PassageScores;
}

/** Counts the `terms` that `text` has, in any inflection. */
function countCoveredTerms(text: string, terms: readonly string[]): number {
  const stems = terms.map(term => term.replace(INFLECTION_SUFFIX, '$1'));
  return countMatchedWords(text, stems);
}

/** True when `text` has half of `terms`. A long question needs only a few, because most of its words are framing. */
export function coversTerms(text: string, terms: readonly string[]): boolean {
  return countCoveredTerms(text, terms) >= clamp(terms.length / 2, 1, SUFFICIENT_TERM_COUNT);
}

export function getSimilarity({ id, kind }: Passage, similarities: PassageScores): number {
  return (similarities.get(id) ?? 0) * (kind === 'title' ? TITLE_SIMILARITY_FACTOR : 1);
}

function createScaledLookup(scores: PassageScores): (passage: Passage) => number {
  const maxScore = Math.max(...scores.values(), Number.MIN_VALUE);
  return ({ id }) => (scores.get(id) ?? 0) / maxScore;
}

/** A title that covers most of the query raises every passage of its page. */
function sortByCombinedScore(passages: readonly Passage[], signals: RankingSignals): Passage[] {
  const getKeywordScore = createScaledLookup(signals.keywordScores);
  const getExpansionScore = createScaledLookup(signals.expansionScores);
  const getCoverage = ({ text }: Passage): number =>
    countCoveredTerms(text, signals.terms) / (signals.terms.length || 1);
  const titles = passages.filter(({ kind }) => kind === 'title');
  const titleScores = new Map(titles.map(title => [title.pageId, getKeywordScore(title) * getCoverage(title) ** 2]));

  const getScore = (passage: Passage): number =>
    (passage.kind === 'title' ? 0 : getKeywordScore(passage)) +
    (titleScores.get(passage.pageId) ?? 0) +
    EXPANSION_WEIGHT * getExpansionScore(passage) +
    SEMANTIC_WEIGHT * getSimilarity(passage, signals.similarities);
  return orderBy(passages, [getScore], ['desc']);
}

/**
 * Returns `passages`, best first. The keyword-led ranking alternates with the semantic one, so that incidental keyword
 * matches cannot bury a passage that says the same thing in other words.
 */
export function fuseRankings(passages: readonly Passage[], signals: RankingSignals): Passage[] {
  const getScore = (passage: Passage): number => getSimilarity(passage, signals.similarities);
  const relatedPassages = passages.filter(passage => getScore(passage) >= MIN_RELATED_SIMILARITY);
  const semanticRanking = orderBy(relatedPassages, [getScore], ['desc']);
  return uniq(compact(zip(sortByCombinedScore(passages, signals), semanticRanking).flat()));
}
