import { uniq } from 'es-toolkit';
import { getBoundId } from '../inline/bindings';
import { getInlinePlainText, parseInline, type InlineSpan } from '../inline/parseInline';
import { getBlockText } from '../pages/pageText';
import { contentFormats, readEmbed, readString, readTableRows, type BlockBody } from './blockContent';

export interface BlockLink {
  target: string;
  /** Null when the link has no binding, which makes it a missing target. */
  pageId: string | null;
}

const LINE_MARKER_PATTERN = /^ *(?:#{1,6}|[-*+>]) /gm;

function joinLines(lines: readonly string[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Returns the searchable text of a block of any kind, without markup. */
export function getBlockPlainText(block: BlockBody): string {
  const { type, content } = block;
  const text = getBlockText(block);
  if (contentFormats[type] === 'inline') return getInlinePlainText(text);
  if (contentFormats[type] === 'media') return joinLines([text, readString(content, 'fileName')]);
  if (type === 'table') return joinLines(readTableRows(content).map(row => row.map(getInlinePlainText).join('\t')));
  if (type === 'embed') return joinLines([text, readString(content, 'excerpt'), readString(content, 'url')]);
  if (type === 'aiSummary') return getInlinePlainText(text.replace(LINE_MARKER_PATTERN, ''));
  return text;
}

/** Parses only the inline sources of `block` that contain `requiredText`. */
function listSpans(block: BlockBody, requiredText: string): InlineSpan[] {
  if (block.type !== 'table' && contentFormats[block.type] !== 'inline') return [];
  const sources = block.type === 'table' ? readTableRows(block.content).flat() : [getBlockText(block)];
  return sources.filter(source => source.includes(requiredText)).flatMap(parseInline);
}

export function listBlockLinks(block: BlockBody): BlockLink[] {
  if (block.type === 'embed') {
    const { pageId, text } = readEmbed(block.content);
    return pageId ? [{ target: text, pageId }] : [];
  }
  return listSpans(block, '[[')
    .filter(span => span.kind === 'pageLink')
    .map(({ target }) => ({ target, pageId: getBoundId(block.content, 'links', target) }));
}

/** Returns the paths of the block's inline tags, without `#`. */
export function listBlockTags(block: BlockBody): string[] {
  return uniq(listSpans(block, '#').flatMap(span => (span.kind === 'tag' ? span.text.slice(1) : [])));
}

export function listFootnoteLabels(block: BlockBody): string[] {
  return uniq(listSpans(block, '[^').flatMap(span => (span.kind === 'footnote' ? span.text : [])));
}

/** Returns the ids of the footnotes that have a marker in the block, in reading order. */
export function listBlockFootnoteIds(block: BlockBody): string[] {
  if (!block.content.footnotes) return [];
  return listFootnoteLabels(block).flatMap(label => getBoundId(block.content, 'footnotes', label) ?? []);
}
