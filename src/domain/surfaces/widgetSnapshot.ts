import dayjs from 'dayjs';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { getBlockPlainText } from '../blocks/blockText';
import { formatCalendarDay } from '../dates/formatDates';
import type { Block } from '../records/recordTypes';
import { truncateToLine } from '../text/truncateToLine';
import { buildAppUrl } from './appLinks';
import { liveStatusSchema, type LiveStatus } from './liveStatus';

const snapshotTodoSchema = z.object({
  id: z.string(),
  text: z.string(),
  url: z.string(),
  isChecked: z.boolean(),
  /** The todo is listed from `firstDay` through `lastDay`, so that widgets change day without the app. */
  firstDay: z.string(),
  lastDay: z.string().nullable(),
});

export const widgetSnapshotSchema = z.object({
  /** Identifies the account in each inbound event made from this snapshot. */
  storageKey: z.string(),
  todos: z.array(snapshotTodoSchema),
  statuses: z.array(liveStatusSchema),
  showsQuickActions: z.boolean(),
});

export type SnapshotTodo = z.infer<typeof snapshotTodoSchema>;

/** All that the widgets and the watch know of the account. WidgetSnapshot.swift reads this format. */
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

/** These two limits keep a snapshot within one watch transfer of 65 KB. */
const MAX_TODO_COUNT = 80;
const MAX_TITLE_LENGTH = 120;

/** Returns a todo's text on one line, without markup. */
export function getTodoTitle(todo: Block): string {
  return truncateToLine(getBlockPlainText(todo), MAX_TITLE_LENGTH) || 'Untitled todo';
}

/** `todos` have due dates. When there are too many, those of `today` are kept, the open ones first. */
export function buildSnapshotTodos(todos: readonly Block[], today: string): SnapshotTodo[] {
  const getFirstDay = ({ dueDate }: Block): string => (dueDate && dueDate > today ? dueDate : today);
  return sortBy(todos, [getFirstDay, todo => Number(todo.checked)])
    .slice(0, MAX_TODO_COUNT)
    .map(todo => ({
      id: todo.id,
      text: getTodoTitle(todo),
      url: buildAppUrl({ type: 'page', pageId: todo.pageId, blockId: todo.id }),
      isChecked: todo.checked === true,
      firstDay: todo.dueDate ?? today,
      lastDay: todo.checked ? getFirstDay(todo) : null,
    }));
}

export function listVisibleTodos({ todos }: WidgetSnapshot, nowMs: number): SnapshotTodo[] {
  const day = formatCalendarDay(nowMs);
  return todos.filter(({ firstDay, lastDay }) => firstDay <= day && day <= (lastDay ?? day));
}

export function findVisibleStatus({ statuses }: WidgetSnapshot, nowMs: number): LiveStatus | undefined {
  return statuses.find(({ endsAtMs = Infinity }) => endsAtMs > nowMs);
}

/** Returns the status's figure for a surface that has no running clock. */
export function formatStatusFigure({ endsAtMs, startedAtMs, progress }: LiveStatus): string {
  if (endsAtMs !== undefined) return `Until ${dayjs(endsAtMs).format('HH:mm')}`;
  if (startedAtMs !== undefined) return `Since ${dayjs(startedAtMs).format('HH:mm')}`;
  return progress === undefined ? 'Paused' : `${Math.round(progress * 100)}%`;
}
