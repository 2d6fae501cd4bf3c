import { toBase64 } from '@exodus/bytes/base64.js';
import type { PdfHostMethods } from '../../domain/documents/pdfProtocol';
import type { FileStore } from '../../platform/files';
import { ENGINE_ASSET_DIRECTORY } from './EngineConnection';

/** Returns the host methods through which the PDF engine reads its assets and the file at `getPath()`. */
export function createPdfFileMethods(
  files: FileStore,
  getPath: () => string,
): Pick<PdfHostMethods, 'readDocument' | 'readAsset'> {
  return {
    readDocument: range => files.readBase64(getPath(), range),
    readAsset: async assetPath => toBase64(await files.readAssetBytes(`${ENGINE_ASSET_DIRECTORY}/${assetPath}`)),
  };
}
