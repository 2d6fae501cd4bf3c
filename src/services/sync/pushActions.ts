import { ApiError } from '../../api/apiErrors';
import { replayActions } from '../../api/replicationApi';
import { MAX_SYNC_ATTEMPTS } from '../../constants/limits';
import type { Schemas } from '../../domain/records/recordTypes';
import type { QueuedAction } from '../../domain/sync/actionTypes';
import type { ProgressListener, SyncDependencies } from './syncTypes';

/** An error response costs each action an attempt. No response and an expired session cost none. */
async function sendBatch(
  { api, queue }: SyncDependencies,
  actions: QueuedAction[],
): Promise<Schemas['ActionResult'][]> {
  try {
    return await replayActions(api, actions);
  } catch (error) {
    if (error instanceof ApiError && error.status !== 401) {
      await queue.updateDeliveryState(
        actions.map(action => action.counter),
        ({ attempts }) => ({
          attempts: attempts + 1,
          failureMessage: attempts + 1 >= MAX_SYNC_ATTEMPTS ? error.message : null,
        }),
      );
    }
    throw error;
  }
}

/** A schema violation is described for API clients, so the user gets a general message instead. */
function getRejectionMessage(error: Schemas['Error'] | undefined): string {
  return error && error.code !== 'invalid_request'
    ? error.message
    : 'The server didn’t accept this change. Sheaf or its server may need an update.';
}

/** Sends the queue in order until only failed actions remain. */
export async function pushActions(dependencies: SyncDependencies, onProgress: ProgressListener): Promise<void> {
  const { queue, store } = dependencies;
  // Actions committed during the push wait for the next cycle, so continuous typing cannot starve the pull.
  const totalCount = queue.entries.getState().length - queue.getFailedCounters().length;

  for (let sentCount = 0; sentCount < totalCount;) {
    const actions = await queue.readNextBatch();
    if (actions.length === 0) return;
    const results = new Map((await sendBatch(dependencies, actions)).map(result => [result.actionId, result]));

    const appliedCounters: number[] = [];
    const rejectedCounters: number[] = [];
    for (const { id, counter } of actions) {
      (results.get(id)?.status === 'applied' ? appliedCounters : rejectedCounters).push(counter);
    }
    await store.acknowledgeActions(appliedCounters);
    await queue.updateDeliveryState(rejectedCounters, ({ id, attempts }) => ({
      attempts: attempts + 1,
      failureMessage: getRejectionMessage(results.get(id)?.error),
    }));

    sentCount += actions.length;
    if (sentCount < totalCount) onProgress(sentCount / totalCount);
  }
}
