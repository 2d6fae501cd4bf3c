import { mapValues } from 'es-toolkit';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { getHighlightColor } from '../../src/constants/highlightColors';
import type { Highlight } from '../../src/domain/records/recordTypes';

function createMarks({ id, color, rectangles }: Highlight): HTMLElement[] {
  return rectangles.map(rectangle => {
    const mark = document.createElement('div');
    mark.dataset.highlightId = id;
    mark.style.backgroundColor = getHighlightColor(color).fill;
    Object.assign(
      mark.style,
      mapValues(rectangle, fraction => `${fraction * 100}%`),
    );
    return mark;
  });
}

/** Draws highlights over the pages that pdf.js has rendered. */
export class HighlightLayers {
  private highlights: Highlight[] = [];

  constructor(private readonly viewer: PDFViewer) {
    // pdf.js removes foreign elements from a page each time it renders the page again.
    viewer.eventBus.on('pagerender', ({ source }: { source: { div: HTMLElement } }) => this.drawLayer(source.div));
  }

  setHighlights(highlights: Highlight[]): void {
    this.highlights = highlights;
    for (const page of this.viewer.container.querySelectorAll<HTMLElement>('.page:not(:empty)')) this.drawLayer(page);
  }

  /** The marks take no pointer events, so that the text under them stays selectable. */
  findHighlightIdAt(x: number, y: number): string | undefined {
    const marks = [...this.viewer.container.querySelectorAll<HTMLElement>('[data-highlight-id]')];
    const pressedMark = marks.findLast(mark => {
      const { left, right, top, bottom } = mark.getBoundingClientRect();
      return x >= left && x <= right && y >= top && y <= bottom;
    });
    return pressedMark?.dataset.highlightId;
  }

  private drawLayer(page: HTMLElement): void {
    const pageHighlights = this.highlights.filter(({ pageNumber }) => pageNumber === Number(page.dataset.pageNumber));
    const layer = Object.assign(document.createElement('div'), { className: 'highlightLayer' });
    layer.append(...pageHighlights.flatMap(createMarks));
    page.querySelector('.highlightLayer')?.remove();
    page.append(layer);
  }
}
