import { useWorkspace } from '../../context/WorkspaceContext';
import { summarizeSync, type QueueCounts, type SyncStatus, type SyncSummary } from '../../domain/sync/summarizeSync';
import type { QueueEntry } from '../../storage/queue/ActionQueue';
import { useObservable } from '../core/useObservable';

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

export function useQueueCounts(): QueueCounts {
  const { queue } = useWorkspace();
  return {
    queuedCount: useObservable(queue.entries, entries => entries.length),
    failedCount: useObservable(queue.entries, () => queue.getFailedCounters().length),
  };
}

export function useSyncSummary(): SyncSummary {
  return summarizeSync(useSyncStatus(), useQueueCounts());
}
