import { hasErrorCode } from '../../api/apiErrors';
import { fetchChanges, type ChangeFeed } from '../../api/replicationApi';
import type { PulledPage } from '../../storage/RecordStore';
import type { ProgressListener, SyncDependencies } from './syncTypes';

type FeedPage = ChangeFeed & PulledPage;

async function fetchPage({ api, platform }: SyncDependencies, cursor: string | null): Promise<FeedPage> {
  const feed = await fetchChanges(api, cursor);
  return { ...feed, clockOffsetMs: Date.parse(feed.serverTime) - platform.getTime() };
}

async function pullFromCursor(dependencies: SyncDependencies, onProgress: ProgressListener): Promise<void> {
  const { store } = dependencies;
  let page = await fetchPage(dependencies, store.getCursor());
  let pulledCount = 0;

  while (page.hasMore) {
    pulledCount += page.changes.length;
    onProgress(pulledCount / (pulledCount + page.remainingCount));
    // The next page downloads while this one is stored.
    [page] = await Promise.all([fetchPage(dependencies, page.cursor), store.applyPulledPage(page)]);
  }
  await store.applyPulledPage(page);
}

/** Stores the change feed up to its end. When the server no longer knows the cursor, it queues all records again first. */
export async function pullChanges(dependencies: SyncDependencies, onProgress: ProgressListener): Promise<void> {
  try {
    await pullFromCursor(dependencies, onProgress);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_unknown')) throw error;
    await dependencies.store.requeueAllRecords();
    await pullFromCursor(dependencies, onProgress);
  }
}
