import { findSplitIndex } from './findSplitIndex';

/** A UTF-16 code unit takes at most 6 bytes of JSON, so a part of this length is within the block content limit. */
const MAX_PART_LENGTH = 40_000;

/** Splits `text` into parts that each fit one block. The parts concatenate to `text`. */
export function splitLongText(text: string): string[] {
  const parts: string[] = [];
  let remainder = text;
  while (remainder.length > MAX_PART_LENGTH) {
    const endIndex = findSplitIndex(remainder, MAX_PART_LENGTH);
    parts.push(remainder.slice(0, endIndex));
    remainder = remainder.slice(endIndex);
  }
  return [...parts, remainder];
}
