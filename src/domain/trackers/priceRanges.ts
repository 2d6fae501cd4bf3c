import dayjs, { type ManipulateType } from 'dayjs';
import { formatCalendarDay } from '../dates/formatDates';
import { formatMarketDate } from './formatMarketDates';
import { formatPercent, formatPrice, getPercentChange } from './formatNumbers';
import type { PricePoint } from './marketTypes';

export const priceRanges = ['1W', '1M', '3M', '1Y', '5Y'] as const;
export type PriceRange = (typeof priceRanges)[number];

const durations: Record<PriceRange, [count: number, unit: ManipulateType]> = {
  '1W': [1, 'week'],
  '1M': [1, 'month'],
  '3M': [3, 'month'],
  '1Y': [1, 'year'],
  '5Y': [5, 'year'],
};

function getUtcDay({ time }: PricePoint): string {
  return time.slice(0, time.indexOf('T'));
}

/** Returns the points of `range`, from the last close on or before its first day, which is the base of its change. */
export function selectRangePoints(points: readonly PricePoint[], range: PriceRange): PricePoint[] {
  const lastPoint = points.at(-1);
  if (!lastPoint) return [];
  const firstDay = formatCalendarDay(dayjs(getUtcDay(lastPoint)).subtract(...durations[range]));
  return points.slice(Math.max(0, points.findIndex(point => getUtcDay(point) > firstDay) - 1));
}

/** Returns "+4.20% since Oct 8, 2026 · 215.10–233.90": the change, then the lowest and highest close. */
export function describeRange(points: readonly PricePoint[]): string {
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) return '';
  const closes = points.map(point => point.close);
  const extent = `${formatPrice(Math.min(...closes))}–${formatPrice(Math.max(...closes))}`;
  const percent = getPercentChange(firstPoint.close, lastPoint.close);
  return percent === null ? extent : `${formatPercent(percent)} since ${formatMarketDate(firstPoint.time)} · ${extent}`;
}
