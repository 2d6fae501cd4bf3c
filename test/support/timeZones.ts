declare global {
  /** Set by test/jest/timeZoneEnvironment.js. Without an argument it restores the original zone. */
  var setProcessTimeZone: (timeZone?: string) => void;
}

/** One zone far behind UTC and one far ahead. Both have daylight saving time; the labels hold in January. */
export const testTimeZones = [
  { label: 'UTC−8', name: 'America/Los_Angeles', januaryOffsetHours: -8 },
  { label: 'UTC+13', name: 'Pacific/Auckland', januaryOffsetHours: 13 },
];

/**
 * Runs the enclosing `describe` block in a time zone. The file's docblock must select the Jest environment
 * ./test/jest/timeZoneEnvironment.js.
 */
export function runInTimeZone({ name, januaryOffsetHours }: (typeof testTimeZones)[number]) {
  beforeAll(() => {
    setProcessTimeZone(name);
    const offsetHours = -new Date(2027, 0, 9).getTimezoneOffset() / 60;
    if (offsetHours !== januaryOffsetHours) {
      throw new Error(`Time zone ${name} was not applied: offset is ${offsetHours}, expected ${januaryOffsetHours}`);
    }
  });
  afterAll(() => setProcessTimeZone());
}
