import { useState } from 'react';
import { throwIfAborted } from '../../domain/async/abortSignals';
import { openPage } from '../../navigation/navigator';
import { getExtractPageId } from '../../services/documents/extractPages';
import { extractPdfText } from '../../services/documents/extractPdfText';
import type { PdfReference } from '../../services/documents/importPdf';
import type { PdfReader } from '../../services/documents/PdfReader';
import { listExtractedPageNumbers } from '../../storage/media/pdfRepository';
import { showOpenToast, showToast } from '../core/toasts';
import { useObservable } from '../core/useObservable';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useScannerEngine, type ScannerEngineTasks } from './useScannerEngine';

export interface PdfExtraction extends Omit<ScannerEngineTasks, 'runTask'> {
  /** The number of pages that are known to need OCR. */
  imageOnlyPageCount: number;
  extractText(): void;
  recognizeText(): void;
}

function announceTextPage(textPageId: string): void {
  showOpenToast('Text saved as a page', () => openPage(textPageId));
}

export function usePdfExtraction(reader: PdfReader, pdf: PdfReference): PdfExtraction {
  const { engine, runningTask, runTask } = useScannerEngine();
  const { pageCount, isImageOnly } = useObservable(reader.state, state => state);
  const [textlessPageCount, setTextlessPageCount] = useState<number | null>(null);
  const { data: extractedNumbers } = useReplicaQuery({
    queryKey: ['extractedPageNumbers', pdf.mediaId],
    read: ({ database }) => listExtractedPageNumbers(database, getExtractPageId(pdf, 'text')),
    dependsOn: change => change.entity === 'block' && change.record.content.pdfMediaId === pdf.mediaId,
    enabled: isImageOnly,
  });

  const readTextLayer = (pageNumber: number): Promise<string[]> => reader.engine.call('readParagraphs', pageNumber);

  function extractText(): void {
    runTask('Extracting text', async (workspace, context) => {
      const result = await extractPdfText(workspace, pdf, { ...context, pageCount, readParagraphs: readTextLayer });
      setTextlessPageCount(result.textlessPageCount);
      if (result.textPageId) announceTextPage(result.textPageId);
    });
  }

  function recognizeText(): void {
    runTask('Recognising text', async (workspace, context) => {
      async function readParagraphs(pageNumber: number): Promise<string[]> {
        const paragraphs = await readTextLayer(pageNumber);
        if (paragraphs.length > 0) return paragraphs;
        const image = await reader.engine.call('renderPageImage', pageNumber);
        throwIfAborted(context.signal);
        return engine.call('recognizeParagraphs', image);
      }

      const { textPageId } = await extractPdfText(workspace, pdf, { ...context, pageCount, readParagraphs });
      engine.stop();
      setTextlessPageCount(0);
      if (textPageId) announceTextPage(textPageId);
      else showToast('No text was found in this PDF.');
    });
  }

  const unreadPageCount = isImageOnly && extractedNumbers ? pageCount - extractedNumbers.length : 0;
  return { engine, runningTask, imageOnlyPageCount: textlessPageCount ?? unreadPageCount, extractText, recognizeText };
}
