import { z } from 'zod';
import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { planClips, type TimeRange } from '../../domain/audio/timeRanges';
import type { TranscriptLine } from '../../domain/audio/transcriptLines';
import { UserFacingError } from '../../domain/errors';
import { getStoredName } from '../../domain/media/mediaTypes';
import type { Episode, PodcastSource } from '../../domain/podcasts/podcastTypes';
import type { LocalFile } from '../../platform/files';
import { getTranscriber, transcribeClips } from '../audio/transcribeClips';
import type { JobContext } from '../jobs/JobDefinition';
import { downloadFile } from '../media/downloadFile';
import { getMediaFile } from '../media/getMediaFile';
import type { Workspace } from '../workspace/Workspace';
import { getPodcastDirectory } from './fetchPodcastText';
import { getUrlFileName } from './podcastAddresses';

export const TRANSCRIPT_PROGRESS_SHARE = 0.7;

const UNREADABLE_AUDIO_MESSAGE = 'Sheaf can’t read this audio. Try an MP3, M4A or WAV file.';

export async function readDurationSec({ platform }: Workspace, path: string): Promise<number> {
  const durationSec = await platform.audioFiles.getDurationSec(path);
  if (!durationSec) throw new UserFacingError(UNREADABLE_AUDIO_MESSAGE);
  return durationSec;
}

/** Returns the path of the episode's audio. A retry reuses an earlier download unless the system has removed it. */
async function downloadEpisode(
  { workspace, signal }: JobContext,
  episode: Episode,
  directory: string,
): Promise<string> {
  const { files } = workspace.platform;
  const { audioUrl: url, audioMime: mime } = episode;
  const path = `${directory}/${getStoredName({ id: 'episode', fileName: getUrlFileName(url), mime })}`;
  if (await files.exists(path)) return path;

  const destinationPath = `${path}.partial`;
  await downloadFile(files, { url, destinationPath, maxBytes: MAX_MEDIA_BYTES, signal });
  await files.moveFile(destinationPath, path);
  return path;
}

/** Cuts the audio into clips within the transcriber's upload limit, one at a time, and transcribes each. */
export async function transcribePodcastAudio(context: JobContext, source: PodcastSource): Promise<TranscriptLine[]> {
  const { workspace, job, runStep } = context;
  const { audioFiles, files, logError } = workspace.platform;
  const directory = `${getPodcastDirectory(workspace)}/${job.id}`;

  async function getAudioPath(): Promise<string> {
    if (source.type === 'episode') return downloadEpisode(context, source.episode, directory);
    return (await getMediaFile(workspace, source.mediaId)).path;
  }

  async function exportClip(range: TimeRange): Promise<LocalFile> {
    return audioFiles.exportClip(await getAudioPath(), range, directory).catch((error: unknown) => {
      logError(`Export the clip at startSec ${range.startSec}`, error);
      throw new UserFacingError(UNREADABLE_AUDIO_MESSAGE);
    });
  }

  // A source that cannot transcribe fails here, before the download.
  const transcriber = await getTranscriber(workspace);
  const label = source.type === 'episode' ? 'Downloading the episode' : 'Reading the file';
  const durationSec = await runStep('duration', label, z.number(), async () =>
    readDurationSec(workspace, await getAudioPath()),
  );
  const ranges = planClips(durationSec, transcriber.maxAudioBytes);
  const clips = ranges.map(range => ({ ...range, getFile: () => exportClip(range) }));
  const lines = await transcribeClips(context, transcriber, clips, TRANSCRIPT_PROGRESS_SHARE);
  await files.deletePath(directory);
  return lines;
}
