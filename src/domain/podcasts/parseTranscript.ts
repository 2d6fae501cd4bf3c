import { DomUtils, parseDocument } from 'htmlparser2';
import { z } from 'zod';
import { parseTimestamp } from '../audio/timeRanges';
import { splitIntoSentences, type TranscriptLine } from '../audio/transcriptLines';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { countWords } from '../text/countWords';

interface Cue {
  text: string;
  speaker?: string;
  startSec: number | null;
}

const SPOKEN_WORDS_PER_SECOND = 2.5;

const jsonTranscriptSchema = z.object({
  segments: z.array(z.object({ body: z.string(), speaker: z.string().nullish(), startTime: z.coerce.number() })),
});

function parseJsonCues(json: string): Cue[] {
  const { segments } = jsonTranscriptSchema.parse(JSON.parse(json));
  return segments.map(({ body, speaker, startTime }) => ({ text: body, speaker: speaker ?? '', startSec: startTime }));
}

/** In WebVTT and SRT, a cue is a timing line followed by its text. */
function parseCaptionCues(captions: string): Cue[] {
  return captions.split(/\r?\n\r?\n/).flatMap(block => {
    const [, timestamp, markup] = /^([\d:.,]+)\s+-->.*\r?\n([^]+)/m.exec(block) ?? [];
    if (!timestamp || !markup) return [];
    const speaker = /<v\S* ([^>]+)>/.exec(markup)?.[1];
    return [{ text: DomUtils.textContent(parseDocument(markup)), speaker, startSec: parseTimestamp(timestamp) }];
  });
}

/** In Podcasting 2.0's HTML, a paragraph follows an optional <cite> with its speaker and <time> with its start. */
function parseHtmlCues(html: string): Cue[] {
  const elements = DomUtils.getElementsByTagName(name => ['cite', 'time', 'p'].includes(name), parseDocument(html));
  const cues: Cue[] = [];
  let cue: Cue = { text: '', startSec: null };
  for (const element of elements) {
    const text = DomUtils.textContent(element).trim();
    if (element.name === 'cite') cue.speaker = text.replace(/:$/, '');
    else if (element.name === 'time') cue.startSec = parseTimestamp(text);
    else {
      cues.push({ ...cue, text });
      cue = { text: '', startSec: null };
    }
  }
  return cues;
}

function parsePlainCues(text: string): Cue[] {
  return text.split('\n').map(line => ({ text: line, startSec: null }));
}

const parsersByMime = new Map([
  ['text/vtt', parseCaptionCues],
  ['application/x-subrip', parseCaptionCues],
  ['application/srt', parseCaptionCues],
  ['text/srt', parseCaptionCues],
  ['application/json', parseJsonCues],
  ['text/html', parseHtmlCues],
  ['text/plain', parsePlainCues],
]);

/** The supported formats. Those that always have times come first. */
export const transcriptMimes = [...parsersByMime.keys()];

/** Names each change of speaker, and joins a cue without a time to the one before it. */
function buildPassages(cues: readonly Cue[]): TranscriptLine[] {
  const passages: TranscriptLine[] = [];
  let currentSpeaker = '';
  for (const { text, speaker, startSec } of cues) {
    const line = collapseWhitespace(speaker && speaker !== currentSpeaker ? `${speaker}: ${text}` : text);
    currentSpeaker = speaker || currentSpeaker;
    const lastPassage = passages.at(-1);
    if (lastPassage && startSec === null) lastPassage.text += `\n${line}`;
    else passages.push({ text: line, startSec: startSec ?? 0 });
  }
  return passages;
}

/** Parses a published transcript. Text without times is spread over `durationSec`, or read at a usual pace. */
export function parseTranscript(
  content: string,
  mime: string,
  durationSec: number | null,
): { lines: TranscriptLine[]; hasExactTimes: boolean } {
  const cues = parsersByMime.get(mime)?.(content.trim()) ?? [];
  const passages = buildPassages(cues);
  const { text, startSec } = passages.at(-1) ?? { text: '', startSec: 0 };
  const estimatedEndSec = startSec + countWords(text) / SPOKEN_WORDS_PER_SECOND;
  const hasExactTimes = cues.some(cue => cue.startSec !== null);
  const endSec = hasExactTimes ? estimatedEndSec : (durationSec ?? estimatedEndSec);
  return { lines: splitIntoSentences(passages, endSec), hasExactTimes };
}
