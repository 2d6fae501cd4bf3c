import { difference, range } from 'es-toolkit';
import { throwIfAborted } from '../../domain/async/abortSignals';
import { buildBlockChanges, type BlockDraft } from '../../domain/blocks/blockDrafts';
import { buildParagraphDrafts, type PdfSource } from '../../domain/blocks/buildParagraphDrafts';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import type { RecordChange } from '../../domain/records/recordChanges';
import { listExtractedPageNumbers } from '../../storage/media/pdfRepository';
import type { Workspace } from '../workspace/Workspace';
import { ensureExtractPage, getExtractPageId } from './extractPages';
import type { PdfReference } from './importPdf';
import type { TaskContext } from './TaskContext';

/** Each PDF page has its own range of order keys, so pages that are recognized later fall into sequence. */
const ORDER_RANGE_PER_PAGE = ORDER_STEP * 10_000;
/** Each commit starts a sync cycle and indexes the growing page again. */
const COMMIT_INTERVAL_MS = 15_000;

interface ExtractionOptions extends TaskContext {
  pageCount: number;
  /** Reads a page's text layer, or recognizes its image. */
  readParagraphs(pageNumber: number): Promise<string[]>;
}

export interface ExtractionResult {
  /** Null when no page had text. */
  textPageId: string | null;
  textlessPageCount: number;
}

function buildPageBlocks(textPageId: string, source: PdfSource, paragraphs: string[]): RecordChange[] {
  const heading: BlockDraft = { type: 'h3', content: { text: `Page ${source.pdfPageNumber}`, ...source } };
  return buildBlockChanges(textPageId, [heading, ...buildParagraphDrafts(paragraphs, source)], {
    afterOrder: source.pdfPageNumber * ORDER_RANGE_PER_PAGE,
    idSeed: `${textPageId}/${source.pdfPageNumber}`,
  });
}

/**
 * Writes the PDF's text to a page. What was read before a cancellation or a failure is kept, and pages that an earlier
 * run wrote are skipped, so a second run resumes and the user's edits stay.
 */
export async function extractPdfText(
  workspace: Workspace,
  pdf: PdfReference,
  { pageCount, readParagraphs, signal, onProgress }: ExtractionOptions,
): Promise<ExtractionResult> {
  const { database, platform, store } = workspace;
  const textPageId = getExtractPageId(pdf, 'text');
  const extractedNumbers = await listExtractedPageNumbers(database, textPageId);
  const uncommittedBlocks: RecordChange[] = [];
  let extractedCount = extractedNumbers.length;
  let lastCommitTime = platform.getTime();

  async function commitBlocks(): Promise<void> {
    if (extractedCount === 0) return;
    await ensureExtractPage(workspace, pdf, 'text');
    await store.commitAction('pdf.extractText', uncommittedBlocks.splice(0));
    lastCommitTime = platform.getTime();
  }

  try {
    for (const pageNumber of difference(range(1, pageCount + 1), extractedNumbers)) {
      throwIfAborted(signal);
      onProgress({ pageNumber, pageCount });
      const paragraphs = await readParagraphs(pageNumber);
      if (paragraphs.length === 0) continue;

      const source = { pdfMediaId: pdf.mediaId, pdfPageNumber: pageNumber };
      uncommittedBlocks.push(...buildPageBlocks(textPageId, source, paragraphs));
      extractedCount += 1;
      if (platform.getTime() - lastCommitTime > COMMIT_INTERVAL_MS) await commitBlocks();
    }
  } finally {
    await commitBlocks();
  }
  return { textPageId: extractedCount > 0 ? textPageId : null, textlessPageCount: pageCount - extractedCount };
}
