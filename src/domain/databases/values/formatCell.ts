import dayjs from 'dayjs';
import { once } from 'es-toolkit';
import { formatShortDate } from '../../dates/formatDates';
import type { CellValue, PropertyDefinition } from '../databaseTypes';
import { listSelectedOptions } from '../options';
import { hasOptions } from '../properties';

type ValueDefinition = Pick<PropertyDefinition, 'type' | 'options'>;

/** Smaller numbers are not grouped, so that a year reads 2027. */
const MIN_GROUPED_NUMBER = 10_000;

const getNumberFormats = once(() => ({
  plain: new Intl.NumberFormat(undefined, { maximumSignificantDigits: 15, useGrouping: false }),
  grouped: new Intl.NumberFormat(undefined, { maximumSignificantDigits: 15 }),
}));

export function formatCellNumber(value: number): string {
  return getNumberFormats()[Math.abs(value) < MIN_GROUPED_NUMBER ? 'plain' : 'grouped'].format(value);
}

/** Returns text that is the same in every locale: `1234.5`, `2027-03-04`, `Yes`, or option names joined by commas. */
export function formatCellText(value: CellValue, { type, options }: ValueDefinition): string {
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (!hasOptions(type)) return String(value);
  return listSelectedOptions(value, options)
    .map(option => option.name)
    .join(', ');
}

/** Returns the text that screens show. A date in the year of `today` omits its year. */
export function formatCellLabel(value: CellValue, property: ValueDefinition, today?: string): string {
  if (typeof value === 'number') return formatCellNumber(value);
  if (typeof value === 'string' && property.type === 'date') {
    return today ? formatShortDate(value, today) : dayjs(value).format('MMM D, YYYY');
  }
  const text = formatCellText(value, property);
  return property.type === 'url' ? text.replace(/^https?:\/\/(?:www\.)?/i, '') : text;
}
