import { debounce } from 'es-toolkit';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfEngineMethods, PdfHostMethods } from '../../src/domain/documents/pdfProtocol';
import { connectToApp } from '../connectToApp';
import { HighlightLayers } from './HighlightLayers';
import { loadDocument } from './loadDocument';
import { readParagraphs, renderPageImage, renderThumbnail } from './pageContent';
import { readSelection } from './readSelection';
import { scrollToPage, showDocument, viewer, waitForViewerEvent } from './viewer';
import { ZoomController } from './ZoomController';

const SELECTION_DEBOUNCE_MS = 100;

const highlightLayers = new HighlightLayers(viewer);
const zoomController = new ZoomController(viewer);

let loadedDocument: PDFDocumentProxy | null = null;

function getLoadedDocument(): PDFDocumentProxy {
  if (!loadedDocument) throw new Error('No document is loaded');
  return loadedDocument;
}

function getPage(pageNumber: number): Promise<PDFPageProxy> {
  return getLoadedDocument().getPage(pageNumber);
}

const engineMethods: PdfEngineMethods = {
  async loadDocument({ byteCount, password }) {
    const pdfDocument = await loadDocument(app, byteCount, password);
    if (typeof pdfDocument === 'string') return { status: pdfDocument };
    // The viewer sends no event when its first page cannot be read.
    const [firstPage] = await Promise.allSettled([pdfDocument.getPage(1)]);
    if (firstPage.status === 'rejected') return { status: 'damaged' };
    loadedDocument = pdfDocument;
    return { status: 'opened', pageCount: pdfDocument.numPages };
  },
  async openDocument({ pageNumber, ...request }) {
    const result = await engineMethods.loadDocument(request);
    if (result.status !== 'opened') return result;

    await showDocument(getLoadedDocument());
    const pageRendered = waitForViewerEvent('pagerendered');
    zoomController.fitPageWidth();
    scrollToPage({ pageNumber });
    await pageRendered;
    return result;
  },
  scrollToPage,
  zoomBy: scaleFactor => zoomController.zoomBy(scaleFactor),
  setBackgroundColor: color => viewer.container.style.setProperty('background-color', color),
  setHighlights: highlights => highlightLayers.setHighlights(highlights),
  clearSelection: () => document.getSelection()?.removeAllRanges(),
  readParagraphs: pageNumber => getPage(pageNumber).then(readParagraphs, () => []),
  renderPageImage: async pageNumber => renderPageImage(await getPage(pageNumber)),
  renderThumbnail: async () => renderThumbnail(await getPage(1)),
};

const app = connectToApp<PdfHostMethods>(engineMethods);

function handleClick(event: MouseEvent): void {
  const link = event.target instanceof Element ? event.target.closest('a') : null;
  if (link) {
    // pdf.js has already followed, and prevented, a link within the document.
    if (!event.defaultPrevented) void app.call('openLink', link.href);
    return event.preventDefault();
  }
  const highlightId = highlightLayers.findHighlightIdAt(event.clientX, event.clientY);
  if (highlightId && document.getSelection()?.isCollapsed) void app.call('reportHighlightPress', highlightId);
}

viewer.container.addEventListener('click', handleClick);
viewer.eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) =>
  app.call('reportPageNumber', pageNumber),
);
document.addEventListener(
  'selectionchange',
  debounce(() => app.call('reportSelection', readSelection()), SELECTION_DEBOUNCE_MS),
);
