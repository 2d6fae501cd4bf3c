import { getMarkdownExcerpt } from '../markdown/getMarkdownExcerpt';

const MAX_TITLE_LENGTH = 60;

/** Returns a page title made from the first sentence of `markdown`. */
export function deriveTitle(markdown: string): string {
  const [firstSentence = ''] = markdown.trim().split(/\n|\.(?:\s|$)|。/, 1);
  return getMarkdownExcerpt(firstSentence, MAX_TITLE_LENGTH);
}
