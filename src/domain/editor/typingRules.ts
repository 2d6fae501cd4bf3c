import { contentFormats } from '../blocks/blockContent';
import { TAG_CHARACTER } from '../inline/inlineLexer';
import { parseInline } from '../inline/parseInline';
import type { BlockType } from '../records/recordTypes';
import type { TextChange } from './diffText';
import type { TextRange } from './editTypes';

export interface Suggestion extends TextRange {
  kind: 'page' | 'tag';
  query: string;
}

const shortcuts: { marker: string; type: BlockType }[] = [
  { marker: '# ', type: 'h1' },
  { marker: '## ', type: 'h2' },
  { marker: '### ', type: 'h3' },
  { marker: '- ', type: 'bullet' },
  { marker: '* ', type: 'bullet' },
  { marker: '1. ', type: 'numbered' },
  { marker: '[] ', type: 'todo' },
  { marker: '[ ] ', type: 'todo' },
  { marker: '> ', type: 'quote' },
  { marker: '```', type: 'code' },
  { marker: '$$ ', type: 'math' },
];

const straightQuotes = new Map([
  ['‘', "'"],
  ['’', "'"],
  ['‚', "'"],
  ['“', '"'],
  ['”', '"'],
  ['„', '"'],
]);

const PAGE_QUERY_PATTERN = /\[\[([^[\]|\n]*)$/;
const TAG_QUERY_PATTERN = new RegExp(`(?:^|[\\s(])#((?:${TAG_CHARACTER}|/)*)$`);
const MAX_QUERY_LENGTH = 120;

/** Returns the conversion whose marker `change` has just completed at the start of `text`. */
export function findShortcut(
  type: BlockType,
  text: string,
  change: TextChange,
): { marker: string; type: BlockType } | undefined {
  const changeEnd = change.start + change.insertedText.length;
  const shortcut = shortcuts.find(
    ({ marker }) => change.start < marker.length && changeEnd >= marker.length && text.startsWith(marker),
  );
  // "- [] " makes a bullet first, and then a todo.
  return type === 'text' || (type === 'bullet' && shortcut?.type === 'todo') ? shortcut : undefined;
}

/** True for Enter, alone or merged with an autocorrection or with the keys around it. Anything else is a paste. */
export function isEnterKey(insertedText: string): boolean {
  return /^\S*\n\S*$/.test(insertedText);
}

function isInsideCodeOrUrl(text: string, offset: number): boolean {
  const span = parseInline(text).find(({ start, end }) => start < offset && offset < end);
  const hasOpenBacktick = text.slice(0, offset).split('`').length % 2 === 0;
  return hasOpenBacktick || span?.kind === 'code' || span?.kind === 'url' || span?.kind === 'math';
}

export function isSlashCommand(text: string, { start, insertedText }: TextChange): boolean {
  return insertedText === '/' && /^\s?$/.test(text.charAt(start - 1)) && !isInsideCodeOrUrl(text, start);
}

/**
 * Reverts iOS's Smart Punctuation for one key typed into `source`, when that is code or math. TextInput has no prop that
 * disables it. A paste is longer than one character, so it is not changed.
 */
export function revertSmartPunctuation(type: BlockType, source: string, change: TextChange): TextChange {
  const isJoinedDash = change.insertedText === '—' && source.slice(change.start, change.end) === '-';
  const insertedText = isJoinedDash ? '--' : straightQuotes.get(change.insertedText);
  if (insertedText === undefined) return change;
  const isCode = contentFormats[type] === 'verbatim' || isInsideCodeOrUrl(source, change.start);
  return isCode ? { ...change, insertedText } : change;
}

/** Returns the unfinished `[[` link or `#` tag that ends at `offset`, with the range that a choice replaces. */
export function findSuggestion(text: string, offset: number): Suggestion | null {
  const precedingText = text.slice(Math.max(0, offset - MAX_QUERY_LENGTH), offset);
  const pageQuery = PAGE_QUERY_PATTERN.exec(precedingText)?.[1];
  const query = pageQuery ?? TAG_QUERY_PATTERN.exec(precedingText)?.[1];
  // A lone "#" at the start may become a heading.
  if (query === undefined || precedingText === '#') return null;

  const suggestion: Suggestion =
    pageQuery === undefined
      ? { kind: 'tag', query, start: offset - query.length - 1, end: offset }
      : {
          kind: 'page',
          query,
          start: offset - query.length - 2,
          end: offset + (/^[^[\]\n]*\]\]/.exec(text.slice(offset))?.[0].length ?? 0),
        };
  return isInsideCodeOrUrl(text, suggestion.start) ? null : suggestion;
}
