import { uniq } from 'es-toolkit';
import { isUnspacedWord, listBigrams, listContentWords, listWords } from './searchTerms';
import { stopWords } from './stopWords';

// A word holds only letters, digits and marks, and is always quoted, so no query text reaches FTS5 as syntax.

export const MAX_QUERY_LENGTH = 2000;
const MAX_QUERY_WORDS = 48;

function listInnerBigrams(word: string): string[] {
  const bigrams = listBigrams(word);
  return bigrams.length > 1 ? bigrams.slice(0, -1) : bigrams;
}

export function listQueryWords(query: string): string[] {
  return uniq(listWords(query.slice(0, MAX_QUERY_LENGTH).normalize('NFC'))).slice(0, MAX_QUERY_WORDS);
}

/** Returns `word` as it appears in indexed terms. */
export function getIndexedForm(word: string): string {
  return isUnspacedWord(word) ? listInnerBigrams(word).join(' ') : word;
}

/** Matches rows that have, for each of `words`, a token that starts with it. */
export function buildPrefixExpression(words: readonly string[]): string {
  return words.map(word => `"${getIndexedForm(word)}"*`).join(' ');
}

/** Returns the tokens that carry the meaning of a question. An unspaced run contributes each of its bigrams. */
export function listQuestionTerms(question: string): string[] {
  const words = listContentWords(question.slice(0, MAX_QUERY_LENGTH).normalize('NFC'));
  return uniq(words.flatMap(word => (isUnspacedWord(word) ? listInnerBigrams(word) : word))).slice(0, MAX_QUERY_WORDS);
}

export function buildAnyTermExpression(terms: readonly string[]): string {
  return terms.map(term => `"${term}"`).join(' OR ');
}

/** Returns the words to emphasize in results. Function words count only when the query has no others. */
export function listHighlightedWords(query: string): string[] {
  const words = listQueryWords(query);
  const contentWords = words.filter(word => !stopWords.has(word));
  return contentWords.length > 0 ? contentWords : words;
}
