import dayjs from 'dayjs';

export interface MarketTime {
  asOf: string;
  /** `asOf` is a calendar date, encoded as midnight UTC. */
  isDateOnly?: boolean;
}

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DAYS_NAMED_BY_WEEKDAY = 6;

/** Formats the calendar date at the start of `isoDate`, which no time zone may shift. */
export function formatMarketDate(isoDate: string, template: string = 'MMM D, YYYY'): string {
  return dayjs(isoDate.slice(0, DATE_LENGTH)).format(template);
}

export function formatMarketTime({ asOf, isDateOnly }: MarketTime): string {
  return isDateOnly ? formatMarketDate(asOf) : dayjs(asOf).format('MMM D, YYYY HH:mm');
}

/** Returns "as of Mon 16:00", "as of Fri, Jan 8" for a date without a time, or the full date when it is older. */
export function formatAsOf(time: MarketTime, nowMs: number): string {
  if (dayjs(nowMs).diff(time.asOf, 'day') >= DAYS_NAMED_BY_WEEKDAY) return `as of ${formatMarketTime(time)}`;
  return `as of ${time.isDateOnly ? formatMarketDate(time.asOf, 'ddd, MMM D') : dayjs(time.asOf).format('ddd HH:mm')}`;
}
