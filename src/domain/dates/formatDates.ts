import dayjs, { type ConfigType } from 'dayjs';

/** Returns the calendar day of `time` in the device's time zone, as `YYYY-MM-DD`. */
export function formatCalendarDay(time: ConfigType): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns "Mar 4", or "Mar 4, 2026" when `time` is not in the year of `now`. */
export function formatShortDate(time: ConfigType, now: ConfigType): string {
  const date = dayjs(time);
  return date.format(date.year() === dayjs(now).year() ? 'MMM D' : 'MMM D, YYYY');
}

/** Returns "yesterday", "today", "tomorrow", a weekday within the next week, or a date. Both days are `YYYY-MM-DD`. */
export function formatDueDay(dueDate: string, today: string): string {
  const dayCount = dayjs(dueDate).diff(today, 'day');
  if (dayCount === -1) return 'yesterday';
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount > 1 && dayCount < 7 ? dayjs(dueDate).format('dddd') : formatShortDate(dueDate, today);
}

/** Returns "Just now", "5 min ago", "3 h ago", "Yesterday", a weekday or a date, for a `time` before `now`. */
export function formatRelativeTime(time: ConfigType, now: ConfigType = Date.now()): string {
  const past = dayjs(time);
  const present = dayjs(now);
  const minuteCount = present.diff(past, 'minute');
  const dayCount = present.startOf('day').diff(past.startOf('day'), 'day');

  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (dayCount === 0) return `${present.diff(past, 'hour')} h ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return past.format('dddd');
  return formatShortDate(past, present);
}
