import { range } from 'es-toolkit';
import type { Schemas } from '../records/recordTypes';

/** One file of a recording. `startSec` counts from the start of the recording. */
export type AudioSegment = Schemas['RecordingSegment'];

export interface SegmentPosition {
  segmentIndex: number;
  offsetSec: number;
}

export function findSegmentPosition(segments: readonly AudioSegment[], positionSec: number): SegmentPosition {
  const segmentIndex = Math.max(0, segments.filter(({ startSec }) => startSec <= positionSec).length - 1);
  return { segmentIndex, offsetSec: Math.max(0, positionSec - (segments[segmentIndex]?.startSec ?? 0)) };
}

/** Returns "08:12", or "1:08:12" from one hour. */
export function formatPlaybackTime(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutesAndSeconds = [(totalSec / 60) % 60, totalSec % 60]
    .map(value => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns the peak of each of `barCount` equal spans of `levels`, scaled so that the highest is 1. */
export function resampleWaveform(levels: readonly number[], barCount: number): number[] {
  const peaks = range(barCount).map(barIndex => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.max(startIndex + 1, Math.floor(((barIndex + 1) * levels.length) / barCount));
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
  const highestPeak = Math.max(...peaks);
  return highestPeak > 0 ? peaks.map(peak => peak / highestPeak) : peaks;
}
