import { z } from 'zod';
import { generateObject } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { processInParts } from '../../agent/processInParts';
import { podcastChaptersPrompt, podcastSummaryPrompt } from '../../agent/prompts/audioPrompts';
import { formatNumberedLines, type TranscriptLine } from '../../domain/audio/transcriptLines';
import { buildBlockChanges } from '../../domain/blocks/blockDrafts';
import { UserFacingError } from '../../domain/errors';
import { deriveResultPageId } from '../../domain/jobs/deriveResultPageId';
import { buildPodcastDrafts } from '../../domain/podcasts/buildPodcastDrafts';
import { resolveChapters, type Chapter } from '../../domain/podcasts/podcastOutline';
import { podcastSourceSchema, podcastSummarySchema, proposedChaptersSchema } from '../../domain/podcasts/podcastTypes';
import { getLastBlockOrder } from '../../storage/pages/blockRepository';
import { condenseToFit } from '../jobs/condenseToFit';
import { defineJob, type JobContext } from '../jobs/JobDefinition';
import { buildNewPage } from '../pages/createPage';
import { getPodcastTranscript } from './getPodcastTranscript';
import { TRANSCRIPT_PROGRESS_SHARE } from './transcribePodcastAudio';

const TARGET_CHAPTER_COUNT = 10;

async function findChapters(context: JobContext, paragraphs: readonly TranscriptLine[]): Promise<Chapter[]> {
  const { getAiClient, runStep, signal } = context;
  const client = await getAiClient();
  const answers = await processInParts(client, formatNumberedLines(paragraphs), part => {
    const variables = {
      maxChapterCount: Math.ceil(TARGET_CHAPTER_COUNT / part.partCount),
      episode: wrapAsData('episode', part.text),
    };
    return runStep(`chapters:${part.key}`, 'Finding chapters', proposedChaptersSchema, () =>
      generateObject(client, podcastChaptersPrompt, variables, proposedChaptersSchema, { signal }),
    );
  });
  const proposals = answers.flatMap(answer => answer.chapters);
  return resolveChapters(proposals, paragraphs);
}

async function writeSummary(
  context: JobContext,
  paragraphs: readonly TranscriptLine[],
): Promise<z.infer<typeof podcastSummarySchema>> {
  const { getAiClient, runStep, signal } = context;
  const transcript = paragraphs.map(paragraph => paragraph.text).join('\n');
  const text = await condenseToFit(context, transcript, { key: 'read', purpose: 'a summary of a podcast episode' });
  const variables = { episode: wrapAsData('episode', text) };
  return runStep('summary', 'Writing the summary', podcastSummarySchema, async () =>
    generateObject(await getAiClient(), podcastSummaryPrompt, variables, podcastSummarySchema, { signal }),
  );
}

/** Writes an episode's summary, key points, chapters and transcript to the job's page, or to a new one. */
export const podcastJob = defineJob(podcastSourceSchema, async (context, source) => {
  const { workspace, job, getAiClient, runStep, setProgress } = context;
  // Without an AI source the job fails here, before the long transcription.
  await getAiClient();
  const transcript = await getPodcastTranscript(context, source);
  if (transcript.paragraphs.length === 0) throw new UserFacingError('No speech was found in this audio.');

  setProgress(TRANSCRIPT_PROGRESS_SHARE);
  const chapters = await findChapters(context, transcript.paragraphs);
  setProgress(0.85);
  const summary = await writeSummary(context, transcript.paragraphs);
  setProgress(1);

  return runStep('save', 'Saving the page', z.string(), async step => {
    const pageId = job.pageId ?? deriveResultPageId(job.id);
    if (!job.pageId) step.addChanges([await buildNewPage(workspace, { title: job.title, icon: 'podcast' }, pageId)]);
    const episode = source.type === 'episode' ? source.episode : null;
    const drafts = buildPodcastDrafts({ episode, chapters, ...summary, ...transcript });
    const afterOrder = await getLastBlockOrder(workspace.database, pageId);
    step.addChanges(buildBlockChanges(pageId, drafts, { afterOrder, idSeed: job.id }));
    return pageId;
  });
});
