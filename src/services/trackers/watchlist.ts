import { buildReorderChanges } from '../../domain/records/buildReorderChanges';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { deleteRecord, upsertRecord } from '../../domain/records/recordChanges';
import type { SecurityReference } from '../../domain/trackers/marketTypes';
import { getTrackedId, isSameSecurity, toSecurityReference } from '../../domain/trackers/securities';
import { listTracked } from '../../storage/trackers/trackerRepository';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

/** Adds `security` at the end of the watchlist. One that was removed earlier keeps its notes page. */
export async function trackSecurity({ database, store }: Workspace, security: SecurityReference): Promise<void> {
  const watchlist = await listTracked(database);
  if (watchlist.some(tracked => isSameSecurity(tracked, security))) return;
  const fields = {
    ...toSecurityReference(security),
    addedAt: store.getTimestamp(),
    order: (watchlist.at(-1)?.order ?? 0) + ORDER_STEP,
  };
  await store.commitAction('tracked.add', [
    upsertRecord('tracked', getTrackedId(security), fields, { ...fields, deletedAt: null }),
  ]);
}

export function removeTracked(workspace: Workspace, trackedId: string): Promise<UndoOperation> {
  return commitUndoable(workspace, 'tracked.remove', [deleteRecord('tracked', trackedId)]);
}

/** Moves `trackedId` to the position of `targetId`. Ids, unlike indexes, also hold in a filtered list. */
export async function moveTracked({ database, store }: Workspace, trackedId: string, targetId: string): Promise<void> {
  const watchlist = await listTracked(database);
  const targetIndex = watchlist.findIndex(tracked => tracked.id === targetId);
  if (targetIndex === -1) return;
  await store.commitAction('tracked.move', buildReorderChanges('tracked', watchlist, trackedId, targetIndex));
}
