import type { TextRange } from './editTypes';

/** The replacement of a range of the earlier text. */
export interface TextChange extends TextRange {
  insertedText: string;
}

/** Returns the smallest change between two texts. Among repeated characters, the change ends at `caretOffset`. */
export function diffText(before: string, after: string, caretOffset: number): TextChange {
  const commonLimit = Math.min(before.length, after.length);
  let prefixLength = 0;
  let suffixLength = 0;

  function extendSuffix(limit: number): void {
    while (
      suffixLength < limit &&
      before[before.length - 1 - suffixLength] === after[after.length - 1 - suffixLength]
    ) {
      suffixLength += 1;
    }
  }

  extendSuffix(Math.min(commonLimit, before.length - caretOffset));
  while (prefixLength < commonLimit - suffixLength && before[prefixLength] === after[prefixLength]) prefixLength += 1;
  extendSuffix(commonLimit - prefixLength);
  return {
    start: prefixLength,
    end: before.length - suffixLength,
    insertedText: after.slice(prefixLength, after.length - suffixLength),
  };
}

export function countChangedCharacters({ start, end, insertedText }: TextChange): number {
  return end - start + insertedText.length;
}

/** A paste over a selection replaces all of it, even where the two texts begin or end alike. */
export function widenToSelection(
  before: string,
  after: string,
  change: TextChange,
  { start, end }: TextRange,
): TextChange {
  if (!change.insertedText.includes('\n') || start > change.start || end < change.end) return change;
  return { start, end, insertedText: after.slice(start, after.length - (before.length - end)) };
}
