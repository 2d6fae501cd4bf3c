// The viewer module reads a global that the core module sets, so the core is imported first.
import { AnnotationEditorType, AnnotationMode, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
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

/** Puts the point at fraction `top` of the page a quarter of the way down the viewport. */
export function scrollToPage({ pageNumber, top }: { pageNumber: number; top?: number }): void {
  viewer.currentPageNumber = Math.min(pageNumber, viewer.pagesCount);
  if (top === undefined) return;
  const page: HTMLElement = viewer.getPageView(viewer.currentPageNumber - 1).div;
  container.scrollTop = page.offsetTop + Math.max(0, top * page.clientHeight - container.clientHeight / 4);
}
