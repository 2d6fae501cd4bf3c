import dayjs from 'dayjs';
import type { Schedule } from '../blocks/blockContent';
import { formatCalendarDay } from '../dates/formatDates';
import { normalizeSchedule } from './schedules';

/** A schedule as the system calendars store it. */
export interface EventFields {
  title: string;
  isAllDay: boolean;
  startMs: number;
  endMs: number;
}

/**
 * Android stores an all-day event from UTC midnight to the UTC midnight after its last day. iOS stores it from local
 * midnight to the last second of its last day.
 */
export type AllDayZone = 'utc' | 'local';

const DAY_MS = 24 * 60 * 60 * 1000;

export function encodeEventFields(schedule: Schedule, allDayZone: AllDayZone): EventFields {
  const { text: title, isAllDay, start, end } = normalizeSchedule(schedule);
  if (isAllDay && allDayZone === 'local') {
    return { title, isAllDay, startMs: dayjs(start).valueOf(), endMs: dayjs(`${end}T23:59:59`).valueOf() };
  }
  return { title, isAllDay, startMs: Date.parse(start), endMs: Date.parse(end) + (isAllDay ? DAY_MS : 0) };
}

export function decodeEventFields({ title, isAllDay, startMs, endMs }: EventFields, allDayZone: AllDayZone): Schedule {
  const formatInstant = (timeMs: number): string => new Date(timeMs).toISOString();
  if (!isAllDay) return { text: title, isAllDay, start: formatInstant(startMs), end: formatInstant(endMs) };

  const formatDay = (timeMs: number): string =>
    allDayZone === 'utc' ? formatInstant(timeMs).slice(0, 'YYYY-MM-DD'.length) : formatCalendarDay(timeMs);
  return { text: title, isAllDay, start: formatDay(startMs), end: formatDay(Math.max(startMs, endMs - 1)) };
}
