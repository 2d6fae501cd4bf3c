import type { TranscriptLine } from '../audio/transcriptLines';
import type { BlockDraft } from '../blocks/blockDrafts';
import { buildParagraphDrafts } from '../blocks/buildParagraphDrafts';
import { escapeInline } from '../inline/parseInline';
import { formatPlaybackTime } from '../media/playback';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { listFilledLines } from '../text/listFilledLines';
import { splitLongText } from '../text/splitLongText';
import type { Chapter } from './podcastOutline';
import type { Episode } from './podcastTypes';

interface PodcastNotes {
  episode: Episode | null;
  summary: string;
  keyPoints: string[];
  chapters: Chapter[];
  paragraphs: TranscriptLine[];
  hasExactTimes: boolean;
}

function buildDraft(type: BlockDraft['type'], text: string): BlockDraft {
  return { type, content: { text } };
}

function buildSection(heading: string, drafts: BlockDraft[]): BlockDraft[] {
  return drafts.length > 0 ? [buildDraft('h2', heading), ...drafts] : [];
}

function formatTimedText(startSec: number, text: string): string {
  return `**${formatPlaybackTime(startSec)}** ${escapeInline(text)}`;
}

function buildEpisodeLink({ title, showTitle, pageUrl, audioUrl }: Episode): BlockDraft {
  return { type: 'embed', content: { url: pageUrl ?? audioUrl, text: title, siteName: showTitle } };
}

/** Returns the blocks of a podcast's page. Text from the feed and the model is shown literally. */
export function buildPodcastDrafts(notes: PodcastNotes): BlockDraft[] {
  const { episode, summary, keyPoints, chapters, paragraphs, hasExactTimes } = notes;
  const keyPointDrafts = keyPoints.map(point => buildDraft('bullet', escapeInline(collapseWhitespace(point))));
  const chapterDrafts = chapters.map(({ title, startSec }) => buildDraft('bullet', formatTimedText(startSec, title)));
  const transcriptDrafts = paragraphs.flatMap(({ text, startSec }) =>
    splitLongText(text).map(part => buildDraft('text', formatTimedText(startSec, part))),
  );
  return [
    ...(episode ? [buildEpisodeLink(episode)] : []),
    ...buildSection('Summary', buildParagraphDrafts(listFilledLines(summary))),
    ...buildSection('Key points', keyPointDrafts),
    ...buildSection(hasExactTimes ? 'Chapters' : 'Chapters (estimated times)', chapterDrafts),
    ...buildSection('Transcript', transcriptDrafts),
  ];
}
