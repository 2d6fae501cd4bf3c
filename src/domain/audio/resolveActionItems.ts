import { parseDate } from 'chrono-node';
import dayjs from 'dayjs';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { formatCalendarDay } from '../dates/formatDates';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { formatTodoText, type ActionItem } from './actionItems';
import type { TranscriptLine } from './transcriptLines';

export const spokenTasksSchema = z.object({
  tasks: z.array(
    z.object({
      task: z.string(),
      owner: z.string().nullable(),
      deadline: z.string().nullable(),
      lineNumber: z.number().nullable(),
    }),
  ),
});

type SpokenTask = z.infer<typeof spokenTasksSchema>['tasks'][number];

/** Returns the day that `deadline`, such as "Friday", meant on `meetingDay`, or null when it names no day. */
export function resolveDeadline(deadline: string, meetingDay: string): string | null {
  // From the start of the day, "Friday" on a Friday and "by 9 am" both stay on that day.
  const date = parseDate(deadline, dayjs(meetingDay).toDate(), { forwardDate: true });
  return date && formatCalendarDay(date);
}

/** The model only quotes deadlines and cites lines. Dates and times are computed here. */
export function resolveActionItems(
  tasks: readonly SpokenTask[],
  lines: readonly TranscriptLine[],
  meetingDay: string,
): ActionItem[] {
  const items = tasks.map(({ task, owner, deadline, lineNumber }) => ({
    task: collapseWhitespace(task),
    owner: collapseWhitespace(owner ?? '') || null,
    dueDate: deadline ? resolveDeadline(deadline, meetingDay) : null,
    startSec: lineNumber === null ? null : (lines[lineNumber - 1]?.startSec ?? null),
  }));
  const namedItems = items.filter(item => item.task !== '');
  return uniqBy(namedItems, item => formatTodoText(item).toLowerCase());
}
