import { z } from 'zod';
import type { Block, BlockType } from '../records/recordTypes';

export type BlockContent = Block['content'];
export type BlockBody = Pick<Block, 'type' | 'content'>;

export const MAX_INDENT_LEVEL = 64;
export const MAX_FOOTNOTE_LENGTH = 10_000;

/**
 * How a kind stores its content. `inline`: `text` is inline Markdown, with `links` and `footnotes` bindings.
 * `verbatim`: `text` is source code. `media`: `text` is a caption. `structured`: the kind has its own keys.
 */
export type ContentFormat = 'inline' | 'verbatim' | 'media' | 'structured';

export const contentFormats: Record<BlockType, ContentFormat> = {
  text: 'inline',
  h1: 'inline',
  h2: 'inline',
  h3: 'inline',
  bullet: 'inline',
  numbered: 'inline',
  todo: 'inline',
  quote: 'inline',
  callout: 'inline',
  toggle: 'inline',
  code: 'verbatim',
  math: 'verbatim',
  image: 'media',
  audio: 'media',
  video: 'media',
  pdf: 'media',
  schedule: 'structured',
  table: 'structured',
  divider: 'structured',
  embed: 'structured',
  aiSummary: 'structured',
};

/** True for the kinds that are edited as one text and convert into each other. */
export function isTextual(type: BlockType): boolean {
  return contentFormats[type] === 'inline' || contentFormats[type] === 'verbatim';
}

export function isListItem(type: BlockType): boolean {
  return type === 'bullet' || type === 'numbered' || type === 'todo' || type === 'toggle';
}

export function readString(content: BlockContent, key: string): string {
  const value = content[key];
  return typeof value === 'string' ? value : '';
}

const tableRowsSchema = z.array(z.array(z.string()).min(1)).min(1);

/** Returns the cells' inline source, in rows of equal length. The first row is the header. */
export function readTableRows(content: BlockContent): string[][] {
  const rows = tableRowsSchema.safeParse(content.rows).data ?? [[readString(content, 'text')]];
  const length = Math.max(...rows.map(row => row.length));
  return rows.map(row => Array.from({ length }, (_, index) => row[index] ?? ''));
}

const instantSchema = z.iso.datetime({ offset: true });
const scheduleSchema = z.union([
  z.object({ text: z.string().catch(''), isAllDay: z.literal(true), start: z.iso.date(), end: z.iso.date() }),
  z.object({ text: z.string().catch(''), isAllDay: z.literal(false), start: instantSchema, end: instantSchema }),
]);

/** `text` is the title. `start` and `end` are instants, or the first and last calendar day when `isAllDay`. */
export type Schedule = { text: string; isAllDay: boolean; start: string; end: string };

export function readSchedule(content: BlockContent): Schedule | null {
  return scheduleSchema.safeParse(content).data ?? null;
}

/** A page preview has a `pageId`, and a link card has a `url`. Absent values are empty. */
export type Embed = Record<'text' | 'pageId' | 'url' | 'siteName' | 'excerpt', string>;

export function readEmbed(content: BlockContent): Embed {
  return {
    text: readString(content, 'text'),
    pageId: readString(content, 'pageId'),
    url: readString(content, 'url'),
    siteName: readString(content, 'siteName'),
    excerpt: readString(content, 'excerpt'),
  };
}
