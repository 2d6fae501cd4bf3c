import type { CropCorners } from './cropCorners';

// The calls between the app and the scanner engine in documentEngine/scanner. Images travel as base64.

export interface PreparedPhoto {
  /** An upright JPEG. */
  base64: string;
  aspectRatio: number;
  /** Null when no page was detected. */
  corners: CropCorners | null;
}

/** The longer side of a scanned image, in pixels: about 220 dpi on A4. */
export const MAX_SCAN_DIMENSION = 2600;

export type ScannerEngineMethods = {
  /** Resolves to null for a file that cannot be decoded. */
  preparePhoto(base64: string): Promise<PreparedPhoto | null>;
  /** Corrects the perspective, rotates clockwise and returns a JPEG. */
  cropPhoto(request: { base64: string; corners: CropCorners; quarterTurns: number }): Promise<string>;
  recognizeParagraphs(base64: string): Promise<string[]>;
};
