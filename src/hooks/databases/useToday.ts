import { formatCalendarDay } from '../../domain/dates/formatDates';
import { useCurrentTime } from '../core/useCurrentTime';

/** Returns the device's calendar day as `YYYY-MM-DD`. */
export function useToday(): string {
  return formatCalendarDay(useCurrentTime());
}
