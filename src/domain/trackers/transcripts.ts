import { z } from 'zod';
import { formatCount } from '../text/formatCount';
import { listFilledLines } from '../text/listFilledLines';
import type { SpeakerTurn } from './marketTypes';

/** Equals the limit of POST /market/transcripts/split. */
const MAX_TRANSCRIPT_LENGTH = 400_000;
/** Each line becomes a block. */
const MAX_LINE_COUNT = 5000;
const MAX_TITLE_LENGTH = 100;

export const pastedTranscriptSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Name the call.')
    .max(MAX_TITLE_LENGTH, `Keep the name to ${MAX_TITLE_LENGTH} characters.`),
  text: z
    .string()
    .trim()
    .min(1, 'Paste the transcript.')
    .max(MAX_TRANSCRIPT_LENGTH, `A transcript can have up to ${formatCount(MAX_TRANSCRIPT_LENGTH, 'character')}.`)
    .refine(
      text => listFilledLines(text).length <= MAX_LINE_COUNT,
      `A transcript can have up to ${formatCount(MAX_LINE_COUNT, 'line')}.`,
    ),
});

export type PastedTranscript = z.infer<typeof pastedTranscriptSchema>;

export function formatTurns(turns: readonly SpeakerTurn[]): string {
  return turns.map(({ speaker, text }) => (speaker ? `${speaker}: ${text}` : text)).join('\n\n');
}
