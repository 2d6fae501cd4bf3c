import type { Action } from './actionTypes';

/** Returns a key that is equal for actions that edit the same fields of the same block, and null for other actions. */
export function getBlockEditKey({ payload: { mutations } }: Action): string | null {
  const [mutation] = mutations;
  if (mutations.length !== 1 || mutation?.entity !== 'block') return null;
  if (!mutation.changedFields || mutation.record.deletedAt) return null;
  return [mutation.record.id, ...[...mutation.changedFields].sort()].join();
}

/** Merges two consecutive actions that have the same block edit key. Returns null unless `later` builds on `earlier`. */
export function mergeBlockEdits(earlier: Action, later: Action): Action | null {
  const [earlierMutation] = earlier.payload.mutations;
  const [laterMutation] = later.payload.mutations;
  if (!earlierMutation || !laterMutation) return null;

  const changesContent = laterMutation.changedFields?.includes('contentVersion');
  if (changesContent && laterMutation.baseContentVersion !== earlierMutation.record.contentVersion) return null;
  return {
    ...later,
    payload: { mutations: [{ ...laterMutation, baseContentVersion: earlierMutation.baseContentVersion }] },
  };
}
