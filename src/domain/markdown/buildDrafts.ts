import { sumBy } from 'es-toolkit';
import type { Tokens } from 'marked';
import { contentFormats, readSchedule, type BlockContent } from '../blocks/blockContent';
import type { BlockDraft } from '../blocks/blockDrafts';
import { parseInline } from '../inline/parseInline';
import type { BlockType } from '../records/recordTypes';
import { splitLongText } from '../text/splitLongText';
import { BOOKMARK_CALLOUT, SCHEDULE_CALLOUT, SUMMARY_CALLOUT, unescapeBlockStarts } from './blockSyntax';
import { bindLinks, type MarkdownResolvers } from './resolveReferences';

const CALLOUT_PATTERN = /^\[!([\w-]+)\][+-]?\s?/;
/** In UTF-16 code units, with the same margin as `splitLongText`. */
const MAX_TABLE_LENGTH = 40_000;

/** Returns one draft, or several when `text` exceeds the size of a block. */
export function buildTextDrafts(
  type: BlockType,
  text: string,
  resolvers: MarkdownResolvers,
  extraContent: BlockContent = {},
): BlockDraft[] {
  return splitLongText(text).map(part => {
    const content: BlockContent = { text: part, ...extraContent };
    if (contentFormats[type] === 'inline') content.text = bindLinks(part, content, resolvers);
    return { type, content };
  });
}

function parseSchedule(body: string): BlockDraft | null {
  const lines = body.split('\n');
  const [start = '', end] = (lines.pop() ?? '').split(' – ');
  const schedule = readSchedule({ text: lines.join('\n'), start, end, isAllDay: !start.includes('T') });
  return schedule && { type: 'schedule', content: schedule };
}

function parseBookmark(body: string): BlockDraft | null {
  const [span, ...otherSpans] = parseInline(body);
  if (span?.kind !== 'url' || otherSpans.length > 0) return null;
  return { type: 'embed', content: { text: span.text === span.url ? '' : span.text, url: span.url } };
}

/** Converts the text of a block quote: a quote, a callout, or a kind that is written as a callout. */
export function buildQuoteDrafts(text: string, resolvers: MarkdownResolvers): BlockDraft[] {
  const [marker, name] = CALLOUT_PATTERN.exec(text) ?? [];
  if (!marker || !name) return buildTextDrafts('quote', text.replace(/^\\(?=\\*\[!)/, ''), resolvers);
  const variant = name.toLowerCase();
  const body = text.slice(marker.length);
  if (variant === SUMMARY_CALLOUT) return buildTextDrafts('aiSummary', body, resolvers);
  const draft =
    (variant === SCHEDULE_CALLOUT && parseSchedule(body)) || (variant === BOOKMARK_CALLOUT && parseBookmark(body));
  return draft ? [draft] : buildTextDrafts('callout', body, resolvers, { variant });
}

export function buildHeadingDrafts({ depth, text }: Tokens.Heading, resolvers: MarkdownResolvers): BlockDraft[] {
  const type = (['h1', 'h2'] as const)[depth - 1] ?? 'h3';
  return buildTextDrafts(type, unescapeBlockStarts(text), resolvers);
}

function getRowLength(row: readonly string[]): number {
  return sumBy(row, cell => cell.length + 1);
}

/** marked drops the cells of a row that is wider than the header, as it is when a `[[Page|label]]` is not escaped. */
function hasExcessCells({ raw, header }: Tokens.Table): boolean {
  const lines = raw.replace(/\\./g, 'x').split('\n');
  return lines.some(line => line.replace(/^\s*\||[\s|]+$/g, '').split('|').length > header.length);
}

/** A long table continues in further blocks under the same header. A table with a row that does not fit stays text. */
export function buildTableDrafts(table: Tokens.Table, resolvers: MarkdownResolvers): BlockDraft[] {
  const [header = [], ...bodyRows] = [table.header, ...table.rows].map(row =>
    row.map(cell => cell.text.replaceAll('<br>', '\n')),
  );
  const capacity = MAX_TABLE_LENGTH - getRowLength(header);
  if (capacity < 0 || hasExcessCells(table) || bodyRows.some(row => getRowLength(row) > capacity)) {
    return buildTextDrafts('text', table.raw.trim(), resolvers);
  }

  const rowGroups = [[header]];
  let groupLength = 0;
  for (const row of bodyRows) {
    if (groupLength + getRowLength(row) > capacity) {
      rowGroups.push([header]);
      groupLength = 0;
    }
    rowGroups.at(-1)?.push(row);
    groupLength += getRowLength(row);
  }
  return rowGroups.map(rows => {
    const content: BlockContent = {};
    content.rows = rows.map(row => row.map(cell => bindLinks(cell, content, resolvers)));
    return { type: 'table', content };
  });
}
