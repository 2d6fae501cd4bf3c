import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { FileTooLargeError } from '../../domain/media/fileSizes';
import type { MediaKind } from '../../domain/media/mediaTypes';
import type { CaptureOptions, FilePickers, PickedFile } from '../../platform/files';
import type { Workspace } from '../workspace/Workspace';

export type PickRequest = (CaptureOptions & { source: 'library' | 'camera' }) | { source: 'files'; kind: MediaKind };

function openPicker(pickers: FilePickers, request: PickRequest): Promise<PickedFile[]> {
  switch (request.source) {
    case 'library':
      return pickers.pickFromLibrary({ ...request, allowsMultiple: true });
    case 'camera':
      return pickers.captureWithCamera(request);
    case 'files':
      return pickers.pickDocuments({ types: [request.kind], allowsMultiple: true, maxBytes: MAX_MEDIA_BYTES });
  }
}

/** Returns the picked files, which are none when the user cancels. A file over the limit refuses the selection. */
export async function pickMedia({ platform }: Workspace, request: PickRequest): Promise<PickedFile[] | 'cameraDenied'> {
  if (request.source === 'camera' && (await platform.permissions.request('camera')) === 'denied') return 'cameraDenied';

  const pickedFiles = await openPicker(platform.pickers, request);
  if (pickedFiles.every(file => file.byteCount <= MAX_MEDIA_BYTES)) return pickedFiles;
  await Promise.all(pickedFiles.map(file => platform.files.deletePath(file.path)));
  throw new FileTooLargeError(MAX_MEDIA_BYTES);
}
