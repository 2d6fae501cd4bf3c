import { sortBy, uniqBy } from 'es-toolkit';
import type { TranscriptLine } from '../audio/transcriptLines';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { hasSentenceEnd } from '../text/sentences';

export interface Chapter {
  title: string;
  startSec: number;
}

/** About half a minute of English speech. */
const PARAGRAPH_LENGTH = 400;

/** Joins `lines` into paragraphs that end with a sentence, unless the text has no punctuation. */
export function groupIntoParagraphs(lines: readonly TranscriptLine[]): TranscriptLine[] {
  const isComplete = (text: string): boolean => text.length >= PARAGRAPH_LENGTH * (hasSentenceEnd(text) ? 1 : 2);
  const paragraphs: TranscriptLine[] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    if (!paragraph || isComplete(paragraph.text)) paragraphs.push({ ...line });
    else paragraph.text += ` ${line.text}`;
  }
  return paragraphs;
}

/** Gives each proposed chapter the time of the paragraph that it cites, and drops those that cite none. */
export function resolveChapters(
  proposals: readonly { title: string; lineNumber: number }[],
  paragraphs: readonly TranscriptLine[],
): Chapter[] {
  const chapters = proposals.flatMap(({ title, lineNumber }) => {
    const paragraph = paragraphs[lineNumber - 1];
    return paragraph && title.trim() ? [{ title: collapseWhitespace(title), startSec: paragraph.startSec }] : [];
  });
  return uniqBy(sortBy(chapters, ['startSec']), chapter => chapter.startSec);
}
