import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { groupParagraphs, type TextLine } from '../../src/domain/documents/paragraphs';
import { PDF_THUMBNAIL_ASPECT_RATIO } from '../../src/domain/documents/pdfProtocol';
import { MAX_SCAN_DIMENSION } from '../../src/domain/documents/scannerProtocol';
import { convertToJpeg, createCanvasContext } from '../canvases';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

const THUMBNAIL_WIDTH = 960;

/** `getTextContent` iterates a stream with `for await`, which WKWebView does not support. */
async function readTextItems(page: PDFPageProxy): Promise<TextContent['items']> {
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  const items: TextContent['items'] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) items.push(...chunk.value.items);
  return items;
}

export async function readParagraphs(page: PDFPageProxy): Promise<string[]> {
  let line: TextLine = { text: '', baseline: 0, fontSize: 0 };
  const lines = [line];
  for (const item of await readTextItems(page)) {
    if (!('str' in item)) continue;
    line.text += item.str;
    // The largest run positions the line, so that a superscript does not.
    if (item.height > line.fontSize) Object.assign(line, { baseline: item.transform[5], fontSize: item.height });
    if (item.hasEOL) {
      line = { text: '', baseline: 0, fontSize: 0 };
      lines.push(line);
    }
  }
  return groupParagraphs(lines.filter(({ text }) => text.trim() !== ''));
}

/** Returns a JPEG of `page`, cut off below `imageHeight` if that is given. */
async function renderJpeg(page: PDFPageProxy, scale: number, imageHeight?: number): Promise<string> {
  const viewport = page.getViewport({ scale });
  const { canvas } = createCanvasContext(viewport.width, imageHeight ?? viewport.height);
  // The print intent does not wait for animation frames, which stop while the view is covered.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  return convertToJpeg(canvas);
}

export function renderPageImage(page: PDFPageProxy): Promise<string> {
  const { width, height } = page.getViewport({ scale: 1 });
  return renderJpeg(page, MAX_SCAN_DIMENSION / Math.max(width, height));
}

export function renderThumbnail(page: PDFPageProxy): Promise<string> {
  const { width } = page.getViewport({ scale: 1 });
  return renderJpeg(page, THUMBNAIL_WIDTH / width, THUMBNAIL_WIDTH / PDF_THUMBNAIL_ASPECT_RATIO);
}
