import { ServerUnreachableError } from '../../api/apiErrors';
import { getMediaPath } from '../../api/mediaApi';
import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { UserFacingError } from '../../domain/errors';
import { getMediaMime, getStoredName } from '../../domain/media/mediaTypes';
import type { Media } from '../../domain/records/recordTypes';
import type { LocalFile } from '../../platform/files';
import { findStoredFile, saveAccessTime, saveStoredFile } from '../../storage/media/mediaFileRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { getAccountTemporaryDirectory } from '../workspace/accountDirectories';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { downloadFile, DownloadStatusError } from './downloadFile';
import { evictCachedFiles, getStoredPath } from './mediaCache';
import { trackTransfer } from './transferProgress';

export class MediaNotUploadedError extends UserFacingError {
  constructor() {
    super('This file isn’t uploaded yet. Open Sheaf on the device that added it.');
  }
}

export class MediaRemovedError extends UserFacingError {
  constructor() {
    super('This file was removed.');
  }
}

const getRunningDownloads = defineWorkspaceService(() => new Map<string, Promise<LocalFile>>());

/** `media` is null while the editor shows a new block whose record is not committed yet. */
function buildLocalFile(workspace: Workspace, media: Media | null, storedName: string): LocalFile {
  const mime = media?.mime ?? getMediaMime({ name: storedName, mime: '' });
  return { path: getStoredPath(workspace, storedName), name: media?.fileName || storedName, mime };
}

async function downloadMedia(workspace: Workspace, mediaId: string): Promise<LocalFile> {
  const { account, database, platform } = workspace;
  const media = await findRecord(database, 'media', mediaId);
  if (!media) throw new MediaNotUploadedError();
  if (media.deletedAt) throw new MediaRemovedError();

  const storedName = getStoredName(media);
  const destinationPath = `${getAccountTemporaryDirectory(workspace)}/downloads/${storedName}`;
  await trackTransfer(workspace, mediaId, onProgress =>
    downloadFile(platform.files, {
      url: account.serverUrl + getMediaPath(mediaId),
      headers: { Authorization: `Bearer ${workspace.sessionToken}` },
      destinationPath,
      maxBytes: MAX_MEDIA_BYTES,
      signal: workspace.closeSignal,
      onProgress,
    }),
  ).catch((error: unknown) => {
    throw error instanceof DownloadStatusError && error.statusCode === 404 ? new MediaNotUploadedError() : error;
  });

  // A captive portal answers 200 with its own page.
  const byteCount = await platform.files.getByteCount(destinationPath);
  if (byteCount !== media.bytes) throw new ServerUnreachableError();

  const file = buildLocalFile(workspace, media, storedName);
  await saveStoredFile(database, { mediaId, storedName, byteCount, uploadState: 'sent' }, platform.getTime());
  await platform.files.moveFile(destinationPath, file.path);
  await evictCachedFiles(workspace);
  return file;
}

/** Returns the file of `mediaId` if it is on this device. */
export async function findLocalMediaFile(workspace: Workspace, mediaId: string): Promise<LocalFile | null> {
  const { database, platform } = workspace;
  const [media, storedFile] = await Promise.all([
    findRecord(database, 'media', mediaId),
    findStoredFile(database, mediaId),
  ]);
  if (!storedFile) return null;
  const file = buildLocalFile(workspace, media, storedFile.storedName);
  if (!(await platform.files.exists(file.path))) return null;
  workspace.runInBackground('Save media access time', () => saveAccessTime(database, mediaId, platform.getTime()));
  return file;
}

/** Returns the file of `mediaId`, downloading it first if needed. Concurrent calls share one download. */
export async function getMediaFile(workspace: Workspace, mediaId: string): Promise<LocalFile> {
  const localFile = await findLocalMediaFile(workspace, mediaId);
  if (localFile) return localFile;

  const downloads = getRunningDownloads(workspace);
  const download = downloads.get(mediaId) ?? downloadMedia(workspace, mediaId).finally(() => downloads.delete(mediaId));
  downloads.set(mediaId, download);
  return download;
}

export async function shareMediaFile(workspace: Workspace, mediaId: string): Promise<void> {
  await workspace.platform.shareSheet.shareFile(await getMediaFile(workspace, mediaId));
}
