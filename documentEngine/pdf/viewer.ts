// The viewer module reads a global that the core module sets, so the core is imported first.
import { AnnotationEditorType, AnnotationMode, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { PdfPosition } from '../../src/domain/documents/pdfProtocol';
import './viewer.css';

const container = Object.assign(document.createElement('div'), { className: 'scrollContainer', tabIndex: 0 });
container.append(Object.assign(document.createElement('div'), { className: 'pdfViewer' }));
document.body.append(container);

const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });

/** It draws only the pages near the viewport, and releases the others. */
export const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  removePageBorders: true,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
});
linkService.setViewer(viewer);

export function waitForViewerEvent(eventName: string): Promise<void> {
  return new Promise(resolve => eventBus.on(eventName, resolve, { once: true }));
}

/** Resolves when the viewer has laid out the pages. */
export function showDocument(pdfDocument: PDFDocumentProxy): Promise<void> {
  viewer.setDocument(pdfDocument);
  linkService.setDocument(pdfDocument);
  return waitForViewerEvent('pagesinit');
}

/** Puts the corner of `rectangle` a quarter of the way into the viewport. */
export function scrollToPage({ pageNumber, rectangle }: PdfPosition): void {
  viewer.currentPageNumber = Math.min(pageNumber, viewer.pagesCount);
  if (!rectangle) return;
  const page: HTMLElement = viewer.getPageView(viewer.currentPageNumber - 1).div;
  container.scrollTop = page.offsetTop + Math.max(0, rectangle.top * page.clientHeight - container.clientHeight / 4);
  container.scrollLeft = page.offsetLeft + rectangle.left * page.clientWidth - container.clientWidth / 4;
}
