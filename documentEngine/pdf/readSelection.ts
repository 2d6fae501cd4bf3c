import { clamp } from 'es-toolkit';
import { normalizeUnicode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { mergeLineRectangles } from '../../src/domain/documents/mergeLineRectangles';
import { unwrapLines } from '../../src/domain/documents/paragraphs';
import type { PageRectangle, PageSelection } from '../../src/domain/documents/pdfProtocol';

function convertToPageFractions(rectangle: DOMRect, page: DOMRect): PageRectangle {
  return {
    left: clamp((rectangle.left - page.left) / page.width, 0, 1),
    top: clamp((rectangle.top - page.top) / page.height, 0, 1),
    width: rectangle.width / page.width,
    height: rectangle.height / page.height,
  };
}

function clipRangeToNode(range: Range, node: Text): Range {
  const clippedRange = new Range();
  clippedRange.setStart(node, node === range.startContainer ? range.startOffset : 0);
  clippedRange.setEnd(node, node === range.endContainer ? range.endOffset : node.length);
  return clippedRange;
}

/** Measures each text node, because the rectangles of the whole range include those of page-sized elements. */
function readPageSelection(range: Range, page: HTMLElement): PageSelection[] {
  const textLayer = page.querySelector('.textLayer');
  if (!textLayer || !range.intersectsNode(textLayer)) return [];

  const pageBounds = page.getBoundingClientRect();
  const rectangles: PageRectangle[] = [];
  let wrappedText = '';
  const walker = document.createTreeWalker(textLayer);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!range.intersectsNode(node)) continue;
    if (node instanceof HTMLBRElement) wrappedText += '\n';
    if (!(node instanceof Text)) continue;
    const nodeRange = clipRangeToNode(range, node);
    wrappedText += nodeRange.toString();
    if (nodeRange.toString().trim() !== '')
      rectangles.push(convertToPageFractions(nodeRange.getBoundingClientRect(), pageBounds));
  }

  const text = unwrapLines(normalizeUnicode(wrappedText));
  const pageNumber = Number(page.dataset.pageNumber);
  return text === '' ? [] : [{ pageNumber, text, rectangles: mergeLineRectangles(rectangles) }];
}

export function readSelection(): PageSelection[] {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return [];
  const pages = [...document.querySelectorAll<HTMLElement>('.page')];
  return pages.flatMap(page => readPageSelection(selection.getRangeAt(0), page));
}
