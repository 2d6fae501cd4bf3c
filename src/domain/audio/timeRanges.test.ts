import { sumBy } from 'es-toolkit';
import { formatDuration, planClips } from './timeRanges';

const PCM_BYTES_PER_SECOND = 32_000;

it.each([1_000_000, 14_000_000, 25_000_000])('covers three hours with clips under %d bytes', maxClipBytes => {
  const clips = planClips(10_801, maxClipBytes);

  expect(sumBy(clips, clip => clip.durationSec)).toBeCloseTo(10_801);
  expect(Math.max(...clips.map(clip => clip.durationSec * PCM_BYTES_PER_SECOND))).toBeLessThan(maxClipBytes);
});

it.each([
  [42, '42 sec'],
  [59.8, '59 sec'],
  [3599, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d seconds as "%s"', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
