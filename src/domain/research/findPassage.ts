import { escapeRegExp } from 'es-toolkit';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { getByteLength } from '../text/getByteLength';

/** A shorter quote could occur in a page by chance. */
const MIN_PASSAGE_BYTES = 20;
const MAX_PASSAGE_LENGTH = 800;

/** Keeps the length of `text`, so that offsets stay valid. */
function foldPunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐‑–—]/g, '-');
}

/**
 * Returns the page's own wording of `quote`, or null when `pageText` does not contain it. Whitespace, letter case and
 * the style of quotation marks and dashes may differ.
 */
export function findPassage(pageText: string, quote: string): string | null {
  const foldedQuote = foldPunctuation(collapseWhitespace(quote)).replace(/^"(.*)"$/, '$1');
  if (getByteLength(foldedQuote) < MIN_PASSAGE_BYTES || foldedQuote.length > MAX_PASSAGE_LENGTH) return null;

  const text = collapseWhitespace(pageText);
  const index = foldPunctuation(text).search(new RegExp(escapeRegExp(foldedQuote), 'i'));
  return index === -1 ? null : text.slice(index, index + foldedQuote.length);
}
