import { getBlockPlainText } from '../blocks/blockText';
import { truncateToLine } from '../text/truncateToLine';
import { parseMarkdown } from './parseMarkdown';

/** Bounds the parsing cost of a list row. */
const MAX_SOURCE_LENGTH = 400;

/** Returns the start of `markdown` as one line without markup. */
export function getMarkdownExcerpt(markdown: string, maxLength: number = 160): string {
  const drafts = parseMarkdown(markdown.slice(0, MAX_SOURCE_LENGTH));
  return truncateToLine(drafts.map(getBlockPlainText).join(' '), maxLength);
}
