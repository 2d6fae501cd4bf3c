import { useWorkspace } from '../../context/WorkspaceContext';
import { summarizeSync, type QueueCounts, type SyncStatus, type SyncSummary } from '../../domain/sync/summarizeSync';
import type { QueueEntry } from '../../storage/queue/ActionQueue';
import { useObservable } from '../core/useObservable';
import { useUploadCounts } from '../media/useUploads';

export function useSyncStatus(): SyncStatus {
  return useObservable(useWorkspace().sync.status, status => status);
}

/** True while a device that is online has not yet received the account's records. */
export function useIsAwaitingFirstPull(): boolean {
  return useObservable(useWorkspace().sync.status, ({ hasPulled, phase }) => !hasPulled && phase === 'pulling');
}

export function useQueueEntries(): readonly QueueEntry[] {
  return useObservable(useWorkspace().queue.entries, entries => entries);
}

/** Counts queued actions and file uploads together. */
export function useQueueCounts(): QueueCounts {
  const { queue } = useWorkspace();
  const uploads = useUploadCounts();
  return {
    queuedCount: useObservable(queue.entries, entries => entries.length) + uploads.unsentCount,
    failedCount: useObservable(queue.entries, () => queue.getFailedCounters().length) + uploads.failedCount,
  };
}

export function useSyncSummary(): SyncSummary {
  return summarizeSync(useSyncStatus(), useQueueCounts());
}
