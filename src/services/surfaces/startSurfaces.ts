import type { Workspace } from '../workspace/Workspace';
import { startLiveStatuses } from './liveStatuses';

export function startSurfaces(workspace: Workspace): void {
  startLiveStatuses(workspace);
  workspace.onErase(() => workspace.platform.notifications.cancelAll());
}
