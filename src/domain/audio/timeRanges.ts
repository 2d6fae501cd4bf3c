import { range } from 'es-toolkit';

export interface TimeRange {
  startSec: number;
  durationSec: number;
}

/** Providers return no timestamps, so this length also bounds the error of a chapter's time. */
const MAX_CLIP_DURATION_SEC = 120;
/** An exported clip is 16 kHz 16-bit PCM or 256 kbit/s AAC. Both take 32,000 bytes a second; the rest is a margin. */
const MAX_CLIP_BYTES_PER_SECOND = 40_000;

/** Divides `durationSec` into equal ranges whose exported clips are each at most `maxClipBytes`. */
export function planClips(durationSec: number, maxClipBytes: number): TimeRange[] {
  const clipCount = Math.ceil(durationSec / Math.min(MAX_CLIP_DURATION_SEC, maxClipBytes / MAX_CLIP_BYTES_PER_SECOND));
  const clipDurationSec = durationSec / clipCount;
  return range(clipCount).map(index => ({ startSec: index * clipDurationSec, durationSec: clipDurationSec }));
}

/** Parses "90", "1:30", "00:01:30.5" or "00:01:30,500" to seconds. Returns null for any other text. */
export function parseTimestamp(text: string): number | null {
  const timestamp = text.trim().replace(',', '.');
  if (!/^\d+(:\d+){0,2}(\.\d+)?$/.test(timestamp)) return null;
  return timestamp.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
}

/** Returns "42 sec", "24 min" or "1 h 5 min". */
export function formatDuration(durationSec: number): string {
  if (durationSec < 60) return `${Math.floor(durationSec)} sec`;
  const minuteCount = Math.round(durationSec / 60);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
