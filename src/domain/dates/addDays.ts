import dayjs from 'dayjs';
import { formatCalendarDay } from './formatDates';

/** Returns the calendar day `dayCount` days after `day`. Both are `YYYY-MM-DD`. */
export function addDays(day: string, dayCount: number): string {
  return formatCalendarDay(dayjs(day).add(dayCount, 'day'));
}
