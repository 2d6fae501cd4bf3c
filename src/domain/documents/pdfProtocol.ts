import type { Highlight } from '../records/recordTypes';

// The calls between the app and the PDF engine in documentEngine/pdf. Binary data travels as base64.

/** The most that one `readDocument` call returns. */
export const PDF_CHUNK_BYTES = 1024 * 1024;

export const PDF_THUMBNAIL_ASPECT_RATIO = 16 / 9;

export type PageRectangle = Highlight['rectangles'][number];

/** The part of a text selection that lies on one page. */
export type PageSelection = Pick<Highlight, 'pageNumber' | 'text' | 'rectangles'>;

export interface PdfPosition {
  pageNumber: number;
  rectangle?: PageRectangle;
}

export type PdfOpenResult = { status: 'opened'; pageCount: number } | { status: 'encrypted' | 'damaged' };

export type PdfEngineMethods = {
  /** Loads the PDF without showing it, for a hidden view. */
  loadDocument(request: { byteCount: number; password?: string }): Promise<PdfOpenResult>;
  /** Resolves once page `pageNumber` is on screen. */
  openDocument(request: { byteCount: number; pageNumber: number; password?: string }): Promise<PdfOpenResult>;
  scrollToPage(position: PdfPosition): void;
  zoomBy(scaleFactor: number): void;
  setBackgroundColor(color: string): void;
  setHighlights(highlights: Highlight[]): void;
  clearSelection(): void;
  /** Returns no paragraphs for a page that has only images or is damaged. */
  readParagraphs(pageNumber: number): Promise<string[]>;
  /** Returns a JPEG at a resolution that suits OCR. */
  renderPageImage(pageNumber: number): Promise<string>;
  /** Returns a JPEG of the top of the first page. */
  renderThumbnail(): Promise<string>;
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
