import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Recording } from '../records/recordTypes';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { splitSentences } from '../text/sentences';

export const transcriptLinesSchema = z.array(z.object({ text: z.string(), startSec: z.number() }));

/** `text` has no line break. `startSec` counts from the start of the recording. */
export type TranscriptLine = z.infer<typeof transcriptLinesSchema>[number];

type TranscriptFields = Pick<Recording, 'transcript' | 'transcriptStartSeconds'>;

const startSecondsSchema = z.array(z.number()).catch([]);

/** Splits `passages` into sentences. A sentence's time is interpolated from its offset in the text of its passage. */
export function splitIntoSentences(passages: readonly TranscriptLine[], endSec: number): TranscriptLine[] {
  return passages.flatMap((passage, index) => {
    const sentences = splitSentences(passage.text).map(collapseWhitespace);
    const durationSec = Math.max(0, (passages[index + 1]?.startSec ?? endSec) - passage.startSec);
    const secondsPerCharacter = durationSec / sumBy(sentences, sentence => sentence.length);
    let characterOffset = 0;
    return sentences.map(text => {
      const startSec = Math.round((passage.startSec + characterOffset * secondsPerCharacter) * 10) / 10;
      characterOffset += text.length;
      return { text, startSec };
    });
  });
}

export function isTranscribed({ transcriptStartSeconds }: TranscriptFields): boolean {
  return transcriptStartSeconds !== null;
}

export function readTranscriptLines({ transcript, transcriptStartSeconds }: TranscriptFields): TranscriptLine[] {
  if (transcript === '') return [];
  const startSeconds = startSecondsSchema.parse(transcriptStartSeconds);
  return transcript.split('\n').map((text, index) => ({ text, startSec: startSeconds[index] ?? 0 }));
}

export function buildTranscriptFields(lines: readonly TranscriptLine[]): TranscriptFields {
  return {
    transcript: lines.map(line => collapseWhitespace(line.text)).join('\n'),
    transcriptStartSeconds: lines.map(line => line.startSec),
  };
}

/** Numbers `lines` from 1. A model cites a number, and the app looks up its time, so no time is ever invented. */
export function formatNumberedLines(lines: readonly TranscriptLine[]): string {
  return lines.map(({ text }, index) => `[${index + 1}] ${text}`).join('\n');
}
