import { replaceRange } from './contentEdits';
import type { TextRange } from './editTypes';

const delimiters = { bold: '**', italic: '*', strikethrough: '~~', highlight: '==', code: '`', math: '$' };

export type InlineFormat = keyof typeof delimiters;

function countRun(text: string, character: string, offset: number, step: 1 | -1): number {
  let count = 0;
  while (text[offset + count * step] === character) count += 1;
  return count;
}

/** Excludes white space and `character` at both ends, since Markdown allows no space inside a delimiter. */
function trimRange(text: string, { start, end }: TextRange, character: string): TextRange {
  const isTrimmed = (offset: number): boolean => text[offset] === character || /\s/.test(text.charAt(offset));
  while (start < end && isTrimmed(start)) start += 1;
  while (start < end && isTrimmed(end - 1)) end -= 1;
  return { start, end };
}

/** Adds or removes `format` around the selection. A caret at the end of a formatted run steps out of it. */
export function toggleFormat(text: string, selection: TextRange, format: InlineFormat): TextRange & { text: string } {
  const delimiter = delimiters[format];
  const character = delimiter.charAt(0);
  const { length } = delimiter;
  const { start, end } = trimRange(text, selection, character);
  const selectedText = text.slice(start, end);
  // One or three asterisks are italic; two are only bold.
  const isDelimiterRun = (count: number): boolean => (format === 'italic' ? count % 2 === 1 : count >= length);
  const hasOpening = isDelimiterRun(countRun(text, character, start - 1, -1));
  const hasClosing = isDelimiterRun(countRun(text, character, end, 1));

  if (hasOpening && hasClosing) {
    const range = { start: start - length, end: end + length };
    return { text: replaceRange(text, range, selectedText), start: start - length, end: end - length };
  }
  if (hasClosing && start === end) {
    const wordEnd = text.slice(0, end).trimEnd().length;
    const closedText = replaceRange(text, { start: wordEnd, end: end + length }, delimiter + text.slice(wordEnd, end));
    return { text: closedText, start: end + length, end: end + length };
  }
  const wrappedText = replaceRange(text, { start, end }, delimiter + selectedText + delimiter);
  return { text: wrappedText, start: start + length, end: end + length };
}
