import dayjs from 'dayjs';
import type { Schedule } from '../blocks/blockContent';

/** Returns `schedule` as a calendar stores it: titled, in whole seconds, and never ending before it starts. */
export function normalizeSchedule({ text, isAllDay, start, end }: Schedule): Schedule {
  const normalizeTime = (time: string): string =>
    isAllDay ? time : new Date(Math.floor(Date.parse(time) / 1000) * 1000).toISOString();
  const [startTime, endTime] = [normalizeTime(start), normalizeTime(end)];
  return {
    text: text.trim().replace(/\s+/g, ' ') || 'Untitled event',
    isAllDay,
    start: startTime,
    end: endTime < startTime ? startTime : endTime,
  };
}

/** Returns equal strings for schedules that a calendar cannot tell apart. */
export function getScheduleKey(schedule: Schedule): string {
  return JSON.stringify(normalizeSchedule(schedule));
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
