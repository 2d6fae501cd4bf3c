/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { buildColumnRows, buildProperty } from '../../../../test/support/databases';
import { runInTimeZone, testTimeZones } from '../../../../test/support/timeZones';
import { addDays } from '../../dates/addDays';
import { formatCalendarDay } from '../../dates/formatDates';
import { filterRows } from '../views/filterRows';
import { prefillValues } from '../views/prefillValues';
import { formatCellLabel } from './formatCell';
import { parseValue } from './parseValue';

const date = buildProperty('date');

describe.each(testTimeZones)('dates in $label', timeZone => {
  runInTimeZone(timeZone);

  it.each([
    '2027-03-04',
    '4 March 2027',
    'Mar 4, 2027',
    'March 4, 2027 10:00 AM',
    'March 4, 2027 11:30\u202FPM (GMT+1)',
    '@March 4, 2027 ',
    'Thursday, 4th of March 2027',
    'Thu, 04 Mar 2027 23:59:59 GMT',
    'mar. 4th 2027 at 9am',
    '04-Mar-27',
    '4\u00A0March\u00A02027',
    '2027/3/4',
    '2027年3月4日',
    '2027-03-04 00:00',
    '2027-03-04T23:30:00.000Z',
    '2027-03-04T00:30:00+13:00',
  ])('reads %j as the day that is written', text => {
    expect(parseValue(text, 'date')).toBe('2027-03-04');
  });

  it.each([
    'Feb 30',
    'Feb 30, 2027',
    '2027-02-29',
    '2027-13-01',
    'March 4',
    'March 2027',
    '4 Marchy 2027',
    '31/31/2027',
    '10.11.12',
    '13/4/55',
    '20270304',
    'tomorrow',
    'March 4, 2027 → March 6, 2027',
    'March 4, 2027 10:00 AM → 11:00 AM',
  ])('does not read %j', text => {
    expect(parseValue(text, 'date', 'dayFirst')).toBeNull();
  });

  it.each([
    ['monthFirst', '2027-03-04'],
    ['dayFirst', '2027-04-03'],
    [undefined, null],
  ] as const)('reads 03/04/2027 with notation %s as %s', (notation, expected) => {
    expect(parseValue('03/04/2027', 'date', notation)).toBe(expected);
  });

  it('reads a leap day', () => {
    expect(parseValue('29 Feb 2028', 'date')).toBe('2028-02-29');
  });

  it('shows the stored day', () => {
    expect(formatCellLabel('2027-01-01', date, '2026-12-31')).toBe('Jan 1, 2027');
  });

  it.each([
    ['2027-03-13', '2027-03-15'],
    ['2027-04-03', '2027-04-05'],
    ['2027-09-25', '2027-09-27'],
    ['2027-11-06', '2027-11-08'],
  ])('adds two days to %s across a daylight saving change', (day, expected) => {
    expect(addDays(day, 2)).toBe(expected);
  });

  it.each([0, 23])('treats "within 2 days" as today through today + 2 at hour %d', hour => {
    const today = formatCalendarDay(new Date(2027, 0, 9, hour, 30));
    const rows = buildColumnRows(date, ['2027-01-08', '2027-01-09', '2027-01-11', '2027-01-12', null]);

    const matchingRows = filterRows(rows, [{ propertyId: date.id, op: 'within', value: 2 }], [date], today);

    expect(matchingRows.map(row => row.values.date)).toEqual(['2027-01-09', '2027-01-11']);
  });

  it('prefills the day after an "after" filter', () => {
    const filters = [{ propertyId: date.id, op: 'after', value: '2027-01-31' }];

    expect(prefillValues(filters, [date], '2027-01-09')).toEqual({ date: '2027-02-01' });
  });
});
