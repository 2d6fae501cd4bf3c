export type DateOrder = 'monthFirst' | 'dayFirst';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

/** Notion writes a date mention with a leading `@`. */
const PREFIX_PATTERN = /^@?(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\.?,? )?/;
const CLOCK_TIME = '\\d{1,2}(?::\\d{2}(?::\\d{2}(?:\\.\\d+)?)?(?: ?[ap]\\.?m\\.?)?| ?[ap]\\.?m\\.?)';
const TIME_ZONE = '\\(?(?:z|utc|[a-z]{2,3}t)?(?:[-+]\\d{1,2}(?::?\\d{2})?)?\\)?';
const TIME_SUFFIX_PATTERN = new RegExp(`(?:t|,? (?:at )?)${CLOCK_TIME} ?${TIME_ZONE}$`);

const YEAR_FIRST_PATTERN = /^(\d{4}) ?[-/.年년] ?(\d{1,2}) ?[-/.月월] ?(\d{1,2}) ?[.日일]?$/;
const DAY_AND_MONTH_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th|\.)?(?: of)?[-/ ]?([a-z]{3,9})\.?,?[-/ ]?(\d{4}|\d{2})$/;
const MONTH_NAME_AND_DAY_PATTERN = /^([a-z]{3,9})\.?[-/ ]?(\d{1,2})(?:st|nd|rd|th)?(?:, ?|[-/ ])(\d{4})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2}) ?[-/.] ?(\d{1,2}) ?[-/.] ?(\d{4})$/;
/** Only with slashes, because `10.11.12` can be a version and `27-03-04` can start with its year. */
const SHORT_YEAR_LAST_PATTERN = /^(\d{1,2})\/(\d{1,2})\/(\d{2})$/;

/** Returns NaN for a two-digit year from 40 to 69, whose century is uncertain. */
function parseYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length === 4) return year >= 1000 ? year : NaN;
  if (year < 40) return 2000 + year;
  return year >= 70 ? 1900 + year : NaN;
}

/** `monthText` is a month number, or an English month name or its abbreviation. */
function buildCalendarDay(yearText = '', monthText = '', dayText = ''): string | null {
  const monthIndex = /^\d/.test(monthText)
    ? Number(monthText) - 1
    : MONTH_NAMES.findIndex(name => name.startsWith(monthText));
  const date = new Date(Date.UTC(parseYear(yearText), monthIndex, Number(dayText)));
  // Date.UTC rolls a day such as February 30 into the next month.
  const isExistingDay = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(dayText);
  return isExistingDay ? date.toISOString().slice(0, 10) : null;
}

/** Returns the day written in `normalizedText` as `YYYY-MM-DD`. A time and its zone are dropped, never applied. */
export function parseDate(normalizedText: string, dateOrder: DateOrder): string | null {
  const text = normalizedText.toLowerCase().replace(PREFIX_PATTERN, '').replace(TIME_SUFFIX_PATTERN, '');

  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return buildCalendarDay(yearFirst[1], yearFirst[2], yearFirst[3]);

  const dayFirst = DAY_AND_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return buildCalendarDay(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = MONTH_NAME_AND_DAY_PATTERN.exec(text);
  if (monthFirst) return buildCalendarDay(monthFirst[3], monthFirst[1], monthFirst[2]);

  const yearLast = YEAR_LAST_PATTERN.exec(text) ?? SHORT_YEAR_LAST_PATTERN.exec(text);
  if (!yearLast) return null;
  const [, first, second, year] = yearLast;
  return dateOrder === 'monthFirst' ? buildCalendarDay(year, first, second) : buildCalendarDay(year, second, first);
}
