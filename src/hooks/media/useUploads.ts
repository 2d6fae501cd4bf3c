import { useWorkspace } from '../../context/WorkspaceContext';
import { getTransferProgress } from '../../services/media/transferProgress';
import { getUploadQueue } from '../../services/media/UploadQueue';
import type { UploadEntry } from '../../storage/media/mediaFileRepository';
import { useObservable } from '../core/useObservable';

export interface UploadCounts {
  /** Includes the failed uploads. */
  unsentCount: number;
  failedCount: number;
}

export function useUploadEntries(): readonly UploadEntry[] {
  return useObservable(getUploadQueue(useWorkspace()).entries, entries => entries);
}

export function useUploadCounts(): UploadCounts {
  const { entries } = getUploadQueue(useWorkspace());
  return {
    unsentCount: useObservable(entries, list => list.length),
    failedCount: useObservable(entries, list => list.filter(entry => entry.failureMessage !== null).length),
  };
}

export function useUploadEntry(mediaId: string): UploadEntry | undefined {
  return useObservable(getUploadQueue(useWorkspace()).entries, list => list.find(entry => entry.mediaId === mediaId));
}

/** Returns the completed fraction of the file's running upload or download. */
export function useTransferProgress(mediaId: string): number | undefined {
  return useObservable(getTransferProgress(useWorkspace()), fractions => fractions[mediaId]);
}
