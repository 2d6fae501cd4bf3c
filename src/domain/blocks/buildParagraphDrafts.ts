import { escapeInline } from '../inline/parseInline';
import { splitLongText } from '../text/splitLongText';
import type { BlockDraft } from './blockDrafts';

/** The content keys that tell search which PDF page a block came from. */
export type PdfSource = { pdfMediaId: string; pdfPageNumber: number };

/** Returns text blocks that show `paragraphs` literally. */
export function buildParagraphDrafts(paragraphs: readonly string[], source?: PdfSource): BlockDraft[] {
  return paragraphs
    .flatMap(splitLongText)
    .map(text => ({ type: 'text', content: { text: escapeInline(text), ...source } }));
}
