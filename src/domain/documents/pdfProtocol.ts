import type { Highlight } from '../records/recordTypes';

// The calls between the app and the PDF engine in documentEngine/pdf. Binary data travels as base64.

/** The most that one `readDocument` call returns. */
export const PDF_CHUNK_BYTES = 1024 * 1024;

export type PageRectangle = Highlight['rectangles'][number];

/** The part of a text selection that lies on one page. */
export type PageSelection = Pick<Highlight, 'pageNumber' | 'text' | 'rectangles'>;

export interface PdfPosition {
  pageNumber: number;
  rectangle?: PageRectangle;
}

export type PdfOpenResult = { status: 'opened'; pageCount: number } | { status: 'encrypted' | 'damaged' };

export type PdfEngineMethods = {
  /** Resolves once page `pageNumber` is on screen. */
  openDocument(request: { byteCount: number; pageNumber: number; password?: string }): Promise<PdfOpenResult>;
  scrollToPage(position: PdfPosition): void;
  zoomBy(scaleFactor: number): void;
  setBackgroundColor(color: string): void;
  setHighlights(highlights: Highlight[]): void;
  clearSelection(): void;
  /** Returns no paragraphs for a page that has only images. */
  readParagraphs(pageNumber: number): Promise<string[]>;
  /** Returns a JPEG at a resolution that suits OCR. */
  renderPageImage(pageNumber: number): Promise<string>;
};

export type PdfHostMethods = {
  reportPageNumber(pageNumber: number): void;
  reportSelection(selection: PageSelection[]): void;
  reportHighlightPress(highlightId: string): void;
  readDocument(range: { offset: number; length: number }): Promise<string>;
  /** `assetPath` is relative to assets/documentEngine. */
  readAsset(assetPath: string): Promise<string>;
  openLink(url: string): Promise<void>;
};
