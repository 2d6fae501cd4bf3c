import type { EntityRecord } from '../../domain/records/recordTypes';
import { getCalendarSync } from '../calendar/CalendarSync';
import { scheduleRefreshes } from '../workspace/scheduleRefreshes';
import type { Workspace } from '../workspace/Workspace';
import { startFocusTimer } from './focusTimerService';
import { getInboundProcessor } from './InboundProcessor';
import { getLiveStatuses, startLiveStatuses } from './liveStatuses';
import { getNotificationSettings } from './notificationSettings';
import { publishSnapshot } from './publishSnapshot';
import { startJobStatus } from './startJobStatus';
import { scheduleTodoReminders } from './todoReminders';

const TODO_DEBOUNCE_MS = 1000;

function canAffectTodos(change: EntityRecord): boolean {
  if (change.entity === 'block') return change.record.type === 'todo' || change.record.dueDate !== null;
  return change.entity === 'page';
}

function startTodoSurfaces(workspace: Workspace): void {
  const { platform } = workspace;
  const publish = (): Promise<void> => publishSnapshot(workspace);
  const requestRefresh = scheduleRefreshes(workspace, {
    operation: 'Refresh widgets and reminders',
    refresh: () => Promise.all([publish(), scheduleTodoReminders(workspace)]),
    isAffectedBy: canAffectTodos,
    debounceMs: TODO_DEBOUNCE_MS,
  });
  workspace.onClose(getNotificationSettings(workspace).subscribe(requestRefresh));
  // A block that stopped being a todo passes `canAffectTodos` unnoticed, so leaving the app also refreshes.
  workspace.onClose(platform.lifecycle.subscribe(({ isForeground }) => !isForeground && requestRefresh()));
  workspace.onClose(getLiveStatuses(workspace).subscribe(() => workspace.runInBackground('Publish snapshot', publish)));

  // An expired session keeps its snapshot, so that events made before the next sign-in still name their account.
  workspace.onClose(publish);
  workspace.onErase(() => platform.publishSnapshot(null));
  workspace.onErase(() => platform.notifications.cancelAll());
}

export function startSurfaces(workspace: Workspace): void {
  getInboundProcessor(workspace).start();
  startFocusTimer(workspace);
  startJobStatus(workspace);
  startLiveStatuses(workspace);
  startTodoSurfaces(workspace);
  getCalendarSync(workspace).start();
}
