import type { TranscriptSegment } from '../../../src/agent/AiClient';

const SECONDS_PER_LINE = 8;
const MEETING_LINES = [
  'The garnet cells failed after 40 cycles.',
  'Priya will repeat the run at 5 MPa by Friday.',
  'Tom will send the draft outline tomorrow.',
  'We need to ask for a second quote.',
];

/** No speech engine runs in development, so any audio that is not empty yields this fixture. */
export function generateTranscript(audioByteCount: number): TranscriptSegment[] {
  if (audioByteCount === 0) return [];
  return MEETING_LINES.map((text, index) => ({ text, startSeconds: index * SECONDS_PER_LINE }));
}
