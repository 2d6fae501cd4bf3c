import { formatCalendarDay } from '../../domain/dates/formatDates';
import { useCurrentTime } from './useCurrentTime';

/** Returns the device's calendar day as `YYYY-MM-DD`. */
export function useToday(): string {
  return formatCalendarDay(useCurrentTime());
}
