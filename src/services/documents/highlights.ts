import type { PdfSource } from '../../domain/blocks/buildParagraphDrafts';
import type { PageSelection } from '../../domain/documents/pdfProtocol';
import { escapeInline } from '../../domain/inline/parseInline';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { createRecord, deleteRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import type { Highlight } from '../../domain/records/recordTypes';
import { listHighlights } from '../../storage/media/highlightRepository';
import { findRecords } from '../../storage/replica/recordQueries';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';
import { ensureExtractPage, getExtractPageId } from './extractPages';
import type { PdfReference } from './importPdf';

/** A selection that crosses pages becomes one highlight on each. */
export function addHighlights(
  { store }: Workspace,
  { mediaId, pageId }: PdfReference,
  selection: readonly PageSelection[],
  color: string,
): Promise<void> {
  return store.commitAction(
    'highlight.create',
    selection.map(part => createRecord('highlight', { ...part, mediaId, pageId, color })),
  );
}

export function setHighlightColor({ store }: Workspace, highlightId: string, color: string): Promise<void> {
  return store.commitAction('highlight.recolor', [updateRecord('highlight', highlightId, { color })]);
}

export function deleteHighlight(workspace: Workspace, highlightId: string): Promise<UndoOperation> {
  return commitUndoable(workspace, 'highlight.delete', [deleteRecord('highlight', highlightId)]);
}

function buildQuote(pageId: string, { id, mediaId, pageNumber, text, rectangles }: Highlight): RecordChange {
  const source: PdfSource = { pdfMediaId: mediaId, pdfPageNumber: pageNumber };
  const { top = 0, left = 0 } = rectangles[0] ?? {};
  const content = { text: `${escapeInline(text)} (p. ${pageNumber})`, ...source };
  const order = (pageNumber + top) * ORDER_STEP + left;
  return createRecord('block', { pageId, order, type: 'quote', content }, deriveId('highlightQuote', id));
}

/** Adds a quote for each highlight that has none yet, in reading order, and returns the id of their page. */
export async function extractHighlights(workspace: Workspace, pdf: PdfReference): Promise<string> {
  const { database, store } = workspace;
  const pageId = getExtractPageId(pdf, 'highlights');
  const quotes = (await listHighlights(database, pdf.mediaId)).map(highlight => buildQuote(pageId, highlight));
  const existingBlocks = await findRecords(
    database,
    'block',
    quotes.map(quote => quote.id),
  );
  const existingIds = new Set(existingBlocks.map(block => block.id));

  await ensureExtractPage(workspace, pdf, 'highlights');
  await store.commitAction(
    'highlight.extract',
    quotes.filter(quote => !existingIds.has(quote.id)),
  );
  return pageId;
}
