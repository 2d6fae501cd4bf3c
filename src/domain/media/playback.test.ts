import { findSegmentPosition, formatPlaybackTime, resampleWaveform } from './playback';

const segments = [0, 60, 120].map(startSec => ({ mediaId: `from-${startSec}`, startSec, durationSec: 60 }));

it.each([
  [0, 0, 0],
  [60, 1, 0],
  [135, 2, 15],
])('finds second %d in segment %d at offset %d', (positionSec, segmentIndex, offsetSec) => {
  expect(findSegmentPosition(segments, positionSec)).toEqual({ segmentIndex, offsetSec });
});

it.each([
  [59.9, '00:59'],
  [492, '08:12'],
  [7200, '2:00:00'],
])('formats %d seconds as %s', (totalSec, expected) => {
  expect(formatPlaybackTime(totalSec)).toBe(expected);
});

it('keeps the peak of each span of a waveform', () => {
  expect(resampleWaveform([1, 4, 2, 0], 2)).toEqual([1, 0.5]);
});

it('gives even bars for a missing waveform', () => {
  expect(resampleWaveform([], 2)).toEqual([0, 0]);
});
