// The conventions that carry Sheaf's block kinds through Markdown, shared by the parser and the formatter.

export const TOGGLE_MARKER = '▸';
/** The due date marker of Obsidian's Tasks plugin. */
export const DUE_DATE_MARKER = '📅';
export const SCHEDULE_CALLOUT = 'schedule';
export const SUMMARY_CALLOUT = 'ai-summary';
export const BOOKMARK_CALLOUT = 'bookmark';
export const DEFAULT_CALLOUT_VARIANT = 'tip';

const BLOCK_START = /(?:#{1,6}|[-+*])(?: |$)|[>|▸]|```|~~~|\$\$|[-=_*][-=_* ]*$|\[(?:[ xX]\]|!|\^\S+\]:)|<!--/.source;
const UNESCAPED_START_PATTERN = new RegExp(`^( *)(?=\\\\*(?:${BLOCK_START}))|^( *\\d+)(?=\\\\*[.)](?: |$))`, 'gm');
const ESCAPED_START_PATTERN = new RegExp(
  `^( *)\\\\(?=\\\\*(?:${BLOCK_START}))|^( *\\d+)\\\\(?=\\\\*[.)](?: |$))`,
  'gm',
);

/** Adds a backslash to each line of inline source that would otherwise start another block. */
export function escapeBlockStarts(source: string): string {
  return source.replace(UNESCAPED_START_PATTERN, '$1$2\\');
}

export function unescapeBlockStarts(source: string): string {
  return source.includes('\\') ? source.replace(ESCAPED_START_PATTERN, '$1$2') : source;
}
