import dayjs from 'dayjs';
import { isEqual, sortBy } from 'es-toolkit';
import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { getPageTitle } from '../../domain/pages/pageText';
import { buildAppUrl } from '../../domain/surfaces/appLinks';
import { getTodoTitle } from '../../domain/surfaces/widgetSnapshot';
import type { LocalNotification } from '../../platform/surfacesPlatform';
import { listDueTodos } from '../../storage/pages/blockRepository';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { getNotificationSettings } from './notificationSettings';

type Reminder = LocalNotification & { timeMs: number };

const ID_PREFIX = 'todo-';
/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 50;

async function listReminders(workspace: Workspace): Promise<Reminder[]> {
  const { database, platform, storageKey } = workspace;
  const { remindsOfTodos, reminderTime } = await getNotificationSettings(workspace).read();
  if (!remindsOfTodos || (await platform.permissions.check('notifications')) !== 'granted') return [];

  const now = dayjs(platform.getTime());
  const todos = await listDueTodos(database, formatCalendarDay(now.add(1, 'year')), now.toISOString());
  const upcomingTodos = todos
    .map(todo => ({ todo, timeMs: dayjs(`${todo.dueDate}T${reminderTime}`).valueOf() }))
    .filter(({ todo, timeMs }) => !todo.checked && now.isBefore(timeMs));

  return sortBy(upcomingTodos, ['timeMs'])
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ todo, timeMs }) => ({
      id: ID_PREFIX + todo.id,
      title: getTodoTitle(todo),
      body: `Due today · ${getPageTitle({ title: todo.pageTitle })}`,
      url: buildAppUrl({ type: 'page', pageId: todo.pageId, blockId: todo.id }),
      todo: { storageKey, blockId: todo.id },
      timeMs,
    }));
}

const getReminderScheduler = defineWorkspaceService(workspace => {
  const { notifications } = workspace.platform;
  let scheduledReminders = new Map<string, Reminder>();

  return coalesceRuns(async () => {
    const reminders = new Map((await listReminders(workspace)).map(reminder => [reminder.id, reminder]));
    const scheduledIds = await notifications.listScheduledIds();
    for (const id of scheduledIds) {
      if (id.startsWith(ID_PREFIX) && !reminders.has(id)) await notifications.cancel(id);
    }
    for (const [id, reminder] of reminders) {
      const isCurrent = scheduledIds.includes(id) && isEqual(reminder, scheduledReminders.get(id));
      if (!isCurrent) await notifications.schedule(reminder, reminder.timeMs);
    }
    scheduledReminders = reminders;
  });
});

/** Makes the system's scheduled reminders match the open todos that are due next. */
export function scheduleTodoReminders(workspace: Workspace): Promise<void> {
  return getReminderScheduler(workspace)();
}
