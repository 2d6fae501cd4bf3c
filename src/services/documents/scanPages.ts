import { compact } from 'es-toolkit';
import { throwIfAborted } from '../../domain/async/abortSignals';
import { WHOLE_PHOTO_CORNERS } from '../../domain/documents/cropCorners';
import type { RpcPeer } from '../../domain/documents/RpcPeer';
import type { ScannerEngineMethods } from '../../domain/documents/scannerProtocol';
import { UserFacingError } from '../../domain/errors';
import { assertFileSize } from '../../domain/media/fileSizes';
import { createId } from '../../domain/records/recordIds';
import type { PickedFile } from '../../platform/files';
import type { Workspace } from '../workspace/Workspace';
import { getScanDraftStore, type ScanPage } from './ScanDraftStore';
import type { TaskContext } from './TaskContext';

export type ScannerEngine = Pick<RpcPeer<ScannerEngineMethods>, 'call'>;

const MAX_SCAN_PAGES = 50;
/** A photo reaches the WebView as one message. */
const MAX_PHOTO_BYTES = 30 * 1024 * 1024;
const NO_TEXT = { text: null, cleanedText: null, usesCleanedText: false, isTextEdited: false };

/** Each image gets a new name, because `Image` caches by URI. */
async function saveImage(workspace: Workspace, base64: string): Promise<string> {
  const fileName = `${createId()}.jpg`;
  await workspace.platform.files.writeBase64(getScanDraftStore(workspace).getImagePath(fileName), base64);
  return fileName;
}

async function deleteImages(workspace: Workspace, fileNames: (string | null)[]): Promise<void> {
  for (const fileName of compact(fileNames))
    await workspace.platform.files.deletePath(getScanDraftStore(workspace).getImagePath(fileName));
}

/** Appends a page for each photo, with the detected corners for the user to confirm. */
export async function addScanPhotos(
  workspace: Workspace,
  engine: ScannerEngine,
  photos: readonly PickedFile[],
  { signal, onProgress }: TaskContext,
): Promise<void> {
  const { files } = workspace.platform;
  const draftStore = getScanDraftStore(workspace);
  if ((await draftStore.readDraft()).pages.length + photos.length > MAX_SCAN_PAGES)
    throw new UserFacingError(`A scan can have up to ${MAX_SCAN_PAGES} pages.`);

  for (const [index, { path, name, byteCount }] of photos.entries()) {
    onProgress({ pageNumber: index + 1, pageCount: photos.length });
    assertFileSize(byteCount, MAX_PHOTO_BYTES);
    const base64 = await files.readBase64(path);
    throwIfAborted(signal);
    const photo = await engine.call('preparePhoto', base64);
    if (!photo) throw new UserFacingError(`“${name}” isn’t an image that this device can read.`);

    const page: ScanPage = {
      id: createId(),
      photoName: await saveImage(workspace, photo.base64),
      croppedName: null,
      photoAspectRatio: photo.aspectRatio,
      corners: photo.corners ?? WHOLE_PHOTO_CORNERS,
      quarterTurns: 0,
      ...NO_TEXT,
    };
    await draftStore.updatePages(pages => [...pages, page]);
    await files.deletePath(path);
  }
}

/** Makes the page's image from its photo, `page.corners` and `page.quarterTurns`. */
export async function cropScanPage(workspace: Workspace, engine: ScannerEngine, page: ScanPage): Promise<void> {
  const draftStore = getScanDraftStore(workspace);
  const { corners, quarterTurns } = page;
  const base64 = await workspace.platform.files.readBase64(draftStore.getImagePath(page.photoName));
  const croppedName = await saveImage(workspace, await engine.call('cropPhoto', { base64, corners, quarterTurns }));
  await draftStore.updatePage(page.id, { corners, quarterTurns, croppedName, ...(!page.isTextEdited && NO_TEXT) });
  await deleteImages(workspace, [page.croppedName]);
}

export async function removeScanPage(workspace: Workspace, page: ScanPage): Promise<void> {
  await getScanDraftStore(workspace).updatePages(pages => pages.filter(({ id }) => id !== page.id));
  await deleteImages(workspace, [page.photoName, page.croppedName]);
}

export function moveScanPage(workspace: Workspace, page: ScanPage, targetIndex: number): Promise<void> {
  return getScanDraftStore(workspace).updatePages(pages => {
    const otherPages = pages.filter(({ id }) => id !== page.id);
    return [...otherPages.slice(0, targetIndex), page, ...otherPages.slice(targetIndex)];
  });
}
