/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { runInTimeZone, testTimeZones } from '../../../test/support/timeZones';
import { formatDueDay } from '../dates/formatDates';
import { resolveActionItems, resolveDeadline } from './resolveActionItems';

const TUESDAY = '2027-01-12';

describe.each(testTimeZones)('in $label', timeZone => {
  runInTimeZone(timeZone);

  it.each([
    ['Friday', TUESDAY, '2027-01-15'],
    ['Friday', '2027-01-15', '2027-01-15'],
    ['Friday', '2027-01-16', '2027-01-22'],
    ['by Monday', TUESDAY, '2027-01-18'],
    ['today', TUESDAY, TUESDAY],
    ['tomorrow', '2026-12-31', '2027-01-01'],
    ['in two weeks', '2027-03-08', '2027-03-22'],
    ['January 5', '2026-12-20', '2027-01-05'],
    ['soon', TUESDAY, null],
  ])('resolves "%s" said on %s to %s', (deadline, meetingDay, expectedDay) => {
    expect(resolveDeadline(deadline, meetingDay)).toBe(expectedDay);
  });

  it.each([
    ['2027-01-13', 'tomorrow'],
    ['2027-01-15', 'Friday'],
    ['2027-01-22', 'Jan 22'],
    ['2027-01-08', 'Jan 8'],
  ])('formats the due date %s as "%s" on a Tuesday', (dueDate, expectedText) => {
    expect(formatDueDay(dueDate, TUESDAY)).toBe(expectedText);
  });
});

const task = { task: 'Order cells', owner: null, deadline: null, lineNumber: 1 };
const lines = [{ text: 'We need to order cells.', startSec: 12 }];

it('gives no time to a task that cites a missing line', () => {
  expect(resolveActionItems([{ ...task, lineNumber: 9 }], lines, TUESDAY)).toMatchObject([{ startSec: null }]);
});

it('lists a repeated task once', () => {
  expect(resolveActionItems([task, { ...task, task: 'order cells' }], lines, TUESDAY)).toHaveLength(1);
});
