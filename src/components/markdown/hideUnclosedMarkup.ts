import { lexInline } from '../../domain/inline/inlineLexer';

/** The start of a delimiter, a citation, or a link's address at the very end of the text. */
const TRAILING_FRAGMENT = /(?:[*_~=`]+|\[[^\]\n]*|\[[^\]\n]*\]\([^)\s]*)$/;
const OPENING_DELIMITER = /(^|[\s(])(?:\*{1,3}|_{1,2}|~~|==|`)(?=[^\s`]|$)/g;

/** Removes the delimiters that a streamed `markdown` has opened on its last line and not yet closed. */
export function hideUnclosedMarkup(markdown: string): string {
  const lastLineIndex = markdown.lastIndexOf('\n') + 1;
  const tokens = lexInline(markdown.slice(lastLineIndex).replace(TRAILING_FRAGMENT, ''));
  const sources = tokens.map(({ type, raw }) => (type === 'text' ? raw.replace(OPENING_DELIMITER, '$1') : raw));
  return markdown.slice(0, lastLineIndex) + sources.join('');
}
