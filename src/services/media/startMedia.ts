import { getSharedCopyDirectory } from '../../platform/files';
import { getAccountDirectory, getAccountTemporaryDirectory } from '../workspace/accountDirectories';
import { subscribeToAvailability } from '../workspace/availability';
import type { Workspace } from '../workspace/Workspace';
import { deleteOrphanedFiles } from './mediaCache';
import { getUploadQueue } from './UploadQueue';

/** Sends files at start-up, when a media record changes, on reconnection and on foregrounding. */
function startAutomaticUploads(workspace: Workspace): void {
  const { platform, store } = workspace;
  const uploadQueue = getUploadQueue(workspace);
  const retryUploads = (): void => workspace.runInBackground('Retry uploads', () => uploadQueue.retryUploads());

  const unsubscribeCallbacks = [
    subscribeToAvailability(platform, isGained => {
      if (isGained) retryUploads();
    }),
    store.subscribe(({ records, hasErasedRecords }) => {
      if (hasErasedRecords || records.some(({ entity }) => entity === 'media'))
        workspace.runInBackground('Upload media', () => uploadQueue.requestPass());
    }),
  ];
  unsubscribeCallbacks.forEach(workspace.onClose);
  retryUploads();
}

/** Deletes the files of purged records at the end of a sync cycle, when the replica is known to be complete. */
function startOrphanSweeps(workspace: Workspace): void {
  let mayHaveOrphans = true;
  workspace.onClose(
    workspace.store.subscribe(({ hasErasedRecords }) => {
      mayHaveOrphans ||= hasErasedRecords;
    }),
  );
  workspace.onClose(
    workspace.sync.status.subscribe(({ phase }, previous) => {
      if (!mayHaveOrphans || phase !== 'idle' || previous.phase === 'idle') return;
      mayHaveOrphans = false;
      workspace.runInBackground('Delete orphaned media', () => deleteOrphanedFiles(workspace));
    }),
  );
}

export function startMedia(workspace: Workspace): void {
  const { files } = workspace.platform;
  startAutomaticUploads(workspace);
  startOrphanSweeps(workspace);
  workspace.onErase(() => files.deletePath(getAccountDirectory(workspace)));
  workspace.onErase(() => files.deletePath(getAccountTemporaryDirectory(workspace)));
  workspace.onErase(() => files.deletePath(getSharedCopyDirectory(files)));
}
