import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { FileTooLargeError } from '../../domain/media/fileSizes';
import type { MediaKind } from '../../domain/media/mediaTypes';
import type { CaptureKind, FilePickers, PickedFile } from '../../platform/files';
import type { Workspace } from '../workspace/Workspace';

export type PickRequest = { source: 'library' | 'camera'; kind: CaptureKind } | { source: 'files'; kind: MediaKind };

function openPicker(pickers: FilePickers, { source, kind }: PickRequest): Promise<PickedFile[]> {
  switch (source) {
    case 'library':
      return pickers.pickFromLibrary({ kind, allowsMultiple: true });
    case 'camera':
      return pickers.captureWithCamera(kind);
    case 'files':
      return pickers.pickDocuments({ types: [kind], allowsMultiple: true, maxBytes: MAX_MEDIA_BYTES });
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
