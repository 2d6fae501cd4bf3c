import dayjs from 'dayjs';
import type { Schedule } from '../blocks/blockContent';
import { collapseWhitespace } from '../text/collapseWhitespace';

function getEventTitle({ text }: Schedule): string {
  return collapseWhitespace(text) || 'Untitled event';
}

function getRangeSeconds({ start, end }: Schedule): [startSeconds: number, endSeconds: number] {
  const startSeconds = Math.floor(Date.parse(start) / 1000);
  return [startSeconds, Math.max(startSeconds, Math.floor(Date.parse(end) / 1000))];
}

/** Returns `schedule` as a calendar stores it: titled, in whole seconds, and never ending before it starts. */
export function normalizeSchedule(schedule: Schedule): Schedule {
  const { isAllDay } = schedule;
  const [startSeconds, endSeconds] = getRangeSeconds(schedule);
  function formatTime(seconds: number): string {
    const instant = new Date(seconds * 1000).toISOString();
    return isAllDay ? instant.slice(0, 'YYYY-MM-DD'.length) : instant;
  }
  return { text: getEventTitle(schedule), isAllDay, start: formatTime(startSeconds), end: formatTime(endSeconds) };
}

/** Returns equal strings for schedules that a calendar cannot tell apart. */
export function getScheduleKey(schedule: Schedule): string {
  return `${schedule.isAllDay} ${getRangeSeconds(schedule).join(' ')} ${getEventTitle(schedule)}`;
}

/** `day` is `YYYY-MM-DD` in the device's time zone. */
export function isScheduledOnDay({ isAllDay, start, end }: Schedule, day: string): boolean {
  if (isAllDay) return start <= day && day <= end;
  return dayjs(start).isSame(day, 'day') || (dayjs(start).isBefore(day) && dayjs(end).isAfter(day));
}

/** Describes the part of a schedule that falls on `day`. */
export function formatTimesOnDay({ isAllDay, start, end }: Schedule, day: string): string {
  const [startTime, endTime] = [start, end].map(time =>
    !isAllDay && dayjs(time).isSame(day, 'day') ? dayjs(time).format('HH:mm') : null,
  );
  if (startTime) return endTime ? `${startTime} – ${endTime}` : `From ${startTime}`;
  return endTime ? `Until ${endTime}` : 'All day';
}
