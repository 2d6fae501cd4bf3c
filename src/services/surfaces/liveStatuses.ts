import { isEqual, sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { liveStatusSchema, type LiveStatus } from '../../domain/surfaces/liveStatus';
import { scheduleRefreshes } from '../workspace/scheduleRefreshes';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';

/** The statuses that are showing, the most urgent kind first. */
export const getLiveStatuses = defineWorkspaceService(() => createStore<LiveStatus[]>(() => []));

/** Shows `status` on the lock screen, the widgets and the watch. Null removes the status of `kind`. */
export function setLiveStatus(
  workspace: Workspace,
  kind: LiveStatus['kind'],
  status: Omit<LiveStatus, 'kind'> | null,
): void {
  const store = getLiveStatuses(workspace);
  const otherStatuses = store.getState().filter(other => other.kind !== kind);
  const statuses = sortBy(status ? [...otherStatuses, { ...status, kind }] : otherStatuses, [
    item => liveStatusSchema.shape.kind.options.indexOf(item.kind),
  ]);
  if (!isEqual(statuses, store.getState())) store.setState(statuses, true);
}

export function startLiveStatuses(workspace: Workspace): void {
  const { platform, closeSignal } = workspace;
  const store = getLiveStatuses(workspace);
  const presentStatuses = coalesceRuns(() => platform.presentLiveStatuses(closeSignal.aborted ? [] : store.getState()));

  // iOS starts a Live Activity only in the foreground, so each foreground presents the statuses again.
  const requestRefresh = scheduleRefreshes(workspace, { operation: 'Present live statuses', refresh: presentStatuses });
  workspace.onClose(store.subscribe(requestRefresh));
  workspace.onClose(presentStatuses);
}
