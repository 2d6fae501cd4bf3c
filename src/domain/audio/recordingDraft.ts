import dayjs from 'dayjs';
import { z } from 'zod';

export const MAX_RECORDING_DURATION_SEC = 2 * 60 * 60;
/**
 * An M4A file gets its index when it is closed, so a killed app loses the open chunk. Each chunk starts a new encoder,
 * which inserts a short silence, so shorter chunks would be audible.
 */
export const CHUNK_DURATION_SEC = 10;

export const recordingDraftSchema = z.object({
  /** Becomes the id of the `recording` record. */
  id: z.string(),
  kind: z.enum(['voiceNote', 'meeting']),
  recordedAt: z.string(),
  title: z.string(),
  notes: z.string(),
  waveform: z.array(z.number()),
});

/** A recording that has started and is not yet saved. It stays on this device. */
export type RecordingDraft = z.infer<typeof recordingDraftSchema>;

export type RecordingKind = RecordingDraft['kind'];

export const recordingKinds = {
  voiceNote: { label: 'Voice note', icon: 'microphone-outline' },
  meeting: { label: 'Meeting', icon: 'account-voice' },
} as const;

export function getDraftTitle({
  kind,
  title,
  recordedAt,
}: Pick<RecordingDraft, 'kind' | 'title' | 'recordedAt'>): string {
  return title.trim() || `${recordingKinds[kind].label}, ${dayjs(recordedAt).format('MMM D, HH:mm')}`;
}
