import dayjs from 'dayjs';
import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { buildSnapshotTodos, type WidgetSnapshot } from '../../domain/surfaces/widgetSnapshot';
import { listTodosForDay } from '../pages/todos';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { getLiveStatuses } from './liveStatuses';
import { getNotificationSettings } from './notificationSettings';

/** Widgets stay correct for this long without the app being opened. */
const LOOKAHEAD_DAYS = 14;

async function buildSnapshot(workspace: Workspace): Promise<WidgetSnapshot> {
  const today = formatCalendarDay(workspace.platform.getTime());
  const lastDay = formatCalendarDay(dayjs(today).add(LOOKAHEAD_DAYS, 'day'));
  const currentTodos = await listTodosForDay(workspace, today);
  const upcomingTodos = (await listTodosForDay(workspace, lastDay)).filter(({ dueDate }) => dueDate && dueDate > today);
  return {
    storageKey: workspace.storageKey,
    todos: buildSnapshotTodos([...currentTodos, ...upcomingTodos], today),
    showsQuickActions: (await getNotificationSettings(workspace).read()).showsQuickActions,
    statuses: workspace.closeSignal.aborted ? [] : getLiveStatuses(workspace).getState(),
  };
}

const getPublisher = defineWorkspaceService(workspace =>
  coalesceRuns(async () => workspace.platform.publishSnapshot(await buildSnapshot(workspace))),
);

/** Sends the current todos and live statuses to the widgets and the watch. */
export function publishSnapshot(workspace: Workspace): Promise<void> {
  return getPublisher(workspace)();
}
