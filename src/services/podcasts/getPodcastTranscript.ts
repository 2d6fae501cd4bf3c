import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';
import { ServerUnreachableError } from '../../api/apiErrors';
import { throwIfAborted } from '../../domain/async/abortSignals';
import { transcriptLinesSchema } from '../../domain/audio/transcriptLines';
import { parseTranscript } from '../../domain/podcasts/parseTranscript';
import { groupIntoParagraphs } from '../../domain/podcasts/podcastOutline';
import type { Episode, PodcastSource } from '../../domain/podcasts/podcastTypes';
import { getByteLength } from '../../domain/text/getByteLength';
import type { JobContext } from '../jobs/JobDefinition';
import { fetchPodcastText } from './fetchPodcastText';
import { transcribePodcastAudio } from './transcribePodcastAudio';

/** A checkpoint must fit one action. This is more than twelve hours of English speech. */
const MAX_TRANSCRIPT_BYTES = 900_000;

const transcriptSchema = z.object({ paragraphs: transcriptLinesSchema, hasExactTimes: z.boolean() });

type PodcastTranscript = z.infer<typeof transcriptSchema>;

/** Returns the first of the episode's transcripts that can be downloaded and read, or null. */
async function fetchPublishedTranscript(
  { workspace, signal }: JobContext,
  { transcripts, durationSec }: Episode,
): Promise<PodcastTranscript | null> {
  for (const { url, mime } of transcripts) {
    const [error, parsed] = await attemptAsync(async () =>
      parseTranscript(await fetchPodcastText(workspace, url, signal), mime, durationSec),
    );
    throwIfAborted(signal);
    // Offline, the job fails so that its retry still uses the transcript and spends nothing on transcription.
    if (error && !workspace.platform.network.getState().isConnected) throw new ServerUnreachableError();
    if (!parsed?.lines.length) continue;

    const transcript = { paragraphs: groupIntoParagraphs(parsed.lines), hasExactTimes: parsed.hasExactTimes };
    if (getByteLength(JSON.stringify(transcript)) <= MAX_TRANSCRIPT_BYTES) return transcript;
  }
  return null;
}

/** Uses the published transcript where there is one, and otherwise transcribes the audio. */
export async function getPodcastTranscript(context: JobContext, source: PodcastSource): Promise<PodcastTranscript> {
  if (source.type === 'episode' && source.episode.transcripts.length > 0) {
    const transcript = await context.runStep('published', 'Fetching the transcript', transcriptSchema.nullable(), () =>
      fetchPublishedTranscript(context, source.episode),
    );
    if (transcript) return transcript;
  }
  return { paragraphs: groupIntoParagraphs(await transcribePodcastAudio(context, source)), hasExactTimes: false };
}
