import { formatRelativeTime } from '../dates/formatDates';
import type { Recording } from '../records/recordTypes';
import { formatDuration } from './timeRanges';

/** Returns "Yesterday · 24 min". */
export function describeRecording({ recordedAt, updatedAt, durationSec }: Recording): string {
  return `${formatRelativeTime(recordedAt ?? updatedAt)} · ${formatDuration(durationSec)}`;
}
