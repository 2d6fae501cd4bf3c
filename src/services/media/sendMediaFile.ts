import { isMediaOnServer, uploadMedia } from '../../api/mediaApi';
import { UserFacingError } from '../../domain/errors';
import { updateRecord } from '../../domain/records/recordChanges';
import type { UploadEntry } from '../../storage/media/mediaFileRepository';
import type { Workspace } from '../workspace/Workspace';
import { getStoredPath } from './mediaCache';
import { trackTransfer } from './transferProgress';

/** Resolves once the server holds the file of `entry`. */
export async function sendMediaFile(workspace: Workspace, entry: UploadEntry): Promise<void> {
  const { api, closeSignal, platform, store } = workspace;
  const { mediaId, storedName, kind, mime } = entry;
  if (entry.uploadState === 'unverified' && (await isMediaOnServer(api, mediaId))) return;

  // React Native reports a missing file as a network error, which would be retried without end.
  const path = getStoredPath(workspace, storedName);
  if (!(await platform.files.exists(path))) throw new UserFacingError('This file is no longer on this device.');

  const form = new FormData();
  form.append('id', mediaId);
  form.append('kind', kind);
  await platform.files.appendToForm(form, 'file', { path, name: storedName, mime });
  const storageKey = await trackTransfer(workspace, mediaId, onProgress =>
    uploadMedia(api, form, { signal: closeSignal, onProgress }),
  );
  // This change tells the account's other devices that the file can be downloaded.
  await store.commitAction('media.upload', [updateRecord('media', mediaId, { storageKey })]);
}
