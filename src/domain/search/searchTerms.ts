import { deburr, memoize } from 'es-toolkit';
import { stopWords } from './stopWords';

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: scripts whose words are not separated by spaces alone. */
const UNSPACED_CHARACTERS =
  '\\u0e01-\\u0e3a\\u0e40-\\u0e4e\\u0e81-\\u0ecd\\u1000-\\u103f\\u1780-\\u17d3\\u3005\\u3041-\\u3096\\u30a1-\\u30fa' +
  '\\u30fc\\u3400-\\u4dbf\\u4e00-\\u9fff\\uac00-\\ud7a3\\u{20000}-\\u{2fa1f}';
const UNSPACED_RUN = new RegExp(`[${UNSPACED_CHARACTERS}]+`, 'gu');
const NON_ASCII_CHARACTER = /[\u0080-\u{10ffff}]/gu;
/** Hebrew points, Arabic vowel marks and emoji variation selectors. */
const OPTIONAL_MARK = /[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

// Memoized, because `normalize` is a slow native call on Hermes.
const foldCharacter = memoize((character: string) =>
  deburr(character.normalize('NFKD').toLowerCase()).replace(OPTIONAL_MARK, '').replace('ς', 'σ').normalize('NFC'),
);

/** Removes the differences of case, accent and character width. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

export function isUnspacedWord(word: string): boolean {
  return word.search(UNSPACED_RUN) === 0;
}

/** Returns the folded words of `text`. A run in an unspaced script is one word. Punctuation never survives. */
export function listWords(text: string): string[] {
  return foldText(text).replace(UNSPACED_RUN, ' $& ').match(WORD) ?? [];
}

export function listContentWords(text: string): string[] {
  return listWords(text).filter(word => !stopWords.has(word));
}

/** Returns each character of `run` joined with the next. The last character stands alone, so every character starts a token. */
export function listBigrams(run: string): string[] {
  const characters = Array.from(run);
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

/** Returns the form of `text` that FTS5 tokenizes: folded, with runs in unspaced scripts as bigrams. */
export function buildIndexTerms(text: string): string {
  return foldText(text).replace(UNSPACED_RUN, run => ` ${listBigrams(run).join(' ')} `);
}
