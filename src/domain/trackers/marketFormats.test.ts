/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { runInTimeZone, testTimeZones } from '../../../test/support/timeZones';
import { formatAsOf } from './formatMarketDates';
import { formatPercent, formatPrice, formatPriceChange } from './formatNumbers';
import { describeRange, selectRangePoints } from './priceRanges';
import { formatStatementValue } from './statementFormat';

it.each([
  [6120.5, 'USD', '$6,120.50'],
  [84.1, 'CHF', '84.10 CHF'],
  [0.00001234, 'USD', '$0.00001234'],
  [-37.63, '', '−37.63'],
])('formats the price %d in "%s" as %s', (price, currency, expectedText) => {
  expect(formatPrice(price, currency)).toBe(expectedText);
});

it('measures a change against the earlier price', () => {
  expect(formatPriceChange(228.54, 231.4)).toBe('+2.86 (1.25%)');
});

it('shows no sign on a change that rounds to zero', () => {
  expect(formatPercent(-0.004)).toBe('0.00%');
});

it.each([
  [2_806_489_000, 'currency', '2,806'],
  [-836_097_000, 'currency', '(836)'],
  [340_000, 'currency', '0.34'],
  [-2.55, 'perShare', '(2.55)'],
  [0, 'currency', '0'],
  [null, 'currency', '—'],
] as const)('formats the statement value %s (%s) in millions as %s', (value, unit, expectedText) => {
  expect(formatStatementValue(value, unit, 'millions')).toBe(expectedText);
});

describe.each(testTimeZones)('in $name', timeZone => {
  runInTimeZone(timeZone);

  it('keeps the date of a daily close', () => {
    const close = { asOf: '2027-01-08T00:00:00.000Z', isDateOnly: true };

    expect(formatAsOf(close, Date.parse('2027-01-09T12:00:00Z'))).toBe('as of Fri, Jan 8');
  });

  it('measures a range that starts on a weekend from the Friday before', () => {
    const closesByDay = { '2026-12-03': 90, '2026-12-04': 100, '2026-12-07': 95, '2027-01-06': 110 };
    const points = Object.entries(closesByDay).map(([day, close]) => ({ time: `${day}T00:00:00.000Z`, close }));

    expect(describeRange(selectRangePoints(points, '1M'))).toBe('+10.00% since Dec 4, 2026 · 95.00–110.00');
  });
});
