import { execFileSync } from 'node:child_process';
import { decodeEventFields, encodeEventFields } from './eventFields';

// Santiago has no midnight on 5 September 2027, when its clocks go forward.
const conference = { text: 'Conference', isAllDay: true, start: '2027-09-05', end: '2027-09-06' };

/** A process reads its time zone once, so each zone needs its own. */
function convertInTimeZone(timeZone: string) {
  const script = `
    const { encodeEventFields, decodeEventFields } = require(${JSON.stringify(require.resolve('./eventFields'))});
    const convert = zone => decodeEventFields(encodeEventFields(${JSON.stringify(conference)}, zone), zone);
    console.log(JSON.stringify({ utc: convert('utc'), local: convert('local') }));`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options));
}

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'keeps the days of an all-day event in %s',
  timeZone => {
    expect(convertInTimeZone(timeZone)).toEqual({ utc: conference, local: conference });
  },
);

it('ends an Android all-day event at the UTC midnight after its last day', () => {
  expect(encodeEventFields(conference, 'utc')).toMatchObject({
    startMs: Date.UTC(2027, 8, 5),
    endMs: Date.UTC(2027, 8, 7),
  });
});

it('reads an iOS all-day event that ends at the next midnight as ending the day before', () => {
  const times = { startMs: new Date(2027, 8, 5).getTime(), endMs: new Date(2027, 8, 7).getTime() };

  expect(decodeEventFields({ title: 'Conference', isAllDay: true, ...times }, 'local')).toEqual(conference);
});

it('moves an end that precedes the start to the start', () => {
  const schedule = { text: 'Call', isAllDay: false, start: '2027-01-12T10:00:00+02:00', end: '2027-01-12T07:00:00Z' };

  expect(encodeEventFields(schedule, 'utc').endMs).toBe(Date.UTC(2027, 0, 12, 8));
});
