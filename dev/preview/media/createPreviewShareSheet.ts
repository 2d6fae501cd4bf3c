import { sanitizeFileName } from '../../../src/domain/media/fileNames';
import type { ShareSheet } from '../../../src/platform/files';
import type { BlobFileStore } from '../../../test/fakes/media/createBlobFileStore';

function downloadBlob(fileName: string, blob: Blob): void {
  const attributes = { href: URL.createObjectURL(blob), download: sanitizeFileName(fileName) };
  Object.assign(document.createElement('a'), attributes).click();
}

/** A browser download stands in for the share sheet. */
export function createPreviewShareSheet(files: BlobFileStore): ShareSheet {
  return {
    shareText: async ({ title, text }) => downloadBlob(`${title}.txt`, new Blob([text])),
    shareFile: async ({ path, name }) => downloadBlob(name, await files.readBlob(path)),
  };
}
