import { getMarkdownExcerpt } from '../markdown/getMarkdownExcerpt';
import { getFirstSentence } from '../text/sentences';

const MAX_TITLE_LENGTH = 60;

/** Returns a page title made from the first sentence of `markdown`. */
export function deriveTitle(markdown: string): string {
  return getMarkdownExcerpt(getFirstSentence(markdown).replace(/[.。]$/, ''), MAX_TITLE_LENGTH);
}
