import { sanitizeFileName } from '../../../src/domain/media/fileNames';
import { createId } from '../../../src/domain/records/recordIds';
import type { PickedFile } from '../../../src/platform/files';
import type { BlobFileStore } from './createBlobFileStore';

/** Writes `blob` to temporary storage, as a system picker does. */
export async function storePickedBlob(files: BlobFileStore, name: string, blob: Blob): Promise<PickedFile> {
  const path = `${files.temporaryDirectory}/picked/${createId()}/${sanitizeFileName(name)}`;
  await files.writeBlob(path, blob);
  return { path, name, mime: blob.type || 'application/octet-stream', byteCount: blob.size };
}
