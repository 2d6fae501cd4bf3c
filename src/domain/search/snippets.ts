import { maxBy } from 'es-toolkit';
import { countMatchedWords, findMatchRanges } from './findMatches';
import type { Passage } from './passageTypes';

const LEADING_CONTEXT_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 160;
const SPLIT_SURROGATE = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;

/** The part of a passage that came from one source. */
export interface PassageSegment {
  blockId: string | null;
  text: string;
}

export function listSegments({ text, anchors }: Passage): PassageSegment[] {
  return anchors.map(([offset, blockId], index) => ({
    blockId,
    text: text.slice(offset, anchors[index + 1]?.[0]).trim(),
  }));
}

/** Returns the first segment that matches the most `words`. */
export function findBestSegment(passage: Passage, words: readonly string[]): PassageSegment {
  return maxBy(listSegments(passage), ({ text }) => countMatchedWords(text, words)) ?? { blockId: null, text: '' };
}

/** Returns one line of `text` that starts shortly before the first match of `words`. */
export function buildSnippet(text: string, words: readonly string[]): string {
  const matchIndex = findMatchRanges(text, words)[0]?.start ?? 0;
  const contextIndex = Math.max(0, matchIndex - LEADING_CONTEXT_LENGTH);
  const startIndex = contextIndex === 0 ? 0 : contextIndex + text.slice(contextIndex, matchIndex).search(/\s/) + 1;
  const endIndex = startIndex + MAX_SNIPPET_LENGTH;
  const line = text.slice(startIndex, endIndex).replace(SPLIT_SURROGATE, '').replace(/\s+/g, ' ');
  return `${startIndex > 0 ? '…' : ''}${line}${endIndex < text.length ? '…' : ''}`;
}
