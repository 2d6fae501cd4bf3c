import dayjs, { type Dayjs } from 'dayjs';
import type { Schedule } from '../blocks/blockContent';
import { formatCalendarDay } from '../dates/formatDates';

const DEFAULT_START_HOUR = 9;

function buildSchedule(text: string, isAllDay: boolean, start: Dayjs, end: Dayjs): Schedule {
  const formatBoundary = (time: Dayjs): string => (isAllDay ? formatCalendarDay(time) : time.toISOString());
  return { text, isAllDay, start: formatBoundary(start), end: formatBoundary(end) };
}

/** Returns an untitled event of one hour that starts at the next full hour. */
export function createSchedule(nowMs: number): Schedule {
  const start = dayjs(nowMs).add(1, 'hour').startOf('hour');
  return buildSchedule('', false, start, start.add(1, 'hour'));
}

export function setAllDay({ text, start, end }: Schedule, isAllDay: boolean): Schedule {
  return buildSchedule(text, isAllDay, dayjs(start).hour(DEFAULT_START_HOUR), dayjs(end).hour(DEFAULT_START_HOUR + 1));
}

/** Keeps the event's duration. */
export function setStartTime({ text, isAllDay, start, end }: Schedule, time: Date): Schedule {
  const unit = isAllDay ? 'day' : 'minute';
  return buildSchedule(text, isAllDay, dayjs(time), dayjs(time).add(dayjs(end).diff(start, unit), unit));
}

/** An end before the start moves the start with it. */
export function setEndTime({ text, isAllDay, start }: Schedule, time: Date): Schedule {
  const end = dayjs(time);
  return buildSchedule(text, isAllDay, end.isBefore(start) ? end : dayjs(start), end);
}

/** Returns "Tue, Jan 12 · 10:30 – 11:00", with a second date for an event of several days. */
export function formatScheduleRange(schedule: Schedule): string {
  const start = dayjs(schedule.start);
  const end = dayjs(schedule.end);
  const dayFormat = start.isSame(dayjs(), 'year') ? 'ddd, MMM D' : 'MMM D, YYYY';
  if (start.isSame(end, 'day')) {
    const times = schedule.isAllDay ? 'All day' : `${start.format('HH:mm')} – ${end.format('HH:mm')}`;
    return `${start.format(dayFormat)} · ${times}`;
  }
  const format = schedule.isAllDay ? dayFormat : `${dayFormat}, HH:mm`;
  return `${start.format(format)} – ${end.format(format)}`;
}
