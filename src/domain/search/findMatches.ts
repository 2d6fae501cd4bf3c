import { sortBy } from 'es-toolkit';
import { foldText, isUnspacedWord } from './searchTerms';

export interface MatchRange {
  start: number;
  end: number;
}

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

function isWordStart(foldedText: string, index: number): boolean {
  const previousCharacter = foldedText.charAt(index - 1);
  return !WORD_CHARACTER.test(previousCharacter) || isUnspacedWord(previousCharacter);
}

function findWordOffsets(foldedText: string, word: string): number[] {
  const offsets: number[] = [];
  for (let index = foldedText.indexOf(word); index >= 0; index = foldedText.indexOf(word, index + word.length)) {
    if (isWordStart(foldedText, index) || isUnspacedWord(word)) offsets.push(index);
  }
  return offsets;
}

/** Returns, for each code unit of `foldText(text)` and for its end, the offset in `text`. */
function mapFoldedOffsets(text: string): number[] {
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    for (let count = foldText(character).length; count > 0; count--) offsets.push(offset);
    offset += character.length;
  }
  return [...offsets, offset];
}

/** Counts the folded `words` that start a word in `text`. */
export function countMatchedWords(text: string, words: readonly string[]): number {
  const foldedText = foldText(text);
  return words.filter(word => findWordOffsets(foldedText, word).length > 0).length;
}

/** Returns the sorted, disjoint ranges of `text` at which one of the folded `words` starts a word. */
export function findMatchRanges(text: string, words: readonly string[]): MatchRange[] {
  const foldedText = foldText(text);
  const sourceOffsets = foldedText.length === text.length ? [] : mapFoldedOffsets(text);
  const ranges = words.flatMap(word =>
    findWordOffsets(foldedText, word).map(start => {
      const end = start + word.length;
      return { start: sourceOffsets[start] ?? start, end: sourceOffsets[end] ?? end };
    }),
  );

  const mergedRanges: MatchRange[] = [];
  for (const range of sortBy(ranges, ['start'])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start <= lastRange.end) lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}
