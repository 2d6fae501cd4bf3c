import { scheduleRefreshes } from '../workspace/scheduleRefreshes';
import type { Workspace } from '../workspace/Workspace';
import { getRunMonitor } from './RunMonitor';

export function startWriting(workspace: Workspace): void {
  scheduleRefreshes(workspace, {
    operation: 'Monitor writing and research runs',
    refresh: getRunMonitor(workspace).refresh,
    isAffectedBy: ({ entity }) => entity === 'job',
  });
  workspace.onClose(() => workspace.platform.overnightTask.cancel());
}
