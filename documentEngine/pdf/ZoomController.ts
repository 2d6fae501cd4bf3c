import { clamp } from 'es-toolkit';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 6;
/** Until then pdf.js only stretches the pages that it has drawn. */
const REDRAW_DELAY_MS = 250;

function measurePinch({ touches }: TouchEvent): { distance: number; center: [number, number] } | null {
  const [first, second] = touches;
  if (!first || !second) return null;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    center: [(first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2],
  };
}

/** Zooms by redrawing the pages. The WebView's own zoom would only magnify their pixels. */
export class ZoomController {
  private pageWidthScale = 1;
  private scalePerPinchPixel = 0;

  constructor(private readonly viewer: PDFViewer) {
    const { container } = viewer;
    container.addEventListener('touchstart', event => this.startPinch(event), { passive: true });
    container.addEventListener('touchmove', event => this.continuePinch(event), { passive: false });

    let fittedWidth = container.clientWidth;
    window.addEventListener('resize', () => {
      if (viewer.pagesCount > 0 && container.clientWidth > 0 && container.clientWidth !== fittedWidth)
        this.fitPageWidth();
      fittedWidth = container.clientWidth || fittedWidth;
    });
  }

  fitPageWidth(): void {
    this.viewer.currentScaleValue = 'page-width';
    this.pageWidthScale = this.viewer.currentScale;
  }

  /** Zooms around the top left, which keeps the start of each line in view. */
  zoomBy(scaleFactor: number): void {
    this.setScale(this.viewer.currentScale * scaleFactor, [0, 0]);
  }

  private setScale(scale: number, origin: [number, number]): void {
    const allowedScale = clamp(scale, this.pageWidthScale * MIN_ZOOM, this.pageWidthScale * MAX_ZOOM);
    this.viewer.updateScale({
      scaleFactor: allowedScale / this.viewer.currentScale,
      origin,
      drawingDelay: REDRAW_DELAY_MS,
    });
  }

  private startPinch(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (pinch) this.scalePerPinchPixel = this.viewer.currentScale / pinch.distance;
  }

  private continuePinch(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (!pinch) return;
    event.preventDefault();
    this.setScale(this.scalePerPinchPixel * pinch.distance, pinch.center);
  }
}
